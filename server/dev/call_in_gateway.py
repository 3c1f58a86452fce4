from collections.abc import Sequence

from fastapi import APIRouter
from sqlalchemy import select

from koleya.auth.models import PhoneVerification
from koleya.auth.verifications import record_call
from koleya.core.dependencies import WriteSession
from koleya.core.errors import NotFoundError
from koleya.core.phones import Phone
from koleya.core.schemas import ApiModel


class FakeCall(ApiModel):
    """Selects the newest verification of `phone`, or the newest that shows `dialled`."""

    phone: Phone | None = None
    dialled: Phone | None = None


class FakeCallInGateway:
    """Verifies on demand: `POST /dev/calls` acts as a call from `phone`."""

    numbers: Sequence[str] = [f"+780055501{index:02}" for index in range(50)]

    def create_router(self) -> APIRouter:
        router = APIRouter()

        @router.post("/dev/calls", status_code=204)
        async def simulate_call(session: WriteSession, call: FakeCall) -> None:
            verification = await session.scalar(
                select(PhoneVerification)
                .where(
                    (PhoneVerification.phone == call.phone)
                    | (PhoneVerification.call_in_number == call.dialled)
                )
                .order_by(PhoneVerification.created_at.desc())
                .limit(1)
            )
            if verification is None:
                raise NotFoundError("Verification")
            await record_call(
                session, caller=verification.phone, dialled=verification.call_in_number
            )

        return router
