"""A user with a row in every table that can refer to one, for deletion and export tests."""

from uuid import UUID, uuid4

from sqlalchemy import Text, cast, func, select

from koleya.core.models import Base
from koleya.moderation.models import DigestSubscription
from tests.builders.chats import create_message, open_direct_chat
from tests.builders.clubs import add_member, create_club, create_news
from tests.builders.market import create_listing
from tests.builders.media import upload_photo
from tests.builders.moderation import create_report, dismiss_report
from tests.builders.places import create_approved_place, review_place
from tests.builders.stories import create_comment, create_story
from tests.builders.tracks import create_approved_track, create_track
from tests.builders.trips import (
    create_completed_trip,
    create_joined_trip,
    create_trip,
    open_invite,
    review_trip,
)

# The user's name, and the text of everything that their deletion must erase.
PRIVATE_TEXT = "Erasable"


def list_user_columns():
    """Return every column with a foreign key to `users`."""
    return [
        key.parent
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table.name == "users"
    ]


async def list_tables_containing(resources, text):
    async with resources.open_read_session() as session:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if await session.scalar(
                select(func.count()).where(cast(table.table_valued(), Text).contains(text))
            )
        ]


async def add_relations(user, other_user, stranger):
    avatar_url = await upload_photo(user)
    await user.patch("/me", json={"avatarUrl": avatar_url, "emergencyContact": PRIVATE_TEXT})
    await user.client.post("/auth/verifications", json={"phone": user.phone})
    await user.put(f"/users/{other_user.id}/follow")
    await other_user.put(f"/users/{user.id}/follow")
    await user.put(f"/users/{stranger.id}/block")
    await stranger.put(f"/users/{user.id}/block")


async def add_garage(user):
    vehicle = {"id": str(uuid4()), "type": "atv", "modelName": PRIVATE_TEXT, "meter": "km"}
    entry = {"date": "2020-06-01", "reading": 10, "note": PRIVATE_TEXT, "jobCodes": ["oil"]}
    await user.post("/garage/vehicles", json=vehicle)
    await user.post("/garage/entries", json=entry | {"vehicleId": vehicle["id"]})
    await user.put(f"/garage/checklist/{uuid4()}", json={"label": PRIVATE_TEXT})


async def add_chats(resources, user, peers):
    for peer in peers:
        chat_id = await open_direct_chat(user, peer)
        await create_message(
            resources, user, chat_id, PRIVATE_TEXT, photo_url=await upload_photo(user)
        )


async def add_clubs(resources, user, other_user):
    club = await create_club(user, photoUrl=await upload_photo(user))
    await add_member(user, club, other_user)
    await create_news(user, club, text=PRIVATE_TEXT, photoUrls=[await upload_photo(user)])
    await create_message(resources, user, club["id"], PRIVATE_TEXT)
    await create_club(user, name=PRIVATE_TEXT)


async def add_trips(user, other_user, third_user):
    await create_trip(user, title=PRIVATE_TEXT, status="draft", coverUrl=await upload_photo(user))
    await create_joined_trip(user, [other_user], coverUrl=await upload_photo(user))
    guided_trip = await create_completed_trip(user, [other_user], coverUrl=await upload_photo(user))
    await review_trip(other_user, guided_trip)
    await user.delete(f"/trips/{guided_trip['id']}/completion-offers/story")
    await review_trip(user, await create_completed_trip(other_user, [user]))
    await open_invite(user, await create_trip(other_user, visibility="link"))
    full_trip = await create_joined_trip(other_user, [third_user], seats=1)
    await user.put(f"/trips/{full_trip['id']}/waitlist")
    trip = await create_joined_trip(other_user, [user])
    await other_user.delete(f"/trips/{trip['id']}/roster/{user.id}")


async def add_tracks_and_places(resources, user, other_user):
    await create_track(user, title=PRIVATE_TEXT)
    track = await create_approved_track(resources, user)
    await user.get(f"/tracks/{track['id']}/file")
    photo_urls = [await upload_photo(user)]
    await create_approved_place(resources, user, name=PRIVATE_TEXT, photoUrls=photo_urls)
    await review_place(user, await create_approved_place(resources, other_user))


async def add_stories_and_listings(user, other_user):
    await create_comment(other_user, await create_story(user, caption=PRIVATE_TEXT))
    story = await create_story(other_user)
    await user.put(f"/stories/{story['id']}/like")
    comment = await create_comment(user, story, text=PRIVATE_TEXT)
    await create_comment(other_user, story, parentId=comment["id"])
    await create_listing(user, title=PRIVATE_TEXT, photoUrls=[await upload_photo(user)])


async def add_moderation(resources, user, other_user, moderator):
    await dismiss_report(user, await create_report(user, "user", other_user.id))
    await dismiss_report(moderator, await create_report(other_user, "user", user.id))
    story = await create_story(user, caption=PRIVATE_TEXT)
    await create_report(other_user, "story", story["id"])
    async with resources.open_transaction() as session:
        session.add(DigestSubscription(user_id=UUID(user.id), email=f"{PRIVATE_TEXT}@koleya.test"))


async def create_active_user(resources, sign_up):
    user = await sign_up(name=PRIVATE_TEXT, is_moderator=True)
    # A direct chat stores its users in id order, so these two put `user` in both columns.
    other_user, third_user = await sign_up(id=UUID(int=1)), await sign_up(id=UUID(int=2**128 - 1))
    await add_relations(user, other_user, await sign_up())
    await add_garage(user)
    await add_chats(resources, user, [other_user, third_user])
    await add_clubs(resources, user, other_user)
    await add_trips(user, other_user, third_user)
    await add_tracks_and_places(resources, user, other_user)
    await add_stories_and_listings(user, other_user)
    await add_moderation(resources, user, other_user, await sign_up(is_moderator=True))
    return user
