from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koleya.auth.models import VerificationStatus
from koleya.core.phones import Phone
from koleya.core.schemas import ApiModel, ShortText, Text
from koleya.users.schemas import Me


class VerificationCreate(ApiModel):
    phone: Phone
    device_name: ShortText = ""


class Verification(ApiModel):
    id: UUID
    call_in_number: str
    status: VerificationStatus
    expires_at: datetime


class VerificationResult(Verification):
    """The tokens and the user are present when `status` is `verified`."""

    access_token: str | None = None
    refresh_token: str | None = None
    user: Me | None = None


class RefreshRequest(ApiModel):
    refresh_token: Annotated[Text, Field(max_length=2_000)]


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignedInDevice(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    refreshed_at: datetime
    is_current: bool
