"""Settings and adapters of the production entries."""

from typing import Annotated

from pydantic import DirectoryPath, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import NoDecode

from koleya.adapters import Adapters
from koleya.auth.gateway import WebhookCallInGateway
from koleya.core.mail import SmtpMailer, SmtpSettings
from koleya.core.phones import Phone
from koleya.core.settings import MINIMUM_SECRET_LENGTH, Settings
from koleya.media.storage import MediaStorage
from koleya.weather.open_meteo import OpenMeteoSource

MINIMUM_DISTINCT_SECRET_CHARACTERS = 10


class ProductionSettings(Settings):
    call_in_secret: SecretStr = Field(min_length=MINIMUM_SECRET_LENGTH)
    call_in_numbers: Annotated[list[Phone], NoDecode] = Field(min_length=1)
    media_directory: DirectoryPath
    weather_url: HttpUrl | None = None

    @field_validator("call_in_numbers", mode="before")
    @classmethod
    def split_numbers(cls, numbers: str | list[str]) -> list[str]:
        return numbers.split(",") if isinstance(numbers, str) else numbers

    @field_validator("jwt_secret", "call_in_secret")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MINIMUM_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("secret is not random; generate one with `openssl rand -hex 32`")
        return secret


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    smtp_settings = SmtpSettings()
    return Adapters(
        call_in_gateway=WebhookCallInGateway(settings.call_in_numbers, settings.call_in_secret),
        mailer=SmtpMailer(smtp_settings) if smtp_settings.smtp_host else None,
        media_storage=MediaStorage(settings.media_directory),
        weather_source=OpenMeteoSource(str(settings.weather_url)) if settings.weather_url else None,
    )
