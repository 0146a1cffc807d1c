from roomcue.members.models import Member
from roomcue.members.schemas import MemberResponse
from roomcue.offices.transaction import OfficeTransaction


def emit_member_update(transaction: OfficeTransaction, member: Member) -> None:
    """Emit `member:updated` once a version. Call it after the transaction's last change."""
    if member.version == transaction.version:
        return
    member.version = transaction.version
    transaction.is_directory_changed = True
    transaction.emit_event("member:updated", MemberResponse.model_validate(member))
