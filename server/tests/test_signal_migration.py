"""Signal types that the first release stored."""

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


@pytest.fixture
def migrated_connection(empty_database_url):
    command.upgrade(build_alembic_config(empty_database_url), FIRST_REVISION)
    with create_migration_engine(empty_database_url).connect() as connection:
        connection.execute(INSERT_SIGNAL_TYPES)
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
