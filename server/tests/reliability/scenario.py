"""One record of every kind, all of one owner, and a user in each relation to that owner."""

from dataclasses import dataclass
from pathlib import PurePosixPath
from uuid import uuid4

from koleya.core.resources import Resources
from tests.builders import chats, clubs, garage, market, moderation, places, stories, tracks, trips
from tests.builders.media import upload_photo
from tests.builders.users import KARELIA_ID, Rider, create_rider
from tests.reliability.snapshots import restore_snapshot, take_snapshot

# Occurs in every record that outsiders must not see.
PRIVATE_TEXT = "Confidential"


@dataclass
class Scenario:
    resources: Resources
    users: dict[str, Rider]
    # Record ids by the names that access_matrix.txt uses.
    ids: dict[str, str]
    snapshot: dict[str, str | None]

    async def restore(self):
        await restore_snapshot(self.resources, self.snapshot)


async def create_users(client, resources):
    users = {
        name: await create_rider(client, resources, name=name, shares_contacts_with_guides=True)
        for name in ("owner", "member", "outsider", "blocked", "applicant", "banned")
    }
    users["moderator"] = await create_rider(client, resources, is_moderator=True)
    users["suspended"] = await create_rider(client, resources)
    await moderation.suspend_user(users["moderator"], users["suspended"], PRIVATE_TEXT)
    return users


async def create_clubs(resources, users):
    owner, member = users["owner"], users["member"]
    club = await clubs.create_club(owner)
    await clubs.add_member(owner, club, member)
    await clubs.join_club(users["applicant"], club, note=PRIVATE_TEXT)
    await clubs.ban_user(owner, club, users["banned"])
    return {
        "club": club["id"],
        "news": (await clubs.create_news(owner, club, text=PRIVATE_TEXT))["id"],
        "message": await chats.create_message(resources, owner, club["id"], PRIVATE_TEXT),
        "open_club": (await clubs.create_club(owner, isClosed=False))["id"],
        "outsider_club": (await clubs.create_club(users["outsider"]))["id"],
    }


async def create_trips(users, club_id):
    owner, member = users["owner"], users["member"]
    in_club = {"title": PRIVATE_TEXT, "visibility": "club", "clubId": club_id}
    records = {
        "open_trip": await trips.create_joined_trip(owner, [member]),
        "club_trip": await trips.create_joined_trip(owner, [member], **in_club),
        "link_trip": await trips.create_joined_trip(
            owner, [member], title=PRIVATE_TEXT, visibility="link"
        ),
        "full_trip": await trips.create_joined_trip(owner, [users["applicant"]], seats=1),
        "draft_trip": await trips.create_trip(owner, title=PRIVATE_TEXT, status="draft"),
        "completed_trip": await trips.create_completed_trip(owner, [member], **in_club),
    }
    await member.put(f"/trips/{records['full_trip']['id']}/waitlist")
    await trips.review_trip(member, records["completed_trip"], "trip", text=PRIVATE_TEXT)
    return {name: record["id"] for name, record in records.items()}


async def create_content(resources, users, club_trip_id):
    owner, member = users["owner"], users["member"]
    story = await stories.create_story(owner, tripId=club_trip_id)
    vehicle = await garage.create_vehicle(owner, nickname=PRIVATE_TEXT)
    records = {
        "story": story,
        "comment": await stories.create_comment(owner, story),
        "listing": await market.create_listing(owner),
        "vehicle": vehicle,
        "entry": await garage.create_entry(owner, vehicle, note=PRIVATE_TEXT),
        "checklist_item": {"id": str(uuid4())},
        "track": await tracks.create_approved_track(resources, owner),
        "pending_track": await tracks.create_track(owner, title=PRIVATE_TEXT),
        "place": await places.create_approved_place(resources, owner),
        "pending_place": await places.create_place(owner, name=PRIVATE_TEXT),
    }
    item_url = f"/garage/checklist/{records['checklist_item']['id']}"
    await owner.put(item_url, json={"label": PRIVATE_TEXT, "checked": True})
    await member.put(f"/stories/{story['id']}/like")
    await places.review_place(member, records["place"])
    return {name: record["id"] for name, record in records.items()}


async def create_personal_records(resources, users, listing_id):
    owner, member = users["owner"], users["member"]
    await owner.patch("/me", json={"emergencyContact": PRIVATE_TEXT})
    await owner.put(f"/users/{users['blocked'].id}/block")
    await member.put(f"/users/{owner.id}/follow")
    direct_chat_id = await chats.open_direct_chat(owner, member)
    await chats.create_message(resources, owner, direct_chat_id, PRIVATE_TEXT)
    verification = await owner.client.post("/auth/verifications", json={"phone": owner.phone})
    return {
        "direct_chat": direct_chat_id,
        "device": (await owner.list_ids("/me/devices"))[0],
        "notification": (await owner.list_ids("/notifications"))[0],
        "photo": PurePosixPath(await upload_photo(owner)).stem,
        "report": await moderation.create_report(member, "listing", listing_id),
        "verification": verification.json()["id"],
    }


async def create_scenario(client, resources):
    users = await create_users(client, resources)
    ids = {name: user.id for name, user in users.items()} | {
        "region": KARELIA_ID,
        "offer": "odometer",
    }
    ids |= await create_clubs(resources, users)
    ids |= await create_trips(users, ids["club"])
    ids |= await create_content(resources, users, ids["club_trip"])
    attachment = {"trackId": ids["pending_track"]}
    await users["owner"].patch(f"/trips/{ids['open_trip']}", json=attachment)
    ids |= await create_personal_records(resources, users, ids["listing"])
    return Scenario(resources, users, ids, await take_snapshot(resources))
