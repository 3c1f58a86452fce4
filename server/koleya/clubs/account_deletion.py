from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

from sqlalchemy import select, update

from koleya.clubs import roster
from koleya.clubs.membership import assign_role
from koleya.clubs.models import Club, ClubNews, ClubRole, Membership, MembershipStatus
from koleya.clubs.news import delete_news
from koleya.clubs.queries import ROLE_RANK
from koleya.clubs.service import delete_club
from koleya.core.resources import Session
from koleya.media.models import Media

DetachTrips = Callable[[Session, UUID], Awaitable[None]]


async def find_successor(session: Session, club: Club) -> Membership | None:
    """Return the longest-standing admin or, with no admin, the longest-standing member."""
    return await session.scalar(
        select(Membership)
        .where(Membership.club_id == club.id, Membership.status == MembershipStatus.MEMBER)
        .order_by(ROLE_RANK, Membership.status_changed_at)
        .limit(1)
    )


async def lock_user_clubs(session: Session, user_id: UUID) -> Sequence[UUID]:
    """Lock in id order, so that two deletions cannot deadlock. Return the ids."""
    club_ids = select(Membership.club_id).where(Membership.user_id == user_id)
    statement = select(Club.id).where(Club.id.in_(club_ids)).order_by(Club.id)
    return (await session.scalars(statement.with_for_update(key_share=True))).all()


async def remove_user_from_clubs(
    session: Session, user_id: UUID, *, detach_trips: DetachTrips
) -> None:
    """Prepare an account's deletion: leave every club, and hand over or delete the owned ones.

    `detach_trips(session, club_id)` runs before a club is deleted, since trips are a higher layer.
    """
    for news in (
        await session.scalars(select(ClubNews).where(ClubNews.author_id == user_id))
    ).all():
        await delete_news(session, news)
    uploaded_urls = select(Media.url).where(Media.owner_id == user_id)
    await session.execute(
        update(Club).where(Club.photo_url.in_(uploaded_urls)).values(photo_url=None)
    )
    for club_id in await lock_user_clubs(session, user_id):
        club = await roster.lock_club(session, club_id)
        membership = await roster.find_membership(session, club, user_id)
        if membership is None:
            continue
        await roster.delete_membership(session, club, membership)
        if membership.role != ClubRole.OWNER:
            continue
        if successor := await find_successor(session, club):
            await assign_role(session, club, successor, ClubRole.OWNER)
        else:
            await detach_trips(session, club.id)
            await delete_club(session, club)
