from uuid import uuid4

import pytest
from sqlalchemy import select

from roomcue.offices.models import Office
from roomcue.presence.models import PresenceLease
from tests.support.harness import wait_until
from tests.support.live_server import run_live_server


@pytest.fixture
async def member(harness, first_provider):
    """A member without a stand-in device."""
    await harness.disconnect_member(first_provider)
    return first_provider


@pytest.fixture
async def socket(live_server, member):
    """A socket of `member`, whose lease is saved."""
    socket = await live_server.connect_socket(member)
    await live_server.harness.advance_time(seconds=0)
    return socket


@pytest.fixture
async def member_of_stopped_process(database_url, member):
    """A member whose process stopped 14 s after its last renewal of the lease."""
    async with run_live_server(database_url) as server:
        await server.connect_socket(member)
        await server.harness.advance_time(seconds=14)
    return member


async def fetch_is_connected(member):
    return (await member.fetch_json("/members/me"))["isConnected"]


async def close_socket(live_server, socket):
    sid = socket.client.get_sid()
    await socket.client.disconnect()
    await wait_until(lambda: not live_server.hub.server.rooms(sid))


async def test_member_without_device_is_not_connected(harness, invite):
    member = await harness.activate_invite(invite)

    await harness.advance_time(seconds=1)

    assert await fetch_is_connected(member) is False


async def test_first_socket_is_announced_on_other_process(database_url, live_server, staff, member):
    teammate_socket = await live_server.connect_socket(staff)

    async with run_live_server(database_url) as other_server:
        await other_server.connect_socket(member)
        event = await teammate_socket.wait_for_event("member:updated")

    assert (event["id"], event["isConnected"]) == (member.id, True)


async def test_open_socket_keeps_member_connected(live_server, member, socket):
    await live_server.harness.advance_time(minutes=10)

    assert await fetch_is_connected(member) is True


async def test_disconnection_is_announced_within_90_seconds(live_server, staff, member, socket):
    teammate_socket = await live_server.connect_socket(staff)
    await close_socket(live_server, socket)

    await live_server.harness.advance_time(seconds=80)

    event = await teammate_socket.wait_for_event("member:updated")
    assert (event["id"], event["isConnected"]) == (member.id, False)


async def test_second_device_keeps_member_connected(harness, live_server, member, socket):
    await live_server.connect_socket(await harness.add_device(member))
    await close_socket(live_server, socket)

    await live_server.harness.advance_time(minutes=10)

    assert await fetch_is_connected(member) is True


async def test_reconnection_creates_no_office_version(harness, live_server, member, socket):
    version = (await harness.execute_statement(select(Office.version))).scalar_one()
    await close_socket(live_server, socket)
    await live_server.harness.advance_time(seconds=60)

    await live_server.connect_socket(member)
    await live_server.harness.advance_time(seconds=60)

    assert (await harness.execute_statement(select(Office.version))).scalar_one() == version


@pytest.mark.parametrize(("seconds", "expected_expiry"), [(14, "16:01:20"), (15, "16:01:35")])
async def test_lease_is_written_every_15_seconds(
    harness, live_server, member, socket, seconds, expected_expiry
):
    await live_server.harness.advance_time(seconds=seconds)

    statement = select(PresenceLease.expires_at).filter_by(member_id=member.id)
    expiry = (await harness.execute_statement(statement)).scalar_one()
    assert expiry.time().isoformat() == expected_expiry


async def test_member_stays_connected_during_restart(harness, member_of_stopped_process):
    await harness.advance_time(seconds=14 + 60)

    assert await fetch_is_connected(member_of_stopped_process) is True


async def test_other_process_ends_lease_of_stopped_process(harness, member_of_stopped_process):
    await harness.advance_time(seconds=80)

    assert await fetch_is_connected(member_of_stopped_process) is False


@pytest.mark.parametrize(("seconds", "is_connected"), [(1, True), (79, True), (80, False)])
async def test_poll_counts_as_connection_for_80_seconds(harness, member, seconds, is_connected):
    await member.fetch_json("/requests")

    await harness.advance_time(seconds=seconds)

    assert await fetch_is_connected(member) is is_connected


async def test_each_poll_extends_connection(harness, member):
    for _ in range(4):
        await member.fetch_json("/requests")
        await harness.advance_time(seconds=30)

    assert await fetch_is_connected(member) is True


async def test_revoked_session_does_not_count_as_connection(harness, live_server, member):
    device = await harness.add_device(member)
    await device.post("/sign-out")

    await live_server.connect_socket(device)
    await live_server.create_member_client(device).get("/requests")
    await live_server.harness.advance_time(seconds=1)

    assert await fetch_is_connected(member) is False


async def test_member_removed_by_restore_does_not_block_other_leases(harness, member):
    harness.context.presence.record_activity(uuid4())
    await member.fetch_json("/requests")

    await harness.advance_time(seconds=1)

    assert await fetch_is_connected(member) is True
