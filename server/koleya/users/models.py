from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.core.search import create_search_column


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "suspended_at", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    # Empty until the user finishes the first run.
    name: Mapped[str] = mapped_column(server_default="")
    search_text: Mapped[str] = create_search_column("name")
    avatar_url: Mapped[str | None]
    region_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    is_guide: Mapped[bool] = mapped_column(server_default="false")
    is_moderator: Mapped[bool] = mapped_column(server_default="false")
    is_findable_by_phone: Mapped[bool] = mapped_column(server_default="true")
    shares_contacts_with_guides: Mapped[bool] = mapped_column(server_default="false")
    emergency_contact: Mapped[str] = mapped_column(server_default="")
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id", "blocker_id"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreatedAt]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "followed_id", "follower_id"),)

    follower_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    followed_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreatedAt]
