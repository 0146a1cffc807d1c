"""The fields of an office's members that routing reads."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from roomcue.members.models import Role
from roomcue.requests.models import Target


@dataclass(slots=True)
class RosterMember:
    id: UUID
    role: Role
    is_provider: bool
    available: bool
    is_signed_in: bool
    is_connected: bool
    off_duty_until: datetime | None
    last_active_at: datetime
    # True if the member is the assignee of an Acknowledged request.
    is_assignee: bool
    # Limited to the groups that the roster was loaded for.
    group_ids: Collection[UUID]

    def is_on_duty(self, now: datetime) -> bool:
        return self.off_duty_until is None or self.off_duty_until <= now

    def can_answer(self, now: datetime) -> bool:
        return self.is_signed_in and self.is_on_duty(now)

    def is_reachable(self, now: datetime) -> bool:
        return self.is_connected and self.can_answer(now)

    def is_free_provider(self, now: datetime) -> bool:
        """Return True if the member qualifies for a next-available offer."""
        return self.is_provider and self.available and not self.is_assignee and self.can_answer(now)


@dataclass
class Roster:
    # Active members only.
    members: Mapping[UUID, RosterMember]

    def get_provider_ids(self) -> set[UUID]:
        return {member.id for member in self.members.values() if member.is_provider}

    def get_admin_ids(self) -> set[UUID]:
        return {member.id for member in self.members.values() if member.role == "admin"}

    def get_on_duty_ids(self, member_ids: Iterable[UUID], now: datetime) -> set[UUID]:
        return {member_id for member_id in member_ids if self.members[member_id].is_on_duty(now)}

    def get_target_ids(self, target: Target) -> set[UUID]:
        """Return every member to whom `target` can route a request."""
        match target.kind:
            case "person":
                return self.members.keys() & {target.member_id}
            case "group":
                members = self.members.values()
                return {member.id for member in members if target.group_id in member.group_ids}
            case "next":
                return self.get_provider_ids()
