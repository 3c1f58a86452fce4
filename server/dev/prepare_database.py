"""Create, migrate and seed the development database. `--reset` drops it first."""

import asyncio
import sys

from dev.adapters import create_dev_adapters
from dev.databases import prepare_database
from dev.demo.seed import seed_demo_data
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = DevSettings()
    prepare_database(settings, replace="--reset" in sys.argv)
    asyncio.run(seed_demo_data(settings, create_dev_adapters(settings)))
