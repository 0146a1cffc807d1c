"""Decides who receives a request. No function here does I/O."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from roomcue.requests.change import EventDraft, RequestChange
from roomcue.requests.models import SignalRequest
from roomcue.requests.roster import Roster, RosterMember

OFFER_INTERVAL = timedelta(minutes=2)


def route_request(change: RequestChange, roster: Roster) -> None:
    """Bring an open request's candidate and recipients up to date, and alert the new ones."""
    request = change.request
    if request.target_kind != "next":
        _update_fallback(change, roster)
    elif _is_offer_due(request, roster, change.now):
        _offer_request(change, roster)

    recipient_ids = _get_target_ids(request, roster)
    if request.is_fallback:
        recipient_ids |= roster.get_provider_ids() or roster.get_admin_ids()
    if request.assignee_id is None:
        alert_members(change, roster, recipient_ids.difference(request.recipient_ids))
        if not recipient_ids.issuperset(request.recipient_ids):
            # The receipt may have come from a removed recipient, so the others confirm again.
            request.delivered_at = None
    else:
        recipient_ids.add(request.assignee_id)
    if recipient_ids != set(request.recipient_ids):
        request.recipient_ids = sorted(recipient_ids)
        change.is_modified = True


def alert_members(change: RequestChange, roster: Roster, member_ids: Iterable[UUID]) -> None:
    change.alerted_member_ids.update(
        member_id for member_id in member_ids if roster.members[member_id].is_on_duty(change.now)
    )


def select_candidate(request: SignalRequest, roster: Roster, now: datetime) -> RosterMember | None:
    excluded_ids = {request.sender_id, *request.offered_member_ids, *roster.assignee_ids}
    candidates = (
        member
        for member in roster.members.values()
        if member.is_provider
        and member.available
        and member.is_signed_in
        and member.is_on_duty(now)
        and member.id not in excluded_ids
    )
    return min(candidates, key=lambda member: (member.last_active_at, member.id), default=None)


def _get_target_ids(request: SignalRequest, roster: Roster) -> set[UUID]:
    match request.target_kind:
        case "person":
            return roster.members.keys() & {request.target_member_id}
        case "group":
            group_member_ids = roster.member_ids_by_group.get(request.target_group_id, ())
            return roster.members.keys() & group_member_ids
        case "next":
            return roster.get_provider_ids().intersection(request.offered_member_ids)


def _update_fallback(change: RequestChange, roster: Roster) -> None:
    request = change.request
    target_ids = _get_target_ids(request, roster)
    # A reactivated member has no session, and so cannot answer in place of the providers.
    if any(roster.members[member_id].is_signed_in for member_id in target_ids):
        request.is_fallback = False
    elif not target_ids and request.assignee_id is None and not request.is_fallback:
        request.is_fallback = True
        change.events.append(EventDraft("reassign", reason="fallback"))


def _is_offer_due(request: SignalRequest, roster: Roster, now: datetime) -> bool:
    if request.status != "waiting":
        return False
    if request.next_offer_at is None or request.next_offer_at <= now:
        return True
    return request.candidate_id not in {None, *roster.get_provider_ids()}


def _offer_request(change: RequestChange, roster: Roster) -> None:
    request = change.request
    request.next_offer_at = change.now + OFFER_INTERVAL
    candidate = select_candidate(request, roster, change.now)
    if candidate is not None:
        request.candidate_id = candidate.id
        request.offered_member_ids = [*request.offered_member_ids, candidate.id]
        # The roster is updated too, so that the transaction's next offer goes to someone else.
        candidate.last_active_at = change.now
        change.last_active_member_ids.add(candidate.id)
        change.alerted_member_ids.add(candidate.id)
        change.events.append(EventDraft("reassign", reason="offer", subject_member_id=candidate.id))
    elif request.candidate_id is not None or not request.is_fallback:
        request.candidate_id = None
        request.is_fallback = True
        change.events.append(EventDraft("reassign", reason="fallback"))
