from unittest.mock import AsyncMock, Mock

from koleya.notifications import service
from koleya.notifications.tasks import deliver_notification
from tests.builders.notifications import send_notification


async def test_delivery_to_many_recipients_runs_in_task(resources, rider, guide, monkeypatch):
    send_task, emit_event = Mock(), AsyncMock()
    monkeypatch.setattr(service, "MAXIMUM_INLINE_RECIPIENTS", 1)
    monkeypatch.setattr(resources.celery, "send_task", send_task)
    monkeypatch.setattr(resources.socket_hub.server, "emit", emit_event)
    await send_notification(resources, rider, guide)
    emit_event.assert_not_called()

    async with resources.open_transaction() as session:
        await deliver_notification(session, **send_task.call_args.kwargs["kwargs"])
    assert set(emit_event.call_args.kwargs["to"]) == {f"user:{rider.id}", f"user:{guide.id}"}
