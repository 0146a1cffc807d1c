"""The settings, adapters and connection pool that the calls of one process share."""

import asyncio
from uuid import UUID
from weakref import WeakValueDictionary

import jwt
from sqlalchemy.ext.asyncio import async_sessionmaker

from roomcue.background import BackgroundRunner
from roomcue.clock import Clock
from roomcue.engine import create_database_engine
from roomcue.mail.mailer import Mailer
from roomcue.presence.tracker import PresenceTracker
from roomcue.push.gateway import PushGateway
from roomcue.push.socket_gateway import SocketPushGateway
from roomcue.settings import Settings
from roomcue.sync_access import SyncAccess

# One transaction holds the office's lock, and the next one waits for it in PostgreSQL.
MAX_TRANSACTIONS_PER_OFFICE = 2


class AppContext:
    def __init__(
        self,
        settings: Settings,
        *,
        mailer: Mailer,
        clock: Clock,
        push_gateway: PushGateway | None = None,
    ) -> None:
        """`push_gateway` defaults to a `SocketPushGateway`."""
        self.settings = settings
        self.token_key = jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")
        self.mailer = mailer
        self.clock = clock
        self.background = BackgroundRunner()
        self.presence = PresenceTracker(clock)
        # The listener holds the additional connection.
        pool_size = settings.database_pool_size + 1
        # For reads and single statements, to which a transaction would only add two round trips.
        self.autocommit_engine = create_database_engine(settings.database_url, pool_size=pool_size)
        self.autocommit_session_factory = async_sessionmaker(self.autocommit_engine)
        # For transactions. It shares the pool.
        self.engine = self.autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.push_gateway = push_gateway or SocketPushGateway(self.autocommit_engine)
        self.sync_access = SyncAccess(
            self.autocommit_engine, settings.database_pool_size, self.background
        )
        self._office_semaphores = WeakValueDictionary[UUID, asyncio.Semaphore]()

    def get_office_semaphore(self, office_id: UUID) -> asyncio.Semaphore:
        """Return the semaphore that keeps the writes to a locked office from filling the pool."""
        return self._office_semaphores.setdefault(
            office_id, asyncio.Semaphore(MAX_TRANSACTIONS_PER_OFFICE)
        )

    async def aclose(self) -> None:
        # A sign-in email that is being sent can take the whole SMTP timeout.
        await self.background.drain_tasks(self.settings.smtp_timeout_seconds + 2)
        await self.engine.dispose()
