from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query, Response

from roomcue.dependencies import AdminRead, Context, ReadAccess
from roomcue.error_responses import describe_errors
from roomcue.errors import build_field_error
from roomcue.offices.models import Office
from roomcue.reports import export
from roomcue.reports.period import MAX_DAY_COUNT, build_period, build_recent_period
from roomcue.reports.schemas import ReportDays, WaitTimeReportResponse
from roomcue.reports.wait_times import compute_wait_times

router = APIRouter(prefix="/reports", tags=["reports"], responses=describe_errors(401, 403, 422))

_START_DATE_QUERY = Query(alias="startDate", description="The first office day.")
_END_DATE_QUERY = Query(
    alias="endDate", description=f"The last office day. A period has at most {MAX_DAY_COUNT} days."
)
_CSV_RESPONSE = {"content": {"text/csv": {"schema": {"type": "string"}}}}


@router.get("/wait-times")
async def get_wait_times(
    read: AdminRead,
    days: ReportDays | None = None,
    start_date: Annotated[date | None, _START_DATE_QUERY] = None,
    end_date: Annotated[date | None, _END_DATE_QUERY] = None,
) -> WaitTimeReportResponse:
    """Takes either `days`, or `startDate` and `endDate`.

    A wait runs from `createdAt` to the first answer. A request that a member cancelled has none.
    """
    time_zone = await _load_time_zone(read)
    if days and not start_date and not end_date:
        period = build_recent_period(days, read.now, time_zone)
    elif start_date and end_date and not days:
        period = build_period(start_date, end_date, time_zone)
    else:
        raise build_field_error("days", "expected either days, or both startDate and endDate")
    return await compute_wait_times(read.session, read.caller.office_id, period, read.now)


@router.get("/requests.csv", response_class=Response, responses={200: _CSV_RESPONSE})
async def export_requests(
    read: AdminRead,
    context: Context,
    start_date: Annotated[date, _START_DATE_QUERY],
    end_date: Annotated[date, _END_DATE_QUERY],
) -> Response:
    """One row for each request of the period, in the office's time zone and without notes."""
    period = build_period(start_date, end_date, await _load_time_zone(read))
    # The export takes a connection of its own. Holding two at a time could exhaust the pool.
    await read.session.close()
    content = await export.export_requests(context.engine, read.caller.office_id, period, read.now)
    file_name = f"roomcue-signals-{start_date}-to-{end_date}.csv"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type="text/csv", headers=headers)


async def _load_time_zone(read: ReadAccess) -> str:
    office = await read.session.get_one(Office, read.caller.office_id)
    return office.time_zone
