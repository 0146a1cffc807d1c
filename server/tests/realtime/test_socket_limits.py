"""Clients that do not follow the protocol, on plain WebSockets that never close by themselves."""

import asyncio
import json
import sys

import aiohttp
import pytest

from roomcue.offices.transaction import begin_office_transaction
from tests.support.harness import TIMEOUT_SECONDS, wait_until
from tests.support.live_server import run_live_server


@pytest.fixture(autouse=True)
def transport_timeouts(monkeypatch):
    monkeypatch.setattr("roomcue.realtime.hub.CLOSE_DELAY_SECONDS", 0.05)
    monkeypatch.setattr("roomcue.realtime.transport.HANDSHAKE_TIMEOUT_SECONDS", 3600)


@pytest.fixture
async def connect_websocket():
    async def connect(server):
        websocket = await session.ws_connect(f"{server.url}/socket.io/?EIO=4&transport=websocket")
        await websocket.receive_str()
        return websocket

    async with aiohttp.ClientSession() as session:
        yield connect


async def send_handshake(websocket, token):
    await websocket.send_str("40" + json.dumps({"token": token}))
    return await websocket.receive_str()


async def wait_for_close(websocket):
    """Read until the server closes `websocket`, and return the close code."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        async for _ in websocket:
            pass
    return websocket.close_code


async def test_websocket_without_handshake_is_closed(live_server, connect_websocket, monkeypatch):
    monkeypatch.setattr("roomcue.realtime.transport.HANDSHAKE_TIMEOUT_SECONDS", 0.3)

    websocket = await connect_websocket(live_server)

    assert await wait_for_close(websocket) == 1000


async def test_handshake_cancels_its_timeout(live_server, office, connect_websocket, monkeypatch):
    monkeypatch.setattr("roomcue.realtime.transport.HANDSHAKE_TIMEOUT_SECONDS", 1)
    socket = await live_server.connect_socket(office.staff)
    # The timeout of this later WebSocket expires after that of `socket` would have.
    await wait_for_close(await connect_websocket(live_server))

    request = await office.send_request()

    assert await socket.wait_for_event("request:created") == request


async def test_rejected_handshake_closes_websocket(live_server, connect_websocket):
    websocket = await connect_websocket(live_server)

    await websocket.send_str("40")

    assert await wait_for_close(websocket) == 1000


async def test_sign_out_closes_websocket(live_server, staff, connect_websocket):
    websocket = await connect_websocket(live_server)
    await send_handshake(websocket, staff.token)

    await staff.post("/sign-out")

    assert await wait_for_close(websocket) == 1000


async def test_malformed_messages_are_not_logged(live_server, staff, connect_websocket, caplog):
    websocket = await connect_websocket(live_server)

    for text in ["", "x", "9", "4", "4x", "44", "40{", "40" + "[" * 5000, "42", "451-[]", "bx"]:
        await websocket.send_str(text)
    await websocket.send_bytes(b"\xff")
    await send_handshake(websocket, staff.token)

    assert caplog.text == ""


async def test_20th_message_is_processed(live_server, staff, connect_websocket):
    websocket = await connect_websocket(live_server)

    for _ in range(19):
        await websocket.send_str("4x")

    assert (await send_handshake(websocket, staff.token)).startswith('40{"sid"')


async def test_21st_message_closes_websocket(live_server, connect_websocket):
    websocket = await connect_websocket(live_server)

    for _ in range(21):
        await websocket.send_str("4x")

    assert await wait_for_close(websocket) == 1000


async def test_message_under_64_kib_is_read(live_server, connect_websocket):
    websocket = await connect_websocket(live_server)

    assert "session_expired" in await send_handshake(websocket, "x" * 65_500)


async def test_message_past_64_kib_closes_socket(live_server, staff):
    socket = await live_server.connect_socket(staff)

    await socket.client.emit("message", "x" * 65_536)

    assert await wait_until(lambda: socket.is_closed)


async def test_session_allows_20_sockets(live_server, staff):
    sockets = [await live_server.connect_socket(staff) for _ in range(21)]

    assert [socket.rejection_code for socket in sockets] == [None] * 20 + ["count_limit"]


async def test_closed_sockets_do_not_count_against_session(live_server, staff):
    for _ in range(20):
        socket = await live_server.connect_socket(staff)
        await socket.client.disconnect()

    assert (await live_server.connect_socket(staff)).rejection_code is None


async def test_client_that_reads_no_ping_is_closed(
    database_url, staff, connect_websocket, monkeypatch
):
    monkeypatch.setattr("roomcue.server.WEBSOCKET_PING_INTERVAL_SECONDS", 0.1)
    monkeypatch.setattr("roomcue.server.CLIENT_READ_TIMEOUT_SECONDS", 0.3)
    async with run_live_server(database_url) as server:
        websocket = await connect_websocket(server)

        assert await wait_until(lambda: server.count_connections() == 0)
        await websocket.close()


@pytest.mark.skipif(sys.platform != "linux", reason="TCP_USER_TIMEOUT exists only on Linux")
async def test_client_with_full_receive_buffer_is_closed(
    database_url, harness, office, connect_websocket, monkeypatch
):
    monkeypatch.setattr("roomcue.server.CLIENT_READ_TIMEOUT_SECONDS", 0.3)
    async with run_live_server(database_url) as server:
        websocket = await connect_websocket(server)
        await send_handshake(websocket, office.staff.token)

        # 12 MB is more than the connection's buffers hold.
        for _ in range(24):
            async with begin_office_transaction(harness.context, office.id) as transaction:
                transaction.emit_event("filler", "x" * 500_000)

        assert await wait_until(lambda: server.count_connections() == 0)
        await websocket.close()
