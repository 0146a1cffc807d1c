"""Checks the session of every HTTP call and socket handshake."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from roomcue.auth.models import AuthSession
from roomcue.auth.tokens import SessionClaims
from roomcue.database import AnyRow
from roomcue.errors import ApiError, ErrorCode
from roomcue.members.models import Member
from roomcue.offices.models import Office

SESSION_IDLE_TIMEOUT = timedelta(days=30)
# `expires_at` is updated at most this often, so that most reads need no write.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

# The columns from which a session is checked and renewed, and a `Caller` is built.
CALLER_COLUMNS = (
    Member.role.label("caller_role"),
    Member.is_provider,
    Member.room_id,
    Member.active.label("is_member_active"),
    Office.active.label("is_office_active"),
    AuthSession.expires_at.label("session_expires_at"),
    func.current_setting("transaction_read_only").cast(Boolean).label("is_read_only"),
)
_SELECT_CALLER = (
    select(*CALLER_COLUMNS)
    .join_from(Member, Office)
    .outerjoin(AuthSession, AuthSession.id == bindparam("session_id"))
    .where(Member.id == bindparam("member_id"))
)


class Caller(NamedTuple):
    session_id: UUID
    member_id: UUID
    office_id: UUID
    is_admin: bool
    is_provider: bool
    # Set if the caller is a room's computer.
    room_id: UUID | None


async def authenticate_caller(
    connection: AsyncConnection, claims: SessionClaims, now: datetime
) -> Caller:
    """Check and renew the session that `claims` names. Raise a 401 error that gives the cause."""
    result = await connection.execute(_SELECT_CALLER, claims._asdict())
    row = check_caller(claims, result.first(), now)
    if is_renewal_due(row, now):
        await renew_session(connection, claims.session_id, now)
    return Caller(
        *claims,
        is_admin=row.caller_role == "admin",
        is_provider=row.is_provider,
        room_id=row.room_id,
    )


def check_caller(claims: SessionClaims, row: AnyRow | None, now: datetime) -> AnyRow:
    """Return `row`, which has `CALLER_COLUMNS`, if its session is valid at `now`."""
    if row is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, f"member {claims.member_id} does not exist")
    require_active(is_member_active=row.is_member_active, is_office_active=row.is_office_active)
    if row.session_expires_at is None or row.session_expires_at <= now:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "the session has expired or was revoked")
    return row


def is_renewal_due(row: AnyRow, now: datetime) -> bool:
    last_renewal_time = row.session_expires_at - SESSION_IDLE_TIMEOUT
    return now - last_renewal_time >= SESSION_RENEWAL_INTERVAL and not row.is_read_only


async def renew_session(connection: AsyncConnection, session_id: UUID, now: datetime) -> None:
    await connection.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=now + SESSION_IDLE_TIMEOUT)
    )


def require_active(*, is_member_active: bool, is_office_active: bool) -> None:
    if not is_member_active:
        raise ApiError(ErrorCode.MEMBER_DEACTIVATED, "the member is deactivated")
    if not is_office_active:
        raise ApiError(ErrorCode.OFFICE_INACTIVE, "the office is inactive")


def require_admin(caller: Caller) -> None:
    if not caller.is_admin:
        raise ApiError(ErrorCode.FORBIDDEN, "this call requires the admin role")
