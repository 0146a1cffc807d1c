"""Exchanges an emailed code or a pairing code for a session."""

from uuid import UUID

import jwt

from roomcue.auth.models import AuthSession, SingleUseCode
from roomcue.auth.schemas import SessionCreate, SessionResponse
from roomcue.auth.sessions import add_session, build_session_response
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.service import reroute_open_requests


async def redeem_code(
    transaction: OfficeTransaction,
    code: SingleUseCode,
    member: Member,
    body: SessionCreate,
    token_key: jwt.Key,
    *,
    paired_by_id: UUID | None = None,
) -> SessionResponse | None:
    """Create the session of an unused `code`, or return that of a used one.

    The code is marked as used in the transaction that stores its session, so a failure leaves it
    valid. Return None if the session of a used code has been revoked.
    """
    if code.used_at is not None:
        session = await transaction.session.get(AuthSession, code.session_id)
        return None if session is None else build_session_response(session, member, token_key)
    session = await add_session(
        transaction, member, token_key, device_id=body.device_id, paired_by_id=paired_by_id
    )
    code.used_at = transaction.now
    code.client_id = body.client_id
    code.session_id = session.id
    # A request that has fallen back may gain a new provider or admin, or return to its target.
    await reroute_open_requests(transaction)
    return build_session_response(session, member, token_key)
