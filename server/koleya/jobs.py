import asyncio
from datetime import timedelta

from celery import Celery
from sqlalchemy.exc import OperationalError

from koleya.adapters import Adapters
from koleya.auth.tasks import delete_expired_sign_in_records
from koleya.core.resources import Resources, create_celery
from koleya.core.retries import run_with_retries
from koleya.core.settings import Settings
from koleya.core.tasks import Task, get_task_name
from koleya.media.tasks import delete_unreferenced_media
from koleya.moderation.tasks import send_moderation_digest
from koleya.notifications.tasks import deliver_notification
from koleya.trips.tasks import remind_guides, remind_riders


def list_tasks(adapters: Adapters) -> list[Task]:
    return [
        Task(remind_riders, interval=timedelta(hours=1)),
        Task(remind_guides, interval=timedelta(hours=1)),
        Task(delete_expired_sign_in_records, interval=timedelta(hours=1)),
        Task(deliver_notification),
        Task(
            send_moderation_digest,
            interval=timedelta(hours=1),
            dependencies={"mailer": adapters.mailer},
        ),
        Task(
            delete_unreferenced_media,
            interval=timedelta(hours=1),
            dependencies={"storage": adapters.media_storage},
        ),
    ]


async def run_task(settings: Settings, task: Task, arguments: dict[str, object]) -> None:
    # Connections belong to an event loop, and each run has its own loop.
    resources = Resources(settings)

    async def run_transaction() -> None:
        async with resources.open_transaction() as session:
            await task.function(session, **arguments, **task.dependencies)

    try:
        await run_with_retries(run_transaction)
    finally:
        await resources.close()


def register_task(celery: Celery, settings: Settings, task: Task) -> None:
    name = get_task_name(task.function)

    @celery.task(name=name, shared=False, autoretry_for=(OperationalError,), retry_backoff=True)
    def execute_task(**arguments: object) -> None:
        asyncio.run(run_task(settings, task, arguments))

    if task.interval:
        celery.conf.beat_schedule[name] = {"task": name, "schedule": task.interval}


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    celery = create_celery(settings)
    for task in list_tasks(adapters):
        register_task(celery, settings, task)
    return celery
