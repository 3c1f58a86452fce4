from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field

from koleya.core.schemas import ApiModel, MessageText, Text
from koleya.moderation.models import DecisionAction, ReportReason, ReportTargetType
from koleya.places.schemas import PlaceSummary
from koleya.tracks.schemas import TrackPoint, TrackSummary
from koleya.users.schemas import UserSummary


class ReportCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    comment: MessageText = ""


class ReportReceipt(ApiModel):
    id: UUID


class SubmissionApproval(ApiModel):
    submitted_at: AwareDatetime | None = Field(
        default=None, description="The version that the moderator saw; a later edit gives 409"
    )


class DecisionReason(ApiModel):
    reason: Annotated[Text, Field(min_length=1, max_length=200)]


class QueueCounts(ApiModel):
    track_count: int
    place_count: int
    report_count: int


class Submission(ApiModel):
    author: UserSummary | None
    description: str
    submitted_at: datetime


class PendingTrack(TrackSummary, Submission):
    preview: list[list[TrackPoint]]


class PendingPlace(PlaceSummary, Submission):
    phone: str
    photo_urls: list[str]


class OpenReport(ApiModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    comment: str
    created_at: datetime
    reporter: UserSummary | None
    author: UserSummary | None
    content_title: str
    content_text: str
    content_photo_urls: list[str]
    report_count: int = Field(description="Open reports of this target; one decision resolves all")
    is_author_suspended: bool
    can_suspend_author: bool


class DecisionRecord(ApiModel):
    id: UUID
    action: DecisionAction
    target_type: ReportTargetType
    target_title: str
    reason: str
    moderator: UserSummary | None
    author: UserSummary | None
    created_at: datetime


class SuspendedUser(UserSummary):
    suspended_at: datetime
    reason: str
