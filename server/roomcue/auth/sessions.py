"""Creates and revokes sessions, and keeps `Member.is_signed_in` consistent with them."""

from uuid import uuid4

import jwt
from sqlalchemy import ColumnElement, delete, exists, select

from roomcue.auth.caller import SESSION_IDLE_TIMEOUT, require_active
from roomcue.auth.models import AuthSession
from roomcue.auth.schemas import SessionResponse
from roomcue.auth.tokens import SessionClaims, encode_session_token
from roomcue.members.events import emit_member_update
from roomcue.members.models import Member
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction


async def create_session(
    transaction: OfficeTransaction, member: Member, token_key: jwt.Key
) -> SessionResponse:
    office = await transaction.session.get_one(Office, member.office_id)
    require_active(is_member_active=member.active, is_office_active=office.active)
    claims = SessionClaims(uuid4(), member.id, office.id)
    transaction.session.add(
        AuthSession(
            id=claims.session_id,
            office_id=office.id,
            member_id=member.id,
            created_at=transaction.now,
            expires_at=transaction.now + SESSION_IDLE_TIMEOUT,
        )
    )
    if not member.is_signed_in:
        member.is_signed_in = True
        emit_member_update(transaction, member)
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
    signed_out_members = await transaction.session.scalars(
        select(Member).where(
            Member.office_id == transaction.office_id,
            Member.is_signed_in,
            ~exists().where(AuthSession.member_id == Member.id),
        )
    )
    for member in signed_out_members:
        member.is_signed_in = False
        emit_member_update(transaction, member)
