from typing import Literal, Protocol, Self

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, NameEmail, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 20


class MailError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpSettings(BaseSettings):
    """Mail is off while `smtp_host` is unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    @model_validator(mode="after")
    def require_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_sender,
            MAIL_FROM_NAME="Koleya",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        self._client = FastMail(config)

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=body,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            raise MailError(str(error)) from error
