import datetime as dt
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from koleya.core.models import get_utc_now
from koleya.core.schemas import ApiModel, Money, Omittable, PatchModel, ShortText, Text
from koleya.core.vehicle_types import VehicleType
from koleya.garage.models import JobCode, Meter

EARLIEST_EDIT_TIME = dt.datetime(1970, 1, 1, tzinfo=dt.UTC)


def clamp_edit_time(edit_time: dt.datetime) -> dt.datetime:
    """Keep a device whose clock is ahead from overriding every later reading update."""
    return min(max(edit_time, EARLIEST_EDIT_TIME), get_utc_now())


Reading = Annotated[float, Field(ge=0, le=10_000_000), AfterValidator(lambda x: round(x, 1))]
EditTime = Annotated[AwareDatetime, AfterValidator(clamp_edit_time)]
Name = Annotated[Text, Field(min_length=1, max_length=80)]
Nickname = Annotated[Text, Field(max_length=80)]
Year = Annotated[int, Field(ge=1900, le=2100)]
EntryDate = Annotated[dt.date, Field(ge=dt.date(1900, 1, 1))]
JobCodes = Annotated[
    list[JobCode],
    Field(min_length=1, max_length=len(JobCode)),
    AfterValidator(lambda codes: [member for member in JobCode if member in codes]),
]
# A dictionary's length is checked only after its items, so validation stops at the first error.
Intervals = Annotated[dict[JobCode, Reading | None], Field(max_length=len(JobCode), fail_fast=True)]


class VehicleCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    type: VehicleType
    model_id: Name | None = None
    model_name: Name
    nickname: Nickname = ""
    year: Year | None = None
    meter: Meter
    reading: Reading = 0
    reading_updated_at: EditTime = Field(default_factory=get_utc_now)


class VehicleUpdate(PatchModel):
    type: Omittable[VehicleType] = None
    model_id: Name | None = None
    model_name: Omittable[Name] = None
    nickname: Omittable[Nickname] = None
    year: Year | None = None
    meter: Omittable[Meter] = None
    intervals: Omittable[Intervals] = Field(
        default=None,
        description="Merged by job code. 0 switches a job off; null restores its default.",
    )


class ReadingUpdate(ApiModel):
    reading: Reading
    edited_at: EditTime


class VehicleDetail(ApiModel):
    id: UUID
    type: VehicleType
    model_id: str | None
    model_name: str
    nickname: str
    year: int | None
    meter: Meter
    reading: float
    reading_updated_at: dt.datetime
    intervals: dict[str, float]


class ServiceEntryCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    vehicle_id: UUID
    date: EntryDate
    reading: Reading
    cost: Money = 0
    note: ShortText = ""
    job_codes: JobCodes


class ServiceEntryUpdate(PatchModel):
    date: Omittable[EntryDate] = None
    reading: Omittable[Reading] = None
    cost: Omittable[Money] = None
    note: Omittable[ShortText] = None
    job_codes: Omittable[JobCodes] = None


class ServiceEntryDetail(ApiModel):
    id: UUID
    vehicle_id: UUID
    date: dt.date
    reading: float
    cost: int
    note: str
    job_codes: list[JobCode]


class ChecklistItemUpdate(PatchModel):
    label: Omittable[Name] = None
    checked: Omittable[bool] = None


class ChecklistItemDetail(ApiModel):
    id: UUID
    label: str | None = Field(description="Null for an item of the app's starter list")
    checked: bool
    is_deleted: bool


class Garage(ApiModel):
    """Everything that the app keeps offline. Each list is in order of creation."""

    vehicles: list[VehicleDetail]
    entries: list[ServiceEntryDetail]
    checklist_items: list[ChecklistItemDetail]
