from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import WriteSession
from koleya.moderation import service
from koleya.moderation.models import Report
from koleya.moderation.schemas import ReportCreate, ReportReceipt

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201, response_model=ReportReceipt)
async def create_report(viewer: CurrentViewer, session: WriteSession, body: ReportCreate) -> Report:
    return await service.create_report(session, viewer.id, body)
