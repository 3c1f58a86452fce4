import asyncio
from collections import Counter
from dataclasses import replace
from uuid import UUID

import pytest

from koleya.account.deletion import delete_account
from koleya.auth.schemas import TokenPair
from koleya.chats.models import Chat
from koleya.clubs.models import Club
from koleya.places.models import Place
from koleya.stories.models import Story
from koleya.tracks.models import Track
from koleya.trips.models import Trip
from tests.builders.clubs import approve_request, get_club
from tests.builders.notifications import list_notification_kinds
from tests.builders.trips import (
    create_joined_trip,
    create_trip,
    get_trip,
    join_trip,
    list_participant_ids,
    review_trip,
)
from tests.reliability.locks import queue_on_row, start_until_blocked
from tests.reliability.operations import FIRST_RULES
from tests.reliability.valid_requests import build_request

WRITE_RULES = [rule for rule in FIRST_RULES.values() if "w" in rule.outcomes[rule.permitted_role]]


def send_request(scenario, role, operation_id):
    return scenario.users[role].request(**build_request(scenario, FIRST_RULES[operation_id]))


def list_status_codes(responses):
    return [response.status_code for response in responses]


async def test_200_concurrent_riders_take_exactly_10_seats(guide, sign_up):
    trip = await create_trip(guide, seats=10)
    riders = [await sign_up() for _ in range(200)]
    responses = await asyncio.gather(*(join_trip(rider, trip) for rider in riders))
    assert Counter(list_status_codes(responses)) == {200: 10, 409: 190}
    admitted_ids = {r.id for r, answer in zip(riders, responses, strict=True) if answer.is_success}
    assert set(await list_participant_ids(guide, trip)) == admitted_ids


async def test_double_review_counts_once_in_rating(scenario):
    member, trip = scenario.users["member"], {"id": scenario.ids["completed_trip"]}
    reviews = review_trip(member, trip, stars=5), review_trip(member, trip, stars=1)
    await queue_on_row(scenario.resources, Trip, trip["id"], *reviews)
    profile = (await member.get(f"/users/{scenario.ids['owner']}/guide-profile")).json()
    assert (profile["reviewCount"], profile["avgRating"]) == (1, 5)


async def test_double_club_approval_admits_once(scenario):
    owner, applicant = scenario.users["owner"], scenario.users["applicant"]
    club = await get_club(owner, {"id": scenario.ids["club"]})
    approvals = [approve_request(owner, club, applicant) for _ in range(2)]
    await queue_on_row(scenario.resources, Club, club["id"], *approvals)
    assert (await get_club(owner, club))["memberCount"] == club["memberCount"] + 1


@pytest.mark.parametrize(("model", "name"), [(Track, "track"), (Place, "place")])
async def test_double_moderator_approval_notifies_once(scenario, model, name):
    approvals = [send_request(scenario, "moderator", f"approve_{name}") for _ in range(2)]
    await queue_on_row(scenario.resources, model, scenario.ids[f"pending_{name}"], *approvals)
    assert (await list_notification_kinds(scenario.users["owner"])).count(f"{name}_approved") == 1


@pytest.mark.parametrize("order", [1, -1], ids=["leave_first", "waitlist_first"])
async def test_leave_against_waitlist_gives_seat_to_waiting_rider(
    resources, guide, rider, sign_up, order
):
    trip, waiting_rider = await create_joined_trip(guide, [rider], seats=1), await sign_up()
    requests = [
        rider.delete(f"/trips/{trip['id']}/participation"),
        waiting_rider.put(f"/trips/{trip['id']}/waitlist"),
    ]
    await queue_on_row(resources, Trip, trip["id"], *requests[::order])
    assert await list_participant_ids(guide, trip) == [waiting_rider.id]
    assert (await get_trip(guide, trip))["waitlistCount"] == 0


async def test_join_against_leave_does_not_overtake_waitlist(scenario):
    users, trip = scenario.users, {"id": scenario.ids["full_trip"]}
    leave = users["applicant"].delete(f"/trips/{trip['id']}/participation")
    await queue_on_row(
        scenario.resources, Trip, trip["id"], leave, join_trip(users["outsider"], trip)
    )
    assert await list_participant_ids(users["owner"], trip) == [users["member"].id]


async def test_concurrent_refreshes_all_give_valid_tokens(client, rider):
    body = {"refreshToken": rider.tokens.refresh_token}
    responses = await asyncio.gather(*(client.post("/auth/refresh", json=body) for _ in range(10)))
    riders = [replace(rider, tokens=TokenPair(**response.json())) for response in responses]
    assert list_status_codes([await rider.get("/me") for rider in riders]) == [200] * 10


@pytest.mark.parametrize(
    ("model", "id_name", "role", "operation_id", "deleted_role"),
    [
        (Trip, "open_trip", "outsider", "join_trip", "owner"),
        (Club, "club", "outsider", "join_club", "owner"),
        (Chat, "open_trip", "owner", "complete_trip", "member"),
        (Trip, "completed_trip", "member", "create_trip_review", "owner"),
    ],
)
async def test_account_deletion_does_not_deadlock_with_trip_or_club_write(
    scenario, caplog, model, id_name, role, operation_id, deleted_role
):
    write = send_request(scenario, role, operation_id)
    deletion = send_request(scenario, deleted_role, "delete_me")
    record_id = scenario.ids[id_name]
    responses = await queue_on_row(scenario.resources, model, record_id, write, deletion)
    assert [response.is_success for response in responses] == [True, True]
    assert "DeadlockDetected" not in caplog.text


async def test_deadlock_of_comment_and_account_deletion_fails_neither(scenario):
    comment = send_request(scenario, "outsider", "create_comment")
    deletion = send_request(scenario, "owner", "delete_me")
    responses = await queue_on_row(
        scenario.resources, Story, scenario.ids["story"], comment, deletion
    )
    # PostgreSQL may abort either transaction, so the comment comes before or after the deletion.
    assert list_status_codes(responses) in ([201, 204], [404, 204])


async def test_trip_is_not_created_in_club_that_is_being_deleted(scenario):
    deletion = send_request(scenario, "owner", "delete_club")
    creation = send_request(scenario, "owner", "create_trip")
    # The deletion stops at the chat, after it has cancelled the club's trips.
    responses = await queue_on_row(
        scenario.resources, Chat, scenario.ids["club"], deletion, creation
    )
    assert list_status_codes(responses) == [204, 422]


@pytest.mark.parametrize("rule", WRITE_RULES, ids=str)
async def test_write_during_owners_account_deletion_gives_no_server_error(scenario, rule):
    request = send_request(scenario, rule.permitted_role, rule.operation_id)
    async with scenario.resources.open_transaction() as session:
        await delete_account(session, UUID(scenario.ids["owner"]))
        task = await start_until_blocked(scenario.resources, request)
    assert (await task).status_code < 500
