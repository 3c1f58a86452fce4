from datetime import date
from enum import StrEnum

from koleya.core.schemas import ApiModel


class WeatherSummary(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    FREEZING_RAIN = "freezing_rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"
    UNKNOWN = "unknown"


class DailyForecast(ApiModel):
    date: date
    temp_min: int
    temp_max: int
    summary: WeatherSummary


class Attribution(ApiModel):
    name: str
    url: str


class Forecast(ApiModel):
    """`days` omits each day that the source lacks, and is empty when the source fails."""

    days: list[DailyForecast]
    attribution: Attribution | None
