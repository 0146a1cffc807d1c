"""A member's status: Available, Busy or Off duty."""

from dataclasses import asdict, dataclass, replace
from datetime import UTC, date, datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, select

from roomcue.clock import get_day_start
from roomcue.errors import ApiError, ErrorCode, build_field_error
from roomcue.members.events import emit_member_update
from roomcue.members.models import Member
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.service import reroute_open_requests
from roomcue.taps import Tap

MAX_BUSY_HOURS = 12
STATUS_FIELDS = ("available", "busy_until", "off_duty_until")
# A call that has timed out can still arrive, after its retry and after later statuses.
STATUS_CLIENT_ID_COUNT = 20


@dataclass(frozen=True)
class _Status:
    """The default is Available."""

    available: bool = True
    busy_until: datetime | None = None
    off_duty_until: datetime | None = None


async def update_status(
    transaction: OfficeTransaction, member: Member, changes: dict[str, Any], tap: Tap
) -> None:
    """Apply `changes`, whose keys are `STATUS_FIELDS`, unless a later tap has set the status."""
    if busy_until := changes.get("busy_until"):
        _check_busy_until(busy_until, changes.get("available"), transaction.now)
        if busy_until <= transaction.now:
            return
    for name in ("busy_until", "off_duty_until"):
        if changes.get(name):
            changes = changes | {name: await _convert_to_utc(transaction, changes[name])}

    status = _Status(member.available, member.busy_until, member.off_duty_until)
    new_status = _build_status(status, changes)
    last_tap = Tap(member.status_tapped_at or tap.at, member.status_session_id)
    if not tap.is_before(last_tap, transaction.now):
        member.apply_changes(asdict(new_status))
        member.status_tapped_at, member.status_session_id = tap
    elif new_status != status:
        raise ApiError(ErrorCode.ACTION_OBSOLETE, "the member's status was set after this tap")


def build_ended_status_condition(now: datetime) -> ColumnElement[bool]:
    return (Member.busy_until <= now) | (Member.off_duty_until <= now)


async def end_statuses(transaction: OfficeTransaction, has_ended: ColumnElement[bool]) -> None:
    """End Busy or Off duty for the office's members that match `has_ended`, and reroute."""
    statement = select(Member).where(Member.office_id == transaction.office_id, has_ended)
    for member in await transaction.session.scalars(statement):
        member.available = True
        member.busy_until = None
        if member.off_duty_until is not None and member.off_duty_until <= transaction.now:
            member.off_duty_until = None
        emit_member_update(transaction, member)
    await reroute_open_requests(transaction)


def _build_status(status: _Status, changes: dict[str, Any]) -> _Status:
    off_duty_until = changes.get("off_duty_until", status.off_duty_until)
    if status.off_duty_until is not None and off_duty_until is None:
        # A member who returns to duty is Available, unless `changes` says otherwise.
        status = _Status()
    if "available" in changes:
        status = replace(status, busy_until=None)
    return replace(status, **changes)


def _check_busy_until(busy_until: datetime, available: bool | None, now: datetime) -> None:
    if available is not False:
        raise build_field_error("busyUntil", "requires available: false")
    if busy_until > now + timedelta(hours=MAX_BUSY_HOURS):
        raise build_field_error("busyUntil", f"must be at most {MAX_BUSY_HOURS} hours ahead")


async def _convert_to_utc(transaction: OfficeTransaction, value: datetime | date) -> datetime:
    if isinstance(value, datetime):
        return value.astimezone(UTC)
    office = await transaction.session.get_one(Office, transaction.office_id)
    return get_day_start(value, office.time_zone)
