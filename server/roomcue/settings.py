"""Settings, read from environment variables of the same names in upper case."""

import re
from email.utils import parseaddr
from ipaddress import ip_address
from pathlib import Path
from typing import Literal, Self, TypeVar

from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from roomcue.errors import get_validation_message

MIN_SECRET_KEY_LENGTH = 32

_HOST_NAME = re.compile(r"[\w-]{1,63}(\.[\w-]{1,63})*\.?")
_EMAIL_ADDRESS = re.compile(rf"[^\s@]+@{_HOST_NAME.pattern}")


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        value = value.strip()
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected postgresql://user:password@host:port/database")
        try:
            conninfo_to_dict(value)
        except ProgrammingError:
            # The driver's own message may quote the password.
            raise ValueError("malformed URL; percent-encode special characters") from None
        return value


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: str
    # A call that waits for the mail server has to respond within the app's 10 s timeout.
    smtp_timeout_seconds: float = Field(default=6, gt=0, lt=10)
    web_directory: Path | None = None
    android_app_url: HttpUrl | None = None

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, value: SecretStr) -> SecretStr:
        if len(value) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"expected at least {MIN_SECRET_KEY_LENGTH} characters")
        return value

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, value: HttpUrl) -> HttpUrl:
        if value.path != "/" or value.query or value.fragment:
            raise ValueError("expected a URL without a path, such as https://roomcue.example.com")
        return value

    @field_validator("smtp_host")
    @classmethod
    def validate_smtp_host(cls, value: str) -> str:
        if _HOST_NAME.fullmatch(value):
            return value
        try:
            return str(ip_address(value))
        except ValueError:
            raise ValueError("expected a host name or an IP address, without a port") from None

    @field_validator("smtp_from")
    @classmethod
    def validate_smtp_from(cls, value: str) -> str:
        if not value.isprintable() or not _EMAIL_ADDRESS.fullmatch(parseaddr(value)[1]):
            raise ValueError("expected an email address, alone or as Name <address>")
        return value

    @field_validator("web_directory")
    @classmethod
    def validate_web_directory(cls, value: Path | None) -> Path | None:
        if value is not None and not (value / "index.html").is_file():
            raise ValueError(f"{value} does not contain index.html")
        return value

    @model_validator(mode="after")
    def validate_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment. Raise `SettingsError` with one line that names each bad variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            ": ".join(
                [*(str(name).upper() for name in detail["loc"]), get_validation_message(detail)]
            )
            for detail in error.errors()
        ]
        raise SettingsError(f"Invalid settings. {'; '.join(problems)}") from None
