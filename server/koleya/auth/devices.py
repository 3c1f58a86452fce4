from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update

from koleya.auth.models import Device
from koleya.auth.schemas import TokenPair
from koleya.auth.tokens import REFRESH_TOKEN_LIFETIME, create_token_pair, decode_token
from koleya.core.database import Row, fetch_rows
from koleya.core.errors import UnauthorizedError
from koleya.core.models import get_utc_now
from koleya.core.pagination import MAXIMUM_PAGE_SIZE
from koleya.core.realtime import disconnect_user
from koleya.core.resources import Resources, Session
from koleya.users.models import User

IS_DEVICE_ACTIVE = (
    (Device.id == bindparam("device_id"))
    & (Device.expires_at > func.now())
    & (User.id == Device.user_id)
    & User.suspended_at.is_(None)
)
SELECT_VIEWER = select(User.id, User.is_moderator).where(IS_DEVICE_ACTIVE)


@dataclass(frozen=True)
class Viewer:
    """The signed-in user of a request or a socket."""

    id: UUID
    is_moderator: bool
    device_id: UUID
    token_expires_at: datetime


async def authenticate_token(resources: Resources, access_token: str) -> Viewer:
    claims = decode_token(resources.settings, "access", access_token)
    # The connection is released before the route takes its own, so a request never holds two.
    row = (await resources.execute_read(SELECT_VIEWER, {"device_id": claims.device_id})).first()
    if row is None:
        raise UnauthorizedError("The sign-in record is revoked or expired")
    return Viewer(row.id, row.is_moderator, claims.device_id, claims.expires_at)


async def create_device(session: Session, user_id: UUID, name: str) -> Device:
    now = get_utc_now()
    device = Device(
        user_id=user_id, name=name, refreshed_at=now, expires_at=now + REFRESH_TOKEN_LIFETIME
    )
    session.add(device)
    await session.flush()
    return device


async def refresh_tokens(session: Session, refresh_token: str) -> TokenPair:
    settings = session.resources.settings
    claims = decode_token(settings, "refresh", refresh_token)
    now = get_utc_now()
    device_id = await session.scalar(
        update(Device)
        .where(IS_DEVICE_ACTIVE)
        .values(refreshed_at=now, expires_at=now + REFRESH_TOKEN_LIFETIME)
        .returning(Device.id),
        {"device_id": claims.device_id},
    )
    if device_id is None:
        raise UnauthorizedError("The sign-in record is revoked or expired")
    return create_token_pair(settings, device_id)


async def revoke_device(session: Session, user_id: UUID, device_id: UUID) -> None:
    revoked_id = await session.scalar(
        delete(Device).where(Device.id == device_id, Device.user_id == user_id).returning(Device.id)
    )
    if revoked_id is not None:
        disconnect_user(session, user_id, revoked_id)


async def list_devices(session: Session, viewer: Viewer) -> list[Row]:
    is_current = (Device.id == viewer.device_id).label("is_current")
    statement = (
        select(Device.id, Device.name, Device.created_at, Device.refreshed_at, is_current)
        .where(Device.user_id == viewer.id, Device.expires_at > func.now())
        .order_by(is_current.desc(), Device.refreshed_at.desc())
        .limit(MAXIMUM_PAGE_SIZE)
    )
    return await fetch_rows(session, statement)
