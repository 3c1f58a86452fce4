"""The state of user content that is public only after a moderator approves it."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, exists, or_, text
from sqlalchemy.orm import Mapped, aliased, mapped_column

from koleya.core.database import VIEWER_ID, Row, inline_enum
from koleya.core.models import get_utc_now
from koleya.users.access import UserId
from koleya.users.models import User

VIEWER = aliased(User, name="viewer")
IS_MODERATOR = exists().where(VIEWER.id == VIEWER_ID, VIEWER.is_moderator).correlate_except(VIEWER)


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Approvable:
    """A model mixin."""

    status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    # Empty unless the status is `rejected`.
    rejection_reason: Mapped[str] = mapped_column(default="")
    # When the record last entered the moderation queue.
    submitted_at: Mapped[datetime] = mapped_column(default=get_utc_now)


def create_pending_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_pending",
        "submitted_at",
        "id",
        postgresql_where=text("status = 'pending'"),
    )


def is_approved(model: type[Approvable]) -> ColumnElement[bool]:
    return model.status == inline_enum(ApprovalStatus.APPROVED)


def is_approved_or_privileged(model: type[Approvable], author_id: UserId) -> ColumnElement[bool]:
    """Anyone sees an approved record. Its author and the moderators see it in any status."""
    return or_(is_approved(model), author_id == VIEWER_ID, IS_MODERATOR)


def set_approval_status(
    record: Approvable, status: ApprovalStatus, rejection_reason: str = ""
) -> None:
    record.status = status
    record.rejection_reason = rejection_reason


def apply_author_changes(record: Approvable, values: Row) -> set[str]:
    """Write `values` and return the changed names. Any change returns `record` to the queue."""
    changed_names = {name for name, value in values.items() if value != getattr(record, name)}
    for name in changed_names:
        setattr(record, name, values[name])
    if changed_names:
        set_approval_status(record, ApprovalStatus.PENDING)
        record.submitted_at = get_utc_now()
    return changed_names
