from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Literal
from uuid import UUID

import jwt

from koleya.auth.schemas import TokenPair
from koleya.core.errors import UnauthorizedError
from koleya.core.models import get_utc_now
from koleya.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    device_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret)


def encode_token(settings: Settings, kind: TokenKind, device_id: UUID, lifetime: timedelta) -> str:
    payload = {"sub": str(device_id), "aud": kind, "exp": get_utc_now() + lifetime}
    return jwt.encode(payload, load_signing_key(settings.jwt_secret.get_secret_value()))


def decode_token(settings: Settings, kind: TokenKind, token: str) -> TokenClaims:
    key = load_signing_key(settings.jwt_secret.get_secret_value())
    try:
        payload = jwt.decode(token, key, audience=kind)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is invalid or expired") from error
    return TokenClaims(UUID(payload["sub"]), datetime.fromtimestamp(payload["exp"], UTC))


def create_token_pair(settings: Settings, device_id: UUID) -> TokenPair:
    return TokenPair(
        access_token=encode_token(settings, "access", device_id, ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token(settings, "refresh", device_id, REFRESH_TOKEN_LIFETIME),
    )
