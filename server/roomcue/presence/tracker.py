"""Records the sockets and polls of one process in memory, and writes them as leases in batches."""

from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from roomcue.clock import Clock
from roomcue.presence.leases import extend_leases

# A member's disconnection has to be announced within 90 s.
LEASE_DURATION = timedelta(seconds=80)
# A killed process leaves leases of at least 65 s, which covers a restart of 30 s and the time
# that its devices take to reconnect.
RENEWAL_INTERVAL = timedelta(seconds=15)


class PresenceTracker:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._socket_counts: Counter[UUID] = Counter()
        # By member id, the lease expiry that the next `save_leases` has to write.
        self._unsaved_expiries: dict[UUID, datetime] = {}
        self._last_renewal_time = clock()

    def record_activity(self, member_id: UUID) -> None:
        """Count the member as connected for `LEASE_DURATION` from now."""
        self._unsaved_expiries[member_id] = self._clock() + LEASE_DURATION

    def add_socket(self, member_id: UUID) -> None:
        self._socket_counts[member_id] += 1
        self.record_activity(member_id)

    def remove_socket(self, member_id: UUID) -> None:
        self._socket_counts[member_id] -= 1
        if self._socket_counts[member_id] == 0:
            del self._socket_counts[member_id]

    async def save_leases(self, connection: AsyncConnection, now: datetime) -> None:
        """Write the recorded activity, and every `RENEWAL_INTERVAL` renew the sockets' leases."""
        # The difference is negative after the system clock has been set back.
        if abs(now - self._last_renewal_time) >= RENEWAL_INTERVAL:
            self._last_renewal_time = now
            self._unsaved_expiries |= dict.fromkeys(self._socket_counts, now + LEASE_DURATION)
        expiries, self._unsaved_expiries = self._unsaved_expiries, {}
        try:
            await extend_leases(connection, expiries)
        except BaseException:
            # The next call writes them, with the activity that was recorded in the meantime.
            self._unsaved_expiries = expiries | self._unsaved_expiries
            raise
