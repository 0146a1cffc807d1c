"""Keeps `Member.is_connected` consistent with the members' leases."""

from datetime import datetime

from sqlalchemy import ColumnElement, select

from roomcue.members.events import emit_member_update
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.presence.models import PresenceLease
from roomcue.requests.service import reroute_open_requests


def build_outdated_condition(now: datetime) -> ColumnElement[bool]:
    """Match the members whose `is_connected` contradicts their lease at `now`."""
    leased_member_ids = select(PresenceLease.member_id).where(PresenceLease.expires_at > now)
    return Member.is_connected != Member.id.in_(leased_member_ids)


async def update_presence(transaction: OfficeTransaction, is_outdated: ColumnElement[bool]) -> None:
    """Correct `is_connected` of the office's members that match `is_outdated`, and reroute."""
    statement = select(Member).where(Member.office_id == transaction.office_id, is_outdated)
    members = (await transaction.session.scalars(statement)).all()
    for member in members:
        member.is_connected = not member.is_connected
        emit_member_update(transaction, member)
    if members:
        await reroute_open_requests(transaction)
