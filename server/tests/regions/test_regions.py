from zoneinfo import available_timezones


async def test_every_region_has_iana_time_zone(client):
    regions = (await client.get("/regions")).json()["items"]
    time_zones = available_timezones()
    assert len([region for region in regions if region["timeZone"] in time_zones]) == 83
