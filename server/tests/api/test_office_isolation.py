"""Nothing that one office has or does is visible in another, or changes it."""

import pytest

from tests.support.clients import get_error, get_field_error
from tests.support.operations import ACCESS_BY_OPERATION, build_valid_call


@pytest.mark.parametrize("operation", [name for name in ACCESS_BY_OPERATION if "{id}" in name])
async def test_path_id_of_other_office_is_not_found(harness, office, other_office, operation):
    call = await build_valid_call(harness, other_office, operation)

    assert get_error(await office.admin.request(*call)) == (404, "not_found")


@pytest.mark.parametrize(
    ("target_kind", "field"),
    [
        ("next", "signalTypeId"),
        ("next", "roomId"),
        ("person", "targetMemberId"),
        ("group", "targetGroupId"),
    ],
)
async def test_send_rejects_id_of_other_office(office, other_office, target_kind, field):
    foreign_id = other_office.build_request_body(target_kind)[field]

    response = await office.post_request(target_kind, **{field: foreign_id})

    assert get_field_error(response) == (422, "invalid_reference", field)


async def test_group_rejects_member_of_other_office(admin, other_office):
    response = await admin.post("/groups", name="Mixed", memberIds=[other_office.staff.id])

    assert get_field_error(response) == (422, "invalid_reference", "memberIds")


@pytest.mark.parametrize("kind", ["person", "group"])
async def test_signal_rejects_default_target_of_other_office(office, other_office, kind):
    response = await office.post_signal(
        defaultTargetKind=kind,
        defaultTargetMemberId=other_office.staff.id,
        defaultTargetGroupId=other_office.group["id"],
    )

    assert get_error(response) == (422, "invalid_reference")


async def test_client_id_of_other_office_does_not_replay_its_request(office, other_office):
    foreign_request = await other_office.send_request()

    request = await office.send_request(clientId=foreign_request["clientId"])

    assert request["officeId"] == str(office.id)


async def test_lists_are_unaffected_by_other_office(harness, office):
    operations = [name for name in ACCESS_BY_OPERATION if "GET" in name and "{" not in name]
    paths = [(await build_valid_call(harness, office, name)).path for name in operations]
    expected_bodies = [(await office.admin.get(path)).raise_for_status().text for path in paths]

    other_office = await harness.create_office("Oak Park Vets")
    await other_office.send_request()
    await other_office.create_invite()
    await other_office.admin.put("/prefs/phone", deviceKind="phone")

    assert [
        (await office.admin.get(path)).raise_for_status().text for path in paths
    ] == expected_bodies


async def test_provider_of_other_office_is_not_first_candidate(office, other_office):
    for provider in (office.first_provider, office.second_provider):
        await provider.patch("/members/me", available=False)

    assert (await office.send_request("next"))["candidateId"] is None


async def test_fallback_omits_providers_of_other_office(office, other_office, group_request):
    await office.set_group_members()

    recipient_ids = await office.fetch_recipient_ids(group_request)

    assert recipient_ids == {office.first_provider.id, office.second_provider.id}


async def test_rerouting_leaves_requests_of_other_office_unchanged(office, other_office):
    foreign_request = await other_office.send_request()

    await office.admin.update_member(office.first_provider, active=False)

    assert (await other_office.fetch_queue())["requests"] == [foreign_request]


async def test_deactivating_other_office_keeps_sessions(harness, staff, other_office):
    await harness.update_office(other_office, active=False)

    assert (await staff.get("/office")).status_code == 200


async def test_admin_of_other_office_does_not_replace_last_admin(admin, other_office):
    response = await admin.patch(f"/members/{admin.id}", role="staff")

    assert get_error(response) == (409, "last_admin")


async def test_address_invited_by_other_office_can_be_invited(admin, other_office):
    await other_office.create_invite("sam@example.com")

    response = await admin.post("/invites", email="sam@example.com", role="staff")

    assert response.status_code == 201


async def test_members_of_other_office_do_not_count_against_limit(harness, admin, other_office):
    await harness.insert_members(other_office, 496)

    response = await admin.post("/invites", email="sam@example.com", role="staff")

    assert response.status_code == 201


async def test_signals_of_other_office_do_not_count_against_plan(harness, office, other_office):
    await harness.update_office(office, plan="basic")
    for index in range(3):
        await other_office.create_signal(f"Signal {index}")

    assert (await office.post_signal()).status_code == 201
