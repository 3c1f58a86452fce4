from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.users import service
from koleya.users.models import User
from koleya.users.schemas import Me, MeUpdate

router = APIRouter(tags=["users"])


@router.get("/me", response_model=Me)
async def get_me(viewer: CurrentViewer, session: ReadSession) -> User:
    return await service.get_user(session, viewer.id)


@router.patch("/me", response_model=Me, tags=["trips"])
async def update_me(viewer: CurrentViewer, session: WriteSession, update: MeUpdate) -> User:
    return await service.update_user(session, viewer.id, update)
