from datetime import datetime
from uuid import UUID

from pydantic import Field

from roomcue.requests.models import Action, EventKind, EventReason, Status
from roomcue.schemas import ApiModel, Note, ResponseModel
from roomcue.signals.models import TargetKind


class RequestCreate(ApiModel):
    client_id: UUID
    signal_type_id: UUID
    room_id: UUID
    note: Note = None
    target_kind: TargetKind
    target_member_id: UUID | None = None
    target_group_id: UUID | None = None
    queued_seconds: float | None = Field(
        default=None,
        ge=0,
        strict=True,
        allow_inf_nan=False,
        description="How long the send waited in the outbox. The request is dated from the tap.",
    )


class TransitionCreate(ApiModel):
    client_id: UUID
    action: Action


class RecentSendResponse(ResponseModel):
    signal_type_id: UUID
    room_id: UUID
    target_kind: TargetKind
    target_member_id: UUID | None
    target_group_id: UUID | None
    created_at: datetime


class RequestResponse(RecentSendResponse):
    id: UUID
    client_id: UUID
    office_id: UUID
    version: int
    urgency: int
    note: str | None
    sender_id: UUID
    recipient_ids: list[UUID]
    candidate_id: UUID | None
    status: Status
    assignee_id: UUID | None
    released_by_id: UUID | None
    cancelled_by_id: UUID | None = Field(description="Null on a cancelled request that expired.")
    delivered_at: datetime | None
    acknowledged_at: datetime | None
    released_at: datetime | None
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


class RequestDetailResponse(RequestResponse):
    events: list[RequestEventResponse]


class QueueResponse(ResponseModel):
    requests: list[RequestResponse]
    cursor: str
    is_snapshot: bool
    server_time: datetime
    directory_version: int
