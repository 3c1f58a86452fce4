"""Development API entry: `python -m dev.main`, with `--no-reload` for tests."""

import sys

import uvicorn
from starlette.types import ASGIApp

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from koleya.app import create_app


def create_dev_app() -> ASGIApp:
    settings = DevSettings()
    return create_app(settings, create_dev_adapters(settings))


if __name__ == "__main__":
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host="127.0.0.1",
        port=DevSettings().api_port,
        reload="--no-reload" not in sys.argv,
        access_log=False,
        ws_per_message_deflate=False,
    )
