"""Decides which receipts count, and derives `delivered_at`. No function here does I/O."""

from collections.abc import Container
from uuid import UUID

from roomcue.requests.change import RequestChange
from roomcue.requests.models import DeliveryKind, SignalRequest


def add_receipt(change: RequestChange, member_id: UUID, delivery_kind: DeliveryKind) -> None:
    """Store a member's first receipt, or replace their "unattended" one with "attended"."""
    request = change.request
    is_redundant = request.receipts.get(member_id) in (delivery_kind, "attended")
    if not is_redundant and _can_confirm(request, member_id):
        request.receipts = {**request.receipts, member_id: delivery_kind}
        change.is_modified = True
        update_delivery_time(change)


def discard_receipts(change: RequestChange, member_ids: Container[UUID]) -> None:
    request = change.request
    receipts = {key: kind for key, kind in request.receipts.items() if key not in member_ids}
    if receipts != request.receipts:
        request.receipts = receipts
        change.is_modified = True


def clear_receipts(request: SignalRequest) -> None:
    request.receipts = {}
    request.delivered_at = None


def update_delivery_time(change: RequestChange) -> None:
    """Set or clear `delivered_at`. While there is a candidate, only their receipt counts."""
    request = change.request
    if request.candidate_id is None:
        is_delivered = "attended" in request.receipts.values()
    else:
        is_delivered = request.receipts.get(request.candidate_id) == "attended"
    was_delivered = request.delivered_at is not None
    if is_delivered != was_delivered:
        request.delivered_at = change.now if is_delivered else None
        change.is_modified = True


def _can_confirm(request: SignalRequest, member_id: UUID) -> bool:
    """Return True if a receipt of `member_id` shows that someone who may come has the request."""
    if member_id == request.candidate_id:
        return True
    if member_id == request.released_by_id:
        return False
    if member_id == request.sender_id or member_id in request.declined_member_ids:
        return request.recipient_ids == [member_id]
    return member_id in request.recipient_ids
