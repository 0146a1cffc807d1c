async def test_recent_sends_list_five_newest_pairs(office, admin, staff):
    rooms = [await admin.create_item("/rooms", name=f"Bay {index}") for index in range(6)]
    for age_seconds, room in enumerate(rooms):
        await office.send_request(roomId=room["id"], queuedSeconds=age_seconds)

    sends = await staff.fetch_json("/requests/recent")

    assert [send["roomId"] for send in sends] == [room["id"] for room in rooms[:5]]


async def test_recent_send_has_last_target_of_its_pair(office, staff):
    await office.send_request("person", queuedSeconds=10)
    await office.send_request("group")

    assert [send["targetKind"] for send in await staff.fetch_json("/requests/recent")] == ["group"]


async def test_recent_sends_omit_archived_room(office, admin, staff, group_request):
    await admin.delete(f"/rooms/{office.room['id']}")

    assert await staff.fetch_json("/requests/recent") == []


async def test_recent_sends_omit_other_senders(admin, group_request):
    assert await admin.fetch_json("/requests/recent") == []
