"""Alembic's entry point, for `roomcue migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import func, select

import roomcue.app  # noqa: F401  Imports every model into `Base.metadata`.
from roomcue.database import Base
from roomcue.migrations import create_migration_engine
from roomcue.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
with create_migration_engine(database_url).begin() as connection:
    # Concurrent runs wait for each other, and the later one finds nothing left to apply.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("roomcue migrate"))))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
