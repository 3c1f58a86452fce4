from fastapi import APIRouter, Response

from koleya.account import deletion, export, statistics
from koleya.account.schemas import AccountExport, AccountStatistics
from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession

router = APIRouter(prefix="/me", tags=["account"])


@router.get("/statistics", response_model=AccountStatistics, tags=["trips", "clubs"])
async def get_my_statistics(viewer: CurrentViewer, session: ReadSession) -> Row:
    return await statistics.get_statistics(session, viewer.id)


@router.get("/export", response_model=AccountExport)
async def export_my_data(viewer: CurrentViewer, session: ReadSession, response: Response) -> Row:
    response.headers["Cache-Control"] = "no-store"
    return await export.export_account(session, viewer.id)


@router.delete("", status_code=204)
async def delete_me(viewer: CurrentViewer, session: WriteSession) -> None:
    await deletion.delete_account(session, viewer.id)
