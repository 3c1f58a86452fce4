"""Repeats work whose transaction was rolled back for a reason that a second attempt removes.

Only failed attempts pay for this, unlike a connection check before every statement.
"""

import logging
from collections import deque
from collections.abc import Awaitable, Callable
from http import HTTPStatus
from typing import TypeVar

from psycopg.errors import DeadlockDetected, ForeignKeyViolation
from sqlalchemy.exc import DBAPIError, NoResultFound, SQLAlchemyError
from sqlalchemy.orm.exc import StaleDataError
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koleya.core.errors import DATABASE_ERROR_BODY, DATABASE_OUTAGE_ERRORS, create_error_response

logger = logging.getLogger(__name__)

MAXIMUM_ATTEMPT_COUNT = 3

Result = TypeVar("Result")


def is_transient(error: SQLAlchemyError) -> bool:
    if not isinstance(error, DBAPIError):
        # Another transaction deleted a row between two statements.
        return isinstance(error, NoResultFound | StaleDataError)
    if error.connection_invalidated:
        # A COMMIT has no `statement`. It may have been applied, so repeating it could double it.
        return error.statement is not None
    # Both come from a concurrent deletion, mostly of an account, whose rows span every table.
    # The next attempt runs after it and gives the usual refusal, if any.
    return isinstance(error.orig, DeadlockDetected | ForeignKeyViolation)


async def run_with_retries(
    operation: Callable[[], Awaitable[Result]], can_repeat: Callable[[], bool] = lambda: True
) -> Result:
    """Call `operation`, which opens its own session, again after each transient database error."""
    for _ in range(MAXIMUM_ATTEMPT_COUNT - 1):
        try:
            return await operation()
        except SQLAlchemyError as error:
            if not (is_transient(error) and can_repeat()):
                raise
            cause = error.orig if isinstance(error, DBAPIError) else error
            logger.warning("Repeating an operation after %s", type(cause).__name__)
    return await operation()


class RequestRecording:
    """Keeps a request body of up to `max_body_size` bytes, so that it can be received again."""

    def __init__(self, receive: Receive, max_body_size: int) -> None:
        self._receive = receive
        self._free_byte_count = max_body_size
        self._messages: list[Message] = []

    def is_complete(self) -> bool:
        return self._free_byte_count >= 0

    def create_receiver(self) -> Receive:
        recorded_messages = deque(self._messages)

        async def receive() -> Message:
            if recorded_messages:
                return recorded_messages.popleft()
            message = await self._receive()
            self._free_byte_count -= len(message.get("body", b""))
            if self.is_complete():
                self._messages.append(message)
            return message

        return receive


class DatabaseRetryMiddleware:
    """Repeats a request after a transient database error, and answers 503 during an outage.

    Sessions close before the response starts, so a failed attempt has sent nothing.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = app
        self.max_body_size = max_body_size

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        recording = RequestRecording(receive, self.max_body_size)
        try:
            await run_with_retries(
                lambda: self.app(scope, recording.create_receiver(), send), recording.is_complete
            )
        except DATABASE_OUTAGE_ERRORS:
            logger.exception("Database operation failed")
            response = create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, DATABASE_ERROR_BODY)
            await response(scope, receive, send)
