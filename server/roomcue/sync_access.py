"""The database access of socket handshakes and queue fetches. A restart causes thousands."""

import asyncio
import math
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from roomcue.auth.caller import CALLER_COLUMNS, check_caller, is_renewal_due, renew_session
from roomcue.auth.models import AuthSession
from roomcue.auth.tokens import SessionClaims
from roomcue.background import BackgroundRunner
from roomcue.batch_loader import BatchLoader
from roomcue.database import AnyRow
from roomcue.members.models import Member
from roomcue.offices.models import Office
from roomcue.requests.cursor import EPOCH_COLUMNS

# The rest of the pool is reserved for sends and transitions.
POOL_SHARE = 0.7

# One row for each pair of elements of the two arrays. `position` starts at 1.
_CLAIMS = (
    func.unnest(
        bindparam("session_ids", type_=ARRAY(Uuid)), bindparam("member_ids", type_=ARRAY(Uuid))
    )
    .table_valued("session_id", "member_id", with_ordinality="position")
    .render_derived()
)
_SELECT_CALLERS = (
    select(_CLAIMS.c.position, *CALLER_COLUMNS)
    .add_columns(Office.version, Office.directory_version, Office.time_zone, *EPOCH_COLUMNS)
    .join_from(_CLAIMS, Member, Member.id == _CLAIMS.c.member_id)
    .join(Office)
    .outerjoin(AuthSession, AuthSession.id == _CLAIMS.c.session_id)
)


class SyncAccess:
    def __init__(self, engine: AsyncEngine, pool_size: int, background: BackgroundRunner) -> None:
        self._engine = engine
        self._semaphore = asyncio.Semaphore(math.ceil(pool_size * POOL_SHARE))
        self._caller_loader = BatchLoader(self._load_callers, background)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Get a connection from `POOL_SHARE` of the pool. Unlike the pool, this is FIFO."""
        async with self._semaphore, self._engine.connect() as connection:
            yield connection

    async def authenticate_caller(self, claims: SessionClaims, now: datetime) -> AnyRow:
        """Check and renew the session. Return its row of `_SELECT_CALLERS`."""
        row = check_caller(claims, await self._caller_loader.load_value(claims), now)
        if is_renewal_due(row, now):
            async with self.connect() as connection:
                await renew_session(connection, claims.session_id, now)
        return row

    async def _load_callers(self, batch: Sequence[SessionClaims]) -> dict[SessionClaims, AnyRow]:
        parameters = {
            "session_ids": [claims.session_id for claims in batch],
            "member_ids": [claims.member_id for claims in batch],
        }
        async with self.connect() as connection:
            rows = await connection.execute(_SELECT_CALLERS, parameters)
        return {batch[row.position - 1]: row for row in rows}
