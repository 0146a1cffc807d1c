"""The request's state machine. No function here does I/O."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from roomcue.requests.change import Actor, EventDraft, RequestChange, Transition
from roomcue.requests.handovers import address_to_claimant, reassign_request
from roomcue.requests.models import SignalRequest
from roomcue.requests.offers import stop_offers
from roomcue.requests.receipts import clear_receipts
from roomcue.requests.roster import Roster
from roomcue.requests.routing import route_and_alert_all, route_request

REQUEST_LIFETIME = timedelta(hours=12)
# The actions for which `apply_action` reads its `roster`.
ROUTING_ACTIONS = ("release", "reassign")


def start_request(
    change: RequestChange, roster: Roster, sender: Actor, *, is_cancelled: bool = False
) -> None:
    """Route a new request. One that was cancelled or has expired in an outbox is not routed."""
    request = change.request
    request.expires_at = request.created_at + REQUEST_LIFETIME
    has_ended = is_cancelled or request.expires_at <= change.now
    if not has_ended:
        route_request(change, roster)
        # The first routing is not a reassignment: the "created" event names its candidate.
        change.events.clear()
        request.last_event_at = request.sent_at if request.is_timed else request.created_at
    created_event = EventDraft(
        "created",
        sender,
        subject_member_id=request.candidate_id,
        target=request.target,
        room_id=request.room_id,
    )
    change.events.append((created_event, request.sent_at))
    change.is_modified = True
    if has_ended:
        # A cancellation is dated from the send's tap, so its time in the outbox is not a wait.
        _cancel_request(change, sender if is_cancelled else None)


def refresh_request(change: RequestChange, roster: Roster) -> None:
    """Apply the passage of time and the current `roster` to an open request."""
    request = change.request
    if request.expires_at is not None and request.expires_at <= change.now:
        _cancel_request(change, actor=None)
    elif request.assignee_id is not None and request.assignee_id not in roster.members:
        _release_request(change, roster, actor=None)
    else:
        route_request(change, roster)


def apply_action(change: RequestChange, roster: Roster, transition: Transition) -> None:
    """Apply a `transition` for which `decide_transition` returned "apply"."""
    match transition.action:
        case "ack":
            _acknowledge_request(change, transition.actor)
        case "done":
            _finish_request(change, transition.actor)
        case "cancel":
            _cancel_request(change, transition.actor)
        case "claim":
            _claim_request(change, transition.actor)
        case "release":
            _release_request(change, roster, transition.actor)
        case "reassign":
            reassign_request(change, roster, transition)


def _acknowledge_request(change: RequestChange, actor: Actor) -> None:
    event_time = change.record_event(EventDraft("ack", actor))
    _assign_request(change, actor.member_id, event_time)
    change.request.status = "acknowledged"
    change.request.acknowledged_at = event_time


def _finish_request(change: RequestChange, actor: Actor) -> None:
    event_time = change.record_event(EventDraft("done", actor))
    _assign_request(change, actor.member_id, event_time)
    _end_request(change.request, "done", event_time)
    change.request.done_at = event_time


def _cancel_request(change: RequestChange, actor: Actor | None) -> None:
    """Cancel the request. `actor` is None when it expires."""
    request = change.request
    event_time = change.record_event(EventDraft("cancel", actor, None if actor else "expired"))
    _end_request(request, "cancelled", event_time)
    request.cancelled_at = event_time
    request.cancelled_by_id = actor.member_id if actor else None


def _release_request(change: RequestChange, roster: Roster, actor: Actor | None) -> None:
    """Return the request to Waiting. `actor` is None when its assignee was deactivated."""
    request = change.request
    assignee_id = request.assignee_id
    assert assignee_id is not None, "only an acknowledged request is released"
    event = EventDraft("reassign", actor, "release" if actor else "deactivation", assignee_id)
    request.released_at = change.record_event(event)
    request.released_by_id = actor.member_id if actor else None
    request.declined_member_ids = sorted({*request.declined_member_ids, assignee_id})
    request.status = "waiting"
    request.assignee_id = None
    request.acknowledged_at = None
    clear_receipts(request)
    route_and_alert_all(change, roster, actor)


def _claim_request(change: RequestChange, actor: Actor) -> None:
    """Address a Waiting request to `actor`, unless they are a recipient, and acknowledge it."""
    if actor.member_id not in change.request.recipient_ids:
        address_to_claimant(change, actor)
    _acknowledge_request(change, actor)


def _assign_request(change: RequestChange, member_id: UUID, event_time: datetime) -> None:
    request = change.request
    stop_offers(request)
    request.assignee_id = member_id
    if request.first_answered_at is None:
        request.first_answered_at = event_time
        request.first_answered_by_id = member_id
    change.last_active_member_ids.add(member_id)


def _end_request(
    request: SignalRequest, status: Literal["done", "cancelled"], event_time: datetime
) -> None:
    stop_offers(request)
    request.status = status
    request.timer_ends_at = None
    request.expires_at = None
    request.ended_at = event_time
