from dev.call_in_gateway import FakeCallInGateway
from dev.settings import get_media_directory
from dev.weather_source import FakeWeatherSource
from koleya.adapters import Adapters
from koleya.core.settings import Settings
from koleya.media.storage import MediaStorage


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        call_in_gateway=FakeCallInGateway(),
        mailer=None,
        media_storage=MediaStorage(get_media_directory(settings)),
        weather_source=FakeWeatherSource(),
    )
