from fastapi import APIRouter, Response

from roomcue.auth.models import AuthSession
from roomcue.auth.schemas import SessionResponse
from roomcue.auth.sessions import create_session, revoke_sessions
from roomcue.catalog import list_items
from roomcue.dependencies import AdminWrite, Context, MemberRead, PathId
from roomcue.error_responses import (
    CREATE_ITEM_RESPONSES,
    DELETE_ITEM_RESPONSES,
    UPDATE_ITEM_RESPONSES,
    describe_errors,
)
from roomcue.rooms import service
from roomcue.rooms.models import Room
from roomcue.rooms.schemas import RoomCreate, RoomResponse, RoomUpdate

router = APIRouter(prefix="/rooms", tags=["rooms"], responses=describe_errors(401))


@router.get("", response_model=list[RoomResponse])
async def list_rooms(read: MemberRead) -> list[Room]:
    return await list_items(read.session, Room, read.caller.office_id)


@router.post("", status_code=201, response_model=RoomResponse, responses=CREATE_ITEM_RESPONSES)
async def create_room(body: RoomCreate, write: AdminWrite) -> Room:
    return await service.create_room(write.transaction, body)


@router.patch("/{id}", response_model=RoomResponse, responses=UPDATE_ITEM_RESPONSES)
async def update_room(room_id: PathId, body: RoomUpdate, write: AdminWrite) -> Room:
    return await service.update_room(write.transaction, room_id, body)


@router.delete("/{id}", response_model=RoomResponse, responses=DELETE_ITEM_RESPONSES)
async def delete_room(room_id: PathId, write: AdminWrite) -> Room | Response:
    """A room that has a request or a computer is archived instead, and its computer signed out."""
    return await service.delete_room(write.transaction, room_id) or Response(status_code=204)


@router.post("/{id}/computer", responses=describe_errors(403, 404, 409, 422))
async def sign_in_room_computer(
    room_id: PathId, write: AdminWrite, context: Context
) -> SessionResponse:
    """Replace the calling session with one for the room's computer."""
    computer = await service.activate_computer(write.transaction, room_id)
    await revoke_sessions(write.transaction, AuthSession.id == write.caller.session_id)
    return await create_session(
        write.transaction, computer, context.token_key, paired_by_id=write.caller.member_id
    )
