"""A `PushGateway` that records its sends, and can be set to succeed, delay or fail."""

import asyncio
from datetime import datetime
from typing import Literal
from uuid import UUID

from roomcue.clock import Clock, get_system_time
from roomcue.push.gateway import PushGateway, PushPayload
from roomcue.schemas import ResponseModel

PushMode = Literal["succeed", "delay", "fail"]


class RecordedPush(ResponseModel):
    member_id: UUID
    payload: PushPayload
    sent_at: datetime


class FakePushGateway:
    def __init__(self, delegate: PushGateway | None = None, clock: Clock = get_system_time) -> None:
        """A send that does not fail is forwarded to `delegate`."""
        self._delegate = delegate
        self._clock = clock
        self.mode: PushMode = "succeed"
        self.delay_seconds = 0.0
        self.tokens: list[str] = []
        self.pushes: list[RecordedPush] = []

    async def register(self, token: str) -> None:
        self.tokens.append(token)

    async def send(self, member_id: UUID, payload: PushPayload) -> None:
        self.pushes.append(
            RecordedPush(member_id=member_id, payload=payload, sent_at=self._clock())
        )
        if self.mode == "fail":
            raise ConnectionError("the fake push gateway is set to fail")
        if self.mode == "delay":
            await asyncio.sleep(self.delay_seconds)
        if self._delegate is not None:
            await self._delegate.send(member_id, payload)
