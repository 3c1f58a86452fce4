from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.core.search import create_search_column, create_search_index
from koleya.regions.models import Region
from koleya.users.approval import Approvable, create_pending_index
from koleya.users.models import User


class Track(Approvable, Base):
    __tablename__ = "tracks"
    __table_args__ = (
        Index(
            "ix_tracks_library", "created_at", "id", postgresql_where=text("status = 'approved'")
        ),
        Index(None, "region_id", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        create_pending_index("tracks"),
        create_search_index("tracks"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null after the author deletes their account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    region_id: Mapped[UUID] = mapped_column(ForeignKey(Region.id))
    title: Mapped[str]
    description: Mapped[str]
    search_text: Mapped[str] = create_search_column("title || ' ' || description")
    vehicle_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    length_km: Mapped[float]
    # Null if the file has no elevations.
    climb_meters: Mapped[int | None]
    point_count: Mapped[int]
    waypoint_count: Mapped[int]
    outline: Mapped[str]
    preview: Mapped[list[list[dict[str, float]]]] = mapped_column(JSONB)
    elevation_profile: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    waypoints: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]


class TrackFile(Base):
    """The clean GPX. It is in the database so that it commits and is deleted with its track."""

    __tablename__ = "track_files"

    track_id: Mapped[UUID] = mapped_column(
        ForeignKey(Track.id, ondelete="CASCADE"), primary_key=True
    )
    compressed_gpx: Mapped[bytes]


class TrackDownload(Base):
    __tablename__ = "track_downloads"

    track_id: Mapped[UUID] = mapped_column(
        ForeignKey(Track.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
