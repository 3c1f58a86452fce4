"""Reads of one trip, and the lock that every write to a trip starts with."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, exists, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from koleya.clubs.models import Club
from koleya.core.database import (
    VIEWER_ID,
    Row,
    build_json_object,
    fetch_row,
    fetch_rows,
    fetch_values,
    inline_enum,
)
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.resources import Session
from koleya.garage.models import Vehicle
from koleya.regions.models import Region
from koleya.tracks.models import Track
from koleya.trips import access
from koleya.trips.models import CompletionOffer, OfferAnswer, Participation, Trip, WaitlistEntry
from koleya.trips.summaries import MY_TRIP_COLUMNS, select_summaries
from koleya.users.models import User

TRIP_ID = bindparam("trip_id", type_=Uuid[UUID]())

# The vehicle of the enclosing statement's `Participation`.
PARTICIPANT_VEHICLE = (
    select(
        build_json_object(
            id=Vehicle.id,
            name=Vehicle.display_name,
            model_name=Vehicle.model_name,
            type=Vehicle.type,
        )
    )
    .where(Vehicle.id == Participation.vehicle_id, Vehicle.deleted_at.is_(None))
    .correlate(Participation)
    .scalar_subquery()
)

MY_VEHICLE = select(PARTICIPANT_VEHICLE).where(
    Participation.user_id == VIEWER_ID, Participation.trip_id == Trip.id
)
TRIP_CLUB = select(build_json_object(id=Club.id, name=Club.name)).where(Club.id == Trip.club_id)
WAITLIST_COUNT = select(func.count()).where(WaitlistEntry.trip_id == Trip.id)
MY_ENTRY = aliased(WaitlistEntry)
WAITLIST_POSITION = (
    select(func.nullif(func.count(), 0))
    .join_from(
        WaitlistEntry,
        MY_ENTRY,
        and_(MY_ENTRY.trip_id == WaitlistEntry.trip_id, MY_ENTRY.user_id == VIEWER_ID),
    )
    .where(WaitlistEntry.trip_id == Trip.id)
    .where(WaitlistEntry.sequence_number <= MY_ENTRY.sequence_number)
)

VISIBLE_TRACK_ID = (
    select(Track.id)
    .where(Track.id == Trip.track_id, access.IS_TRACK_VISIBLE)
    .correlate(Trip)
    .scalar_subquery()
)


def select_open_offer(offer: CompletionOffer) -> ColumnElement[Any]:
    """Select `offer` while the viewer can answer it, and null otherwise."""
    is_answered = exists().where(
        OfferAnswer.user_id == VIEWER_ID,
        OfferAnswer.trip_id == Trip.id,
        OfferAnswer.offer == inline_enum(offer),
    )
    return case((and_(access.HAS_COMPLETION_OFFERS, ~is_answered), inline_enum(offer)))


OPEN_OFFERS = func.array_remove(
    array([select_open_offer(offer) for offer in CompletionOffer]), None
)

PERMISSION_COLUMNS = (
    access.IS_GUIDE.label("is_guide"),
    access.CAN_JOIN.label("can_join"),
    access.CAN_LEAVE.label("can_leave"),
    access.CAN_EDIT.label("can_edit"),
)
SELECT_PERMISSIONS = (
    select(access.IS_PARTICIPANT.label("is_joined"), *PERMISSION_COLUMNS)
    .join_from(Trip, Region)
    .where(Trip.id == TRIP_ID, access.IS_VISIBLE)
)
SELECT_DETAIL = (
    select_summaries(
        *MY_TRIP_COLUMNS,
        *PERMISSION_COLUMNS,
        Trip.guide_id,
        Trip.description,
        Trip.destination,
        Trip.meet_time,
        Trip.meet_lat,
        Trip.meet_lng,
        Trip.meet_label,
        Trip.seats,
        Trip.lodging,
        Trip.club_id,
        Region.time_zone,
        TRIP_CLUB.label("club"),
        VISIBLE_TRACK_ID.label("track_id"),
        OPEN_OFFERS.label("completion_offers"),
        case((access.IS_GUIDE, Trip.invite_token)).label("invite_token"),
        MY_VEHICLE.label("my_vehicle"),
        WAITLIST_COUNT.label("waitlist_count"),
        WAITLIST_POSITION.label("waitlist_position"),
        access.HAS_STARTED.label("has_started"),
        access.CAN_OPEN_CHAT.label("can_open_chat"),
    )
    .join(Region, Region.id == Trip.region_id)
    .where(Trip.id == TRIP_ID, access.IS_VISIBLE)
)
SELECT_PARTICIPANTS = (
    select(User.id, User.name, User.avatar_url)
    .join_from(Participation, User)
    .where(Participation.trip_id == TRIP_ID)
    .order_by(Participation.joined_at)
)
SELECT_PARTICIPANT_IDS = select(Participation.user_id).where(Participation.trip_id == TRIP_ID)
LOCK_TRIP = (
    select(Trip)
    .where(Trip.id == TRIP_ID)
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def find_permissions(session: Session, user_id: UUID, trip_id: UUID) -> Row | None:
    """Return what the user may do with the trip, or None when they may not see it."""
    return await fetch_row(session, SELECT_PERMISSIONS, viewer_id=user_id, trip_id=trip_id)


async def get_permissions(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    permissions = await find_permissions(session, viewer_id, trip_id)
    if permissions is None:
        raise NotFoundError("Trip")
    return permissions


async def get_visible_trip_row(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_DETAIL, viewer_id=viewer_id, trip_id=trip_id)
    if row is None:
        raise NotFoundError("Trip")
    return row


async def get_trip_detail(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    row = await get_visible_trip_row(session, viewer_id, trip_id)
    return {**row, "participants": await fetch_rows(session, SELECT_PARTICIPANTS, trip_id=trip_id)}


async def list_participant_ids(session: Session, trip_id: UUID) -> list[UUID]:
    return await fetch_values(session, SELECT_PARTICIPANT_IDS, trip_id=trip_id)


async def lock_trip(session: Session, trip_id: UUID) -> Trip:
    """Lock the trip, and with it its roster, waitlist and reviews, until the transaction ends."""
    await session.flush()
    trip = await session.scalar(LOCK_TRIP, {"trip_id": trip_id})
    if trip is None:
        raise NotFoundError("Trip")
    return trip


async def lock_visible_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> tuple[Trip, Row]:
    """Lock the trip. Return it and the viewer's permissions on it."""
    trip = await lock_trip(session, trip_id)
    # A separate statement sees what the previous holder of the lock committed.
    return trip, await get_permissions(session, viewer_id, trip_id)


def require_guide(permissions: Row) -> None:
    if not permissions["is_guide"]:
        raise ForbiddenError("forbidden", "The viewer is not the guide of the trip")


async def lock_guided_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> Trip:
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    require_guide(permissions)
    return trip
