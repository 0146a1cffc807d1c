from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_field_error


def build_person_target(member):
    return {"targetKind": "person", "targetMemberId": member.id}


@pytest.fixture
async def person_request(harness, office):
    """A Waiting request for the first provider, whose alert is already taken."""
    request = await office.send_request(note="Bring the chart", queuedSeconds=600)
    await harness.take_alerted_ids()
    return request


@pytest.fixture
def second_target(second_provider):
    return build_person_target(second_provider)


@pytest.fixture
async def new_room(admin):
    return await admin.create_item("/rooms", name="Room 7")


async def test_handover_replaces_recipient(office, person_request, second_target):
    request = await office.first_provider.apply_transition(
        person_request, "reassign", **second_target
    )

    assert request["recipientIds"] == [office.second_provider.id]
    assert (request["reassignReason"], request["reassignedById"]) == (
        "handover",
        office.first_provider.id,
    )


async def test_handover_keeps_wait_and_note(staff, person_request, second_target):
    request = await staff.apply_transition(person_request, "reassign", **second_target)

    assert (request["createdAt"], request["note"]) == ("2026-01-12T15:50:00Z", "Bring the chart")


async def test_handover_alerts_only_new_recipient(harness, office, person_request, second_target):
    await office.staff.apply_transition(person_request, "reassign", **second_target)

    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_history_names_each_target(office, person_request, second_target):
    await office.staff.apply_transition(person_request, "reassign", **second_target)

    events = (await office.fetch_request(person_request))["events"]

    assert [(event["kind"], event["reason"], event["targetMemberId"]) for event in events] == [
        ("created", None, office.first_provider.id),
        ("reassign", "handover", office.second_provider.id),
    ]


@pytest.mark.parametrize(
    ("actor", "status"),
    [("staff", 200), ("first_provider", 200), ("admin", 200), ("second_provider", 403)],
)
async def test_only_sender_recipient_or_admin_hands_over(office, person_request, actor, status):
    response = await getattr(office, actor).post_transition(
        person_request, "reassign", targetKind="next"
    )

    assert response.status_code == status


async def test_member_who_passes_request_on_is_not_candidate(office, person_request):
    request = await office.first_provider.apply_transition(
        person_request, "reassign", targetKind="next"
    )

    assert request["recipientIds"] == [office.second_provider.id]


async def test_candidate_passes_request_on_to_next_available(office):
    request = await office.send_request("next")

    request = await office.first_provider.apply_transition(request, "reassign", targetKind="next")

    assert request["recipientIds"] == [office.second_provider.id]


async def test_request_that_every_provider_passed_on_falls_back(office, person_request):
    for provider in (office.first_provider, office.second_provider):
        request = await provider.apply_transition(person_request, "reassign", targetKind="next")

    assert (request["candidateId"], request["fallbackReason"]) == (None, "no_candidate")


async def test_member_who_returned_request_is_not_candidate(office, person_request):
    await office.first_provider.apply_transition(person_request, "ack")
    await office.first_provider.apply_transition(person_request, "release")
    await office.second_provider.update_status(available=False)

    request = await office.staff.apply_transition(person_request, "reassign", targetKind="next")

    assert request["candidateId"] is None


async def test_new_target_clears_fallback(office, admin, person_request):
    await admin.update_member(office.first_provider, active=False)

    request = await admin.apply_transition(person_request, "reassign", **build_person_target(admin))

    assert (request["fallbackReason"], request["recipientIds"]) == (None, [admin.id])


async def test_room_change_alerts_recipients_again(harness, office, person_request, new_room):
    request = await office.staff.apply_transition(person_request, "reassign", roomId=new_room["id"])

    assert (request["roomId"], request["reassignReason"]) == (new_room["id"], "room_change")
    assert await harness.take_alerted_ids() == [office.first_provider.id]


async def test_target_and_room_change_in_one_event(office, person_request, second_target, new_room):
    await office.staff.apply_transition(
        person_request, "reassign", roomId=new_room["id"], **second_target
    )

    [_, event] = (await office.fetch_request(person_request))["events"]

    assert (event["targetMemberId"], event["roomId"]) == (office.second_provider.id, new_room["id"])


async def test_handover_to_current_target_changes_nothing(office, person_request):
    target = build_person_target(office.first_provider)

    assert (
        await office.staff.apply_transition(person_request, "reassign", **target) == person_request
    )


