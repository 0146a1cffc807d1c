"""Tasks that run outside of an HTTP call."""

import asyncio
import logging
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from typing import Any

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_task(coroutine: Coroutine[Any, Any, None]) -> AsyncIterator[None]:
    """Run `coroutine` as a task, which is cancelled when the block exits."""
    task = asyncio.create_task(coroutine)
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


class BackgroundRunner:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, name: str, coroutine: Coroutine[Any, Any, None]) -> None:
        """Run `coroutine` without waiting for it. A failure is logged under `name`."""
        task = asyncio.create_task(coroutine, name=name)
        self._tasks.add(task)
        task.add_done_callback(self._handle_result)

    async def drain_tasks(self, timeout_seconds: float) -> None:
        """Wait for the running tasks, and cancel those that exceed `timeout_seconds`."""
        if self._tasks:
            _, pending_tasks = await asyncio.wait(self._tasks, timeout=timeout_seconds)
            for task in pending_tasks:
                task.cancel()

    def _handle_result(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.warning("%s failed: %r", task.get_name(), error)
