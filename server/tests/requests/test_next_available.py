import asyncio
from datetime import timedelta

import pytest

from roomcue.jobs import refresh_due_requests

for_each_disqualifying_call = pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        pytest.param("PATCH", "/members/me", {"available": False}, id="busy"),
        pytest.param("PATCH", "/members/me", {"offDutyUntil": "2026-01-13"}, id="off duty"),
        pytest.param("POST", "/sign-out", None, id="signed out"),
    ],
)


@pytest.fixture
async def offered_request(harness, office):
    request = await office.send_request("next")
    await harness.take_alerted_ids()
    return request


async def test_provider_with_oldest_activity_is_sole_recipient(harness, office, first_provider):
    request = await office.send_request("next")

    assert request["candidateId"] == first_provider.id
    assert request["recipientIds"] == await harness.take_alerted_ids() == [first_provider.id]


async def test_created_event_names_first_candidate(office, offered_request):
    [event] = (await office.fetch_request(offered_request))["events"]

    assert (event["memberId"], event["subjectMemberId"]) == (
        office.staff.id,
        office.first_provider.id,
    )


async def test_concurrent_signals_go_to_different_providers(
    office, first_provider, second_provider
):
    requests = await asyncio.gather(office.send_request("next"), office.send_request("next"))

    assert {request["candidateId"] for request in requests} == {
        first_provider.id,
        second_provider.id,
    }


@for_each_disqualifying_call
async def test_offer_moves_when_candidate_stops_qualifying(harness, office, method, path, body):
    request = await office.send_request("next")
    await harness.advance_time(seconds=10)

    await office.first_provider.request(method, path, body)

    assert (await office.fetch_request(request))["candidateId"] == office.second_provider.id


@for_each_disqualifying_call
async def test_unavailable_provider_is_skipped(office, first_provider, method, path, body):
    await first_provider.request(method, path, body)

    assert (await office.send_request("next"))["candidateId"] == office.second_provider.id


async def test_provider_with_acknowledged_request_is_skipped(harness, office, acknowledged_request):
    # Gives the second provider the newer `lastActiveAt`, which puts the assignee first in order.
    await harness.advance_time(seconds=1)
    await office.second_provider.apply_transition(await office.send_request("group"), "done")

    assert (await office.send_request("next"))["candidateId"] == office.second_provider.id


async def test_sender_is_not_candidate(office, first_provider, second_provider):
    request = await office.send_request("next", sender=first_provider)

    assert request["candidateId"] == second_provider.id


async def test_finishing_request_moves_provider_to_end_of_order(office, group_request):
    await office.first_provider.apply_transition(group_request, "done")

    assert (await office.send_request("next"))["candidateId"] == office.second_provider.id


async def test_admin_who_is_provider_is_candidate(office, admin):
    await admin.update_member(admin, isProvider=True)

    assert (await office.send_request("next"))["candidateId"] == admin.id


@pytest.mark.parametrize(("seconds", "is_candidate"), [(-1, False), (0, True)])
async def test_off_duty_ends_at_office_midnight(harness, office, seconds, is_candidate):
    await office.first_provider.patch("/members/me", offDutyUntil="2026-01-13")
    await harness.advance_time(hours=14, seconds=seconds)

    request = await office.send_request("next")

    assert (request["candidateId"] == office.first_provider.id) is is_candidate


async def test_no_offer_is_made_before_two_minutes(harness, office, offered_request):
    await harness.advance_time(seconds=119)

    assert await office.fetch_history(offered_request) == ["created"]


async def test_next_candidate_joins_recipients_at_two_minutes(
    harness, office, first_provider, second_provider, offered_request
):
    await harness.advance_time(seconds=120)

    request = await office.fetch_request(offered_request)
    assert request["candidateId"] == second_provider.id
    assert set(request["recipientIds"]) == {first_provider.id, second_provider.id}
    assert await harness.take_alerted_ids() == [second_provider.id]


async def test_request_reaches_all_providers_once_nobody_new_qualifies(
    harness, office, second_provider, offered_request
):
    await second_provider.patch("/members/me", available=False)

    await harness.advance_time(minutes=2)

    assert (await office.fetch_request(offered_request))["candidateId"] is None
    assert await harness.take_alerted_ids() == [second_provider.id]


async def test_fallback_is_recorded_once(harness, office, offered_request):
    for _ in range(4):
        await harness.advance_time(minutes=2)

    assert await office.fetch_history(offered_request) == ["created", "offer", "fallback"]


async def test_provider_who_becomes_free_gets_offer_at_next_step(
    harness, office, first_provider, second_provider
):
    for provider in (first_provider, second_provider):
        await provider.patch("/members/me", available=False)
    request = await office.send_request("next")
    await second_provider.patch("/members/me", available=True)

    await harness.advance_time(minutes=2)

    assert (await office.fetch_request(request))["candidateId"] == second_provider.id
    assert await office.fetch_recipient_ids(request) == {first_provider.id, second_provider.id}


async def test_acknowledged_request_gets_no_further_offer(harness, office, offered_request):
    await office.first_provider.apply_transition(offered_request, "ack")

    await harness.advance_time(minutes=2)

    assert await office.fetch_history(offered_request) == ["created", "ack"]


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "staff"}])
async def test_next_offer_is_immediate_when_candidate_is_removed(office, offered_request, changes):
    await office.admin.update_member(office.first_provider, **changes)

    assert await office.fetch_recipient_ids(offered_request) == {office.second_provider.id}


async def test_release_offers_request_to_next_candidate_at_once(office, offered_request):
    await office.first_provider.apply_transition(offered_request, "ack")

    request = await office.first_provider.apply_transition(offered_request, "release")

    assert request["candidateId"] == office.second_provider.id


async def test_concurrent_job_runs_make_one_offer(harness, office, offered_request):
    harness.clock.advance_time(timedelta(minutes=2))

    await asyncio.gather(*(refresh_due_requests(harness.context) for _ in range(4)))

    assert await office.fetch_history(offered_request) == ["created", "offer"]


async def test_scheduler_makes_due_offer(live_server, second_provider, offered_request):
    socket = await live_server.connect_socket(second_provider)

    live_server.harness.clock.advance_time(timedelta(minutes=2))

    assert (await socket.wait_for_event("request:updated"))["candidateId"] == second_provider.id
