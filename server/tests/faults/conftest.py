import pytest

from tests.support.database_proxy import DatabaseProxy
from tests.support.live_server import run_live_server


@pytest.fixture(autouse=True)
def short_listener_intervals(monkeypatch):
    monkeypatch.setattr("roomcue.realtime.listener.HEARTBEAT_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr("roomcue.realtime.listener.RECONNECT_DELAY_SECONDS", 0.05)


@pytest.fixture
def set_deadline(monkeypatch):
    """A function that sets the seconds of every deadline that starts afterwards."""
    return lambda seconds: monkeypatch.setattr("roomcue.deadline.DEADLINE_SECONDS", seconds)


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start_forwarding()
    yield proxy
    proxy.stop_forwarding()


@pytest.fixture
async def proxied_server(harness, proxy):
    async with run_live_server(proxy.database_url) as server:
        yield server


@pytest.fixture
def proxied_staff(proxied_server, staff):
    return proxied_server.create_member_client(staff)
