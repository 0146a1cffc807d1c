"""Emailed codes. Every limit is per email address, because a clinic shares one IP address."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.models import OneTimeCode, SingleUseCode
from roomcue.auth.schemas import Verification
from roomcue.auth.secret_key import hash_with_secret_key
from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode
from roomcue.offices.transaction import OfficeTransaction

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
MAX_UNUSED_CODES_BY_PERIOD = {timedelta(hours=1): 5, timedelta(days=1): 10}
CODE_RETENTION = max(MAX_UNUSED_CODES_BY_PERIOD)


async def issue_codes(context: AppContext, email: str, rows: Sequence[OneTimeCode]) -> list[str]:
    """Generate a distinct code for each of `rows`, store them as one batch, and return the codes.

    Raise `code_limit` if `email` has too many unused codes.
    """
    numbers = secrets.SystemRandom().sample(range(1_000_000), len(rows))
    codes = [f"{number:06d}" for number in numbers]
    batch_id = uuid4()
    now = context.clock()
    async with context.session_factory.begin() as session:
        await _lock_address(session, email)
        await _check_code_limits(session, email, now)
        for row, code in zip(rows, codes, strict=True):
            row.email = email
            row.code_hash = hash_with_secret_key(context, f"{email}:{code}")
            row.batch_id = batch_id
            row.created_at = now
        session.add_all(rows)
    return codes


async def check_code(context: AppContext, body: Verification) -> OneTimeCode:
    """Return the valid code that matches `body`, or count a failed attempt against each one.

    A used code is valid only for the `client_id` that used it.
    """
    code_hash = hash_with_secret_key(context, f"{body.email}:{body.code}")
    async with context.session_factory.begin() as session:
        await _lock_address(session, body.email)
        statement = select(OneTimeCode).where(
            OneTimeCode.email == body.email,
            OneTimeCode.office_id.is_not(None),
            OneTimeCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
            build_redeemable_condition(OneTimeCode, body.client_id, context.clock()),
        )
        valid_rows = (await session.scalars(statement)).all()
        for row in valid_rows:
            if hmac.compare_digest(row.code_hash, code_hash):
                return row
        for row in valid_rows:
            row.failed_attempt_count += 1
    # Raised after the commit, so that the failed attempt is stored.
    raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, used, expired or out of attempts")


def build_redeemable_condition(
    model: type[SingleUseCode], client_id: UUID | None, now: datetime
) -> ColumnElement[bool]:
    """Match the unexpired codes that are unused, or were used by `client_id`."""
    is_available: ColumnElement[bool] = model.used_at.is_(None)
    if client_id is not None:
        is_available |= model.client_id == client_id
    return is_available & (model.created_at > now - CODE_LIFETIME)


async def cancel_emailed_codes(transaction: OfficeTransaction, email: str) -> None:
    """Cancel the office's codes for `email`. They still count towards its limits."""
    await _lock_address(transaction.session, email)
    await transaction.session.execute(
        update(OneTimeCode)
        .where(OneTimeCode.email == email, OneTimeCode.office_id == transaction.office_id)
        .values(is_cancelled=True)
    )


async def discard_undelivered_code(context: AppContext, row: OneTimeCode) -> None:
    """Delete `row`, so that a mail outage does not use up the address's limit.

    A code with a failed attempt keeps counting, or the outage would allow unlimited guesses.
    """
    async with context.session_factory.begin() as session:
        await _lock_address(session, row.email)
        await session.execute(
            delete(OneTimeCode).where(
                OneTimeCode.id == row.id, OneTimeCode.failed_attempt_count == 0
            )
        )


async def _lock_address(session: AsyncSession, email: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


async def _check_code_limits(session: AsyncSession, email: str, now: datetime) -> None:
    """Raise `code_limit`. A batch counts as one code, and only while all of it is unused."""
    statement = (
        select(func.min(OneTimeCode.created_at))
        .where(OneTimeCode.email == email)
        .group_by(OneTimeCode.batch_id)
        .having(func.count(OneTimeCode.used_at) == 0)
    )
    issue_times = (await session.scalars(statement)).all()
    for period, limit in MAX_UNUSED_CODES_BY_PERIOD.items():
        if sum(issued_at > now - period for issued_at in issue_times) >= limit:
            hour_count = period // timedelta(hours=1)
            message = f"email has reached its limit of {limit} unused codes in {hour_count} h"
            raise ApiError(ErrorCode.CODE_LIMIT, message, limit=limit)
