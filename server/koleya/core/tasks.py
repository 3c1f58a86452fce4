from asyncio import to_thread
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import timedelta

from koleya.core.resources import Session

TaskFunction = Callable[..., Awaitable[None]]


@dataclass(frozen=True)
class Task:
    """A background job. The worker calls `function(session, **arguments)` in one transaction.

    A task can be delivered more than once, so `function` must be idempotent.
    """

    function: TaskFunction
    # Set for a job that the scheduler starts.
    interval: timedelta | None = None
    # Adapters that `function` receives as keyword arguments.
    dependencies: dict[str, object] = field(default_factory=dict)


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


def enqueue_task(session: Session, function: TaskFunction, **arguments: object) -> None:
    """Send the task after `session` commits. `arguments` must be JSON values or UUIDs."""
    celery = session.resources.celery
    session.run_after_commit(
        lambda: to_thread(celery.send_task, get_task_name(function), kwargs=arguments)
    )
