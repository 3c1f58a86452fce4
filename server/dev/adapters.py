from dev.call_in_gateway import FakeCallInGateway
from koleya.adapters import Adapters
from koleya.core.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        call_in_gateway=FakeCallInGateway(),
    )
