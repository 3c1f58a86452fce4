from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from tests.builders.users import KARELIA_ID


def get_date(days_from_today, time_zone="Europe/Moscow"):
    return str(datetime.now(ZoneInfo(time_zone)).date() + timedelta(days=days_from_today))


def build_trip(**overrides):
    start_date = overrides.get("startDate", get_date(7))
    return {
        "regionId": KARELIA_ID,
        "title": "Ladoga skerries",
        "startDate": start_date,
        "endDate": start_date,
        "meetLat": 61.7,
        "meetLng": 30.69,
        "meetLabel": "Sortavala",
        "seats": 12,
        "vehicleTypes": ["atv"],
        "difficulty": 3,
    } | overrides


async def create_trip(guide, **overrides):
    response = await guide.post("/trips", json=build_trip(**overrides))
    return response.raise_for_status().json()


async def join_trip(rider, trip):
    return await rider.put(f"/trips/{trip['id']}/participation")
