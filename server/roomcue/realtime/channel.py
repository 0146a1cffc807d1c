"""The PostgreSQL channel that carries committed changes to every server process."""

from collections.abc import AsyncIterable, AsyncIterator, Sequence
from typing import Literal, TypedDict
from uuid import UUID

from psycopg import Notify
from pydantic_core import from_json, to_json
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

CHANNEL_NAME = "roomcue"
# A NOTIFY payload must be shorter than 8,000 bytes. The JSON is ASCII, so a character is a byte.
_CHUNK_LENGTH = 7900
# How long a process waits for its own `ProbeMessage`.
PROBE_TIMEOUT_SECONDS = 5

NOTIFY_PAYLOADS = select(
    func.pg_notify(CHANNEL_NAME, func.string_to_table(bindparam("payloads"), "\n"))
)


class EmitMessage(TypedDict):
    kind: Literal["emit"]
    event: str
    socket_rooms: list[str]
    # Published as a model or a dict, and read as a dict.
    data: object


class DisconnectMessage(TypedDict):
    kind: Literal["disconnect"]
    session_ids: list[str]


class ProbeMessage(TypedDict):
    """Published by a process to check that its own `LISTEN` connection receives it."""

    kind: Literal["probe"]
    probe_id: str


ChannelMessage = EmitMessage | DisconnectMessage | ProbeMessage


def get_office_socket_room(office_id: UUID) -> str:
    """Return the socket room of the office's people, without its rooms' computers."""
    return f"office:{office_id}"


def get_computer_socket_room(office_id: UUID) -> str:
    return f"computers:{office_id}"


def get_member_socket_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def encode_messages(messages: Sequence[ChannelMessage]) -> str:
    """Split `messages` into NOTIFY payloads, one a line.

    The payloads of a transaction arrive together and in order. Each has the count of remaining
    payloads as a prefix, which identifies the last payload and keeps PostgreSQL from deduplicating
    equal chunks.
    """
    text = to_json(messages, ensure_ascii=True).decode()
    chunks = [text[start : start + _CHUNK_LENGTH] for start in range(0, len(text), _CHUNK_LENGTH)]
    return "\n".join(f"{len(chunks) - 1 - index}:{chunk}" for index, chunk in enumerate(chunks))


async def publish_messages(connection: AsyncConnection, messages: Sequence[ChannelMessage]) -> None:
    """NOTIFY in the connection's transaction. `messages` are delivered only if it commits."""
    if messages:
        await connection.execute(NOTIFY_PAYLOADS, {"payloads": encode_messages(messages)})


async def read_messages(notifications: AsyncIterable[Notify]) -> AsyncIterator[ChannelMessage]:
    chunks: list[str] = []
    async for notification in notifications:
        remaining_count, _, chunk = notification.payload.partition(":")
        chunks.append(chunk)
        if remaining_count == "0":
            for message in from_json("".join(chunks)):
                yield message
            chunks.clear()
