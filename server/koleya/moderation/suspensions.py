from uuid import UUID

from koleya.core.errors import ConflictError
from koleya.core.models import get_utc_now
from koleya.core.realtime import disconnect_user
from koleya.core.resources import Session
from koleya.moderation.decisions import Target, record_decision
from koleya.moderation.models import DecisionAction, ReportTargetType
from koleya.moderation.reports import resolve_reports
from koleya.notifications.service import NotificationKind
from koleya.users.models import User
from koleya.users.service import lock_user


def get_user_target(user: User) -> Target:
    return Target(ReportTargetType.USER, user.id, user.name, user.id)


async def suspend_user(session: Session, moderator_id: UUID, user_id: UUID, reason: str) -> None:
    """Refuse the user's next request, close their sockets and resolve reports of the profile."""
    await resolve_reports(session, ReportTargetType.USER, user_id)
    user = await lock_user(session, user_id)
    if user.is_moderator:
        raise ConflictError("user_is_moderator", f"Moderator {user_id} must be dismissed first")
    if user.suspended_at is not None:
        return
    user.suspended_at = get_utc_now()
    await record_decision(
        session,
        moderator_id,
        DecisionAction.SUSPEND,
        get_user_target(user),
        reason=reason,
        notification_kind=NotificationKind.ACCOUNT_SUSPENDED,
    )
    disconnect_user(session, user_id)


async def restore_user(session: Session, moderator_id: UUID, user_id: UUID) -> None:
    user = await lock_user(session, user_id)
    if user.suspended_at is None:
        return
    user.suspended_at = None
    await record_decision(
        session,
        moderator_id,
        DecisionAction.RESTORE,
        get_user_target(user),
        notification_kind=NotificationKind.ACCOUNT_RESTORED,
    )
