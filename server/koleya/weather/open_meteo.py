from datetime import date

import httpx2
from pydantic import BaseModel, FiniteFloat

from koleya.weather.schemas import Attribution, DailyForecast, Forecast, WeatherSummary
from koleya.weather.source import ForecastRequest, WeatherSourceError

# The data is licensed CC BY 4.0, also when the server is self-hosted.
ATTRIBUTION = Attribution(name="Open-Meteo.com", url="https://open-meteo.com/")

WMO_CODES = {
    WeatherSummary.CLEAR: (0, 1),
    WeatherSummary.PARTLY_CLOUDY: (2,),
    WeatherSummary.CLOUDY: (3,),
    WeatherSummary.FOG: (45, 48),
    WeatherSummary.DRIZZLE: (51, 53, 55),
    WeatherSummary.RAIN: (61, 63, 65, 80, 81, 82),
    WeatherSummary.FREEZING_RAIN: (56, 57, 66, 67),
    WeatherSummary.SNOW: (71, 73, 75, 77, 85, 86),
    WeatherSummary.THUNDERSTORM: (95, 96, 97, 99),
}
SUMMARIES_BY_CODE = {code: summary for summary, codes in WMO_CODES.items() for code in codes}


class DailySeries(BaseModel):
    """Parallel arrays. An element is null where the server has no data."""

    time: list[date]
    weather_code: list[int | None]
    temperature_2m_min: list[FiniteFloat | None]
    temperature_2m_max: list[FiniteFloat | None]


class ForecastResponse(BaseModel):
    daily: DailySeries


def parse_days(body: bytes) -> list[DailyForecast]:
    daily = ForecastResponse.model_validate_json(body).daily
    series = (daily.time, daily.weather_code, daily.temperature_2m_min, daily.temperature_2m_max)
    return [
        DailyForecast(
            date=day,
            temp_min=round(minimum),
            temp_max=round(maximum),
            summary=SUMMARIES_BY_CODE.get(code, WeatherSummary.UNKNOWN),
        )
        for day, code, minimum, maximum in zip(*series, strict=True)
        if code is not None and minimum is not None and maximum is not None
    ]


class OpenMeteoSource:
    """A client of an Open-Meteo server that the operator hosts."""

    def __init__(self, base_url: str, transport: httpx2.AsyncBaseTransport | None = None) -> None:
        self._client = httpx2.AsyncClient(base_url=base_url, transport=transport)

    async def fetch_forecast(self, request: ForecastRequest) -> Forecast:
        parameters = {
            "latitude": str(request.lat),
            "longitude": str(request.lng),
            "daily": "weather_code,temperature_2m_min,temperature_2m_max",
            "timezone": request.time_zone,
            "start_date": request.start_date.isoformat(),
            "end_date": request.end_date.isoformat(),
        }
        try:
            response = await self._client.get("/v1/forecast", params=parameters)
            # The body is streamed, so a failure can also arrive as 200 with invalid JSON.
            days = parse_days(response.raise_for_status().content)
        except (httpx2.HTTPError, ValueError) as error:
            raise WeatherSourceError(f"Open-Meteo request failed: {error!r}") from error
        return Forecast(days=days, attribution=ATTRIBUTION)
