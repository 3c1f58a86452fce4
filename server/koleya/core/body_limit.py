from http import HTTPStatus

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from koleya.core.errors import ErrorBody, create_error_response

TOO_LARGE_BODY = ErrorBody(code="body_too_large", message="The request body exceeds its limit")


class BodyLimitMiddleware:
    """Starlette's body limit, with the API's error body in place of its plain-text 413.

    A route raises its own limit with FastAPI's `max_body_size` argument.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_with_error_body(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_refused = True
                await create_error_response(message["status"], TOO_LARGE_BODY)(scope, receive, send)
            elif not is_refused:
                await send(message)

        await self.app(scope, receive, send_with_error_body)
