from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from koleya.core.database import insert_once
from koleya.core.errors import ConflictError, NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.media.service import clear_media_references, copy_media_references
from koleya.moderation.decisions import Target, record_decision
from koleya.moderation.models import Decision, DecisionAction, Report, ReportTargetType
from koleya.moderation.removal import remove_content
from koleya.moderation.schemas import ReportCreate
from koleya.moderation.snapshots import capture_snapshot
from koleya.notifications.service import NotificationKind, notify_users

MEDIA_SUBJECT_TYPE = "report"
MAXIMUM_EXCERPT_LENGTH = 80
REPORT_LIMIT = "60/hour"

IS_OPEN = Report.resolved_at.is_(None)


async def create_report(session: Session, reporter_id: UUID, request: ReportCreate) -> Report:
    # A repeated request must succeed even if the content is gone by now.
    report = await session.scalar(select(Report).filter_by(id=request.id, reporter_id=reporter_id))
    if report is not None:
        return report
    await session.resources.rate_limiter.enforce_limit("reports", REPORT_LIMIT, str(reporter_id))
    snapshot = await capture_snapshot(session, reporter_id, request.target_type, request.target_id)
    values = {**request.model_dump(), **snapshot, "reporter_id": reporter_id}
    report, _ = await insert_once(session, Report, values, owner_column="reporter_id")
    # Each domain names its media references after its report target type.
    await copy_media_references(
        session,
        source_type=report.target_type.value,
        source_id=report.target_id,
        subject_type=MEDIA_SUBJECT_TYPE,
        subject_id=report.id,
    )
    return report


def get_report_target(report: Report) -> Target:
    title = report.content_title or " ".join(report.content_text.split())
    if len(title) > MAXIMUM_EXCERPT_LENGTH:
        title = title[: MAXIMUM_EXCERPT_LENGTH - 1] + "…"
    return Target(report.target_type, report.target_id, title, report.author_id)


async def resolve_reports(
    session: Session, target_type: ReportTargetType, target_id: UUID
) -> Sequence[Report]:
    """Close the target's open reports, release their photos and notify each reporter once."""
    statement = (
        select(Report).filter_by(target_type=target_type, target_id=target_id).where(IS_OPEN)
    )
    reports = (await session.scalars(statement.order_by(Report.id).with_for_update())).all()
    for report in reports:
        report.resolved_at = get_utc_now()
        report.content_photo_urls = []
    await clear_media_references(session, MEDIA_SUBJECT_TYPE, [report.id for report in reports])
    for reporter_id, report in {report.reporter_id: report for report in reports}.items():
        if reporter_id is not None:
            await notify_users(
                session,
                [reporter_id],
                NotificationKind.REPORT_RESOLVED,
                subject_id=report.id,
                subject_title=get_report_target(report).title,
            )
    return reports


async def find_last_action(session: Session, target: Target) -> DecisionAction | None:
    return await session.scalar(
        select(Decision.action)
        .filter_by(target_type=target.type, target_id=target.id, author_id=target.author_id)
        .order_by(Decision.created_at.desc())
        .limit(1)
    )


async def decide_report(
    session: Session, moderator_id: UUID, report_id: UUID, action: DecisionAction, reason: str = ""
) -> None:
    """Dismiss the report or remove its content. Other open reports of it are resolved too."""
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError("Report")
    target = get_report_target(report)
    if report.resolved_at or not await resolve_reports(session, target.type, target.id):
        if await find_last_action(session, target) == action:
            return
        raise ConflictError("already_decided", f"Report {report_id} has another decision")
    is_removed = action == DecisionAction.REMOVE and await remove_content(
        session, target.type, target.id
    )
    kind = NotificationKind.CONTENT_REMOVED if is_removed else None
    await record_decision(
        session, moderator_id, action, target, reason=reason, notification_kind=kind
    )
