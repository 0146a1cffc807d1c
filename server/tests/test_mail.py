import socket
from email import message_from_bytes, policy

import pytest

from dev.mailbox import Mailbox
from dev.settings import LOOPBACK_HOST
from dev.smtp_server import get_body_text
from roomcue.mail.mailer import MailError
from roomcue.mail.smtp_mailer import SmtpMailer
from tests.support.clients import get_error, get_invite_token


def use_smtp_mailer(harness, port, **overrides):
    values = {"smtp_host": LOOPBACK_HOST, "smtp_port": port, "smtp_security": "none"} | overrides
    harness.context.mailer = SmtpMailer(harness.context.settings.model_copy(update=values))


@pytest.fixture(params=["refused", "timeout"])
def unavailable_smtp_server(request, harness):
    """Point the mailer at a port that refuses connections, or accepts them and never answers."""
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


async def test_sign_in_without_mail_reveals_nothing(harness, staff, unavailable_smtp_server):
    assert (await harness.post("/sign-in", email=staff.email)).status_code == 202


async def test_undelivered_codes_do_not_count_against_limit(
    harness, staff, unavailable_smtp_server
):
    for _ in range(5):
        await harness.post("/sign-in", email=staff.email)
    await harness.wait_for_background_tasks()
    harness.context.mailer = Mailbox()

    await harness.post("/sign-in", email=staff.email)

    assert len(await harness.list_mail()) == 1


async def test_undelivered_code_with_failed_attempt_counts_against_limit(
    harness, invite, monkeypatch
):
    async def fail_after_wrong_attempt(message):
        wrong_code = "111111" if "000000" in message.text else "000000"
        await harness.post("/verify", email=message.to, code=wrong_code)
        raise MailError("no reply")

    monkeypatch.setattr(harness.context.mailer, "send", fail_after_wrong_attempt)
    for _ in range(5):
        await harness.post_activation(invite)

    assert get_error(await harness.post_activation(invite)) == (429, "code_limit")
