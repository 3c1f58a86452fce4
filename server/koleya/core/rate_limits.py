import logging

from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from koleya.core.errors import RateLimitError, UnavailableError
from koleya.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1.0


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            wrap_exceptions=True,
            key_prefix=f"{settings.redis_key_prefix}limits",
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(
        self, name: str, limit: str, key: str, *, cost: int = 1, fail_closed: bool = False
    ) -> None:
        """Count `cost` against `limit`, such as "10/hour", and raise when it is exceeded.

        With Redis unavailable the request is refused if `fail_closed`, and allowed otherwise.
        """
        try:
            is_allowed = await self._strategy.hit(parse(limit), name, key, cost=cost)
        except StorageError as error:
            logger.warning("Rate limit %s could not be checked: Redis is unavailable", name)
            if fail_closed:
                raise UnavailableError("service_unavailable", "Redis is unavailable") from error
            return
        if not is_allowed:
            raise RateLimitError("rate_limited", f"Rate limit {name} of {limit} was exceeded")
