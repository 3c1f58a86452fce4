from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.users.models import User


class Story(Base):
    """Likes and comments are counted on reading, so a block or a deletion leaves no stale count."""

    __tablename__ = "stories"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    trip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="SET NULL"), index=True
    )
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    caption: Mapped[str]
    created_at: Mapped[CreatedAt]


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "user_id", "story_id"),)

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey(Story.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "story_id", "path", postgresql_include=["author_id"]),)

    id: Mapped[UuidPrimaryKey]
    story_id: Mapped[UUID] = mapped_column(ForeignKey(Story.id, ondelete="CASCADE"))
    # A reply outlives its parent and keeps its position in the thread.
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="SET NULL"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    text: Mapped[str]
    number: Mapped[int] = mapped_column(BigInteger, Identity())
    ancestor_numbers: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    # Sorting by it puts each reply below its parent, oldest first.
    path: Mapped[list[int]] = mapped_column(
        ARRAY(BigInteger), Computed("array_append(ancestor_numbers, number)", persisted=True)
    )
    created_at: Mapped[CreatedAt]
