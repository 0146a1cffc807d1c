"""Saves the output of the request rules."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text

from roomcue.offices.transaction import OfficeTransaction
from roomcue.push.gateway import RequestPush
from roomcue.realtime.channel import ChannelMessage
from roomcue.requests.change import EventDraft, RequestChange
from roomcue.requests.models import RequestEvent, SignalRequest
from roomcue.requests.schemas import RequestResponse

_REQUEST_COLUMN_NAMES = SignalRequest.__table__.columns.keys()
_EVENT_COLUMN_NAMES = [
    column.name for column in RequestEvent.__table__.columns if column.identity is None
]

# Each table's rows are one JSON parameter, so any number of changes takes one round trip. A key
# that a row leaves out is stored as NULL.
_SAVE_CHANGES = text(
    """
    WITH saved_requests AS (
        INSERT INTO requests ({request_columns})
        SELECT {request_columns} FROM json_populate_recordset(NULL::requests, :requests)
        ON CONFLICT (id) DO UPDATE SET {request_assignments}
    ), saved_events AS (
        INSERT INTO request_events ({event_columns})
        SELECT {event_columns} FROM json_populate_recordset(NULL::request_events, :events)
    )
    UPDATE members SET last_active_at = :now WHERE id = ANY(:member_ids)
    """.format(
        request_columns=", ".join(_REQUEST_COLUMN_NAMES),
        request_assignments=", ".join(
            f"{name} = excluded.{name}" for name in _REQUEST_COLUMN_NAMES
        ),
        event_columns=", ".join(_EVENT_COLUMN_NAMES),
    )
)


async def save_changes(
    transaction: OfficeTransaction, changes: Sequence[RequestChange]
) -> list[RequestResponse]:
    """Store new or changed requests with their events, and queue their emits and pushes."""
    if not changes:
        return []
    request_rows, event_rows, responses = [], [], []
    member_ids: set[UUID] = set()
    for change in changes:
        request = change.request
        if change.is_modified:
            _set_version(transaction, request)
        row = {name: getattr(request, name) for name in _REQUEST_COLUMN_NAMES}
        request_rows.append(row)
        event_rows += [_build_event_row(request.id, *event) for event in change.events]
        member_ids |= change.last_active_member_ids
        response = RequestResponse.model_validate(row)
        responses.append(response)
        _announce_change(transaction, change, response)
    parameters = {
        "requests": to_json(request_rows).decode(),
        "events": to_json(event_rows).decode(),
        "member_ids": list(member_ids),
        "now": transaction.now,
    }
    await transaction.connection.execute(_SAVE_CHANGES, parameters)
    return responses


def _set_version(transaction: OfficeTransaction, request: SignalRequest) -> None:
    if request.version == transaction.version:
        # A client ignores a second event with the same version, so only the last one is emitted.
        transaction.messages = [
            message for message in transaction.messages if not _is_event_of(message, request.id)
        ]
    request.version = transaction.version


def _is_event_of(message: ChannelMessage, request_id: UUID) -> bool:
    data = message.get("data")
    return isinstance(data, RequestResponse) and data.id == request_id


def _announce_change(
    transaction: OfficeTransaction, change: RequestChange, response: RequestResponse
) -> None:
    if change.is_modified:
        transaction.emit_event("request:created" if change.is_new else "request:updated", response)
    payload = RequestPush(request_id=response.id, version=response.version)
    transaction.pushes.extend((member_id, payload) for member_id in change.alerted_member_ids)


def _build_event_row(
    request_id: UUID, event: EventDraft, event_time: datetime
) -> dict[str, object]:
    row: dict[str, object] = {
        "id": uuid4(),
        "request_id": request_id,
        "kind": event.kind,
        "reason": event.reason,
        "at": event_time,
        "subject_member_id": event.subject_member_id,
        "room_id": event.room_id,
    }
    if event.actor is not None:
        row["member_id"] = event.actor.member_id
        row["tapped_at"], row["session_id"] = event.actor.tap
        row["computer_room_id"] = event.actor.computer_room_id
    if event.target is not None:
        row["target_kind"], row["target_member_id"], row["target_group_id"] = event.target
    return row
