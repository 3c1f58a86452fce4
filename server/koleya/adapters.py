from dataclasses import dataclass

from koleya.auth.gateway import CallInGateway
from koleya.core.mail import Mailer
from koleya.media.storage import MediaStorage
from koleya.weather.source import WeatherSource


@dataclass(frozen=True)
class Adapters:
    """The implementations of outside services that an entry point hands in."""

    call_in_gateway: CallInGateway
    # None when SMTP is not configured.
    mailer: Mailer | None
    media_storage: MediaStorage
    # None when no forecast server is configured.
    weather_source: WeatherSource | None
