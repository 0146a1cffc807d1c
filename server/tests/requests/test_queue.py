import asyncio
from datetime import datetime

import pytest
from sqlalchemy import update

from roomcue.offices.models import Office


def get_ids(requests):
    return [request["id"] for request in requests]


async def test_snapshot_orders_by_urgency_then_wait_with_ended_requests_last(office):
    urgent_id = office.signal_ids["Urgent"]
    ended = await office.send_request(signalTypeId=urgent_id, queuedSeconds=900)
    await office.staff.apply_transition(ended, "cancel")
    newer = await office.send_request(queuedSeconds=60)
    older = await office.send_request(queuedSeconds=300)
    urgent = await office.send_request(signalTypeId=urgent_id)

    queue = await office.fetch_queue()

    assert get_ids(queue["requests"]) == get_ids([urgent, older, newer, ended])


async def test_queue_reports_server_time(office):
    assert (await office.fetch_queue())["serverTime"] == "2026-01-12T16:00:00Z"


@pytest.mark.parametrize(
    ("local_time", "request_count"),
    [("2026-01-12T16:10", 1), ("2026-01-12T23:59:59", 1), ("2026-01-13T00:00", 0)],
)
async def test_ended_request_stays_in_snapshot_until_office_midnight(
    harness, local_time, request_count
):
    office = await harness.create_office(time_zone="America/Los_Angeles")
    harness.clock.set_time(datetime.fromisoformat("2026-01-12T15:50-08:00"))
    await office.first_provider.apply_transition(await office.send_request(), "done")

    harness.clock.set_time(datetime.fromisoformat(f"{local_time}-08:00"))

    assert len((await office.fetch_queue())["requests"]) == request_count


async def test_cursor_fetch_returns_only_later_changes(office, group_request):
    cursor = (await office.fetch_queue())["cursor"]
    later_request = await office.send_request()

    queue = await office.fetch_queue(cursor)

    assert (queue["isSnapshot"], queue["requests"]) == (False, [later_request])


@pytest.mark.parametrize(
    ("lag", "is_snapshot"), [(0, False), (2000, False), (2001, True), (-1, True)]
)
async def test_cursor_too_far_behind_or_ahead_gets_snapshot(harness, office, lag, is_snapshot):
    cursor = (await office.fetch_queue())["cursor"]

    await harness.execute_statement(update(Office).values(version=Office.version + lag))

    assert (await office.fetch_queue(cursor))["isSnapshot"] is is_snapshot


@pytest.mark.parametrize("cursor", ["undefined", "3", "a.b", "%00", "a." + "9" * 5000], ids=len)
async def test_malformed_cursor_gets_snapshot(office, cursor):
    assert (await office.fetch_queue(cursor))["isSnapshot"] is True


async def test_cursor_fetches_during_concurrent_writes_miss_nothing(office):
    async def run_request():
        await office.first_provider.apply_transition(await office.send_request(), "ack")

    cached_requests, cursor, is_last_fetch = {}, "", False
    writes = asyncio.gather(*(run_request() for _ in range(40)))
    while not is_last_fetch:
        is_last_fetch = writes.done()
        queue = await office.fetch_queue(cursor)
        cursor = queue["cursor"]
        cached_requests |= {request["id"]: request for request in queue["requests"]}
    await writes

    fresh_requests = (await office.fetch_queue())["requests"]
    assert cached_requests == {request["id"]: request for request in fresh_requests}
