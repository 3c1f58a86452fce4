from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import WriteSession
from koleya.moderation import reports, submissions, suspensions
from koleya.moderation.models import DecisionAction
from koleya.moderation.schemas import DecisionReason, SubmissionApproval
from koleya.moderation.submissions import PLACES, TRACKS

router = APIRouter()

CONTENT_TAGS = ["users", "trips", "chats", "clubs", "stories", "market", "tracks", "places"]


@router.post("/tracks/{id}/approve", status_code=204, tags=["tracks"])
async def approve_track(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: SubmissionApproval | None = None
) -> None:
    submitted_at = body.submitted_at if body else None
    await submissions.approve_submission(session, viewer.id, TRACKS, id, submitted_at)


@router.post("/tracks/{id}/reject", status_code=204, tags=["tracks"])
async def reject_track(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: DecisionReason
) -> None:
    await submissions.reject_submission(session, viewer.id, TRACKS, id, body.reason)


@router.post("/places/{id}/approve", status_code=204, tags=["places"])
async def approve_place(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: SubmissionApproval | None = None
) -> None:
    submitted_at = body.submitted_at if body else None
    await submissions.approve_submission(session, viewer.id, PLACES, id, submitted_at)


@router.post("/places/{id}/reject", status_code=204, tags=["places"])
async def reject_place(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: DecisionReason
) -> None:
    await submissions.reject_submission(session, viewer.id, PLACES, id, body.reason)


@router.post("/reports/{id}/dismiss", status_code=204)
async def dismiss_report(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await reports.decide_report(session, viewer.id, id, DecisionAction.DISMISS)


@router.post("/reports/{id}/remove", status_code=204, tags=[*CONTENT_TAGS])
async def remove_reported_content(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: DecisionReason
) -> None:
    await reports.decide_report(session, viewer.id, id, DecisionAction.REMOVE, body.reason)


@router.put("/suspensions/{id}", status_code=204, tags=["users"])
async def suspend_user(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: DecisionReason
) -> None:
    await suspensions.suspend_user(session, viewer.id, id, body.reason)


@router.delete("/suspensions/{id}", status_code=204, tags=["users"])
async def restore_user(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await suspensions.restore_user(session, viewer.id, id)
