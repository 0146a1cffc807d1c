"""A real SMTP server on loopback, for running the production mailer in tests and benchmarks."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from email import message_from_bytes, policy
from email.message import EmailMessage
from ssl import SSLContext
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import LOOPBACK_HOST


def get_body_text(message: EmailMessage, subtype: str = "plain") -> str:
    body = message.get_body([subtype])
    return str(body.get_content()) if body else ""


class RecordingSmtpServer:
    port: int

    def __init__(self) -> None:
        self.messages: asyncio.Queue[EmailMessage] = asyncio.Queue()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.put_nowait(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    async def wait_for_code(self, email: str) -> str:
        """Discard messages until one to `email` holds a code."""
        async with asyncio.timeout(10):
            while True:
                message = await self.messages.get()
                match = re.search(r"^\d{6}\b", get_body_text(message), re.MULTILINE)
                if match and message["To"] == email:
                    return match.group()


@asynccontextmanager
async def run_smtp_server(
    *, implicit_tls_context: SSLContext | None = None, **smtp_options: Any
) -> AsyncIterator[RecordingSmtpServer]:
    """`smtp_options` are those of aiosmtpd's `SMTP`, such as `tls_context` for STARTTLS."""
    recorder = RecordingSmtpServer()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(recorder, hostname="localhost", **smtp_options),
        LOOPBACK_HOST,
        0,
        ssl=implicit_tls_context,
    )
    recorder.port = server.sockets[0].getsockname()[1]
    with closing(server):
        yield recorder
