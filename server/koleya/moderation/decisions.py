from dataclasses import dataclass
from uuid import UUID

from koleya.core.resources import Session
from koleya.moderation.models import Decision, DecisionAction, ReportTargetType
from koleya.notifications.service import NotificationKind, notify_users


@dataclass(frozen=True)
class Target:
    """What a decision is about."""

    type: ReportTargetType
    id: UUID
    title: str
    author_id: UUID | None


async def record_decision(
    session: Session,
    moderator_id: UUID,
    action: DecisionAction,
    target: Target,
    *,
    reason: str = "",
    notification_kind: NotificationKind | None,
) -> None:
    """Store the decision and send `notification_kind` to the author, who is not told by whom."""
    session.add(
        Decision(
            moderator_id=moderator_id,
            action=action,
            target_type=target.type,
            target_id=target.id,
            target_title=target.title,
            author_id=target.author_id,
            reason=reason,
        )
    )
    if notification_kind is not None and target.author_id is not None:
        await notify_users(
            session,
            [target.author_id],
            notification_kind,
            subject_id=target.id,
            subject_title=target.title,
            detail=reason,
        )
