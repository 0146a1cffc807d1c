"""A `Mailer` that keeps its messages in memory."""

from collections import deque
from dataclasses import asdict
from datetime import datetime

from roomcue.clock import get_system_time
from roomcue.mail.mailer import MailMessage
from roomcue.schemas import ResponseModel


class StoredMessage(ResponseModel):
    to: str
    subject: str
    text: str
    html: str
    sent_at: datetime


class Mailbox:
    def __init__(self, *, prints_messages: bool = False) -> None:
        self._prints_messages = prints_messages
        self._messages: deque[StoredMessage] = deque(maxlen=1000)

    async def send(self, message: MailMessage) -> None:
        self._messages.appendleft(StoredMessage(**asdict(message), sent_at=get_system_time()))
        if self._prints_messages:
            print(f"\nEmail to {message.to}: {message.subject}\n\n{message.text}\n", flush=True)

    def clear_messages(self) -> None:
        self._messages.clear()

    async def list_messages(self) -> list[StoredMessage]:
        """Return the messages, newest first."""
        return list(self._messages)
