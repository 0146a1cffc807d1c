"""Creates a request in two round trips, with optimistic concurrency.

One statement reads the office's version together with everything that the rules need. A second
one stores the request only if that version is still current. Every write increments the version,
so an unchanged version proves that what was read still holds.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from roomcue.auth.caller import check_caller_rows
from roomcue.auth.tokens import SessionClaims
from roomcue.context import AppContext
from roomcue.database import AnyRow
from roomcue.errors import (
    ApiError,
    ErrorCode,
    build_count_error,
    build_field_error,
    build_reference_error,
)
from roomcue.limits import MAX_ITEM_COUNT
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeWrite, dispatch_pushes
from roomcue.push.gateway import MemberPush
from roomcue.realtime.channel import encode_messages
from roomcue.requests.change import RequestChange
from roomcue.requests.models import SignalRequest
from roomcue.requests.persistence import ROSTER_COLUMNS, announce_change
from roomcue.requests.roster import Roster, RosterMember
from roomcue.requests.schemas import RequestCreate, RequestResponse
from roomcue.requests.send_statements import (
    INSERT_REQUEST_IF_UNCHANGED,
    SELECT_SEND_STATE,
    build_insert_parameters,
)
from roomcue.requests.transitions import open_request

# Keeps `created_at` in range. A send that waited this long arrives expired either way.
_MAX_QUEUED_SECONDS = timedelta(days=365).total_seconds()


class SendResult(NamedTuple):
    request: RequestResponse
    is_created: bool
    pushes: Sequence[MemberPush] = ()


async def create_request(
    context: AppContext, claims: SessionClaims, body: RequestCreate
) -> SendResult:
    """Store and route a new request, or return the one that already has `body.client_id`."""
    async with context.autocommit_engine.connect() as connection:
        result = await _attempt_send(connection, claims, body, context.clock())
    if result is None:
        async with context.engine.begin() as connection:
            await connection.execute(
                select(Office.id).filter_by(id=claims.office_id).with_for_update(key_share=True)
            )
            result = await _attempt_send(connection, claims, body, context.clock())
        assert result is not None, "the version cannot move while the office is locked"
    dispatch_pushes(context, result.pushes)
    return result


async def _attempt_send(
    connection: AsyncConnection, claims: SessionClaims, body: RequestCreate, now: datetime
) -> SendResult | None:
    """Return None, with nothing stored, if another write to the office came in between."""
    parameters = claims._asdict() | vars(body)
    rows = (await connection.execute(SELECT_SEND_STATE[body.target_kind], parameters)).all()
    state = await check_caller_rows(connection, claims, rows, now)
    if state.stored_request_id is not None:
        statement = select(SignalRequest).filter_by(id=state.stored_request_id)
        stored_request = (await connection.execute(statement)).one()
        return SendResult(RequestResponse.model_validate(stored_request), is_created=False)

    _check_references(body, state)
    write = OfficeWrite(office_id=claims.office_id, version=state.office_version + 1, now=now)
    change = RequestChange(_build_request(write, claims.member_id, body, state.urgency), now)
    open_request(change, _build_target_roster(body, rows))
    if change.request.status == "waiting" and state.open_count >= MAX_ITEM_COUNT:
        raise build_count_error("open_requests", MAX_ITEM_COUNT)
    response = announce_change(write, change, "request:created")

    parameters = build_insert_parameters(change.request)
    parameters |= {"now": now, "payloads": encode_messages(write.messages)}
    result = await connection.execute(INSERT_REQUEST_IF_UNCHANGED, parameters)
    return SendResult(response, is_created=True, pushes=write.pushes) if result.rowcount else None


def _build_target_roster(body: RequestCreate, rows: Sequence[AnyRow]) -> Roster:
    members = {row.id: RosterMember(*row[: len(ROSTER_COLUMNS)]) for row in rows if row.id}
    if not members:
        message = f"the target of kind {body.target_kind!r} has no active recipient"
        raise ApiError(ErrorCode.NO_RECIPIENT, message)
    return Roster(members, {body.target_group_id: members.keys()}, rows[0].assignee_ids or ())


def _check_references(body: RequestCreate, state: AnyRow) -> None:
    if state.urgency is None:
        raise build_reference_error("signalTypeId", body.signal_type_id)
    if not state.room_exists:
        raise build_reference_error("roomId", body.room_id)
    if not state.target_exists:
        is_person = body.target_kind == "person"
        field = "targetMemberId" if is_person else "targetGroupId"
        target_id = body.target_member_id if is_person else body.target_group_id
        if target_id is None:
            raise build_field_error(field, f"required for targetKind {body.target_kind!r}")
        raise build_reference_error(field, target_id)


def _build_request(
    write: OfficeWrite, sender_id: UUID, body: RequestCreate, urgency: int
) -> SignalRequest:
    queued_seconds = min(body.queued_seconds or 0, _MAX_QUEUED_SECONDS)
    return SignalRequest(
        id=uuid4(),
        office_id=write.office_id,
        client_id=body.client_id,
        version=write.version,
        signal_type_id=body.signal_type_id,
        room_id=body.room_id,
        urgency=urgency,
        note=body.note,
        sender_id=sender_id,
        target_kind=body.target_kind,
        target_member_id=body.target_member_id if body.target_kind == "person" else None,
        target_group_id=body.target_group_id if body.target_kind == "group" else None,
        recipient_ids=[],
        is_fallback=False,
        offered_member_ids=[],
        status="waiting",
        transition_client_ids=[],
        created_at=write.now - timedelta(seconds=queued_seconds),
    )
