"""Runs the jobs of `roomcue.jobs` on APScheduler, and reports whether they are on time."""

import asyncio
import logging
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from roomcue.background import run_task
from roomcue.context import AppContext
from roomcue.database import DATABASE_UNAVAILABLE_ERRORS, describe_database_error
from roomcue.deadline import enforce_deadline
from roomcue.jobs import JOB_INTERVAL_SECONDS, Job

logger = logging.getLogger(__name__)

# `find_problem` reports a job, or due work, that is later than this.
MAX_JOB_DELAY_SECONDS = 10
CLOCK_CHECK_INTERVAL_SECONDS = 1


class JobScheduler:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self.scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        # The `time.monotonic()` of each job's last successful run.
        self._success_times: dict[Job, float] = {}
        self._failing_jobs: set[Job] = set()
        self._latest_clock_time = context.clock()

    @asynccontextmanager
    async def run_jobs(self) -> AsyncIterator[None]:
        for job, seconds in JOB_INTERVAL_SECONDS.items():
            self._success_times[job] = time.monotonic()
            self.scheduler.add_job(
                self._run_job, "interval", [job], name=job.__name__, seconds=seconds
            )
        self.scheduler.start()
        try:
            async with run_task(self._monitor_clock()):
                yield
        finally:
            self.scheduler.shutdown(wait=False)

    def find_problem(self) -> str | None:
        """Return the reason why offers and other due work are late, or None."""
        clock_lag = self._latest_clock_time - self._context.clock()
        if clock_lag > timedelta(seconds=MAX_JOB_DELAY_SECONDS):
            return f"the clock was set back, and is {clock_lag.total_seconds():.0f} s behind"
        for job, success_time in self._success_times.items():
            # Delivery depends on the jobs that run every second. The others delete old data.
            is_delivery_job = JOB_INTERVAL_SECONDS[job] <= 1
            if is_delivery_job and time.monotonic() - success_time > MAX_JOB_DELAY_SECONDS:
                return f"job {job.__name__} has not succeeded for {MAX_JOB_DELAY_SECONDS:g} s"
        return None

    async def _run_job(self, job: Job) -> None:
        try:
            async with enforce_deadline():
                await job(self._context)
        except asyncio.CancelledError:
            # APScheduler would log the cancellation as a failure.
            logger.debug("Job %s was cancelled by the shutdown", job.__name__)
        except DATABASE_UNAVAILABLE_ERRORS as error:
            if job not in self._failing_jobs:
                logger.warning("Job %s failed: %s", job.__name__, describe_database_error(error))
            self._failing_jobs.add(job)
        else:
            self._failing_jobs.discard(job)
            self._success_times[job] = time.monotonic()

    async def _monitor_clock(self) -> None:
        """Reschedule the jobs when the system clock is set back, which would suspend them."""
        while True:
            await asyncio.sleep(CLOCK_CHECK_INTERVAL_SECONDS)
            self._latest_clock_time = max(self._latest_clock_time, self._context.clock())
            # APScheduler reads the system clock, not the injected one.
            system_time = datetime.now(UTC)
            for scheduled_job in self.scheduler.get_jobs():
                if scheduled_job.next_run_time > system_time + scheduled_job.trigger.interval:
                    logger.warning("The clock was set back: rescheduling %s", scheduled_job.name)
                    scheduled_job.modify(next_run_time=system_time)
