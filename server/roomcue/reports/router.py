from fastapi import APIRouter

from roomcue.dependencies import AdminRead
from roomcue.error_responses import describe_errors
from roomcue.reports.schemas import ReportDays, WaitTimeReportResponse
from roomcue.reports.service import compute_wait_times

router = APIRouter(prefix="/reports", tags=["reports"], responses=describe_errors(401, 403, 422))


@router.get("/wait-times")
async def get_wait_times(days: ReportDays, read: AdminRead) -> WaitTimeReportResponse:
    """The time from sending to the first answer. Cancelled requests are left out of the times."""
    return await compute_wait_times(read.session, read.caller.office_id, days, read.now)
