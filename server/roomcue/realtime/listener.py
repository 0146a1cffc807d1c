"""The `LISTEN` connection, which passes the channel's messages to the `SocketHub`."""

import asyncio
import logging
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from typing import cast
from uuid import uuid4

import psycopg
from sqlalchemy import exc, select, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from roomcue.background import run_task
from roomcue.database import AnyRow, describe_database_error
from roomcue.deadline import DeadlineError, enforce_deadline
from roomcue.realtime.channel import (
    CHANNEL_NAME,
    PROBE_TIMEOUT_SECONDS,
    ChannelMessage,
    ProbeMessage,
    publish_messages,
    read_messages,
)
from roomcue.realtime.hub import SocketHub
from roomcue.requests.cursor import EPOCH_COLUMNS

logger = logging.getLogger(__name__)

LISTENER_APPLICATION_NAME = "roomcue-listener"
RECONNECT_DELAY_SECONDS = 0.5
# A frozen connection is detected within this interval plus `DEADLINE_SECONDS`.
HEARTBEAT_INTERVAL_SECONDS = 2

_SELECT_EPOCH = select(*EPOCH_COLUMNS)


class _ListenerError(Exception):
    """The connection responds to queries, but the devices would miss changes."""


@asynccontextmanager
async def run_listener(engine: AsyncEngine, hub: SocketHub) -> AsyncIterator[None]:
    """Relay the channel to `hub`. Entering waits until the first attempt succeeds or fails."""
    has_started = asyncio.Event()
    async with run_task(_listen_with_retries(engine, hub, has_started)):
        await has_started.wait()
        yield


async def _listen_with_retries(
    engine: AsyncEngine, hub: SocketHub, has_started: asyncio.Event
) -> None:
    while True:
        try:
            await _relay_messages(engine, hub, has_started)
        except (psycopg.Error, exc.DBAPIError, DeadlineError, _ListenerError) as error:
            is_first_failure = hub.is_accepting_sockets or not has_started.is_set()
            if is_first_failure:
                logger.warning("LISTEN connection failed: %s", describe_database_error(error))
            if isinstance(error, DeadlineError):
                # The idle connections may be frozen too, and each would fail one more call.
                await engine.dispose()
        except Exception:
            logger.exception("Relaying a message failed")
        has_started.set()
        # A client whose socket closes polls, and fetches the missed changes when it reconnects.
        await hub.reject_sockets()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _relay_messages(engine: AsyncEngine, hub: SocketHub, has_started: asyncio.Event) -> None:
    # The connection comes from the pool, whose idle connections may fill the role's limit.
    async with enforce_deadline():
        connection = await engine.connect()
    try:
        async with enforce_deadline():
            await connection.execute(text(f"SET application_name = '{LISTENER_APPLICATION_NAME}'"))
            await connection.execute(text(f"LISTEN {CHANNEL_NAME}"))
            epoch = (await connection.execute(_SELECT_EPOCH)).one()
        async with aclosing(_receive_notifications(connection, epoch)) as notifications:
            messages = read_messages(notifications)
            await _check_delivery(engine, messages)
            if has_started.is_set():
                logger.info("LISTEN connection restored")
            hub.accept_sockets()
            has_started.set()
            async for message in messages:
                await hub.deliver_message(message)
    finally:
        # A connection that is listening must not return to the pool.
        await connection.invalidate()
        await connection.close()


async def _check_delivery(engine: AsyncEngine, messages: AsyncIterator[ChannelMessage]) -> None:
    """Publish a probe on another connection, and discard `messages` until it arrives.

    No socket is connected during this check, so the discarded messages have no receiver.
    """
    probe: ProbeMessage = {"kind": "probe", "probe_id": uuid4().hex}
    async with enforce_deadline(), engine.connect() as connection:
        await publish_messages(connection, [probe])
    try:
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
            async for message in messages:
                if message == probe:
                    return
    except TimeoutError:
        raise _ListenerError(
            f"a test notification did not arrive within {PROBE_TIMEOUT_SECONDS:g} s;"
            " a connection pooler in transaction mode drops notifications"
        ) from None


async def _receive_notifications(
    connection: AsyncConnection, epoch: AnyRow
) -> AsyncGenerator[psycopg.Notify]:
    """Yield notifications until a heartbeat query times out or returns another `epoch`."""
    pooled_connection = await connection.get_raw_connection()
    driver_connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    while True:
        notifications = driver_connection.notifies(timeout=HEARTBEAT_INTERVAL_SECONDS)
        async with aclosing(notifications):
            async for notification in notifications:
                yield notification
        async with enforce_deadline():
            current_epoch = (await connection.execute(_SELECT_EPOCH)).one()
        if current_epoch != epoch:
            raise _ListenerError("the offices table was replaced, as by a restore")
