import asyncio

import pytest

from roomcue.background import BackgroundRunner
from roomcue.batch_loader import BatchLoader


class RecordingSource:
    """Doubles every key but 0, once `is_released` is set."""

    def __init__(self):
        self.batches = []
        self.is_released = asyncio.Event()
        self.has_started = asyncio.Event()

    async def load_values(self, keys):
        self.batches.append(keys)
        self.has_started.set()
        await self.is_released.wait()
        return {key: 2 * key for key in keys if key != 0}


@pytest.fixture
def source():
    return RecordingSource()


@pytest.fixture
def loader(source):
    return BatchLoader(source.load_values, BackgroundRunner())


async def test_concurrent_keys_share_one_batch(source, loader):
    source.is_released.set()

    values = await asyncio.gather(*map(loader.load_value, [1, 2, 1]))

    assert (values, source.batches) == ([2, 4, 2], [[1, 2, 1]])


async def test_key_without_value_gives_none(source, loader):
    source.is_released.set()

    assert await loader.load_value(0) is None


async def test_key_does_not_join_running_batch(source, loader):
    first_lookup = asyncio.create_task(loader.load_value(1))
    await source.has_started.wait()

    second_lookup = asyncio.create_task(loader.load_value(1))
    source.is_released.set()
    await asyncio.gather(first_lookup, second_lookup)

    assert source.batches == [[1], [1]]


async def test_cancelled_lookup_does_not_affect_its_batch(source, loader):
    cancelled_lookup, other_lookup = (asyncio.create_task(loader.load_value(key)) for key in (1, 2))
    await source.has_started.wait()

    cancelled_lookup.cancel()
    source.is_released.set()

    assert await other_lookup == 4


async def test_error_reaches_every_lookup_of_its_batch():
    error = ConnectionError()

    async def raise_error(keys):
        raise error

    loader = BatchLoader(raise_error, BackgroundRunner())

    results = await asyncio.gather(*map(loader.load_value, [1, 2]), return_exceptions=True)

    assert results == [error, error]
