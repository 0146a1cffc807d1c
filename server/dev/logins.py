"""One-tap test logins, for the seeded office only."""

from uuid import UUID

from fastapi import APIRouter

from dev.accounts import sign_in_member
from roomcue.auth.schemas import SessionResponse
from roomcue.dependencies import Context, PathId
from roomcue.members.models import Member
from roomcue.members.schemas import MemberResponse
from roomcue.members.service import list_members


def create_login_router(office_id: UUID) -> APIRouter:
    router = APIRouter(prefix="/dev/logins")

    @router.get("", response_model=list[MemberResponse])
    async def list_logins(context: Context) -> list[Member]:
        async with context.autocommit_session_factory() as session:
            return [member for member in await list_members(session, office_id) if member.active]

    @router.post("/{id}")
    async def create_login(member_id: PathId, context: Context) -> SessionResponse:
        return await sign_in_member(context, office_id, member_id)

    return router
