"""Writes a period's requests as CSV."""

import csv
import io
from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from roomcue.database import AnyRow
from roomcue.groups.models import Group
from roomcue.members.models import Member
from roomcue.reports.expressions import (
    DONE_SECONDS,
    WAIT_SECONDS,
    build_late_condition,
    build_period_condition,
)
from roomcue.reports.period import Period
from roomcue.requests.models import SignalRequest
from roomcue.rooms.models import Room
from roomcue.signals.models import SignalType

_HEADER = (
    "Sent at",
    "In the queue from",
    "Signal",
    "Urgency",
    "Room",
    "From",
    "To",
    "Status",
    "Answered by",
    "Answered at",
    "Done at",
    "Wait (seconds)",
    "Until Done (seconds)",
    "Late",
)
_TIME_COLUMNS = (
    SignalRequest.sent_at,
    SignalRequest.created_at,
    SignalRequest.first_answered_at,
    SignalRequest.done_at,
)
_ID_COLUMNS = (
    SignalRequest.signal_type_id,
    SignalRequest.room_id,
    SignalRequest.sender_id,
    SignalRequest.target_member_id,
    SignalRequest.target_group_id,
    SignalRequest.first_answered_by_id,
    SignalRequest.cancelled_by_id,
)
# The event loop serves other calls between two batches, and is blocked during one.
_BATCH_ROW_COUNT = 200
_FORMULA_PREFIXES = ("=", "+", "-", "@")


async def export_requests(
    engine: AsyncEngine, office_id: UUID, period: Period, now: datetime
) -> bytes:
    """Return a header row, and a row for each request in the order of `created_at`."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(_HEADER)
    async with engine.connect() as connection:
        # Both statements read one snapshot, so `names` has every id that a request refers to.
        await connection.execution_options(isolation_level="REPEATABLE READ")
        names = await _load_names(connection, office_id)
        result = await connection.stream(_build_statement(office_id, period, now))
        async for rows in result.partitions(_BATCH_ROW_COUNT):
            writer.writerows(_format_row(row, names) for row in rows)
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


async def _load_names(connection: AsyncConnection, office_id: UUID) -> dict[str, str]:
    """Return the cell text for each member, group, room and signal type, by its id."""
    statement = union_all(
        select(Member.id, Member.display_name).where(Member.office_id == office_id),
        select(Group.id, Group.name).where(Group.office_id == office_id),
        select(Room.id, Room.name).where(Room.office_id == office_id),
        select(SignalType.id, SignalType.label).where(SignalType.office_id == office_id),
    )
    rows = await connection.execute(statement)
    return {str(item_id): _escape_formula(name) for item_id, name in rows}


def _escape_formula(name: str) -> str:
    """A spreadsheet reads a cell that starts with an apostrophe as text."""
    return f"'{name}" if name.startswith(_FORMULA_PREFIXES) else name


def _build_statement(office_id: UUID, period: Period, now: datetime) -> Select[*tuple[Any, ...]]:
    local_times = [
        func.to_char(func.timezone(period.time_zone, column), "YYYY-MM-DD HH24:MI:SS").label(
            f"local_{column.key}"
        )
        for column in _TIME_COLUMNS
    ]
    # The ids are only used as keys of `names`, and text is cheaper to load than a `UUID`.
    ids = [cast(column, Text).label(column.key) for column in _ID_COLUMNS]
    return (
        select(
            *local_times,
            *ids,
            SignalRequest.urgency,
            SignalRequest.status,
            WAIT_SECONDS.label("wait_seconds"),
            DONE_SECONDS.label("done_seconds"),
            build_late_condition(now).label("is_late"),
        )
        .where(build_period_condition(office_id, period))
        .order_by(SignalRequest.created_at, SignalRequest.id)
    )


def _format_row(row: AnyRow, names: Mapping[str, str]) -> list[str | int | None]:
    """Return the cells in the order of `_HEADER`. None is written as an empty cell."""
    target_id = row.target_member_id or row.target_group_id
    is_expired = row.status == "cancelled" and row.cancelled_by_id is None
    return [
        row.local_sent_at,
        row.local_created_at,
        names[row.signal_type_id],
        row.urgency,
        names[row.room_id],
        names[row.sender_id],
        names[target_id] if target_id else "Next available",
        "Expired" if is_expired else row.status.capitalize(),
        names.get(row.first_answered_by_id),
        row.local_first_answered_at,
        row.local_done_at,
        _round_seconds(row.wait_seconds),
        _round_seconds(row.done_seconds),
        "Yes" if row.is_late else "No",
    ]


def _round_seconds(seconds: float | None) -> int | None:
    return None if seconds is None else round(seconds)
