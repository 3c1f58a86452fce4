from uuid import UUID, uuid4

from pydantic import Field

from koleya.core.schemas import ApiModel, MessageText
from koleya.moderation.models import ReportReason, ReportTargetType


class ReportCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    comment: MessageText = ""


class ReportReceipt(ApiModel):
    id: UUID
