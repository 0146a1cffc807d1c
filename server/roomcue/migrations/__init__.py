"""Applies the Alembic migrations in `versions/`."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import Engine, NullPool, create_engine, func, select

from roomcue.database import DRIVER_URL
from roomcue.settings import SettingsError


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "roomcue:migrations")
    return config


def create_migration_engine(database_url: str) -> Engine:
    """Create a synchronous engine without the server's statement timeout."""
    return create_engine(
        DRIVER_URL,
        poolclass=NullPool,
        connect_args=conninfo_to_dict(database_url, connect_timeout=5, client_encoding="UTF8"),
    )


def apply_migrations(database_url: str) -> None:
    _check_encoding(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


def check_schema_version(database_url: str) -> None:
    """Raise `SettingsError` unless the database is at the newest migration."""
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    with create_migration_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != scripts.get_current_head():
        message = "The database schema does not match this version. Run `roomcue migrate`."
        raise SettingsError(message)


def _check_encoding(database_url: str) -> None:
    """In any other encoding than UTF8, a send with an emoji in its note would fail."""
    with create_migration_engine(database_url).connect() as connection:
        encoding = connection.scalar(select(func.current_setting("server_encoding")))
    if encoding != "UTF8":
        raise SettingsError(f"The database at DATABASE_URL has encoding {encoding}; expected UTF8.")
