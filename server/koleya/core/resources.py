import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Any

from celery import Celery
from psycopg import AsyncRawCursor
from pydantic_core import from_json
from redis.asyncio import Redis
from sqlalchemy import CursorResult, Executable
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.util import greenlet_spawn

from koleya.core.rate_limits import REDIS_TIMEOUT_SECONDS, RateLimiter
from koleya.core.settings import Settings
from koleya.core.socket_hub import SocketHub

logger = logging.getLogger(__name__)

POOL_TIMEOUT_SECONDS = 30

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


def create_read_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        # Reads skip BEGIN and ROLLBACK, which would discard psycopg's prepared statements.
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        # PostgreSQL's own $1 placeholders. psycopg converts any other style, and does so on
        # every execution of a statement longer than 4,096 bytes.
        paramstyle="numeric_dollar",
        connect_args={"cursor_factory": AsyncRawCursor},
        json_deserializer=from_json,
    )


class Resources:
    """The connections of one process."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.read_engine = create_read_engine(settings)
        # Shares the pool. Switching the isolation level has a cost, which the rarer writes bear.
        self.engine = self.read_engine.execution_options(isolation_level="READ COMMITTED")
        # The pool lets a new request overtake those that wait, so under load some would starve.
        # Reads queue here in order instead, and leave a fifth of the pool to transactions.
        self._read_semaphore = asyncio.Semaphore(max(1, settings.database_pool_size * 4 // 5))
        self.redis = Redis.from_url(
            settings.redis_client_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.rate_limiter = RateLimiter(settings)
        self.celery = create_celery(settings)
        self.socket_hub = SocketHub(settings)

    async def execute_read(
        self, statement: Executable, parameters: dict[str, Any]
    ) -> CursorResult[*tuple[Any, ...]]:
        """Hold a connection for one statement only, and skip the cost of an ORM session."""
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._read_semaphore.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection was free in {POOL_TIMEOUT_SECONDS} s") from error
        try:
            return await greenlet_spawn(self._execute_and_release, statement, parameters)
        finally:
            self._read_semaphore.release()

    def _execute_and_release(
        self, statement: Executable, parameters: dict[str, Any]
    ) -> CursorResult[*tuple[Any, ...]]:
        # One greenlet, where the asyncio facade would start three and a task.
        with self.read_engine.sync_engine.connect() as connection:
            return connection.execute(statement, parameters)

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
        await self.read_engine.dispose()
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
