from uuid import uuid4

import pytest

from tests.builders.notifications import list_notification_kinds
from tests.builders.places import create_place
from tests.builders.tracks import create_track

CREATORS = {"track": create_track, "place": create_place}


@pytest.fixture(params=CREATORS)
def kind(request):
    return request.param


@pytest.fixture
async def record_id(kind, author):
    return (await CREATORS[kind](author))["id"]


async def approve_record(moderator, kind, record_id, **body):
    return await moderator.post(f"/moderation/{kind}s/{record_id}/approve", json=body)


async def reject_record(moderator, kind, record_id, reason="Private land"):
    return await moderator.post(f"/moderation/{kind}s/{record_id}/reject", json={"reason": reason})


async def test_queue_pages_oldest_first(moderator, author, kind, record_id):
    # The greatest id, so that a directory's descending order would put it first.
    newer = await CREATORS[kind](author, id="ffffffff-ffff-4fff-bfff-ffffffffffff")
    page = (await moderator.get(f"/moderation/{kind}s", params={"limit": 1})).json()
    next_ids = await moderator.list_ids(f"/moderation/{kind}s", cursor=page["nextCursor"])
    assert [page["items"][0]["id"], *next_ids] == [record_id, newer["id"]]


async def test_counts_include_pending_record(moderator, kind, record_id):
    assert (await moderator.get("/moderation/counts")).json()[f"{kind}Count"] == 1


async def test_approval_adds_record_to_public_list(moderator, rider, kind, record_id):
    ids_before = await rider.list_ids(f"/{kind}s")
    [pending] = await moderator.list_items(f"/moderation/{kind}s")
    await approve_record(moderator, kind, record_id, submittedAt=pending["submittedAt"])
    assert (ids_before, await rider.list_ids(f"/{kind}s")) == ([], [record_id])


async def test_approval_notifies_author_once_when_repeated(moderator, author, kind, record_id):
    for _ in range(2):
        await approve_record(moderator, kind, record_id)
    assert await list_notification_kinds(author) == [f"{kind}_approved"]


async def test_approval_returns_409_after_unseen_edit(moderator, author, kind, record_id):
    [pending] = await moderator.list_items(f"/moderation/{kind}s")
    await author.patch(f"/{kind}s/{record_id}", json={"description": "Buy pills"})
    response = await approve_record(moderator, kind, record_id, submittedAt=pending["submittedAt"])
    assert response.json()["code"] == "submission_changed"


async def test_approval_returns_409_after_rejection(moderator, kind, record_id):
    await reject_record(moderator, kind, record_id)
    assert (await approve_record(moderator, kind, record_id)).json()["code"] == "already_decided"


async def test_approval_returns_404_for_unknown_id(moderator, kind):
    assert (await approve_record(moderator, kind, uuid4())).status_code == 404


async def test_rejection_tells_author_the_reason(moderator, author, kind, record_id):
    await reject_record(moderator, kind, record_id, "Private land")
    [notification] = await author.list_items("/notifications")
    assert (notification["kind"], notification["detail"]) == (f"{kind}_rejected", "Private land")


async def test_rejection_returns_422_without_reason(moderator, kind, record_id):
    assert (await reject_record(moderator, kind, record_id, " ")).status_code == 422


async def test_rejection_is_recorded(moderator, kind, record_id):
    await reject_record(moderator, kind, record_id, "Private land")
    [decision] = await moderator.list_items("/moderation/decisions")
    assert (decision["action"], decision["reason"], decision["moderator"]["id"]) == (
        "reject",
        "Private land",
        moderator.id,
    )
