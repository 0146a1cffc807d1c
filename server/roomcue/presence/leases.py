"""Writes `PresenceLease` rows."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

# The join skips a member whom a restore has removed. ORDER BY makes every process lock the rows in
# the same order, which prevents deadlocks.
_EXTEND_LEASES = text("""
    INSERT INTO presence_leases (member_id, expires_at)
    SELECT members.id, CAST(lease.expires_at AS timestamptz)
    FROM json_each_text(CAST(:expiries AS json)) AS lease (member_id, expires_at)
    JOIN members ON members.id = CAST(lease.member_id AS uuid)
    ORDER BY members.id
    ON CONFLICT (member_id) DO UPDATE SET expires_at = excluded.expires_at
    WHERE presence_leases.expires_at < excluded.expires_at
""")


async def extend_leases(connection: AsyncConnection, expiries: Mapping[UUID, datetime]) -> None:
    """Create or extend the lease of each member id in `expiries`. No lease is shortened."""
    if expiries:
        # With 5,000 leases, array parameters would block the event loop several times longer.
        await connection.execute(_EXTEND_LEASES, {"expiries": to_json(expiries).decode()})
