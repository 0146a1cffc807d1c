import ssl

import pytest
import trustme
from aiohttp import test_utils, web

from dev.ports import find_free_port
from tests.support.database_proxy import add_url_parameters


@pytest.fixture
def check_deployment(run_command, live_server):
    async def check(**environment):
        environment = {"PUBLIC_URL": live_server.url} | environment
        return await run_command("check-deployment", "--email= IT@Example.com", **environment)

    return check


@pytest.fixture
async def other_web_server():
    async def get_page(request):
        return web.Response(text="<h1>Welcome</h1>")

    server = test_utils.RawTestServer(get_page)
    yield server
    await server.close()


def get_failures(result):
    """Return the description of each failed check by its name."""
    lines = [line for line in result.stdout.splitlines() if line.startswith("FAILED")]
    return dict(line.removeprefix("FAILED  ").split(": ", 1) for line in lines)


async def test_working_deployment_passes_every_check(check_deployment):
    result = await check_deployment()

    assert result.exit_code == 0
    assert [line.split(":")[0] for line in result.stdout.splitlines()] == [
        "OK      Database",
        "OK      Schema",
        "OK      Mail server",
        "OK      PUBLIC_URL",
        "OK      WebSocket",
    ]


async def test_email_is_sent_to_given_address(check_deployment, smtp_server):
    await check_deployment()

    assert smtp_server.messages.get_nowait()["To"] == "it@example.com"


async def test_unreachable_mail_server_fails_command(check_deployment):
    result = await check_deployment(SMTP_PORT=str(find_free_port()))

    assert (result.exit_code, list(get_failures(result))) == (1, ["Mail server"])


async def test_unreachable_database_does_not_stop_other_checks(check_deployment):
    result = await check_deployment(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/x")

    assert list(get_failures(result)) == ["Database", "Schema"]


async def test_read_only_database_is_reported(check_deployment, database_url):
    url = add_url_parameters(database_url, "options=-cdefault_transaction_read_only%3Don")

    result = await check_deployment(DATABASE_URL=url)

    assert get_failures(result) == {"Database": "the database is read-only"}


async def test_outdated_schema_names_command_to_run(check_deployment, empty_database_url):
    result = await check_deployment(DATABASE_URL=empty_database_url)

    assert get_failures(result) == {
        "Schema": "The database schema does not match this version. Run `roomcue migrate`."
    }


async def test_public_url_of_other_server_is_reported(check_deployment, other_web_server):
    await other_web_server.start_server()

    failures = get_failures(await check_deployment(PUBLIC_URL=str(other_web_server.make_url("/"))))

    assert failures["PUBLIC_URL"].endswith("is not a Roomcue server")
    assert failures["WebSocket"] == "server rejected WebSocket connection: HTTP 200"


async def test_untrusted_certificate_is_reported(check_deployment, other_web_server):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    trustme.CA().issue_cert("127.0.0.1").configure_cert(tls_context)
    await other_web_server.start_server(ssl=tls_context)

    failures = get_failures(await check_deployment(PUBLIC_URL=str(other_web_server.make_url("/"))))

    assert "certificate verify failed" in failures["PUBLIC_URL"]


async def test_server_that_delivers_no_events_is_reported(check_deployment, live_server):
    await live_server.hub.reject_sockets()

    failures = get_failures(await check_deployment())

    assert failures["PUBLIC_URL"].endswith("/health/delivery responded with status 503")
