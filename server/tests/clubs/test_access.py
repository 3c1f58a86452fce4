"""What each standing in a closed club gives access to, through every route and socket event."""

from dataclasses import dataclass

import pytest

from tests.builders import clubs
from tests.builders.chats import create_message, open_direct_chat
from tests.builders.trips import create_trip, join_trip
from tests.builders.users import Rider
from tests.processes import run_api_process
from tests.sockets import open_socket

STANDINGS = ["outsider", "pending", "rejected", "removed", "banned", "left", "member", "admin"]
MEMBER_STANDINGS = {"member", "admin"}


@dataclass
class Scene:
    viewer: Rider
    standing: str
    club_id: str
    news_id: str
    message_id: str
    trip: dict


@pytest.fixture(scope="module")
async def api_process(anyio_backend, settings):
    async with run_api_process(settings) as process:
        yield process


async def give_standing(owner, club, rider, trip, standing):
    if standing != "outsider":
        await clubs.join_club(rider, club)
    if standing == "rejected":
        await clubs.reject_request(owner, club, rider)
    if standing in ("outsider", "pending", "rejected"):
        return
    await clubs.add_member(owner, club, rider, "admin" if standing == "admin" else "member")
    (await join_trip(rider, trip)).raise_for_status()
    if standing == "removed":
        await clubs.remove_member(owner, club, rider)
    if standing == "banned":
        await clubs.ban_user(owner, club, rider)
    if standing == "left":
        await clubs.leave_club(rider, club)


@pytest.fixture(params=STANDINGS)
async def scene(request, resources, owner, club, rider):
    trip = await create_trip(owner, visibility="club", clubId=club["id"])
    await give_standing(owner, club, rider, trip, request.param)
    news = await clubs.create_news(owner, club)
    message_id = await create_message(resources, owner, club["id"])
    return Scene(rider, request.param, club["id"], news["id"], message_id, trip)


async def test_closed_club_content_is_returned_to_members_only(scene, owner):
    club_url, trip_id = f"/clubs/{scene.club_id}", scene.trip["id"]
    # Each route, with a value that its response holds only if the content is returned.
    markers = {
        club_url: owner.id,
        f"{club_url}/news": scene.news_id,
        f"{club_url}/news/{scene.news_id}": "createdAt",
        f"{club_url}/members": owner.id,
        f"{club_url}/trips": trip_id,
        "/trips": trip_id,
        f"/trips/{trip_id}": "seatsLeft",
        f"/trips/calendar?month={scene.trip['startDate'][:7]}": scene.trip["startDate"],
        f"/users/{owner.id}/trips": trip_id,
        "/chats": scene.club_id,
        f"/chats/{scene.club_id}/messages": scene.message_id,
        "/notifications": "club_news",
    }
    returned = {url: mark in (await scene.viewer.get(url)).text for url, mark in markers.items()}
    assert returned == dict.fromkeys(markers, scene.standing in MEMBER_STANDINGS)


async def test_closed_club_socket_events_succeed_for_members_only(scene, api_process):
    async with open_socket(api_process.url, scene.viewer.tokens.access_token) as socket:
        acknowledgements = [
            await socket.call("chat:join", {"chatId": scene.club_id}),
            await socket.send_message(scene.club_id, text="Hello"),
        ]
    is_refused = scene.standing not in MEMBER_STANDINGS
    assert [bool(answer.get("error")) for answer in acknowledgements] == [is_refused] * 2


async def test_club_trip_can_be_joined_by_members_only(scene):
    response = await join_trip(scene.viewer, scene.trip)
    assert response.status_code == (200 if scene.standing in MEMBER_STANDINGS else 404)


async def test_club_management_is_allowed_for_admins_only(scene, guide):
    club_url = f"/clubs/{scene.club_id}"
    requests = [
        ("PATCH", club_url, {"name": "Renamed"}),
        ("GET", f"{club_url}/requests", None),
        ("GET", f"{club_url}/bans", None),
        ("POST", f"{club_url}/requests/{guide.id}/approve", None),
        ("POST", f"{club_url}/requests/{guide.id}/reject", None),
        ("DELETE", f"{club_url}/members/{guide.id}", None),
        ("PUT", f"{club_url}/bans/{guide.id}", None),
        ("DELETE", f"{club_url}/bans/{guide.id}", None),
        ("POST", f"{club_url}/news", {"text": "News"}),
        ("DELETE", f"{club_url}/news/{scene.news_id}", None),
    ]
    is_forbidden = {
        (method, url): (await scene.viewer.request(method, url, json=body)).status_code == 403
        for method, url, body in requests
    }
    assert is_forbidden == dict.fromkeys(is_forbidden, scene.standing != "admin")


async def test_seat_on_club_trip_is_kept_by_members_only(scene, owner):
    trip = (await owner.get(f"/trips/{scene.trip['id']}")).json()
    assert len(trip["participants"]) == (1 if scene.standing in MEMBER_STANDINGS else 0)


async def test_removed_member_receives_no_further_messages(api_process, owner, club, member):
    async with (
        open_socket(api_process.url, member.tokens.access_token) as member_socket,
        open_socket(api_process.url, owner.tokens.access_token) as owner_socket,
    ):
        await member_socket.call("chat:join", {"chatId": club["id"]})
        await clubs.remove_member(owner, club, member)
        await owner_socket.send_message(club["id"], text="Members only")
        await owner_socket.send_message(await open_direct_chat(owner, member), text="Direct")
        assert (await member_socket.receive("message:new"))["text"] == "Direct"
