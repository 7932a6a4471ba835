"""Development defaults. An environment variable of the same name overrides each."""

from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator

from clasp.settings import Settings, SmtpSecurity

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/clasp"
DATA_DIRECTORY = Path(__file__).parents[2] / ".data"


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("development-only-secret-0123456789abcdef")
    media_directory: Path = DATA_DIRECTORY / "media"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_security: SmtpSecurity = "none"
    mail_sender: str = "Clasp <hello@clasp.example>"
    operator_name: str = "Clasp Community Example"
    operator_email: str = "hello@clasp.example"
    operator_address: str = "Beispielstraße 1, 10115 Berlin, Germany"
    code_requests_per_ip_per_hour: int = 10_000

    api_port: int = 8000
    web_port: int = 5173
    inbox_port: int = 8025

    @model_validator(mode="after")
    def allow_dev_web_origins(self) -> Self:
        self.web_origins += [
            f"http://{host}:{self.web_port}" for host in ("localhost", "127.0.0.1")
        ]
        return self
