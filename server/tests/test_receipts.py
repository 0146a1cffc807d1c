async def post_receipt(member, request):
    response = await member.post(f"/requests/{request['id']}/receipt")
    assert response.status_code == 204


async def fetch_delivery_time(office, request):
    return (await office.fetch_request(request))["deliveredAt"]


async def test_first_receipt_sets_delivery_time(harness, office, group_request):
    await post_receipt(office.first_provider, group_request)
    await harness.advance_time(seconds=5)

    await post_receipt(office.second_provider, group_request)

    assert await fetch_delivery_time(office, group_request) == "2026-01-12T16:00:00Z"


async def test_receipt_reaches_cursor_fetch(office, group_request):
    cursor = (await office.fetch_queue())["cursor"]

    await post_receipt(office.first_provider, group_request)

    [request] = (await office.fetch_queue(cursor))["requests"]
    assert request["version"] > group_request["version"]


async def test_receipt_of_non_recipient_is_ignored(office, admin, group_request):
    await post_receipt(admin, group_request)

    assert await fetch_delivery_time(office, group_request) is None


async def test_receipt_of_sender_among_recipients_is_ignored(office, first_provider):
    request = await office.send_request("group", sender=first_provider)

    await post_receipt(first_provider, request)

    assert await fetch_delivery_time(office, request) is None


async def test_receipt_of_sender_counts_if_nobody_else_is_recipient(office, first_provider):
    request = await office.send_request("person", sender=first_provider)

    await post_receipt(first_provider, request)

    assert await fetch_delivery_time(office, request) == "2026-01-12T16:00:00Z"


async def test_delivery_time_is_cleared_when_recipient_leaves_group(office, group_request):
    await post_receipt(office.first_provider, group_request)

    await office.set_group_members(office.second_provider)

    assert await fetch_delivery_time(office, group_request) is None


async def test_delivery_time_is_cleared_when_assignee_is_deactivated(
    office, admin, acknowledged_request
):
    await post_receipt(office.first_provider, acknowledged_request)

    await admin.update_member(office.first_provider, active=False)

    assert await fetch_delivery_time(office, acknowledged_request) is None


async def test_delivery_time_is_kept_when_recipient_joins_group(office, admin, group_request):
    await post_receipt(office.first_provider, group_request)

    await office.set_group_members(office.first_provider, office.second_provider, admin)

    assert await fetch_delivery_time(office, group_request) == "2026-01-12T16:00:00Z"
