from datetime import datetime, timedelta

import pytest

from tests.support.clients import get_field_error


async def answer_request(harness, office, sent_at, wait_seconds, **fields):
    harness.clock.set_time(datetime.fromisoformat(sent_at) + timedelta(seconds=wait_seconds))
    request = await office.send_request(queuedSeconds=wait_seconds, **fields)
    await office.first_provider.apply_transition(request, "done")


async def fetch_report(office, day_count=1):
    return await office.admin.fetch_json(f"/reports/wait-times?days={day_count}")


async def test_report_uses_office_hours_across_daylight_saving_change(harness):
    # Chicago moves from UTC-6 to UTC-5 on 8 March 2026.
    harness.clock.set_time(datetime.fromisoformat("2026-03-01T00:00Z"))
    office = await harness.create_office()
    seated_id, urgent_id = office.signal_ids["Patient seated"], office.signal_ids["Urgent"]
    bay_id = (await office.admin.create_item("/rooms", name="Bay"))["id"]
    await answer_request(harness, office, "2026-03-03T05:59:59Z", 999)
    await answer_request(harness, office, "2026-03-03T06:00Z", 10)
    await answer_request(harness, office, "2026-03-07T15:30Z", 60)
    await answer_request(harness, office, "2026-03-09T14:30Z", 120, roomId=bay_id)
    await answer_request(harness, office, "2026-03-09T15:30Z", 20, signalTypeId=urgent_id)

    report = await fetch_report(office, 7)

    assert report == {
        "count": 4,
        "medianSeconds": 40,
        "p90Seconds": pytest.approx(102),
        "byHour": [
            {"hour": 0, "count": 1, "medianSeconds": 10},
            {"hour": 9, "count": 2, "medianSeconds": 90},
            {"hour": 10, "count": 1, "medianSeconds": 20},
        ],
        "bySignal": [
            {"signalTypeId": seated_id, "count": 3, "medianSeconds": 60},
            {"signalTypeId": urgent_id, "count": 1, "medianSeconds": 20},
        ],
        "byRoom": [
            {"roomId": office.room["id"], "count": 3, "medianSeconds": 20},
            {"roomId": bay_id, "count": 1, "medianSeconds": 120},
        ],
    }


async def test_report_without_requests_has_no_times(office):
    assert await fetch_report(office, 30) == {
        "count": 0,
        "medianSeconds": None,
        "p90Seconds": None,
        "byHour": [],
        "bySignal": [],
        "byRoom": [],
    }


async def test_cancelled_request_is_counted_without_its_time(office, admin, acknowledged_request):
    await admin.apply_transition(acknowledged_request, "release")
    await admin.apply_transition(acknowledged_request, "cancel")

    report = await fetch_report(office)

    assert (report["count"], report["medianSeconds"]) == (1, None)


async def test_wait_ends_at_first_answer(harness, office, first_provider, group_request):
    for action in ("ack", "release", "ack"):
        await harness.advance_time(seconds=30)
        await first_provider.apply_transition(group_request, action)

    assert (await fetch_report(office))["medianSeconds"] == 30


async def test_unsupported_period_is_named(admin):
    response = await admin.get("/reports/wait-times?days=365")

    assert get_field_error(response) == (422, "invalid_field", "days")
