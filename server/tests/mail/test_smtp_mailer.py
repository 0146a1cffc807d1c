"""The mailer's encryption and authentication, against a real SMTP server on loopback."""

import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult, LoginPassword

from dev.databases import DEFAULT_DATABASE_URL
from dev.settings import LOOPBACK_HOST, build_dev_settings
from dev.smtp_server import run_smtp_server
from roomcue.mail.mailer import MailError, MailMessage
from roomcue.mail.smtp_mailer import SmtpMailer

MESSAGE = MailMessage(to="sam@example.com", subject="Hello", text="Hello", html="<p>Hello</p>")


@pytest.fixture(params=["starttls", "tls"])
def security(request):
    return request.param


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def certificate(trusted_authority):
    return trusted_authority.issue_cert(LOOPBACK_HOST)


def run_encrypted_server(security, certificate, **smtp_options):
    """Run a server that accepts no message in plain text."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    if security == "starttls":
        return run_smtp_server(tls_context=context, require_starttls=True, **smtp_options)
    # aiosmtpd recognizes only STARTTLS as TLS.
    return run_smtp_server(implicit_tls_context=context, auth_require_tls=False, **smtp_options)


async def send_message(server, security, **credentials):
    settings = build_dev_settings(
        DEFAULT_DATABASE_URL,
        smtp_host=LOOPBACK_HOST,
        smtp_port=server.port,
        smtp_security=security,
        **credentials,
    )
    await SmtpMailer(settings).send(MESSAGE)


async def test_message_is_delivered_encrypted(security, certificate):
    async with run_encrypted_server(security, certificate) as server:
        await send_message(server, security)

    assert server.messages.get_nowait()["To"] == "sam@example.com"


async def test_certificate_of_unknown_authority_is_rejected(security, trusted_authority):
    certificate = trustme.CA().issue_cert(LOOPBACK_HOST)

    async with run_encrypted_server(security, certificate) as server:
        with pytest.raises(MailError, match="unable to get local issuer certificate"):
            await send_message(server, security)


async def test_certificate_of_other_host_is_rejected(security, trusted_authority):
    certificate = trusted_authority.issue_cert("smtp.example.com")

    async with run_encrypted_server(security, certificate) as server:
        with pytest.raises(MailError, match="mismatch"):
            await send_message(server, security)


async def test_encryption_is_not_downgraded_to_plain_text(security, smtp_server):
    with pytest.raises(MailError):
        await send_message(smtp_server, security)

    assert smtp_server.messages.empty()


@pytest.mark.parametrize("mechanism", ["PLAIN", "LOGIN"])
async def test_mailer_authenticates_with_its_credentials(security, certificate, mechanism):
    logins = []

    def accept_login(server, session, envelope, used_mechanism, credentials):
        logins.append((used_mechanism, credentials))
        return AuthResult(success=True)

    async with run_encrypted_server(
        security,
        certificate,
        authenticator=accept_login,
        auth_exclude_mechanism={"PLAIN", "LOGIN"} - {mechanism},
    ) as server:
        await send_message(server, security, smtp_username="roomcue", smtp_password="pass wörd")

    assert logins == [(mechanism, LoginPassword(b"roomcue", "pass wörd".encode()))]


async def test_rejected_credentials_are_reported(security, certificate):
    def reject_login(*arguments):
        return AuthResult(success=False, handled=False)

    async with run_encrypted_server(security, certificate, authenticator=reject_login) as server:
        with pytest.raises(MailError, match="535"):
            await send_message(server, security, smtp_username="roomcue", smtp_password="wrong")
