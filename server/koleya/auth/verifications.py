import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from koleya.auth.devices import create_device
from koleya.auth.models import PhoneVerification, VerificationStatus
from koleya.auth.schemas import Verification, VerificationCreate, VerificationResult
from koleya.auth.tokens import create_token_pair
from koleya.core.errors import ForbiddenError, NotFoundError, RateLimitError
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.notifications.service import NotificationKind, notify_users
from koleya.users.schemas import Me
from koleya.users.service import get_or_create_user

CALL_TIMEOUT = timedelta(minutes=3)
FIRST_READ_TIMEOUT = timedelta(minutes=10)
REPEATED_READ_TIMEOUT = timedelta(seconds=60)
# A late call to an expired number must not verify another party's new verification.
NUMBER_REUSE_DELAY = timedelta(minutes=3)


async def enforce_verification_limits(session: Session, phone: str, client_address: str) -> None:
    settings, rate_limiter = session.resources.settings, session.resources.rate_limiter
    for name, limit, key in (
        ("verification_address", settings.verification_address_limit, client_address),
        ("verification_phone", settings.verification_phone_limit, f"{phone}/{client_address}"),
    ):
        await rate_limiter.enforce_limit(name, limit, key, fail_closed=True)


async def allocate_call_in_number(session: Session, phone: str, numbers: Sequence[str]) -> str:
    # Serializes concurrent allocations for one phone until the transaction ends.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(phone, 0))))
    now = get_utc_now()
    is_unverified = (PhoneVerification.phone == phone) & (
        PhoneVerification.status != VerificationStatus.VERIFIED
    )
    await session.execute(
        update(PhoneVerification)
        .where(is_unverified, PhoneVerification.expires_at <= now)
        .values(status=VerificationStatus.EXPIRED)
    )
    reserved_numbers = await session.scalars(
        select(PhoneVerification.call_in_number).where(
            is_unverified, PhoneVerification.expires_at > now - NUMBER_REUSE_DELAY
        )
    )
    free_numbers = set(numbers) - set(reserved_numbers)
    if not free_numbers:
        raise RateLimitError("rate_limited", "No call-in number is free for this phone")
    return secrets.choice(list(free_numbers))


async def create_verification(
    session: Session, request: VerificationCreate, numbers: Sequence[str]
) -> PhoneVerification:
    verification = PhoneVerification(
        phone=request.phone,
        call_in_number=await allocate_call_in_number(session, request.phone, numbers),
        device_name=request.device_name,
        status=VerificationStatus.WAITING,
        expires_at=get_utc_now() + CALL_TIMEOUT,
    )
    session.add(verification)
    await session.flush()
    return verification


async def record_call(session: Session, *, caller: str, dialled: str) -> None:
    """Verify the one waiting verification that has this caller and this dialled number."""
    now = get_utc_now()
    await session.execute(
        update(PhoneVerification)
        .where(
            PhoneVerification.phone == caller,
            PhoneVerification.call_in_number == dialled,
            PhoneVerification.status == VerificationStatus.WAITING,
            PhoneVerification.expires_at > now,
        )
        .values(status=VerificationStatus.VERIFIED, readable_until=now + FIRST_READ_TIMEOUT)
    )


async def read_verification(session: Session, verification_id: UUID) -> VerificationResult:
    verification = await session.get(PhoneVerification, verification_id, with_for_update=True)
    if verification is None:
        raise NotFoundError("Verification")
    if (verification.readable_until or verification.expires_at) <= get_utc_now():
        verification.status = VerificationStatus.EXPIRED
    fields = Verification.model_validate(verification).model_dump()
    if verification.status != VerificationStatus.VERIFIED:
        return VerificationResult(**fields)

    user = await get_or_create_user(session, verification.phone)
    if user.suspended_at is not None:
        raise ForbiddenError("account_suspended", "The account is suspended")
    if verification.device_id is None:
        device = await create_device(session, user.id, verification.device_name)
        verification.device_id = device.id
        verification.readable_until = get_utc_now() + REPEATED_READ_TIMEOUT
        is_new_account = user.created_at >= verification.created_at
        if not is_new_account:
            await notify_users(
                session,
                [user.id],
                NotificationKind.NEW_SIGN_IN,
                subject_id=device.id,
                subject_title=device.name,
            )
    tokens = create_token_pair(session.resources.settings, verification.device_id)
    return VerificationResult(**fields, **tokens.model_dump(), user=Me.model_validate(user))
