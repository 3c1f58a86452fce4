from uuid import UUID

from koleya.core.database import insert_once
from koleya.core.resources import Session
from koleya.moderation.models import Report
from koleya.moderation.schemas import ReportCreate


async def create_report(session: Session, reporter_id: UUID, request: ReportCreate) -> Report:
    values = {**request.model_dump(), "reporter_id": reporter_id}
    report, _ = await insert_once(session, Report, values, owner_column="reporter_id")
    return report
