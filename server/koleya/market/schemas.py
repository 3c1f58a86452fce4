from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from koleya.core.schemas import (
    ApiModel,
    DescriptionText,
    Money,
    Omittable,
    PatchModel,
    PhotoUrls,
    Text,
)
from koleya.garage.models import JobCode, Meter
from koleya.market.models import ListingCategory, ListingStatus
from koleya.users.schemas import UserSummary

Title = Annotated[Text, Field(min_length=3, max_length=80)]
City = Annotated[Text, Field(min_length=1, max_length=80)]


class ListingCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    category: ListingCategory
    title: Title
    description: DescriptionText = ""
    price: Money
    city: City
    photo_urls: PhotoUrls = Field(default_factory=list)
    vehicle_id: UUID | None = Field(default=None, description="Attaches the vehicle's service log")


class ListingUpdate(PatchModel):
    category: Omittable[ListingCategory] = None
    title: Omittable[Title] = None
    description: Omittable[DescriptionText] = None
    price: Omittable[Money] = None
    city: Omittable[City] = None
    photo_urls: Omittable[PhotoUrls] = None
    vehicle_id: UUID | None = None
    status: Omittable[ListingStatus] = None


class ListingSummary(ApiModel):
    id: UUID
    seller_id: UUID
    category: ListingCategory
    title: str
    price: int
    city: str
    photo_urls: list[str]
    status: ListingStatus
    created_at: datetime


class ListingServiceEntry(ApiModel):
    date: date
    reading: float
    job_codes: list[JobCode]


class ListingServiceLog(ApiModel):
    model_name: str
    year: int | None
    meter: Meter
    reading: float
    entry_count: int
    entries: list[ListingServiceEntry] = Field(description="The newest 100, newest first")


class ListingDetail(ListingSummary):
    description: str
    seller: UserSummary
    can_edit: bool
    vehicle_id: UUID | None = Field(description="Returned only to the seller")
    service_log: ListingServiceLog | None
