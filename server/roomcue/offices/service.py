"""What the operator does to offices."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import DataError
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.auth.sessions import revoke_sessions
from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode, build_field_error
from roomcue.names import build_sort_key
from roomcue.offices.models import Office
from roomcue.offices.schemas import OfficeCreate, OfficeUpdate
from roomcue.offices.transaction import OfficeTransaction
from roomcue.signals.built_in import build_built_in_signals


async def create_office(context: AppContext, body: OfficeCreate) -> Office:
    office = Office(
        name=body.name, plan=body.plan, time_zone=body.time_zone, created_at=context.clock()
    )
    async with context.session_factory.begin() as session:
        await _check_time_zone(session, body.time_zone)
        session.add(office)
        await session.flush()
        session.add_all(build_built_in_signals(office.id))
    return office


async def get_office(session: AsyncSession, office_id: UUID) -> Office:
    office = await session.get(Office, office_id)
    if office is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"office {office_id} does not exist")
    return office


async def list_offices(session: AsyncSession) -> list[Office]:
    offices = await session.scalars(select(Office))
    return sorted(offices, key=lambda office: build_sort_key(office.name))


async def update_office(transaction: OfficeTransaction, body: OfficeUpdate) -> Office:
    office = await get_office(transaction.session, transaction.office_id)
    office.apply_changes(body.get_changes())
    await _check_time_zone(transaction.session, office.time_zone)
    if not office.active:
        await revoke_sessions(transaction)
    transaction.emit_resource_update("office")
    return office


async def _check_time_zone(session: AsyncSession, time_zone: str) -> None:
    """The report converts times in PostgreSQL, whose time zone data may differ from Python's."""
    try:
        await session.execute(select(func.timezone(time_zone, func.now())))
    except DataError:
        raise build_field_error("timeZone", f"PostgreSQL does not know {time_zone!r}") from None
