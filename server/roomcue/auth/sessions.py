"""Creates and revokes sessions, and keeps `Member.is_signed_in` consistent with them."""

from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, delete, exists, select

from roomcue.auth.caller import SESSION_IDLE_TIMEOUT, require_active
from roomcue.auth.models import AuthSession
from roomcue.auth.schemas import SessionResponse
from roomcue.auth.tokens import SessionClaims, encode_session_token, get_key_fingerprint
from roomcue.members.events import emit_member_update
from roomcue.members.models import Member
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.service import reroute_open_requests

MAX_SESSION_COUNT = 50


async def create_session(
    transaction: OfficeTransaction,
    member: Member,
    token_key: jwt.Key,
    *,
    paired_by_id: UUID | None = None,
) -> SessionResponse:
    session = await add_session(transaction, member, token_key, paired_by_id=paired_by_id)
    return build_session_response(session, member, token_key)


async def add_session(
    transaction: OfficeTransaction,
    member: Member,
    token_key: jwt.Key,
    *,
    device_id: str | None = None,
    paired_by_id: UUID | None = None,
) -> AuthSession:
    office = await transaction.session.get_one(Office, member.office_id)
    require_active(is_member_active=member.active, is_office_active=office.active)
    replaced_ids = await _list_replaced_session_ids(transaction, member, device_id)
    session = AuthSession(
        id=uuid4(),
        office_id=office.id,
        member_id=member.id,
        paired_by_id=paired_by_id,
        device_id=device_id,
        key_fingerprint=get_key_fingerprint(token_key),
        created_at=transaction.now,
        expires_at=transaction.now + SESSION_IDLE_TIMEOUT,
    )
    transaction.session.add(session)
    if not member.is_signed_in:
        member.is_signed_in = True
        emit_member_update(transaction, member)
    # Revoked after the insert, so that `is_signed_in` stays true.
    if replaced_ids:
        await revoke_sessions(transaction, AuthSession.id.in_(replaced_ids))
    return session


def build_session_response(
    session: AuthSession, member: Member, token_key: jwt.Key
) -> SessionResponse:
    claims = SessionClaims(session.id, member.id, member.office_id)
    return SessionResponse(session_token=encode_session_token(claims, token_key), member=member)


async def revoke_sessions(transaction: OfficeTransaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the office's sessions that match all `conditions`, and close their sockets."""
    session_ids = await transaction.session.scalars(
        delete(AuthSession)
        .where(AuthSession.office_id == transaction.office_id, *conditions)
        .returning(AuthSession.id)
    )
    transaction.messages.append(
        {"kind": "disconnect", "session_ids": [str(session_id) for session_id in session_ids]}
    )
    result = await transaction.session.scalars(
        select(Member).where(
            Member.office_id == transaction.office_id,
            Member.is_signed_in,
            ~exists().where(AuthSession.member_id == Member.id),
        )
    )
    signed_out_members = result.all()
    for member in signed_out_members:
        member.is_signed_in = False
        emit_member_update(transaction, member)
    if signed_out_members:
        await reroute_open_requests(transaction)


async def _list_replaced_session_ids(
    transaction: OfficeTransaction, member: Member, device_id: str | None
) -> list[UUID]:
    """Return the sessions of `member` that a new one on `device_id` replaces.

    They are the device's previous session, whose token a reinstallation has erased, and the least
    recently used sessions that would exceed `MAX_SESSION_COUNT`.
    """
    sessions = await transaction.session.scalars(
        select(AuthSession)
        .where(AuthSession.member_id == member.id)
        .order_by(AuthSession.expires_at.desc())
    )
    same_device_ids = []
    other_ids = []
    for session in sessions:
        if device_id is not None and session.device_id == device_id:
            same_device_ids.append(session.id)
        else:
            other_ids.append(session.id)
    return same_device_ids + other_ids[MAX_SESSION_COUNT - 1 :]
