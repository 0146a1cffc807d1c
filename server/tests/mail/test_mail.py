import asyncio
import socket
from contextlib import suppress
from email import message_from_bytes, policy

import httpx
import pytest

from dev.mailbox import Mailbox
from dev.server_process import run_server_process
from dev.settings import LOOPBACK_HOST
from dev.smtp_server import get_body_text
from roomcue.mail.mailer import MailError
from roomcue.mail.smtp_mailer import SmtpMailer
from tests.support.clients import get_error, get_invite_token


def use_smtp_mailer(harness, port, **overrides):
    values = {"smtp_host": LOOPBACK_HOST, "smtp_port": port, "smtp_security": "none"} | overrides
    harness.context.mailer = SmtpMailer(harness.context.settings.model_copy(update=values))


@pytest.fixture(params=["closed_port", "timeout"])
def unavailable_smtp_server(request, harness):
    """Point the mailer at a closed port, or at one that accepts connections and never responds."""
    with socket.socket() as server_socket:
        server_socket.bind((LOOPBACK_HOST, 0))
        if request.param == "timeout":
            server_socket.listen()
        use_smtp_mailer(harness, server_socket.getsockname()[1], smtp_timeout_seconds=0.05)
        yield


async def receive_invite(harness, smtp_server, office_name):
    use_smtp_mailer(harness, smtp_server.port)
    invite = await (await harness.create_office(office_name)).create_invite()
    return invite, smtp_server.messages.get_nowait()


async def test_invite_is_delivered_as_text_and_html(harness, smtp_server):
    invite, message = await receive_invite(harness, smtp_server, "Clínica Dental")

    assert (message["To"], message["Subject"]) == (
        "sam@example.com",
        "Join Clínica Dental on Roomcue",
    )
    assert invite["activationUrl"] in get_body_text(message)
    assert f'href="{invite["activationUrl"]}"' in get_body_text(message, "html")


@pytest.mark.parametrize(
    "name",
    [
        "歯科 Стоматология 歯科 🦷",
        "O\u2019Brien 歯科 医院 医院 歯科 歯科",
        "Стоматологическая клиника Здоровье на Невском проспекте",
        "Phòng khám Đa khoa Quốc tế Thành phố Hồ Chí Minh",
        "Paediatric Dentistry and Orthodontics of Greater Springfield",
    ],
)
async def test_folded_subject_keeps_office_name(harness, smtp_server, name):
    _, message = await receive_invite(harness, smtp_server, name)

    assert message["Subject"] == f"Join {name} on Roomcue"


async def test_office_name_is_escaped_in_html_only(harness, smtp_server):
    _, message = await receive_invite(harness, smtp_server, "<i>Smith</i> & Sons")

    assert "Join <i>Smith</i> & Sons" in get_body_text(message)
    assert "Join &lt;i&gt;Smith&lt;/i&gt; &amp; Sons" in get_body_text(message, "html")
    assert "<i>" not in get_body_text(message, "html")


@pytest.mark.parametrize(
    "name", ["A\r\nX-Extra: 1", "A\u2028X-Extra: 1", "=?utf-8?q?A=0D=0AX-Extra:_1?="]
)
async def test_office_name_cannot_add_header(harness, smtp_server, name):
    _, message = await receive_invite(harness, smtp_server, name)

    assert "X-Extra" not in message
    assert message["Subject"].isprintable()


async def test_rejection_that_quotes_link_is_logged_without_token(
    harness, office, smtp_server, caplog
):
    async def reject_link(server, session, envelope):
        message = message_from_bytes(envelope.content, policy=policy.default)
        [url] = (word for word in get_body_text(message).split() if "#token=" in word)
        return f"550 Blocked URL {url}"

    smtp_server.handle_DATA = reject_link
    use_smtp_mailer(harness, smtp_server.port)

    invite = await office.create_invite()

    assert "Blocked URL" in caplog.text
    assert get_invite_token(invite) not in caplog.text


