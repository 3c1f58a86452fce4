from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import NotFoundError
from koleya.core.resources import Session
from koleya.regions.service import validate_region_ids
from koleya.users.models import User
from koleya.users.schemas import MeUpdate

# Identifies avatars in the media-reference table.
AVATAR_SUBJECT_TYPE = "user"


async def get_user(session: Session, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError("User")
    return user


async def lock_user(session: Session, user_id: UUID) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("User")
    return user


async def get_or_create_user(session: Session, phone: str) -> User:
    await session.execute(insert(User).values(phone=phone).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.phone == phone))).one()


async def update_user(session: Session, user_id: UUID, update: MeUpdate) -> User:
    # The lock keeps the avatar's reference and the region chats in step with the row.
    user = await lock_user(session, user_id)
    changes = update.get_changes(nullable_fields=frozenset({"avatar_url"}))
    if update.region_ids is not None:
        await validate_region_ids(session, update.region_ids)
        changes["region_ids"] = list(dict.fromkeys(update.region_ids))
    for name, value in changes.items():
        setattr(user, name, value)
    return user
