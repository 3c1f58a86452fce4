from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from koleya.chats.models import ChatKind, SystemEvent
from koleya.core.errors import ErrorBody
from koleya.core.schemas import ApiModel, MessageText, PhotoUrl
from koleya.users.schemas import UserSummary

MAXIMUM_SEQUENCE = 2**31 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAXIMUM_SEQUENCE)]
PixelCount = Annotated[int, Field(ge=1, le=2048)]


class ChatMessage(ApiModel):
    id: UUID
    chat_id: UUID
    sequence: int
    sender_id: UUID | None
    sender: UserSummary | None
    text: str | None
    photo_url: str | None
    width: int | None
    height: int | None
    system_event: SystemEvent | None
    created_at: datetime


class ChatBase(ApiModel):
    id: UUID
    kind: ChatKind
    ref_id: UUID | None = Field(description="The trip, club or region")
    title: str
    peer: UserSummary | None = Field(description="The other user of a direct chat")
    is_muted: bool
    unread_count: int = Field(description="Counted up to 100")


class ChatSummary(ChatBase):
    last_message: ChatMessage | None


class ChatDetail(ChatBase):
    member_count: int
    moderator_ids: list[UUID] = Field(description="The guide, or the club's admins")
    can_moderate: bool
    is_peer_blocked: bool = Field(description="The viewer has blocked `peer`")


class UnreadMessageCount(ApiModel):
    count: int


class DirectChatCreate(ApiModel):
    user_id: UUID


class ReadPosition(ApiModel):
    sequence: SequenceNumber


class ChatReference(ApiModel):
    """The payload of `chat:join` and `chat:removed`."""

    chat_id: UUID


class MessageReference(ChatReference):
    """The payload of `message:deleted`."""

    id: UUID


class MessageSend(ChatReference):
    """The payload of `message:send`. A retry repeats `id`."""

    id: UUID = Field(default_factory=uuid4)
    text: MessageText | None = None
    photo_url: PhotoUrl | None = None
    width: PixelCount | None = None
    height: PixelCount | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.photo_url:
            raise ValueError("text or photoUrl is required")
        return self


class EventError(ErrorBody):
    """The payload of `message:error`. It names the refused event's ids when they are valid."""

    id: UUID | None = None
    chat_id: UUID | None = None
