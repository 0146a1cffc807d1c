from fastapi import APIRouter, Response

from roomcue.catalog import list_items
from roomcue.dependencies import AdminWrite, MemberRead, PathId
from roomcue.error_responses import (
    CREATE_ITEM_RESPONSES,
    DELETE_ITEM_RESPONSES,
    UPDATE_ITEM_RESPONSES,
    describe_errors,
)
from roomcue.groups import service
from roomcue.groups.models import Group
from roomcue.groups.schemas import GroupCreate, GroupResponse, GroupUpdate

router = APIRouter(prefix="/groups", tags=["groups"], responses=describe_errors(401))


@router.get("", response_model=list[GroupResponse])
async def list_groups(read: MemberRead) -> list[Group]:
    return await list_items(read.session, Group, read.caller.office_id)


@router.post("", status_code=201, response_model=GroupResponse, responses=CREATE_ITEM_RESPONSES)
async def create_group(body: GroupCreate, write: AdminWrite) -> Group:
    return await service.create_group(write.transaction, body)


@router.patch("/{id}", response_model=GroupResponse, responses=UPDATE_ITEM_RESPONSES)
async def update_group(group_id: PathId, body: GroupUpdate, write: AdminWrite) -> Group:
    """`memberIds` replaces the members; `addedMemberIds`, then `removedMemberIds`, edit them.

    The recipients of the group's open requests follow the change.
    """
    return await service.update_group(write.transaction, group_id, body)


@router.delete("/{id}", response_model=GroupResponse, responses=DELETE_ITEM_RESPONSES)
async def delete_group(group_id: PathId, write: AdminWrite) -> Group | Response:
    """A group that is the target of a request or of a signal type is archived instead."""
    return await service.delete_group(write.transaction, group_id) or Response(status_code=204)
