from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from koleya.core.schemas import ApiModel, MessageText, PhotoUrls
from koleya.users.schemas import UserSummary


class StoryCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    photo_urls: Annotated[PhotoUrls, Field(min_length=1)]
    caption: MessageText = ""
    trip_id: UUID | None = None


class StoryContent(ApiModel):
    id: UUID
    author_id: UUID
    author: UserSummary
    photo_urls: list[str]
    caption: str
    like_count: int
    comment_count: int
    is_liked: bool
    is_author_followed: bool
    can_delete: bool
    created_at: datetime


class CommentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    parent_id: UUID | None = None
    text: Annotated[MessageText, Field(min_length=1)]


class StoryComment(ApiModel):
    id: UUID
    story_id: UUID
    parent_id: UUID | None
    author: UserSummary
    parent_author_name: str | None = Field(description="Null when the parent is deleted or hidden")
    depth: int
    text: str
    can_delete: bool
    created_at: datetime
