"""An admin's change to a member, with its effect on codes, invites and sessions."""

from uuid import UUID

from roomcue.errors import ApiError, ErrorCode
from roomcue.members.models import Member


def require_account_access(admin_id: UUID, member: Member) -> None:
    """Raise `forbidden` for another admin: a pairing code or a new address opens the account."""
    if member.role == "admin" and member.id != admin_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"member {member.id} is another admin")