@pytest.mark.parametrize("resource", ["room", "group"])
async def test_item_that_only_history_names_is_archived(office, group_request, new_room, resource):
    await office.staff.apply_transition(
        group_request, "reassign", targetKind="next", roomId=new_room["id"]
    )

    response = await office.admin.delete(f"/{resource}s/{getattr(office, resource)['id']}")

    assert response.json()["archived"] is True


@pytest.mark.parametrize(
    ("payload", "field"),
    [
        ({}, "targetKind"),
        ({"targetKind": "person"}, "targetMemberId"),
        ({"targetMemberId": str(uuid4()), "roomId": str(uuid4())}, "targetKind"),
    ],
)
async def test_incomplete_handover_names_missing_field(staff, person_request, payload, field):
    response = await staff.post_transition(person_request, "reassign", **payload)

    assert get_field_error(response) == (422, "invalid_field", field)


async def test_archived_room_leaves_request_unchanged(
    office, person_request, second_target, new_room
):
    await office.admin.patch(f"/rooms/{new_room['id']}", archived=True)

    response = await office.staff.post_transition(
        person_request, "reassign", roomId=new_room["id"], **second_target
    )

    assert get_field_error(response) == (422, "invalid_reference", "roomId")
    assert (await office.fetch_queue())["requests"] == [person_request]


async def test_deactivated_target_is_rejected(office, person_request, second_target):
    await office.admin.update_member(office.second_provider, active=False)

    response = await office.staff.post_transition(person_request, "reassign", **second_target)

    assert get_error(response) == (422, "no_recipient")


@pytest.mark.parametrize("field", ["roomId", "targetMemberId", "targetGroupId"])
async def test_reference_to_other_office_is_rejected(staff, person_request, other_office, field):
    payloads = {
        "roomId": {"roomId": other_office.room["id"]},
        "targetMemberId": build_person_target(other_office.staff),
        "targetGroupId": {"targetKind": "group", "targetGroupId": other_office.group["id"]},
    }

    response = await staff.post_transition(person_request, "reassign", **payloads[field])

    assert get_field_error(response) == (422, "invalid_reference", field)


async def test_handover_that_loses_to_answer_names_assignee(staff, acknowledged_request):
    response = await staff.post_transition(acknowledged_request, "reassign", targetKind="next")

    assert get_error(response) == (409, "already_assigned")
    assert response.json()["assigneeName"] == "First Provider"


@pytest.mark.parametrize(
    ("target_kind", "target_name"),
    [("person", "Second Provider"), ("group", "Doctors"), ("next", "Second Provider")],
)
async def test_answer_that_loses_to_handover_names_target(
    office, person_request, target_kind, target_name
):
    await office.set_group_members(office.second_provider)
    await office.first_provider.update_status(available=False)
    target_ids = {"targetMemberId": office.second_provider.id, "targetGroupId": office.group["id"]}
    await office.staff.apply_transition(
        person_request, "reassign", targetKind=target_kind, **target_ids
    )

    response = await office.first_provider.post_transition(person_request, "ack")

    assert get_error(response) == (409, "request_reassigned")
    assert response.json()["targetName"] == target_name


async def test_replayed_handover_does_not_undo_later_one(
    office, staff, person_request, second_target
):
    client_id = str(uuid4())
    await staff.apply_transition(person_request, "reassign", client_id, **second_target)
    await staff.apply_transition(person_request, "reassign", **build_person_target(office.admin))

    request = await staff.apply_transition(person_request, "reassign", client_id, **second_target)

    assert request["recipientIds"] == [office.admin.id]


async def test_member_who_returned_request_passes_it_on_to_next_available(office, first_provider):
    request = await office.send_request("next")
    await first_provider.apply_transition(request, "ack")
    await first_provider.apply_transition(request, "release")

    request = await first_provider.apply_transition(request, "reassign", targetKind="next")

    assert request["recipientIds"] == [office.second_provider.id]


async def test_second_tap_on_next_available_adds_no_event(office, first_provider):
    request = await office.send_request("next")
    await first_provider.apply_transition(request, "reassign", targetKind="next")

    await first_provider.apply_transition(request, "reassign", targetKind="next")

    assert await office.fetch_history(request) == ["created", "handover", "offer"]


async def test_candidate_who_changes_room_is_not_alerted(harness, office, new_room):
    request = await office.send_request("next")
    await harness.take_alerted_ids()

    await office.first_provider.apply_transition(request, "reassign", roomId=new_room["id"])

    assert await harness.take_alerted_ids() == []
