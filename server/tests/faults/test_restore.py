from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import text

from dev.databases import (
    create_temporary_database,
    drop_database,
    get_database_name,
    get_database_url,
)
from tests.support.harness import create_harness, wait_until
from tests.support.live_server import run_live_server

# Gives the table a new file, as `pg_restore --clean` does.
REWRITE_OFFICES_TABLE = text("CLUSTER offices USING offices_pkey")


@contextmanager
def copy_database(database_url):
    name = get_database_name(database_url)
    copy_url = get_database_url(f"{name}_copy")
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        names = map(sql.Identifier, [f"{name}_copy", name])
        connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(*names))
    try:
        yield copy_url
    finally:
        drop_database(copy_url)


async def test_restore_closes_sockets_of_running_server(harness, staff, live_server):
    socket = await live_server.connect_socket(staff)

    await harness.execute_statement(REWRITE_OFFICES_TABLE)

    assert await wait_until(lambda: socket.is_closed)


async def test_running_server_returns_snapshot_after_restore(harness, office):
    cursor = (await office.fetch_queue())["cursor"]

    await harness.execute_statement(REWRITE_OFFICES_TABLE)

    assert (await office.fetch_queue(cursor))["isSnapshot"] is True


async def test_cursor_from_before_restore_gets_snapshot_after_counter_passes_it():
    with create_temporary_database("roomcue_test") as database_url:
        async with create_harness(database_url) as harness:
            office = await harness.create_office()
            await harness.context.engine.dispose()
            with copy_database(database_url) as backup_url:
                await office.send_request()
                cursor = (await office.fetch_queue())["cursor"]
                async with run_live_server(backup_url) as restored_server:
                    staff = restored_server.create_member_client(office.staff)
                    for _ in range(3):
                        await office.send_request(sender=staff)

                    queue = await staff.fetch_json(f"/requests?since={cursor}")

    assert (queue["isSnapshot"], len(queue["requests"])) == (True, 3)
