from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.caller import Caller
from roomcue.members.schemas import MemberResponse
from roomcue.members.service import list_members
from roomcue.redaction import redact_for_caller


async def list_visible_members(session: AsyncSession, caller: Caller) -> list[MemberResponse]:
    """Return the members of the caller's office, with the fields that `caller` may see."""
    members = await list_members(session, caller.office_id)
    return [redact_for_caller(MemberResponse.model_validate(member), caller) for member in members]
