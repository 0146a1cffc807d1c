"""Decides whether a member's transition applies. No function here does I/O."""

from collections.abc import Sequence
from typing import Literal

from roomcue.errors import ErrorCode
from roomcue.requests.change import Transition
from roomcue.requests.models import RequestEvent, SignalRequest, Target

# "repeat" asks for what is already the case: it succeeds and changes nothing.
Decision = Literal["apply", "repeat"] | ErrorCode


def decide_transition(
    request: SignalRequest, transition: Transition, later_events: Sequence[RequestEvent] = ()
) -> Decision:
    """`later_events` are the request's events that members tapped after `transition`.

    The status decides first. A rejection for the status names who has the request or who cancelled
    it, which tells the member more than `action_obsolete` does.
    """
    actor = transition.actor
    if transition.action == "cancel" and not (
        actor.is_admin or actor.member_id == request.sender_id
    ):
        return ErrorCode.FORBIDDEN
    if transition.action == "claim" and not actor.is_provider:
        return ErrorCode.FORBIDDEN

    if request.status == "waiting":
        decision = _decide_while_waiting(request, transition)
    elif request.status == "cancelled":
        is_repeat = transition.action == "cancel" and actor.member_id == request.cancelled_by_id
        decision = "repeat" if is_repeat else ErrorCode.REQUEST_CANCELLED
    else:
        decision = _decide_once_assigned(request, transition)

    if decision == "apply" and any(_is_superseded(transition, event) for event in later_events):
        return ErrorCode.ACTION_OBSOLETE
    return decision


def get_new_target(request: SignalRequest, transition: Transition) -> Target | None:
    """Return the target of a "reassign", or None if it leaves the routing as it is."""
    if transition.target != request.target:
        return transition.target
    if request.target_kind != "next":
        return None
    # Naming "next" again restarts the offers, unless the actor repeats their own hand-over.
    is_last_actor = transition.actor.member_id == request.reassigned_by_id
    return None if is_last_actor and request.reassign_reason == "handover" else transition.target


def _decide_while_waiting(request: SignalRequest, transition: Transition) -> Decision:
    member_id = transition.actor.member_id
    match transition.action:
        case "cancel":
            return "apply"
        case "reassign":
            return _decide_reassign(request, transition)
        case "release":
            return "repeat" if member_id == request.released_by_id else ErrorCode.STATUS_CONFLICT
        # The remaining actions are answers. The timer is checked first, because a timed request
        # has no recipients and would otherwise give `not_recipient` to the member that it is for.
        case _ if request.is_timed:
            return ErrorCode.STATUS_CONFLICT
        case "claim":
            return "apply"
        case _ if member_id in request.recipient_ids:
            return "apply"
        case _ if member_id in request.former_recipient_ids:
            return ErrorCode.REQUEST_REASSIGNED
        case _:
            return ErrorCode.NOT_RECIPIENT


def _decide_reassign(request: SignalRequest, transition: Transition) -> Decision:
    actor = transition.actor
    is_same_room = transition.room_id in (None, request.room_id)
    is_repeat = is_same_room and get_new_target(request, transition) is None
    if actor.is_admin or actor.member_id in (request.sender_id, *request.recipient_ids):
        return "repeat" if is_repeat else "apply"
    # Whoever passed the request on is no longer a recipient, but may repeat the action.
    if is_repeat and actor.member_id == request.reassigned_by_id:
        return "repeat"
    if actor.member_id in request.former_recipient_ids:
        return ErrorCode.REQUEST_REASSIGNED
    return ErrorCode.FORBIDDEN


def _decide_once_assigned(request: SignalRequest, transition: Transition) -> Decision:
    """Decide for an Acknowledged or a Done request."""
    is_assignee = transition.actor.member_id == request.assignee_id
    match transition.action, request.status:
        # "release" comes first, because it is the one action that is not the assignee's alone.
        case "release", "acknowledged" if transition.assignee_id not in (None, request.assignee_id):
            return ErrorCode.ACTION_OBSOLETE
        case "release", "acknowledged":
            return "apply" if is_assignee or transition.actor.is_admin else ErrorCode.FORBIDDEN
        case _ if not is_assignee:
            return ErrorCode.ALREADY_ASSIGNED
        # The assignee is never told that they have taken the request themselves.
        case "done", "acknowledged":
            return "apply"
        case "ack" | "claim" | "done", _:
            return "repeat"
        case _:
            return ErrorCode.STATUS_CONFLICT


def _is_superseded(transition: Transition, event: RequestEvent) -> bool:
    """Return True if applying `transition` would undo `event`, which was tapped after it."""
    match transition.action:
        case "ack" | "done" | "claim":
            is_own_event = event.member_id == transition.actor.member_id
            return is_own_event and event.reason in ("release", "handover")
        case "release":
            return event.kind == "ack"
        case "reassign":
            undoes_target = transition.target is not None and event.target_kind is not None
            undoes_room = transition.room_id is not None and event.room_id is not None
            return event.kind == "reassign" and (undoes_target or undoes_room)
        case "cancel":
            return False
