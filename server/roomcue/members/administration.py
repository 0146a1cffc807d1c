"""An admin's change to a member, with its effect on codes, invites and sessions."""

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
    previous_email, previous_role = member.email, member.role
    message = None
    if body.email is not None and body.email != previous_email:
        message = await _prepare_email_change(transaction, admin_id, member, body.email)

    await update_member(transaction, member_id, body)

    # Another admin's unused pairing code must not sign anyone in as the new admin.
    is_promoted = previous_role != "admin" and member.role == "admin"
    if not member.active or member.email != previous_email or is_promoted:
        await transaction.session.execute(
            delete(PairingCode).where(PairingCode.member_id == member_id)
        )
    if previous_email is not None and (not member.active or member.email != previous_email):
        await cancel_emailed_codes(transaction, previous_email)
    if previous_role == "admin" and (not member.active or member.role != "admin"):
        await revoke_issued_access(transaction, member_id)
    return MemberChange(member, message)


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
