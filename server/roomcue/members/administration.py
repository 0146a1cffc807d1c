"""A change to a member by an admin or the operator, and its effect on codes and sessions."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete

from roomcue.auth.codes import cancel_emailed_codes
from roomcue.errors import ApiError, ErrorCode, build_field_error
from roomcue.invites.service import check_no_member_has_email, find_invite_by_email
from roomcue.mail.mailer import MailMessage
from roomcue.mail.messages import build_email_change_message
from roomcue.members.issued_access import revoke_issued_access
from roomcue.members.models import Member
from roomcue.members.schemas import MemberUpdate
from roomcue.members.service import update_member
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction
from roomcue.pairing.models import PairingCode


class MemberChange(NamedTuple):
    member: Member
    # For the previous address after a change of `email`. Send it after the commit.
    message: MailMessage | None


def require_account_access(admin_id: UUID, member: Member) -> None:
    """Raise `forbidden` for another admin, whose account a code or a new address would expose."""
    if member.role == "admin" and member.id != admin_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"member {member.id} is another admin")


async def update_member_as_admin(
    transaction: OfficeTransaction, admin_id: UUID, member_id: UUID, body: MemberUpdate
) -> MemberChange:
    member = await Member.get_in_office(transaction.session, transaction.office_id, member_id)
    message = None
    if body.email is not None and body.email != member.email:
        message = await _prepare_email_change(transaction, admin_id, member, body.email)
    await update_member_and_access(transaction, member, body)
    return MemberChange(member, message)


async def update_member_and_access(
    transaction: OfficeTransaction, member: Member, body: MemberUpdate
) -> None:
    """Apply `body`, and cancel the codes, invites and paired sessions that it invalidates."""
    previous_email = member.email
    was_admin = member.role == "admin"
    await update_member(transaction, member.id, body)
    is_admin = member.role == "admin"

    are_codes_invalid = not member.active or member.email != previous_email
    if are_codes_invalid and previous_email is not None:
        await cancel_emailed_codes(transaction, previous_email)
    # After a promotion, another admin's unused pairing code would sign in as an admin.
    if are_codes_invalid or (is_admin and not was_admin):
        await transaction.session.execute(
            delete(PairingCode).where(PairingCode.member_id == member.id)
        )
    if was_admin and not (is_admin and member.active):
        await revoke_issued_access(transaction, member.id)


async def _prepare_email_change(
    transaction: OfficeTransaction, admin_id: UUID, member: Member, new_email: str
) -> MailMessage:
    """Check that `member` can move to `new_email`, and build the message for the old address."""
    require_account_access(admin_id, member)
    if member.email is None:
        raise build_field_error("email", "a room's computer has no email address")
    await check_no_member_has_email(transaction, new_email)
    invite = await find_invite_by_email(transaction, new_email)
    if invite is not None and invite.used_at is None:
        raise ApiError(ErrorCode.ALREADY_INVITED, "email has an unused invite", field="email")
    admin = await transaction.session.get_one(Member, admin_id)
    office = await transaction.session.get_one(Office, transaction.office_id)
    return build_email_change_message(
        member.email, new_email=new_email, office_name=office.name, admin_name=admin.display_name
    )
