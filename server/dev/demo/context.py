from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from koleya.adapters import Adapters
from koleya.core.resources import Session
from koleya.regions.models import Region
from koleya.regions.service import get_region_today
from koleya.users.models import User


def get_demo_id(key: str) -> UUID:
    """Return the stable id of a demo record, such as "trip:ladoga", so that seeds can link."""
    return uuid5(NAMESPACE_URL, key)


@dataclass
class DemoContext:
    session: Session
    adapters: Adapters
    karelia: Region
    leningrad: Region
    murmansk: Region
    # Keyed as in dev.demo.users.PEOPLE.
    users: dict[str, User] = field(default_factory=dict)

    def get_date(self, days_from_today: int) -> date:
        return get_region_today(self.karelia) + timedelta(days=days_from_today)
