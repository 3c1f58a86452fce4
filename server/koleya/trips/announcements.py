"""Notifications and chat messages about a trip."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select

from koleya.chats.membership import SystemEvent, post_system_message
from koleya.clubs.service import list_member_ids
from koleya.core.database import fetch_values
from koleya.core.resources import Session
from koleya.notifications.models import NotificationKind
from koleya.notifications.service import delete_notifications, notify_users
from koleya.trips.models import Trip, TripVisibility
from koleya.trips.queries import find_permissions, list_participant_ids
from koleya.users.models import Follow

SELECT_FOLLOWER_IDS = select(Follow.follower_id).where(Follow.followed_id == bindparam("guide_id"))

ANNOUNCED_FIELDS = {
    SystemEvent.DATES_CHANGED: {"start_date", "end_date"},
    SystemEvent.TIME_CHANGED: {"meet_time"},
    SystemEvent.MEETING_POINT_CHANGED: {"meet_lat", "meet_lng", "meet_label"},
    SystemEvent.PRICE_CHANGED: {"price"},
}


async def notify_about_trip(
    session: Session,
    trip: Trip,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    *,
    actor_id: UUID | None = None,
    detail: str = "",
) -> None:
    await notify_users(
        session,
        user_ids,
        kind,
        subject_id=trip.id,
        subject_title=trip.title,
        actor_id=actor_id,
        detail=detail,
    )


async def notify_guide(
    session: Session, trip: Trip, kind: NotificationKind, *, actor_id: UUID | None = None
) -> None:
    if trip.guide_id is not None:
        await notify_about_trip(session, trip, [trip.guide_id], kind, actor_id=actor_id)


async def announce_trip(session: Session, trip: Trip) -> None:
    """Tell the followers of an open trip's guide, or the members of a club trip's club."""
    if trip.visibility == TripVisibility.OPEN:
        user_ids = set(await fetch_values(session, SELECT_FOLLOWER_IDS, guide_id=trip.guide_id))
        kind = NotificationKind.TRIP_PUBLISHED
    elif trip.club_id is not None:
        user_ids = set(await list_member_ids(session, trip.club_id))
        kind = NotificationKind.CLUB_TRIP
    else:
        return
    user_ids -= set(await list_participant_ids(session, trip.id))
    await notify_about_trip(session, trip, user_ids, kind, actor_id=trip.guide_id)


def describe_change(trip: Trip, event: SystemEvent) -> str:
    """Return the new value in the form that the app formats for `event`."""
    return {
        SystemEvent.DATES_CHANGED: f"{trip.start_date}/{trip.end_date}",
        SystemEvent.TIME_CHANGED: f"{trip.meet_time:%H:%M}" if trip.meet_time is not None else "",
        SystemEvent.MEETING_POINT_CHANGED: trip.meet_label or f"{trip.meet_lat}, {trip.meet_lng}",
        SystemEvent.PRICE_CHANGED: str(trip.price),
    }[event]


async def announce_changes(session: Session, trip: Trip, changed_fields: set[str]) -> None:
    events = [event for event, fields in ANNOUNCED_FIELDS.items() if fields & changed_fields]
    for event in events:
        await post_system_message(session, trip.id, event, describe_change(trip, event))
    if events:
        # No actor: a participant who blocked the guide still has to learn of the change.
        participant_ids = await list_participant_ids(session, trip.id)
        await notify_about_trip(session, trip, participant_ids, NotificationKind.TRIP_CHANGED)


async def withdraw_notifications_if_hidden(session: Session, trip: Trip, user_id: UUID) -> None:
    if await find_permissions(session, user_id, trip.id) is None:
        await delete_notifications(session, trip.id, user_ids=[user_id])


async def withdraw_outsider_notifications(session: Session, trip: Trip) -> None:
    insider_ids = await list_participant_ids(session, trip.id)
    if trip.guide_id is not None:
        insider_ids.append(trip.guide_id)
    await delete_notifications(session, trip.id, except_user_ids=insider_ids)
