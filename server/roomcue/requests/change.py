from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from roomcue.requests.models import EventKind, EventReason, SignalRequest


class EventDraft(NamedTuple):
    kind: EventKind
    member_id: UUID | None = None
    reason: EventReason | None = None
    subject_member_id: UUID | None = None


@dataclass
class RequestChange:
    """A request that the rules modify in memory, and the side effects that they ask for."""

    request: SignalRequest
    now: datetime
    events: list[EventDraft] = field(default_factory=list)
    alerted_member_ids: set[UUID] = field(default_factory=set)
    # The members whose `last_active_at` becomes `now`.
    last_active_member_ids: set[UUID] = field(default_factory=set)
    # True if a field that clients see has changed, even though no event was recorded.
    is_modified: bool = False
