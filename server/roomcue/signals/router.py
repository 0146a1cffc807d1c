from fastapi import APIRouter, Response

from roomcue.dependencies import AdminWrite, MemberRead, PathId
from roomcue.error_responses import (
    CREATE_ITEM_RESPONSES,
    DELETE_ITEM_RESPONSES,
    UPDATE_ITEM_RESPONSES,
    describe_errors,
)
from roomcue.signals import service
from roomcue.signals.models import SignalType
from roomcue.signals.schemas import SignalTypeCreate, SignalTypeResponse, SignalTypeUpdate

router = APIRouter(prefix="/signals", tags=["signals"], responses=describe_errors(401))


@router.get("", response_model=list[SignalTypeResponse])
async def list_signal_types(read: MemberRead) -> list[SignalType]:
    return await service.list_signal_types(read.session, read.caller.office_id)


@router.post(
    "", status_code=201, response_model=SignalTypeResponse, responses=CREATE_ITEM_RESPONSES
)
async def create_signal_type(body: SignalTypeCreate, write: AdminWrite) -> SignalType:
    return await service.create_signal_type(write.transaction, body)


@router.patch("/{id}", response_model=SignalTypeResponse, responses=UPDATE_ITEM_RESPONSES)
async def update_signal_type(
    signal_type_id: PathId, body: SignalTypeUpdate, write: AdminWrite
) -> SignalType:
    """A built-in signal type accepts only `lateAfterMinutes`."""
    return await service.update_signal_type(write.transaction, signal_type_id, body)


@router.delete("/{id}", response_model=SignalTypeResponse, responses=DELETE_ITEM_RESPONSES)
async def delete_signal_type(signal_type_id: PathId, write: AdminWrite) -> SignalType | Response:
    """A signal type that has a request is archived instead."""
    archived_signal_type = await service.delete_signal_type(write.transaction, signal_type_id)
    return archived_signal_type or Response(status_code=204)
