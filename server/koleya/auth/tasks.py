from datetime import timedelta

from sqlalchemy import delete

from koleya.auth.models import Device, PhoneVerification
from koleya.core.models import get_utc_now
from koleya.core.resources import Session

VERIFICATION_RETENTION = timedelta(hours=1)


async def delete_expired_sign_in_records(session: Session) -> None:
    now = get_utc_now()
    await session.execute(
        delete(PhoneVerification).where(PhoneVerification.expires_at < now - VERIFICATION_RETENTION)
    )
    await session.execute(delete(Device).where(Device.expires_at < now))
