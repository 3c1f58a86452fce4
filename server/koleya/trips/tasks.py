"""Reminders. Each marks its row in the statement that selects it, so it is sent exactly once."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import update

from koleya.core.resources import Session
from koleya.notifications.models import NotificationKind
from koleya.regions.models import Region
from koleya.regions.service import REGION_TODAY
from koleya.trips import access
from koleya.trips.announcements import notify_about_trip, notify_guide
from koleya.trips.models import Participation, Trip


async def remind_riders(session: Session) -> None:
    """Remind the participants of each trip that starts tomorrow in its region."""
    reminded_rows = await session.execute(
        update(Participation)
        .where(
            Trip.id == Participation.trip_id,
            Region.id == Trip.region_id,
            access.IS_PUBLISHED,
            Trip.start_date == REGION_TODAY + 1,
            Participation.reminded_start_date.is_distinct_from(Trip.start_date),
        )
        .values(reminded_start_date=Trip.start_date)
        .returning(Participation.trip_id, Participation.user_id)
    )
    user_ids_by_trip: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for trip_id, user_id in reminded_rows:
        user_ids_by_trip[trip_id].append(user_id)
    for trip_id, user_ids in user_ids_by_trip.items():
        trip = await session.get_one(Trip, trip_id)
        await notify_about_trip(session, trip, user_ids, NotificationKind.TRIP_REMINDER)


async def remind_guides(session: Session) -> None:
    """Remind the guide of each trip that has ended and is still not completed."""
    trips = await session.scalars(
        update(Trip)
        .where(
            Region.id == Trip.region_id,
            access.IS_PUBLISHED,
            access.HAS_ENDED,
            ~Trip.is_guide_reminded,
        )
        .values(is_guide_reminded=True)
        .returning(Trip)
    )
    for trip in trips.all():
        await notify_guide(session, trip, NotificationKind.TRIP_COMPLETION_REMINDER)
