import asyncio

import pytest
from click.testing import CliRunner
from hypothesis import HealthCheck, settings

from dev.databases import create_temporary_database
from dev.server_process import build_environment
from dev.smtp_server import run_smtp_server
from roomcue.cli import main
from tests.support.harness import create_harness
from tests.support.live_server import run_live_server
from tests.support.office_snapshot import create_office_snapshot, restore_office

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("roomcue_test") as url:
        yield url


@pytest.fixture
def empty_database_url():
    with create_temporary_database("roomcue_test", is_migrated=False) as url:
        yield url


@pytest.fixture(scope="session")
async def shared_harness(database_url):
    async with create_harness(database_url) as harness:
        yield harness


@pytest.fixture
async def harness(shared_harness):
    await shared_harness.reset_state()
    return shared_harness


@pytest.fixture
async def live_server(harness, database_url):
    """Shares only the database with `harness`, as a second process would."""
    async with run_live_server(database_url) as server:
        yield server


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as server:
        yield server


@pytest.fixture
def run_command(harness, database_url, smtp_server):
    async def run_command(*arguments, **overrides):
        environment = build_environment(database_url, smtp_server.port) | overrides
        return await asyncio.to_thread(
            CliRunner().invoke,
            main,
            list(map(str, arguments)),
            env=environment,
            catch_exceptions=False,
        )

    return run_command


@pytest.fixture(scope="session")
async def office_snapshot(shared_harness):
    return await create_office_snapshot(shared_harness)


@pytest.fixture
async def office(harness, office_snapshot):
    return await restore_office(harness, office_snapshot)


@pytest.fixture
async def other_office(harness, office):
    """Depends on `office`, whose members must have the first email domain."""
    return await harness.create_office("Oak Park Vets")


@pytest.fixture
def admin(office):
    return office.admin


@pytest.fixture
def staff(office):
    return office.staff


@pytest.fixture
def first_provider(office):
    return office.first_provider


@pytest.fixture
def second_provider(office):
    return office.second_provider


@pytest.fixture
async def invite(office):
    return await office.create_invite()


@pytest.fixture
async def group_request(harness, office):
    """A Waiting request for both providers, whose alerts are already taken."""
    request = await office.send_request("group")
    await harness.take_alerted_ids()
    return request


@pytest.fixture
async def acknowledged_request(group_request, first_provider):
    return await first_provider.apply_transition(group_request, "ack")
