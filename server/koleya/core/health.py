import asyncio
from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import select

from koleya.core.dependencies import ReadSession
from koleya.core.errors import UnavailableError
from koleya.core.schemas import ApiModel

READINESS_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/ready", include_in_schema=False)
async def get_readiness(session: ReadSession) -> Health:
    """Answer 503 unless both PostgreSQL and Redis respond."""
    try:
        async with asyncio.timeout(READINESS_TIMEOUT_SECONDS):
            await session.execute(select(1))
            async with Redis.from_url(session.resources.settings.redis_client_url) as redis:
                await redis.ping()
    except RedisError as error:
        raise UnavailableError("service_unavailable", "Redis is unavailable") from error
    except TimeoutError as error:
        message = f"PostgreSQL or Redis did not respond in {READINESS_TIMEOUT_SECONDS} s"
        raise UnavailableError("service_unavailable", message) from error
    return Health(status="ok")
