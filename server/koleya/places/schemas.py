from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from koleya.core.phones import Phone
from koleya.core.schemas import (
    ApiModel,
    DescriptionText,
    Latitude,
    Longitude,
    MessageText,
    Omittable,
    PatchModel,
    PhotoUrls,
    ShortText,
    Text,
)
from koleya.places.models import PlaceCategory
from koleya.users.approval import ApprovalStatus
from koleya.users.schemas import UserSummary

PlaceName = Annotated[Text, Field(min_length=2, max_length=80)]
Address = Annotated[Text, Field(min_length=1, max_length=200)]


class PlaceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    category: PlaceCategory
    name: PlaceName
    description: DescriptionText = ""
    address: Address
    lat: Latitude
    lng: Longitude
    phone: Phone
    hours: ShortText = ""
    photo_urls: PhotoUrls = Field(default_factory=list)


class PlaceUpdate(PatchModel):
    category: Omittable[PlaceCategory] = None
    name: Omittable[PlaceName] = None
    description: Omittable[DescriptionText] = None
    address: Omittable[Address] = None
    lat: Omittable[Latitude] = None
    lng: Omittable[Longitude] = None
    phone: Omittable[Phone] = None
    hours: Omittable[ShortText] = None
    photo_urls: Omittable[PhotoUrls] = None


class PlaceMarker(ApiModel):
    id: UUID
    category: PlaceCategory
    name: str
    lat: float
    lng: float
    hours: str
    rating: float = Field(description="0 with no review")


class PlaceSummary(PlaceMarker):
    address: str
    review_count: int
    status: ApprovalStatus
    rejection_reason: str


class PlaceReviewWrite(ApiModel):
    stars: Annotated[int, Field(ge=1, le=5)]
    text: MessageText = ""


class PlaceReviewDetail(ApiModel):
    id: UUID
    author: UserSummary | None
    stars: int
    text: str
    created_at: datetime


class PlaceDetail(PlaceSummary):
    description: str
    phone: str
    photo_urls: list[str]
    own_review: PlaceReviewDetail | None
    can_edit: bool
    can_review: bool
