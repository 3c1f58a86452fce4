import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from koleya.weather import service
from koleya.weather.source import WeatherSourceError
from tests.builders.trips import create_trip, get_date


@pytest.fixture
def use_source(api, adapters):
    def set_source(source):
        api.state.adapters = replace(adapters, weather_source=source)

    yield set_source
    api.state.adapters = adapters


async def list_forecast_dates(viewer, trip):
    response = await viewer.get(f"/trips/{trip['id']}/forecast")
    return [day["date"] for day in response.raise_for_status().json()["days"]]


async def test_get_forecast_returns_each_day_of_trip(guide):
    trip = await create_trip(guide, startDate=get_date(1), endDate=get_date(3))
    assert await list_forecast_dates(guide, trip) == [get_date(1), get_date(2), get_date(3)]


async def test_get_forecast_omits_days_beyond_horizon(guide):
    trip = await create_trip(guide, startDate=get_date(10), endDate=get_date(30))
    assert (await list_forecast_dates(guide, trip))[-1] == get_date(15, "UTC")


async def test_get_forecast_is_empty_without_source(guide, use_source):
    use_source(None)
    assert await list_forecast_dates(guide, await create_trip(guide)) == []


async def test_get_forecast_is_empty_when_source_fails(guide, use_source):
    use_source(AsyncMock(**{"fetch_forecast.side_effect": WeatherSourceError}))
    assert await list_forecast_dates(guide, await create_trip(guide)) == []


async def test_get_forecast_is_empty_after_timeout(guide, use_source, monkeypatch):
    monkeypatch.setattr(service, "SOURCE_TIMEOUT_SECONDS", 0.01)
    use_source(AsyncMock(fetch_forecast=lambda _: asyncio.Event().wait()))
    assert await list_forecast_dates(guide, await create_trip(guide)) == []


async def test_get_forecast_asks_source_once_for_two_reads(guide, adapters, use_source):
    source = AsyncMock(wraps=adapters.weather_source)
    use_source(source)
    trip = await create_trip(guide)
    for _ in range(2):
        await list_forecast_dates(guide, trip)
    assert source.fetch_forecast.await_count == 1
