import logging

import httpx
import pytest
from sqlalchemy import text

from tests.support.clients import get_error, get_invite_token
from tests.support.harness import wait_until

NOTE = "Sensitive note"


@pytest.fixture
async def live_harness(live_server, caplog):
    """Calls the live server over TCP, so that Uvicorn's loggers take part."""
    for logger_name in ("roomcue", "uvicorn.error"):
        caplog.set_level(logging.INFO, logger_name)
    async with httpx.AsyncClient(base_url=live_server.url, trust_env=False) as http_client:
        live_server.harness.http_client = http_client
        yield live_server.harness


@pytest.fixture
async def failing_insert(harness):
    await harness.execute_statement(text("ALTER TABLE requests ADD CONSTRAINT fault CHECK (false)"))
    yield
    await harness.execute_statement(text("ALTER TABLE requests DROP CONSTRAINT fault"))


async def test_failed_insert_is_logged_without_note(live_harness, failing_insert, caplog):
    office = await live_harness.create_office()

    response = await office.post_request(note=NOTE)

    assert get_error(response) == (500, "internal_error")
    await wait_until(lambda: 'violates check constraint "fault"' in caplog.text)
    assert NOTE not in caplog.text


async def test_logs_contain_no_note_token_or_code(live_server, live_harness, caplog):
    live_harness.context.push_gateway.mode = "fail"
    office = await live_harness.create_office()
    invite = await office.create_invite()
    member = await live_harness.activate_invite(invite)
    await live_server.connect_socket(member)
    await office.post_request(sender=member, note=NOTE * 20)
    await office.send_request(sender=member, note=NOTE)

    await wait_until(lambda: "Push failed" in caplog.text)

    secrets = [NOTE, member.token, get_invite_token(invite), *await live_harness.read_codes()]
    assert [secret for secret in secrets if secret in caplog.text] == []
