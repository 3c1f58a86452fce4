"""Who may see and do what with a trip. Every list, detail and action uses these conditions.

They read `viewer_id`. Those that depend on the date need `Region` joined.
"""

from sqlalchemy import ColumnElement, and_, exists, false, func, or_

from koleya.clubs.access import is_club_member
from koleya.core.database import VIEWER_ID, inline_enum
from koleya.regions.service import REGION_TODAY
from koleya.tracks import access as track_access
from koleya.tracks.models import Track
from koleya.trips.models import (
    InviteGrant,
    Participation,
    RosterRemoval,
    Trip,
    TripStatus,
    TripUserLink,
    TripVisibility,
    WaitlistEntry,
)
from koleya.users.access import has_blocked, is_not_blocked_by_viewer
from koleya.users.approval import ApprovalStatus

OFFER_LIFETIME_DAYS = 30


def has_status(status: TripStatus) -> ColumnElement[bool]:
    return Trip.status == inline_enum(status)


def has_visibility(visibility: TripVisibility) -> ColumnElement[bool]:
    return Trip.visibility == inline_enum(visibility)


def has_viewer_link(link: type[TripUserLink]) -> ColumnElement[bool]:
    return exists().where(link.user_id == VIEWER_ID, link.trip_id == Trip.id).correlate_except(link)


IS_DRAFT = has_status(TripStatus.DRAFT)
IS_PUBLISHED = has_status(TripStatus.PUBLISHED)
IS_COMPLETED = has_status(TripStatus.COMPLETED)
HAS_STARTED = Trip.start_date <= REGION_TODAY
HAS_ENDED = Trip.end_date < REGION_TODAY

IS_GUIDE = func.coalesce(Trip.guide_id == VIEWER_ID, false())
IS_PARTICIPANT = has_viewer_link(Participation)
IS_WAITLISTED = has_viewer_link(WaitlistEntry)

IS_IN_AUDIENCE = or_(
    has_visibility(TripVisibility.OPEN),
    and_(has_visibility(TripVisibility.CLUB), is_club_member(Trip.club_id)),
    and_(has_visibility(TripVisibility.LINK), has_viewer_link(InviteGrant)),
)
IS_VISIBLE = or_(
    and_(~IS_DRAFT, IS_IN_AUDIENCE, is_not_blocked_by_viewer(Trip.guide_id)),
    IS_GUIDE,
    IS_PARTICIPANT,
)

IS_ROSTER_OPEN = and_(IS_PUBLISHED, ~HAS_ENDED)
# Seats are checked separately, so that a full trip gets its own error code.
CAN_JOIN = and_(
    IS_ROSTER_OPEN,
    ~IS_GUIDE,
    ~IS_PARTICIPANT,
    ~has_blocked(Trip.guide_id, VIEWER_ID),
    ~has_viewer_link(RosterRemoval),
)
CAN_LEAVE = and_(IS_ROSTER_OPEN, IS_PARTICIPANT)
CAN_EDIT = and_(IS_GUIDE, or_(IS_PUBLISHED, IS_DRAFT))
CAN_OPEN_CHAT = and_(~IS_DRAFT, or_(IS_GUIDE, IS_PARTICIPANT))
HAS_COMPLETION_OFFERS = and_(
    IS_COMPLETED, Trip.end_date + OFFER_LIFETIME_DAYS >= REGION_TODAY, or_(IS_GUIDE, IS_PARTICIPANT)
)

# Needs `Track` joined. A guide's own upload reaches the participants before it is moderated.
IS_TRACK_VISIBLE = or_(
    track_access.IS_VISIBLE,
    and_(
        Track.status == inline_enum(ApprovalStatus.PENDING),
        Track.author_id == Trip.guide_id,
        IS_PARTICIPANT,
    ),
)
