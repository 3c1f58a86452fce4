from datetime import date, time
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from koleya.core.schemas import (
    ApiModel,
    DescriptionText,
    Latitude,
    Longitude,
    Money,
    Omittable,
    PatchModel,
    ShortText,
    Text,
)
from koleya.core.vehicle_types import VehicleType
from koleya.trips.models import TripStatus, TripVisibility
from koleya.users.schemas import UserSummary

Title = Annotated[Text, Field(min_length=3, max_length=80)]
Seats = Annotated[int, Field(ge=1, le=50)]
Difficulty = Annotated[int, Field(ge=1, le=5)]
VehicleTypes = Annotated[
    list[VehicleType],
    Field(min_length=1),
    AfterValidator(lambda types: [member for member in VehicleType if member in types]),
]
EditableStatus = Literal[TripStatus.DRAFT, TripStatus.PUBLISHED]


class TripCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    region_id: UUID
    title: Title
    description: DescriptionText = ""
    destination: ShortText = ""
    start_date: date
    end_date: date
    meet_time: time | None = None
    meet_lat: Latitude
    meet_lng: Longitude
    meet_label: ShortText = ""
    seats: Seats
    vehicle_types: VehicleTypes
    difficulty: Difficulty
    lodging: ShortText = ""
    price: Money = 0
    visibility: TripVisibility = TripVisibility.OPEN
    status: EditableStatus = TripStatus.PUBLISHED


class TripUpdate(PatchModel):
    region_id: Omittable[UUID] = None
    title: Omittable[Title] = None
    description: Omittable[DescriptionText] = None
    destination: Omittable[ShortText] = None
    start_date: Omittable[date] = None
    end_date: Omittable[date] = None
    meet_time: time | None = None
    meet_lat: Omittable[Latitude] = None
    meet_lng: Omittable[Longitude] = None
    meet_label: Omittable[ShortText] = None
    seats: Omittable[Seats] = None
    vehicle_types: Omittable[VehicleTypes] = None
    difficulty: Omittable[Difficulty] = None
    lodging: Omittable[ShortText] = None
    price: Omittable[Money] = None
    visibility: Omittable[TripVisibility] = None
    status: Omittable[Literal[TripStatus.PUBLISHED]] = None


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
    visibility: TripVisibility
    status: TripStatus
    guide: UserSummary | None
    is_joined: bool


class TripDetail(TripSummary):
    guide_id: UUID | None
    description: str
    destination: str
    meet_time: time | None
    meet_lat: float
    meet_lng: float
    meet_label: str
    seats: int
    lodging: str
    participants: list[UserSummary]
    can_join: bool
    can_leave: bool
    can_edit: bool
