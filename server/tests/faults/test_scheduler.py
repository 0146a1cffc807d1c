from datetime import timedelta

import pytest

from roomcue import jobs
from tests.support.harness import wait_until
from tests.support.live_server import run_live_server


@pytest.fixture(autouse=True)
def short_scheduler_intervals(monkeypatch):
    monkeypatch.setattr("roomcue.scheduler.CLOCK_CHECK_INTERVAL_SECONDS", 0.05)
    monkeypatch.setitem(jobs.JOB_INTERVAL_SECONDS, jobs.refresh_due_requests, 0.05)


async def fetch_delivery_health(server):
    response = await server.harness.http_client.get("/health/delivery")
    return response.status_code, response.json().get("message")


async def test_delivery_health_succeeds_without_session(live_server):
    assert await fetch_delivery_health(live_server) == (200, None)


async def test_delivery_health_reports_job_without_recent_success(live_server, monkeypatch):
    monkeypatch.setattr("roomcue.scheduler.MAX_JOB_DELAY_SECONDS", 0)

    status, message = await fetch_delivery_health(live_server)

    assert status == 503
    assert message.endswith("has not succeeded for 0 s")


async def test_delivery_health_reports_clock_that_was_set_back(live_server):
    live_server.harness.clock.advance_time(timedelta(minutes=-10))

    health = await fetch_delivery_health(live_server)

    assert health == (503, "the clock was set back, and is 600 s behind")


async def test_offers_continue_after_system_clock_is_set_back(database_url, office):
    await office.send_request("next")
    async with run_live_server(database_url) as server:
        socket = await server.connect_socket(office.staff)

        # This is APScheduler's state after the system clock has been set back by 10 minutes.
        for job in server.scheduler.get_jobs():
            job.modify(next_run_time=job.next_run_time + timedelta(minutes=10))
        server.harness.clock.advance_time(timedelta(minutes=2))
        request = await socket.wait_for_event("request:updated")

    assert office.second_provider.id in request["recipientIds"]


async def test_job_runs_again_after_frozen_connection(office, proxy, set_deadline, caplog):
    await office.send_request("next")
    set_deadline(1)
    async with run_live_server(proxy.database_url) as server:
        proxy.freeze_all_connections()
        await wait_until(lambda: "Job refresh_due_requests failed" in caplog.text)

        proxy.freezes_new_connections = False
        server.harness.clock.advance_time(timedelta(minutes=2))
        [push] = await wait_until(lambda: server.harness.context.push_gateway.pushes)

    assert str(push.member_id) == office.second_provider.id
