"""Builds the `Transition` that the rules take from a call's body and its caller."""

from roomcue.auth.caller import Caller
from roomcue.errors import ApiError, ErrorCode, build_field_error
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.change import Actor, Transition
from roomcue.requests.models import SignalRequest
from roomcue.requests.references import build_target
from roomcue.requests.schemas import TransitionCreate
from roomcue.rooms.models import Room
from roomcue.taps import build_tap


async def build_transition(
    transaction: OfficeTransaction, caller: Caller, request: SignalRequest, body: TransitionCreate
) -> Transition:
    tap = build_tap(caller.session_id, transaction.now, body.queued_seconds)
    if body.member_id is None:
        actor = Actor(caller.member_id, tap, caller.is_admin, caller.is_provider)
    else:
        await _check_answer_on_computer(transaction, caller, request, body)
        actor = Actor(body.member_id, tap, computer_room_id=caller.room_id)
    if body.action != "reassign":
        return Transition(body.action, actor, assignee_id=body.assignee_id)

    if body.target_kind is not None:
        target = build_target(body.target_kind, body.target_member_id, body.target_group_id)
        return Transition(body.action, actor, target, body.room_id)
    if body.target_member_id is not None or body.target_group_id is not None:
        raise build_field_error("targetKind", "required beside targetMemberId or targetGroupId")
    if body.room_id is None:
        raise build_field_error("targetKind", "action 'reassign' requires targetKind or roomId")
    return Transition(body.action, actor, room_id=body.room_id)


async def _check_answer_on_computer(
    transaction: OfficeTransaction, caller: Caller, request: SignalRequest, body: TransitionCreate
) -> None:
    """Raise `forbidden` unless `caller` may answer `request` on behalf of `body.member_id`."""
    if caller.room_id != request.room_id:
        raise ApiError(ErrorCode.FORBIDDEN, "memberId requires the computer of the request's room")
    if body.action not in ("ack", "done"):
        raise ApiError(ErrorCode.FORBIDDEN, f"memberId does not apply to action {body.action!r}")
    room = await transaction.session.get_one(Room, request.room_id)
    if not room.allows_answers:
        raise ApiError(ErrorCode.FORBIDDEN, "memberId requires a room whose allowsAnswers is true")
