import re
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Protocol

from fastapi import APIRouter, Form, Header
from pydantic import SecretStr

from koleya.auth.verifications import record_call
from koleya.core.dependencies import WriteSession
from koleya.core.errors import UnauthorizedError

INTERNATIONAL_NUMBER = re.compile(r"\+[0-9]{7,15}")
RUSSIAN_NUMBER = re.compile(r"[78]?([0-9]{10})")


class CallInGateway(Protocol):
    """The telephony behind sign-in. Its routes report each call to `record_call`."""

    @property
    def numbers(self) -> Sequence[str]: ...

    def create_router(self) -> APIRouter: ...


def normalize_trunk_number(number: str) -> str | None:
    """Convert a number as SIP trunks deliver it to E.164. Ambiguous forms give None."""
    if INTERNATIONAL_NUMBER.fullmatch(number):
        return number
    match = RUSSIAN_NUMBER.fullmatch(number)
    return f"+7{match[1]}" if match else None


@dataclass(frozen=True)
class WebhookCallInGateway:
    """Receives calls from a self-hosted PBX, which posts each one and hangs up."""

    numbers: Sequence[str]
    secret: SecretStr

    def create_router(self) -> APIRouter:
        router = APIRouter()

        @router.post("/auth/calls", status_code=204)
        async def report_call(
            session: WriteSession,
            x_call_in_secret: Annotated[str, Header()] = "",
            caller: Annotated[str, Form()] = "",
            dialled: Annotated[str, Form()] = "",
        ) -> None:
            expected_secret = self.secret.get_secret_value().encode()
            if not secrets.compare_digest(x_call_in_secret.encode(), expected_secret):
                raise UnauthorizedError("X-Call-In-Secret does not match")
            caller_number = normalize_trunk_number(caller)
            dialled_number = normalize_trunk_number(dialled)
            if caller_number and dialled_number:
                await record_call(session, caller=caller_number, dialled=dialled_number)

        return router
