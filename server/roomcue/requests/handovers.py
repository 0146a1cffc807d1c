"""Gives a Waiting request another target or room. No function here does I/O."""

from uuid import UUID

from roomcue.requests.change import Actor, EventDraft, RequestChange, Transition
from roomcue.requests.decisions import get_new_target
from roomcue.requests.models import ReassignReason, SignalRequest, Target
from roomcue.requests.offers import stop_offers
from roomcue.requests.receipts import clear_receipts
from roomcue.requests.roster import Roster
from roomcue.requests.routing import route_and_alert_all


def reassign_request(change: RequestChange, roster: Roster, transition: Transition) -> None:
    request, actor = change.request, transition.actor
    target = get_new_target(request, transition)
    room_id = transition.room_id if transition.room_id != request.room_id else None
    _record_reassignment(change, actor, "handover" if target else "room_change", target, room_id)
    if room_id is not None:
        request.room_id = room_id
    if target is not None:
        _replace_target(request, target)
        request.declined_member_ids = sorted({*request.declined_member_ids, actor.member_id})
    route_and_alert_all(change, roster, actor)


def address_to_claimant(change: RequestChange, actor: Actor) -> None:
    """Make `actor` the target and the only recipient, without an alert."""
    target = Target("person", member_id=actor.member_id)
    _record_reassignment(change, actor, "claim", target, room_id=None)
    _replace_target(change.request, target)
    change.request.recipient_ids = [actor.member_id]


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
    """Set `target`, and clear the routing, the return and the receipts of the previous one."""
    request.target_kind, request.target_member_id, request.target_group_id = target
    request.former_recipient_ids = sorted({*request.former_recipient_ids, *request.recipient_ids})
    request.recipient_ids = []
    request.fallback_reason = None
    request.offered_member_ids = []
    request.released_by_id = None
    request.released_at = None
    stop_offers(request)
    clear_receipts(request)
