from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from roomcue.requests.models import SignalRequest
from tests.support.clients import get_field_error


async def finish_request(harness, office, wait_seconds, **fields):
    request = await office.send_request(**fields)
    harness.clock.advance_time(timedelta(seconds=wait_seconds))
    await office.first_provider.apply_transition(request, "done")


async def finish_request_at(harness, office, sent_at, wait_seconds, **fields):
    harness.clock.set_time(datetime.fromisoformat(sent_at))
    await finish_request(harness, office, wait_seconds, **fields)


async def send_timed_request(office):
    signal = await office.create_signal("Dilating", alertDelayMinutes=20)
    return await office.send_request(signalTypeId=signal["id"])


async def fetch_report(office, query="days=1"):
    return await office.admin.fetch_json(f"/reports/wait-times?{query}")


def get_medians(rows, key):
    return [(row[key], row["count"], row["medianSeconds"]) for row in rows]


@pytest.fixture
async def march_report(harness):
    """Chicago moves from UTC-6 to UTC-5 on Sunday, 8 March 2026."""
    harness.clock.set_time(datetime.fromisoformat("2026-02-28T00:00Z"))
    office = await harness.create_office()
    await finish_request_at(harness, office, "2026-02-28T23:59:00-06:00", 1)
    await finish_request_at(harness, office, "2026-03-01T00:00:00-06:00", 10)
    await finish_request_at(harness, office, "2026-03-07T09:30:00-06:00", 60)
    await finish_request_at(harness, office, "2026-03-08T09:30:00-05:00", 720)
    await finish_request_at(harness, office, "2026-03-31T23:59:00-05:00", 20)
    await finish_request_at(harness, office, "2026-04-01T00:00:00-05:00", 1)
    # The admin's first session has expired by now.
    office.admin = await harness.add_device(office.admin)
    return await fetch_report(office, "startDate=2026-03-01&endDate=2026-03-31")


async def test_month_with_daylight_saving_change_ends_at_office_midnight(march_report):
    assert {name: value for name, value in march_report.items() if not name.startswith("by")} == {
        "startDate": "2026-03-01",
        "endDate": "2026-03-31",
        "count": 4,
        "lateCount": 1,
        "unansweredCount": 0,
        "medianSeconds": 40,
        "p90Seconds": 720,
        "medianDoneSeconds": 40,
    }


async def test_hours_follow_office_clock_across_daylight_saving_change(march_report):
    assert get_medians(march_report["byHour"], "hour") == [(0, 1, 10), (9, 2, 390), (23, 1, 20)]


async def test_weekdays_are_office_days_from_monday(march_report):
    rows = march_report["byWeekday"]

    assert get_medians(rows, "weekday") == [(2, 1, 20), (6, 1, 60), (7, 2, 365)]


async def test_rooms_are_listed_busiest_first(harness, office):
    bay = await office.admin.create_item("/rooms", name="Bay")
    await finish_request(harness, office, 10)
    await finish_request(harness, office, 20, roomId=bay["id"])
    await finish_request(harness, office, 40, roomId=bay["id"])

    rows = (await fetch_report(office))["byRoom"]

    assert get_medians(rows, "roomId") == [(bay["id"], 2, 30), (office.room["id"], 1, 10)]


async def test_breakdown_row_has_every_figure(harness, office):
    await finish_request(harness, office, 600)

    assert (await fetch_report(office))["bySignal"] == [
        {
            "signalTypeId": office.signal_ids["Patient seated"],
            "count": 1,
            "lateCount": 1,
            "unansweredCount": 0,
            "medianSeconds": 600,
            "p90Seconds": 600,
            "medianDoneSeconds": 600,
        }
    ]


async def test_report_without_requests_has_no_times(office):
    assert await fetch_report(office, "days=30") == {
        "startDate": "2025-12-14",
        "endDate": "2026-01-12",
        "count": 0,
        "lateCount": 0,
        "unansweredCount": 0,
        "medianSeconds": None,
        "p90Seconds": None,
        "medianDoneSeconds": None,
        "byHour": [],
        "byWeekday": [],
        "bySignal": [],
        "byRoom": [],
        "byMember": [],
    }


async def test_report_excludes_other_offices(office, other_office):
    await other_office.send_request()

    assert (await fetch_report(office))["count"] == 0


async def test_p90_is_an_actual_wait(harness, office):
    for wait_seconds in (30, 60, 90, 120, 600):
        await finish_request(harness, office, wait_seconds)

    assert (await fetch_report(office))["p90Seconds"] == 600


async def test_answered_request_keeps_its_wait_after_expiry(harness, office, group_request):
    await harness.advance_time(seconds=90)
    await office.first_provider.apply_transition(group_request, "ack")

    await harness.advance_time(hours=12)

    assert (await office.fetch_request(group_request))["status"] == "cancelled"
    report = await fetch_report(office)
    assert (report["medianSeconds"], report["unansweredCount"]) == (90, 0)


