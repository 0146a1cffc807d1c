"""Next-available requests whose candidate, the first provider, cannot come."""

import pytest


async def fetch_candidate_id(office, request):
    return (await office.fetch_request(request))["candidateId"]


@pytest.fixture
async def unreachable_offer(harness, office):
    await harness.disconnect_member(office.first_provider)
    request = await office.send_request("next")
    await harness.take_alerted_ids()
    return request


async def test_first_offer_ignores_connection(unreachable_offer, first_provider):
    assert unreachable_offer["candidateId"] == first_provider.id


async def test_connected_provider_is_alerted_after_two_seconds(harness, office, unreachable_offer):
    await harness.advance_time(seconds=2)

    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_skipped_candidate_stays_recipient(harness, office, unreachable_offer):
    await harness.advance_time(seconds=2)

    expected_ids = {office.first_provider.id, office.second_provider.id}
    assert await office.fetch_recipient_ids(unreachable_offer) == expected_ids


async def test_early_offer_skips_other_disconnected_provider(harness, office, unreachable_offer):
    # The admin has been idle for longer than the second provider.
    await office.admin.update_member(office.admin, isProvider=True)
    await harness.disconnect_member(office.admin)

    await harness.advance_time(seconds=2)

    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_candidate_who_connects_in_time_keeps_offer(harness, office, unreachable_offer):
    await harness.connect_member(office.first_provider)

    await harness.advance_time(seconds=119)

    assert await office.fetch_history(unreachable_offer) == ["created"]


async def test_request_falls_back_if_reachable_providers_are_busy(
    harness, office, unreachable_offer
):
    await office.second_provider.update_status(available=False)

    await harness.advance_time(seconds=2)

    assert (await office.fetch_request(unreachable_offer))["fallbackReason"] == "no_candidate"
    assert await harness.take_alerted_ids() == [office.second_provider.id]


@pytest.mark.parametrize(("seconds", "history"), [(119, ["created"]), (120, ["created", "offer"])])
async def test_two_minutes_apply_if_no_provider_is_reachable(
    harness, office, unreachable_offer, seconds, history
):
    await harness.disconnect_member(office.second_provider)

    await harness.advance_time(seconds=seconds)

    assert await office.fetch_history(unreachable_offer) == history


async def test_provider_who_connects_gets_offer_at_once(harness, office, unreachable_offer):
    await harness.disconnect_member(office.second_provider)
    await harness.advance_time(seconds=30)

    await harness.connect_member(office.second_provider)

    assert await fetch_candidate_id(office, unreachable_offer) == office.second_provider.id


async def test_offer_moves_when_candidate_takes_other_request(harness, office, group_request):
    request = await office.send_request("next")
    await harness.advance_time(seconds=10)

    await office.first_provider.apply_transition(group_request, "ack")

    assert await fetch_candidate_id(office, request) == office.second_provider.id
