from uuid import UUID

from fastapi import APIRouter, Request, Response

from koleya.auth import devices, verifications
from koleya.auth.dependencies import CurrentViewer
from koleya.auth.gateway import CallInGateway
from koleya.auth.models import PhoneVerification
from koleya.auth.schemas import (
    RefreshRequest,
    SignedInDevice,
    TokenPair,
    Verification,
    VerificationCreate,
    VerificationResult,
)
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import Page, PageContent

router = APIRouter()


@router.post("/auth/verifications", status_code=201, response_model=Verification, tags=["auth"])
async def create_verification(
    request: Request, session: WriteSession, body: VerificationCreate
) -> PhoneVerification:
    gateway: CallInGateway = request.app.state.adapters.call_in_gateway
    client_address = request.client.host if request.client else ""
    await verifications.enforce_verification_limits(session, body.phone, client_address)
    return await verifications.create_verification(session, body, gateway.numbers)


@router.get("/auth/verifications/{id}", tags=["auth"])
async def get_verification(
    session: WriteSession, response: Response, id: UUID
) -> VerificationResult:
    response.headers["Cache-Control"] = "no-store"
    return await verifications.read_verification(session, id)


@router.post("/auth/refresh", tags=["auth"])
async def refresh_tokens(session: WriteSession, body: RefreshRequest) -> TokenPair:
    return await devices.refresh_tokens(session, body.refresh_token)


@router.post("/auth/sign-out", status_code=204, tags=["auth"])
async def sign_out(viewer: CurrentViewer, session: WriteSession) -> None:
    await devices.revoke_device(session, viewer.id, viewer.device_id)


@router.get("/me/devices", response_model=Page[SignedInDevice], tags=["devices"])
async def list_devices(viewer: CurrentViewer, session: ReadSession) -> PageContent:
    """List this device, then the most recently active others, in one page."""
    return {"items": await devices.list_devices(session, viewer), "next_cursor": None}


@router.delete("/me/devices/{id}", status_code=204, tags=["devices"])
async def revoke_device(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await devices.revoke_device(session, viewer.id, id)
