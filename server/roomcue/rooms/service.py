from uuid import UUID

from sqlalchemy import select

from roomcue.auth.models import AuthSession
from roomcue.auth.sessions import revoke_sessions
from roomcue.catalog import check_item_limit, delete_or_archive_item, reserve_name
from roomcue.errors import build_reference_error
from roomcue.members.events import emit_member_update
from roomcue.members.models import Member
from roomcue.members.service import check_member_limit, create_member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.models import RequestEvent, SignalRequest
from roomcue.rooms.models import Room
from roomcue.rooms.schemas import RoomCreate, RoomUpdate


async def create_room(transaction: OfficeTransaction, body: RoomCreate) -> Room:
    room = Room(office_id=transaction.office_id, **body.model_dump(by_alias=False))
    await reserve_name(transaction.session, room, "name", body.name)
    await check_item_limit(transaction, Room)
    transaction.session.add(room)
    await transaction.session.flush()
    transaction.emit_resource_update("rooms")
    return room


async def update_room(transaction: OfficeTransaction, room_id: UUID, body: RoomUpdate) -> Room:
    room = await Room.get_in_office(transaction.session, transaction.office_id, room_id)
    changes = body.get_changes()
    if room.archived and changes.get("archived") is False:
        await check_item_limit(transaction, Room)
    if changes.get("name", room.name) != room.name:
        await reserve_name(transaction.session, room, "name", body.name)
        if computer := await _find_computer(transaction, room):
            computer.display_name = body.name
            emit_member_update(transaction, computer)
    room.apply_changes(changes)
    if room.archived:
        await _sign_out_computer(transaction, room)
    transaction.emit_resource_update("rooms")
    return room


async def delete_room(transaction: OfficeTransaction, room_id: UUID) -> Room | None:
    room = await Room.get_in_office(transaction.session, transaction.office_id, room_id)
    transaction.emit_resource_update("rooms")
    await _sign_out_computer(transaction, room)
    foreign_keys = [SignalRequest.room_id, RequestEvent.room_id, Member.room_id]
    return await delete_or_archive_item(transaction.session, room, foreign_keys)


async def activate_computer(transaction: OfficeTransaction, room_id: UUID) -> Member:
    """Return the active member for the room's computer, creating or reactivating it."""
    room = await Room.get_in_office(transaction.session, transaction.office_id, room_id)
    if room.archived:
        raise build_reference_error("roomId", room_id)
    computer = await _find_computer(transaction, room)
    if computer is None or not computer.active:
        await check_member_limit(transaction)
    if computer is None:
        return await create_member(transaction, room.name, "staff", room_id=room.id)
    computer.active = True
    return computer


async def _sign_out_computer(transaction: OfficeTransaction, room: Room) -> None:
    if computer := await _find_computer(transaction, room):
        await revoke_sessions(transaction, AuthSession.member_id == computer.id)


async def _find_computer(transaction: OfficeTransaction, room: Room) -> Member | None:
    return await transaction.session.scalar(select(Member).where(Member.room_id == room.id))
