import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error, get_field_error


async def test_send_returns_waiting_request(office, staff, first_provider):
    body = office.build_request_body(note="  Bring the chart ")

    response = await staff.post("/requests", **body)

    request = response.json()
    assert response.status_code == 201
    assert request == body | {
        "id": request["id"],
        "version": request["version"],
        "officeId": str(office.id),
        "senderId": staff.id,
        "note": "Bring the chart",
        "urgency": 1,
        "status": "waiting",
        "recipientIds": [first_provider.id],
        "receipts": [],
        "sentAt": "2026-01-12T16:00:00Z",
        "createdAt": "2026-01-12T16:00:00Z",
        "lateAt": "2026-01-12T16:10:00Z",
        **dict.fromkeys(["fallbackReason", "reassignedById", "reassignReason", "reassignedAt"]),
        **dict.fromkeys(["candidateId", "assigneeId", "releasedById", "cancelledById"]),
        **dict.fromkeys(["deliveredAt", "acknowledgedAt", "releasedAt", "doneAt", "cancelledAt"]),
    }


@pytest.mark.parametrize("queued_seconds", [0, 50_000])
@pytest.mark.parametrize("target_kind", ["person", "group", "next"])
async def test_stored_request_equals_response(office, target_kind, queued_seconds):
    request = await office.send_request(target_kind, note="Hi", queuedSeconds=queued_seconds)

    assert (await office.fetch_queue())["requests"] == [request]


async def test_push_names_request_without_note(harness, office, first_provider):
    request = await office.send_request(note="Private")
    await harness.wait_for_background_tasks()

    [push] = harness.context.push_gateway.pushes

    assert str(push.member_id) == first_provider.id
    assert push.payload.model_dump(mode="json") == {
        "kind": "request",
        "requestId": request["id"],
        "version": request["version"],
    }


async def test_replay_returns_stored_request_without_alert(harness, office, group_request):
    response = await office.post_request("group", clientId=group_request["clientId"])

    assert (response.status_code, response.json()) == (200, group_request)
    assert await harness.take_alerted_ids() == []


async def test_replay_succeeds_after_room_is_archived(office, admin, group_request):
    await admin.delete(f"/rooms/{office.room['id']}")

    response = await office.post_request("group", clientId=group_request["clientId"])

    assert response.status_code == 200


async def test_concurrent_replays_create_one_request_and_one_alert(harness, office):
    client_id = str(uuid4())

    responses = await asyncio.gather(*(office.post_request(clientId=client_id) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert await harness.take_alerted_ids() == [office.first_provider.id]


async def test_concurrent_sends_get_distinct_versions(office):
    requests = await asyncio.gather(*(office.send_request() for _ in range(30)))

    assert len({request["version"] for request in requests}) == 30


async def test_request_keeps_urgency_that_it_was_sent_with(office, admin):
    signal = await office.create_signal(urgency=2)
    request = await office.send_request(signalTypeId=signal["id"])

    await admin.patch(f"/signals/{signal['id']}", urgency=4)

    assert (await office.fetch_request(request))["urgency"] == 2


@pytest.mark.parametrize(
    ("resource", "field"),
    [("rooms", "roomId"), ("groups", "targetGroupId"), ("signals", "signalTypeId")],
)
async def test_archived_reference_is_named(office, admin, staff, resource, field):
    body = office.build_request_body("group", signalTypeId=(await office.create_signal())["id"])
    await admin.patch(f"/{resource}/{body[field]}", archived=True)

    response = await staff.post("/requests", **body)

    assert get_field_error(response) == (422, "invalid_reference", field)


@pytest.mark.parametrize(
    ("target_kind", "field"), [("person", "targetMemberId"), ("group", "targetGroupId")]
)
async def test_missing_target_id_is_named(office, target_kind, field):
    response = await office.post_request(target_kind, **{field: None})

    assert get_field_error(response) == (422, "invalid_field", field)


async def test_target_ids_of_other_kinds_are_dropped(office):
    unknown_id = str(uuid4())

    request = await office.send_request("next", targetMemberId=unknown_id, targetGroupId=unknown_id)

    assert (request["targetMemberId"], request["targetGroupId"]) == (None, None)


@pytest.mark.parametrize("target_kind", ["person", "group", "next"])
async def test_send_without_active_recipient_is_rejected(office, admin, target_kind):
    await admin.update_member(office.first_provider, active=False)
    await admin.update_member(office.second_provider, active=False)

    assert get_error(await office.post_request(target_kind)) == (422, "no_recipient")


async def test_queued_send_is_dated_from_tap(office):
    request = await office.send_request(queuedSeconds=90.5)

    assert request["createdAt"] == "2026-01-12T15:58:29.500000Z"


@pytest.mark.parametrize(
    ("queued_seconds", "status"), [(43_199, "waiting"), (43_200, "cancelled"), (1e300, "cancelled")]
)
async def test_send_queued_for_twelve_hours_arrives_expired(office, queued_seconds, status):
    assert (await office.send_request(queuedSeconds=queued_seconds))["status"] == status


async def test_send_that_arrives_expired_alerts_nobody(harness, office):
    request = await office.send_request("next", queuedSeconds=86_400)

    assert await office.fetch_history(request) == ["created", "expired"]
    assert await harness.take_alerted_ids() == []
