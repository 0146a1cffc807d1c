from fastapi import APIRouter

from roomcue.catalog import list_items
from roomcue.dependencies import MemberRead
from roomcue.error_responses import describe_errors
from roomcue.groups.models import Group
from roomcue.members.queries import list_visible_members
from roomcue.offices import service
from roomcue.offices.models import Office
from roomcue.offices.schemas import DirectoryResponse, OfficeResponse
from roomcue.rooms.models import Room
from roomcue.signals.service import list_signal_types

router = APIRouter(tags=["office"], responses=describe_errors(401))


@router.get("/office", response_model=OfficeResponse)
async def get_office(read: MemberRead) -> Office:
    return await service.get_office(read.session, read.caller.office_id)


@router.get("/directory")
async def get_directory(read: MemberRead) -> DirectoryResponse:
    """The office and all of its lists. The rows are at least as new as `version`."""
    office = await service.get_office(read.session, read.caller.office_id)
    return DirectoryResponse(
        version=office.directory_version,
        office=office,
        members=await list_visible_members(read.session, read.caller),
        rooms=await list_items(read.session, Room, office.id),
        groups=await list_items(read.session, Group, office.id),
        signals=await list_signal_types(read.session, office.id),
    )
