"""One-time codes. Every limit is per email address, because a clinic shares one IP address."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.models import OneTimeCode
from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
MAX_UNUSED_CODES_BY_PERIOD = {timedelta(hours=1): 5, timedelta(days=1): 10}
CODE_RETENTION = max(MAX_UNUSED_CODES_BY_PERIOD)


async def issue_codes(context: AppContext, email: str, rows: Sequence[OneTimeCode]) -> list[str]:
    """Complete and store `rows`, and return a distinct code for each. Raise `code_limit`."""
    numbers = secrets.SystemRandom().sample(range(1_000_000), len(rows))
    codes = [f"{number:06d}" for number in numbers]
    batch_id = uuid4()
    now = context.clock()
    async with context.session_factory.begin() as session:
        await _lock_address(session, email)
        await _check_code_limits(session, email, now)
        for row, code in zip(rows, codes, strict=True):
            row.email = email
            row.code_hash = _hash_code(context, email, code)
            row.batch_id = batch_id
            row.created_at = now
        session.add_all(rows)
    return codes


async def consume_code(context: AppContext, email: str, code: str) -> OneTimeCode:
    """Mark the matching live code as used, or count a failed attempt against every live code."""
    code_hash = _hash_code(context, email, code)
    now = context.clock()
    async with context.session_factory.begin() as session:
        await _lock_address(session, email)
        statement = select(OneTimeCode).where(
            OneTimeCode.email == email,
            OneTimeCode.used_at.is_(None),
            OneTimeCode.created_at > now - CODE_LIFETIME,
            OneTimeCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        live_rows = (await session.scalars(statement)).all()
        for row in live_rows:
            if hmac.compare_digest(row.code_hash, code_hash):
                row.used_at = now
                return row
        for row in live_rows:
            row.failed_attempt_count += 1
    # Raised after the commit, so that the failed attempt is stored.
    raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, used, expired or out of attempts")


async def discard_undelivered_codes(context: AppContext, row: OneTimeCode) -> None:
    """Delete the batch of `row`, so that a mail outage does not use up the address's limit.

    A batch with a failed attempt keeps counting, or the outage would allow unlimited guesses.
    """
    async with context.session_factory.begin() as session:
        await _lock_address(session, row.email)
        await session.execute(
            delete(OneTimeCode).where(
                OneTimeCode.email == row.email,
                OneTimeCode.batch_id == row.batch_id,
                OneTimeCode.failed_attempt_count == 0,
            )
        )


async def _lock_address(session: AsyncSession, email: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


async def _check_code_limits(session: AsyncSession, email: str, now: datetime) -> None:
    """The codes of one message count once, and not at all after one of them is used."""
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


def _hash_code(context: AppContext, email: str, code: str) -> str:
    """Use a keyed hash: a plain hash of six digits can be reversed by enumeration."""
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
