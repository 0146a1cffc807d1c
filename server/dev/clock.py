from datetime import UTC, datetime, timedelta

from roomcue.clock import Clock, get_system_time
from roomcue.context import AppContext
from roomcue.jobs import JOB_INTERVAL_SECONDS


class AdjustableClock:
    """A `Clock` that follows `source` at an adjustable offset."""

    def __init__(self, source: Clock = get_system_time) -> None:
        self._source = source
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return self._source() + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now.astimezone(UTC) - self._source()

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration

    def reset_offset(self) -> None:
        self._offset = timedelta()


async def run_due_jobs(context: AppContext) -> None:
    for job in JOB_INTERVAL_SECONDS:
        await job(context)
