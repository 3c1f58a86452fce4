from email import message_from_bytes, policy
from uuid import UUID

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import update

from koleya.core.mail import SmtpMailer, SmtpSettings
from koleya.core.models import get_utc_now
from koleya.moderation.models import DigestSubscription
from koleya.moderation.tasks import DIGEST_INTERVAL, send_moderation_digest
from tests.builders.tracks import create_track
from tests.processes import find_free_port


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def send_digest(resources, moderator, inbox):
    """Run the task against a local SMTP server, with one subscribed moderator."""
    async with resources.open_transaction() as session:
        session.add(DigestSubscription(user_id=UUID(moderator.id), email="elena@example.com"))
    server = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), server_hostname="test")
    settings = SmtpSettings(
        smtp_host=server.hostname,
        smtp_port=server.port,
        smtp_security="none",
        smtp_sender="koleya@example.com",
    )

    async def run_task():
        async with resources.open_transaction() as session:
            await send_moderation_digest(session, SmtpMailer(settings))

    server.start()
    yield run_task
    server.stop()


@pytest.fixture
async def pending_track(author):
    return await create_track(author)


async def test_digest_gives_number_of_waiting_items(send_digest, inbox, pending_track):
    await send_digest()
    [message] = inbox.messages
    assert message["To"].addresses[0].addr_spec == "elena@example.com"
    assert message["Subject"].startswith("Колея: ждут модерации")
    assert "Треки / Tracks: 1" in message.get_body().get_content()


async def test_digest_is_not_sent_when_nothing_waits(send_digest, inbox):
    await send_digest()
    assert inbox.messages == []


async def test_digest_is_sent_once_when_task_repeats(send_digest, inbox, pending_track):
    for _ in range(2):
        await send_digest()
    assert len(inbox.messages) == 1


async def test_digest_is_sent_again_after_interval(resources, send_digest, inbox, pending_track):
    async with resources.open_transaction() as session:
        sent_at = get_utc_now() - DIGEST_INTERVAL
        await session.execute(update(DigestSubscription).values(sent_at=sent_at))
    await send_digest()
    assert len(inbox.messages) == 1


async def test_digest_is_retried_after_refusal(send_digest, inbox, pending_track):
    inbox.is_refusing = True
    await send_digest()
    inbox.is_refusing = False
    await send_digest()
    assert len(inbox.messages) == 1


def test_smtp_settings_require_sender_with_host():
    with pytest.raises(ValueError, match="SMTP_SENDER"):
        SmtpSettings(smtp_host="127.0.0.1")
