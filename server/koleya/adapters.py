from dataclasses import dataclass

from koleya.auth.gateway import CallInGateway
from koleya.media.storage import MediaStorage


@dataclass(frozen=True)
class Adapters:
    """The implementations of outside services that an entry point hands in."""

    call_in_gateway: CallInGateway
    media_storage: MediaStorage
