"""Signal types and answers that the first release stored."""

import pytest
from alembic import command
from sqlalchemy import text

from roomcue.migrations import apply_migrations, build_alembic_config, create_migration_engine

FIRST_REVISION = "3f1c9a7d52be"

INSERT_SIGNAL_TYPES = text(
    """
    WITH office AS (
        INSERT INTO offices
        VALUES (gen_random_uuid(), 'Maple', 'pro', 'UTC', true, now(), 7, 5) RETURNING id
    )
    INSERT INTO signal_types (id, office_id, label, name_key, colour, urgency, built_in, archived)
    SELECT gen_random_uuid(), office.id, label, lower(label), '#00796B', 2, built_in, false
    FROM office, (VALUES ('Ready for check', true), ('X-rays', false)) AS signal (label, built_in)
    """
)

# Ana acknowledges the request and returns it. Ben then finishes it.
INSERT_RETURNED_REQUEST = text(
    """
    WITH member AS (
        INSERT INTO members (id, office_id, email, display_name, role, is_provider, available,
            active, is_signed_in, last_active_at, version)
        SELECT gen_random_uuid(), id, person || '@example.com', person, 'provider', true, true,
            true, true, now(), 1
        FROM offices, unnest(ARRAY['Ana', 'Ben']) AS person RETURNING id, display_name
    ), room AS (
        INSERT INTO rooms (id, office_id, name, name_key, archived)
        SELECT gen_random_uuid(), id, 'Lab', 'lab', false FROM offices RETURNING id
    ), request AS (
        INSERT INTO requests (id, office_id, client_id, version, signal_type_id, room_id, urgency,
            sender_id, target_kind, recipient_ids, is_fallback, offered_member_ids, status,
            assignee_id, transition_client_ids, created_at, first_answered_at, done_at, ended_at)
        SELECT gen_random_uuid(), office_id, gen_random_uuid(), 1, signal_types.id, room.id, 2,
            member.id, 'next', '{}', false, '{}', 'done',
            member.id, '{}', now(), now(), now(), now()
        FROM signal_types, room, member WHERE built_in AND display_name = 'Ben' RETURNING id
    )
    INSERT INTO request_events (id, request_id, sequence_number, kind, member_id, at)
    SELECT gen_random_uuid(), request.id, sequence_number, kind, member.id, now()
    FROM request, member JOIN (
        VALUES (1, 'created', 'Ben'), (2, 'ack', 'Ana'), (3, 'reassign', 'Ana'), (4, 'done', 'Ben')
    ) AS event (sequence_number, kind, display_name) USING (display_name)
    """
)


@pytest.fixture
def migrated_connection(empty_database_url):
    command.upgrade(build_alembic_config(empty_database_url), FIRST_REVISION)
    with create_migration_engine(empty_database_url).connect() as connection:
        connection.execute(INSERT_SIGNAL_TYPES)
        connection.execute(INSERT_RETURNED_REQUEST)
        connection.commit()
        apply_migrations(empty_database_url)
        yield connection


def test_migration_adds_keys_icons_and_timers(migrated_connection):
    statement = text(
        "SELECT label, built_in_key, icon, late_after_minutes, alert_delay_minutes"
        " FROM signal_types ORDER BY label"
    )

    assert migrated_connection.execute(statement).all() == [
        ("Ready for check", "ready_for_check", "search", 10, 0),
        ("X-rays", None, "notifications", 10, 0),
    ]


def test_migration_outdates_cached_directories(migrated_connection):
    assert migrated_connection.scalar(text("SELECT directory_version FROM offices")) > 7


def test_migration_finds_who_answered_first(migrated_connection):
    statement = text(
        "SELECT display_name FROM requests JOIN members ON members.id = first_answered_by_id"
    )

    assert migrated_connection.scalar(statement) == "Ana"
