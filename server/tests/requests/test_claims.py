import asyncio

import pytest

from tests.support.clients import get_error


async def test_claim_addresses_and_acknowledges_request(office, second_provider):
    request = await second_provider.apply_transition(await office.send_request(), "claim")

    assert (request["status"], request["assigneeId"]) == ("acknowledged", second_provider.id)
    assert [request["targetMemberId"]] == request["recipientIds"] == [second_provider.id]


async def test_claim_is_recorded_before_its_acknowledgement(office, second_provider):
    request = await second_provider.apply_transition(await office.send_request(), "claim")

    assert await office.fetch_history(request) == ["created", "claim", "ack"]


async def test_claim_by_recipient_only_acknowledges(office, group_request):
    await office.second_provider.apply_transition(group_request, "claim")

    assert await office.fetch_history(group_request) == ["created", "ack"]


@pytest.mark.parametrize("actor", ["staff", "admin"])
async def test_only_provider_claims(office, group_request, actor):
    response = await getattr(office, actor).post_transition(group_request, "claim")

    assert get_error(response) == (403, "forbidden")


async def test_claim_and_concurrent_acknowledgement_have_one_winner(office):
    request = await office.send_request()

    responses = await asyncio.gather(
        office.first_provider.post_transition(request, "ack"),
        office.second_provider.post_transition(request, "claim"),
    )

    assert {get_error(response) for response in responses} == {
        (200, None),
        (409, "already_assigned"),
    }
