from sqlalchemy import func, select

from dev.demo.context import DemoContext
from dev.demo.trips import seed_trips
from dev.demo.users import seed_users
from koleya.adapters import Adapters
from koleya.core.resources import Resources, Session
from koleya.core.settings import Settings
from koleya.regions.models import Region
from koleya.users.models import User

SEEDS = (
    seed_users,
    seed_trips,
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
