"""The path of a write: lock the office, change rows, NOTIFY, commit, push."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode
from roomcue.offices.models import Office
from roomcue.push.gateway import MemberPush
from roomcue.realtime.channel import (
    ChannelMessage,
    get_computer_socket_room,
    get_office_socket_room,
    publish_messages,
)
from roomcue.redaction import redact_model

Resource = Literal["office", "rooms", "groups", "signals", "invites"]

_LOCK_OFFICE = (
    update(Office)
    .where(Office.id == bindparam("office_id"))
    .values(version=Office.version + 1)
    .returning(Office.version)
)


@dataclass(kw_only=True)
class OfficeTransaction:
    """A database transaction that holds an office's lock and creates its next version."""

    office_id: UUID
    version: int
    now: datetime
    # A statement that runs directly on `connection` does not flush `session` first.
    connection: AsyncConnection
    is_directory_changed: bool = False
    # Both are published only if the transaction commits.
    messages: list[ChannelMessage] = field(default_factory=list)
    pushes: list[MemberPush] = field(default_factory=list)
    _session: AsyncSession | None = None

    @property
    def session(self) -> AsyncSession:
        """The ORM session on `connection`. It is created on first use, which a send never makes."""
        if self._session is None:
            self._session = AsyncSession(self.connection, expire_on_commit=False)
        return self._session

    async def flush_session(self) -> None:
        if self._session is not None:
            await self._session.flush()

    def emit_event(self, event: str, data: object) -> None:
        """Emit `event` to the office's people, and in redacted form to its rooms' computers."""
        people = get_office_socket_room(self.office_id)
        computers = get_computer_socket_room(self.office_id)
        redacted_data = redact_model(data) if isinstance(data, BaseModel) else data
        if redacted_data is data:
            self._add_emit_message(event, data, [people, computers])
        else:
            self._add_emit_message(event, data, [people])
            self._add_emit_message(event, redacted_data, [computers])

    def emit_resource_update(self, resource: Resource) -> None:
        self.emit_event("office:updated", {"resource": resource})
        if resource != "invites":
            self.is_directory_changed = True

    def _add_emit_message(self, event: str, data: object, socket_rooms: list[str]) -> None:
        self.messages.append(
            {"kind": "emit", "event": event, "socket_rooms": socket_rooms, "data": data}
        )


@asynccontextmanager
async def begin_office_transaction(
    context: AppContext, office_id: UUID
) -> AsyncIterator[OfficeTransaction]:
    """Serialize the writes of one office, so that they commit in the order of their versions."""
    async with context.get_office_semaphore(office_id), context.engine.begin() as connection:
        version = await connection.scalar(_LOCK_OFFICE, {"office_id": office_id})
        if version is None:
            # Offices are never deleted, so only a token from before a restore can name one.
            raise ApiError(ErrorCode.SESSION_EXPIRED, f"office {office_id} does not exist")
        transaction = OfficeTransaction(
            office_id=office_id, version=version, now=context.clock(), connection=connection
        )
        yield transaction
        if transaction.is_directory_changed:
            await connection.execute(
                update(Office).where(Office.id == office_id).values(directory_version=version)
            )
        await transaction.flush_session()
        await publish_messages(connection, transaction.messages)
    for member_id, payload in transaction.pushes:
        context.background.start_task("Push", context.push_gateway.send(member_id, payload))
