"""The SQL definition of each figure of one request, shared by the report and the export."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, and_, case, func

from roomcue.reports.period import Period
from roomcue.requests.models import IS_OPEN, SignalRequest
from roomcue.signals.models import MAX_ALERT_DELAY_MINUTES


def _build_seconds_until(end_time: SQLColumnExpression[datetime | None]) -> ColumnElement[float]:
    """The seconds from `created_at` to `end_time`: at least 0, and NULL if `end_time` is NULL."""
    seconds = func.date_part("epoch", end_time - SignalRequest.created_at, type_=Float)
    return case((end_time < SignalRequest.created_at, 0.0), else_=seconds)


# NULL for a request that a member cancelled. An expired request has no `cancelled_by_id`.
WAIT_SECONDS = case(
    (SignalRequest.cancelled_by_id.is_(None), _build_seconds_until(SignalRequest.first_answered_at))
)

DONE_SECONDS = _build_seconds_until(SignalRequest.done_at)

# A request that was cancelled sooner was sent by mistake, or is a timer that never entered the
# queue. Its recipients had no time to answer.
MIN_UNANSWERED_WAIT = timedelta(minutes=1)

IS_UNANSWERED = and_(
    ~IS_OPEN,
    SignalRequest.first_answered_at.is_(None),
    SignalRequest.ended_at >= SignalRequest.created_at + MIN_UNANSWERED_WAIT,
)


def build_late_condition(now: datetime) -> ColumnElement[bool]:
    """Match the requests that were still waiting for their first answer at `late_at`."""
    wait_end_time = func.coalesce(SignalRequest.first_answered_at, SignalRequest.ended_at, now)
    return wait_end_time >= SignalRequest.late_at


def build_period_condition(office_id: UUID, period: Period) -> ColumnElement[bool]:
    """Match the office's requests whose `created_at` is in `period`."""
    earliest_end_time = period.start_time - timedelta(minutes=MAX_ALERT_DELAY_MINUTES)
    return and_(
        SignalRequest.office_id == office_id,
        SignalRequest.created_at >= period.start_time,
        SignalRequest.created_at < period.end_time,
        # Excludes no further row, but lets PostgreSQL use the index on (office_id, ended_at).
        IS_OPEN | (SignalRequest.ended_at >= earliest_end_time),
    )
