"""Route dependencies: who is calling, and the database access that the call gets."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.caller import Caller, authenticate_caller, require_admin
from roomcue.auth.tokens import SessionClaims, decode_session_token
from roomcue.context import AppContext
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction

_BEARER_SCHEME = HTTPBearer(scheme_name="sessionToken", auto_error=False)


@dataclass(frozen=True)
class ReadAccess:
    caller: Caller
    session: AsyncSession
    now: datetime


@dataclass(frozen=True)
class WriteAccess:
    caller: Caller
    transaction: OfficeTransaction


async def get_context(request: Request) -> AppContext:
    return cast(AppContext, request.app.state.context)


async def _decode_claims(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(_BEARER_SCHEME)],
) -> SessionClaims:
    context = await get_context(request)
    return decode_session_token(bearer.credentials if bearer else "", context.token_key)


# A token with a valid signature. The route still has to check the session that it names.
Claims = Annotated[SessionClaims, Depends(_decode_claims)]


@asynccontextmanager
async def begin_write(context: AppContext, claims: SessionClaims) -> AsyncIterator[WriteAccess]:
    """Lock the office, then authenticate, so that no write follows its author's deactivation."""
    async with begin_office_transaction(context, claims.office_id) as transaction:
        caller = await authenticate_caller(transaction.connection, claims, transaction.now)
        yield WriteAccess(caller, transaction)


@asynccontextmanager
async def begin_admin_write(
    context: AppContext, claims: SessionClaims
) -> AsyncIterator[WriteAccess]:
    """Like `AdminWrite`, for a route that must release the lock before it calls the mailer."""
    async with begin_write(context, claims) as write:
        require_admin(write.caller)
        yield write


async def _provide_read(request: Request, claims: Claims) -> AsyncIterator[ReadAccess]:
    context = await get_context(request)
    async with context.autocommit_session_factory() as session:
        connection = await session.connection()
        now = context.clock()
        yield ReadAccess(await authenticate_caller(connection, claims, now), session, now)


async def _provide_write(request: Request, claims: Claims) -> AsyncIterator[WriteAccess]:
    async with begin_write(await get_context(request), claims) as write:
        yield write


# The "function" scope commits and releases the connection before the response is sent.
MemberRead = Annotated[ReadAccess, Depends(_provide_read, scope="function")]
MemberWrite = Annotated[WriteAccess, Depends(_provide_write, scope="function")]


async def _get_admin_read(read: MemberRead) -> ReadAccess:
    require_admin(read.caller)
    return read


async def _get_admin_write(write: MemberWrite) -> WriteAccess:
    require_admin(write.caller)
    return write


AdminRead = Annotated[ReadAccess, Depends(_get_admin_read)]
AdminWrite = Annotated[WriteAccess, Depends(_get_admin_write)]
Context = Annotated[AppContext, Depends(get_context)]
PathId = Annotated[UUID, Path(alias="id")]