async def test_invite_link_works_without_mail(harness, office, unavailable_smtp_server):
    invite = await office.create_invite()

    assert invite["emailSent"] is False
    assert (await harness.post("/invites/lookup", token=get_invite_token(invite))).is_success


async def test_activation_without_mail_reports_cause(harness, invite, unavailable_smtp_server):
    assert get_error(await harness.post_activation(invite)) == (503, "mail_unavailable")


@pytest.mark.parametrize("is_member", [True, False])
async def test_sign_in_without_mail_gets_same_responses_for_any_address(
    harness, staff, unavailable_smtp_server, is_member
):
    email = staff.email if is_member else "nobody@example.com"

    statuses = []
    for _ in range(6):
        statuses.append((await harness.post("/sign-in", email=email)).status_code)
        await harness.wait_for_background_tasks()

    assert statuses == [202, 202, 202, 202, 202, 429]


async def test_undelivered_activation_codes_do_not_count_against_limit(
    harness, invite, unavailable_smtp_server
):
    for _ in range(5):
        await harness.post_activation(invite)
    harness.context.mailer = Mailbox()

    assert (await harness.post_activation(invite)).status_code == 202


async def test_undelivered_code_with_failed_attempt_counts_against_limit(
    harness, invite, monkeypatch
):
    async def fail_after_wrong_attempt(message):
        wrong_code = "111111" if "000000" in message.text else "000000"
        await harness.post("/verify", email=message.to, code=wrong_code)
        raise MailError("no response")

    monkeypatch.setattr(harness.context.mailer, "send", fail_after_wrong_attempt)
    for _ in range(5):
        await harness.post_activation(invite)

    assert get_error(await harness.post_activation(invite)) == (429, "code_limit")


async def test_failed_invite_email_is_listed(office, admin, unavailable_smtp_server):
    await office.create_invite()

    assert [invite["emailSent"] for invite in await admin.fetch_json("/invites")] == [False]


async def test_successful_resend_clears_failure(harness, office, admin, unavailable_smtp_server):
    invite = await office.create_invite()
    harness.context.mailer = Mailbox()

    await admin.post(f"/invites/{invite['id']}/resend")

    assert [invite["emailSent"] for invite in await admin.fetch_json("/invites")] == [True]


@pytest.fixture(params=["DATA", "QUIT"])
def stalling_smtp_server(request, harness, smtp_server):
    """Point the mailer at a server that stores the message and never responds to one command."""
    store_message = smtp_server.handle_DATA

    async def stall_command(*arguments):
        if request.param == "DATA":
            await store_message(*arguments)
        await asyncio.Future()

    setattr(smtp_server, f"handle_{request.param}", stall_command)
    use_smtp_mailer(harness, smtp_server.port, smtp_timeout_seconds=1.5)
    return smtp_server


async def test_unconfirmed_sign_in_code_works(harness, staff, stalling_smtp_server):
    await harness.post("/sign-in", email=staff.email)
    await harness.wait_for_background_tasks()

    code = await stalling_smtp_server.wait_for_code(staff.email)

    assert (await harness.post("/verify", email=staff.email, code=code)).status_code == 200


async def test_unconfirmed_codes_count_against_limit(harness, invite, stalling_smtp_server):
    await asyncio.gather(*(harness.post_activation(invite) for _ in range(5)))

    assert get_error(await harness.post_activation(invite)) == (429, "code_limit")


async def test_sigterm_waits_for_slow_sign_in_email(database_url, staff):
    async with run_server_process(database_url) as server, httpx.AsyncClient() as client:

        async def terminate_and_accept_slowly(smtp, session, envelope, address, options):
            server.process.terminate()
            # Returns early if the process exits without waiting for this response.
            with suppress(TimeoutError):
                await asyncio.wait_for(server.process.wait(), timeout=3.5)
            envelope.rcpt_tos.append(address)
            return "250 OK"

        server.mail_server.handle_RCPT = terminate_and_accept_slowly

        await client.post(f"{server.url}/sign-in", json={"email": staff.email})
        await server.process.wait()

    assert server.mail_server.messages.get_nowait()["To"] == staff.email
