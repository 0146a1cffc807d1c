from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class MailError(Exception):
    """The mail server is unreachable, too slow, or refused the message."""


class Mailer(Protocol):
    async def send(self, message: MailMessage) -> None:
        """Hand `message` to the mail server. Raise `MailError` on failure."""
