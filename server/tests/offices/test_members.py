import asyncio

import pytest

from tests.support.clients import get_error, get_field_error


async def test_member_updates_own_name_and_availability(staff):
    await staff.patch("/members/me", displayName="  Maya  Lin ", available=False)

    member = await staff.fetch_json("/members/me")

    assert (member["displayName"], member["available"]) == ("Maya Lin", False)


async def test_people_have_consecutive_colour_indexes(admin):
    members = await admin.fetch_json("/members")

    assert sorted(member["colourIndex"] for member in members) == [0, 1, 2, 3]


async def test_deactivated_member_keeps_colour_index_reserved(harness, admin, staff, invite):
    await admin.update_member(staff, active=False)

    new_member = await harness.activate_invite(invite)

    assert (await new_member.fetch_json("/members/me"))["colourIndex"] == 4


async def test_room_computer_has_no_colour_index(harness, office):
    computer = await harness.add_room_computer(office)

    assert (await computer.fetch_json("/members/me"))["colourIndex"] is None


async def test_colour_indexes_skip_room_computer(harness, office, invite):
    await harness.add_room_computer(office)

    new_member = await harness.activate_invite(invite)

    assert (await new_member.fetch_json("/members/me"))["colourIndex"] == 4


async def test_member_cannot_change_own_role(staff):
    response = await staff.patch("/members/me", role="admin", isProvider=True)

    assert (response.json()["role"], response.json()["isProvider"]) == ("staff", False)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("2026-01-13", "2026-01-13T06:00:00Z"),
        ("2026-07-01", "2026-07-01T05:00:00Z"),
        ("2026-01-13T00:00:00Z", "2026-01-13T00:00:00Z"),
        ("2026-01-13T09:00:00+01:00", "2026-01-13T08:00:00Z"),
        (None, None),
    ],
)
async def test_off_duty_until_takes_office_date_or_time(admin, staff, value, expected):
    await admin.update_member(staff, offDutyUntil="2026-02-01")

    assert (await admin.update_member(staff, offDutyUntil=value))["offDutyUntil"] == expected


@pytest.mark.parametrize("value", ["tomorrow", "2026-01-13T09:00:00", "9999-12-31", 5])
async def test_invalid_off_duty_until_is_named(staff, value):
    response = await staff.patch("/members/me", offDutyUntil=value)

    assert get_field_error(response) == (422, "invalid_field", "offDutyUntil")


@pytest.mark.parametrize(
    ("changes", "is_provider"),
    [
        ({"role": "staff", "isProvider": True}, False),
        ({"role": "provider", "isProvider": False}, True),
        ({"role": "admin"}, True),
        ({"role": "admin", "isProvider": False}, False),
    ],
)
async def test_is_provider_is_a_choice_only_for_admin(admin, first_provider, changes, is_provider):
    assert (await admin.update_member(first_provider, **changes))["isProvider"] is is_provider


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "provider"}])
async def test_last_admin_cannot_be_removed(admin, changes):
    response = await admin.patch(f"/members/{admin.id}", **changes)

    assert get_error(response) == (409, "last_admin")
    assert await admin.fetch_json("/members/me") == admin.member


async def test_concurrent_demotions_leave_one_admin(admin, staff):
    await admin.update_member(staff, role="admin")

    responses = await asyncio.gather(
        *(member.patch(f"/members/{member.id}", role="staff") for member in (admin, staff))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
