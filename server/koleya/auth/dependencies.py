from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from koleya.auth.devices import Viewer, authenticate_token
from koleya.core.dependencies import get_resources
from koleya.core.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(request: Request, credentials: BearerCredentials) -> Viewer:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return await authenticate_token(get_resources(request), credentials.credentials)


CurrentViewer = Annotated[Viewer, Depends(authenticate_request)]
