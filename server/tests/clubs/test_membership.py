import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from koleya.clubs.models import Membership, MembershipStatus
from koleya.core.models import get_utc_now
from tests.builders.clubs import (
    add_member,
    approve_request,
    ban_user,
    change_role,
    create_club,
    get_club,
    join_club,
    leave_club,
    reject_request,
    remove_member,
)


@pytest.fixture
async def rejected(owner, club, rider):
    await join_club(rider, club)
    await reject_request(owner, club, rider)
    return rider


async def list_roles(rider, club):
    members = await rider.list_items(f"/clubs/{club['id']}/members")
    return [(member["name"], member["role"]) for member in members]


async def test_join_club_admits_at_once_when_open(owner, rider):
    club = await create_club(owner, isClosed=False)
    response = await rider.put(f"/clubs/{club['id']}/membership")
    assert response.json()["membershipStatus"] == "member"


async def test_join_club_counts_each_rider_once_when_concurrent(owner, sign_up):
    club = await create_club(owner, isClosed=False)
    riders = [await sign_up(), await sign_up()]
    await asyncio.gather(*(join_club(rider, club) for rider in riders * 2))
    assert (await get_club(owner, club))["memberCount"] == 3


async def test_join_club_shows_note_to_admins_when_closed(owner, club, rider):
    await join_club(rider, club, note="CForce 600 with a winch")
    [request] = await owner.list_items(f"/clubs/{club['id']}/requests")
    assert (request["id"], request["note"]) == (rider.id, "CForce 600 with a winch")


async def test_join_club_returns_409_within_seven_days_of_rejection(club, rejected):
    assert (await join_club(rejected, club)).json()["code"] == "club_request_too_soon"


async def test_join_club_takes_request_seven_days_after_rejection(club, rejected, resources):
    async with resources.open_transaction() as session:
        await session.execute(
            update(Membership)
            .where(Membership.status == MembershipStatus.REJECTED)
            .values(status_changed_at=get_utc_now() - timedelta(days=7, seconds=1))
        )
    assert (await join_club(rejected, club)).json()["membershipStatus"] == "pending"


async def test_leave_club_does_not_erase_rejection(club, rejected):
    await leave_club(rejected, club)
    assert (await join_club(rejected, club)).status_code == 409


async def test_leave_club_withdraws_request(owner, club, rider):
    await join_club(rider, club)
    await leave_club(rider, club)
    assert await owner.list_ids(f"/clubs/{club['id']}/requests") == []


async def test_leave_club_lowers_member_count_once_when_repeated(owner, club, member):
    for _ in range(2):
        await leave_club(member, club)
    assert (await get_club(owner, club))["memberCount"] == 1


async def test_leave_club_returns_409_for_owner(owner, club):
    assert (await leave_club(owner, club)).json()["code"] == "club_owner_must_hand_over"


async def test_approve_request_returns_409_without_request(owner, club, rider):
    assert (await approve_request(owner, club, rider)).status_code == 409


async def test_concurrent_opposite_decisions_apply_only_one(owner, club, admin, rider):
    await join_club(rider, club)
    responses = await asyncio.gather(
        approve_request(owner, club, rider), reject_request(admin, club, rider)
    )
    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_remove_member_allows_new_request(owner, club, member):
    await remove_member(owner, club, member)
    assert (await join_club(member, club)).json()["membershipStatus"] == "pending"


@pytest.mark.parametrize("expel", [remove_member, ban_user])
async def test_admin_cannot_expel_owner(owner, club, admin, expel):
    assert (await expel(admin, club, owner)).status_code == 403


async def test_admin_cannot_remove_another_admin(owner, club, admin, rider):
    await add_member(owner, club, rider, "admin")
    assert (await remove_member(admin, club, rider)).status_code == 403


async def test_ban_user_prevents_joining_open_club(owner, rider):
    club = await create_club(owner, isClosed=False)
    await join_club(rider, club)
    await ban_user(owner, club, rider)
    assert (await join_club(rider, club)).json()["code"] == "club_banned"


async def test_ban_user_returns_404_for_unknown_user(owner, club):
    assert (await owner.put(f"/clubs/{club['id']}/bans/{uuid4()}")).status_code == 404


async def test_unban_user_allows_new_request(owner, club, member):
    await ban_user(owner, club, member)
    await owner.delete(f"/clubs/{club['id']}/bans/{member.id}")
    assert (await join_club(member, club)).json()["membershipStatus"] == "pending"


async def test_change_role_to_owner_makes_former_owner_an_admin(owner, club, member):
    await change_role(owner, club, member, "owner")
    assert await list_roles(owner, club) == [("Olga", "owner"), ("Maria", "admin")]


async def test_change_role_succeeds_when_handover_is_repeated(owner, club, member):
    await change_role(owner, club, member, "owner")
    assert (await change_role(owner, club, member, "owner")).status_code == 204


async def test_change_role_returns_403_for_admin(club, admin, member):
    assert (await change_role(admin, club, member, "admin")).status_code == 403


async def test_change_role_returns_403_when_owner_demotes_themselves(owner, club):
    assert (await change_role(owner, club, owner, "member")).status_code == 403


async def test_list_members_pages_by_role_then_alphabet(owner, club, sign_up):
    for name in ("Яна", "ёжик", "Борис"):
        await add_member(owner, club, await sign_up(name=name))
    url = f"/clubs/{club['id']}/members"
    first_page = (await owner.get(url, params={"limit": 2})).json()
    members = first_page["items"] + await owner.list_items(url, cursor=first_page["nextCursor"])
    assert [member["name"] for member in members] == ["Maria", "Борис", "ёжик", "Яна"]


async def test_list_members_searches_by_name(owner, club, admin, member):
    assert await owner.list_ids(f"/clubs/{club['id']}/members", query="OLG") == [member.id]


async def test_list_requests_pages_oldest_first(owner, club, rider, guide):
    for applicant in (rider, guide):
        await join_club(applicant, club)
    url = f"/clubs/{club['id']}/requests"
    cursor = (await owner.get(url, params={"limit": 1})).json()["nextCursor"]
    assert await owner.list_ids(url, cursor=cursor) == [guide.id]
