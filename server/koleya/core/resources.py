import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from celery import Celery
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from koleya.core.rate_limits import REDIS_TIMEOUT_SECONDS, RateLimiter
from koleya.core.settings import Settings
from koleya.core.socket_hub import SocketHub

logger = logging.getLogger(__name__)

AfterCommitCallback = Callable[[], Awaitable[object]]


def create_celery(settings: Settings) -> Celery:
    celery = Celery("koleya", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
    )
    return celery


class Resources:
    """The connections of one process."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_async_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
        )
        # Reads skip BEGIN and ROLLBACK, which would discard psycopg's prepared statements.
        self.read_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.redis = Redis.from_url(
            settings.redis_client_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.rate_limiter = RateLimiter(settings)
        self.celery = create_celery(settings)
        self.socket_hub = SocketHub(settings)

    def open_read_session(self) -> "Session":
        return Session(self, self.read_engine)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator["Session"]:
        """Commit on exit, or roll back on an exception; then run the after-commit callbacks."""
        async with Session(self, self.engine) as session, session.begin():
            yield session
        for callback in session.after_commit_callbacks:
            try:
                await callback()
            except Exception:
                # The write is durable, so the caller must still receive a success.
                logger.exception("After-commit callback failed")

    async def close(self) -> None:
        await self.engine.dispose()
        await self.socket_hub.close()
        await self.redis.aclose()
        self.celery.close()


class Session(AsyncSession):
    """The first argument of every service function. Services flush and never commit."""

    def __init__(self, resources: Resources, engine: AsyncEngine) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.resources = resources
        self.after_commit_callbacks: list[AfterCommitCallback] = []

    def run_after_commit(self, callback: AfterCommitCallback) -> None:
        self.after_commit_callbacks.append(callback)
