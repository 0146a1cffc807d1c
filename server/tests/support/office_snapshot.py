"""A copy of one office's rows. Inserting them is much faster than creating the office again."""

from copy import deepcopy
from dataclasses import dataclass

from roomcue.database import Base
from tests.support.clients import OfficeClient


@dataclass(frozen=True)
class OfficeSnapshot:
    office: OfficeClient
    # In the order of their foreign keys. Empty tables are omitted.
    rows_by_table: dict


async def create_office_snapshot(harness):
    await harness.reset_state()
    office = await harness.create_office()
    rows_by_table = {}
    for table in Base.metadata.sorted_tables:
        result = await harness.execute_statement(table.select())
        if rows := result.mappings().all():
            rows_by_table[table] = rows
    return OfficeSnapshot(office, rows_by_table)


async def restore_office(harness, snapshot):
    """Insert the rows of `snapshot`, and return an `OfficeClient` that the test may modify."""
    async with harness.context.engine.begin() as connection:
        for table, rows in snapshot.rows_by_table.items():
            await connection.execute(table.insert(), rows)
    # An object in `memo` is shared with the copy.
    return deepcopy(snapshot.office, memo={id(harness.http_client): harness.http_client})
