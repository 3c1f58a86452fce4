from uuid import UUID

from sqlalchemy import func, select, union_all

from koleya.clubs.models import Membership, MembershipStatus
from koleya.core.database import VIEWER_ID, Row, fetch_rows
from koleya.core.resources import Session
from koleya.trips.models import Participation, Trip, TripStatus

OWN_TRIP_IDS = union_all(
    select(Trip.id).where(Trip.guide_id == VIEWER_ID).correlate(None),
    select(Participation.trip_id).where(Participation.user_id == VIEWER_ID),
)
SELECT_STATISTICS = select(
    select(func.count())
    .where(Trip.id.in_(OWN_TRIP_IDS), Trip.status.in_([TripStatus.PUBLISHED, TripStatus.COMPLETED]))
    .label("trip_count"),
    select(func.count())
    .where(Membership.user_id == VIEWER_ID, Membership.status == MembershipStatus.MEMBER)
    .label("club_count"),
)


async def get_statistics(session: Session, user_id: UUID) -> Row:
    [row] = await fetch_rows(session, SELECT_STATISTICS, viewer_id=user_id)
    return row
