"""Loads the input of the request rules.

The requests belong to no session, so only `save_changes` stores what the rules do to them. Each
statement is built once, because building one costs about as much as running it.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, func, select
from sqlalchemy.orm import aliased

from roomcue.errors import ApiError, ErrorCode
from roomcue.groups.models import GroupMember
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.models import IS_OPEN, QUEUE_ORDER, RequestEvent, SignalRequest, Target
from roomcue.requests.roster import Roster, RosterMember
from roomcue.taps import Tap

_SELECT_REQUESTS = select(SignalRequest.__table__).where(
    SignalRequest.office_id == bindparam("office_id")
)
_SELECT_OPEN_REQUESTS = _SELECT_REQUESTS.where(IS_OPEN).order_by(*QUEUE_ORDER)

_OTHER_REQUEST = aliased(SignalRequest)
_OTHER_CANDIDATE_IDS = select(_OTHER_REQUEST.candidate_id).where(
    _OTHER_REQUEST.office_id == bindparam("office_id"),
    _OTHER_REQUEST.ended_at.is_(None),
    _OTHER_REQUEST.candidate_id.is_not(None),
    _OTHER_REQUEST.id != bindparam("request_id"),
)
_SELECT_REQUEST = _SELECT_REQUESTS.where(SignalRequest.id == bindparam("request_id")).add_columns(
    func.array(_OTHER_CANDIDATE_IDS.scalar_subquery()).label("other_candidate_ids")
)

_ASSIGNEE_IDS = select(SignalRequest.assignee_id).where(
    SignalRequest.office_id == bindparam("office_id"),
    IS_OPEN,
    SignalRequest.assignee_id.is_not(None),
)
_GROUP_IDS = select(GroupMember.group_id).where(
    GroupMember.group_id == any_(bindparam("group_ids")), GroupMember.member_id == Member.id
)
_SELECT_ROSTER = select(
    Member.id,
    Member.role,
    Member.is_provider,
    Member.available,
    Member.is_signed_in,
    Member.is_connected,
    Member.off_duty_until,
    Member.last_active_at,
    Member.id.in_(_ASSIGNEE_IDS).label("is_assignee"),
    func.array(_GROUP_IDS.scalar_subquery()).label("group_ids"),
).where(Member.office_id == bindparam("office_id"), Member.active)


async def load_request(
    transaction: OfficeTransaction, request_id: UUID
) -> tuple[SignalRequest, list[UUID]]:
    """Return the request, and the candidates of the office's other requests.

    Raise `not_found` if `request_id` is unknown or belongs to another office.
    """
    result = await transaction.connection.execute(
        _SELECT_REQUEST, {"office_id": transaction.office_id, "request_id": request_id}
    )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"id {request_id} is not in requests")
    columns = row._asdict()
    other_candidate_ids = columns.pop("other_candidate_ids")
    return SignalRequest(**columns), other_candidate_ids


async def load_open_requests(
    transaction: OfficeTransaction, *conditions: ColumnElement[bool]
) -> list[SignalRequest]:
    """Load the office's open requests that match `conditions`, in queue order."""
    rows = await transaction.connection.execute(
        _SELECT_OPEN_REQUESTS.where(*conditions), {"office_id": transaction.office_id}
    )
    return [SignalRequest(**row._asdict()) for row in rows]


async def load_roster(transaction: OfficeTransaction, targets: Iterable[Target]) -> Roster:
    """Load the office's active members, with their membership of the groups in `targets`."""
    group_ids = list({target.group_id for target in targets if target.group_id})
    rows = await transaction.connection.execute(
        _SELECT_ROSTER, {"office_id": transaction.office_id, "group_ids": group_ids}
    )
    return Roster({row.id: RosterMember(**row._asdict()) for row in rows})


async def load_later_events(
    transaction: OfficeTransaction, request: SignalRequest, tap: Tap
) -> list[RequestEvent]:
    """Load the request's events that follow `tap`. Usually there are none, and no query runs."""
    if request.last_event_at <= tap.at:
        return []
    events = await transaction.session.scalars(
        select(RequestEvent).filter_by(request_id=request.id)
    )
    return [
        event
        for event in events
        if tap.is_before(Tap(event.tapped_at or event.at, event.session_id), transaction.now)
    ]
