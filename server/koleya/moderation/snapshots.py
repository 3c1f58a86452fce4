"""What a report keeps of each kind of content, selected only if the reporter can see it."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, array

from koleya.chats import access as chat_access
from koleya.chats.models import Chat, ChatMember, Message
from koleya.clubs import access as club_access
from koleya.clubs.models import Club, ClubNews, ClubRole, Membership
from koleya.core.database import Row, fetch_row
from koleya.core.errors import NotFoundError
from koleya.core.resources import Session
from koleya.market import access as market_access
from koleya.market.models import Listing
from koleya.moderation.models import ReportTargetType
from koleya.places import access as place_access
from koleya.places.models import Place, PlaceReview
from koleya.stories import access as story_access
from koleya.stories.models import Comment, Story
from koleya.tracks import access as track_access
from koleya.tracks.models import Track
from koleya.trips import access as trip_access
from koleya.trips.models import Trip, TripReview
from koleya.users.access import is_not_blocked_by_viewer
from koleya.users.models import User

NO_PHOTOS = literal([], ARRAY(Text))


def select_snapshot(
    target_id: Any, author_id: Any, *, title: Any, text: Any, photo_urls: Any = NO_PHOTOS
) -> Select[*tuple[Any, ...]]:
    return select(
        target_id.label("target_id"),
        author_id.label("author_id"),
        func.coalesce(title, "").label("content_title"),
        func.coalesce(text, "").label("content_text"),
        photo_urls.label("content_photo_urls"),
    )


def join_lines(*columns: Any) -> ColumnElement[str]:
    return func.concat_ws("\n", *(func.nullif(column, "") for column in columns))


def to_photo_urls(nullable_url: Any) -> ColumnElement[list[str]]:
    return func.array_remove(array([nullable_url]), None)


def format_stars(stars: Any) -> ColumnElement[str]:
    return func.repeat("★", stars)


def format_roubles(minor_units: Any) -> ColumnElement[str]:
    return func.concat(func.btrim(func.to_char(minor_units // 100, "9 999 999 990")), " ₽")


CLUB_OWNER_ID = (
    select(Membership.user_id)
    .where(Membership.club_id == Club.id, Membership.role == ClubRole.OWNER)
    .scalar_subquery()
)

SNAPSHOTS = {
    ReportTargetType.USER: select_snapshot(
        User.id, User.id, title=User.name, text="", photo_urls=to_photo_urls(User.avatar_url)
    ),
    ReportTargetType.TRIP: select_snapshot(
        Trip.id,
        Trip.guide_id,
        title=Trip.title,
        text=join_lines(Trip.description, Trip.destination, Trip.meet_label, Trip.lodging),
        photo_urls=to_photo_urls(Trip.cover_url),
    ).where(trip_access.IS_VISIBLE),
    ReportTargetType.TRIP_REVIEW: select_snapshot(
        TripReview.id,
        TripReview.author_id,
        title="",
        text=join_lines(format_stars(TripReview.stars), TripReview.text),
    )
    .join_from(TripReview, Trip)
    .where(
        is_not_blocked_by_viewer(TripReview.author_id),
        or_(TripReview.guide_id.is_not(None), trip_access.IS_VISIBLE),
    ),
    ReportTargetType.MESSAGE: select_snapshot(
        Message.id,
        Message.sender_id,
        title="",
        text=Message.text,
        photo_urls=to_photo_urls(Message.photo_url),
    )
    .join_from(Message, Chat)
    .join(ChatMember, chat_access.IS_VIEWER_MEMBERSHIP)
    .where(Message.sender_id.is_not(None), chat_access.IS_MESSAGE_VISIBLE),
    ReportTargetType.CLUB: select_snapshot(
        Club.id,
        CLUB_OWNER_ID,
        title=Club.name,
        text=Club.description,
        photo_urls=to_photo_urls(Club.photo_url),
    ),
    ReportTargetType.CLUB_NEWS: select_snapshot(
        ClubNews.id,
        ClubNews.author_id,
        title="",
        text=ClubNews.text,
        photo_urls=ClubNews.photo_urls,
    )
    .join_from(ClubNews, Club)
    .where(club_access.IS_NEWS_VISIBLE),
    ReportTargetType.STORY: select_snapshot(
        Story.id, Story.author_id, title="", text=Story.caption, photo_urls=Story.photo_urls
    ).where(story_access.IS_VISIBLE),
    ReportTargetType.COMMENT: select_snapshot(
        Comment.id, Comment.author_id, title="", text=Comment.text
    )
    .join_from(Comment, Story)
    .where(story_access.IS_VISIBLE, story_access.IS_COMMENT_VISIBLE),
    ReportTargetType.LISTING: select_snapshot(
        Listing.id,
        Listing.seller_id,
        title=Listing.title,
        text=join_lines(format_roubles(Listing.price), Listing.city, Listing.description),
        photo_urls=Listing.photo_urls,
    ).where(market_access.IS_VISIBLE),
    ReportTargetType.TRACK: select_snapshot(
        Track.id, Track.author_id, title=Track.title, text=Track.description
    ).where(track_access.IS_VISIBLE),
    ReportTargetType.PLACE: select_snapshot(
        Place.id,
        Place.proposed_by,
        title=Place.name,
        text=join_lines(Place.description, Place.address, Place.phone, Place.hours),
        photo_urls=Place.photo_urls,
    ).where(place_access.IS_VISIBLE),
    ReportTargetType.PLACE_REVIEW: select_snapshot(
        PlaceReview.id,
        PlaceReview.author_id,
        title="",
        text=join_lines(format_stars(PlaceReview.stars), PlaceReview.text),
    )
    .join_from(PlaceReview, Place)
    .where(place_access.IS_VISIBLE, place_access.IS_REVIEW_VISIBLE),
}


async def capture_snapshot(
    session: Session, viewer_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> Row:
    """Return values for the columns of `Report` that describe the content."""
    statement = SNAPSHOTS[target_type]
    statement = statement.where(statement.selected_columns.target_id == target_id)
    snapshot = await fetch_row(session, statement, viewer_id=viewer_id)
    if snapshot is None:
        raise NotFoundError(f"Target {target_type} {target_id}")
    return snapshot
