"""Decisions on uploaded tracks and proposed places."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from koleya.core.errors import ConflictError, NotFoundError
from koleya.core.resources import Session
from koleya.moderation.decisions import Target, record_decision
from koleya.moderation.models import DecisionAction, ReportTargetType
from koleya.notifications.service import NotificationKind
from koleya.places.models import Place
from koleya.places.service import approve_place, reject_place
from koleya.tracks.models import Track
from koleya.tracks.service import approve_track, reject_track
from koleya.users.approval import Approvable, ApprovalStatus

Record = TypeVar("Record", bound=Approvable)


@dataclass(frozen=True)
class SubmissionType(Generic[Record]):
    model: type[Record]
    get_target: Callable[[Record], Target]
    approve_record: Callable[[Session, Record], Awaitable[None]]
    reject_record: Callable[[Session, Record, str], Awaitable[None]]
    approved_kind: NotificationKind
    rejected_kind: NotificationKind


TRACKS = SubmissionType(
    model=Track,
    get_target=lambda track: Target(ReportTargetType.TRACK, track.id, track.title, track.author_id),
    approve_record=approve_track,
    reject_record=reject_track,
    approved_kind=NotificationKind.TRACK_APPROVED,
    rejected_kind=NotificationKind.TRACK_REJECTED,
)
PLACES = SubmissionType(
    model=Place,
    get_target=lambda place: Target(
        ReportTargetType.PLACE, place.id, place.name, place.proposed_by
    ),
    approve_record=approve_place,
    reject_record=reject_place,
    approved_kind=NotificationKind.PLACE_APPROVED,
    rejected_kind=NotificationKind.PLACE_REJECTED,
)


async def lock_pending_record(
    session: Session, model: type[Record], record_id: UUID, new_status: ApprovalStatus
) -> Record | None:
    """Return None if the record already has `new_status`, as after a repeated request."""
    record = await session.get(model, record_id, with_for_update=True)
    if record is None:
        raise NotFoundError(model.__name__)
    if record.status == new_status:
        return None
    if record.status != ApprovalStatus.PENDING:
        raise ConflictError("already_decided", f"{model.__name__} {record_id} is {record.status}")
    return record


async def approve_submission(
    session: Session,
    moderator_id: UUID,
    submission_type: SubmissionType[Record],
    record_id: UUID,
    submitted_at: datetime | None = None,
) -> None:
    model = submission_type.model
    record = await lock_pending_record(session, model, record_id, ApprovalStatus.APPROVED)
    if record is None:
        return
    if submitted_at not in (None, record.submitted_at):
        raise ConflictError("submission_changed", f"{record_id} was edited after {submitted_at}")
    await submission_type.approve_record(session, record)
    await record_decision(
        session,
        moderator_id,
        DecisionAction.APPROVE,
        submission_type.get_target(record),
        notification_kind=submission_type.approved_kind,
    )


async def reject_submission(
    session: Session,
    moderator_id: UUID,
    submission_type: SubmissionType[Record],
    record_id: UUID,
    reason: str,
) -> None:
    model = submission_type.model
    record = await lock_pending_record(session, model, record_id, ApprovalStatus.REJECTED)
    if record is None:
        return
    await submission_type.reject_record(session, record, reason)
    await record_decision(
        session,
        moderator_id,
        DecisionAction.REJECT,
        submission_type.get_target(record),
        reason=reason,
        notification_kind=submission_type.rejected_kind,
    )
