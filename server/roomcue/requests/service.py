"""Changes to stored requests. Each loads, applies the rules and saves, under the office's lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from roomcue.auth.caller import Caller
from roomcue.errors import ErrorCode, build_count_error
from roomcue.limits import MAX_TRANSITION_COUNT
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests import transitions
from roomcue.requests.change import RequestChange, Transition
from roomcue.requests.decisions import decide_transition
from roomcue.requests.models import IS_OPEN, QUEUE_ORDER, DeliveryKind, RequestEvent, SignalRequest
from roomcue.requests.persistence import load_roster, save_change
from roomcue.requests.receipts import add_receipt
from roomcue.requests.references import check_references, check_target_has_member
from roomcue.requests.rejections import build_rejection
from roomcue.requests.schemas import RequestResponse, TransitionCreate
from roomcue.requests.transition_input import build_transition
from roomcue.taps import Tap


async def apply_transition(
    transaction: OfficeTransaction, caller: Caller, request_id: UUID, body: TransitionCreate
) -> RequestResponse:
    request = await SignalRequest.get_in_office(transaction.session, caller.office_id, request_id)
    if body.client_id in request.transition_client_ids:
        return RequestResponse.model_validate(request)
    transition = await build_transition(transaction, caller, request, body)
    later_events = await _load_later_events(transaction, request, transition)
    decision = decide_transition(request, transition, later_events)
    if isinstance(decision, ErrorCode):
        raise await build_rejection(transaction.connection, request, body.action, decision)
    # A request that has reached the limit can still be finished or cancelled.
    is_final = decision == "apply" and body.action in ("done", "cancel")
    if len(request.transition_client_ids) >= MAX_TRANSITION_COUNT and not is_final:
        raise build_count_error("transitions", MAX_TRANSITION_COUNT)

    change = RequestChange(request, transaction.now)
    request.transition_client_ids = [*request.transition_client_ids, body.client_id]
    if decision == "apply":
        await _apply_action(transaction, change, transition)
    response = await save_change(transaction, change)
    if request.status == "acknowledged":
        # The assignee no longer qualifies for the other requests that are offered to them.
        await reroute_open_requests(transaction, SignalRequest.candidate_id == request.assignee_id)
    return response


async def record_receipt(
    transaction: OfficeTransaction, member_id: UUID, request_id: UUID, delivery_kind: DeliveryKind
) -> None:
    request = await SignalRequest.get_in_office(
        transaction.session, transaction.office_id, request_id
    )
    change = RequestChange(request, transaction.now)
    add_receipt(change, member_id, delivery_kind)
    await save_change(transaction, change)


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
    roster = await load_roster(transaction, [request.target for request in requests])
    for request in requests:
        change = RequestChange(request, transaction.now)
        transitions.refresh_request(change, roster)
        await save_change(transaction, change)


async def _load_later_events(
    transaction: OfficeTransaction, request: SignalRequest, transition: Transition
) -> Sequence[RequestEvent]:
    """Load the events that members tapped after `transition`. Usually there are none."""
    tap = transition.actor.tap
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


async def _apply_action(
    transaction: OfficeTransaction, change: RequestChange, transition: Transition
) -> None:
    actor = transition.actor
    match transition.action:
        case "ack":
            transitions.acknowledge_request(change, actor)
        case "done":
            transitions.finish_request(change, actor)
        case "cancel":
            transitions.cancel_request(change, actor)
        case "claim":
            transitions.claim_request(change, actor)
        case "release":
            roster = await load_roster(transaction, [change.request.target])
            transitions.release_request(change, roster, actor)
        case "reassign":
            await check_references(transaction, transition.room_id, transition.target)
            roster = await load_roster(transaction, [transition.target or change.request.target])
            if transition.target is not None:
                check_target_has_member(transition.target, roster)
            transitions.reassign_request(change, roster, transition)
