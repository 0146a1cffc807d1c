"""Locked offices and a busy pool."""

import asyncio

import psycopg
import pytest

from tests.support.clients import get_error


@pytest.fixture
async def lock_connection(database_url):
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        yield connection


async def lock_office(connection, office):
    await connection.execute("SELECT FROM offices WHERE id = %s FOR UPDATE", [office.id])


async def test_writes_to_locked_office_do_not_delay_other_office(
    office, other_office, lock_connection
):
    await lock_office(lock_connection, office)
    blocked_sends = asyncio.gather(*(office.post_request() for _ in range(12)))

    await other_office.send_request()
    await other_office.send_request()
    await lock_connection.rollback()

    # A blocked send would have had to time out to free a connection for the other office.
    assert [response.status_code for response in await blocked_sends] == [201] * 12


async def test_job_skips_locked_office(harness, office, other_office, lock_connection):
    await office.send_request()
    other_request = await other_office.send_request()
    await lock_office(lock_connection, office)

    await harness.advance_time(hours=12)

    assert (await other_office.fetch_request(other_request))["status"] == "cancelled"


async def test_write_that_exceeds_deadline_is_rolled_back(office, lock_connection, set_deadline):
    await lock_office(lock_connection, office)
    set_deadline(0.1)
    response = await office.post_request()
    set_deadline(20)
    await lock_connection.rollback()

    request = await office.send_request()

    assert get_error(response) == (503, "database_unavailable")
    assert (await office.fetch_queue())["requests"] == [request]


@pytest.fixture
async def sync_backlog(harness, office):
    """Hold every connection that handshakes and queue fetches may use, with more waiting."""
    is_released = asyncio.Event()

    async def hold_connection():
        async with harness.context.sync_access.connect():
            await is_released.wait()

    holders = asyncio.gather(*(hold_connection() for _ in range(30)))
    yield
    is_released.set()
    await holders


async def test_send_does_not_wait_for_backlog_of_fetches(office, sync_backlog):
    assert (await office.post_request()).status_code == 201


async def test_fetch_behind_backlog_times_out_with_error_code(staff, sync_backlog, set_deadline):
    set_deadline(0.1)

    assert get_error(await staff.get("/requests")) == (503, "database_unavailable")
