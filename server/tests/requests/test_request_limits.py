from uuid import UUID, uuid4

import pytest
from sqlalchemy import insert, select, update

from roomcue.requests.models import SignalRequest
from tests.support.clients import get_error


def get_limit(response):
    assert get_error(response) == (409, "count_limit")
    return response.json()["limit"], response.json()["resource"]


async def copy_request(harness, request, copy_count):
    statement = select(SignalRequest).filter_by(id=UUID(request["id"]))
    row = (await harness.execute_statement(statement)).one()._asdict()
    copies = [row | {"id": uuid4(), "client_id": uuid4()} for _ in range(copy_count)]
    await harness.execute_statement(insert(SignalRequest), copies)


async def store_transition_ids(harness, id_count):
    client_ids = [uuid4() for _ in range(id_count)]
    await harness.execute_statement(update(SignalRequest).values(transition_client_ids=client_ids))


async def test_office_allows_500_open_requests(harness, office, admin):
    await copy_request(harness, await office.send_request(sender=admin), 498)

    assert (await office.post_request()).status_code == 201
    assert get_limit(await office.post_request()) == (500, "open_requests")


async def test_sender_has_at_most_400_open_requests(harness, office, group_request):
    await copy_request(harness, group_request, 398)

    assert (await office.post_request()).status_code == 201
    assert get_limit(await office.post_request()) == (400, "sender_open_requests")


async def test_sender_at_limit_does_not_block_teammate(harness, office, admin, group_request):
    await copy_request(harness, group_request, 399)

    assert (await office.post_request(sender=admin)).status_code == 201


async def test_ended_request_does_not_count_against_limit(harness, office, group_request):
    await copy_request(harness, group_request, 399)

    await office.staff.apply_transition(group_request, "cancel")

    assert (await office.post_request()).status_code == 201


@pytest.mark.parametrize("fields", [{"queuedSeconds": 86_400}, {"isCancelled": True}])
async def test_sender_has_at_most_400_sends_that_arrive_ended(harness, office, fields):
    await copy_request(harness, await office.send_request(**fields), 398)

    assert (await office.post_request(**fields)).status_code == 201
    assert get_limit(await office.post_request(**fields)) == (400, "unrouted_requests")


async def test_sends_that_arrived_expired_do_not_block_new_send(harness, office):
    await copy_request(harness, await office.send_request(queuedSeconds=86_400), 399)

    assert (await office.post_request()).status_code == 201


async def test_sends_that_arrived_expired_count_for_24_hours(harness, office):
    await copy_request(harness, await office.send_request(queuedSeconds=86_400), 399)

    await harness.advance_time(hours=24)

    assert (await office.post_request(queuedSeconds=86_400)).status_code == 201


async def test_snapshot_of_5000_requests_keeps_open_ones(harness, office, group_request):
    await copy_request(harness, await office.send_request(isCancelled=True), 5000)

    requests = (await office.fetch_queue())["requests"]

    assert (len(requests), requests[0]["id"]) == (5000, group_request["id"])


async def test_request_stores_at_most_200_transition_ids(harness, group_request, first_provider):
    await store_transition_ids(harness, 199)
    await first_provider.apply_transition(group_request, "ack")

    response = await first_provider.post_transition(group_request, "ack")

    assert get_limit(response) == (200, "transitions")


@pytest.mark.parametrize(("actor", "action"), [("first_provider", "done"), ("staff", "cancel")])
async def test_request_at_transition_limit_can_end(harness, office, group_request, actor, action):
    await store_transition_ids(harness, 200)

    response = await getattr(office, actor).post_transition(group_request, action)

    assert response.status_code == 200
