from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.core.search import create_search_column, create_search_index
from koleya.regions.models import Region
from koleya.users.models import User


class MembershipStatus(StrEnum):
    PENDING = "pending"
    MEMBER = "member"
    REJECTED = "rejected"
    BANNED = "banned"


class ClubRole(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"


class Club(Base):
    __tablename__ = "clubs"
    __table_args__ = (Index(None, "region_id"), create_search_index("clubs"))

    id: Mapped[UuidPrimaryKey]
    # Identifies a repeated creation request. The current owner is a `Membership.role`.
    founder_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    region_id: Mapped[UUID] = mapped_column(ForeignKey(Region.id))
    name: Mapped[str]
    description: Mapped[str]
    search_text: Mapped[str] = create_search_column("name || ' ' || description")
    photo_url: Mapped[str | None]
    is_closed: Mapped[bool]
    member_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreatedAt]


class Membership(Base):
    """A user's standing in a club. Leaving and removal delete the row."""

    __tablename__ = "memberships"
    __table_args__ = (
        CheckConstraint("status = 'member' OR role = 'member'", name="role"),
        Index(None, "club_id", "status", "status_changed_at", "user_id"),
        Index(
            "uq_memberships_owner", "club_id", unique=True, postgresql_where=text("role = 'owner'")
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    club_id: Mapped[UUID] = mapped_column(ForeignKey(Club.id, ondelete="CASCADE"), primary_key=True)
    status: Mapped[MembershipStatus]
    role: Mapped[ClubRole] = mapped_column(default=ClubRole.MEMBER)
    # What the applicant wrote about themselves and their vehicle.
    note: Mapped[str] = mapped_column(default="")
    status_changed_at: Mapped[CreatedAt]


class ClubNews(Base):
    __tablename__ = "club_news"
    __table_args__ = (Index(None, "club_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey(Club.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    edited_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
