"""Authentication of Socket.IO connections."""

import asyncio

from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from koleya.auth.devices import Viewer, authenticate_token
from koleya.core.errors import UnauthorizedError
from koleya.core.models import get_utc_now
from koleya.core.realtime import get_device_room, get_user_room
from koleya.core.resources import Resources
from koleya.core.retries import run_with_retries


class SocketAuthenticator:
    """Admits sockets that send `auth: {token}`, and closes each when its token expires."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._server = resources.socket_hub.server
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)

    async def authenticate_event(self, sid: str) -> Viewer:
        """Check the sign-in record again, as every HTTP request does."""
        socket_session = await self._server.get_session(sid)
        return await authenticate_token(self._resources, socket_session.get("token", ""))

    async def _handle_connect(self, sid: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise SocketRefusedError("unauthorized")
        try:
            viewer = await run_with_retries(lambda: authenticate_token(self._resources, token))
        except UnauthorizedError as error:
            raise SocketRefusedError("unauthorized") from error
        except SQLAlchemyError as error:
            raise SocketRefusedError("service_unavailable") from error
        await self._server.enter_room(sid, get_user_room(viewer.id))
        await self._server.enter_room(sid, get_device_room(viewer.device_id))
        expiry_timer = asyncio.get_running_loop().call_later(
            (viewer.token_expires_at - get_utc_now()).total_seconds(),
            lambda: self._server.start_background_task(
                self._server.disconnect, sid, ignore_queue=True
            ),
        )
        await self._server.save_session(sid, {"token": token, "expiry_timer": expiry_timer})

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        socket_session = await self._server.get_session(sid)
        if expiry_timer := socket_session.get("expiry_timer"):
            expiry_timer.cancel()
