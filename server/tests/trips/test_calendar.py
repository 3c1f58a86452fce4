from datetime import date

import pytest
from icalendar import Calendar

from tests.builders.trips import create_trip, get_date, open_invite
from tests.builders.users import KAMCHATKA_ID

YEAR = int(get_date(0)[:4]) + 1


async def get_day_counts(viewer, month, **params):
    response = await viewer.get("/trips/calendar/days", params={"month": month, **params})
    return {day["date"]: day["tripCount"] for day in response.raise_for_status().json()["days"]}


async def test_get_calendar_days_counts_every_day_of_each_trip(guide, rider):
    await create_trip(guide, startDate=f"{YEAR}-07-12", endDate=f"{YEAR}-07-14")
    await create_trip(guide, startDate=f"{YEAR}-07-14")
    expected_counts = {f"{YEAR}-07-12": 1, f"{YEAR}-07-13": 1, f"{YEAR}-07-14": 2}
    assert await get_day_counts(rider, f"{YEAR}-07") == expected_counts


async def test_get_calendar_days_includes_trip_that_started_in_previous_month(guide, rider):
    await create_trip(guide, startDate=f"{YEAR}-06-03", endDate=f"{YEAR}-08-01")
    assert await get_day_counts(rider, f"{YEAR}-08") == {f"{YEAR}-08-01": 1}


async def test_get_calendar_days_applies_filters(guide, rider):
    await create_trip(guide, startDate=f"{YEAR}-07-12", difficulty=1)
    assert await get_day_counts(rider, f"{YEAR}-07", difficulties=[5]) == {}


@pytest.mark.parametrize(
    ("path", "expected_body"),
    [
        ("/trips/calendar", {"items": [], "nextCursor": None}),
        ("/trips/calendar/days", {"days": []}),
    ],
)
async def test_calendar_reveals_nothing_of_link_trip(guide, rider, path, expected_body):
    await create_trip(guide, startDate=f"{YEAR}-07-12", visibility="link")
    assert (await rider.get(path, params={"month": f"{YEAR}-07"})).json() == expected_body


async def test_list_calendar_trips_includes_granted_trip_from_any_region(guide, rider):
    trip = await create_trip(
        guide, startDate=f"{YEAR}-07-12", visibility="link", regionId=KAMCHATKA_ID
    )
    await open_invite(rider, trip)
    items = await rider.list_items("/trips/calendar", month=f"{YEAR}-07")
    assert [item["visibility"] for item in items] == ["link"]


async def test_list_calendar_trips_lists_only_trips_on_date(guide, rider):
    trip = await create_trip(guide, startDate=f"{YEAR}-07-12", endDate=f"{YEAR}-07-14")
    await create_trip(guide, startDate=f"{YEAR}-07-14")
    params = {"month": f"{YEAR}-07", "date": f"{YEAR}-07-13"}
    assert await rider.list_ids("/trips/calendar", **params) == [trip["id"]]


@pytest.mark.parametrize(
    "params",
    [{"month": "2027-13"}, {"month": "0001-01"}, {"month": "2027-01", "date": "0001-01-01"}],
)
async def test_list_calendar_trips_returns_422_for_invalid_period(rider, params):
    assert (await rider.get("/trips/calendar", params=params)).status_code == 422


async def test_trip_date_is_not_shifted_by_time_zone_of_region(guide):
    trip = await create_trip(guide, regionId=KAMCHATKA_ID, startDate=f"{YEAR}-03-01")
    await guide.patch("/me", json={"regionIds": [KAMCHATKA_ID]})
    assert (
        list(await get_day_counts(guide, f"{YEAR}-03")) == [trip["startDate"]] == [f"{YEAR}-03-01"]
    )


async def download_event(viewer, trip):
    response = await viewer.get(f"/trips/{trip['id']}/event.ics")
    return Calendar.from_ical(response.content).events[0]


async def test_get_trip_event_ends_on_day_after_last_day(guide):
    trip = await create_trip(guide, startDate=f"{YEAR}-07-12", endDate=f"{YEAR}-07-14")
    event = await download_event(guide, trip)
    assert (event.start, event.end) == (date(YEAR, 7, 12), date(YEAR, 7, 15))


async def test_get_trip_event_keeps_title_as_text(guide):
    title = "Ладога; шхеры, лёд\nEND:VEVENT и ещё очень длинное название поездки"
    assert (await download_event(guide, await create_trip(guide, title=title)))["summary"] == title
