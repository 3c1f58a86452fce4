from asyncio import to_thread
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from koleya.core.database import VIEWER_ID, Row, fetch_rows
from koleya.core.phones import normalize_phone
from koleya.core.resources import Session
from koleya.users.access import is_blocked_either_way
from koleya.users.models import User
from koleya.users.profiles import RELATED_USER_COLUMNS

PHONE_LOOKUP_LIMIT = "10000/day"

SELECT_USERS_BY_PHONE = (
    select(*RELATED_USER_COLUMNS)
    .where(
        User.phone == any_(bindparam("phones", type_=ARRAY(Text))),
        User.is_findable_by_phone,
        User.name != "",
        User.suspended_at.is_(None),
        User.id != VIEWER_ID,
        ~is_blocked_either_way(User.id),
    )
    .order_by(User.name, User.id)
)


def normalize_phones(texts: list[str]) -> list[str]:
    return [phone for text in texts if (phone := normalize_phone(text))]


async def find_users_by_phone(session: Session, viewer_id: UUID, texts: list[str]) -> list[Row]:
    """Match `texts` exactly. They are not stored, and the result does not say which one matched."""
    await session.resources.rate_limiter.enforce_limit(
        "phone_lookup", PHONE_LOOKUP_LIMIT, str(viewer_id), cost=len(texts) or 1, fail_closed=True
    )
    # Parsing a whole address book would block the event loop.
    phones = await to_thread(normalize_phones, texts)
    return await fetch_rows(session, SELECT_USERS_BY_PHONE, viewer_id=viewer_id, phones=phones)
