"""Decides who receives a request. No function here does I/O."""

from uuid import UUID

from roomcue.requests.change import Actor, EventDraft, RequestChange
from roomcue.requests.models import SignalRequest
from roomcue.requests.offers import update_offer
from roomcue.requests.receipts import discard_receipts, update_delivery_time
from roomcue.requests.roster import Roster


def route_request(change: RequestChange, roster: Roster) -> None:
    """Bring an open request's candidate and recipients up to date, and alert the new ones."""
    request = change.request
    if request.timer_ends_at is not None:
        if change.now < request.timer_ends_at:
            return
        request.timer_ends_at = None
        # No answer is dated before the request entered the queue, so no wait is negative.
        request.last_event_at = max(request.last_event_at, request.created_at)

    if request.target_kind != "next":
        _update_fallback(change, roster)
    elif request.status == "waiting":
        update_offer(change, roster)

    recipient_ids = _get_recipient_ids(request, roster)
    previous_ids = set(request.recipient_ids)
    if recipient_ids != previous_ids:
        request.recipient_ids = sorted(recipient_ids)
        discard_receipts(change, previous_ids - recipient_ids)
        change.is_modified = True
    if request.status == "waiting":
        new_ids = recipient_ids - previous_ids
        change.alerted_member_ids |= roster.get_on_duty_ids(new_ids, change.now)
        if change.is_modified:
            update_delivery_time(change)


def route_and_alert_all(change: RequestChange, roster: Roster, actor: Actor | None) -> None:
    """Route the request, and alert every recipient. `actor` is alerted only by a new offer."""
    request = change.request
    previous_candidate_id = request.candidate_id
    route_request(change, roster)
    change.alerted_member_ids = roster.get_on_duty_ids(request.recipient_ids, change.now)
    new_candidate_ids = {request.candidate_id} - {previous_candidate_id}
    if actor is not None and actor.member_id not in new_candidate_ids:
        change.alerted_member_ids.discard(actor.member_id)


def _get_recipient_ids(request: SignalRequest, roster: Roster) -> set[UUID]:
    recipient_ids = roster.get_target_ids(request.target)
    if request.target_kind == "next":
        recipient_ids.intersection_update(request.offered_member_ids)
    if request.fallback_reason is not None:
        provider_ids = roster.get_provider_ids()
        recipient_ids |= provider_ids
        if not provider_ids:
            recipient_ids |= roster.get_admin_ids()
    if request.assignee_id is not None:
        recipient_ids.add(request.assignee_id)
    return recipient_ids


def _update_fallback(change: RequestChange, roster: Roster) -> None:
    """Start or end showing a person's or a group's request to all providers.

    The fallback ends when a member of the target is signed in and on duty. The opposite does not
    start it, because a sender may choose someone who is off duty. It starts only when a
    deactivation, or the removal of a group's last member, leaves nobody who can answer.
    """
    request = change.request
    target_ids = roster.get_target_ids(request.target)
    if any(roster.members[member_id].can_answer(change.now) for member_id in target_ids):
        if request.fallback_reason is not None:
            request.fallback_reason = None
            change.is_modified = True
        return
    if request.status != "waiting" or request.fallback_reason is not None:
        return

    # `roster` has active members only, and `recipient_ids` is from before this change.
    inactive_recipient_ids = set(request.recipient_ids) - roster.members.keys()
    if inactive_recipient_ids or (request.target_kind == "person" and not target_ids):
        request.fallback_reason = "deactivation"
    elif not target_ids:
        request.fallback_reason = "empty_group"
    if request.fallback_reason is not None:
        change.record_event(EventDraft("reassign", reason="fallback"))
