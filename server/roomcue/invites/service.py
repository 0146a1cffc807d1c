import hashlib
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.errors import ApiError, ErrorCode
from roomcue.invites.models import Invite
from roomcue.invites.schemas import InviteCreate
from roomcue.members.service import check_member_limit, create_member, find_member_by_email
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction

INVITE_LIFETIME = timedelta(days=7)
MAX_RESEND_COUNT = 20


class IssuedInvite(NamedTuple):
    """An invite with its token, which is not stored."""

    invite: Invite
    token: str
    office_name: str


def hash_invite_token(token: str) -> str:
    return hashlib.sha256(token.strip().encode(errors="replace")).hexdigest()


async def list_invites(session: AsyncSession, office_id: UUID) -> Sequence[Invite]:
    statement = select(Invite).where(Invite.office_id == office_id, Invite.used_at.is_(None))
    return (await session.scalars(statement.order_by(Invite.email))).all()


async def get_valid_invite(
    session: AsyncSession, token_hash: str, now: datetime
) -> tuple[Invite, Office]:
    result = await session.execute(
        select(Invite, Office)
        .join_from(Invite, Office)
        .where(
            Invite.token_hash == token_hash,
            Invite.used_at.is_(None),
            Invite.expires_at > now,
            Office.active,
        )
    )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.INVITE_INVALID, "the invite is unknown, used or expired")
    return row.Invite, row.Office


async def find_invite_by_email(transaction: OfficeTransaction, email: str) -> Invite | None:
    return await transaction.session.scalar(
        select(Invite).where(Invite.office_id == transaction.office_id, Invite.email == email)
    )


async def check_no_member_has_email(transaction: OfficeTransaction, email: str) -> None:
    if await find_member_by_email(transaction, email) is not None:
        message = "email already belongs to a member of this office"
        raise ApiError(ErrorCode.ALREADY_MEMBER, message, field="email")


async def create_invite(
    transaction: OfficeTransaction,
    body: InviteCreate,
    *,
    issuer_id: UUID | None = None,
    replace_valid: bool = False,
) -> IssuedInvite:
    """Invite `body.email`, replacing its used or expired invite, or any with `replace_valid`."""
    await check_no_member_has_email(transaction, body.email)
    invite = await find_invite_by_email(transaction, body.email)
    # A used invite remains after its member has moved to another address.
    if invite is None or invite.used_at is not None:
        await check_member_limit(transaction)
    elif invite.expires_at > transaction.now and not replace_valid:
        raise ApiError(ErrorCode.ALREADY_INVITED, "email already has an invite", field="email")
    if invite is None:
        invite = Invite(
            office_id=transaction.office_id, email=body.email, created_at=transaction.now
        )
    invite.role = body.role
    invite.issuer_id = issuer_id
    invite.resend_count = 0
    invite.used_at = None
    return await _issue_token(transaction, invite)


async def renew_invite(transaction: OfficeTransaction, invite_id: UUID) -> IssuedInvite:
    invite = await _get_unused_invite(transaction, invite_id)
    if invite.resend_count >= MAX_RESEND_COUNT:
        message = f"invite {invite_id} has reached its limit of {MAX_RESEND_COUNT} resends"
        raise ApiError(ErrorCode.RESEND_LIMIT, message, limit=MAX_RESEND_COUNT)
    invite.resend_count += 1
    return await _issue_token(transaction, invite)


async def revoke_invite(transaction: OfficeTransaction, invite_id: UUID) -> None:
    await transaction.session.delete(await _get_unused_invite(transaction, invite_id))
    transaction.emit_resource_update("invites")


async def accept_invite(transaction: OfficeTransaction, token_hash: str, display_name: str) -> None:
    invite, _ = await get_valid_invite(transaction.session, token_hash, transaction.now)
    invite.used_at = transaction.now
    await create_member(transaction, display_name, invite.role, email=invite.email)
    transaction.emit_resource_update("invites")


async def _get_unused_invite(transaction: OfficeTransaction, invite_id: UUID) -> Invite:
    invite = await Invite.get_in_office(transaction.session, transaction.office_id, invite_id)
    if invite.used_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"invite {invite_id} is already used")
    return invite


async def _issue_token(transaction: OfficeTransaction, invite: Invite) -> IssuedInvite:
    # Hexadecimal, because mail clients leave a trailing "-" or "_" out of a detected link.
    token = secrets.token_hex(20)
    invite.token_hash = hash_invite_token(token)
    invite.expires_at = transaction.now + INVITE_LIFETIME
    invite.email_sent = True
    transaction.session.add(invite)
    transaction.emit_resource_update("invites")
    office = await transaction.session.get_one(Office, transaction.office_id)
    return IssuedInvite(invite, token, office.name)
