import json
from pathlib import Path

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from koleya.app import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    settings = DevSettings()
    document = create_api(settings, create_dev_adapters(settings)).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
