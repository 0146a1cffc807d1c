from fastapi import APIRouter

from roomcue.dependencies import (
    AdminRead,
    Claims,
    Context,
    MemberRead,
    MemberWrite,
    PathId,
    begin_admin_write,
)
from roomcue.error_responses import describe_errors
from roomcue.members import issued_access, service
from roomcue.members.administration import update_member_as_admin
from roomcue.members.issued_access import IssuedAccessResponse
from roomcue.members.models import Member
from roomcue.members.queries import list_visible_members
from roomcue.members.schemas import MemberResponse, MemberUpdate, OwnMemberUpdate

router = APIRouter(prefix="/members", tags=["members"], responses=describe_errors(401))


@router.get("")
async def list_members(read: MemberRead) -> list[MemberResponse]:
    return await list_visible_members(read.session, read.caller)


@router.get("/me", response_model=MemberResponse)
async def get_own_member(read: MemberRead) -> Member:
    return await read.session.get_one(Member, read.caller.member_id)


@router.patch("/me", response_model=MemberResponse, responses=describe_errors(409, 413, 422))
async def update_own_member(body: OwnMemberUpdate, write: MemberWrite) -> Member:
    return await service.update_own_member(write.transaction, write.caller, body)


@router.patch(
    "/{id}", response_model=MemberResponse, responses=describe_errors(403, 404, 409, 413, 422)
)
async def update_member(
    member_id: PathId, body: MemberUpdate, context: Context, claims: Claims
) -> Member:
    """Deactivation also ends the member's sessions and codes, and reroutes their requests."""
    async with begin_admin_write(context, claims) as write:
        member, message = await update_member_as_admin(
            write.transaction, write.caller.member_id, member_id, body
        )
    if message is not None:
        context.background.start_task("Address change email", context.mailer.send(message))
    return member


@router.get("/{id}/issued-access", responses=describe_errors(403, 404, 422))
async def get_issued_access(member_id: PathId, read: AdminRead) -> IssuedAccessResponse:
    """What deactivating or demoting this admin would cancel."""
    member = await Member.get_in_office(read.session, read.caller.office_id, member_id)
    return await issued_access.get_issued_access(read.session, member.id, read.now)
