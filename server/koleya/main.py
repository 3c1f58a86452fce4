"""Production API entry: `uvicorn koleya.main:app`."""

from koleya.app import create_app
from koleya.core.logs import RequestLogMiddleware, configure_logging
from koleya.production import ProductionSettings, create_production_adapters

configure_logging()
settings = ProductionSettings()
app = RequestLogMiddleware(create_app(settings, create_production_adapters(settings)))
