"""Computes a period's figures, and their breakdowns, in one statement."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, and_, cast, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.reports.expressions import (
    DONE_SECONDS,
    IS_UNANSWERED,
    WAIT_SECONDS,
    build_late_condition,
    build_period_condition,
)
from roomcue.reports.period import Period
from roomcue.reports.schemas import WaitTimeReportResponse
from roomcue.requests.models import SignalRequest

# The column that each list of the response is grouped by.
_COLUMN_NAMES_BY_BREAKDOWN = {
    "by_hour": "hour",
    "by_weekday": "weekday",
    "by_signal": "signal_type_id",
    "by_room": "room_id",
    "by_member": "member_id",
}


async def compute_wait_times(
    session: AsyncSession, office_id: UUID, period: Period, now: datetime
) -> WaitTimeReportResponse:
    result = await session.execute(_build_statement(office_id, period, now))
    rows = [dict(row) for row in result.mappings()]
    [total] = (row for row in rows if row["is_total"])
    # A row is NULL in the columns that it is not grouped by. The filter also drops the group of
    # unanswered requests, whose `member_id` is NULL.
    breakdowns = {
        breakdown: [row for row in rows if row[column_name] is not None]
        for breakdown, column_name in _COLUMN_NAMES_BY_BREAKDOWN.items()
    }
    dates = {"start_date": period.start_date, "end_date": period.end_date}
    return WaitTimeReportResponse.model_validate(total | breakdowns | dates)


def _build_statement(office_id: UUID, period: Period, now: datetime) -> Select[*tuple[Any, ...]]:
    """Select one row for each group of each breakdown, and one for the whole period."""
    local_time = func.timezone(period.time_zone, SignalRequest.created_at)
    requests = (
        select(
            cast(func.date_part("hour", local_time), Integer).label("hour"),
            cast(func.date_part("isodow", local_time), Integer).label("weekday"),
            SignalRequest.signal_type_id,
            SignalRequest.room_id,
            SignalRequest.first_answered_by_id.label("member_id"),
            WAIT_SECONDS.label("wait_seconds"),
            DONE_SECONDS.label("done_seconds"),
            build_late_condition(now).label("is_late"),
            IS_UNANSWERED.label("is_unanswered"),
        )
        .where(build_period_condition(office_id, period))
        .cte()
        # Otherwise PostgreSQL evaluates these expressions again for each breakdown.
        .prefix_with("MATERIALIZED")
    )
    columns = requests.columns
    group_columns = [columns[name] for name in _COLUMN_NAMES_BY_BREAKDOWN.values()]
    is_total = and_(*(func.grouping(column) == 1 for column in group_columns))
    return (
        select(
            *group_columns,
            is_total.label("is_total"),
            func.count().label("count"),
            func.count().filter(columns.is_late).label("late_count"),
            func.count().filter(columns.is_unanswered).label("unanswered_count"),
            func.percentile_cont(0.5).within_group(columns.wait_seconds).label("median_seconds"),
            # An interpolated value would not hold for 9 in 10 of the requests.
            func.percentile_disc(0.9).within_group(columns.wait_seconds).label("p90_seconds"),
            func.percentile_cont(0.5)
            .within_group(columns.done_seconds)
            .label("median_done_seconds"),
        )
        .group_by(func.grouping_sets(*group_columns, tuple_()))
        .order_by(columns.hour, columns.weekday, func.count().desc(), *group_columns)
    )
