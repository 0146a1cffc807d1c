"""Creates members and sessions without an invite or a code."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from roomcue.auth.schemas import SessionResponse
from roomcue.auth.sessions import create_session
from roomcue.context import AppContext
from roomcue.members.models import Member, Role
from roomcue.members.service import create_member
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction
from roomcue.schemas import ApiModel, Name


class MemberSeed(ApiModel):
    display_name: Name
    role: Role
    is_provider: bool = False


async def add_member(transaction: OfficeTransaction, seed: MemberSeed, email: str) -> Member:
    member = await create_member(transaction, seed.display_name, seed.role, email=email)
    if seed.role == "admin":
        member.is_provider = seed.is_provider
    return member


async def sign_in_member(context: AppContext, office_id: UUID, member_id: UUID) -> SessionResponse:
    async with begin_office_transaction(context, office_id) as transaction:
        member = await Member.get_in_office(transaction.session, office_id, member_id)
        return await create_session(transaction, member, context.token_key)


async def add_signed_in_members(
    context: AppContext, office_id: UUID, seeds: Sequence[MemberSeed]
) -> list[SessionResponse]:
    """Add members with unique addresses. An earlier seed gets an older `last_active_at`."""
    sessions = []
    async with begin_office_transaction(context, office_id) as transaction:
        for index, seed in enumerate(seeds):
            member = await add_member(transaction, seed, f"member-{uuid4().hex}@example.com")
            member.last_active_at -= timedelta(milliseconds=len(seeds) - index)
            sessions.append(await create_session(transaction, member, context.token_key))
    return sessions
