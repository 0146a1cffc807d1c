"""The migrations, on rows of every table and every request state that version 1.0.0 stored."""

from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import MetaData, select

from roomcue.auth.models import AuthSession
from roomcue.auth.tokens import SessionClaims, encode_session_token
from roomcue.members.models import Member
from roomcue.migrations import apply_migrations, build_alembic_config, create_migration_engine
from tests.support.clients import MemberClient
from tests.support.harness import create_harness

FIRST_REVISION = "3f1c9a7d52be"
DUMP_PATH = Path(__file__).parent / "version_1_0_0.sql"
# Raising an office's versions makes every device fetch the directory again.
VERSION_COLUMNS = {"offices.version", "offices.directory_version"}


def read_tables(database_url):
    metadata = MetaData()
    rows_by_table = {}
    with create_migration_engine(database_url).connect() as connection:
        metadata.reflect(connection)
        for table in metadata.sorted_tables:
            columns = [column for column in table.columns if str(column) not in VERSION_COLUMNS]
            statement = select(*columns).order_by(*table.primary_key)
            rows_by_table[table.name] = connection.execute(statement).mappings().all()
    return rows_by_table


@pytest.fixture
def released_database_url(empty_database_url):
    command.upgrade(build_alembic_config(empty_database_url), FIRST_REVISION)
    with create_migration_engine(empty_database_url).begin() as connection:
        connection.exec_driver_sql(DUMP_PATH.read_text(encoding="utf-8"))
    return empty_database_url


@pytest.fixture
async def upgraded_harness(released_database_url):
    apply_migrations(released_database_url)
    async with create_harness(released_database_url) as harness:
        yield harness


@pytest.fixture
async def stored_admin(upgraded_harness):
    """The admin, with the session that version 1.0.0 created."""
    statement = select(AuthSession.id, Member.id, Member.office_id).join_from(
        AuthSession, Member, AuthSession.member_id == Member.id
    )
    result = await upgraded_harness.execute_statement(statement.where(Member.role == "admin"))
    claims = SessionClaims(*result.one())
    session = {
        "sessionToken": encode_session_token(claims, upgraded_harness.context.token_key),
        "member": {"id": str(claims.member_id), "email": "admin@clinic1.example"},
    }
    return MemberClient(upgraded_harness.http_client, session)


async def fetch_requests_by_note(member):
    queue = await member.fetch_json("/requests")
    return {request["note"]: request for request in queue["requests"]}


def test_upgrade_and_downgrade_keep_every_value(released_database_url):
    expected_rows = read_tables(released_database_url)

    apply_migrations(released_database_url)
    command.downgrade(build_alembic_config(released_database_url), FIRST_REVISION)

    assert all(expected_rows.values()), "the dump has to have rows in every table"
    assert read_tables(released_database_url) == expected_rows


async def test_snapshot_has_every_request(stored_admin):
    requests = await fetch_requests_by_note(stored_admin)

    assert {
        note: (request["status"], request["fallbackReason"], len(request["receipts"]))
        for note, request in requests.items()
    } == {
        "delivered": ("waiting", None, 1),
        "group": ("waiting", None, 0),
        "returned": ("waiting", None, 0),
        "offered": ("waiting", None, 0),
        "no candidate": ("waiting", "no_candidate", 0),
        "deactivated": ("waiting", "deactivation", 0),
        "emptied": ("waiting", "empty_group", 0),
        "acknowledged": ("acknowledged", None, 0),
        "done 🦷": ("done", None, 0),
        "cancelled": ("cancelled", None, 0),
        "expired": ("cancelled", None, 0),
    }


async def test_stored_request_is_late_after_ten_minutes(stored_admin):
    request = (await fetch_requests_by_note(stored_admin))["delivered"]

    assert (request["sentAt"], request["lateAt"]) == (
        "2026-01-12T16:00:00Z",
        "2026-01-12T16:10:00Z",
    )


async def test_stored_people_get_consecutive_colour_indexes(stored_admin):
    members = await stored_admin.fetch_json("/members")

    indexes = [member["colourIndex"] for member in members if member["roomId"] is None]
    assert sorted(indexes) == list(range(len(indexes)))


async def test_first_connection_changes_no_request(upgraded_harness, stored_admin):
    expected_requests = await fetch_requests_by_note(stored_admin)

    await upgraded_harness.advance_time(seconds=60)

    assert (await stored_admin.fetch_json("/members/me"))["isConnected"] is True
    assert await fetch_requests_by_note(stored_admin) == expected_requests


async def test_stored_offer_moves_on_after_two_minutes(upgraded_harness, stored_admin):
    await upgraded_harness.advance_time(minutes=2)

    assert len((await fetch_requests_by_note(stored_admin))["offered"]["recipientIds"]) == 2


async def test_history_keeps_first_target_after_handover(stored_admin):
    request = (await fetch_requests_by_note(stored_admin))["group"]

    await stored_admin.apply_transition(
        request, "reassign", targetKind="person", targetMemberId=stored_admin.id
    )

    events = (await stored_admin.fetch_json(f"/requests/{request['id']}"))["events"]
    assert [event["targetKind"] for event in events] == ["group", "person"]
