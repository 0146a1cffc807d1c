"""The invites, pairing codes and sessions that end when their admin is deactivated or demoted."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.codes import build_redeemable_condition
from roomcue.auth.models import AuthSession
from roomcue.auth.sessions import revoke_sessions
from roomcue.invites.models import Invite
from roomcue.offices.transaction import OfficeTransaction
from roomcue.pairing.models import PairingCode
from roomcue.schemas import ResponseModel


class IssuedAccessResponse(ResponseModel):
    invite_emails: list[str] = Field(description="The addresses of the admin's unused invites.")
    code_member_ids: list[UUID] = Field(description="Who has an unused pairing code from them.")
    paired_member_ids: list[UUID] = Field(description="Who has a session that they paired.")


async def get_issued_access(
    session: AsyncSession, admin_id: UUID, now: datetime
) -> IssuedAccessResponse:
    invite_emails = await session.scalars(
        select(Invite.email).where(Invite.issuer_id == admin_id, Invite.used_at.is_(None))
    )
    code_member_ids = await session.scalars(
        select(PairingCode.member_id)
        .where(
            PairingCode.issuer_id == admin_id, build_redeemable_condition(PairingCode, None, now)
        )
        .distinct()
    )
    paired_member_ids = await session.scalars(
        select(AuthSession.member_id).where(AuthSession.paired_by_id == admin_id).distinct()
    )
    return IssuedAccessResponse(
        invite_emails=sorted(invite_emails),
        code_member_ids=list(code_member_ids),
        paired_member_ids=list(paired_member_ids),
    )


async def revoke_issued_access(transaction: OfficeTransaction, admin_id: UUID) -> None:
    session = transaction.session
    await session.execute(
        delete(Invite).where(Invite.issuer_id == admin_id, Invite.used_at.is_(None))
    )
    transaction.emit_resource_update("invites")
    await session.execute(delete(PairingCode).where(PairingCode.issuer_id == admin_id))
    await revoke_sessions(transaction, AuthSession.paired_by_id == admin_id)
