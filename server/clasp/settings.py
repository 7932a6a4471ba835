"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

SmtpSecurity = Literal["starttls", "tls", "none"]


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `clasp migrate` need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_directory: Path
    broker_url: str | None = None
    web_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: SmtpSecurity = "starttls"
    mail_sender: str

    operator_name: str
    operator_email: str
    operator_address: str

    billing_events_token: SecretStr | None = None
    code_requests_per_ip_per_hour: Annotated[int, Field(gt=0)] = 100

    # Import paths ("package.module:factory") of callables that take Settings.
    age_check_service: str | None = None
    receipt_verifier: str | None = None
    push_sender: str | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
