import asyncio
import socket

import pytest
from click.testing import CliRunner
from sqlalchemy import func, select

from dev.__main__ import main
from dev.accounts import MemberSeed, add_signed_in_members
from dev.confirming_push_gateway import ConfirmingPushGateway
from dev.logins import create_login_router
from dev.ports import find_free_port
from dev.seed import seed_database
from dev.settings import LOOPBACK_HOST
from roomcue.offices.schemas import OfficeCreate
from roomcue.offices.service import create_office
from roomcue.requests.models import IS_OPEN
from tests.support.clients import MemberClient
from tests.support.harness import create_harness


@pytest.fixture(autouse=True)
def short_history(monkeypatch):
    monkeypatch.setattr("dev.seed.history.DAY_COUNT", 2)


@pytest.fixture
async def seeded_harness(harness, database_url):
    async with create_harness(database_url) as seeded_harness:
        office_id = await seed_database(seeded_harness.context)
        seeded_harness.app.include_router(create_login_router(office_id))
        yield seeded_harness


async def count_open_requests(harness):
    return (await harness.execute_statement(select(func.count()).where(IS_OPEN))).scalar_one()


async def test_seed_adds_no_request_while_any_is_open(seeded_harness):
    await seed_database(seeded_harness.context)

    assert await count_open_requests(seeded_harness) == 10


async def test_seed_replaces_expired_requests(seeded_harness):
    await seeded_harness.advance_time(days=2)

    await seed_database(seeded_harness.context)

    assert await count_open_requests(seeded_harness) == 10


async def test_seed_skips_no_sample(harness, caplog):
    await seed_database(harness.context)

    assert caplog.messages == []


async def test_logins_include_room_computer(seeded_harness):
    members = (await seeded_harness.http_client.get("/dev/logins")).json()

    assert [member["displayName"] for member in members if member["roomId"]] == ["Room 2"]


async def test_all_sample_teammates_but_one_stay_connected(seeded_harness):
    await seeded_harness.advance_time(minutes=10)

    members = (await seeded_harness.http_client.get("/dev/logins")).json()

    people = [member for member in members if member["roomId"] is None]
    assert [person["displayName"] for person in people if not person["isConnected"]] == ["Tomás"]


async def test_login_signs_listed_member_in(seeded_harness):
    member_id = (await seeded_harness.http_client.get("/dev/logins")).json()[0]["id"]

    session = (await seeded_harness.post(f"/dev/logins/{member_id}")).json()

    client = MemberClient(seeded_harness.http_client, session)
    assert (await client.fetch_json("/members/me"))["id"] == member_id


async def test_login_is_limited_to_seeded_office(seeded_harness, other_office):
    assert (await seeded_harness.post(f"/dev/logins/{other_office.admin.id}")).status_code == 404


async def test_only_stand_in_device_confirms_push(harness, office):
    await harness.disconnect_member(office.second_provider)
    context = harness.context
    context.push_gateway = ConfirmingPushGateway(context, context.push_gateway)

    request = await office.send_request("group")
    await harness.wait_for_background_tasks()

    [receipt] = (await office.fetch_request(request))["receipts"]
    assert receipt["memberId"] == office.first_provider.id


async def test_fixture_emails_derive_from_names(harness, office):
    seeds = [MemberSeed(display_name=name, role="staff") for name in ("Dr. Ito", "Maya", "Maya")]
    body = OfficeCreate(name="Elm Eye Care", plan="pro", time_zone="UTC")
    new_office = await create_office(harness.context, body)

    sessions = await add_signed_in_members(harness.context, new_office.id, seeds)

    assert [session.member.email for session in sessions] == [
        "dr.ito@clinic2.example",
        "maya@clinic2.example",
        "maya2@clinic2.example",
    ]


async def test_concurrent_fixture_offices_get_distinct_emails(harness):
    offices = await asyncio.gather(*(harness.create_office() for _ in range(5)))

    assert len({office.admin.email for office in offices}) == 5


def test_port_in_use_is_reported_in_one_line():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]

        result = CliRunner().invoke(main, [f"--host={LOOPBACK_HOST}", f"--port={port}"])

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith(f"Port {port} is in use")


def test_unreachable_database_is_reported_in_one_line():
    environment = {"DATABASE_URL": f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/roomcue_dev"}
    arguments = [f"--host={LOOPBACK_HOST}", f"--port={find_free_port()}"]

    result = CliRunner().invoke(main, arguments, env=environment)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("Cannot use PostgreSQL")
