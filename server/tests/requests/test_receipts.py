import pytest


async def fetch_receipts(office, request):
    receipts = (await office.fetch_request(request))["receipts"]
    return {receipt["memberId"]: receipt["deliveryKind"] for receipt in receipts}


async def fetch_delivery_time(office, request):
    return (await office.fetch_request(request))["deliveredAt"]


async def test_first_receipt_sets_delivery_time(harness, office, group_request):
    await office.first_provider.send_receipt(group_request)
    await harness.advance_time(seconds=5)

    await office.second_provider.send_receipt(group_request)

    assert await fetch_delivery_time(office, group_request) == "2026-01-12T16:00:00Z"


async def test_receipt_reaches_cursor_fetch(office, group_request):
    cursor = (await office.fetch_queue())["cursor"]

    await office.first_provider.send_receipt(group_request)

    [request] = (await office.fetch_queue(cursor))["requests"]
    assert request["version"] > group_request["version"]


async def test_receipt_of_non_recipient_is_ignored(office, admin, group_request):
    await admin.send_receipt(group_request)

    assert await fetch_delivery_time(office, group_request) is None


async def test_receipt_of_sender_among_recipients_is_ignored(office, first_provider):
    request = await office.send_request("group", sender=first_provider)

    await first_provider.send_receipt(request)

    assert await fetch_delivery_time(office, request) is None


async def test_receipt_of_sender_counts_if_nobody_else_is_recipient(office, first_provider):
    request = await office.send_request("person", sender=first_provider)

    await first_provider.send_receipt(request)

    assert await fetch_delivery_time(office, request) == "2026-01-12T16:00:00Z"


async def test_delivery_time_is_cleared_when_recipient_leaves_group(office, group_request):
    await office.first_provider.send_receipt(group_request)

    await office.set_group_members(office.second_provider)

    assert await fetch_delivery_time(office, group_request) is None


async def test_delivery_time_is_cleared_when_assignee_is_deactivated(
    office, admin, acknowledged_request
):
    await office.first_provider.send_receipt(acknowledged_request)

    await admin.update_member(office.first_provider, active=False)

    assert await fetch_delivery_time(office, acknowledged_request) is None


async def test_delivery_time_is_kept_when_recipient_joins_group(office, admin, group_request):
    await office.first_provider.send_receipt(group_request)

    await office.set_group_members(office.first_provider, office.second_provider, admin)

    assert await fetch_delivery_time(office, group_request) == "2026-01-12T16:00:00Z"


async def test_each_member_has_own_receipt(office, first_provider, second_provider, group_request):
    await first_provider.send_receipt(group_request)
    await second_provider.send_receipt(group_request, deliveryKind="unattended")

    assert await fetch_receipts(office, group_request) == {
        first_provider.id: "attended",
        second_provider.id: "unattended",
    }


async def test_unattended_receipt_sets_no_delivery_time(office, first_provider, group_request):
    await first_provider.send_receipt(group_request, deliveryKind="unattended")

    assert await fetch_delivery_time(office, group_request) is None


@pytest.mark.parametrize("kinds", [("attended", "unattended"), ("unattended", "attended")])
async def test_attended_receipt_takes_precedence(office, first_provider, group_request, kinds):
    for kind in kinds:
        await first_provider.send_receipt(group_request, deliveryKind=kind)

    assert await fetch_receipts(office, group_request) == {first_provider.id: "attended"}


async def test_repeated_receipt_keeps_version(office, first_provider, group_request):
    await first_provider.send_receipt(group_request)
    expected_request = await office.fetch_request(group_request)

    await first_provider.send_receipt(group_request)

    assert await office.fetch_request(group_request) == expected_request


async def test_earlier_candidates_receipt_does_not_deliver_new_offer(harness, office):
    request = await office.send_request("next")
    await office.first_provider.send_receipt(request)

    await harness.advance_time(minutes=2)

    assert await fetch_receipts(office, request) == {office.first_provider.id: "attended"}
    assert await fetch_delivery_time(office, request) is None


async def test_return_to_queue_clears_receipts(office, acknowledged_request):
    await office.second_provider.send_receipt(acknowledged_request)

    request = await office.first_provider.apply_transition(acknowledged_request, "release")

    assert (request["receipts"], request["deliveredAt"]) == ([], None)


async def test_receipt_of_member_who_returned_request_is_ignored(office, acknowledged_request):
    await office.first_provider.apply_transition(acknowledged_request, "release")

    await office.first_provider.send_receipt(acknowledged_request)

    assert await fetch_receipts(office, acknowledged_request) == {}


async def test_new_target_clears_receipts(office, first_provider, group_request):
    await first_provider.send_receipt(group_request)

    request = await office.staff.apply_transition(
        group_request, "reassign", targetKind="person", targetMemberId=first_provider.id
    )

    assert (request["receipts"], request["deliveredAt"]) == ([], None)


async def test_receipt_of_member_who_passed_request_to_own_group_is_ignored(office, first_provider):
    request = await office.send_request()
    await first_provider.apply_transition(
        request, "reassign", targetKind="group", targetGroupId=office.group["id"]
    )

    await first_provider.send_receipt(request)

    assert (await office.fetch_request(request))["receipts"] == []


async def test_receipt_counts_when_request_is_sent_back_to_member(office, first_provider):
    request = await office.send_request()
    await first_provider.apply_transition(request, "reassign", targetKind="next")
    await office.staff.apply_transition(
        request, "reassign", targetKind="person", targetMemberId=first_provider.id
    )

    await first_provider.send_receipt(request)

    assert (await office.fetch_request(request))["deliveredAt"] == "2026-01-12T16:00:00Z"
