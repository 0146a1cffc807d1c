"""Creates a request."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import bindparam, func, select, true

from roomcue.auth.caller import Caller
from roomcue.database import AnyRow
from roomcue.errors import build_count_error, build_reference_error
from roomcue.limits import MAX_ITEM_COUNT, MAX_SENDER_REQUEST_COUNT
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.change import Actor, RequestChange
from roomcue.requests.loading import load_request, load_roster
from roomcue.requests.models import IS_OPEN, SignalRequest, Target
from roomcue.requests.references import build_target, check_references
from roomcue.requests.saving import save_changes
from roomcue.requests.schemas import RequestCreate, RequestResponse
from roomcue.requests.transitions import start_request
from roomcue.signals.models import SignalType
from roomcue.taps import build_tap

_IS_IN_OFFICE = SignalRequest.office_id == bindparam("office_id")
_STORED_REQUEST_ID = (
    select(SignalRequest.id)
    .where(_IS_IN_OFFICE, SignalRequest.client_id == bindparam("client_id"))
    .label("stored_request_id")
)
_OPEN_COUNTS = (
    select(
        func.count().label("office_count"),
        func.count()
        .filter(SignalRequest.sender_id == bindparam("sender_id"))
        .label("sender_count"),
    )
    .where(_IS_IN_OFFICE, IS_OPEN)
    .subquery()
)
_SIGNAL_TYPE = (
    select(SignalType.urgency, SignalType.alert_delay_minutes, SignalType.late_after_minutes)
    .filter_by(office_id=bindparam("office_id"), id=bindparam("signal_type_id"), archived=False)
    .subquery()
)
# Always one row. The columns of `_SIGNAL_TYPE` are NULL if the signal type cannot be sent.
_SELECT_SEND_STATE = select(_STORED_REQUEST_ID, _OPEN_COUNTS, _SIGNAL_TYPE).outerjoin_from(
    _OPEN_COUNTS, _SIGNAL_TYPE, true()
)


class SendResult(NamedTuple):
    request: RequestResponse
    is_created: bool


async def create_request(
    transaction: OfficeTransaction, caller: Caller, body: RequestCreate
) -> SendResult:
    """Store and route a new request, or return the one that already has `body.client_id`."""
    parameters = {
        "office_id": caller.office_id,
        "sender_id": caller.member_id,
        "client_id": body.client_id,
        "signal_type_id": body.signal_type_id,
    }
    state = (await transaction.connection.execute(_SELECT_SEND_STATE, parameters)).one()
    if state.stored_request_id is not None:
        stored_request, _ = await load_request(transaction, state.stored_request_id)
        return SendResult(RequestResponse.model_validate(stored_request), is_created=False)

    if state.urgency is None:
        raise build_reference_error("signalTypeId", body.signal_type_id)
    target = build_target(body.target_kind, body.target_member_id, body.target_group_id)
    roster = await load_roster(transaction, [target])
    await check_references(transaction, roster, body.room_id, target)

    tap = build_tap(caller.session_id, transaction.now, body.queued_seconds)
    sender = Actor(caller.member_id, tap)
    request = _build_request(transaction, body, sender, state, target)
    change = RequestChange(request, transaction.now, is_new=True)
    start_request(change, roster, sender, is_cancelled=body.is_cancelled)
    if request.ended_at is None:
        _check_open_request_limits(state.office_count, state.sender_count)
    else:
        await _check_unrouted_request_limit(transaction, caller)
    [response] = await save_changes(transaction, [change])
    return SendResult(response, is_created=True)


def _check_open_request_limits(office_count: int, sender_count: int) -> None:
    if office_count >= MAX_ITEM_COUNT:
        raise build_count_error("open_requests", MAX_ITEM_COUNT)
    if sender_count >= MAX_SENDER_REQUEST_COUNT:
        raise build_count_error("sender_open_requests", MAX_SENDER_REQUEST_COUNT)


async def _check_unrouted_request_limit(transaction: OfficeTransaction, caller: Caller) -> None:
    """Limit the sends that arrive expired or cancelled, which the open limits do not count."""
    statement = select(func.count()).where(
        SignalRequest.office_id == caller.office_id,
        SignalRequest.ended_at > transaction.now - timedelta(days=1),
        SignalRequest.sender_id == caller.member_id,
        func.cardinality(SignalRequest.recipient_ids) == 0,
    )
    if (await transaction.connection.execute(statement)).scalar_one() >= MAX_SENDER_REQUEST_COUNT:
        raise build_count_error("unrouted_requests", MAX_SENDER_REQUEST_COUNT)


def _build_request(
    transaction: OfficeTransaction,
    body: RequestCreate,
    sender: Actor,
    signal_type: AnyRow,
    target: Target,
) -> SignalRequest:
    created_at = sender.tap.at + timedelta(minutes=signal_type.alert_delay_minutes)
    return SignalRequest(
        id=uuid4(),
        office_id=transaction.office_id,
        client_id=body.client_id,
        version=transaction.version,
        signal_type_id=body.signal_type_id,
        room_id=body.room_id,
        urgency=signal_type.urgency,
        note=body.note,
        sender_id=sender.member_id,
        target_kind=target.kind,
        target_member_id=target.member_id,
        target_group_id=target.group_id,
        recipient_ids=[],
        receipts={},
        offered_member_ids=[],
        declined_member_ids=[],
        former_recipient_ids=[],
        status="waiting",
        transition_client_ids=[],
        sent_at=sender.tap.at,
        created_at=created_at,
        timer_ends_at=created_at if signal_type.alert_delay_minutes else None,
        late_at=created_at + timedelta(minutes=signal_type.late_after_minutes),
        last_event_at=sender.tap.at,
    )
