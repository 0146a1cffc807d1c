"""Work that must not delay a reply."""

import asyncio
import logging
from collections.abc import Coroutine
from typing import Any

logger = logging.getLogger(__name__)


class BackgroundRunner:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, name: str, coroutine: Coroutine[Any, Any, None]) -> None:
        """Run `coroutine` without waiting for it. A failure is logged under `name`."""
        task = asyncio.create_task(coroutine, name=name)
        self._tasks.add(task)
        task.add_done_callback(self._handle_result)

    async def drain_tasks(self, timeout_seconds: float) -> None:
        """Wait for the running tasks, and cancel those that outlast `timeout_seconds`."""
        if self._tasks:
            _, pending_tasks = await asyncio.wait(self._tasks, timeout=timeout_seconds)
            for task in pending_tasks:
                task.cancel()

    def _handle_result(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.warning("%s failed: %r", task.get_name(), error)
