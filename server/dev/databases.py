"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import quote
from uuid import uuid4

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy.exc import DBAPIError

from roomcue.database import describe_database_error
from roomcue.migrations import apply_migrations
from roomcue.settings import DatabaseSettings, SettingsError, load_settings

DEFAULT_DATABASE_URL = "postgresql:///roomcue_dev"


def get_database_url(name: str | None = None) -> str:
    """Return DATABASE_URL or its default, with `name` as the database if it is given."""
    is_set = bool(os.environ.get("DATABASE_URL"))
    url = load_settings(DatabaseSettings).database_url if is_set else DEFAULT_DATABASE_URL
    if name is None:
        return url
    address, separator, query = url.partition("?")
    server_url = "/".join(address.split("/")[:3])
    return f"{server_url}/{quote(name)}{separator}{query}"


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if _has_database(connection, name):
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        # Another process may be creating it at the same time.
        with suppress(psycopg.errors.DuplicateDatabase, psycopg.errors.UniqueViolation):
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not _has_database(connection, name):
            return
        # WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
        identifier = sql.Identifier(name)
        connection.execute(sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false").format(identifier))
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(identifier))


def list_database_names(*, prefix: str) -> list[str]:
    query = "SELECT datname FROM pg_database WHERE starts_with(datname, %s)"
    with _connect_to_server(get_database_url()) as connection:
        return [name for (name,) in connection.execute(query, [prefix])]


@contextmanager
def create_temporary_database(prefix: str, *, is_migrated: bool = True) -> Iterator[str]:
    """Yield the address of a new database, and drop it afterwards."""
    database_url = get_database_url(f"{prefix}_{uuid4().hex[:12]}")
    create_database(database_url)
    try:
        if is_migrated:
            apply_migrations(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except SettingsError as error:
        sys.exit(str(error))
    except (psycopg.Error, DBAPIError) as error:
        sys.exit(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to a server on which your role"
            f" may create databases (see the README). Cause: {describe_database_error(error)}"
        )


def get_database_name(database_url: str) -> str:
    name = conninfo_to_dict(database_url).get("dbname")
    if not name:
        raise SettingsError("DATABASE_URL must end with a database name, such as /roomcue_dev")
    return str(name)


def _has_database(connection: psycopg.Connection, name: str) -> bool:
    return connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 1


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
