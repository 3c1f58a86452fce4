from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from koleya.clubs.models import Membership, MembershipStatus
from koleya.core.resources import Session


async def list_member_ids(session: Session, club_id: UUID) -> Sequence[UUID]:
    statement = select(Membership.user_id).where(
        Membership.club_id == club_id, Membership.status == MembershipStatus.MEMBER
    )
    return (await session.scalars(statement)).all()
