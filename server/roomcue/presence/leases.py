"""Writes `PresenceLease` rows."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

# The join skips a member whom a restore has removed. ORDER BY makes every process lock the rows in
# the same order, which prevents deadlocks.
_EXTEND_LEASES = text("""
    INSERT INTO presence_leases (member_id, expires_at)
    SELECT lease.member_id, lease.expires_at
    FROM unnest(CAST(:member_ids AS uuid[]), CAST(:expiries AS timestamptz[]))
        AS lease (member_id, expires_at)
    JOIN members ON members.id = lease.member_id
    ORDER BY lease.member_id
    ON CONFLICT (member_id) DO UPDATE SET expires_at = excluded.expires_at
    WHERE presence_leases.expires_at < excluded.expires_at
""")


async def extend_leases(connection: AsyncConnection, expiries: Mapping[UUID, datetime]) -> None:
    """Create or extend the lease of each member id in `expiries`. No lease is shortened."""
    if expiries:
        parameters = {"member_ids": list(expiries), "expiries": list(expiries.values())}
        await connection.execute(_EXTEND_LEASES, parameters)
