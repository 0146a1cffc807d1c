"""Creates members and sessions without an invite or a code."""

import re
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from dev.presence import STAND_IN_LEASE_EXPIRY
from roomcue.auth.schemas import SessionResponse
from roomcue.auth.sessions import create_session
from roomcue.context import AppContext
from roomcue.members.models import Member, Role
from roomcue.members.service import create_member
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction
from roomcue.presence.leases import extend_leases
from roomcue.schemas import ApiModel, Name


class MemberSeed(ApiModel):
    display_name: Name
    role: Role
    is_provider: bool = False
    # Whether a stand-in device keeps the member connected.
    is_connected: bool = True


async def add_member(transaction: OfficeTransaction, seed: MemberSeed, email: str) -> Member:
    member = await create_member(transaction, seed.display_name, seed.role, email=email)
    if seed.role == "admin":
        member.is_provider = seed.is_provider
    if seed.is_connected:
        member.is_connected = True
        await extend_leases(transaction.connection, {member.id: STAND_IN_LEASE_EXPIRY})
    return member


async def sign_in_member(context: AppContext, office_id: UUID, member_id: UUID) -> SessionResponse:
    async with begin_office_transaction(context, office_id) as transaction:
        member = await Member.get_in_office(transaction.session, office_id, member_id)
        return await create_session(transaction, member, context.token_key)


async def add_signed_in_members(
    context: AppContext, office_id: UUID, seeds: Sequence[MemberSeed]
) -> list[SessionResponse]:
    """Give a new office its members. An earlier seed gets an older `last_active_at`."""
    sessions = []
    async with begin_office_transaction(context, office_id) as transaction:
        emails = _build_emails(seeds, await _allocate_email_domain(transaction))
        for index, seed in enumerate(seeds):
            member = await add_member(transaction, seed, emails[index])
            member.last_active_at -= timedelta(milliseconds=len(seeds) - index)
            sessions.append(await create_session(transaction, member, context.token_key))
    return sessions


async def _allocate_email_domain(transaction: OfficeTransaction) -> str:
    """Return a domain that no other office in the database has, also across processes."""
    await transaction.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("domain"))))
    result = await transaction.session.execute(select(func.count(Member.office_id.distinct())))
    return f"clinic{result.scalar_one() + 1}.example"


def _build_emails(seeds: Sequence[MemberSeed], domain: str) -> list[str]:
    """Derive a distinct address from each name, such as dr.okafor@`domain`."""
    emails: list[str] = []
    for index, seed in enumerate(seeds):
        local_part = ".".join(re.findall("[a-z]+", seed.display_name.lower())) or "member"
        suffix = index if f"{local_part}@{domain}" in emails else ""
        emails.append(f"{local_part}{suffix}@{domain}")
    return emails
