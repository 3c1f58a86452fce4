"""The events that clients emit. Each is acknowledged with its result or with `{error}`."""

import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any

from pydantic import ValidationError

from koleya.auth.devices import Viewer
from koleya.auth.sockets import SocketAuthenticator
from koleya.chats import messages, queries
from koleya.chats.schemas import ChatDetail, ChatReference, EventError, MessageSend
from koleya.core.errors import (
    DATABASE_ERROR_BODY,
    DATABASE_OUTAGE_ERRORS,
    ApiError,
    ErrorBody,
    create_validation_error_body,
)
from koleya.core.resources import Resources
from koleya.core.retries import run_with_retries
from koleya.core.schemas import ApiModel

logger = logging.getLogger(__name__)

MESSAGE_RATE_LIMIT = "60/minute"

EventHandler = Callable[[Resources, Viewer, object], Awaitable[dict[str, ApiModel]]]


async def join_chat(resources: Resources, viewer: Viewer, data: object) -> dict[str, ApiModel]:
    """Confirm access. A member receives a chat's events whether or not it has joined."""
    request = ChatReference.model_validate(data)
    async with resources.open_read_session() as session:
        row = await queries.get_chat_detail(session, viewer.id, request.chat_id)
    return {"chat": ChatDetail(**row)}


async def send_message(resources: Resources, viewer: Viewer, data: object) -> dict[str, ApiModel]:
    request = MessageSend.model_validate(data)
    await resources.rate_limiter.enforce_limit("messages", MESSAGE_RATE_LIMIT, str(viewer.id))
    async with resources.open_transaction() as session:
        return {"message": await messages.send_message(session, viewer.id, request)}


def describe_error(error: Exception) -> ErrorBody:
    if isinstance(error, ApiError):
        return error.body
    if isinstance(error, ValidationError):
        return create_validation_error_body(error.errors())
    logger.error("Socket event failed", exc_info=error)
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        return DATABASE_ERROR_BODY
    return ErrorBody(code="internal_error", message="Internal server error")


def create_event_error(error: Exception, data: object) -> dict[str, Any]:
    fields = describe_error(error).model_dump()
    event_error = EventError(**fields)
    if isinstance(data, dict):
        with suppress(ValidationError):
            event_error = EventError(**fields, id=data.get("id"), chat_id=data.get("chatId"))
    return event_error.model_dump(mode="json", by_alias=True, exclude_none=True)


def register_socket_events(resources: Resources) -> None:
    server = resources.socket_hub.server
    authenticator = SocketAuthenticator(resources)

    def register_event(name: str, handler: EventHandler) -> None:
        async def handle_event(sid: str, data: object = None, *_: object) -> dict[str, Any]:
            async def call_handler() -> dict[str, ApiModel]:
                return await handler(resources, await authenticator.authenticate_event(sid), data)

            try:
                result = await run_with_retries(call_handler)
            except Exception as error:
                # A handler that raises sends no acknowledgement.
                event_error = create_event_error(error, data)
                await server.emit("message:error", event_error, to=sid, ignore_queue=True)
                return {"error": event_error}
            return {
                key: item.model_dump(mode="json", by_alias=True) for key, item in result.items()
            }

        server.on(name, handle_event)

    register_event("chat:join", join_chat)
    register_event("message:send", send_message)
