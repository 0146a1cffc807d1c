from fastapi import APIRouter

from roomcue.dependencies import AdminWrite, MemberRead, MemberWrite, PathId
from roomcue.error_responses import describe_errors
from roomcue.members import service
from roomcue.members.models import Member
from roomcue.members.schemas import MemberResponse, MemberUpdate, OwnMemberUpdate

router = APIRouter(prefix="/members", tags=["members"], responses=describe_errors(401))


@router.get("", response_model=list[MemberResponse])
async def list_members(read: MemberRead) -> list[Member]:
    return await service.list_members(read.session, read.caller.office_id)


@router.get("/me", response_model=MemberResponse)
async def get_own_member(read: MemberRead) -> Member:
    return await read.session.get_one(Member, read.caller.member_id)


@router.patch("/me", response_model=MemberResponse, responses=describe_errors(413, 422))
async def update_own_member(body: OwnMemberUpdate, write: MemberWrite) -> Member:
    return await service.update_own_member(write.transaction, write.caller, body)


@router.patch(
    "/{id}", response_model=MemberResponse, responses=describe_errors(403, 404, 409, 413, 422)
)
async def update_member(member_id: PathId, body: MemberUpdate, write: AdminWrite) -> Member:
    """Deactivation also revokes the member's sessions and reroutes their open requests."""
    return await service.update_member(write.transaction, member_id, body)
