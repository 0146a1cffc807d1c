"""What one server process or command shares between calls."""

import asyncio
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import jwt
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker

from roomcue.background import BackgroundRunner
from roomcue.clock import Clock
from roomcue.database import POOL_TIMEOUT_SECONDS, create_database_engine
from roomcue.mail.mailer import Mailer
from roomcue.push.gateway import PushGateway
from roomcue.settings import Settings


class AppContext:
    def __init__(
        self, settings: Settings, *, mailer: Mailer, push_gateway: PushGateway, clock: Clock
    ) -> None:
        self.settings = settings
        self.token_key = jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")
        self.mailer = mailer
        self.push_gateway = push_gateway
        self.clock = clock
        self.background = BackgroundRunner()
        # For reads and single statements, to which a transaction would only add two round trips.
        self.autocommit_engine = create_database_engine(
            settings.database_url, pool_size=settings.database_pool_size
        )
        self.autocommit_session_factory = async_sessionmaker(self.autocommit_engine)
        # For transactions. It shares the pool.
        self.engine = self.autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self._sync_semaphore = asyncio.Semaphore(math.ceil(settings.database_pool_size * 0.7))

    @asynccontextmanager
    async def connect_for_sync(self) -> AsyncIterator[AsyncConnection]:
        """Get a connection for a handshake or a queue fetch, of which a restart causes thousands.

        The semaphore serves them in order of arrival, which the pool does not, and leaves part
        of the pool to sends and transitions.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._sync_semaphore.acquire()
        except TimeoutError:
            raise exc.TimeoutError(f"no connection within {POOL_TIMEOUT_SECONDS} s") from None
        try:
            async with self.autocommit_engine.connect() as connection:
                yield connection
        finally:
            self._sync_semaphore.release()

    async def aclose(self) -> None:
        # A sign-in email that is being sent can take the whole SMTP timeout.
        await self.background.drain_tasks(self.settings.smtp_timeout_seconds + 2)
        await self.engine.dispose()
