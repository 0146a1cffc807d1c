"""Reads of requests."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.tokens import SessionClaims
from roomcue.clock import get_day_start, get_local_date
from roomcue.database import AnyRow
from roomcue.limits import MAX_SNAPSHOT_REQUEST_COUNT
from roomcue.redaction import redact_model
from roomcue.requests.cursor import build_epoch, decode_cursor, encode_cursor
from roomcue.requests.models import IS_OPEN, QUEUE_ORDER, RequestEvent, SignalRequest
from roomcue.requests.schemas import (
    QueueResponse,
    RecentSendResponse,
    RequestDetailResponse,
    RequestResponse,
)
from roomcue.rooms.models import Room
from roomcue.signals.models import SignalType
from roomcue.sync_access import SyncAccess

RECENT_SEND_COUNT = 5
RECENT_SEND_SCAN_LIMIT = 200

_SELECT_REQUESTS = select(
    *(getattr(SignalRequest, name) for name in RequestResponse.model_fields)
).where(SignalRequest.office_id == bindparam("office_id"))
# The open requests come first, so the limit drops only the earliest of those that have ended.
_SELECT_SNAPSHOT = (
    _SELECT_REQUESTS.where(IS_OPEN | (SignalRequest.ended_at >= bindparam("day_start")))
    .order_by(SignalRequest.ended_at.desc().nulls_first(), *QUEUE_ORDER)
    .limit(MAX_SNAPSHOT_REQUEST_COUNT)
)
_SELECT_CHANGES = _SELECT_REQUESTS.where(
    SignalRequest.version > bindparam("since_version")
).order_by(SignalRequest.version)


async def fetch_queue(
    sync_access: SyncAccess, claims: SessionClaims, cursor: str, now: datetime
) -> QueueResponse:
    """Authenticate and fetch. A current `cursor` needs no query for the requests."""
    # The version is read before the rows, so a concurrent write is fetched twice, never skipped.
    office = await sync_access.authenticate_caller(claims, now)
    epoch = build_epoch(office.server_started_at, office.table_path)
    since_version = decode_cursor(cursor, epoch, office.version)
    rows: Sequence[AnyRow] = ()
    if since_version != office.version:
        day_start = get_day_start(get_local_date(now, office.time_zone), office.time_zone)
        statement = _SELECT_SNAPSHOT if since_version is None else _SELECT_CHANGES
        parameters = {
            "office_id": claims.office_id,
            "since_version": since_version,
            "day_start": day_start,
        }
        async with sync_access.connect() as connection:
            rows = (await connection.execute(statement, parameters)).all()
    queue = QueueResponse(
        # Pydantic reads a dict twice as fast as a row's attributes.
        requests=[row._asdict() for row in rows],
        cursor=encode_cursor(epoch, office.version),
        is_snapshot=since_version is None,
        server_time=now,
        directory_version=office.directory_version,
    )
    is_room_computer = office.room_id is not None
    if is_room_computer:
        queue.requests = [redact_model(request) for request in queue.requests]
    return queue


async def fetch_request_detail(
    session: AsyncSession, office_id: UUID, request_id: UUID
) -> RequestDetailResponse:
    request = await SignalRequest.get_in_office(session, office_id, request_id)
    events = await session.scalars(
        select(RequestEvent)
        .where(RequestEvent.request_id == request_id)
        .order_by(RequestEvent.sequence_number)
    )
    fields = dict(RequestResponse.model_validate(request))
    return RequestDetailResponse(**fields, events=events.all())


async def fetch_recent_sends(session: AsyncSession, sender_id: UUID) -> list[RecentSendResponse]:
    """Return the sender's latest send of each recent signal and room pair, newest first."""
    sends = (
        select(*(getattr(SignalRequest, name) for name in RecentSendResponse.model_fields))
        .where(SignalRequest.sender_id == sender_id)
        .order_by(SignalRequest.created_at.desc())
        .limit(RECENT_SEND_SCAN_LIMIT)
        .subquery()
    )
    pair = (sends.c.signal_type_id, sends.c.room_id)
    latest_sends = (
        select(sends)
        .join(SignalType, SignalType.id == sends.c.signal_type_id)
        .join(Room, Room.id == sends.c.room_id)
        .where(~SignalType.archived, ~Room.archived)
        .ext(distinct_on(*pair))
        .order_by(*pair, sends.c.sent_at.desc())
        .subquery()
    )
    rows = await session.execute(
        select(latest_sends).order_by(latest_sends.c.sent_at.desc()).limit(RECENT_SEND_COUNT)
    )
    return [RecentSendResponse.model_validate(row) for row in rows]
