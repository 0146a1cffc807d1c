from urllib.parse import quote

import pytest
from sqlalchemy import func, select, text

from tests.support.database_proxy import add_url_parameters
from tests.support.harness import create_harness


@pytest.mark.parametrize(
    ("options", "name", "expected_value"),
    [
        ("-c lock_timeout=3s", "lock_timeout", "3s"),
        ("-c lock_timeout=3s", "statement_timeout", "8s"),
        ("-c lock_timeout=3s", "idle_in_transaction_session_timeout", "10s"),
        ("-c statement_timeout=5s", "statement_timeout", "5s"),
        ("-c timezone=Asia/Tokyo", "timezone", "UTC"),
    ],
)
async def test_options_override_every_default_except_time_zone(
    database_url, options, name, expected_value
):
    url = add_url_parameters(database_url, f"options={quote(options)}")

    async with create_harness(url) as harness:
        result = await harness.execute_statement(select(func.current_setting(name)))

    assert result.scalar_one() == expected_value


async def test_server_sends_no_startup_setting_that_pgbouncer_rejects(harness):
    statement = text("SELECT name FROM pg_settings WHERE source = 'client'")

    names = set((await harness.execute_statement(statement)).scalars())

    assert names <= {"application_name", "client_encoding", "DateStyle", "TimeZone"}
