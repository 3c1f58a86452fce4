from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from koleya.core.schemas import (
    ApiModel,
    DescriptionText,
    Latitude,
    Longitude,
    MessageText,
    Money,
    Omittable,
    PatchModel,
    PhotoUrl,
    ShortText,
    Text,
)
from koleya.core.vehicle_types import VehicleType, VehicleTypes
from koleya.trips.models import CompletionOffer, ReviewTarget, TripStatus, TripVisibility
from koleya.users.schemas import UserSummary

Title = Annotated[Text, Field(min_length=3, max_length=80)]
Seats = Annotated[int, Field(ge=1, le=50)]
Difficulty = Annotated[int, Field(ge=1, le=5)]
EditableStatus = Literal[TripStatus.DRAFT, TripStatus.PUBLISHED]
# Keeps date arithmetic on a trip far from the limits of `date`.
TripDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]
# Local to the trip's region, so a UTC offset is dropped.
MeetTime = Annotated[time, AfterValidator(lambda value: value.replace(tzinfo=None))]
InviteToken = Annotated[Text, Field(max_length=200)]


class GuideBadge(StrEnum):
    GUIDE = "guide"
    TOP_GUIDE = "top_guide"


class MyTripsScope(StrEnum):
    UPCOMING = "upcoming"
    DRAFTS = "drafts"
    PAST = "past"


class TripCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    region_id: UUID
    title: Title
    description: DescriptionText = ""
    destination: ShortText = ""
    start_date: TripDate
    end_date: TripDate
    meet_time: MeetTime | None = None
    meet_lat: Latitude
    meet_lng: Longitude
    meet_label: ShortText = ""
    seats: Seats
    vehicle_types: VehicleTypes
    difficulty: Difficulty
    lodging: ShortText = ""
    price: Money = 0
    cover_url: PhotoUrl | None = None
    track_id: UUID | None = None
    visibility: TripVisibility = TripVisibility.OPEN
    club_id: UUID | None = None
    status: EditableStatus = TripStatus.PUBLISHED


class TripUpdate(PatchModel):
    region_id: Omittable[UUID] = None
    title: Omittable[Title] = None
    description: Omittable[DescriptionText] = None
    destination: Omittable[ShortText] = None
    start_date: Omittable[TripDate] = None
    end_date: Omittable[TripDate] = None
    meet_time: MeetTime | None = None
    meet_lat: Omittable[Latitude] = None
    meet_lng: Omittable[Longitude] = None
    meet_label: Omittable[ShortText] = None
    seats: Omittable[Seats] = None
    vehicle_types: Omittable[VehicleTypes] = None
    difficulty: Omittable[Difficulty] = None
    lodging: Omittable[ShortText] = None
    price: Omittable[Money] = None
    cover_url: PhotoUrl | None = None
    track_id: UUID | None = None
    visibility: Omittable[TripVisibility] = None
    club_id: UUID | None = None
    status: Omittable[Literal[TripStatus.PUBLISHED]] = None


class TripCancellation(ApiModel):
    reason: ShortText = ""


class JoinRequest(ApiModel):
    invite_token: InviteToken | None = None


class VehicleChoice(ApiModel):
    vehicle_id: UUID | None


class TripReviewCreate(ApiModel):
    target_type: ReviewTarget
    stars: Annotated[int, Field(ge=1, le=5)]
    text: MessageText = ""


class TripSummary(ApiModel):
    id: UUID
    region_id: UUID
    title: str
    start_date: date
    end_date: date
    seats_left: int
    vehicle_types: list[VehicleType]
    difficulty: int
    price: int
    cover_url: str | None
    visibility: TripVisibility
    status: TripStatus
    guide: UserSummary | None
    # The badge and the rating are those of the trip's region.
    guide_badge: GuideBadge
    guide_rating: float | None
    is_joined: bool


class MyTrip(TripSummary):
    is_waitlisted: bool
    # The last day has passed in the trip's region.
    has_ended: bool
    cancellation_reason: str
    # The reviews that the viewer may still write.
    reviewable_targets: list[ReviewTarget]


class TripReference(ApiModel):
    id: UUID
    title: str


class TripClub(ApiModel):
    id: UUID
    name: str


class TripVehicle(ApiModel):
    id: UUID
    # The nickname, or `model_name` when there is none.
    name: str
    model_name: str
    type: VehicleType


class TripDetail(MyTrip):
    guide_id: UUID | None
    description: str
    destination: str
    meet_time: time | None
    meet_lat: float
    meet_lng: float
    meet_label: str
    seats: int
    lodging: str
    club_id: UUID | None
    club: TripClub | None
    # Null when the viewer may not see the track.
    track_id: UUID | None
    # The offers that the viewer has not answered yet.
    completion_offers: list[CompletionOffer]
    # Returned only to the guide.
    invite_token: str | None
    participants: list[UserSummary]
    my_vehicle: TripVehicle | None
    waitlist_count: int
    # Starts at 1.
    waitlist_position: int | None
    has_started: bool
    is_guide: bool
    can_join: bool
    can_leave: bool
    can_edit: bool
    can_open_chat: bool


class CalendarDay(ApiModel):
    date: date
    trip_count: int


class CalendarDays(ApiModel):
    days: list[CalendarDay]


class RosterEntry(ApiModel):
    user: UserSummary
    vehicle: TripVehicle | None
    is_paid: bool
    # Null unless the rider shares them and the trip is still published.
    phone: str | None
    emergency_contact: str | None


class Roster(ApiModel):
    trip_title: str
    price: int
    seats: int
    is_frozen: bool
    participants: list[RosterEntry]
    waitlist: list[UserSummary]


class TripReviewItem(ApiModel):
    id: UUID
    author: UserSummary | None
    target_type: ReviewTarget
    stars: int
    text: str
    created_at: datetime
    # Null when the viewer may not see the trip.
    trip: TripReference | None


class RegionRank(ApiModel):
    region_id: UUID
    rank: int
    badge: GuideBadge


class GuideProfile(ApiModel):
    """Totals over all regions. `badge` is null for a rider who has never published a trip."""

    badge: GuideBadge | None
    completed_trips: int
    avg_rating: float | None
    review_count: int
    people_taken: int
    # Completed trips on which the user was a participant.
    ridden_trips: int
    ranks: list[RegionRank]


class RankedGuide(UserSummary):
    rank: int
    badge: GuideBadge
    completed_trips: int
    avg_rating: float | None
    people_taken: int
