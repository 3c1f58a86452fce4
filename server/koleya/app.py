import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from koleya.adapters import Adapters
from koleya.chats.routers.socket_events import register_socket_events
from koleya.core.body_limit import BodyLimitMiddleware
from koleya.core.errors import ErrorBody, register_error_handlers
from koleya.core.resources import Resources
from koleya.core.retries import DatabaseRetryMiddleware
from koleya.core.settings import Settings
from koleya.routers import ROUTERS

MAXIMUM_JSON_BODY_BYTES = 1024 * 1024
# The default of 700 allocations runs the collector several times within one chat broadcast.
GARBAGE_COLLECTION_THRESHOLDS = (50_000, 20, 100)


def create_api(settings: Settings, adapters: Adapters) -> FastAPI:
    resources = Resources(settings)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        # Excludes start-up objects from garbage collection, which shortens its pauses.
        gc.freeze()
        gc.set_threshold(*GARBAGE_COLLECTION_THRESHOLDS)
        listener = asyncio.create_task(resources.socket_hub.listen_to_processes())
        yield
        listener.cancel()
        await resources.close()

    api = FastAPI(
        title="Koleya",
        version="0.1.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "Refusal"}},
        # The documentation pages load their scripts from a third-party host.
        docs=None,
    )
    api.state.resources = resources
    api.state.adapters = adapters
    api.add_middleware(DatabaseRetryMiddleware, max_body_size=MAXIMUM_JSON_BODY_BYTES)
    api.add_middleware(GZipMiddleware, minimum_size=1_000, compresslevel=6)
    api.add_middleware(BodyLimitMiddleware, max_body_size=MAXIMUM_JSON_BODY_BYTES)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    api.include_router(adapters.call_in_gateway.create_router(), include_in_schema=False)
    return api


def create_app(settings: Settings, adapters: Adapters) -> ASGIApp:
    api = create_api(settings, adapters)
    register_socket_events(api.state.resources)
    app: ASGIApp = socketio.ASGIApp(api.state.resources.socket_hub.server, api)
    return app
