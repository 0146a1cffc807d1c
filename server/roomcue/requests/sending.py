"""Creates a request."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import func, select

from roomcue.auth.caller import Caller
from roomcue.errors import build_count_error, build_reference_error
from roomcue.limits import MAX_ITEM_COUNT, MAX_SENDER_REQUEST_COUNT
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.change import Actor, RequestChange
from roomcue.requests.models import IS_OPEN, SignalRequest, Target
from roomcue.requests.persistence import load_roster, save_change
from roomcue.requests.references import build_target, check_references, check_target_has_member
from roomcue.requests.schemas import RequestCreate, RequestResponse
from roomcue.requests.transitions import start_request
from roomcue.signals.models import SignalType
from roomcue.taps import build_tap


class SendResult(NamedTuple):
    request: RequestResponse
    is_created: bool


async def create_request(
    transaction: OfficeTransaction, caller: Caller, body: RequestCreate
) -> SendResult:
    """Store and route a new request, or return the one that already has `body.client_id`."""
    session, office_id = transaction.session, transaction.office_id
    stored_request = await session.scalar(
        select(SignalRequest).filter_by(office_id=office_id, client_id=body.client_id)
    )
    if stored_request is not None:
        return SendResult(RequestResponse.model_validate(stored_request), is_created=False)

    signal_type = await session.scalar(
        select(SignalType).filter_by(office_id=office_id, id=body.signal_type_id, archived=False)
    )
    if signal_type is None:
        raise build_reference_error("signalTypeId", body.signal_type_id)
    target = build_target(body.target_kind, body.target_member_id, body.target_group_id)
    await check_references(transaction, body.room_id, target)
    roster = await load_roster(transaction, [target])
    check_target_has_member(target, roster)

    tap = build_tap(caller.session_id, transaction.now, body.queued_seconds)
    sender = Actor(caller.member_id, tap)
    request = _build_request(transaction, body, sender, signal_type, target)
    change = RequestChange(request, transaction.now, is_new=True)
    start_request(change, roster, sender, is_cancelled=body.is_cancelled)
    if request.ended_at is None:
        await _check_open_request_limits(transaction, caller)
    else:
        await _check_unrouted_request_limit(transaction, caller)
    return SendResult(await save_change(transaction, change), is_created=True)


async def _check_open_request_limits(transaction: OfficeTransaction, caller: Caller) -> None:
    statement = select(
        func.count(), func.count().filter(SignalRequest.sender_id == caller.member_id)
    ).where(SignalRequest.office_id == caller.office_id, IS_OPEN)
    office_count, sender_count = (await transaction.connection.execute(statement)).one()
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
    signal_type: SignalType,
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
