import asyncio
from datetime import timedelta

import pytest

from roomcue.jobs import refresh_due_requests
from tests.support.clients import get_error


@pytest.fixture
async def signal_id(office):
    return (await office.create_signal("Dilating", alertDelayMinutes=20, lateAfterMinutes=6))["id"]


@pytest.fixture
async def timed_request(office, signal_id):
    return await office.send_request(signalTypeId=signal_id)


async def test_times_follow_signal_type(timed_request):
    assert timed_request["sentAt"] == "2026-01-12T16:00:00Z"
    assert timed_request["createdAt"] == "2026-01-12T16:20:00Z"
    assert timed_request["lateAt"] == "2026-01-12T16:26:00Z"


async def test_request_keeps_times_that_it_was_sent_with(office, signal_id, timed_request):
    await office.admin.patch(f"/signals/{signal_id}", alertDelayMinutes=0, lateAfterMinutes=1)

    assert (await office.fetch_queue())["requests"] == [timed_request]


async def test_request_has_no_recipient_before_its_time(harness, office, timed_request):
    await harness.advance_time(minutes=20, seconds=-1)

    # A status change reroutes every open request.
    await office.first_provider.update_status(available=False)

    assert await office.fetch_recipient_ids(timed_request) == set()
    assert await harness.take_alerted_ids() == []


@pytest.mark.parametrize("target_kind", ["person", "next"])
async def test_concurrent_job_runs_alert_once(harness, office, signal_id, target_kind):
    await office.send_request(target_kind, signalTypeId=signal_id)
    harness.clock.advance_time(timedelta(minutes=20))

    await asyncio.gather(*(refresh_due_requests(harness.context) for _ in range(4)))

    assert await harness.take_alerted_ids() == [office.first_provider.id]


async def test_other_process_routes_request(timed_request, live_server, first_provider):
    socket = await live_server.connect_socket(first_provider)

    live_server.harness.clock.advance_time(timedelta(minutes=20))

    assert (await socket.wait_for_event("request:updated"))["recipientIds"] == [first_provider.id]


async def test_queued_send_is_timed_from_tap(office, signal_id):
    request = await office.send_request(signalTypeId=signal_id, queuedSeconds=300)

    assert request["createdAt"] == "2026-01-12T16:15:00Z"


async def test_send_whose_timer_ended_in_outbox_is_routed_at_once(office, signal_id):
    request = await office.send_request(signalTypeId=signal_id, queuedSeconds=1200)

    assert request["recipientIds"] == [office.first_provider.id]


@pytest.mark.parametrize("action", ["ack", "done", "claim"])
async def test_request_cannot_be_answered_before_its_time(first_provider, timed_request, action):
    response = await first_provider.post_transition(timed_request, action)

    assert get_error(response) == (409, "status_conflict")


async def test_answer_is_not_dated_before_created_at(harness, first_provider, timed_request):
    await harness.advance_time(minutes=21)

    request = await first_provider.apply_transition(timed_request, "ack", queuedSeconds=600)

    assert request["acknowledgedAt"] == "2026-01-12T16:20:00Z"


async def test_cancelled_timer_alerts_nobody(harness, staff, timed_request):
    await staff.apply_transition(timed_request, "cancel")

    await harness.advance_time(minutes=20)

    assert await harness.take_alerted_ids() == []


async def test_handed_over_timer_alerts_only_new_target(harness, office, timed_request):
    await office.staff.apply_transition(
        timed_request, "reassign", targetKind="person", targetMemberId=office.admin.id
    )

    await harness.advance_time(minutes=20)

    assert await harness.take_alerted_ids() == [office.admin.id]


async def test_timer_for_deactivated_person_alerts_providers(harness, office, timed_request):
    await office.admin.update_member(office.first_provider, active=False)

    await harness.advance_time(minutes=20)

    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_recent_sends_are_ordered_by_tap(harness, office, signal_id, timed_request):
    await harness.advance_time(seconds=1)
    later_request = await office.send_request()

    sends = await office.staff.fetch_json("/requests/recent")

    assert [send["signalTypeId"] for send in sends] == [later_request["signalTypeId"], signal_id]
