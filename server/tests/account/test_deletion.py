import asyncio

import pytest

from koleya.media.images import Variant
from koleya.media.tasks import delete_unreferenced_media
from tests.builders.chats import (
    create_group_chat,
    create_message,
    list_message_texts,
    open_direct_chat,
)
from tests.builders.clubs import add_member, create_club, get_club
from tests.builders.media import upload_photo
from tests.builders.notifications import list_notification_kinds
from tests.builders.places import create_approved_place, review_place
from tests.builders.tracks import create_approved_track
from tests.builders.trips import (
    create_completed_trip,
    create_joined_trip,
    create_trip,
    get_trip,
    join_trip,
    list_participant_ids,
    review_trip,
)
from tests.processes import run_api_process
from tests.sockets import open_socket


async def delete_account(user):
    (await user.delete("/me")).raise_for_status()


async def test_delete_me_revokes_tokens(rider, client):
    await delete_account(rider)
    refresh = await client.post("/auth/refresh", json={"refreshToken": rider.tokens.refresh_token})
    assert ((await rider.get("/me")).status_code, refresh.status_code) == (401, 401)


@pytest.fixture(scope="module")
async def api_process(anyio_backend, settings):
    async with run_api_process(settings) as process:
        yield process


async def test_delete_me_closes_open_socket(rider, api_process):
    async with open_socket(api_process.url, rider.tokens.access_token) as socket:
        await delete_account(rider)
        assert await socket.receive("disconnect") == "server disconnect"


async def test_delete_me_removes_direct_chat_from_open_app_of_peer(rider, guide, api_process):
    chat_id = await open_direct_chat(rider, guide)
    async with open_socket(api_process.url, guide.tokens.access_token) as socket:
        await delete_account(rider)
        assert await socket.receive("chat:removed") == {"chatId": chat_id}


async def test_delete_me_succeeds_once_when_repeated_concurrently(rider, guide):
    trip = await create_joined_trip(guide, [rider], seats=2)
    responses = await asyncio.gather(rider.delete("/me"), rider.delete("/me"))
    assert {response.status_code for response in responses} <= {204, 401}
    assert (await get_trip(guide, trip))["seatsLeft"] == 2


async def test_delete_me_cancels_future_trip(rider, guide):
    trip = await create_joined_trip(guide, [rider])
    await delete_account(guide)
    assert (await get_trip(rider, trip))["status"] == "cancelled"


async def test_delete_me_notifies_participants_of_cancellation(rider, guide):
    await create_joined_trip(guide, [rider])
    await delete_account(guide)
    assert await list_notification_kinds(rider) == ["trip_cancelled"]


async def test_delete_me_passes_seat_to_waitlist(rider, guide, sign_up):
    trip = await create_trip(guide, seats=1)
    await join_trip(rider, trip)
    waiting_rider = await sign_up()
    await waiting_rider.put(f"/trips/{trip['id']}/waitlist")
    await delete_account(rider)
    assert await list_participant_ids(guide, trip) == [waiting_rider.id]


async def test_delete_me_keeps_completed_trip_without_guide(rider, guide):
    trip = await create_completed_trip(guide, [rider])
    await delete_account(guide)
    kept_trip = await get_trip(rider, trip)
    assert (kept_trip["status"], kept_trip["guide"]) == ("completed", None)


async def test_delete_me_keeps_trip_review_without_author(rider, guide):
    await review_trip(rider, await create_completed_trip(guide, [rider]), text="Great day")
    await delete_account(rider)
    [review] = await guide.list_items(f"/users/{guide.id}/reviews")
    assert (review["text"], review["author"]) == ("Great day", None)


async def test_delete_me_keeps_place_review_without_author(rider, guide, resources):
    place = await create_approved_place(resources, guide)
    await review_place(rider, place, text="Quick repair")
    await delete_account(rider)
    [review] = await guide.list_items(f"/places/{place['id']}/reviews")
    assert (review["text"], review["author"]) == ("Quick repair", None)


async def test_delete_me_keeps_approved_track_without_author(rider, guide, resources):
    track = await create_approved_track(resources, rider)
    await delete_account(rider)
    assert (await guide.get(f"/tracks/{track['id']}")).json()["author"] is None


async def test_delete_me_passes_club_to_admin_before_earlier_member(rider, guide, sign_up):
    club = await create_club(guide)
    await add_member(guide, club, await sign_up())
    await add_member(guide, club, rider, role="admin")
    await delete_account(guide)
    detail = await get_club(rider, club)
    assert (detail["role"], detail["memberCount"]) == ("owner", 2)


async def test_delete_me_deletes_club_without_other_member(rider, guide):
    club = await create_club(guide)
    await create_trip(guide, visibility="club", clubId=club["id"])
    await delete_account(guide)
    assert (await rider.get(f"/clubs/{club['id']}")).status_code == 404


async def test_delete_me_keeps_messages_of_others(rider, guide, resources):
    chat_id = await create_group_chat(resources, rider, guide)
    await create_message(resources, guide, chat_id, "From the guide")
    await create_message(resources, rider, chat_id, "From the rider")
    await delete_account(rider)
    assert await list_message_texts(guide, chat_id) == ["From the guide"]


async def test_delete_me_removes_photo_files(rider, resources, adapters):
    storage = adapters.media_storage
    url = await upload_photo(rider)
    await rider.patch("/me", json={"avatarUrl": url})
    await delete_account(rider)
    async with resources.open_transaction() as session:
        await delete_unreferenced_media(session, storage=storage)
    assert not any(storage.get_path(url, variant).exists() for variant in Variant)
