from sqlalchemy import func, select

from dev.demo.chats import seed_chats
from dev.demo.clubs import seed_clubs
from dev.demo.context import DemoContext
from dev.demo.garage import seed_garage
from dev.demo.market import seed_market
from dev.demo.moderation import seed_moderation
from dev.demo.places import seed_places
from dev.demo.relations import seed_relations
from dev.demo.stories import seed_stories
from dev.demo.tracks import seed_tracks
from dev.demo.trips import seed_trips
from dev.demo.users import seed_users
from koleya.adapters import Adapters
from koleya.core.resources import Resources, Session
from koleya.core.settings import Settings
from koleya.regions.models import Region
from koleya.users.models import User

SEEDS = (
    seed_users,
    seed_relations,
    seed_garage,
    seed_clubs,
    seed_tracks,
    seed_places,
    seed_trips,
    seed_chats,
    seed_stories,
    seed_market,
    seed_moderation,
)


async def run_seeds(session: Session, adapters: Adapters) -> None:
    regions = {region.code: region for region in await session.scalars(select(Region))}
    context = DemoContext(session, adapters, regions["RU-KR"], regions["RU-LEN"], regions["RU-MUR"])
    for seed in SEEDS:
        await seed(context)
        await session.flush()


async def seed_demo_data(settings: Settings, adapters: Adapters) -> None:
    """Fill a database that has no users yet."""
    resources = Resources(settings)
    async with resources.open_transaction() as session:
        if not await session.scalar(select(func.count(User.id))):
            await run_seeds(session, adapters)
    await resources.close()
