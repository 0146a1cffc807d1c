"""Statements on `PresenceLease` rows."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from roomcue.presence.models import PresenceLease

_INSERT_LEASES = insert(PresenceLease).from_select(
    [PresenceLease.member_id, PresenceLease.expires_at],
    select(
        func.unnest(bindparam("member_ids", type_=ARRAY(Uuid))),
        func.unnest(bindparam("expiry_times", type_=ARRAY(DateTime(timezone=True)))),
    ),
)
_EXTEND_LEASES = _INSERT_LEASES.on_conflict_do_update(
    index_elements=[PresenceLease.member_id],
    set_={"expires_at": _INSERT_LEASES.excluded.expires_at},
    where=PresenceLease.expires_at < _INSERT_LEASES.excluded.expires_at,
)


async def extend_leases(
    connection: AsyncConnection, expiry_by_member_id: Mapping[UUID, datetime]
) -> None:
    """Create or extend the leases in one statement. A lease is never shortened."""
    if not expiry_by_member_id:
        return
    # Every process locks the rows in the same order, which rules out a deadlock.
    member_ids = sorted(expiry_by_member_id)
    expiry_times = [expiry_by_member_id[member_id] for member_id in member_ids]
    await connection.execute(
        _EXTEND_LEASES, {"member_ids": member_ids, "expiry_times": expiry_times}
    )
