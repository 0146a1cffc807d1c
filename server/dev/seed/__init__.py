"""Seeds the dev database with one believable office."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import exists, select, union_all
from tzlocal import get_localzone_name

from dev.seed.history import add_history
from dev.seed.office import OFFICE_NAME, find_seeded_office_id, populate_office
from dev.seed.requests import OPEN_REQUESTS, send_sample_request
from roomcue.context import AppContext
from roomcue.errors import ApiError
from roomcue.groups.models import Group
from roomcue.jobs import refresh_due_requests
from roomcue.members.models import Member
from roomcue.offices.schemas import OfficeCreate
from roomcue.offices.service import create_office
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction
from roomcue.requests.models import IS_OPEN, SignalRequest
from roomcue.rooms.models import Room
from roomcue.signals.models import SignalType


async def seed_database(context: AppContext) -> UUID:
    """Create the sample office if it is missing, give it open requests, and return its id."""
    office_id = await find_seeded_office_id(context) or await _create_sample_office(context)
    # Expires the requests that are left from an earlier day.
    await refresh_due_requests(context)
    async with begin_office_transaction(context, office_id) as transaction:
        has_open_request = exists().where(SignalRequest.office_id == office_id, IS_OPEN)
        if await transaction.session.scalar(select(has_open_request)):
            return office_id
        ids_by_name = await _load_ids_by_name(transaction)
    for sample in OPEN_REQUESTS:
        # The developer may have renamed, archived or deactivated what a sample names.
        with suppress(KeyError, ApiError):
            await send_sample_request(context, office_id, ids_by_name, sample)
    return office_id


async def _create_sample_office(context: AppContext) -> UUID:
    body = OfficeCreate(name=OFFICE_NAME, plan="pro", time_zone=get_localzone_name() or "UTC")
    office = await create_office(context, body)
    async with begin_office_transaction(context, office.id) as transaction:
        await populate_office(transaction, context.token_key)
        await add_history(transaction, await _load_ids_by_name(transaction), office.time_zone)
    return office.id


async def _load_ids_by_name(transaction: OfficeTransaction) -> dict[str, UUID]:
    statements = [
        select(Member.display_name, Member.id),
        select(Room.name, Room.id),
        select(Group.name, Group.id),
        select(SignalType.label, SignalType.id),
    ]
    rows = await transaction.session.execute(
        union_all(*(item.filter_by(office_id=transaction.office_id) for item in statements))
    )
    return dict(rows.all())
