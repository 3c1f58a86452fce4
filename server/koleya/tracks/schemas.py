from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from koleya.core.schemas import ApiModel, DescriptionText, Omittable, PatchModel, Text
from koleya.core.vehicle_types import VehicleType, VehicleTypes
from koleya.users.approval import ApprovalStatus
from koleya.users.schemas import UserSummary

TrackTitle = Annotated[Text, Field(min_length=3, max_length=80)]


class TrackCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    title: TrackTitle
    description: DescriptionText = ""
    region_id: UUID
    vehicle_types: VehicleTypes


class TrackUpload(TrackCreate):
    file: UploadFile = Field(exclude=True)


class TrackUpdate(PatchModel):
    title: Omittable[TrackTitle] = None
    description: Omittable[DescriptionText] = None
    region_id: Omittable[UUID] = None
    vehicle_types: Omittable[VehicleTypes] = None


class TrackPoint(ApiModel):
    lat: float
    lng: float


class TrackWaypoint(TrackPoint):
    name: str
    description: str


class TrackSummary(ApiModel):
    id: UUID
    title: str
    region_id: UUID
    vehicle_types: list[VehicleType]
    length_km: float
    climb_meters: int | None
    outline: str = Field(description="SVG path data in a square of 100 units")
    status: ApprovalStatus
    rejection_reason: str
    created_at: datetime


class TrackDetail(TrackSummary):
    author_id: UUID | None
    author: UserSummary | None
    description: str
    file_url: str = Field(description="The path of the GPX file; it needs the access token")
    point_count: int
    waypoint_count: int
    download_count: int = Field(description="The number of riders who downloaded the file")
    preview: list[list[TrackPoint]] = Field(description="Segments, with at most 1,000 points")
    elevation_profile: list[int] = Field(description="Metres, at equal distances")
    waypoints: list[TrackWaypoint] = Field(description="The first 100")
    can_edit: bool
