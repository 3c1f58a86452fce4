from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from koleya.core.resources import Resources, Session


def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def provide_read_session(request: Request) -> AsyncIterator[Session]:
    session = get_resources(request).open_read_session()
    try:
        yield session
    finally:
        # Only ORM calls make the session hold a connection, and closing costs a task switch.
        if session.in_transaction():
            await session.close()


async def provide_write_session(request: Request) -> AsyncIterator[Session]:
    async with get_resources(request).open_transaction() as session:
        yield session


# Function scope commits before the response is sent, so a failed commit is reported.
ReadSession = Annotated[Session, Depends(provide_read_session, scope="function")]
WriteSession = Annotated[Session, Depends(provide_write_session, scope="function")]
