"""A room's computer receives no note and no email address."""

import pytest

from tests.support.operations import ACCESS_BY_OPERATION

NOTE = "Bring the chart"
READ_PATHS = [
    operation.removeprefix("GET ")
    for operation, access in ACCESS_BY_OPERATION.items()
    if access == "member" and operation.startswith("GET ")
]


@pytest.fixture
async def computer(harness, office):
    return await harness.add_room_computer(office)


@pytest.mark.parametrize("path", READ_PATHS)
async def test_read_has_no_note_or_address(office, computer, path):
    request = await office.send_request(note=NOTE)

    text = str(await computer.fetch_json(path.format(id=request["id"])))

    assert (NOTE in text, "@" in text) == (False, False)


async def test_responses_to_own_writes_have_no_note(office, computer):
    request = await office.send_request(sender=computer, note=NOTE)

    cancelled_request = await computer.apply_transition(request, "cancel")

    assert (request["note"], cancelled_request["note"]) == (None, None)


async def test_request_event_has_note_for_people_only(live_server, office, computer):
    sockets = [await live_server.connect_socket(member) for member in (computer, office.admin)]

    await office.send_request(sender=computer, note=NOTE)

    requests = [await socket.wait_for_event("request:created") for socket in sockets]
    assert [request["note"] for request in requests] == [None, NOTE]


async def test_member_event_has_no_address(harness, live_server, staff, computer):
    await harness.connect_member(computer)
    socket = await live_server.connect_socket(computer)

    await staff.update_status(available=False)

    member = await socket.wait_for_event("member:updated")
    assert (member["id"], member["email"]) == (staff.id, None)
