"""Actions that waited in an outbox."""

import pytest

from tests.support.clients import get_error


@pytest.mark.parametrize(
    ("actor", "action", "field"),
    [
        ("first_provider", "ack", "acknowledgedAt"),
        ("first_provider", "done", "doneAt"),
        ("staff", "cancel", "cancelledAt"),
    ],
)
async def test_action_is_dated_from_tap(harness, office, group_request, actor, action, field):
    await harness.advance_time(seconds=69)

    await getattr(office, actor).apply_transition(group_request, action, queuedSeconds=65)

    request = await office.fetch_request(group_request)
    assert request[field] == request["events"][-1]["at"] == "2026-01-12T16:00:04Z"


async def test_report_counts_wait_until_tap(harness, office, group_request):
    await harness.advance_time(seconds=69)

    await office.first_provider.apply_transition(group_request, "ack", queuedSeconds=65)

    assert (await office.admin.fetch_json("/reports/wait-times?days=1"))["medianSeconds"] == 4


async def test_action_is_not_dated_before_previous_event(harness, first_provider, group_request):
    await harness.advance_time(seconds=30)
    await first_provider.apply_transition(group_request, "ack")

    request = await first_provider.apply_transition(group_request, "done", queuedSeconds=1e300)

    assert request["doneAt"] == "2026-01-12T16:00:30Z"


async def test_send_and_cancel_from_one_outbox_keep_their_times(office, staff):
    request = await office.send_request("next", queuedSeconds=60)

    request = await staff.apply_transition(request, "cancel", queuedSeconds=50)

    assert request["cancelledAt"] == "2026-01-12T15:59:10Z"


async def test_send_cancelled_in_outbox_alerts_nobody(harness, office):
    request = await office.send_request("next", isCancelled=True)

    assert (request["cancelledById"], request["recipientIds"]) == (office.staff.id, [])
    assert await harness.take_alerted_ids() == []


async def test_send_cancelled_in_outbox_is_not_reported_as_late(office, admin):
    await office.send_request(isCancelled=True, queuedSeconds=900)

    report = await admin.fetch_json("/reports/wait-times?days=1")

    assert report["lateCount"] == 0


async def test_cancel_after_cancelled_send_adds_no_event(office, staff):
    request = await office.send_request(isCancelled=True)

    await staff.apply_transition(request, "cancel")

    assert await office.fetch_history(request) == ["created", "cancel"]


@pytest.fixture
async def retaken_request(harness, office, acknowledged_request):
    """The first provider had it for a minute, and the second one has just taken it."""
    await harness.advance_time(seconds=60)
    await office.first_provider.apply_transition(acknowledged_request, "release")
    return await office.second_provider.apply_transition(acknowledged_request, "ack")


async def test_return_that_names_earlier_assignee_is_obsolete(office, retaken_request):
    response = await office.admin.post_transition(
        retaken_request, "release", assigneeId=office.first_provider.id
    )

    assert get_error(response) == (409, "action_obsolete")


async def test_return_tapped_before_acknowledgement_is_obsolete(admin, retaken_request):
    response = await admin.post_transition(retaken_request, "release", queuedSeconds=1)

    assert get_error(response) == (409, "action_obsolete")


@pytest.mark.parametrize("action", ["ack", "done", "claim"])
async def test_answer_tapped_before_own_return_is_obsolete(
    harness, first_provider, acknowledged_request, action
):
    offline_device = await harness.add_device(first_provider)
    await harness.advance_time(seconds=5)
    await first_provider.apply_transition(acknowledged_request, "release")

    response = await offline_device.post_transition(acknowledged_request, action, queuedSeconds=1)

    assert get_error(response) == (409, "action_obsolete")


async def test_answer_tapped_before_teammates_return_applies(harness, office, acknowledged_request):
    await harness.advance_time(seconds=60)
    await office.first_provider.apply_transition(acknowledged_request, "release")

    request = await office.second_provider.apply_transition(
        acknowledged_request, "ack", queuedSeconds=60
    )

    assert request["assigneeId"] == office.second_provider.id


@pytest.mark.parametrize(("queued_seconds", "status"), [(10, 200), (11, 409)])
async def test_taps_of_one_device_may_appear_reversed_by_ten_seconds(
    first_provider, acknowledged_request, queued_seconds, status
):
    response = await first_provider.post_transition(
        acknowledged_request, "release", queuedSeconds=queued_seconds
    )

    assert response.status_code == status


async def test_answer_and_return_from_one_outbox_apply_after_offer(harness, office, first_provider):
    request = await office.send_request("next")
    await harness.advance_time(minutes=2)
    await first_provider.apply_transition(request, "ack", queuedSeconds=115)

    request = await first_provider.apply_transition(request, "release", queuedSeconds=110)

    assert request["status"] == "waiting"


async def test_handover_tapped_before_later_one_is_obsolete(harness, office, group_request):
    await harness.advance_time(seconds=60)
    await office.admin.apply_transition(
        group_request, "reassign", targetKind="person", targetMemberId=office.admin.id
    )

    response = await office.staff.post_transition(
        group_request, "reassign", targetKind="next", queuedSeconds=30
    )

    assert get_error(response) == (409, "action_obsolete")


async def test_room_change_tapped_before_handover_applies(harness, office, group_request):
    room = await office.admin.create_item("/rooms", name="Room 7")
    await harness.advance_time(seconds=60)
    await office.admin.apply_transition(group_request, "reassign", targetKind="next")

    request = await office.staff.apply_transition(
        group_request, "reassign", roomId=room["id"], queuedSeconds=30
    )

    assert (request["roomId"], request["targetKind"]) == (room["id"], "next")
