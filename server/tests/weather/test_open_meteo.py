from datetime import date

import httpx2
import pytest

from koleya.weather.open_meteo import OpenMeteoSource
from koleya.weather.source import ForecastRequest, WeatherSourceError

REQUEST = ForecastRequest(55.75, 37.62, date(2027, 1, 25), date(2027, 1, 26), "Europe/Moscow")


def build_response(**overrides):
    daily = {
        "time": ["2027-01-25", "2027-01-26"],
        "weather_code": [73, None],
        "temperature_2m_min": [-12.4, None],
        "temperature_2m_max": [-6.1, None],
    }
    return httpx2.Response(200, json={"daily": daily | overrides})


async def fetch_forecast(handle_request):
    source = OpenMeteoSource("http://weather.test", httpx2.MockTransport(handle_request))
    return await source.fetch_forecast(REQUEST)


async def test_fetch_forecast_requests_days_in_time_zone():
    urls = []
    await fetch_forecast(lambda request: urls.append(request.url) or build_response())
    assert dict(urls[0].params) == {
        "latitude": "55.75",
        "longitude": "37.62",
        "daily": "weather_code,temperature_2m_min,temperature_2m_max",
        "timezone": "Europe/Moscow",
        "start_date": "2027-01-25",
        "end_date": "2027-01-26",
    }


async def test_fetch_forecast_omits_days_with_null():
    forecast = await fetch_forecast(lambda _: build_response())
    assert forecast.model_dump(mode="json", by_alias=True)["days"] == [
        {"date": "2027-01-25", "tempMin": -12, "tempMax": -6, "summary": "snow"}
    ]


async def test_fetch_forecast_keeps_day_with_unknown_code():
    forecast = await fetch_forecast(lambda _: build_response(weather_code=[42, None]))
    assert forecast.days[0].summary == "unknown"


@pytest.mark.parametrize(
    "response",
    [
        httpx2.Response(400, json={"error": True, "reason": "Out of range"}),
        httpx2.Response(200, text='{"daily":{"time":['),
        build_response(weather_code=[73]),
    ],
)
async def test_fetch_forecast_raises_for_unusable_response(response):
    with pytest.raises(WeatherSourceError):
        await fetch_forecast(lambda _: response)
