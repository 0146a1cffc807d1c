from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Float, Integer, case, cast, extract, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.clock import get_day_start, get_local_date
from roomcue.offices.models import Office
from roomcue.reports.schemas import WaitTimeReportResponse
from roomcue.requests.models import IS_OPEN, SignalRequest


async def compute_wait_times(
    session: AsyncSession, office_id: UUID, day_count: int, now: datetime
) -> WaitTimeReportResponse:
    time_zone = (await session.get_one(Office, office_id)).time_zone
    first_day = get_local_date(now, time_zone) - timedelta(days=day_count - 1)
    start_time = get_day_start(first_day, time_zone)

    hour = extract("hour", func.timezone(time_zone, SignalRequest.created_at))
    wait_seconds = extract("epoch", SignalRequest.first_answered_at - SignalRequest.created_at)
    waits = (
        select(
            cast(hour, Integer).label("hour"),
            SignalRequest.signal_type_id,
            SignalRequest.room_id,
            case((SignalRequest.status != "cancelled", cast(wait_seconds, Float))).label("seconds"),
        )
        .where(
            SignalRequest.office_id == office_id,
            SignalRequest.created_at >= start_time,
            # Follows from the previous condition, and lets the query use the snapshot's index.
            IS_OPEN | (SignalRequest.ended_at >= start_time),
        )
        .subquery()
    )
    dimensions = (waits.c.hour, waits.c.signal_type_id, waits.c.room_id)
    result = await session.execute(
        select(
            *dimensions,
            func.count().label("count"),
            func.percentile_cont(0.5).within_group(waits.c.seconds).label("median_seconds"),
            func.percentile_cont(0.9).within_group(waits.c.seconds).label("p90_seconds"),
        )
        .group_by(func.grouping_sets(*dimensions, tuple_()))
        .order_by(waits.c.hour, func.count().desc(), waits.c.signal_type_id, waits.c.room_id)
    )
    rows = [dict(row) for row in result.mappings()]
    # A row has the one dimension that it is grouped by, and the total has none.
    [total] = (row for row in rows if all(row[column.name] is None for column in dimensions))
    return WaitTimeReportResponse(
        **total,
        by_hour=[row for row in rows if row["hour"] is not None],
        by_signal=[row for row in rows if row["signal_type_id"] is not None],
        by_room=[row for row in rows if row["room_id"] is not None],
    )
