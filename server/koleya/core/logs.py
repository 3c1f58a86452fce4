"""JSON logs of the production entries, without credentials or phone numbers."""

import json
import logging
import re
import secrets
import time
from contextvars import ContextVar
from datetime import UTC, datetime
from http import HTTPStatus
from logging.config import dictConfig

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("koleya.requests")

# The id of the HTTP request or Celery task that is being handled.
request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Every open app and every load balancer calls these continually.
PROBE_PATHS = {"/health", "/ready"}

# Exception messages quote the data that caused them.
SENSITIVE_TEXT = re.compile(
    r"""
    (?<=DETAIL:\ \ ).*                                  # row values in a PostgreSQL error
    | (?<=input_value=).*                               # the input of a Pydantic error
    | (?:token|secret|password)['"]?\s*[=:]\s*\S+       # a named credential
    | (?<=:)[^\s:/@]+(?=@)                              # the password of a URL
    | eyJ[\w-]+\.[\w-]+\.[\w-]+                         # a JSON Web Token
    | [0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}       # a UUID, such as a verification id
    | \+?\d{10,15}                                      # a phone number
    """,
    re.VERBOSE | re.IGNORECASE,
)


def redact_text(text: str) -> str:
    return SENSITIVE_TEXT.sub("[redacted]", text)


class JsonFormatter(logging.Formatter):
    """One object per line. A record's `fields` extra is added to it without redaction."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_text(record.getMessage()),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = redact_text(self.formatException(record.exc_info))
        return json.dumps(entry)


def configure_logging() -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "INFO", "handlers": ["stderr"]},
            "loggers": {
                "uvicorn": {"handlers": [], "propagate": True},
                # Both log whole URLs at the INFO level.
                "uvicorn.access": {"handlers": [], "propagate": False},
                "httpx2": {"level": "WARNING"},
            },
        }
    )


class RequestLogMiddleware:
    """Logs each HTTP request and returns its id in `X-Request-Id`.

    The entry names the operation instead of the URL, which can hold a verification id or an
    invite token.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        current_id = secrets.token_hex(8)
        # Not reset: Uvicorn logs an unhandled exception after this call has returned.
        request_id.set(current_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = current_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            if status != HTTPStatus.OK or scope["path"] not in PROBE_PATHS:
                log_request(scope, status, time.perf_counter() - start_time)


def log_request(scope: Scope, status: int | None, duration_seconds: float) -> None:
    fields = {
        "method": scope["method"],
        "operation": getattr(scope.get("route"), "name", None),
        "status": status,
        "duration_ms": round(duration_seconds * 1000, 1),
        "client_address": scope["client"][0] if scope.get("client") else None,
    }
    logger.info("Request finished", extra={"fields": fields})
