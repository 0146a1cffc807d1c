import httpx
import psycopg
import pytest
from psycopg import sql

from dev.databases import drop_database, get_database_name, get_database_url
from dev.ports import find_free_port
from dev.server_process import run_server_process
from dev.smtp_server import get_body_text
from roomcue.clock import get_system_time
from tests.support.clients import get_error

OFFICE_OPTIONS = {
    "--name": "Elm Eye Care",
    "--admin-email": "Owner@Example.com",
    "--plan": "basic",
    "--time-zone": "america/new york",
}


def build_create_arguments(overrides=None):
    options = OFFICE_OPTIONS | (overrides or {})
    return ["create-office", *(f"{name}={value}" for name, value in options.items())]


def get_activation_url(result):
    return result.stdout.split()[-1]


async def test_create_office_prints_link_that_activates_admin(harness, run_command):
    result = await run_command(*build_create_arguments())

    admin = await harness.activate_invite(
        {"activationUrl": get_activation_url(result), "email": "owner@example.com"}
    )

    assert admin.member["role"] == "admin"


async def test_create_office_stores_its_options(run_command):
    await run_command(*build_create_arguments())

    result = await run_command("list-offices")

    assert result.stdout.endswith("  basic  active    America/New_York  Elm Eye Care\n")


async def test_create_office_emails_link(run_command, smtp_server):
    result = await run_command(*build_create_arguments())

    assert get_activation_url(result) in get_body_text(smtp_server.messages.get_nowait())


async def test_create_office_prints_link_when_mail_is_down(run_command):
    result = await run_command(*build_create_arguments(), SMTP_PORT=str(find_free_port()))

    assert result.exit_code == 0
    assert "#token=" in result.stdout
    assert "The email was not sent" in result.stderr


@pytest.mark.parametrize(
    ("option", "value", "message"),
    [
        ("--time-zone", "Central", "Invalid time zone"),
        ("--time-zone", "CET", "Invalid time zone"),
        ("--admin-email", "owner", "Invalid email"),
        ("--name", " ", "Invalid name"),
    ],
)
async def test_invalid_option_creates_no_office(run_command, option, value, message):
    result = await run_command(*build_create_arguments({option: value}))

    assert message in result.stderr
    assert (await run_command("list-offices")).stdout == ""


async def test_list_offices_shows_changes(run_command, office):
    await run_command("update-office", office.id, "--plan=basic", "--name=Elm", "--time-zone=UTC")

    result = await run_command("list-offices")

    assert result.stdout.split() == [str(office.id), "basic", "active", "UTC", "Elm"]


async def test_deactivating_office_signs_members_out(run_command, office):
    await run_command("update-office", office.id, "--inactive")

    assert get_error(await office.staff.get("/requests")) == (401, "office_inactive")


async def test_unknown_office_is_named(run_command, office):
    result = await run_command("update-office", office.room["id"], "--plan=pro")

    assert result.stderr == f"Error: office {office.room['id']} does not exist\n"


async def test_invite_admin_replaces_pending_invite(harness, run_command, office, invite):
    result = await run_command("invite-admin", office.id, f"--email={invite['email']}")

    admin = await harness.activate_invite(invite | {"activationUrl": get_activation_url(result)})

    assert admin.member["role"] == "admin"


async def test_invite_admin_promotes_existing_member(run_command, office, staff):
    await run_command("invite-admin", office.id, f"--email={staff.email}")

    assert (await staff.fetch_json("/members/me"))["role"] == "admin"


async def test_invite_admin_cancels_pairing_code_of_promoted_member(
    harness, run_command, office, staff
):
    pairing_code = await office.admin.create_item(f"/members/{staff.id}/pairing-code")

    await run_command("invite-admin", office.id, f"--email={staff.email}")

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == 410


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "sqlite:///roomcue"),
        ("DATABASE_URL", "postgresql://127.0.0.1:{free_port}/roomcue"),
        ("DATABASE_URL", "postgresql://roomcue:100%@/roomcue"),
        ("PUBLIC_URL", "clinic.example.com"),
        ("PUBLIC_URL", "https://clinic.example.com/app/"),
        ("PUBLIC_URL", "https://clinic.example.com/?office=1"),
        ("SMTP_HOST", "127.0.0.1:587"),
        ("SMTP_HOST", "smtp..example.com"),
        ("SMTP_PORT", "smtp"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_FROM", "Roomcue"),
        ("SMTP_FROM", "roomcue@"),
        ("SMTP_FROM", "Roomcue roomcue@example.com"),
        ("SMTP_USERNAME", "user-without-password"),
        ("WEB_DIRECTORY", "missing-directory"),
    ],
)
async def test_invalid_setting_stops_command_with_one_line(run_command, name, value):
    value = value and value.format(free_port=find_free_port())

    result = await run_command("list-offices", **{name: value})

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert name in line


async def test_command_rejects_unmigrated_database(run_command, empty_database_url):
    result = await run_command("list-offices", DATABASE_URL=empty_database_url)

    assert "Run `roomcue migrate`" in result.stderr


async def test_migrate_makes_empty_database_usable(run_command, empty_database_url):
    await run_command("migrate", DATABASE_URL=empty_database_url)

    assert (await run_command("list-offices", DATABASE_URL=empty_database_url)).exit_code == 0


@pytest.fixture(params=["LATIN1", "SQL_ASCII"])
def non_utf8_database_url(request, database_url):
    name = f"{get_database_name(database_url)}_encoding"
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 LOCALE 'C' ENCODING {}")
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(name), request.param))
    yield get_database_url(name)
    drop_database(get_database_url(name))


async def test_migrate_rejects_database_that_is_not_utf8(run_command, non_utf8_database_url):
    result = await run_command("migrate", DATABASE_URL=non_utf8_database_url)

    assert "expected UTF8" in result.stderr


async def test_serve_runs_without_dev_features(harness, database_url):
    async with (
        run_server_process(database_url) as server,
        httpx.AsyncClient(base_url=server.url, trust_env=False) as http_client,
    ):
        health = await http_client.get("/health", headers={"Origin": "https://other.example.com"})
        mailbox = await http_client.get("/dev/mailbox")

    assert (health.status_code, mailbox.status_code) == (200, 404)
    assert "Access-Control-Allow-Origin" not in health.headers


async def test_create_pairing_code_prints_link_that_signs_admin_in(harness, office, run_command):
    result = await run_command(
        "create-pairing-code", office.id, "--email", office.admin.email.upper()
    )

    harness.clock.set_time(get_system_time())
    device = await harness.pair_device({"code": result.stdout.partition("/app/pair#code=")[2]})

    assert device.id == office.admin.id


async def test_create_pairing_code_names_unknown_address(office, run_command):
    result = await run_command("create-pairing-code", office.id, "--email", "sam@example.com")

    assert (result.exit_code, result.stderr) == (
        1,
        "Error: No active member of the office has the address sam@example.com.\n",
    )
