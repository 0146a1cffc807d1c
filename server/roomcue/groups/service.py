from uuid import UUID

from sqlalchemy import delete

from roomcue.catalog import check_item_limit, delete_or_archive_item, reserve_name
from roomcue.groups.models import Group, GroupMember
from roomcue.groups.schemas import GroupCreate, GroupUpdate
from roomcue.members.service import check_person_ids
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.models import RequestEvent, SignalRequest
from roomcue.requests.service import reroute_open_requests
from roomcue.signals.models import SignalType


async def create_group(transaction: OfficeTransaction, body: GroupCreate) -> Group:
    group = Group(office_id=transaction.office_id, name=body.name)
    await reserve_name(transaction.session, group, "name", body.name)
    await check_item_limit(transaction, Group)
    transaction.session.add(group)
    await transaction.session.flush()
    await _replace_members(transaction, group, set(body.member_ids))
    transaction.emit_resource_update("groups")
    return group


async def update_group(transaction: OfficeTransaction, group_id: UUID, body: GroupUpdate) -> Group:
    group = await Group.get_in_office(transaction.session, transaction.office_id, group_id)
    changes = body.get_changes()
    if group.archived and changes.get("archived") is False:
        await check_item_limit(transaction, Group)
    if "name" in changes:
        await reserve_name(transaction.session, group, "name", body.name)
    transaction.emit_resource_update("groups")
    member_ids = set(changes.pop("member_ids", group.member_ids))
    member_ids.update(changes.pop("added_member_ids", ()))
    member_ids.difference_update(changes.pop("removed_member_ids", ()))
    if member_ids != set(group.member_ids):
        await _replace_members(transaction, group, member_ids)
        await reroute_open_requests(transaction)
    group.apply_changes(changes)
    return group


async def delete_group(transaction: OfficeTransaction, group_id: UUID) -> Group | None:
    group = await Group.get_in_office(transaction.session, transaction.office_id, group_id)
    transaction.emit_resource_update("groups")
    foreign_keys = [
        SignalRequest.target_group_id,
        RequestEvent.target_group_id,
        SignalType.default_target_group_id,
    ]
    return await delete_or_archive_item(transaction.session, group, foreign_keys)


async def _replace_members(
    transaction: OfficeTransaction, group: Group, member_ids: set[UUID]
) -> None:
    await check_person_ids(transaction, "memberIds", member_ids)
    session = transaction.session
    await session.execute(delete(GroupMember).where(GroupMember.group_id == group.id))
    session.add_all(GroupMember(group_id=group.id, member_id=member_id) for member_id in member_ids)
    await session.flush()
    await session.refresh(group, ["member_ids"])
