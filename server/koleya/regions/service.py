from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func, select

from koleya.core.errors import InvalidFieldError
from koleya.core.resources import Session
from koleya.regions.models import Region

# The current date in the region of the enclosing query.
REGION_TODAY = cast(func.timezone(Region.time_zone, func.now()), Date)


async def list_regions(session: Session) -> Sequence[Region]:
    return (await session.scalars(select(Region).order_by(Region.name))).all()


async def get_region(session: Session, region_id: UUID) -> Region:
    """Return the region that a request's `regionId` field names."""
    region = await session.get(Region, region_id)
    if region is None:
        raise InvalidFieldError("regionId", "unknown", f"regionId {region_id} does not exist")
    return region


async def validate_region_ids(session: Session, region_ids: Sequence[UUID]) -> None:
    known_ids = await session.scalars(select(Region.id).where(Region.id.in_(region_ids)))
    if set(known_ids) != set(region_ids):
        raise InvalidFieldError("regionIds", "unknown", "regionIds contains an unknown id")


def get_region_today(region: Region) -> date:
    return datetime.now(ZoneInfo(region.time_zone)).date()