async def test_cancelled_request_is_counted_without_its_time(office, admin, acknowledged_request):
    await admin.apply_transition(acknowledged_request, "release")
    await admin.apply_transition(acknowledged_request, "cancel")

    report = await fetch_report(office)

    assert (report["count"], report["medianSeconds"]) == (1, None)


async def test_wait_belongs_to_first_answer(harness, office, first_provider, group_request):
    await harness.advance_time(seconds=30)
    await first_provider.apply_transition(group_request, "ack")
    await first_provider.apply_transition(group_request, "release")
    await harness.advance_time(seconds=30)
    await office.second_provider.apply_transition(group_request, "done")

    rows = (await fetch_report(office))["byMember"]

    assert get_medians(rows, "memberId") == [(first_provider.id, 1, 30)]


async def test_time_until_done_includes_the_wait(harness, office, first_provider, group_request):
    await harness.advance_time(seconds=30)
    await first_provider.apply_transition(group_request, "ack")
    await harness.advance_time(seconds=270)
    await first_provider.apply_transition(group_request, "done")

    assert (await fetch_report(office))["medianDoneSeconds"] == 300


async def test_wait_is_never_negative(harness, office, acknowledged_request):
    earlier_time = SignalRequest.created_at - timedelta(seconds=5)
    await harness.execute_statement(update(SignalRequest).values(first_answered_at=earlier_time))

    assert (await fetch_report(office))["medianSeconds"] == 0


@pytest.mark.parametrize(("wait_seconds", "expected_count"), [(119, 0), (120, 1)])
async def test_lateness_follows_the_signal(harness, office, wait_seconds, expected_count):
    signal = await office.create_signal(lateAfterMinutes=2)

    await finish_request(harness, office, wait_seconds, signalTypeId=signal["id"])

    assert (await fetch_report(office))["lateCount"] == expected_count


async def test_changing_late_after_does_not_change_past_requests(harness, office, admin):
    await finish_request(harness, office, 300)

    await admin.patch(f"/signals/{office.signal_ids['Patient seated']}", lateAfterMinutes=1)

    assert (await fetch_report(office))["lateCount"] == 0


@pytest.mark.parametrize(
    ("age_minutes", "expected_counts"), [(9, (0, 0)), (10, (1, 0)), (12 * 60, (1, 1))]
)
async def test_waiting_request_becomes_late_and_then_unanswered(
    harness, office, group_request, age_minutes, expected_counts
):
    await harness.advance_time(minutes=age_minutes)

    report = await fetch_report(office)

    assert (report["lateCount"], report["unansweredCount"]) == expected_counts


async def test_timer_is_not_part_of_the_wait(harness, office):
    request = await send_timed_request(office)
    await harness.advance_time(minutes=21)

    await office.first_provider.apply_transition(request, "ack")

    assert (await fetch_report(office))["medianSeconds"] == 60


@pytest.mark.parametrize(("wait_seconds", "expected_count"), [(3, 0), (59, 0), (60, 1)])
async def test_cancelled_request_is_unanswered_only_after_one_minute(
    harness, office, group_request, wait_seconds, expected_count
):
    await harness.advance_time(seconds=wait_seconds)

    await office.staff.apply_transition(group_request, "cancel")

    assert (await fetch_report(office))["unansweredCount"] == expected_count


async def test_cancelled_timer_is_not_unanswered(office):
    await office.staff.apply_transition(await send_timed_request(office), "cancel")

    assert (await fetch_report(office))["unansweredCount"] == 0


async def test_period_of_92_days_is_accepted(admin):
    response = await admin.get("/reports/wait-times?startDate=2025-10-01&endDate=2025-12-31")

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["wait-times", "requests.csv"])
async def test_error_for_long_period_names_the_range(admin, path):
    response = await admin.get(f"/reports/{path}?startDate=2025-10-01&endDate=2026-01-01")

    assert response.json()["message"] == "endDate: the period has 93 days; expected 1 to 92"


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ("", "days"),
        ("days=365", "days"),
        ("startDate=2026-01-01", "days"),
        ("days=7&startDate=2026-01-01&endDate=2026-01-07", "days"),
        ("startDate=2026-01-02&endDate=2026-01-01", "endDate"),
        ("startDate=2026-02-30&endDate=2026-03-01", "startDate"),
        ("startDate=9999-12-31&endDate=9999-12-31", "startDate"),
    ],
)
async def test_invalid_period_is_rejected(admin, query, expected_field):
    response = await admin.get(f"/reports/wait-times?{query}")

    assert get_field_error(response) == (422, "invalid_field", expected_field)
