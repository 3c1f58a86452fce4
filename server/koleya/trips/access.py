"""Who may see and do what with a trip. Every list, detail and action uses these conditions.

They read `viewer_id`. Those that depend on the date need `Region` joined.
"""

from sqlalchemy import and_, exists, false, func, or_

from koleya.core.database import VIEWER_ID, inline_enum
from koleya.regions.service import REGION_TODAY
from koleya.trips.models import Participation, Trip, TripStatus, TripVisibility
from koleya.users.access import has_blocked, is_not_blocked_by_viewer

IS_PUBLISHED = Trip.status == inline_enum(TripStatus.PUBLISHED)
IS_GUIDE = func.coalesce(Trip.guide_id == VIEWER_ID, false())
IS_PARTICIPANT = (
    exists()
    .where(Participation.user_id == VIEWER_ID, Participation.trip_id == Trip.id)
    .correlate_except(Participation)
)

IS_VISIBLE = or_(
    and_(
        Trip.status != inline_enum(TripStatus.DRAFT),
        Trip.visibility == inline_enum(TripVisibility.OPEN),
        is_not_blocked_by_viewer(Trip.guide_id),
    ),
    IS_GUIDE,
    IS_PARTICIPANT,
)

IS_ROSTER_OPEN = and_(IS_PUBLISHED, Trip.end_date >= REGION_TODAY)
# Seats are checked separately, so that a full trip gets its own error code.
CAN_JOIN = and_(IS_ROSTER_OPEN, ~IS_GUIDE, ~IS_PARTICIPANT, ~has_blocked(Trip.guide_id, VIEWER_ID))
CAN_LEAVE = and_(IS_ROSTER_OPEN, IS_PARTICIPANT)
CAN_EDIT = and_(IS_GUIDE, or_(IS_PUBLISHED, Trip.status == inline_enum(TripStatus.DRAFT)))
