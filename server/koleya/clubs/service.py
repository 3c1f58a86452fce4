from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from koleya.chats.membership import create_chat, delete_chat, rename_chat
from koleya.chats.models import ChatKind
from koleya.clubs import roster
from koleya.clubs.models import Club, ClubNews, ClubRole, Membership, MembershipStatus
from koleya.clubs.queries import require_admin
from koleya.clubs.schemas import ClubCreate, ClubUpdate
from koleya.core.database import insert_once
from koleya.core.errors import ForbiddenError
from koleya.core.resources import Session
from koleya.media.service import clear_media_references, set_media_references
from koleya.notifications.service import delete_notifications
from koleya.regions.service import get_region

CLUB_MEDIA_SUBJECT = "club"
NEWS_MEDIA_SUBJECT = "club_news"


async def list_user_ids(
    session: Session, club_id: UUID, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    statement = select(Membership.user_id).where(Membership.club_id == club_id, condition)
    return (await session.scalars(statement)).all()


async def list_member_ids(session: Session, club_id: UUID) -> Sequence[UUID]:
    return await list_user_ids(session, club_id, Membership.status == MembershipStatus.MEMBER)


async def list_admin_ids(session: Session, club_id: UUID) -> Sequence[UUID]:
    return await list_user_ids(session, club_id, Membership.role != ClubRole.MEMBER)


async def lock_administered_club(
    session: Session, viewer_id: UUID, club_id: UUID
) -> tuple[Club, ClubRole]:
    """Lock the club for one of its admins. Return it and the viewer's role."""
    club = await roster.lock_club(session, club_id)
    # A separate statement sees what the previous holder of the lock committed.
    return club, (await require_admin(session, viewer_id, club_id))["role"]


async def lock_owned_club(session: Session, viewer_id: UUID, club_id: UUID) -> Club:
    club, role = await lock_administered_club(session, viewer_id, club_id)
    if role != ClubRole.OWNER:
        raise ForbiddenError("forbidden", f"The viewer is not the owner of club {club_id}")
    return club


async def set_photo_reference(session: Session, viewer_id: UUID, club: Club) -> None:
    await set_media_references(
        session,
        owner_id=viewer_id,
        subject_type=CLUB_MEDIA_SUBJECT,
        subject_id=club.id,
        urls=[club.photo_url] if club.photo_url else [],
    )


async def create_club(session: Session, founder_id: UUID, request: ClubCreate) -> Club:
    await get_region(session, request.region_id)
    values = {**request.model_dump(), "founder_id": founder_id}
    club, is_new = await insert_once(session, Club, values, owner_column="founder_id")
    if is_new:
        await set_photo_reference(session, founder_id, club)
        await create_chat(session, ChatKind.CLUB, club.id, club.name)
        await roster.add_member(session, club, founder_id, ClubRole.OWNER)
    return club


async def update_club(
    session: Session, viewer_id: UUID, club_id: UUID, request: ClubUpdate
) -> None:
    club, _ = await lock_administered_club(session, viewer_id, club_id)
    changes = request.get_changes(nullable_fields=frozenset({"photo_url"}))
    if "region_id" in changes:
        await get_region(session, changes["region_id"])
    for name, value in changes.items():
        setattr(club, name, value)

    if "name" in changes:
        await rename_chat(session, club.id, club.name)
    if "photo_url" in changes:
        await set_photo_reference(session, viewer_id, club)
    if not club.is_closed:
        # An open club has no requests, so opening one admits everyone who was waiting.
        is_pending = Membership.status == MembershipStatus.PENDING
        for user_id in await list_user_ids(session, club.id, is_pending):
            await roster.approve_applicant(session, club, user_id)


async def delete_club(session: Session, club: Club) -> None:
    """Delete the club with its news and chat. The caller first detaches the club's trips."""
    news_ids = select(ClubNews.id).where(ClubNews.club_id == club.id)
    await clear_media_references(session, NEWS_MEDIA_SUBJECT, news_ids)
    await clear_media_references(session, CLUB_MEDIA_SUBJECT, [club.id])
    await delete_notifications(session, club.id)
    await delete_chat(session, club.id)
    await session.delete(club)
    await session.flush()
