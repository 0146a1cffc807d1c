"""The checks of `roomcue check-deployment`. Each returns a description, or raises an error."""

import asyncio
from collections.abc import Callable, Iterator
from http.client import HTTPException
from typing import NamedTuple
from urllib.error import HTTPError
from urllib.request import ProxyHandler, build_opener

from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect as connect_websocket

from roomcue.database import describe_database_error
from roomcue.mail.mailer import MailError, MailMessage
from roomcue.mail.smtp_mailer import SmtpMailer
from roomcue.migrations import check_schema_version, create_migration_engine
from roomcue.server_info import SERVER_VERSION, ServerInfoResponse
from roomcue.settings import Settings, SettingsError

# The app's timeout for a call.
_TIMEOUT_SECONDS = 10
_TEST_EMAIL_TEXT = "Your Roomcue server can send email. There is nothing more to do."
_EXPECTED_ERRORS = (
    SettingsError,
    DBAPIError,
    MailError,
    OSError,
    HTTPException,
    WebSocketException,
)


class CheckResult(NamedTuple):
    name: str
    has_passed: bool
    description: str


def run_checks(settings: Settings, email: str) -> Iterator[CheckResult]:
    """Run every check, also after one has failed. `email` receives a test message."""
    checks: dict[str, Callable[[], str]] = {
        "Database": lambda: _check_database(settings),
        "Schema": lambda: _check_schema(settings),
        "Mail server": lambda: _check_mail_server(settings, email),
        "PUBLIC_URL": lambda: _check_public_url(settings),
        "WebSocket": lambda: _check_websocket(settings),
    }
    for name, run_check in checks.items():
        try:
            yield CheckResult(name, has_passed=True, description=run_check())
        except _EXPECTED_ERRORS as error:
            yield CheckResult(name, has_passed=False, description=describe_database_error(error))


def _check_database(settings: Settings) -> str:
    with create_migration_engine(settings.database_url).connect() as connection:
        if connection.scalar(text("SHOW transaction_read_only")) == "on":
            raise SettingsError("the database is read-only")
        return f"PostgreSQL {connection.scalar(text('SHOW server_version'))}"


def _check_schema(settings: Settings) -> str:
    check_schema_version(settings.database_url)
    return f"matches Roomcue {SERVER_VERSION}"


def _check_mail_server(settings: Settings, email: str) -> str:
    message = MailMessage(email, "Roomcue test email", _TEST_EMAIL_TEXT, _TEST_EMAIL_TEXT)
    asyncio.run(SmtpMailer(settings).send(message))
    return f"{settings.smtp_host} accepted a test email for {email}"


def _check_public_url(settings: Settings) -> str:
    body = _fetch_body(f"{settings.public_url}server-info")
    try:
        version = ServerInfoResponse.model_validate_json(body, by_alias=True).version
    except ValidationError:
        raise SettingsError(f"{settings.public_url} is not a Roomcue server") from None
    _fetch_body(f"{settings.public_url}health/delivery")
    description = f"Roomcue {version} is running at {settings.public_url}"
    if settings.public_url.scheme == "http":
        description += " (the Android app requires HTTPS)"
    return description


def _check_websocket(settings: Settings) -> str:
    url = str(settings.public_url).replace("http", "ws", 1) + "socket.io/"
    with connect_websocket(
        f"{url}?EIO=4&transport=websocket", proxy=None, open_timeout=_TIMEOUT_SECONDS
    ) as websocket:
        first_packet = websocket.recv(timeout=_TIMEOUT_SECONDS)
    # Engine.IO's open packet.
    if not str(first_packet).startswith("0{"):
        raise SettingsError(f"{url} is not a Socket.IO server")
    return f"{url} accepts connections"


def _fetch_body(url: str) -> bytes:
    """GET `url` directly, as a device does, whatever proxy the environment names."""
    try:
        with build_opener(ProxyHandler({})).open(url, timeout=_TIMEOUT_SECONDS) as response:
            return bytes(response.read())
    except HTTPError as error:
        raise SettingsError(f"{url} responded with status {error.code}") from None
