from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from roomcue.requests.models import (
    Action,
    DeliveryKind,
    EventKind,
    EventReason,
    FallbackReason,
    ReassignReason,
    Status,
)
from roomcue.schemas import ApiModel, Note, ResponseModel
from roomcue.signals.models import TargetKind
from roomcue.taps import QueuedSeconds


class RequestCreate(ApiModel):
    client_id: UUID
    signal_type_id: UUID
    room_id: UUID
    note: Note = None
    target_kind: TargetKind
    target_member_id: UUID | None = None
    target_group_id: UUID | None = None
    queued_seconds: QueuedSeconds = None
    is_cancelled: bool = Field(
        default=False,
        strict=True,
        description="The sender cancelled it in the outbox. It is stored without being routed.",
    )


class TransitionCreate(ApiModel):
    client_id: UUID
    action: Action
    queued_seconds: QueuedSeconds = None
    target_kind: TargetKind | None = Field(
        default=None, description="The new target of `reassign`."
    )
    target_member_id: UUID | None = None
    target_group_id: UUID | None = None
    room_id: UUID | None = Field(default=None, description="The new room of `reassign`.")
    assignee_id: UUID | None = Field(
        default=None, description="The assignee at whom a `release` is aimed."
    )
    member_id: UUID | None = Field(
        default=None, description="The member who answers on a room's computer."
    )


class ReceiptCreate(ApiModel):
    delivery_kind: DeliveryKind = Field(
        default="attended", description="`unattended` is a computer that nobody is using."
    )


class ReceiptResponse(ResponseModel):
    member_id: UUID
    delivery_kind: DeliveryKind


def _list_receipts(value: object) -> object:
    """Convert the stored `Receipts` mapping to the list that the API returns."""
    if isinstance(value, dict):
        return [{"member_id": key, "delivery_kind": kind} for key, kind in sorted(value.items())]
    return value


class RecentSendResponse(ResponseModel):
    signal_type_id: UUID
    room_id: UUID
    target_kind: TargetKind
    target_member_id: UUID | None
    target_group_id: UUID | None
    created_at: datetime = Field(description="When the request enters the queue.")
    sent_at: datetime = Field(
        description="The tap. It precedes `createdAt` if the signal is timed."
    )


class RequestResponse(RecentSendResponse):
    id: UUID
    client_id: UUID
    office_id: UUID
    version: int
    urgency: int
    note: str | None
    sender_id: UUID
    recipient_ids: list[UUID]
    receipts: Annotated[list[ReceiptResponse], BeforeValidator(_list_receipts)]
    fallback_reason: FallbackReason | None = Field(description="Why all providers are recipients.")
    candidate_id: UUID | None
    status: Status
    assignee_id: UUID | None
    released_by_id: UUID | None
    reassigned_by_id: UUID | None
    reassign_reason: ReassignReason | None
    cancelled_by_id: UUID | None = Field(description="Null on a cancelled request that expired.")
    late_at: datetime
    delivered_at: datetime | None
    acknowledged_at: datetime | None
    released_at: datetime | None
    reassigned_at: datetime | None
    done_at: datetime | None
    cancelled_at: datetime | None


class RequestEventResponse(ResponseModel):
    id: UUID
    kind: EventKind
    at: datetime
    member_id: UUID | None = Field(description="The actor. Null if the server acted.")
    reason: EventReason | None
    subject_member_id: UUID | None = Field(
        description="The candidate of an offer, or the assignee before a return to Waiting."
    )
    target_kind: TargetKind | None = Field(description="Null unless the event set the target.")
    target_member_id: UUID | None
    target_group_id: UUID | None
    room_id: UUID | None = Field(description="Null unless the event set the room.")
    computer_room_id: UUID | None = Field(description="The room on whose computer it was answered.")


class RequestDetailResponse(RequestResponse):
    events: list[RequestEventResponse]


class QueueResponse(ResponseModel):
    requests: list[RequestResponse]
    cursor: str
    is_snapshot: bool
    server_time: datetime
    directory_version: int
