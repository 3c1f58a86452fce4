from uuid import UUID

from sqlalchemy import delete, select

from koleya.auth.models import PhoneVerification
from koleya.chats.messages import delete_user_messages
from koleya.clubs.account_deletion import lock_user_clubs, remove_user_from_clubs
from koleya.core.realtime import disconnect_user
from koleya.core.resources import Session
from koleya.media.service import clear_media_references, delete_user_media
from koleya.moderation import reports
from koleya.moderation.models import Report
from koleya.notifications.models import Notification, NotificationKind
from koleya.places.service import delete_proposed_places
from koleya.stories.models import Story
from koleya.stories.service import delete_story
from koleya.tracks.service import delete_unapproved_tracks
from koleya.trips.cleanup import cancel_club_trips, lock_user_trips, remove_user_from_trips
from koleya.users.models import User


async def delete_caused_notifications(session: Session, user_id: UUID) -> None:
    """They quote the user's name or text. Participants must still learn of a cancellation."""
    await session.execute(
        delete(Notification).where(
            Notification.actor_id == user_id, Notification.kind != NotificationKind.TRIP_CANCELLED
        )
    )


async def delete_report_copies(session: Session, user_id: UUID) -> None:
    """Reports of the user's content cascade. Their photo references and notifications do not."""
    report_ids = select(Report.id).where(Report.author_id == user_id)
    await clear_media_references(session, reports.MEDIA_SUBJECT_TYPE, report_ids)
    await session.execute(delete(Notification).where(Notification.subject_id.in_(report_ids)))


async def delete_user_stories(session: Session, user_id: UUID) -> None:
    for story in await session.scalars(select(Story).where(Story.author_id == user_id)):
        await delete_story(session, story)


async def delete_account(session: Session, user_id: UUID) -> None:
    """Erase the user. Foreign keys delete or anonymize the rows that need no step here."""
    # Other writes lock a club, then a trip, and then refer to users, so this takes the same order.
    await lock_user_clubs(session, user_id)
    await lock_user_trips(session, user_id)
    # The lock blocks every insert that refers to the user, so no row escapes the steps below.
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    await remove_user_from_clubs(session, user_id, detach_trips=cancel_club_trips)
    await remove_user_from_trips(session, user_id)
    await delete_unapproved_tracks(session, user_id)
    await delete_proposed_places(session, user_id)
    await delete_user_stories(session, user_id)
    await delete_user_messages(session, user_id)
    await delete_report_copies(session, user_id)
    await delete_caused_notifications(session, user_id)
    await delete_user_media(session, user_id)
    await session.execute(delete(PhoneVerification).where(PhoneVerification.phone == user.phone))
    await session.execute(delete(User).where(User.id == user_id))
    disconnect_user(session, user_id)
