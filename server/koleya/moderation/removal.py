"""Removal of each kind of content, through its domain's own function."""

from collections.abc import Awaitable, Callable
from typing import Any
from uuid import UUID

from sqlalchemy import select

from koleya.chats.messages import delete_message
from koleya.chats.models import Message
from koleya.clubs.models import Club, ClubNews
from koleya.clubs.news import delete_news
from koleya.clubs.service import delete_club
from koleya.core.models import Base
from koleya.core.resources import Session
from koleya.market.models import Listing
from koleya.market.service import delete_listing
from koleya.media.service import clear_media_references
from koleya.moderation.models import ReportTargetType
from koleya.notifications.service import NotificationKind, notify_users
from koleya.places.models import Place, PlaceReview
from koleya.places.reviews import delete_place_review
from koleya.places.service import delete_place
from koleya.stories.comments import delete_comment
from koleya.stories.models import Comment, Story
from koleya.stories.service import delete_story
from koleya.tracks.models import Track
from koleya.tracks.service import delete_track
from koleya.trips.cleanup import cancel_club_trips
from koleya.trips.lifecycle import delete_trip
from koleya.trips.models import Participation, Trip, TripReview, TripStatus
from koleya.trips.reviews import delete_review
from koleya.users.models import User
from koleya.users.service import AVATAR_SUBJECT_TYPE

DeleteRecord = Callable[[Session, Any], Awaitable[None]]


async def remove_avatar(session: Session, user: User) -> None:
    user.avatar_url = None
    await clear_media_references(session, AVATAR_SUBJECT_TYPE, [user.id])


async def remove_trip(session: Session, trip: Trip) -> None:
    """Delete the trip. Riders who still planned to go are told that it is cancelled."""
    statement = select(Participation.user_id).where(Participation.trip_id == trip.id)
    participant_ids = (await session.scalars(statement)).all()
    await delete_trip(session, trip)
    if trip.status == TripStatus.PUBLISHED:
        await notify_users(
            session,
            participant_ids,
            NotificationKind.TRIP_CANCELLED,
            subject_id=trip.id,
            subject_title=trip.title,
        )


async def remove_club(session: Session, club: Club) -> None:
    await cancel_club_trips(session, club.id)
    await delete_club(session, club)


REMOVALS: dict[ReportTargetType, tuple[type[Base], DeleteRecord]] = {
    ReportTargetType.USER: (User, remove_avatar),
    ReportTargetType.TRIP: (Trip, remove_trip),
    ReportTargetType.TRIP_REVIEW: (TripReview, delete_review),
    ReportTargetType.MESSAGE: (Message, delete_message),
    ReportTargetType.CLUB: (Club, remove_club),
    ReportTargetType.CLUB_NEWS: (ClubNews, delete_news),
    ReportTargetType.STORY: (Story, delete_story),
    ReportTargetType.COMMENT: (Comment, delete_comment),
    ReportTargetType.LISTING: (Listing, delete_listing),
    ReportTargetType.TRACK: (Track, delete_track),
    ReportTargetType.PLACE: (Place, delete_place),
    ReportTargetType.PLACE_REVIEW: (PlaceReview, delete_place_review),
}


async def remove_content(session: Session, target_type: ReportTargetType, target_id: UUID) -> bool:
    """Return whether the content still existed. For a user, the content is the profile photo."""
    model, delete_record = REMOVALS[target_type]
    record = await session.get(model, target_id, with_for_update=True)
    if record is not None:
        await delete_record(session, record)
    return record is not None
