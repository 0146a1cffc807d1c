import asyncio
from contextlib import contextmanager

import psycopg
import pytest
from psycopg import sql

from dev.databases import (
    create_temporary_database,
    drop_database,
    get_database_name,
    get_database_url,
)
from tests.support.clients import MemberClient, get_error
from tests.support.database_proxy import DatabaseProxy
from tests.support.harness import open_harness, wait_until
from tests.support.live_server import run_live_server


def create_member_client(harness, member):
    return MemberClient(
        harness.http_client, {"sessionToken": member.token, "member": member.member}
    )


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start_forwarding()
    yield proxy
    proxy.stop_forwarding()


@pytest.fixture
async def proxied_server(harness, proxy):
    async with run_live_server(proxy.database_url) as server:
        yield server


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


async def test_calls_report_unreachable_database(office, proxy, proxied_server):
    staff = create_member_client(proxied_server.harness, office.staff)
    await staff.fetch_json("/health")
    proxy.stop_forwarding()

    responses = [
        await staff.post("/requests", **office.build_request_body()),
        await staff.get("/health"),
        await staff.get("/requests"),
        await staff.patch("/members/me", available=False),
        await staff.post("/sign-in", email=staff.email),
    ]

    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


async def test_handshake_reports_unreachable_database(staff, proxy, proxied_server):
    proxy.stop_forwarding()

    assert (await proxied_server.connect_socket(staff)).refusal_code == "database_unavailable"


async def test_server_recovers_when_database_returns(office, proxy, proxied_server):
    staff = create_member_client(proxied_server.harness, office.staff)
    old_socket = await proxied_server.connect_socket(staff)
    proxy.stop_forwarding()
    await proxy.start_forwarding()
    await wait_until(lambda: old_socket.is_closed and proxied_server.hub.is_accepting_sockets)

    socket = await proxied_server.connect_socket(staff)
    request = await office.send_request(sender=staff)

    assert await socket.wait_for_event("request:created") == request


async def test_socket_closes_while_listen_connection_stays_down(
    harness, staff, proxy, proxied_server
):
    socket = await proxied_server.connect_socket(staff)
    proxy.refuse_new_connections()

    await harness.terminate_listen_connections()

    assert await wait_until(lambda: socket.is_closed)


async def test_handshake_is_refused_while_listen_connection_stays_down(
    harness, staff, proxy, proxied_server, caplog
):
    # Leaves a working connection in the pool, on which a handshake could check its session.
    await proxied_server.harness.http_client.get("/health")
    proxy.refuse_new_connections()
    await harness.terminate_listen_connections()
    await wait_until(lambda: "LISTEN connection failed" in caplog.text)

    socket = await proxied_server.connect_socket(staff)

    assert socket.refusal_code == "database_unavailable"


async def test_events_resume_after_lost_listen_connection(harness, office, live_server):
    old_socket = await live_server.connect_socket(office.staff)
    await harness.terminate_listen_connections()
    await wait_until(lambda: old_socket.is_closed and live_server.hub.is_accepting_sockets)

    socket = await live_server.connect_socket(office.staff)
    request = await office.send_request()

    assert await socket.wait_for_event("request:created") == request


@pytest.fixture
async def sync_backlog(harness, office):
    """Hold every connection that handshakes and queue fetches may use, with more waiting."""
    is_released = asyncio.Event()

    async def hold_connection():
        async with harness.context.connect_for_sync():
            await is_released.wait()

    holders = asyncio.gather(*(hold_connection() for _ in range(30)))
    yield
    is_released.set()
    await holders


async def test_send_does_not_wait_for_backlog_of_fetches(office, sync_backlog):
    assert (await office.post_request()).status_code == 201


async def test_fetch_behind_backlog_times_out_with_error_code(staff, sync_backlog, monkeypatch):
    monkeypatch.setattr("roomcue.context.POOL_TIMEOUT_SECONDS", 0)

    assert get_error(await staff.get("/requests")) == (503, "database_unavailable")


async def test_cursor_from_before_restore_gets_snapshot_after_counter_passes_it():
    with create_temporary_database("roomcue_test") as database_url:
        async with open_harness(database_url) as harness:
            office = await harness.create_office()
            await harness.context.engine.dispose()
            with copy_database(database_url) as backup_url:
                await office.send_request()
                cursor = (await office.fetch_queue())["cursor"]
                async with open_harness(backup_url) as restored_harness:
                    staff = create_member_client(restored_harness, office.staff)
                    for _ in range(3):
                        await office.send_request(sender=staff)

                    queue = await staff.fetch_json(f"/requests?since={cursor}")

    assert (queue["isSnapshot"], len(queue["requests"])) == (True, 3)
