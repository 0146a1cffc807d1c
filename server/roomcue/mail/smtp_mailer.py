import asyncio
import re
from email import message_from_string, policy
from email.header import Header
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from roomcue.mail.mailer import MailError, MailMessage
from roomcue.settings import Settings

# RFC 2047, section 2.
_MAX_ENCODED_LINE_LENGTH = 76


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, message: MailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    self._build_mime_message(message),
                    recipients=[message.to],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    local_hostname=settings.public_url.host,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except TimeoutError as error:
            raise MailError(f"no reply within {settings.smtp_timeout_seconds:g} s") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error is logged, and a spam filter's reply may quote the activation link.
            raise MailError(re.sub(r"#token=\w+", "", str(error))) from None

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
