"""Person and group targets, and what deactivation does to open requests."""

import asyncio


async def test_group_request_reaches_active_members_only(office, admin, first_provider):
    await admin.update_member(office.second_provider, active=False)

    assert (await office.send_request("group"))["recipientIds"] == [first_provider.id]


async def test_sender_in_target_group_is_recipient(office, first_provider):
    request = await office.send_request("group", sender=first_provider)

    assert first_provider.id in request["recipientIds"]


async def test_off_duty_recipient_is_not_alerted(harness, office, first_provider, second_provider):
    await first_provider.patch("/members/me", offDutyUntil="2026-01-13")

    request = await office.send_request("group")

    assert first_provider.id in request["recipientIds"]
    assert await harness.take_alerted_ids() == [second_provider.id]


async def test_busy_recipient_is_alerted(harness, office, first_provider):
    await first_provider.patch("/members/me", available=False)

    await office.send_request()

    assert await harness.take_alerted_ids() == [first_provider.id]


async def test_recipients_follow_group_change(office, admin, first_provider, group_request):
    await office.set_group_members(first_provider, admin)

    assert await office.fetch_recipient_ids(group_request) == {first_provider.id, admin.id}


async def test_group_change_alerts_only_new_member(harness, office, admin, group_request):
    await office.set_group_members(office.first_provider, admin)

    assert await harness.take_alerted_ids() == [admin.id]


async def test_assignee_removed_from_group_stays_recipient(office, acknowledged_request):
    await office.set_group_members()

    assert await office.fetch_recipient_ids(acknowledged_request) == {office.first_provider.id}


async def test_joining_group_of_acknowledged_request_alerts_nobody(
    harness, office, admin, acknowledged_request
):
    await office.set_group_members(admin)

    assert await harness.take_alerted_ids() == []


async def test_group_change_leaves_ended_request_unchanged(office, first_provider, group_request):
    request = await first_provider.apply_transition(group_request, "done")

    await office.set_group_members(office.admin)

    assert (await office.fetch_request(request))["version"] == request["version"]


async def test_emptied_group_falls_back_to_providers(office, first_provider, second_provider):
    await office.set_group_members(office.admin)
    request = await office.send_request("group")

    await office.set_group_members()

    assert await office.fetch_recipient_ids(request) == {first_provider.id, second_provider.id}
    assert await office.fetch_history(request) == ["created", "fallback"]


async def test_fallback_ends_when_group_has_member_again(office, admin, group_request):
    await office.set_group_members()

    await office.set_group_members(admin)

    assert await office.fetch_recipient_ids(group_request) == {admin.id}


async def test_fallback_outlasts_reactivation_of_signed_out_target(office, admin, first_provider):
    request = await office.send_request()
    await admin.update_member(first_provider, active=False)

    await admin.update_member(first_provider, active=True)

    expected_ids = {first_provider.id, office.second_provider.id}
    assert await office.fetch_recipient_ids(request) == expected_ids


async def test_fallback_ends_when_target_signs_in(harness, office, admin, first_provider):
    request = await office.send_request()
    await admin.update_member(first_provider, active=False)
    await admin.update_member(first_provider, active=True)
    code = await harness.request_code(first_provider.email)

    await harness.post("/verify", email=first_provider.email, code=code)

    assert await office.fetch_recipient_ids(request) == {first_provider.id}


async def test_request_for_deactivated_person_alerts_providers(harness, office, admin):
    request = await office.send_request()
    await harness.take_alerted_ids()

    await admin.update_member(office.first_provider, active=False)

    assert await office.fetch_recipient_ids(request) == {office.second_provider.id}
    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_fallback_reaches_admins_when_no_provider_is_left(office, admin, group_request):
    await admin.update_member(office.second_provider, active=False)
    await admin.update_member(office.first_provider, active=False)

    assert await office.fetch_recipient_ids(group_request) == {admin.id}


async def test_newly_activated_provider_joins_fallback(harness, office, group_request):
    await office.set_group_members()

    provider = await harness.activate_invite(await office.create_invite(role="provider"))

    assert provider.id in await office.fetch_recipient_ids(group_request)


async def test_request_of_deactivated_assignee_returns_to_waiting(
    office, admin, acknowledged_request
):
    await admin.update_member(office.first_provider, active=False)

    request = await office.fetch_request(acknowledged_request)
    assert (request["status"], request["assigneeId"]) == ("waiting", None)
    assert await office.fetch_history(request) == ["created", "ack", "deactivation"]


async def test_deactivating_assignee_alerts_other_recipients(
    harness, office, admin, acknowledged_request
):
    await admin.update_member(office.first_provider, active=False)

    assert await harness.take_alerted_ids() == [office.second_provider.id]


async def test_deactivation_that_leaves_only_off_duty_member_falls_back(office, admin, staff):
    await office.set_group_members(office.first_provider, staff)
    await staff.update_status(offDutyUntil="2026-01-13")
    request = await office.send_request("group", sender=admin)
    await office.first_provider.apply_transition(request, "ack")

    await admin.update_member(office.first_provider, active=False)

    request = await office.fetch_request(request)
    assert set(request["recipientIds"]) == {staff.id, office.second_provider.id}
    assert request["fallbackReason"] == "deactivation"


async def test_request_for_off_duty_person_does_not_fall_back(office, admin, first_provider):
    await first_provider.update_status(offDutyUntil="2026-01-13")
    request = await office.send_request(sender=admin)

    await admin.update_member(office.staff, active=False)

    assert await office.fetch_recipient_ids(request) == {first_provider.id}


async def test_fallback_of_emptied_group_gives_its_reason(office, group_request):
    await office.set_group_members()

    assert (await office.fetch_request(group_request))["fallbackReason"] == "empty_group"


async def test_deactivation_racing_with_acknowledgements_leaves_no_assignee(office, admin):
    provider = office.first_provider
    requests = [await office.send_request() for _ in range(8)]
    calls = [provider.post_transition(request, "ack") for request in requests]
    calls.insert(4, admin.patch(f"/members/{provider.id}", active=False))

    responses = await asyncio.gather(*calls)

    assert {response.status_code for response in responses} <= {200, 401}
    assert {request["status"] for request in (await office.fetch_queue())["requests"]} == {
        "waiting"
    }
