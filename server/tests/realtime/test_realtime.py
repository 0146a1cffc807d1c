import asyncio
from uuid import UUID

import pytest

from benchmarks.client import create_api_client
from roomcue.members.schemas import MemberUpdate
from roomcue.members.service import update_member
from roomcue.offices.transaction import begin_office_transaction
from roomcue.realtime.channel import get_office_socket_room
from roomcue.sync_access import SyncAccess
from tests.support.harness import wait_until


@pytest.fixture
async def socket(live_server, staff):
    return await live_server.connect_socket(staff)


async def test_request_events_carry_same_data_as_responses(office, socket):
    request = await office.send_request(note='"Quoted"\nand \\ escaped')
    updated_request = await office.first_provider.apply_transition(request, "ack")

    await socket.wait_for_event("request:updated")

    assert socket.events == [("request:created", request), ("request:updated", updated_request)]


async def test_events_of_concurrent_writes_arrive_in_version_order(office, socket):
    requests = await asyncio.gather(*(office.send_request() for _ in range(20)))

    events = await socket.wait_for_events("request:created", 20)

    assert events == sorted(requests, key=lambda request: request["version"])


async def test_merged_events_equal_fresh_fetch(harness, office, admin, socket):
    requests = [await office.send_request(kind) for kind in ("person", "group", "next")]
    await office.first_provider.apply_transition(requests[0], "ack")
    await office.set_group_members(admin)
    await harness.advance_time(minutes=2)
    await admin.update_member(office.first_provider, active=False)
    await office.send_request("group")

    await socket.wait_for_events("request:created", 4)

    cached = {data["id"]: data for name, data in socket.events if name.startswith("request:")}
    assert cached == {item["id"]: item for item in (await office.fetch_queue())["requests"]}


async def test_request_changed_twice_in_one_transaction_emits_last_state(
    harness, office, group_request, socket
):
    async with begin_office_transaction(harness.context, office.id) as transaction:
        for provider in (office.first_provider, office.second_provider):
            await update_member(transaction, UUID(provider.id), MemberUpdate(active=False))

    assert (await socket.wait_for_event("request:updated"))["recipientIds"] == [office.admin.id]


async def test_events_stay_within_office(office, other_office, socket):
    await other_office.send_request()
    request = await office.send_request()

    assert await socket.wait_for_event("request:created") == request


async def test_rolled_back_write_emits_nothing(office, admin, socket):
    await admin.patch(f"/groups/{office.group['id']}", memberIds=[office.room["id"]])
    request = await office.send_request()

    await socket.wait_for_event("request:created")

    assert socket.events == [("request:created", request)]


async def test_role_change_is_emitted(admin, staff, socket):
    member = await admin.update_member(staff, role="provider")

    assert await socket.wait_for_event("member:updated") == member


async def test_last_sign_out_is_emitted(first_provider, socket):
    await first_provider.post("/sign-out")

    member = await socket.wait_for_event("member:updated")

    assert (member["id"], member["isSignedIn"]) == (first_provider.id, False)


async def test_list_changes_name_what_to_refetch(harness, office, admin, socket):
    await admin.delete(f"/rooms/{office.room['id']}")
    await office.set_group_members()
    await office.create_signal()
    await office.create_invite()
    await harness.update_office(office, plan="basic")

    events = await socket.wait_for_events("office:updated", 5)

    resources = [event["resource"] for event in events]
    assert resources == ["rooms", "groups", "signals", "invites", "office"]


@pytest.mark.parametrize("auth", [None, {"token": "unknown"}, {"token": 5}, {"token": "\ud800"}])
async def test_handshake_without_valid_token_is_rejected(live_server, auth):
    assert (await live_server.attempt_handshake(auth)).rejection_code == "session_expired"


async def test_sign_out_closes_only_that_sessions_socket(harness, office, live_server, socket):
    other_socket = await live_server.connect_socket(await harness.add_device(office.staff))

    await office.staff.post("/sign-out")
    await office.send_request(sender=office.admin)

    assert await wait_until(lambda: socket.is_closed)
    assert await other_socket.wait_for_event("request:created")


async def test_deactivation_closes_socket_before_further_events(office, admin, staff, socket):
    await admin.update_member(staff, active=False)
    await office.send_request(sender=admin)

    await wait_until(lambda: socket.is_closed)

    assert socket.events == []


async def test_office_deactivation_closes_socket(harness, office, socket):
    await harness.update_office(office, active=False)

    assert await wait_until(lambda: socket.is_closed)


async def test_deactivation_during_handshake_rejects_socket(
    office, live_server, socket, monkeypatch
):
    authenticate_caller = SyncAccess.authenticate_caller

    async def authenticate_then_deactivate(*arguments):
        monkeypatch.undo()
        await authenticate_caller(*arguments)
        await office.admin.update_member(office.first_provider, active=False)
        await socket.wait_for_event("member:updated")

    monkeypatch.setattr(SyncAccess, "authenticate_caller", authenticate_then_deactivate)

    rejected_socket = await live_server.connect_socket(office.first_provider)

    assert rejected_socket.rejection_code == "member_deactivated"


async def test_client_that_stops_reading_delays_nobody(harness, office, live_server, socket):
    async with create_api_client(live_server.url) as client:
        stalled_socket = await client.connect_socket(office.admin.token)
        # 12 MB is more than the stalled connection's buffers hold.
        for _ in range(24):
            async with begin_office_transaction(harness.context, office.id) as transaction:
                transaction.emit_event("filler", "x" * 500_000)

        request = await office.send_request()

        assert await socket.wait_for_event("request:created") == request
        assert not stalled_socket.closed


async def test_client_that_sends_no_pong_is_removed(office, live_server):
    server = live_server.hub.server
    server.eio.ping_interval = server.eio.ping_timeout = 0.5

    def count_sockets():
        return len(list(server.manager.get_participants("/", get_office_socket_room(office.id))))

    async with create_api_client(live_server.url) as client:
        stalled_socket = await client.connect_socket(office.admin.token)
        assert count_sockets() == 1

        assert await wait_until(lambda: count_sockets() == 0)
        await stalled_socket.close()
