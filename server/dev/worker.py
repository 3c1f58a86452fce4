"""Development worker entry: `celery --app dev.worker worker --beat`."""

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from koleya.jobs import create_worker

settings = DevSettings()
app = create_worker(settings, create_dev_adapters(settings))
