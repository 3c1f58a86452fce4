from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.users.models import User


class VerificationStatus(StrEnum):
    WAITING = "waiting"
    VERIFIED = "verified"
    EXPIRED = "expired"


class Device(Base):
    """The sign-in record of one device. Deleting it revokes its tokens."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    created_at: Mapped[CreatedAt]
    refreshed_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class PhoneVerification(Base):
    __tablename__ = "phone_verifications"
    __table_args__ = (
        Index(
            "uq_phone_verifications_waiting",
            "phone",
            "call_in_number",
            unique=True,
            postgresql_where=text("status = 'waiting'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(index=True)
    call_in_number: Mapped[str]
    device_name: Mapped[str]
    status: Mapped[VerificationStatus]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    # The end of the period in which a verified result yields tokens.
    readable_until: Mapped[datetime | None]
    # Set by the first read of a verified result. Signing out deletes the verification too.
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Device.id, ondelete="CASCADE"), index=True
    )
