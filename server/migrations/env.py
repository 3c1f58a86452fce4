from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from koleya.core.models import Base
from koleya.core.settings import DatabaseSettings

# Importing the routers registers the models of every domain on Base.metadata.
import_module("koleya.routers")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
