from fastapi import APIRouter, Response

from roomcue.auth import service
from roomcue.auth.models import AuthSession
from roomcue.auth.schemas import Activation, SessionResponse, SignIn, Verification
from roomcue.auth.sessions import revoke_sessions
from roomcue.dependencies import Context, MemberWrite
from roomcue.error_responses import describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/activate",
    status_code=202,
    response_class=Response,
    responses=describe_errors(410, 413, 422, 429),
)
async def start_activation(body: Activation, context: Context) -> None:
    """Email a code to the invited address. The invite stays valid until the code is verified."""
    await service.start_activation(context, body)


@router.post(
    "/sign-in", status_code=202, response_class=Response, responses=describe_errors(413, 422, 429)
)
async def start_sign_in(body: SignIn, context: Context) -> None:
    """Email a code if the address is a member's. The response is the same for any address."""
    await service.start_sign_in(context, body.email)


@router.post("/verify", responses=describe_errors(401, 410, 413, 422))
async def verify_code(body: Verification, context: Context) -> SessionResponse:
    return await service.verify_code(context, body)


@router.post("/sign-out", status_code=204, responses=describe_errors(401))
async def sign_out(write: MemberWrite) -> None:
    await revoke_sessions(write.transaction, AuthSession.id == write.caller.session_id)


@router.post("/sign-out-others", status_code=204, responses=describe_errors(401))
async def sign_out_other_devices(write: MemberWrite) -> None:
    await revoke_sessions(
        write.transaction,
        AuthSession.member_id == write.caller.member_id,
        AuthSession.id != write.caller.session_id,
    )
