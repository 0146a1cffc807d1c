"""Seeds the dev database with one sample office."""

import logging
from uuid import UUID

from sqlalchemy import exists, select, union_all
from tzlocal import get_localzone_name

from dev.seed.actions import SampleOffice
from dev.seed.history import add_history
from dev.seed.office import OFFICE_NAME, find_seeded_office_id, populate_office
from dev.seed.requests import SAMPLES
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

logger = logging.getLogger(__name__)


async def seed_database(context: AppContext) -> UUID:
    """Create the sample office if it is missing, give it open requests, and return its id."""
    office_id = await find_seeded_office_id(context) or await _create_sample_office(context)
    # Expires the requests that are left from an earlier day.
    await refresh_due_requests(context)
    async with begin_office_transaction(context, office_id) as transaction:
        has_open_request = exists().where(SignalRequest.office_id == office_id, IS_OPEN)
        if await transaction.session.scalar(select(has_open_request)):
            return office_id
        office = await _load_sample_office(context, transaction)
    for add_sample in SAMPLES:
        try:
            await add_sample(office)
        except (KeyError, ApiError) as error:
            # The developer may have renamed, archived or deactivated what the sample names.
            logger.warning("Sample %s skipped: %r", add_sample.__name__, error)
    return office_id


async def _create_sample_office(context: AppContext) -> UUID:
    body = OfficeCreate(name=OFFICE_NAME, plan="pro", time_zone=get_localzone_name() or "UTC")
    office = await create_office(context, body)
    async with begin_office_transaction(context, office.id) as transaction:
        await populate_office(transaction, context.token_key)
        await add_history(
            transaction, await _load_sample_office(context, transaction), office.time_zone
        )
    return office.id


async def _load_sample_office(context: AppContext, transaction: OfficeTransaction) -> SampleOffice:
    session, office_id = transaction.session, transaction.office_id
    statements = [
        select(Member.display_name, Member.id),
        select(Group.name, Group.id),
        select(SignalType.label, SignalType.id),
    ]
    items = await session.execute(
        union_all(*(statement.filter_by(office_id=office_id) for statement in statements))
    )
    rooms = await session.execute(select(Room.name, Room.id).filter_by(office_id=office_id))
    return SampleOffice(context, office_id, dict(items.all()), dict(rooms.all()))
