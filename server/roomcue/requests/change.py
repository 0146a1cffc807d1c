"""The input and the output of the request rules."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from roomcue.requests.models import Action, EventKind, EventReason, SignalRequest, Target
from roomcue.taps import Tap


class Actor(NamedTuple):
    member_id: UUID
    tap: Tap
    is_admin: bool = False
    is_provider: bool = False
    # Set if the member answers on a room's computer.
    computer_room_id: UUID | None = None


class Transition(NamedTuple):
    action: Action
    actor: Actor
    # The payload of "reassign".
    target: Target | None = None
    room_id: UUID | None = None
    # The payload of "release": the assignee that the actor saw.
    assignee_id: UUID | None = None


class EventDraft(NamedTuple):
    kind: EventKind
    # None if the server acted.
    actor: Actor | None = None
    reason: EventReason | None = None
    subject_member_id: UUID | None = None
    target: Target | None = None
    room_id: UUID | None = None


@dataclass
class RequestChange:
    """A request that the rules modify in memory, and the side effects to save with it."""

    request: SignalRequest
    now: datetime
    is_new: bool = False
    # Each event with its time.
    events: list[tuple[EventDraft, datetime]] = field(default_factory=list)
    alerted_member_ids: set[UUID] = field(default_factory=set)
    # The members whose `last_active_at` becomes `now`.
    last_active_member_ids: set[UUID] = field(default_factory=set)
    # True if a field of `RequestResponse` has changed, which requires a new version and an emit.
    is_modified: bool = False

    def record_event(self, event: EventDraft) -> datetime:
        """Add `event` and return its time: its tap, but not before the previous event."""
        request = self.request
        event_time = max(event.actor.tap.at if event.actor else self.now, request.last_event_at)
        request.last_event_at = event_time
        self.events.append((event, event_time))
        self.is_modified = True
        return event_time
