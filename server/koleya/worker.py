"""Production worker and scheduler entry: `celery --app koleya.worker worker` or `beat`."""

from koleya.jobs import create_worker
from koleya.production import ProductionSettings, create_production_adapters

settings = ProductionSettings()
app = create_worker(settings, create_production_adapters(settings))
