from collections.abc import Sequence
from typing import Annotated

from fastapi import APIRouter, Path, Response

from roomcue.dependencies import Context, MemberRead, MemberWrite
from roomcue.error_responses import describe_errors
from roomcue.prefs import service
from roomcue.prefs.models import DevicePrefs
from roomcue.prefs.schemas import DevicePrefsResponse, DevicePrefsUpdate
from roomcue.push.gateway import DeviceTestPush

router = APIRouter(prefix="/prefs", tags=["prefs"], responses=describe_errors(401))

DeviceId = Annotated[str, Path(alias="deviceId", pattern=r"^[A-Za-z0-9._~-]{1,64}$")]


@router.get("", response_model=list[DevicePrefsResponse])
async def list_prefs(read: MemberRead) -> Sequence[DevicePrefs]:
    return await service.list_prefs(read.session, read.caller.member_id)


@router.put(
    "/{deviceId}", response_model=DevicePrefsResponse, responses=describe_errors(404, 413, 422)
)
async def save_prefs(
    device_id: DeviceId, body: DevicePrefsUpdate, write: MemberWrite, context: Context
) -> DevicePrefs:
    if body.push_token is not None:
        registration = context.push_gateway.register(body.push_token)
        context.background.start_task("Push registration", registration)
    return await service.save_prefs(write.transaction, write.caller.member_id, device_id, body)


@router.delete("/{deviceId}", status_code=204, responses=describe_errors(404, 422))
async def delete_prefs(device_id: DeviceId, write: MemberWrite) -> None:
    await service.delete_prefs(write.transaction, write.caller.member_id, device_id)


@router.post(
    "/{deviceId}/test-alert",
    status_code=202,
    response_class=Response,
    responses=describe_errors(404, 422),
)
async def send_test_alert(device_id: DeviceId, write: MemberWrite) -> None:
    """Push a test alert to the caller, along the same path as the alert for a request."""
    write.transaction.pushes.append((write.caller.member_id, DeviceTestPush(device_id=device_id)))
