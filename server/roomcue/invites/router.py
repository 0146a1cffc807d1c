from collections.abc import Sequence

from fastapi import APIRouter

from roomcue.dependencies import AdminRead, AdminWrite, Claims, Context, PathId, begin_admin_write
from roomcue.error_responses import describe_errors
from roomcue.invites import service
from roomcue.invites.delivery import send_invite
from roomcue.invites.models import Invite
from roomcue.invites.schemas import (
    InviteCreate,
    InviteLookup,
    InvitePreviewResponse,
    InviteResponse,
    IssuedInviteResponse,
)

router = APIRouter(prefix="/invites", tags=["invites"])


@router.post("/lookup", responses=describe_errors(410, 413, 422))
async def look_up_invite(body: InviteLookup, context: Context) -> InvitePreviewResponse:
    """Return the name of an activation link's office. The link stays valid."""
    token_hash = service.hash_invite_token(body.token)
    async with context.autocommit_session_factory() as session:
        _, office = await service.get_valid_invite(session, token_hash, context.clock())
    return InvitePreviewResponse(office_name=office.name)


@router.get("", response_model=list[InviteResponse], responses=describe_errors(401, 403))
async def list_invites(read: AdminRead) -> Sequence[Invite]:
    """The unused invites, expired ones included."""
    return await service.list_invites(read.session, read.caller.office_id)


@router.post("", status_code=201, responses=describe_errors(401, 403, 409, 413, 422))
async def create_invite(
    body: InviteCreate, context: Context, claims: Claims
) -> IssuedInviteResponse:
    async with begin_admin_write(context, claims) as write:
        issued = await service.create_invite(
            write.transaction, body, issuer_id=write.caller.member_id
        )
    return await send_invite(context, issued)


@router.post("/{id}/resend", responses=describe_errors(401, 403, 404, 422, 429))
async def resend_invite(
    invite_id: PathId, context: Context, claims: Claims
) -> IssuedInviteResponse:
    """Email a new link, which invalidates the previous one."""
    async with begin_admin_write(context, claims) as write:
        issued = await service.renew_invite(write.transaction, invite_id)
    return await send_invite(context, issued)


@router.delete("/{id}", status_code=204, responses=describe_errors(401, 403, 404, 422))
async def revoke_invite(invite_id: PathId, write: AdminWrite) -> None:
    await service.revoke_invite(write.transaction, invite_id)
