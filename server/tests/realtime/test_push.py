import asyncio

import pytest

from roomcue.push.socket_gateway import SocketPushGateway
from tests.support.harness import TIMEOUT_SECONDS


@pytest.fixture
def socket_gateway(harness):
    harness.context.push_gateway = SocketPushGateway(harness.context.autocommit_engine)


async def test_push_reaches_every_socket_of_every_recipient(
    harness, office, live_server, socket_gateway
):
    second_device = await harness.add_device(office.first_provider)
    devices = [office.first_provider, second_device, office.second_provider]
    sockets = [await live_server.connect_socket(device) for device in devices]

    request = await office.send_request("group")

    expected_push = {"kind": "request", "requestId": request["id"], "version": request["version"]}
    assert [await socket.wait_for_event("push") for socket in sockets] == [expected_push] * 3


async def test_push_skips_other_members(office, admin, live_server, socket_gateway):
    socket = await live_server.connect_socket(admin)

    await office.send_request()
    own_request = await office.send_request(targetMemberId=admin.id)

    assert (await socket.wait_for_event("push"))["requestId"] == own_request["id"]


async def test_test_alert_is_pushed_without_stored_prefs(staff, live_server, socket_gateway):
    socket = await live_server.connect_socket(staff)

    await staff.post("/prefs/phone-1/test-alert")

    push = await socket.wait_for_event("push")
    assert push == {"kind": "test", "requestId": None, "deviceId": "phone-1"}


@pytest.mark.parametrize("mode", ["delay", "fail"])
async def test_faulty_gateway_delays_neither_response_nor_queue_event(
    harness, office, live_server, mode
):
    gateway = harness.context.push_gateway
    gateway.mode, gateway.delay_seconds = mode, 3600
    socket = await live_server.connect_socket(office.first_provider)

    request = await asyncio.wait_for(office.send_request(), TIMEOUT_SECONDS)

    assert await socket.wait_for_event("request:created") == request
    assert len(gateway.pushes) == 1
