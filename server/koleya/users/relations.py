from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.resources import Session
from koleya.users.access import is_blocked_either_way
from koleya.users.models import Block, Follow, User


async def lock_user_pair(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    """Serialize the pair's follows and blocks, so that no follow outlives a concurrent block."""
    if user_id == viewer_id:
        raise ForbiddenError("forbidden", f"id {user_id} is the viewer's own")
    locked_ids = await session.scalars(
        select(User.id)
        .where(User.id.in_([viewer_id, user_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if set(locked_ids) != {viewer_id, user_id}:
        raise NotFoundError("User")


async def follow_user(session: Session, viewer_id: UUID, user_id: UUID) -> bool:
    """Return whether the follow is new."""
    await lock_user_pair(session, viewer_id, user_id)
    is_blocked = await session.scalar(
        select(is_blocked_either_way(User.id)).where(User.id == user_id), {"viewer_id": viewer_id}
    )
    if is_blocked:
        raise ForbiddenError("follow_refused", f"A block separates the viewer and user {user_id}")
    statement = insert(Follow).values(follower_id=viewer_id, followed_id=user_id)
    inserted_id = await session.scalar(
        statement.on_conflict_do_nothing().returning(Follow.followed_id)
    )
    return inserted_id is not None


async def unfollow_user(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(Follow).where(Follow.follower_id == viewer_id, Follow.followed_id == user_id)
    )


async def block_user(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    await lock_user_pair(session, viewer_id, user_id)
    await session.execute(
        insert(Block).values(blocker_id=viewer_id, blocked_id=user_id).on_conflict_do_nothing()
    )
    both_directions = [(viewer_id, user_id), (user_id, viewer_id)]
    await session.execute(
        delete(Follow).where(tuple_(Follow.follower_id, Follow.followed_id).in_(both_directions))
    )


async def unblock_user(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == viewer_id, Block.blocked_id == user_id)
    )
