"""What one server process or command shares between calls."""

from sqlalchemy.ext.asyncio import async_sessionmaker

from roomcue.background import BackgroundRunner
from roomcue.clock import Clock
from roomcue.database import create_database_engine
from roomcue.mail.mailer import Mailer
from roomcue.push.gateway import PushGateway
from roomcue.settings import Settings


class AppContext:
    def __init__(
        self, settings: Settings, *, mailer: Mailer, push_gateway: PushGateway, clock: Clock
    ) -> None:
        self.settings = settings
        self.secret_key = settings.secret_key.get_secret_value()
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

    async def aclose(self) -> None:
        await self.background.drain_tasks(timeout_seconds=2)
        await self.engine.dispose()
