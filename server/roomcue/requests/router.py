from typing import Annotated

from fastapi import APIRouter, Query, Response

from roomcue.dependencies import Claims, Context, MemberRead, MemberWrite, PathId
from roomcue.error_responses import describe_errors
from roomcue.redaction import redact_for_caller
from roomcue.requests import queries, sending, service
from roomcue.requests.schemas import (
    QueueResponse,
    ReceiptCreate,
    RecentSendResponse,
    RequestCreate,
    RequestDetailResponse,
    RequestResponse,
    TransitionCreate,
)

router = APIRouter(prefix="/requests", tags=["requests"], responses=describe_errors(401, 422))


@router.post(
    "",
    status_code=201,
    responses={
        200: {"model": RequestResponse, "description": "The request that already has clientId"},
        **describe_errors(409, 413),
    },
)
async def create_request(
    body: RequestCreate, write: MemberWrite, response: Response
) -> RequestResponse:
    result = await sending.create_request(write.transaction, write.caller, body)
    if not result.is_created:
        response.status_code = 200
    return redact_for_caller(result.request, write.caller)


@router.get("")
async def get_queue(
    context: Context,
    claims: Claims,
    since: Annotated[str, Query(description="The cursor of the previous response.")] = "",
) -> QueueResponse:
    """The requests changed since the cursor, or a snapshot if there is no usable cursor.

    A snapshot lists the open requests in queue order, then those that ended today.
    """
    queue = await queries.fetch_queue(context.sync_access, claims, since, context.clock())
    context.presence.record_activity(claims.member_id)
    return queue


@router.get("/recent")
async def list_recent_sends(read: MemberRead) -> list[RecentSendResponse]:
    """The caller's five most recent signal and room pairs, each with its last target."""
    return await queries.fetch_recent_sends(read.session, read.caller.member_id)


@router.get("/{id}", responses=describe_errors(404))
async def get_request(request_id: PathId, read: MemberRead) -> RequestDetailResponse:
    request = await queries.fetch_request_detail(read.session, read.caller.office_id, request_id)
    return redact_for_caller(request, read.caller)


@router.post("/{id}/transition", responses=describe_errors(403, 404, 409, 413))
async def create_transition(
    request_id: PathId, body: TransitionCreate, write: MemberWrite
) -> RequestResponse:
    """A repeated `clientId` changes nothing and returns the request as it is now."""
    request = await service.apply_transition(write.transaction, write.caller, request_id, body)
    return redact_for_caller(request, write.caller)


@router.post("/{id}/receipt", status_code=204, responses=describe_errors(404, 413))
async def create_receipt(
    request_id: PathId, write: MemberWrite, body: ReceiptCreate | None = None
) -> None:
    """Confirm that one of the caller's devices has the request. A redundant receipt is ignored."""
    delivery_kind = (body or ReceiptCreate()).delivery_kind
    await service.record_receipt(
        write.transaction, write.caller.member_id, request_id, delivery_kind
    )
