"""Queries succeed but no notification arrives, as behind PgBouncer in transaction mode."""

import pytest

from tests.support.harness import wait_until
from tests.support.live_server import run_live_server


@pytest.fixture(autouse=True)
def dropped_notifications(proxy, monkeypatch):
    monkeypatch.setattr("roomcue.realtime.listener.PROBE_TIMEOUT_SECONDS", 0.2)
    proxy.drops_notifications = True


async def test_handshake_is_rejected(staff, proxied_server):
    socket = await proxied_server.connect_socket(staff)

    assert socket.rejection_code == "database_unavailable"


async def test_log_names_the_likely_cause(proxy, caplog):
    async with run_live_server(proxy.database_url):
        assert "a connection pooler in transaction mode" in caplog.text


async def test_events_resume_when_notifications_arrive(office, proxy, proxied_server):
    proxy.drops_notifications = False
    await wait_until(lambda: proxied_server.hub.is_accepting_sockets)
    socket = await proxied_server.connect_socket(office.staff)

    request = await office.send_request()

    assert await socket.wait_for_event("request:created") == request
