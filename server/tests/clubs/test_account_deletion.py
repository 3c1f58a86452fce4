from uuid import UUID

from koleya.clubs.account_deletion import remove_user_from_clubs
from koleya.trips.cleanup import cancel_club_trips
from tests.builders.clubs import get_club
from tests.builders.media import upload_photo


async def remove_user(resources, user):
    async with resources.open_transaction() as session:
        await remove_user_from_clubs(session, UUID(user.id), detach_trips=cancel_club_trips)


async def test_club_passes_to_admin_before_older_member(resources, owner, club, member, admin):
    await remove_user(resources, owner)
    assert (await get_club(admin, club))["role"] == "owner"


async def test_club_passes_to_member_when_it_has_no_admin(resources, owner, club, member):
    await remove_user(resources, owner)
    assert (await get_club(member, club))["role"] == "owner"


async def test_club_is_deleted_when_it_has_no_other_member(resources, owner, club, rider):
    await remove_user(resources, owner)
    assert (await rider.get(f"/clubs/{club['id']}")).status_code == 404


async def test_member_count_excludes_deleted_member(resources, owner, club, member):
    await remove_user(resources, member)
    assert (await get_club(owner, club))["memberCount"] == 1


async def test_club_loses_photo_that_deleted_admin_uploaded(resources, owner, club, admin):
    await admin.patch(f"/clubs/{club['id']}", json={"photoUrl": await upload_photo(admin)})
    await remove_user(resources, admin)
    assert (await get_club(owner, club))["photoUrl"] is None
