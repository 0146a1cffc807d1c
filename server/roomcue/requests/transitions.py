"""The request's state machine. No function here does I/O."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from roomcue.requests.change import Actor, EventDraft, RequestChange, Transition
from roomcue.requests.decisions import get_new_target
from roomcue.requests.models import ReassignReason, SignalRequest, Target
from roomcue.requests.offers import stop_offers
from roomcue.requests.roster import Roster
from roomcue.requests.routing import route_request
from roomcue.taps import Tap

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
        # The body has no time for the cancellation, which is therefore dated from its arrival.
        canceller = Actor(sender.member_id, Tap(change.now, sender.tap.session_id))
        _cancel_request(change, canceller if is_cancelled else None)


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
            _reassign_request(change, roster, transition)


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
    _clear_receipts(request)
    _route_and_alert_all(change, roster, actor)


def _reassign_request(change: RequestChange, roster: Roster, transition: Transition) -> None:
    """Give a Waiting request a new target, a new room or both."""
    request, actor = change.request, transition.actor
    target = get_new_target(request, transition)
    room_id = transition.room_id if transition.room_id != request.room_id else None
    _record_reassignment(change, actor, "handover" if target else "room_change", target, room_id)
    if room_id is not None:
        request.room_id = room_id
    if target is not None:
        _replace_target(request, target)
        request.declined_member_ids = sorted({*request.declined_member_ids, actor.member_id})
    _route_and_alert_all(change, roster, actor)


def _claim_request(change: RequestChange, actor: Actor) -> None:
    """Address a Waiting request to `actor`, unless they are a recipient, and acknowledge it."""
    request = change.request
    if actor.member_id not in request.recipient_ids:
        target = Target("person", member_id=actor.member_id)
        _record_reassignment(change, actor, "claim", target, room_id=None)
        _replace_target(request, target)
        request.recipient_ids = [actor.member_id]
    _acknowledge_request(change, actor)


def _record_reassignment(
    change: RequestChange,
    actor: Actor,
    reason: ReassignReason,
    target: Target | None,
    room_id: UUID | None,
) -> None:
    event = EventDraft("reassign", actor, reason, target=target, room_id=room_id)
    change.request.reassigned_at = change.record_event(event)
    change.request.reassigned_by_id = actor.member_id
    change.request.reassign_reason = reason


def _replace_target(request: SignalRequest, target: Target) -> None:
    """Set `target`, and clear everything that the previous one led to."""
    request.target_kind, request.target_member_id, request.target_group_id = target
    request.former_recipient_ids = sorted({*request.former_recipient_ids, *request.recipient_ids})
    request.recipient_ids = []
    request.fallback_reason = None
    request.offered_member_ids = []
    request.released_by_id = None
    request.released_at = None
    stop_offers(request)
    _clear_receipts(request)


def _clear_receipts(request: SignalRequest) -> None:
    request.receipts = {}
    request.delivered_at = None


def _route_and_alert_all(change: RequestChange, roster: Roster, actor: Actor | None) -> None:
    """Route the request, and alert its old and new recipients, except `actor`."""
    route_request(change, roster)
    change.alerted_member_ids = roster.get_on_duty_ids(change.request.recipient_ids, change.now)
    if actor is not None and actor.member_id != change.request.candidate_id:
        change.alerted_member_ids.discard(actor.member_id)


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
