"""The interface through which a member's devices are alerted. A payload never holds a note."""

from typing import Literal, Protocol
from uuid import UUID

from roomcue.schemas import ApiModel


class RequestPush(ApiModel):
    kind: Literal["request"] = "request"
    request_id: UUID
    version: int


class DeviceTestPush(ApiModel):
    kind: Literal["test"] = "test"
    request_id: None = None
    device_id: str


PushPayload = RequestPush | DeviceTestPush
# The id of the member to alert, and the payload.
MemberPush = tuple[UUID, PushPayload]


class PushGateway(Protocol):
    async def register(self, token: str) -> None:
        """Accept a device's push token."""

    async def send(self, member_id: UUID, payload: PushPayload) -> None:
        """Deliver `payload` to the member's devices. No HTTP response waits for this call."""
