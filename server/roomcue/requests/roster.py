"""What routing knows about an office's members."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from roomcue.members.models import Role


@dataclass(slots=True)
class RosterMember:
    id: UUID
    role: Role
    is_provider: bool
    available: bool
    is_signed_in: bool
    off_duty_until: datetime | None
    last_active_at: datetime

    def is_on_duty(self, now: datetime) -> bool:
        return self.off_duty_until is None or self.off_duty_until <= now


@dataclass
class Roster:
    # Active members only.
    members: Mapping[UUID, RosterMember]
    member_ids_by_group: Mapping[UUID | None, Collection[UUID]]
    # The members who have an acknowledged request open.
    assignee_ids: Collection[UUID | None]

    def get_provider_ids(self) -> set[UUID]:
        return {member.id for member in self.members.values() if member.is_provider}

    def get_admin_ids(self) -> set[UUID]:
        return {member.id for member in self.members.values() if member.role == "admin"}
