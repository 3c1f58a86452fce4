import asyncio
import logging
from contextlib import suppress
from dataclasses import astuple, replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from redis import RedisError

from koleya.core.models import get_utc_now
from koleya.core.resources import Resources
from koleya.weather.schemas import Forecast
from koleya.weather.source import ForecastRequest, WeatherSource, WeatherSourceError

logger = logging.getLogger(__name__)

# Counted from today in UTC. One date beyond it can fail a whole request.
FORECAST_HORIZON = timedelta(days=15)
SOURCE_TIMEOUT_SECONDS = 5.0
CACHE_LIFETIME = timedelta(hours=1)
# Keeps a failing source from being asked again by every card.
FAILURE_CACHE_LIFETIME = timedelta(minutes=1)
# About 1 km, which is finer than any forecast grid.
COORDINATE_DECIMALS = 2

EMPTY_FORECAST = Forecast(days=[], attribution=None)


def normalize_request(request: ForecastRequest) -> ForecastRequest:
    """Limit the dates to the forecast range, and round the point so that neighbours share it."""
    return replace(
        request,
        lat=round(request.lat, COORDINATE_DECIMALS),
        lng=round(request.lng, COORDINATE_DECIMALS),
        start_date=max(request.start_date, datetime.now(ZoneInfo(request.time_zone)).date()),
        end_date=min(request.end_date, get_utc_now().date() + FORECAST_HORIZON),
    )


async def fetch_with_timeout(source: WeatherSource, request: ForecastRequest) -> Forecast:
    try:
        async with asyncio.timeout(SOURCE_TIMEOUT_SECONDS):
            return await source.fetch_forecast(request)
    except (WeatherSourceError, TimeoutError) as error:
        logger.warning("Forecast is unavailable: %r", error)
        return EMPTY_FORECAST


async def get_forecast(
    resources: Resources, source: WeatherSource | None, request: ForecastRequest
) -> Forecast:
    request = normalize_request(request)
    if source is None or request.start_date > request.end_date:
        return EMPTY_FORECAST
    key_suffix = ":".join(map(str, astuple(request)))
    cache_key = f"{resources.settings.redis_key_prefix}forecast:{key_suffix}"
    with suppress(RedisError):
        if cached_json := await resources.redis.get(cache_key):
            return Forecast.model_validate_json(cached_json)
    forecast = await fetch_with_timeout(source, request)
    lifetime = CACHE_LIFETIME if forecast.days else FAILURE_CACHE_LIFETIME
    with suppress(RedisError):
        await resources.redis.set(cache_key, forecast.model_dump_json(), ex=lifetime)
    return forecast
