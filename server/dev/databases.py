"""Creation of the development and test databases."""

import shutil

from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from dev.settings import get_media_directory
from koleya.core.migrations import upgrade_database
from koleya.core.settings import Settings


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str, *, replace: bool) -> None:
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    try:
        connection = engine.connect()
    except OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL."
        ) from None
    with connection:
        name = connection.dialect.identifier_preparer.quote(str(url.database))
        if replace:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(lookup, {"name": url.database}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'"
            )


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url) as redis:
            redis.ping()
    except RedisError:
        raise SystemExit("Cannot connect to Redis. Start it, or set REDIS_URL.") from None


def prepare_database(settings: Settings, *, replace: bool) -> None:
    check_redis(settings.redis_url)
    create_database(settings.database_url, replace=replace)
    if replace:
        delete_redis_keys(settings)
        shutil.rmtree(get_media_directory(settings), ignore_errors=True)
    upgrade_database(settings.database_url)
