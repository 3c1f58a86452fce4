from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from koleya.clubs.models import ClubRole, MembershipStatus
from koleya.core.schemas import (
    ApiModel,
    DescriptionText,
    Omittable,
    PatchModel,
    PhotoUrl,
    PhotoUrls,
    Text,
)
from koleya.users.schemas import UserSummary

ClubName = Annotated[Text, Field(min_length=3, max_length=80)]


class ClubCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: ClubName
    description: DescriptionText = ""
    region_id: UUID
    photo_url: PhotoUrl | None = None
    is_closed: bool = False


class ClubUpdate(PatchModel):
    name: Omittable[ClubName] = None
    description: Omittable[DescriptionText] = None
    region_id: Omittable[UUID] = None
    photo_url: PhotoUrl | None = None
    is_closed: Omittable[bool] = None


class ClubSummary(ApiModel):
    id: UUID
    name: str
    region_id: UUID
    photo_url: str | None
    is_closed: bool
    member_count: int
    membership_status: MembershipStatus | None
    role: ClubRole | None = Field(description="Null unless the viewer is a member")
    can_join: bool
    unread_count: int


class ClubDetail(ClubSummary):
    description: str
    admin_ids: list[UUID]
    note: str | None = Field(description="The note of the viewer's request")
    reapply_at: datetime | None = Field(description="Set after a rejection")
    request_count: int = Field(description="0 unless the viewer is an admin")
    can_view_content: bool
    can_manage: bool


class MembershipRequest(ApiModel):
    note: Annotated[Text, Field(max_length=1_000)] = ""


class RoleUpdate(ApiModel):
    role: ClubRole


class ClubMember(UserSummary):
    role: ClubRole
    joined_at: datetime
    can_remove: bool
    can_change_role: bool


class ClubApplicant(UserSummary):
    """A user with a pending request or a ban."""

    note: str
    status_changed_at: datetime


class ClubNewsContent(ApiModel):
    text: DescriptionText = ""
    photo_urls: PhotoUrls = Field(default_factory=list)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.photo_urls:
            raise ValueError("text and photoUrls are both empty")
        return self


class ClubNewsCreate(ClubNewsContent):
    id: UUID = Field(default_factory=uuid4)


class ClubNewsItem(ApiModel):
    id: UUID
    club_id: UUID
    author: UserSummary
    text: str
    photo_urls: list[str]
    created_at: datetime
    edited_at: datetime | None
    can_edit: bool
    can_delete: bool
