"""Combines the lookups of concurrent calls into one query."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable, Mapping, Sequence
from typing import Generic, TypeVar

from roomcue.background import BackgroundRunner
from roomcue.deadline import enforce_deadline

# More than 1, so that a batch on a frozen connection does not block the later batches.
MAX_CONCURRENT_BATCHES = 2

Key = TypeVar("Key", bound=Hashable)
Value = TypeVar("Value")


class BatchLoader(Generic[Key, Value]):
    """Passes `load_values` the keys that arrived while the earlier batches were running.

    It adds no delay and caches nothing: a value is always read after its key was requested.
    """

    def __init__(
        self,
        load_values: Callable[[Sequence[Key]], Awaitable[Mapping[Key, Value]]],
        background: BackgroundRunner,
    ) -> None:
        self._load_values = load_values
        self._background = background
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_BATCHES)
        self._next_batch: dict[asyncio.Future[Value | None], Key] = {}

    async def load_value(self, key: Key) -> Value | None:
        """Return None if `load_values` has no value for `key`. Raise the error that it raises."""
        if not self._next_batch:
            self._background.start_task("Batch", self._run_next_batch())
        future: asyncio.Future[Value | None] = asyncio.get_running_loop().create_future()
        self._next_batch[future] = key
        return await future

    async def _run_next_batch(self) -> None:
        async with self._semaphore:
            batch, self._next_batch = self._next_batch, {}
            try:
                async with enforce_deadline():
                    values = await self._load_values(list(batch.values()))
            except Exception as error:
                for future in batch:
                    if not future.cancelled():
                        future.set_exception(error)
            else:
                for future, key in batch.items():
                    if not future.cancelled():
                        future.set_result(values.get(key))
