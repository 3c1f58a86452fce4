from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt
from koleya.users.models import User


class Media(Base):
    """An uploaded photo."""

    __tablename__ = "media"

    url: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its owner, so that the clean-up task still finds the files.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreatedAt]


class MediaReference(Base):
    """One use of a photo by a record of any domain, such as ("story", story.id)."""

    __tablename__ = "media_references"

    subject_type: Mapped[str] = mapped_column(primary_key=True)
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    url: Mapped[str] = mapped_column(ForeignKey(Media.url), primary_key=True, index=True)
