import math
from datetime import date, timedelta
from random import Random

from koleya.weather.schemas import DailyForecast, Forecast, WeatherSummary
from koleya.weather.source import ForecastRequest

COLDEST_DAY_OF_YEAR = 20


def invent_day(request: ForecastRequest, day: date) -> DailyForecast:
    random = Random(f"{request.lat}:{request.lng}:{day}")
    season = -math.cos((day.timetuple().tm_yday - COLDEST_DAY_OF_YEAR) / 365 * math.tau)
    temp_max = round(7 + 14 * season - (abs(request.lat) - 60) / 2 + random.uniform(-3, 3))
    precipitation = WeatherSummary.SNOW if temp_max < 1 else WeatherSummary.RAIN
    summaries = [WeatherSummary.CLEAR, WeatherSummary.PARTLY_CLOUDY, WeatherSummary.CLOUDY]
    return DailyForecast(
        date=day,
        temp_min=temp_max - random.randint(4, 9),
        temp_max=temp_max,
        summary=random.choice([*summaries, precipitation]),
    )


class FakeWeatherSource:
    """Invents seasonal weather that is stable for a point and a date."""

    async def fetch_forecast(self, request: ForecastRequest) -> Forecast:
        day_count = (request.end_date - request.start_date).days + 1
        dates = (request.start_date + timedelta(days=offset) for offset in range(day_count))
        return Forecast(days=[invent_day(request, day) for day in dates], attribution=None)
