from uuid import UUID

from fastapi import APIRouter, Request, Response

from koleya.auth import devices, verifications
from koleya.auth.dependencies import CurrentViewer
from koleya.auth.gateway import CallInGateway
from koleya.auth.models import PhoneVerification
from koleya.auth.schemas import (
    RefreshRequest,
    TokenPair,
    Verification,
    VerificationCreate,
    VerificationResult,
)
from koleya.core.dependencies import WriteSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/verifications", status_code=201, response_model=Verification)
async def create_verification(
    request: Request, session: WriteSession, body: VerificationCreate
) -> PhoneVerification:
    gateway: CallInGateway = request.app.state.adapters.call_in_gateway
    client_address = request.client.host if request.client else ""
    await verifications.enforce_verification_limits(session, body.phone, client_address)
    return await verifications.create_verification(session, body, gateway.numbers)


@router.get("/verifications/{id}")
async def get_verification(
    session: WriteSession, response: Response, id: UUID
) -> VerificationResult:
    response.headers["Cache-Control"] = "no-store"
    return await verifications.read_verification(session, id)


@router.post("/refresh")
async def refresh_tokens(session: WriteSession, body: RefreshRequest) -> TokenPair:
    return await devices.refresh_tokens(session, body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(viewer: CurrentViewer, session: WriteSession) -> None:
    await devices.revoke_device(session, viewer.id, viewer.device_id)
