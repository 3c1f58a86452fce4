import asyncio
import json
import logging
from collections.abc import Mapping
from typing import Any
from urllib.parse import urlsplit
from uuid import uuid4

from redis import RedisError
from redis.asyncio import Redis
from socketio import AsyncServer

from koleya.core.rate_limits import REDIS_TIMEOUT_SECONDS
from koleya.core.settings import Settings

logger = logging.getLogger(__name__)

MAXIMUM_EVENT_BYTES = 64 * 1024
RESUBSCRIBE_DELAY_SECONDS = 1.0


def is_origin_allowed(public_url: str, origin: str | None, environ: Mapping[str, str]) -> bool:
    """Accept the web version's origin and the API's own host, which React Native sends."""
    try:
        origin_host = urlsplit(origin or "").hostname
        request_host = urlsplit(f"//{environ.get('HTTP_HOST', '')}").hostname
    except ValueError:
        return False
    return origin == public_url or (origin_host is not None and origin_host == request_host)


class SocketHub:
    """The Socket.IO server of one process, connected to the other processes through Redis.

    Local sockets are served directly, so they keep working while Redis is unavailable.

    python-socketio's Redis manager is not used. It publishes only after it has served the local
    sockets, which doubles the latency of a large chat. It also resubscribes up to a minute after an
    outage, and clients that had already reconnected would miss that minute's events.
    """

    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_client_url, decode_responses=True)
        self._id = uuid4().hex
        self._event_channel = f"{settings.redis_key_prefix}events"
        self.server = AsyncServer(
            async_mode="asgi",
            # Long polling would need sticky routing between processes.
            transports=["websocket"],
            # Handles the events of one socket in the order in which they were sent.
            async_handlers=False,
            max_http_buffer_size=MAXIMUM_EVENT_BYTES,
            cors_allowed_origins=lambda origin, environ: is_origin_allowed(
                settings.public_url, origin, environ
            ),
        )
        self._disconnect_channel = f"{settings.redis_key_prefix}disconnect"

    async def emit_event(self, event: str, payload: dict[str, Any], rooms: list[str]) -> None:
        # An empty list of rooms would broadcast to every socket.
        if rooms:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await asyncio.gather(
                    self._publish_event(event, payload, rooms),
                    self.server.emit(event, payload, to=rooms),
                )

    async def disconnect_room(self, room: str) -> None:
        await self._disconnect_local_sockets(room)
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await self._redis.publish(self._disconnect_channel, room)

    async def listen_to_processes(self) -> None:
        """Apply the events and `disconnect_room` calls of other processes until cancelled."""
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self._event_channel, self._disconnect_channel)
                    async for message in subscription.listen():
                        await self._handle_message(message)
            except RedisError:
                logger.warning("Cannot subscribe to %s", self._event_channel)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def close(self) -> None:
        await self._redis.aclose()

    async def _publish_event(self, event: str, payload: dict[str, Any], rooms: list[str]) -> None:
        # The prefix lets this process skip its own message without parsing it.
        message = self._id + json.dumps([event, payload, rooms])
        try:
            await self._redis.publish(self._event_channel, message)
        except RedisError:
            logger.warning("Cannot publish to %s", self._event_channel)

    async def _handle_message(self, message: dict[str, Any]) -> None:
        if message["channel"] == self._disconnect_channel:
            # A new subscription may have missed events and revocations, so every client
            # reconnects, which authenticates it again and makes it catch up.
            is_new_subscription = message["type"] == "subscribe"
            await self._disconnect_local_sockets(None if is_new_subscription else message["data"])
        elif message["type"] == "message" and not message["data"].startswith(self._id):
            event, payload, rooms = json.loads(message["data"][len(self._id) :])
            await self.server.emit(event, payload, to=rooms)

    async def _disconnect_local_sockets(self, room: str | None) -> None:
        for sid, _ in list(self.server.manager.get_participants("/", room)):
            await self.server.disconnect(sid, ignore_queue=True)
