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


async def create_joined_trip(guide, riders, **overrides):
    trip = await create_trip(guide, **overrides)
    for rider in riders:
        await rider.put(
            f"/trips/{trip['id']}/participation", json={"inviteToken": trip["inviteToken"]}
        )
    return trip


async def create_completed_trip(guide, riders=(), **overrides):
    trip = await create_joined_trip(guide, riders, **overrides)
    return (await guide.post(f"/trips/{trip['id']}/complete")).raise_for_status().json()


async def get_trip(viewer, trip):
    return (await viewer.get(f"/trips/{trip['id']}")).raise_for_status().json()


async def open_invite(rider, trip):
    return await rider.get(f"/trips/{trip['id']}", params={"inviteToken": trip["inviteToken"]})


async def review_trip(rider, trip, target_type="guide", stars=5, text=""):
    body = {"targetType": target_type, "stars": stars, "text": text}
    return await rider.post(f"/trips/{trip['id']}/reviews", json=body)


async def list_participant_ids(guide, trip):
    return [participant["id"] for participant in (await get_trip(guide, trip))["participants"]]


async def list_notification_kinds(user):
    return [item["kind"] for item in await user.list_items("/notifications")]
