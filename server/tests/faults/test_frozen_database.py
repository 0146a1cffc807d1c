"""Connections that stay open but transfer nothing."""

import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.harness import TIMEOUT_SECONDS, wait_until


@pytest.fixture
async def socket(proxied_server, staff):
    return await proxied_server.connect_socket(staff)


@pytest.fixture
def freeze_until_socket_closes(proxy, socket, proxied_staff, set_deadline):
    async def freeze(freeze_connections):
        set_deadline(0.3)
        # The probe arrives after any heartbeat that started with the previous deadline.
        await proxied_staff.get("/health/delivery")
        freeze_connections()
        await wait_until(lambda: socket.is_closed)
        proxy.freezes_new_connections = False
        set_deadline(TIMEOUT_SECONDS)

    return freeze


async def test_frozen_listen_connection_is_logged(proxy, freeze_until_socket_closes, caplog):
    await freeze_until_socket_closes(proxy.freeze_listen_connection)

    assert "LISTEN connection failed: no response within 0.3 s" in caplog.messages


async def test_events_resume_after_frozen_listen_connection(
    office, proxy, proxied_server, socket, freeze_until_socket_closes
):
    await freeze_until_socket_closes(proxy.freeze_listen_connection)

    new_socket = await proxied_server.reconnect_socket(socket, office.staff)
    request = await office.send_request()

    assert await new_socket.wait_for_event("request:created") == request


async def test_frozen_pooled_connections_are_replaced(
    office, proxy, proxied_server, proxied_staff, socket, freeze_until_socket_closes
):
    await asyncio.gather(*(proxied_staff.get("/health") for _ in range(5)))
    await freeze_until_socket_closes(proxy.freeze_all_connections)

    await proxied_server.reconnect_socket(socket, office.staff)

    assert (await office.post_request(sender=proxied_staff)).status_code == 201


async def test_only_delivery_health_reports_frozen_listen_connection(
    proxy, proxied_staff, monkeypatch
):
    monkeypatch.setattr("roomcue.health.PROBE_TIMEOUT_SECONDS", 0.3)
    proxy.freeze_listen_connection()

    delivery_response = await proxied_staff.get("/health/delivery")
    health_response = await proxied_staff.get("/health")

    assert (delivery_response.status_code, health_response.status_code) == (503, 200)


async def test_calls_to_frozen_database_end_at_deadline(office, proxy, proxied_staff, set_deadline):
    await asyncio.gather(*(proxied_staff.get("/health") for _ in range(3)))
    proxy.freeze_all_connections()
    set_deadline(0.1)

    responses = await asyncio.gather(
        office.post_request(sender=proxied_staff),
        proxied_staff.get("/health"),
        proxied_staff.get("/health/delivery"),
        proxied_staff.get("/requests"),
        proxied_staff.get("/directory"),
        proxied_staff.post("/sign-in", email=proxied_staff.email),
    )

    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


async def test_deadline_does_not_wait_for_frozen_statement_to_be_cancelled(
    proxy, proxied_staff, set_deadline, caplog
):
    await proxied_staff.get("/health")
    proxy.freeze_all_connections()
    set_deadline(0.1)

    await proxied_staff.get("/health")

    # Psycopg logs this message after it has waited for 10 s.
    assert "query not terminated after cancellation" not in caplog.text
