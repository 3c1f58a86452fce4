"""Production worker and scheduler entry: `celery --app koleya.worker worker` or `beat`."""

from celery.signals import setup_logging, task_prerun

from koleya.core.logs import configure_logging, request_id
from koleya.jobs import create_worker
from koleya.production import ProductionSettings, create_production_adapters


@setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()


@task_prerun.connect
def set_request_id(task_id: str, **_: object) -> None:
    request_id.set(task_id)


settings = ProductionSettings()
app = create_worker(settings, create_production_adapters(settings))
