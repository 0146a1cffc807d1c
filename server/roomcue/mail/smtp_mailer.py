import asyncio
import re
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from roomcue.mail.mailer import MailError, MailMessage
from roomcue.settings import Settings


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
        mime_message = EmailMessage()
        mime_message["From"] = self._settings.smtp_from
        mime_message["To"] = message.to
        # The email package would decode an RFC 2047 word in an office's name, line breaks included.
        mime_message["Subject"] = message.subject.replace("=?", "= ?")
        mime_message["Date"] = formatdate(usegmt=True)
        mime_message["Message-ID"] = make_msgid(domain=sender_domain)
        mime_message["Auto-Submitted"] = "auto-generated"
        mime_message.set_content(message.text)
        mime_message.add_alternative(message.html, subtype="html")
        return mime_message
