from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.catalog import count_unarchived_items, delete_or_archive_item, list_items, reserve_name
from roomcue.errors import ApiError, ErrorCode, build_field_error, build_reference_error
from roomcue.groups.models import Group
from roomcue.members.service import check_person_ids
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.models import SignalRequest
from roomcue.signals.built_in import BUILT_IN_SIGNALS
from roomcue.signals.models import SignalType
from roomcue.signals.schemas import SignalTypeCreate, SignalTypeUpdate


async def list_signal_types(session: AsyncSession, office_id: UUID) -> list[SignalType]:
    """Return the built-in signal types, then the custom ones in natural order."""
    signal_types = await list_items(session, SignalType, office_id)
    types_by_key = {item.built_in_key: item for item in signal_types if item.built_in}
    built_in_types = [types_by_key[signal.built_in_key] for signal in BUILT_IN_SIGNALS]
    custom_types = [item for item in signal_types if not item.built_in]
    return built_in_types + custom_types


async def create_signal_type(transaction: OfficeTransaction, body: SignalTypeCreate) -> SignalType:
    signal_type = SignalType(office_id=transaction.office_id)
    await reserve_name(transaction.session, signal_type, "label", body.label)
    await _check_plan_limit(transaction)
    await _apply_changes(transaction, signal_type, body.model_dump(by_alias=False))
    transaction.session.add(signal_type)
    await transaction.session.flush()
    transaction.emit_resource_update("signals")
    return signal_type


async def update_signal_type(
    transaction: OfficeTransaction, signal_type_id: UUID, body: SignalTypeUpdate
) -> SignalType:
    signal_type = await _get_signal_type(transaction, signal_type_id)
    changes = body.get_changes()
    if signal_type.built_in and changes.keys() != {"late_after_minutes"}:
        message = f"only lateAfterMinutes of the built-in signal {signal_type.label!r} can change"
        raise ApiError(ErrorCode.BUILT_IN_SIGNAL, message)
    if signal_type.archived and changes.get("archived") is False:
        await _check_plan_limit(transaction)
    if "label" in changes:
        await reserve_name(transaction.session, signal_type, "label", body.label)
    await _apply_changes(transaction, signal_type, changes)
    transaction.emit_resource_update("signals")
    return signal_type


async def delete_signal_type(
    transaction: OfficeTransaction, signal_type_id: UUID
) -> SignalType | None:
    signal_type = await _get_signal_type(transaction, signal_type_id)
    if signal_type.built_in:
        message = f"the built-in signal {signal_type.label!r} cannot be deleted"
        raise ApiError(ErrorCode.BUILT_IN_SIGNAL, message)
    transaction.emit_resource_update("signals")
    foreign_keys = [SignalRequest.signal_type_id]
    return await delete_or_archive_item(transaction.session, signal_type, foreign_keys)


async def _get_signal_type(transaction: OfficeTransaction, signal_type_id: UUID) -> SignalType:
    return await SignalType.get_in_office(
        transaction.session, transaction.office_id, signal_type_id
    )


async def _check_plan_limit(transaction: OfficeTransaction) -> None:
    office = await transaction.session.get_one(Office, transaction.office_id)
    custom_count = await count_unarchived_items(transaction, SignalType) - len(BUILT_IN_SIGNALS)
    if custom_count >= office.max_custom_signals:
        message = f"the {office.plan} plan allows {office.max_custom_signals} custom signals"
        raise ApiError(ErrorCode.PLAN_LIMIT, message, limit=office.max_custom_signals)


async def _apply_changes(
    transaction: OfficeTransaction, signal_type: SignalType, changes: Mapping[str, Any]
) -> None:
    """Apply `changes`, keeping only the default target id that matches the resulting kind."""
    kind = changes.get("default_target_kind", signal_type.default_target_kind)
    member_id = group_id = None
    if kind == "person":
        member_id = changes.get("default_target_member_id", signal_type.default_target_member_id)
        if member_id is None:
            raise build_field_error("defaultTargetMemberId", "required for the kind 'person'")
        await check_person_ids(transaction, "defaultTargetMemberId", [member_id])
    elif kind == "group":
        group_id = changes.get("default_target_group_id", signal_type.default_target_group_id)
        if group_id is None:
            raise build_field_error("defaultTargetGroupId", "required for the kind 'group'")
        # A group that was archived after it was chosen must not block other edits.
        if group_id != signal_type.default_target_group_id:
            await _check_group_id(transaction, group_id)
    signal_type.apply_changes(
        {**changes, "default_target_member_id": member_id, "default_target_group_id": group_id}
    )


async def _check_group_id(transaction: OfficeTransaction, group_id: UUID) -> None:
    group = await transaction.session.get(Group, group_id)
    if group is None or group.office_id != transaction.office_id or group.archived:
        raise build_reference_error("defaultTargetGroupId", group_id)
