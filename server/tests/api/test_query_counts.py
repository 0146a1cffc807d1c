from sqlalchemy import event

from tests.support.operations import ACCESS_BY_OPERATION, build_valid_call


async def create_populated_office(harness, row_count):
    office = await harness.create_office()
    await harness.insert_members(office, row_count)
    for index in range(row_count):
        name = f"Item {index}"
        room = await office.admin.create_item("/rooms", name=name)
        group = await office.admin.create_item("/groups", name=name, memberIds=[office.staff.id])
        signal = await office.create_signal(name)
        await office.create_invite(f"invited-{index}@example.com")
        await office.admin.put(f"/prefs/{index}", deviceKind="phone")
        await office.send_request("group", sender=office.admin, signalTypeId=signal["id"])
        await office.send_request("group", roomId=room["id"], targetGroupId=group["id"])
    return office


async def count_queries_by_operation(harness, row_count):
    office = await create_populated_office(harness, row_count)
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    query_counts = {}
    engine = harness.context.autocommit_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    for operation in ACCESS_BY_OPERATION:
        # Some operations revoke the calling session.
        office.admin = await harness.add_device(office.admin)
        call = await build_valid_call(harness, office, operation)
        statements.clear()
        assert (await office.admin.request(*call)).is_success, operation
        query_counts[operation] = len(statements)
        # Later operations need the room and the group that these two archive.
        if operation in ("DELETE /rooms/{id}", "DELETE /groups/{id}"):
            await office.admin.patch(call.path, archived=False)
    event.remove(engine, "before_cursor_execute", record_statement)
    return query_counts


async def test_no_operation_runs_a_query_per_row(harness):
    small_counts = await count_queries_by_operation(harness, row_count=2)

    large_counts = await count_queries_by_operation(harness, row_count=12)

    assert small_counts["GET /requests"] > 0
    assert large_counts == small_counts
