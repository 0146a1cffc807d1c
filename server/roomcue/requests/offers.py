"""Offers a next-available request to one provider after another. No function here does I/O."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from roomcue.requests.change import EventDraft, RequestChange
from roomcue.requests.models import SignalRequest
from roomcue.requests.receipts import discard_receipts
from roomcue.requests.roster import Roster, RosterMember

OFFER_INTERVAL = timedelta(minutes=2)
# Applies while `_should_skip_candidate` holds. It lets a device that is connecting be counted.
EARLY_OFFER_INTERVAL = timedelta(seconds=2)


def update_offer(change: RequestChange, roster: Roster) -> None:
    """Make a Waiting request's offer if one is due, and schedule the next in `next_offer_at`."""
    request, now = change.request, change.now
    if _get_next_offer_time(request, roster, now) <= now:
        members: Iterable[RosterMember] = roster.members.values()
        if _should_skip_candidate(request, roster, now):
            members = [member for member in members if member.is_reachable(now)]
        _offer_request(change, _select_candidate(request, members, now))
    request.next_offer_at = _get_next_offer_time(request, roster, now)


def stop_offers(request: SignalRequest) -> None:
    request.candidate_id = None
    request.last_offer_at = None
    request.next_offer_at = None


def _get_next_offer_time(request: SignalRequest, roster: Roster, now: datetime) -> datetime:
    """Derive the time from `roster`, so that a candidate who reconnects keeps the offer."""
    if request.last_offer_at is None:
        # The request has just been sent, returned or given this target.
        return now
    if request.candidate_id is not None and request.candidate_id not in roster.get_provider_ids():
        # The candidate was deactivated or is no longer a provider, and was possibly the only
        # recipient.
        return now
    if _should_skip_candidate(request, roster, now):
        return request.last_offer_at + EARLY_OFFER_INTERVAL
    return request.last_offer_at + OFFER_INTERVAL


def _should_skip_candidate(request: SignalRequest, roster: Roster, now: datetime) -> bool:
    """Return True if the candidate cannot come and any provider but the sender is reachable."""
    if request.candidate_id is None:
        return False
    candidate = roster.members.get(request.candidate_id)
    if candidate is not None and candidate.is_free_provider(now) and candidate.is_reachable(now):
        return False
    provider_ids = roster.get_provider_ids() - {request.sender_id}
    return any(roster.members[member_id].is_reachable(now) for member_id in provider_ids)


def _select_candidate(
    request: SignalRequest, members: Iterable[RosterMember], now: datetime
) -> RosterMember | None:
    excluded_ids = {request.sender_id, *request.offered_member_ids, *request.declined_member_ids}
    candidates = (
        member
        for member in members
        if member.is_free_provider(now) and member.id not in excluded_ids
    )
    return min(candidates, key=lambda member: (member.last_active_at, member.id), default=None)


def _offer_request(change: RequestChange, candidate: RosterMember | None) -> None:
    """Offer the request to `candidate`, or show it to all providers if that is None."""
    request = change.request
    request.last_offer_at = change.now
    if candidate is not None:
        request.candidate_id = candidate.id
        request.offered_member_ids = [*request.offered_member_ids, candidate.id]
        discard_receipts(change, {candidate.id})
        # The roster is updated too, so that the transaction's next offer goes to someone else.
        candidate.last_active_at = change.now
        change.last_active_member_ids.add(candidate.id)
        change.alerted_member_ids.add(candidate.id)
        change.record_event(EventDraft("reassign", reason="offer", subject_member_id=candidate.id))
    elif request.candidate_id is not None or request.fallback_reason is None:
        # Consecutive searches without a result record one event.
        request.candidate_id = None
        request.fallback_reason = "no_candidate"
        change.record_event(EventDraft("reassign", reason="fallback"))
