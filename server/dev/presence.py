"""Stand-in devices, which keep a member connected without a socket."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete

from roomcue.context import AppContext
from roomcue.offices.transaction import begin_office_transaction
from roomcue.presence.leases import extend_leases
from roomcue.presence.models import PresenceLease
from roomcue.presence.service import build_outdated_condition, update_presence

# Later than any time to which a test sets the clock.
STAND_IN_LEASE_EXPIRY = datetime(9000, 1, 1, tzinfo=UTC)


async def set_presence(
    context: AppContext, office_id: UUID, member_id: UUID, *, is_connected: bool
) -> None:
    """Add or remove a member's stand-in device. Without one, real sockets and polls decide."""
    async with begin_office_transaction(context, office_id) as transaction:
        if is_connected:
            await extend_leases(transaction.connection, {member_id: STAND_IN_LEASE_EXPIRY})
        else:
            await transaction.connection.execute(
                delete(PresenceLease).where(PresenceLease.member_id == member_id)
            )
        await update_presence(transaction, build_outdated_condition(transaction.now))
