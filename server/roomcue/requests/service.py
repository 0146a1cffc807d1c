"""Changes to stored requests. Each loads, applies the rules and saves, under the office's lock."""

from uuid import UUID

from sqlalchemy import ColumnElement

from roomcue.auth.caller import Caller
from roomcue.errors import ErrorCode, build_count_error
from roomcue.limits import MAX_TRANSITION_COUNT
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests import transitions
from roomcue.requests.change import RequestChange, Transition
from roomcue.requests.decisions import decide_transition
from roomcue.requests.loading import (
    load_later_events,
    load_open_requests,
    load_request,
    load_roster,
)
from roomcue.requests.models import DeliveryKind, SignalRequest
from roomcue.requests.receipts import add_receipt
from roomcue.requests.references import check_references
from roomcue.requests.rejections import build_rejection
from roomcue.requests.roster import Roster
from roomcue.requests.saving import save_changes
from roomcue.requests.schemas import RequestResponse, TransitionCreate
from roomcue.requests.transition_input import build_transition


async def apply_transition(
    transaction: OfficeTransaction, caller: Caller, request_id: UUID, body: TransitionCreate
) -> RequestResponse:
    request, other_candidate_ids = await load_request(transaction, request_id)
    if body.client_id in request.transition_client_ids:
        return RequestResponse.model_validate(request)
    transition = await build_transition(transaction, caller, request, body)
    later_events = await load_later_events(transaction, request, transition.actor.tap)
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
        roster = await _load_roster_for_transition(transaction, request, transition)
        if transition.action == "reassign":
            await check_references(transaction, roster, transition.room_id, transition.target)
        transitions.apply_action(change, roster, transition)
    [response] = await save_changes(transaction, [change])
    if request.status == "acknowledged" and request.assignee_id in other_candidate_ids:
        # The assignee no longer qualifies for the other requests that are offered to them.
        await reroute_open_requests(transaction, SignalRequest.candidate_id == request.assignee_id)
    return response


async def record_receipt(
    transaction: OfficeTransaction, member_id: UUID, request_id: UUID, delivery_kind: DeliveryKind
) -> None:
    request, _ = await load_request(transaction, request_id)
    change = RequestChange(request, transaction.now)
    add_receipt(change, member_id, delivery_kind)
    if change.is_modified:
        await save_changes(transaction, [change])


async def reroute_open_requests(
    transaction: OfficeTransaction, *conditions: ColumnElement[bool]
) -> None:
    """Refresh the office's open requests that match `conditions`, the most urgent first."""
    requests = await load_open_requests(transaction, *conditions)
    if not requests:
        return
    # The roster has to include the transaction's changes to members and groups.
    await transaction.flush_session()
    roster = await load_roster(transaction, [request.target for request in requests])
    changes = []
    for request in requests:
        previous_offer_time = request.next_offer_at
        change = RequestChange(request, transaction.now)
        transitions.refresh_request(change, roster)
        if change.is_modified or request.next_offer_at != previous_offer_time:
            changes.append(change)
    await save_changes(transaction, changes)


async def _load_roster_for_transition(
    transaction: OfficeTransaction, request: SignalRequest, transition: Transition
) -> Roster:
    """Return an empty roster, without a query, for an action that does not route."""
    if transition.action not in transitions.ROUTING_ACTIONS:
        return Roster({})
    return await load_roster(transaction, [transition.target or request.target])
