from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.users.models import User

# Identifies messages in the media-reference table.
MESSAGE_SUBJECT_TYPE = "message"


class ChatKind(StrEnum):
    TRIP = "trip"
    CLUB = "club"
    REGION = "region"
    DIRECT = "direct"


class SystemEvent(StrEnum):
    """The comments give the format of `detail`, which the app renders in the reader's language."""

    # "2027-01-20/2027-01-22"
    DATES_CHANGED = "dates_changed"
    # "08:30", or empty when the time was cleared
    TIME_CHANGED = "time_changed"
    # The label of the meeting point
    MEETING_POINT_CHANGED = "meeting_point_changed"
    # Minor units, such as "150000"
    PRICE_CHANGED = "price_changed"
    # The reason
    TRIP_CANCELLED = "trip_cancelled"
    # Empty
    TRIP_COMPLETED = "trip_completed"


class Chat(Base):
    """A trip, club or region chat has the id of its trip, club or region."""

    __tablename__ = "chats"
    __table_args__ = (UniqueConstraint("first_user_id", "second_user_id"),)

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ChatKind]
    title: Mapped[str] = mapped_column(server_default="")
    # The two users of a direct chat, in ascending order.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    second_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    # The time of the last message, or of the chat's creation.
    active_at: Mapped[CreatedAt]


class ChatMember(Base):
    __tablename__ = "chat_members"
    __table_args__ = (Index(None, "chat_id", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    chat_id: Mapped[UUID] = mapped_column(ForeignKey(Chat.id, ondelete="CASCADE"), primary_key=True)
    can_moderate: Mapped[bool] = mapped_column(server_default="false")
    is_muted: Mapped[bool] = mapped_column(server_default="false")
    last_read_sequence: Mapped[int] = mapped_column(server_default="0")


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("chat_id", "sequence"),
        CheckConstraint("num_nonnulls(text, photo_url, system_event) > 0", name="not_empty"),
    )

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey(Chat.id, ondelete="CASCADE"))
    # Increases by one per message of a chat, in commit order.
    sequence: Mapped[int]
    # Null for a system message.
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    # The `detail` of a system message.
    text: Mapped[str | None]
    photo_url: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    system_event: Mapped[SystemEvent | None]
    created_at: Mapped[CreatedAt]
