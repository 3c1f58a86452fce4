from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from koleya.core.schemas import ApiModel

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed"}
MAXIMUM_REPORTED_ERROR_COUNT = 50


class ErrorBody(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)
DATABASE_ERROR_BODY = ErrorBody(code="service_unavailable", message="The database is unavailable")


class ApiError(Exception):
    """A refusal. `code` is stable, and the app maps it to the user's text."""

    status_code: int = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, fields=fields)


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message)


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record does not exist, or the viewer may not see it."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str) -> None:
        super().__init__("not_found", f"{record_name} was not found")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, reason: str, message: str) -> None:
        super().__init__("validation_failed", message, {field_name: reason})


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


def create_validation_error_body(errors: Sequence[Any], *, location_start: int = 0) -> ErrorBody:
    """Name each field by the part of its Pydantic `loc` that begins at `location_start`."""
    issues = {
        ".".join(map(str, item["loc"][location_start:])) or "body": item
        for item in errors[:MAXIMUM_REPORTED_ERROR_COUNT]
    }
    return ErrorBody(
        code="validation_failed",
        message="; ".join(f"{name}: {issue['msg']}" for name, issue in issues.items()),
        fields={name: issue["type"] for name, issue in issues.items()},
    )


def create_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of `loc` is the request part, such as "body" or "query".
        body = create_validation_error_body(error.errors(), location_start=1)
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        body = ErrorBody(code=code, message=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorBody(code="internal_error", message="Internal server error")
        return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
