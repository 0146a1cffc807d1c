from datetime import timedelta

import psycopg
import pytest
from psycopg import sql

from dev.databases import get_database_name
from tests.support.clients import get_error


def set_read_only(database_url, *, is_read_only):
    """Change the default of the database's new connections."""
    statement = sql.SQL("ALTER DATABASE {} SET default_transaction_read_only = {}")
    name = sql.Identifier(get_database_name(database_url))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(statement.format(name, is_read_only))


@pytest.fixture
async def read_only_staff(database_url, office, live_server):
    """The staff member, calling a process whose pooled connections are read-only."""
    live_server.scheduler.pause()
    set_read_only(database_url, is_read_only=True)
    await live_server.harness.context.engine.dispose()
    yield live_server.create_member_client(office.staff)
    set_read_only(database_url, is_read_only=False)


async def test_write_reports_unavailable_database(office, read_only_staff):
    response = await office.post_request(sender=read_only_staff)

    assert get_error(response) == (503, "database_unavailable")


async def test_delivery_health_reports_read_only_database(read_only_staff):
    assert get_error(await read_only_staff.get("/health/delivery")) == (503, "database_unavailable")


@pytest.mark.parametrize("path", ["/requests", "/directory", "/health"])
async def test_read_succeeds_when_session_renewal_is_due(live_server, read_only_staff, path):
    live_server.harness.clock.advance_time(timedelta(hours=2))

    assert (await read_only_staff.get(path)).status_code == 200


async def test_writes_resume_when_database_is_writable(database_url, office, read_only_staff):
    await office.post_request(sender=read_only_staff)

    set_read_only(database_url, is_read_only=False)

    assert (await office.post_request(sender=read_only_staff)).status_code == 201
