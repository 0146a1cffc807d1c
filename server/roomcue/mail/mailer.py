from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str
    html: str


class MailError(Exception):
    """The mail server is unreachable, too slow, or rejected the message."""


class UnconfirmedMailError(MailError):
    """The transfer started and got no response, so the message may still be delivered."""


class Mailer(Protocol):
    async def send(self, message: MailMessage) -> None:
        """Hand `message` to the mail server. Raise `MailError` on failure."""
