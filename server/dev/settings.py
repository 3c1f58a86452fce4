from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from koleya.core.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql:///koleya_dev"
    redis_url: str = "redis://127.0.0.1:6379"
    # Production refuses this value because it has too few distinct characters.
    jwt_secret: SecretStr = SecretStr("dev-" * 8)
    public_url: str = "http://localhost:5173"
    api_port: int = 8000
    verification_phone_limit: str = "1000000/hour"
    verification_address_limit: str = "1000000/hour"


def get_media_directory(settings: Settings) -> Path:
    """One temporary directory per database. The system's own would be emptied by a reboot."""
    return (
        Path(__file__).parents[1] / "tmp" / "media" / str(make_url(settings.database_url).database)
    )
