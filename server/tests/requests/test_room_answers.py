"""What a room's computer may do to a request."""

import pytest

from tests.support.clients import get_error


@pytest.fixture
async def computer(harness, office):
    await office.admin.patch(f"/rooms/{office.room['id']}", allowsAnswers=True)
    return await harness.add_room_computer(office)


async def test_new_room_does_not_allow_answers(harness, office, group_request):
    computer = await harness.add_room_computer(office)

    response = await computer.post_transition(
        group_request, "ack", memberId=office.first_provider.id
    )

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("action", "status"), [("ack", "acknowledged"), ("done", "done")])
async def test_recipient_answers_on_computer(
    computer, group_request, first_provider, action, status
):
    request = await computer.apply_transition(group_request, action, memberId=first_provider.id)

    assert (request["status"], request["assigneeId"]) == (status, first_provider.id)


async def test_history_names_member_and_room(office, computer, acknowledged_request):
    await computer.apply_transition(acknowledged_request, "done", memberId=office.first_provider.id)

    event = (await office.fetch_request(acknowledged_request))["events"][-1]

    assert (event["memberId"], event["computerRoomId"]) == (
        office.first_provider.id,
        office.room["id"],
    )


async def test_member_who_is_not_recipient_cannot_answer(computer, group_request, admin):
    response = await computer.post_transition(group_request, "ack", memberId=admin.id)

    assert get_error(response) == (403, "not_recipient")


async def test_computer_cannot_answer_for_other_room(office, computer):
    room = await office.admin.create_item("/rooms", name="Room 7", allowsAnswers=True)
    request = await office.send_request(roomId=room["id"])

    response = await computer.post_transition(request, "ack", memberId=office.first_provider.id)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("action", ["cancel", "release", "reassign", "claim"])
async def test_member_id_applies_to_answers_only(computer, group_request, admin, action):
    response = await computer.post_transition(group_request, action, memberId=admin.id)

    assert get_error(response) == (403, "forbidden")


async def test_person_cannot_answer_for_teammate(office, computer, group_request):
    response = await office.admin.post_transition(
        group_request, "ack", memberId=office.first_provider.id
    )

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("action", ["cancel", "reassign"])
@pytest.mark.parametrize(("is_sender", "status"), [(True, 200), (False, 403)])
async def test_computer_changes_only_what_it_sent(office, computer, action, is_sender, status):
    request = await office.send_request(sender=computer if is_sender else office.staff)

    response = await computer.post_transition(request, action, targetKind="next")

    assert response.status_code == status
