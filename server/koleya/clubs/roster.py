"""State changes of a membership that keep the member count and the chat consistent.

They check no permission. The caller holds the lock on the club.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete

from koleya.chats.membership import add_chat_member, remove_chat_member
from koleya.clubs.models import Club, ClubRole, Membership, MembershipStatus
from koleya.core.errors import NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.notifications.models import Notification, NotificationKind
from koleya.notifications.service import delete_notifications, notify_users


async def lock_club(session: Session, club_id: UUID) -> Club:
    """Serialize changes of the club until the transaction ends."""
    await session.flush()
    # FOR NO KEY UPDATE does not block inserts that reference the club, such as a new trip.
    club = await session.get(
        Club, club_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if club is None:
        raise NotFoundError("Club")
    return club


async def find_membership(session: Session, club: Club, user_id: UUID) -> Membership | None:
    return await session.get(Membership, {"user_id": user_id, "club_id": club.id})


async def notify_about_club(
    session: Session,
    club: Club,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    actor_id: UUID | None = None,
    detail: str = "",
) -> None:
    await notify_users(
        session,
        list(user_ids),
        kind,
        subject_id=club.id,
        subject_title=club.name,
        actor_id=actor_id,
        detail=detail,
    )


def match_notifications(
    club_id: UUID, kind: NotificationKind, actor_id: UUID
) -> ColumnElement[bool]:
    return and_(
        Notification.subject_id == club_id,
        Notification.kind == kind,
        Notification.actor_id == actor_id,
    )


async def set_status(
    session: Session, club: Club, user_id: UUID, status: MembershipStatus, *, note: str = ""
) -> Membership:
    membership = Membership(
        user_id=user_id,
        club_id=club.id,
        status=status,
        role=ClubRole.MEMBER,
        note=note,
        status_changed_at=get_utc_now(),
    )
    return await session.merge(membership)


async def set_role(session: Session, membership: Membership, role: ClubRole) -> None:
    membership.role = role
    await session.flush()
    await add_chat_member(
        session, membership.club_id, membership.user_id, can_moderate=role != ClubRole.MEMBER
    )


async def add_member(
    session: Session, club: Club, user_id: UUID, role: ClubRole = ClubRole.MEMBER
) -> None:
    membership = await set_status(session, club, user_id, MembershipStatus.MEMBER)
    club.member_count += 1
    await set_role(session, membership, role)


async def approve_applicant(session: Session, club: Club, user_id: UUID) -> None:
    await add_member(session, club, user_id)
    await notify_about_club(session, club, [user_id], NotificationKind.CLUB_APPROVED)


async def delete_membership(session: Session, club: Club, membership: Membership) -> None:
    if membership.status == MembershipStatus.MEMBER:
        club.member_count -= 1
        await remove_chat_member(session, club.id, membership.user_id)
        await delete_notifications(session, club.id, user_ids=[membership.user_id])
    elif membership.status == MembershipStatus.PENDING:
        is_request = match_notifications(club.id, NotificationKind.CLUB_REQUEST, membership.user_id)
        await session.execute(delete(Notification).where(is_request))
    await session.delete(membership)
    await session.flush()
