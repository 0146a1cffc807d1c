"""Rules that rooms, groups and signal types share: unique names, limits and archiving."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from roomcue.errors import ApiError, ErrorCode, build_count_error
from roomcue.limits import MAX_ITEM_COUNT
from roomcue.names import build_name_key, build_sort_key
from roomcue.offices.models import CatalogItem
from roomcue.offices.transaction import OfficeTransaction

ItemT = TypeVar("ItemT", bound=CatalogItem)


async def list_items(session: AsyncSession, model: type[ItemT], office_id: UUID) -> list[ItemT]:
    """Return the office's items in natural order, archived ones included."""
    items = await session.scalars(select(model).where(model.office_id == office_id))
    return sorted(items, key=lambda item: build_sort_key(item.name_key))


async def count_unarchived_items(transaction: OfficeTransaction, model: type[CatalogItem]) -> int:
    statement = select(func.count()).where(
        model.office_id == transaction.office_id, ~model.archived
    )
    return (await transaction.session.execute(statement)).scalar_one()


async def check_item_limit(transaction: OfficeTransaction, model: type[CatalogItem]) -> None:
    """Raise `count_limit` unless the office can have one more unarchived item."""
    if await count_unarchived_items(transaction, model) >= MAX_ITEM_COUNT:
        raise build_count_error(model.__tablename__, MAX_ITEM_COUNT)


async def reserve_name(session: AsyncSession, item: CatalogItem, field: str, name: str) -> None:
    """Set `item.name_key` for `name`. Raise `duplicate_name` if another item has that key."""
    name_key = build_name_key(name)
    if name_key == item.name_key:
        return
    model = type(item)
    duplicate = await session.scalar(
        select(model).where(model.office_id == item.office_id, model.name_key == name_key)
    )
    if duplicate is not None:
        message = f"{field}: {name!r} already exists in this office"
        raise ApiError(ErrorCode.DUPLICATE_NAME, message, field=field, archived=duplicate.archived)
    item.name_key = name_key


async def delete_or_archive_item(
    session: AsyncSession, item: ItemT, foreign_keys: Sequence[QueryableAttribute[UUID | None]]
) -> ItemT | None:
    """Archive and return `item` if one of `foreign_keys` refers to it. Otherwise delete it."""
    references = [exists().where(column == item.id) for column in foreign_keys]
    if await session.scalar(select(or_(*references))):
        item.archived = True
        return item
    await session.delete(item)
    return None
