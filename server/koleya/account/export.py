"""Everything that a user entered or did, and nothing that belongs to another user."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Executable, select

from koleya.auth.models import Device
from koleya.chats.models import ChatMember, Message
from koleya.clubs.models import Club, ClubNews, ClubRole, Membership
from koleya.core.database import VIEWER_ID, Row, fetch_rows
from koleya.core.models import Base, get_utc_now
from koleya.core.resources import Session
from koleya.garage.models import ChecklistItem, ServiceEntry, Vehicle
from koleya.market.models import Listing
from koleya.media.models import Media
from koleya.moderation.models import Decision, DecisionAction, DigestSubscription, Report
from koleya.notifications.models import Notification
from koleya.places.models import Place, PlaceReview
from koleya.stories.models import Comment, Like, Story
from koleya.tracks.models import Track, TrackDownload
from koleya.trips.models import (
    GuideRank,
    InviteGrant,
    OfferAnswer,
    Participation,
    RosterRemoval,
    Trip,
    TripReview,
    WaitlistEntry,
)
from koleya.users.models import Block, Follow, User

EXPORT_LIMIT = "10/hour"


@dataclass(frozen=True)
class Section:
    """The user's rows of one table."""

    name: str
    statement: Executable


def create_section(
    model: type[Base], condition: ColumnElement[bool], column_names: Sequence[str] = ()
) -> Section:
    """Export `column_names`, or by default every column that is not generated."""
    table = Base.metadata.tables[model.__tablename__]
    columns = [table.c[name] for name in column_names or table.c.keys()]
    labels = [column.label(to_camel(column.name)) for column in columns if column.computed is None]
    return Section(to_camel(table.name), select(*labels).where(condition))


OWN_VEHICLE_IDS = select(Vehicle.id).where(Vehicle.owner_id == VIEWER_ID)
OWNED_CLUB_IDS = select(Membership.club_id).where(
    Membership.user_id == VIEWER_ID, Membership.role == ClubRole.OWNER
)

SECTIONS = (
    create_section(User, User.id == VIEWER_ID),
    create_section(Device, Device.user_id == VIEWER_ID),
    create_section(Follow, (Follow.follower_id == VIEWER_ID) | (Follow.followed_id == VIEWER_ID)),
    create_section(Block, Block.blocker_id == VIEWER_ID),
    create_section(Media, Media.owner_id == VIEWER_ID),
    create_section(Notification, Notification.user_id == VIEWER_ID),
    create_section(ChatMember, ChatMember.user_id == VIEWER_ID),
    create_section(Message, Message.sender_id == VIEWER_ID),
    create_section(Club, Club.id.in_(OWNED_CLUB_IDS)),
    create_section(Membership, Membership.user_id == VIEWER_ID),
    create_section(ClubNews, ClubNews.author_id == VIEWER_ID),
    create_section(Vehicle, Vehicle.owner_id == VIEWER_ID),
    create_section(ServiceEntry, ServiceEntry.vehicle_id.in_(OWN_VEHICLE_IDS)),
    create_section(ChecklistItem, ChecklistItem.owner_id == VIEWER_ID),
    create_section(Track, Track.author_id == VIEWER_ID),
    create_section(TrackDownload, TrackDownload.user_id == VIEWER_ID),
    create_section(Place, Place.proposed_by == VIEWER_ID),
    create_section(PlaceReview, PlaceReview.author_id == VIEWER_ID),
    create_section(Trip, Trip.guide_id == VIEWER_ID),
    # `is_paid` is the guide's private mark.
    create_section(
        Participation, Participation.user_id == VIEWER_ID, ["trip_id", "vehicle_id", "joined_at"]
    ),
    create_section(WaitlistEntry, WaitlistEntry.user_id == VIEWER_ID),
    create_section(InviteGrant, InviteGrant.user_id == VIEWER_ID),
    create_section(RosterRemoval, RosterRemoval.user_id == VIEWER_ID),
    create_section(OfferAnswer, OfferAnswer.user_id == VIEWER_ID),
    create_section(TripReview, TripReview.author_id == VIEWER_ID),
    create_section(GuideRank, GuideRank.guide_id == VIEWER_ID),
    create_section(Story, Story.author_id == VIEWER_ID),
    create_section(Like, Like.user_id == VIEWER_ID),
    create_section(Comment, Comment.author_id == VIEWER_ID),
    create_section(Listing, Listing.seller_id == VIEWER_ID),
    create_section(DigestSubscription, DigestSubscription.user_id == VIEWER_ID),
    # An author learns neither who decided nor that a report was dismissed.
    create_section(
        Decision,
        (Decision.moderator_id == VIEWER_ID)
        | ((Decision.author_id == VIEWER_ID) & (Decision.action != DecisionAction.DISMISS)),
        ["action", "target_type", "target_id", "reason", "created_at"],
    ),
    # The other columns hold the reported content and the moderator's decision.
    create_section(
        Report,
        Report.reporter_id == VIEWER_ID,
        ["target_type", "target_id", "reason", "comment", "created_at"],
    ),
)


async def export_account(session: Session, user_id: UUID) -> Row:
    await session.resources.rate_limiter.enforce_limit("export", EXPORT_LIMIT, str(user_id))
    records = {
        section.name: await fetch_rows(session, section.statement, viewer_id=user_id)
        for section in SECTIONS
    }
    return {"exported_at": get_utc_now(), "records": records}
