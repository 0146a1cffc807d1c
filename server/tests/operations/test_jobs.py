import pytest
from sqlalchemy import select

from roomcue import jobs
from roomcue.auth.models import OneTimeCode
from roomcue.requests.service import reroute_open_requests


@pytest.mark.parametrize(("seconds", "status"), [(-1, "acknowledged"), (0, "cancelled")])
async def test_open_request_expires_after_twelve_hours(
    harness, office, acknowledged_request, seconds, status
):
    await harness.advance_time(hours=12, seconds=seconds)

    request = await office.fetch_request(acknowledged_request)

    assert (request["status"], request["cancelledById"]) == (status, None)


@pytest.mark.parametrize(("seconds", "note"), [(-1, "Bring the chart"), (0, None)])
async def test_note_is_erased_thirty_days_after_request_ends(harness, office, seconds, note):
    request = await office.send_request(note="Bring the chart", queuedSeconds=3600)
    await office.first_provider.apply_transition(request, "done")
    await harness.advance_time(days=15)
    # Renews the admin's session, which would otherwise expire after 30 days.
    await office.admin.get("/office")

    await harness.advance_time(days=15, seconds=seconds)

    assert (await office.fetch_request(request))["note"] == note


@pytest.mark.parametrize(("seconds", "row_count"), [(-1, 1), (0, 0)])
async def test_code_is_deleted_after_one_day(harness, staff, seconds, row_count):
    await harness.request_code(staff.email)

    await harness.advance_time(days=1, seconds=seconds)

    assert len((await harness.execute_statement(select(OneTimeCode))).all()) == row_count


async def test_failure_in_one_office_does_not_stop_job(harness, office, other_office, monkeypatch):
    pending_errors = [RuntimeError("injected failure")]

    async def fail_first_call(*arguments):
        if pending_errors:
            raise pending_errors.pop()
        await reroute_open_requests(*arguments)

    monkeypatch.setattr(jobs, "reroute_open_requests", fail_first_call)
    request = await office.send_request()
    other_request = await other_office.send_request()

    await harness.advance_time(hours=12)

    assert {
        (await office.fetch_request(request))["status"],
        (await other_office.fetch_request(other_request))["status"],
    } == {"waiting", "cancelled"}
