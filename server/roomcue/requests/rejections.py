"""Builds the error of a rejected transition, with the name that the app shows."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from roomcue.errors import ApiError, ErrorCode
from roomcue.groups.models import Group
from roomcue.members.models import Member
from roomcue.requests.models import Action, SignalRequest

_ALLOWED_ACTORS: dict[Action, str] = {
    "ack": "a recipient of the request",
    "done": "a recipient of the request",
    "cancel": "the request's sender or an admin",
    "release": "the request's assignee or an admin",
    "reassign": "the request's sender, a recipient or an admin",
    "claim": "a provider",
}


async def build_rejection(
    connection: AsyncConnection, request: SignalRequest, action: Action, code: ErrorCode
) -> ApiError:
    prefix = f"action {action!r} does not apply"
    conflict = f"{prefix}: the request is {'timed' if request.is_timed else request.status}"
    match code:
        case ErrorCode.FORBIDDEN | ErrorCode.NOT_RECIPIENT:
            return ApiError(code, f"action {action!r} requires {_ALLOWED_ACTORS[action]}")
        case ErrorCode.ALREADY_ASSIGNED:
            name = await _fetch_member_name(connection, request.assignee_id)
            return ApiError(code, conflict, assignee_name=name)
        case ErrorCode.REQUEST_CANCELLED:
            name = await _fetch_member_name(connection, request.cancelled_by_id)
            return ApiError(code, conflict, cancelled_by_name=name)
        case ErrorCode.REQUEST_REASSIGNED:
            name = await _fetch_target_name(connection, request)
            return ApiError(code, f"{prefix}: the request has a new target", target_name=name)
        case ErrorCode.ACTION_OBSOLETE:
            return ApiError(code, f"{prefix}: it would undo a newer action")
        case _:
            return ApiError(code, conflict)


async def _fetch_member_name(connection: AsyncConnection, member_id: UUID | None) -> str | None:
    return await connection.scalar(select(Member.display_name).where(Member.id == member_id))


async def _fetch_target_name(connection: AsyncConnection, request: SignalRequest) -> str | None:
    match request.target_kind:
        case "person":
            return await _fetch_member_name(connection, request.target_member_id)
        case "group":
            statement = select(Group.name).where(Group.id == request.target_group_id)
            return await connection.scalar(statement)
        case "next":
            return await _fetch_member_name(connection, request.candidate_id)
