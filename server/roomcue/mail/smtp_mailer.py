import asyncio
import re
from contextlib import closing, suppress
from email import message_from_string, policy
from email.header import Header
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from roomcue.mail.mailer import MailError, MailMessage, UnconfirmedMailError
from roomcue.settings import Settings

# RFC 2047, section 2.
_MAX_ENCODED_LINE_LENGTH = 76
_QUIT_TIMEOUT_SECONDS = 0.5


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, message: MailMessage) -> None:
        timeout_seconds = self._settings.smtp_timeout_seconds
        has_transfer_started = False
        with closing(self._create_client()) as client:
            try:
                # aiosmtplib's own timeout applies to each command, not to the whole exchange.
                async with asyncio.timeout(timeout_seconds):
                    await client.connect()
                    has_transfer_started = True
                    mime_message = self._build_mime_message(message)
                    await client.send_message(mime_message, recipients=[message.to])
            except OSError as error:
                # Timeouts and lost connections, including aiosmtplib's own classes for them.
                error_class = UnconfirmedMailError if has_transfer_started else MailError
                description = str(error) or f"no response within {timeout_seconds:g} s"
                raise error_class(description) from error
            except aiosmtplib.SMTPException as error:
                # The error is logged, and a spam filter's response may quote the activation link.
                raise MailError(re.sub(r"#token=\w+", "", str(error))) from None
            # The server has accepted the message, so a failed QUIT is not a failed send.
            with suppress(aiosmtplib.SMTPException, OSError):
                await client.quit(timeout=_QUIT_TIMEOUT_SECONDS)

    def _create_client(self) -> aiosmtplib.SMTP:
        """The client's `connect` also negotiates TLS and authenticates."""
        settings = self._settings
        password = settings.smtp_password
        return aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            local_hostname=settings.public_url.host,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )

    def _build_mime_message(self, message: MailMessage) -> EmailMessage:
        sender_domain = parseaddr(self._settings.smtp_from)[1].rpartition("@")[2]
        mime_message = _create_message_with_subject(message.subject)
        mime_message["From"] = self._settings.smtp_from
        mime_message["To"] = message.to
        mime_message["Date"] = formatdate(usegmt=True)
        mime_message["Message-ID"] = make_msgid(domain=sender_domain)
        mime_message["Auto-Submitted"] = "auto-generated"
        mime_message.set_content(message.text)
        mime_message.add_alternative(message.html, subtype="html")
        return mime_message


def _create_message_with_subject(subject: str) -> EmailMessage:
    # A mail client would decode an RFC 2047 word in an office's name, line breaks included.
    header = Header(subject.replace("=?", "= ?"), header_name="Subject")
    # A parsed header is sent unchanged. Python 3.11 refolds an assigned one, which drops the
    # space between two encoded words.
    encoded_subject = header.encode(maxlinelen=_MAX_ENCODED_LINE_LENGTH)
    return message_from_string(f"Subject: {encoded_subject}\n", policy=policy.default)
