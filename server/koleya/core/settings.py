from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

MINIMUM_SECRET_LENGTH = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    """Configuration shared by every entry point, read from environment variables."""

    redis_url: str
    jwt_secret: SecretStr = Field(min_length=MINIMUM_SECRET_LENGTH)
    # The origin of the web version. Invite links start with it.
    public_url: str
    database_pool_size: int = 10
    verification_phone_limit: str = "10/hour"
    verification_address_limit: str = "300/hour"
    upload_limit: str = "200/hour"

    @property
    def redis_key_prefix(self) -> str:
        """Separates installations that share a Redis server, such as dev and test."""
        return f"{make_url(self.database_url).database}:"

    @property
    def redis_client_url(self) -> str:
        """`redis_url` for redis-py, which has its own scheme for a Unix socket."""
        return self.redis_url.replace("redis+unix://", "unix://")
