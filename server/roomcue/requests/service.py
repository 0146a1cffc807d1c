"""Changes to stored requests."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from roomcue.auth.caller import Caller
from roomcue.errors import ApiError, ErrorCode
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests import transitions
from roomcue.requests.change import RequestChange
from roomcue.requests.models import IS_OPEN, QUEUE_ORDER, Action, SignalRequest
from roomcue.requests.persistence import load_roster, save_changes
from roomcue.requests.schemas import TransitionCreate


async def apply_transition(
    transaction: OfficeTransaction, caller: Caller, request_id: UUID, body: TransitionCreate
) -> SignalRequest:
    request = await SignalRequest.get_in_office(transaction.session, caller.office_id, request_id)
    if body.client_id in request.transition_client_ids:
        return request
    decision = transitions.decide_transition(
        request, body.action, caller.member_id, is_admin=caller.is_admin
    )
    if isinstance(decision, ErrorCode):
        raise await _build_refusal(transaction, request, body.action, decision)
    request.transition_client_ids = [*request.transition_client_ids, body.client_id]
    if decision == "repeat":
        return request

    change = RequestChange(request, transaction.now)
    match body.action:
        case "ack":
            transitions.acknowledge_request(change, caller.member_id)
        case "done":
            transitions.finish_request(change, caller.member_id)
        case "cancel":
            transitions.cancel_request(change, caller.member_id)
        case "release":
            roster = await load_roster(transaction, [request])
            transitions.release_request(change, roster, caller.member_id)
    await save_changes(transaction, [change])
    return request


async def record_receipt(transaction: OfficeTransaction, caller: Caller, request_id: UUID) -> None:
    """Set `delivered_at` on a recipient's first receipt, and ignore every other receipt."""
    request = await SignalRequest.get_in_office(transaction.session, caller.office_id, request_id)
    # The sender's own devices prove no delivery to a teammate.
    confirming_ids = set(request.recipient_ids) - {request.sender_id} or request.recipient_ids
    if request.delivered_at is None and caller.member_id in confirming_ids:
        request.delivered_at = transaction.now
        await save_changes(transaction, [RequestChange(request, transaction.now, is_modified=True)])


async def reroute_open_requests(
    transaction: OfficeTransaction, *conditions: ColumnElement[bool]
) -> None:
    """Refresh the office's open requests that match `conditions`, the most urgent first."""
    statement = select(SignalRequest).where(
        SignalRequest.office_id == transaction.office_id, IS_OPEN, *conditions
    )
    requests = (await transaction.session.scalars(statement.order_by(*QUEUE_ORDER))).all()
    if not requests:
        return
    roster = await load_roster(transaction, requests)
    changes = [RequestChange(request, transaction.now) for request in requests]
    for change in changes:
        transitions.refresh_request(change, roster)
    await save_changes(transaction, changes)


async def _build_refusal(
    transaction: OfficeTransaction, request: SignalRequest, action: Action, code: ErrorCode
) -> ApiError:
    async def get_name(member_id: UUID | None) -> str | None:
        statement = select(Member.display_name).where(Member.id == member_id)
        return await transaction.session.scalar(statement)

    conflict = f"action {action!r} does not apply: the request is {request.status}"
    match code:
        case ErrorCode.ALREADY_ASSIGNED:
            return ApiError(code, conflict, assignee_name=await get_name(request.assignee_id))
        case ErrorCode.REQUEST_CANCELLED:
            name = await get_name(request.cancelled_by_id)
            return ApiError(code, conflict, cancelled_by_name=name)
        case ErrorCode.NOT_RECIPIENT:
            return ApiError(code, f"action {action!r} requires a recipient of the request")
        case ErrorCode.FORBIDDEN:
            owner = "sender" if action == "cancel" else "assignee"
            return ApiError(code, f"action {action!r} requires the request's {owner} or an admin")
        case _:
            return ApiError(code, conflict)
