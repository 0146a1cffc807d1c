"""The declarative base and the engine."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

import psycopg
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import DateTime, MetaData, Row, Text, Uuid, event, exc
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Names only the driver. libpq parses DATABASE_URL, as it does for the LISTEN connection and psql.
DRIVER_URL = "postgresql+psycopg://"

AnyRow = Row[*tuple[Any, ...]]

DATABASE_UNAVAILABLE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)

# Just under the app's 10 s timeout, after which nobody waits for the reply.
POOL_TIMEOUT_SECONDS = 9.5

CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 3,
    # Detects an unreachable peer that has not closed the connection within about 15 s.
    "keepalives_idle": 5,
    "keepalives_interval": 3,
    "keepalives_count": 3,
    "tcp_user_timeout": 15_000,
    # The idle timeout releases an office's lock if the process that holds it hangs.
    "options": "-c timezone=UTC -c statement_timeout=8s -c idle_in_transaction_session_timeout=30s",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid, dimensions=1),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)

    def apply_changes(self, changes: Mapping[str, Any]) -> None:
        for name, value in changes.items():
            setattr(self, name, value)


def create_database_engine(
    database_url: str, *, pool_size: int, pool_pre_ping: bool = False
) -> AsyncEngine:
    """Create an engine on which every statement commits by itself."""
    engine = create_async_engine(
        DRIVER_URL,
        connect_args=conninfo_to_dict(database_url) | CONNECTION_PARAMETERS,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        hide_parameters=True,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=pool_pre_ping,
    )
    event.listen(engine.sync_engine, "handle_error", _remove_error_detail)
    return engine


def describe_database_error(error: BaseException) -> str:
    """Return the first line of the driver's message."""
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    return str(cause).partition("\n")[0]


def _remove_error_detail(context: ExceptionContext) -> None:
    """Keep row values out of logs: the DETAIL of a constraint violation quotes the whole row."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_detail:
        error.args = (error.diag.message_primary,)
        if context.sqlalchemy_exception is not None:
            context.sqlalchemy_exception.args = error.args
