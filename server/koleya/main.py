"""Production API entry: `uvicorn koleya.main:app`."""

from koleya.app import create_app
from koleya.production import ProductionSettings, create_production_adapters

settings = ProductionSettings()
app = create_app(settings, create_production_adapters(settings))
