"""Session tokens. A token only names a session; the `AuthSession` row decides if it is valid."""

from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt

from roomcue.errors import ApiError, ErrorCode


class SessionClaims(NamedTuple):
    session_id: UUID
    member_id: UUID
    office_id: UUID


def encode_session_token(claims: SessionClaims, token_key: jwt.Key) -> str:
    payload = {
        "sid": str(claims.session_id),
        "sub": str(claims.member_id),
        "office": str(claims.office_id),
    }
    return jwt.encode(payload, token_key)


def get_key_fingerprint(token_key: jwt.Key) -> str:
    """Return the signature of an empty token, which changes with the key and does not reveal it."""
    return jwt.encode({}, token_key).rpartition(".")[2]


# The claims of a token never change, and verifying its signature costs as much as a query.
@lru_cache(maxsize=10_000)
def decode_session_token(token: str, token_key: jwt.Key) -> SessionClaims:
    try:
        payload = jwt.decode(token, token_key)
        return SessionClaims(UUID(payload["sid"]), UUID(payload["sub"]), UUID(payload["office"]))
    except (jwt.InvalidTokenError, KeyError, ValueError):
        message = "the session token is missing or invalid"
        raise ApiError(ErrorCode.SESSION_EXPIRED, message) from None
