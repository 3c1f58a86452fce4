from uuid import UUID

import pytest
from sqlalchemy import select

from koleya.notifications.models import Notification
from tests.builders.clubs import (
    approve_request,
    change_role,
    create_news,
    join_club,
    leave_club,
    reject_request,
    remove_member,
)


async def list_recipient_ids(resources, kind):
    async with resources.open_read_session() as session:
        statement = select(Notification.user_id).where(Notification.kind == kind)
        return sorted(map(str, await session.scalars(statement)))


async def test_request_notifies_owner_and_admins_only(resources, owner, club, admin, member, rider):
    await join_club(rider, club)
    async with resources.open_read_session() as session:
        statement = select(Notification.user_id).where(Notification.actor_id == UUID(rider.id))
        assert set(map(str, await session.scalars(statement))) == {owner.id, admin.id}


async def test_withdrawal_deletes_request_notification(resources, club, rider):
    await join_club(rider, club)
    await leave_club(rider, club)
    assert await list_recipient_ids(resources, "club_request") == []


@pytest.mark.parametrize(
    ("decide", "kind"), [(approve_request, "club_approved"), (reject_request, "club_rejected")]
)
async def test_repeated_decision_notifies_applicant_once(
    resources, owner, club, rider, decide, kind
):
    await join_club(rider, club)
    for _ in range(2):
        await decide(owner, club, rider)
    assert await list_recipient_ids(resources, kind) == [rider.id]


async def test_news_notifies_other_members_only(resources, owner, club, member, rider):
    await join_club(rider, club)
    await create_news(owner, club)
    assert await list_recipient_ids(resources, "club_news") == [member.id]


async def test_deleted_news_leaves_no_excerpt(resources, owner, club, member):
    news = await create_news(owner, club)
    await owner.delete(f"/clubs/{club['id']}/news/{news['id']}")
    async with resources.open_read_session() as session:
        assert news["text"] not in (await session.scalars(select(Notification.detail))).all()


async def test_removal_notifies_removed_member(resources, owner, club, member):
    await remove_member(owner, club, member)
    assert await list_recipient_ids(resources, "club_removed") == [member.id]


async def test_removal_deletes_news_notifications(resources, owner, club, member):
    await create_news(owner, club)
    await remove_member(owner, club, member)
    assert await list_recipient_ids(resources, "club_news") == []


async def test_appointment_notifies_new_admin(resources, owner, club, member):
    await change_role(owner, club, member, "admin")
    assert await list_recipient_ids(resources, "club_role_changed") == [member.id]
