from tests.builders.users import KARELIA_ID


def build_club(**overrides):
    return {"name": "Forest ATV", "regionId": KARELIA_ID, "isClosed": True} | overrides


async def create_club(owner, **overrides):
    """Create a club, closed unless `isClosed=False`."""
    response = await owner.post("/clubs", json=build_club(**overrides))
    return response.raise_for_status().json()


async def get_club(rider, club):
    return (await rider.get(f"/clubs/{club['id']}")).raise_for_status().json()


async def join_club(rider, club, **body):
    return await rider.put(f"/clubs/{club['id']}/membership", json=body)


async def leave_club(rider, club):
    return await rider.delete(f"/clubs/{club['id']}/membership")


async def approve_request(admin, club, applicant):
    return await admin.post(f"/clubs/{club['id']}/requests/{applicant.id}/approve")


async def reject_request(admin, club, applicant):
    return await admin.post(f"/clubs/{club['id']}/requests/{applicant.id}/reject")


async def change_role(owner, club, member, role):
    return await owner.put(f"/clubs/{club['id']}/members/{member.id}/role", json={"role": role})


async def remove_member(admin, club, member):
    return await admin.delete(f"/clubs/{club['id']}/members/{member.id}")


async def ban_user(admin, club, user):
    return await admin.put(f"/clubs/{club['id']}/bans/{user.id}")


async def add_member(owner, club, rider, role="member"):
    (await join_club(rider, club)).raise_for_status()
    (await approve_request(owner, club, rider)).raise_for_status()
    (await change_role(owner, club, rider, role)).raise_for_status()
    return rider


async def create_news(admin, club, **overrides):
    body = {"text": "The bridge is out"} | overrides
    return (await admin.post(f"/clubs/{club['id']}/news", json=body)).raise_for_status().json()
