import logging
from datetime import timedelta

from sqlalchemy import or_, select

from koleya.core.mail import Mailer, MailError
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.moderation.models import DigestSubscription
from koleya.moderation.queues import count_waiting_items

logger = logging.getLogger(__name__)

DIGEST_INTERVAL = timedelta(hours=24)

# The server does not know a moderator's language, so the digest has both.
SUBJECT = "Колея: ждут модерации / Koleya: waiting for moderation ({total_count})"
BODY = """\
Треки / Tracks: {track_count}
Места / Places: {place_count}
Жалобы / Reports: {report_count}

{public_url}/moderation
"""


async def send_moderation_digest(session: Session, mailer: Mailer | None) -> None:
    """Mail each moderator the number of waiting items, at most once per `DIGEST_INTERVAL`."""
    if mailer is None:
        return
    counts = await count_waiting_items(session)
    total_count = sum(counts.values())
    if total_count == 0:
        return
    now = get_utc_now()
    sent_at = DigestSubscription.sent_at
    subscriptions = await session.scalars(
        select(DigestSubscription)
        .where(or_(sent_at.is_(None), sent_at <= now - DIGEST_INTERVAL))
        .with_for_update(skip_locked=True)
    )
    subject = SUBJECT.format(total_count=total_count)
    body = BODY.format(public_url=session.resources.settings.public_url.rstrip("/"), **counts)
    for subscription in subscriptions.all():
        try:
            await mailer.send_mail(subscription.email, subject, body)
        except MailError:
            logger.exception("The digest for user %s was not sent", subscription.user_id)
        else:
            subscription.sent_at = now
