"""The LISTEN connection that feeds a process's sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

import psycopg
from psycopg import sql

from roomcue.context import AppContext
from roomcue.database import CONNECTION_PARAMETERS, describe_database_error
from roomcue.realtime.channel import CHANNEL_NAME, read_messages
from roomcue.realtime.hub import SocketHub

logger = logging.getLogger(__name__)

LISTENER_APPLICATION_NAME = "roomcue-listener"
RECONNECT_DELAY_SECONDS = 0.5


@asynccontextmanager
async def run_listener(context: AppContext, hub: SocketHub) -> AsyncIterator[None]:
    """Relay the channel to `hub`. Entering waits until the first connection is listening."""
    has_started = asyncio.Event()
    task = asyncio.create_task(_listen_with_retries(context, hub, has_started))
    try:
        await has_started.wait()
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _listen_with_retries(
    context: AppContext, hub: SocketHub, has_started: asyncio.Event
) -> None:
    while True:
        try:
            await _relay_messages(context, hub, has_started)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed: %s", describe_database_error(error))
        except Exception:
            logger.exception("Relaying a message failed")
        # Messages are missed from here on. Clients poll, and fetch again when they reconnect.
        await hub.refuse_sockets()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _relay_messages(context: AppContext, hub: SocketHub, has_started: asyncio.Event) -> None:
    async with await psycopg.AsyncConnection.connect(
        context.settings.database_url,
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        **CONNECTION_PARAMETERS,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL_NAME)))
        # Whatever broke the previous connection has probably broken the pooled ones too.
        await context.engine.dispose()
        hub.accept_sockets()
        has_started.set()
        async with aclosing(connection.notifies()) as notifications:
            async for message in read_messages(notifications):
                await hub.deliver_message(message)
