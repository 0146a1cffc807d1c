"""Scheduled work. Each job queries for what is due, so any number of processes may run it."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select, update

from roomcue.auth.codes import CODE_RETENTION
from roomcue.auth.models import AuthSession, OneTimeCode
from roomcue.auth.sessions import revoke_sessions
from roomcue.auth.tokens import get_key_fingerprint
from roomcue.context import AppContext
from roomcue.database import DATABASE_UNAVAILABLE_ERRORS
from roomcue.members.models import Member
from roomcue.members.status import build_ended_status_condition, end_statuses
from roomcue.offices.models import OfficeEntity
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction
from roomcue.pairing.models import PairingCode
from roomcue.presence.service import build_outdated_condition, update_presence
from roomcue.requests.models import SignalRequest, build_due_condition
from roomcue.requests.service import reroute_open_requests

logger = logging.getLogger(__name__)

NOTE_RETENTION = timedelta(days=30)
# Keeps one run far below the statement timeout, however many notes are overdue.
NOTE_BATCH_SIZE = 20_000
# The longest that a locked office delays the due work of the other offices.
OFFICE_LOCK_TIMEOUT_SECONDS = 2

Job = Callable[[AppContext], Awaitable[None]]


async def expire_sessions(context: AppContext) -> None:
    """Revoke the sessions that are idle, and those whose token another SECRET_KEY signed."""
    key_fingerprint = get_key_fingerprint(context.token_key)
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(
            update(AuthSession)
            .where(AuthSession.key_fingerprint.is_(None))
            .values(key_fingerprint=key_fingerprint)
        )
    is_idle = AuthSession.expires_at <= context.clock()
    is_due = is_idle | (AuthSession.key_fingerprint != key_fingerprint)
    await _process_due_rows(context, AuthSession, is_due, revoke_sessions)


async def end_due_statuses(context: AppContext) -> None:
    is_due = build_ended_status_condition(context.clock())
    await _process_due_rows(context, Member, is_due, end_statuses)


async def refresh_presence(context: AppContext) -> None:
    """Save this process's leases, and announce the members whose `is_connected` has changed."""
    now = context.clock()
    async with context.autocommit_engine.connect() as connection:
        await context.presence.save_leases(connection, now)
    await _process_due_rows(context, Member, build_outdated_condition(now), update_presence)


async def refresh_due_requests(context: AppContext) -> None:
    """Route the timed requests and make the offers that are due, and cancel expired requests."""
    is_due = build_due_condition(context.clock())
    await _process_due_rows(context, SignalRequest, is_due, reroute_open_requests)


async def erase_old_notes(context: AppContext) -> None:
    cutoff_time = context.clock() - NOTE_RETENTION
    request_ids = (
        select(SignalRequest.id)
        .where(SignalRequest.note.is_not(None), SignalRequest.ended_at <= cutoff_time)
        .limit(NOTE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.autocommit_engine.connect() as connection:
        # No device caches a request this old, so its version stays and nothing is emitted.
        await connection.execute(
            update(SignalRequest).where(SignalRequest.id.in_(request_ids)).values(note=None)
        )


async def delete_old_codes(context: AppContext) -> None:
    cutoff_time = context.clock() - CODE_RETENTION
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(delete(OneTimeCode).where(OneTimeCode.created_at <= cutoff_time))
        await connection.execute(delete(PairingCode).where(PairingCode.created_at <= cutoff_time))


JOB_INTERVAL_SECONDS: dict[Job, int] = {
    expire_sessions: 10,
    end_due_statuses: 1,
    refresh_presence: 1,
    refresh_due_requests: 1,
    erase_old_notes: 60,
    delete_old_codes: 60,
}


async def _process_due_rows(
    context: AppContext,
    model: type[OfficeEntity],
    is_due: ColumnElement[bool],
    process_rows: Callable[[OfficeTransaction, ColumnElement[bool]], Awaitable[None]],
) -> None:
    """Call `process_rows`, which evaluates `is_due` again, under the lock of each due office."""
    async with context.autocommit_engine.connect() as connection:
        office_ids = await connection.scalars(select(model.office_id).where(is_due).distinct())
    for office_id in office_ids:
        # A failure in one office does not stop the others. The next run retries that office.
        try:
            async with (
                asyncio.timeout(OFFICE_LOCK_TIMEOUT_SECONDS) as lock_timeout,
                begin_office_transaction(context, office_id) as transaction,
            ):
                lock_timeout.reschedule(None)
                await process_rows(transaction, is_due)
        except TimeoutError:
            logger.warning("Due %s skipped: office %s is locked", model.__tablename__, office_id)
        except DATABASE_UNAVAILABLE_ERRORS:
            raise
        except Exception:
            logger.exception(
                "Processing due %s of office %s failed", model.__tablename__, office_id
            )
