from uuid import uuid4


def list_moderation_requests(api):
    return [
        (method, path.replace("{id}", str(uuid4())))
        for path, operations in api.openapi()["paths"].items()
        if path.startswith("/moderation")
        for method in operations
    ]


async def test_every_moderation_route_returns_403_for_rider(api, rider):
    requests = list_moderation_requests(api)
    assert {(await rider.request(*request)).status_code for request in requests} == {403}


async def test_every_moderation_route_returns_401_when_signed_out(api, client):
    requests = list_moderation_requests(api)
    assert {(await client.request(*request)).status_code for request in requests} == {401}
