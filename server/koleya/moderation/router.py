from fastapi import APIRouter, Depends

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import WriteSession
from koleya.core.errors import ForbiddenError
from koleya.moderation import reports
from koleya.moderation.models import Report
from koleya.moderation.routers import decisions, queues
from koleya.moderation.schemas import ReportCreate, ReportReceipt

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201, response_model=ReportReceipt)
async def create_report(viewer: CurrentViewer, session: WriteSession, body: ReportCreate) -> Report:
    return await reports.create_report(session, viewer.id, body)


async def require_moderator(viewer: CurrentViewer) -> None:
    if not viewer.is_moderator:
        raise ForbiddenError("forbidden", "The viewer is not a moderator")


for moderator_router in (queues.router, decisions.router):
    router.include_router(
        moderator_router, prefix="/moderation", dependencies=[Depends(require_moderator)]
    )
