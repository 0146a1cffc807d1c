from contextlib import AsyncExitStack

from roomcue.push.socket_gateway import SocketPushGateway
from tests.support.clients import get_error
from tests.support.harness import wait_until
from tests.support.live_server import run_live_server


async def fill_connection_pool(engine):
    async with AsyncExitStack() as stack:
        while engine.pool.checkedout() < engine.pool.size():
            await stack.enter_async_context(engine.connect())


async def test_calls_report_unreachable_database(office, proxy, proxied_staff):
    await proxied_staff.fetch_json("/health")
    proxy.stop_forwarding()

    responses = [
        await office.post_request(sender=proxied_staff),
        await proxied_staff.get("/health"),
        await proxied_staff.get("/health/delivery"),
        await proxied_staff.get("/requests"),
        await proxied_staff.patch("/members/me", available=False),
        await proxied_staff.post("/sign-in", email=proxied_staff.email),
    ]

    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


async def test_handshake_reports_unreachable_database(staff, proxy, proxied_server):
    proxy.stop_forwarding()

    assert (await proxied_server.connect_socket(staff)).rejection_code == "database_unavailable"


async def test_socket_closes_while_database_is_unreachable(staff, proxy, proxied_server):
    socket = await proxied_server.connect_socket(staff)

    proxy.stop_forwarding()

    assert await wait_until(lambda: socket.is_closed)


async def test_handshake_is_rejected_without_listen_connection(
    harness, staff, live_server, monkeypatch
):
    monkeypatch.setattr("roomcue.realtime.listener.RECONNECT_DELAY_SECONDS", 3600)
    await harness.terminate_listen_connections()
    await wait_until(lambda: not live_server.hub.is_accepting_sockets)

    socket = await live_server.connect_socket(staff)

    assert socket.rejection_code == "database_unavailable"


async def test_server_starts_without_listen_connection(proxy, caplog):
    proxy.stop_forwarding()

    async with run_live_server(proxy.database_url):
        assert "LISTEN connection failed: connection failed" in caplog.text


async def test_server_recovers_when_database_returns(office, proxy, proxied_server, proxied_staff):
    old_socket = await proxied_server.connect_socket(proxied_staff)
    proxy.stop_forwarding()
    await proxy.start_forwarding()

    socket = await proxied_server.reconnect_socket(old_socket, proxied_staff)
    request = await office.send_request(sender=proxied_staff)

    assert await socket.wait_for_event("request:created") == request


async def test_events_resume_after_lost_listen_connection(harness, office, live_server):
    old_socket = await live_server.connect_socket(office.staff)
    await harness.terminate_listen_connections()

    socket = await live_server.reconnect_socket(old_socket, office.staff)
    request = await office.send_request()

    assert await socket.wait_for_event("request:created") == request


async def test_pushes_resume_while_idle_connections_fill_connection_limit(
    harness, office, first_provider, proxy, proxied_server, proxied_staff
):
    context = proxied_server.harness.context
    context.push_gateway = SocketPushGateway(context.autocommit_engine)
    old_socket = await proxied_server.connect_socket(first_provider)
    await fill_connection_pool(context.autocommit_engine)
    proxy.connection_limit = proxy.count_connections()
    await harness.terminate_listen_connections()

    socket = await proxied_server.reconnect_socket(old_socket, first_provider)
    request = await office.send_request(sender=proxied_staff)

    assert (await socket.wait_for_event("push"))["requestId"] == request["id"]
