"""The request's state machine. No function here does I/O."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from roomcue.errors import ErrorCode
from roomcue.requests.change import EventDraft, RequestChange
from roomcue.requests.models import Action, SignalRequest
from roomcue.requests.roster import Roster
from roomcue.requests.routing import alert_members, route_request

REQUEST_LIFETIME = timedelta(hours=12)

# "repeat" is a member's own action, made again: it succeeds and changes nothing.
Decision = Literal["apply", "repeat"] | ErrorCode


def decide_transition(
    request: SignalRequest, action: Action, member_id: UUID, *, is_admin: bool
) -> Decision:
    is_assignee = request.assignee_id == member_id
    match action, request.status:
        case "cancel", _ if not is_admin and request.sender_id != member_id:
            return ErrorCode.FORBIDDEN
        case "cancel", "waiting":
            return "apply"
        case "ack" | "done", "waiting":
            return "apply" if member_id in request.recipient_ids else ErrorCode.NOT_RECIPIENT
        case "done", "acknowledged" if is_assignee:
            return "apply"
        case "release", "acknowledged":
            return "apply" if is_assignee or is_admin else ErrorCode.FORBIDDEN
        case "ack" | "done", "acknowledged" | "done" if is_assignee:
            return "repeat"
        case "cancel", "cancelled" if request.cancelled_by_id == member_id:
            return "repeat"
        case "release", "waiting" if request.released_by_id == member_id:
            return "repeat"
        case _, "cancelled":
            return ErrorCode.REQUEST_CANCELLED
        case _, "acknowledged" | "done" if not is_assignee:
            return ErrorCode.ALREADY_ASSIGNED
        case _:
            return ErrorCode.STATUS_CONFLICT


def open_request(change: RequestChange, roster: Roster) -> None:
    """Route a new request, or expire it unrouted if it spent its lifetime in an outbox."""
    request = change.request
    request.expires_at = request.created_at + REQUEST_LIFETIME
    if request.expires_at <= change.now:
        cancel_request(change, member_id=None)
    else:
        route_request(change, roster)
        # The first routing is not a reassignment. The "created" event records its candidate.
        change.events.clear()
    change.is_modified = True


def refresh_request(change: RequestChange, roster: Roster) -> None:
    """Apply what the passage of time or a change to the roster means for an open request."""
    request = change.request
    if request.expires_at is not None and request.expires_at <= change.now:
        cancel_request(change, member_id=None)
    elif request.assignee_id is not None and request.assignee_id not in roster.members:
        release_request(change, roster, member_id=None)
    else:
        route_request(change, roster)


def acknowledge_request(change: RequestChange, member_id: UUID) -> None:
    _assign_request(change, member_id)
    change.request.status = "acknowledged"
    change.request.acknowledged_at = change.now
    change.events.append(EventDraft("ack", member_id))


def finish_request(change: RequestChange, member_id: UUID) -> None:
    _assign_request(change, member_id)
    _end_request(change, "done")
    change.request.done_at = change.now
    change.events.append(EventDraft("done", member_id))


def cancel_request(change: RequestChange, member_id: UUID | None) -> None:
    """Cancel the request. `member_id` is None when it expires."""
    _end_request(change, "cancelled")
    change.request.cancelled_at = change.now
    change.request.cancelled_by_id = member_id
    change.events.append(EventDraft("cancel", member_id, None if member_id else "expired"))


def release_request(change: RequestChange, roster: Roster, member_id: UUID | None) -> None:
    """Return the request to Waiting. `member_id` is None when its assignee was deactivated."""
    request = change.request
    assignee_id = request.assignee_id
    assert assignee_id is not None, "only an acknowledged request is released"
    change.events.append(
        EventDraft("reassign", member_id, "release" if member_id else "deactivation", assignee_id)
    )
    if request.target_kind == "next" and assignee_id not in request.offered_member_ids:
        # Prevents an offer to the member who has just returned the request.
        request.offered_member_ids = [*request.offered_member_ids, assignee_id]
    request.status = "waiting"
    request.assignee_id = None
    request.acknowledged_at = None
    request.released_at = change.now
    request.released_by_id = member_id
    route_request(change, roster)
    alert_members(change, roster, set(request.recipient_ids).difference([member_id]))


def _assign_request(change: RequestChange, member_id: UUID) -> None:
    request = change.request
    _stop_offers(request)
    request.assignee_id = member_id
    request.first_answered_at = request.first_answered_at or change.now
    change.last_active_member_ids.add(member_id)


def _end_request(change: RequestChange, status: Literal["done", "cancelled"]) -> None:
    request = change.request
    _stop_offers(request)
    request.status = status
    request.expires_at = None
    request.ended_at = change.now


def _stop_offers(request: SignalRequest) -> None:
    request.candidate_id = None
    request.next_offer_at = None
