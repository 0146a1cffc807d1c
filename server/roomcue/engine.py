"""Creates the SQLAlchemy engine, and configures its connections."""

from typing import Any

import psycopg
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import event, exc
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from roomcue.database import DRIVER_URL

# Adds to `DEADLINE_SECONDS` when the server is frozen.
CANCEL_TIMEOUT_SECONDS = 0.1

# A parameter in DATABASE_URL overrides these.
_DEFAULT_CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 3,
    # Detects an unreachable peer that has not closed the connection within about 15 s.
    "keepalives_idle": 5,
    "keepalives_interval": 3,
    "keepalives_count": 3,
    "tcp_user_timeout": 15_000,
}

# This is a statement because PgBouncer rejects settings in the `options` startup parameter. A
# timeout that DATABASE_URL's own `options` set has the source 'client', and is kept. The idle
# timeout releases an office's lock if the connection that holds it is frozen. No working
# transaction reaches it, because it exceeds `DEADLINE_SECONDS`.
_CONFIGURE_SESSION = """
    SET TIME ZONE 'UTC';
    SELECT set_config(name, default_value, false)
    FROM (VALUES ('statement_timeout', '8s'), ('idle_in_transaction_session_timeout', '10s'))
        AS defaults (name, default_value)
    JOIN pg_settings USING (name)
    WHERE source <> 'client'
"""


class _Connection(psycopg.AsyncConnection):
    async def cancel_safe(self, *, timeout: float = 0) -> None:  # noqa: ASYNC109
        """Request the cancellation of the running statement, and close without waiting for it.

        Psycopg calls this method when a task is cancelled, as `enforce_deadline` does. By default
        it would then wait up to 10 s for a frozen server.
        """
        try:
            await super().cancel_safe(timeout=CANCEL_TIMEOUT_SECONDS)
        finally:
            await self.close()


def create_database_engine(database_url: str, *, pool_size: int) -> AsyncEngine:
    """Create an engine in autocommit mode."""
    parameters: dict[str, Any] = _DEFAULT_CONNECTION_PARAMETERS | conninfo_to_dict(database_url)

    async def create_connection() -> _Connection:
        connection = await _Connection.connect(autocommit=True, **parameters)
        await connection.execute(_CONFIGURE_SESSION)
        return connection

    engine = create_async_engine(
        DRIVER_URL,
        async_creator=create_connection,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        hide_parameters=True,
        pool_size=pool_size,
        max_overflow=0,
    )
    event.listen(engine.sync_engine, "handle_error", _remove_error_detail)
    event.listen(engine.sync_engine, "handle_error", _handle_read_only_error)
    return engine


def _remove_error_detail(context: ExceptionContext) -> None:
    """Keep row values out of logs: the DETAIL of a constraint violation quotes the whole row."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_detail:
        error.args = (error.diag.message_primary,)
        if context.sqlalchemy_exception is not None:
            context.sqlalchemy_exception.args = error.args


def _handle_read_only_error(context: ExceptionContext) -> None:
    """Report a write to a read-only database as an `OperationalError`, and reconnect.

    A connection stays read-only after a failover, or after the database's setting is reset.
    """
    error = context.original_exception
    if isinstance(error, psycopg.errors.ReadOnlySqlTransaction):
        context.is_disconnect = True
        raise exc.OperationalError(context.statement, None, error)
