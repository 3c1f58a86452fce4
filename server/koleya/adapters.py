from dataclasses import dataclass

from koleya.auth.gateway import CallInGateway


@dataclass(frozen=True)
class Adapters:
    """The implementations of outside services that an entry point hands in."""

    call_in_gateway: CallInGateway
