"""The one deadline of every HTTP call, socket handshake, job run and push."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

# Less than the app's 10 s timeout, so that the app still receives the error response.
DEADLINE_SECONDS = 9.5


class DeadlineError(Exception):
    """A block in `enforce_deadline` was cancelled after `DEADLINE_SECONDS`."""


@asynccontextmanager
async def enforce_deadline() -> AsyncIterator[asyncio.Timeout]:
    """Cancel the block after `DEADLINE_SECONDS`, and raise `DeadlineError`.

    A frozen database or proxy still acknowledges TCP keepalives and never applies its
    `statement_timeout`, so only a timer in this process can detect it.
    """
    try:
        async with asyncio.timeout(DEADLINE_SECONDS) as timeout:
            yield timeout
    except TimeoutError:
        raise DeadlineError(f"no response within {DEADLINE_SECONDS:g} s") from None
