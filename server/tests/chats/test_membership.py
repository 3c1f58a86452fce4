from uuid import UUID

import pytest
from sqlalchemy import select

from koleya.chats import membership
from koleya.chats.membership import ChatKind, SystemEvent
from koleya.chats.models import Chat, ChatMember
from koleya.core.database import fetch_row
from koleya.core.errors import ConflictError
from tests.builders.chats import create_group_chat
from tests.builders.users import KAMCHATKA_ID, KARELIA_ID


async def post_completion(resources, chat_id):
    async with resources.open_transaction() as session:
        await membership.post_system_message(session, UUID(chat_id), SystemEvent.TRIP_COMPLETED)


async def count_unread(resources, rider):
    async with resources.open_read_session() as session:
        statement = select(Chat.id, membership.count_unread(Chat.id).label("count"))
        return (await fetch_row(session, statement, viewer_id=UUID(rider.id)))["count"]


async def test_system_message_is_unread_for_members_only(resources, rider, guide):
    await post_completion(resources, await create_group_chat(resources, rider))
    assert (await count_unread(resources, rider), await count_unread(resources, guide)) == (1, 0)


async def test_new_member_has_no_unread_messages(resources, rider):
    chat_id = await create_group_chat(resources)
    await post_completion(resources, chat_id)
    async with resources.open_transaction() as session:
        await membership.add_chat_member(session, UUID(chat_id), UUID(rider.id))
    assert await count_unread(resources, rider) == 0


async def test_set_region_chats_replaces_only_region_chats(resources, rider):
    trip_chat_id = await create_group_chat(resources, rider)
    async with resources.open_transaction() as session:
        await membership.set_region_chats(session, UUID(rider.id), [UUID(KARELIA_ID)])
        await membership.set_region_chats(session, UUID(rider.id), [UUID(KAMCHATKA_ID)])
        chat_ids = await session.scalars(select(ChatMember.chat_id))
    assert set(map(str, chat_ids)) == {trip_chat_id, KAMCHATKA_ID}


async def test_create_chat_refuses_id_of_another_kind(resources):
    trip_chat_id = await create_group_chat(resources)
    with pytest.raises(ConflictError):
        async with resources.open_transaction() as session:
            await membership.create_chat(session, ChatKind.CLUB, UUID(trip_chat_id), "Club")


async def test_create_chat_refuses_id_of_region(resources):
    with pytest.raises(ConflictError):
        async with resources.open_transaction() as session:
            await membership.create_chat(session, ChatKind.TRIP, UUID(KARELIA_ID), "Trip")
