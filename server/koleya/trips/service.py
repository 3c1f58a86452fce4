"""Creating and editing a trip."""

from uuid import UUID

from sqlalchemy import update

from koleya.chats.membership import ChatKind, add_chat_member, create_chat, rename_chat
from koleya.core.database import Row, insert_once
from koleya.core.errors import ForbiddenError
from koleya.core.resources import Session
from koleya.media.service import set_media_references
from koleya.regions.service import get_region
from koleya.trips.announcements import announce_changes, announce_trip
from koleya.trips.invites import create_invite_token, reset_audience
from koleya.trips.models import Trip, TripStatus, TripVisibility
from koleya.trips.queries import lock_visible_trip
from koleya.trips.schemas import TripCreate, TripUpdate
from koleya.trips.seats import fill_seats_from_waitlist
from koleya.trips.tracks import validate_track
from koleya.trips.validation import (
    validate_club,
    validate_end_date,
    validate_seats,
    validate_start_date,
)
from koleya.users.models import User

MEDIA_SUBJECT_TYPE = "trip"
NULLABLE_FIELDS = frozenset({"meet_time", "cover_url", "track_id", "club_id"})
AUDIENCE_FIELDS = {"visibility", "club_id"}


async def reference_cover(session: Session, guide_id: UUID, trip: Trip) -> None:
    await set_media_references(
        session,
        owner_id=guide_id,
        subject_type=MEDIA_SUBJECT_TYPE,
        subject_id=trip.id,
        urls=[trip.cover_url] if trip.cover_url else [],
    )


async def handle_publication(session: Session, guide_id: UUID, trip: Trip) -> None:
    await session.execute(update(User).where(User.id == guide_id).values(is_guide=True))
    await add_chat_member(session, trip.id, guide_id, can_moderate=True)
    await announce_trip(session, trip)


async def create_trip(session: Session, guide_id: UUID, request: TripCreate) -> Trip:
    region = await get_region(session, request.region_id)
    validate_end_date(request.start_date, request.end_date)
    await validate_track(session, guide_id, request.track_id)
    values = request.model_dump()
    if request.visibility == TripVisibility.CLUB:
        await validate_club(session, guide_id, request.club_id)
    else:
        values["club_id"] = None
    server_values = {"guide_id": guide_id, "invite_token": create_invite_token(request.visibility)}
    trip, is_new = await insert_once(session, Trip, values | server_values, owner_column="guide_id")
    if not is_new:
        await apply_repeated_creation(session, guide_id, trip.id, values)
        return trip
    validate_start_date(trip.start_date, region)
    await create_chat(session, ChatKind.TRIP, trip.id, trip.title)
    if trip.cover_url:
        await reference_cover(session, guide_id, trip)
    if trip.status == TripStatus.PUBLISHED:
        await handle_publication(session, guide_id, trip)
    return trip


async def apply_repeated_creation(
    session: Session, guide_id: UUID, trip_id: UUID, values: Row
) -> None:
    """The guide can edit the form between a lost response and the retry, so the retry wins."""
    trip, permissions = await lock_visible_trip(session, guide_id, trip_id)
    if permissions["can_edit"]:
        # A published trip never becomes a draft again.
        status = trip.status if trip.status == TripStatus.PUBLISHED else values["status"]
        await apply_values(session, guide_id, trip, values | {"status": status})


async def update_trip(
    session: Session, viewer_id: UUID, trip_id: UUID, request: TripUpdate
) -> None:
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    if not permissions["can_edit"]:
        raise ForbiddenError("forbidden", "Only the guide can edit a draft or published trip")
    values = request.get_changes(nullable_fields=NULLABLE_FIELDS)
    if values.get("visibility", trip.visibility) != TripVisibility.CLUB:
        values["club_id"] = None
    await apply_values(session, viewer_id, trip, values)


async def apply_values(session: Session, guide_id: UUID, trip: Trip, values: Row) -> None:
    changes = {name: value for name, value in values.items() if value != getattr(trip, name)}
    await validate_changes(session, guide_id, trip, changes)
    for name, value in changes.items():
        setattr(trip, name, value)

    if "title" in changes:
        await rename_chat(session, trip.id, trip.title)
    if "cover_url" in changes:
        await reference_cover(session, guide_id, trip)
    if AUDIENCE_FIELDS & changes.keys():
        await reset_audience(session, trip)
    if "status" in changes:
        await handle_publication(session, guide_id, trip)
    elif trip.status == TripStatus.PUBLISHED:
        await handle_published_changes(session, trip, set(changes))


async def validate_changes(session: Session, guide_id: UUID, trip: Trip, changes: Row) -> None:
    region = await get_region(session, changes.get("region_id", trip.region_id))
    start_date = changes.get("start_date", trip.start_date)
    if {"start_date", "status"} & changes.keys():
        validate_start_date(start_date, region)
    validate_end_date(start_date, changes.get("end_date", trip.end_date))
    validate_seats(changes.get("seats", trip.seats), trip.participant_count)
    await validate_track(session, guide_id, changes.get("track_id"))
    is_club_trip = changes.get("visibility", trip.visibility) == TripVisibility.CLUB
    if is_club_trip and {*AUDIENCE_FIELDS, "status"} & changes.keys():
        await validate_club(session, guide_id, changes.get("club_id", trip.club_id))


async def handle_published_changes(session: Session, trip: Trip, changed_fields: set[str]) -> None:
    if "end_date" in changed_fields:
        trip.is_guide_reminded = False
    if AUDIENCE_FIELDS & changed_fields:
        await announce_trip(session, trip)
    await announce_changes(session, trip, changed_fields)
    if "seats" in changed_fields:
        await fill_seats_from_waitlist(session, trip)
