from pydantic import SecretStr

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
