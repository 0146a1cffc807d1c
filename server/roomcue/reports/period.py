"""The office days that a report covers."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from roomcue.clock import get_day_start, get_local_date
from roomcue.errors import build_field_error

MAX_DAY_COUNT = 92
# Keeps the period's bounds within the range of `datetime` in every time zone.
_MIN_YEAR, _MAX_YEAR = 2000, 2999


@dataclass(frozen=True)
class Period:
    start_date: date
    # Inclusive.
    end_date: date
    time_zone: str

    @property
    def start_time(self) -> datetime:
        return get_day_start(self.start_date, self.time_zone)

    @property
    def end_time(self) -> datetime:
        """The first instant after the period."""
        return get_day_start(self.end_date + timedelta(days=1), self.time_zone)


def build_recent_period(day_count: int, now: datetime, time_zone: str) -> Period:
    """Return the last `day_count` days, today included."""
    today = get_local_date(now, time_zone)
    return Period(today - timedelta(days=day_count - 1), today, time_zone)


def build_period(start_date: date, end_date: date, time_zone: str) -> Period:
    """Raise `invalid_field` unless the dates span 1 to `MAX_DAY_COUNT` days."""
    for field, value in (("startDate", start_date), ("endDate", end_date)):
        if not _MIN_YEAR <= value.year <= _MAX_YEAR:
            raise build_field_error(field, f"expected a year from {_MIN_YEAR} to {_MAX_YEAR}")
    if end_date < start_date:
        raise build_field_error("endDate", f"{end_date} is before startDate {start_date}")
    day_count = (end_date - start_date).days + 1
    if day_count > MAX_DAY_COUNT:
        reason = f"the period has {day_count} days; expected 1 to {MAX_DAY_COUNT}"
        raise build_field_error("endDate", reason)
    return Period(start_date, end_date, time_zone)
