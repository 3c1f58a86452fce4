from dataclasses import dataclass
from datetime import date
from typing import Protocol

from koleya.weather.schemas import Forecast


@dataclass(frozen=True)
class ForecastRequest:
    lat: float
    lng: float
    # Both dates are inclusive, and are days in `time_zone`.
    start_date: date
    end_date: date
    time_zone: str


class WeatherSourceError(Exception):
    """The source did not return a usable forecast."""


class WeatherSource(Protocol):
    async def fetch_forecast(self, request: ForecastRequest) -> Forecast: ...
