from dataclasses import dataclass
from functools import partialmethod
from itertools import count
from uuid import NAMESPACE_URL, UUID, uuid5

import httpx2

from koleya.auth.devices import create_device
from koleya.auth.schemas import TokenPair
from koleya.auth.tokens import create_token_pair
from koleya.users.models import Block, User

KARELIA_ID = str(uuid5(NAMESPACE_URL, "RU-KR"))
KAMCHATKA_ID = str(uuid5(NAMESPACE_URL, "RU-KAM"))

phone_numbers = count(79110000000)


@dataclass
class Rider:
    """A signed-in user. Its HTTP methods send the access token."""

    id: str
    phone: str
    tokens: TokenPair
    client: httpx2.AsyncClient

    async def request(self, method, url, **options):
        headers = {"Authorization": f"Bearer {self.tokens.access_token}"}
        return await self.client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    async def list_items(self, url, **params):
        response = await self.get(url, params=params)
        return response.raise_for_status().json()["items"]

    async def list_ids(self, url, **params):
        return [item["id"] for item in await self.list_items(url, **params)]


async def create_rider(client, resources, **user_values):
    defaults = {
        "phone": f"+{next(phone_numbers)}",
        "name": "Rider",
        "region_ids": [UUID(KARELIA_ID)],
    }
    user = User(**defaults | user_values)
    async with resources.open_transaction() as session:
        session.add(user)
        await session.flush()
        device = await create_device(session, user.id, "Test phone")
    return Rider(str(user.id), user.phone, create_token_pair(resources.settings, device.id), client)


async def create_block(resources, *, blocker, blocked):
    async with resources.open_transaction() as session:
        session.add(Block(blocker_id=UUID(blocker.id), blocked_id=UUID(blocked.id)))
