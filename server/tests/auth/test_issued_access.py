"""What an admin's deactivation or demotion does to their invites, codes and paired sessions."""

import pytest

from tests.support.clients import get_error


@pytest.fixture(params=[{"active": False}, {"role": "staff"}], ids=["deactivation", "demotion"])
def remove_admin(request, admin, second_provider):
    async def remove_admin():
        await admin.update_member(second_provider, role="admin")
        await second_provider.update_member(admin, **request.param)

    return remove_admin


async def test_removal_cancels_admins_invite(harness, office, remove_admin):
    invite = await office.create_invite("second.address@example.com", role="admin")

    await remove_admin()

    assert get_error(await harness.post_activation(invite)) == (410, "invite_invalid")


async def test_removal_keeps_another_admins_invite(harness, admin, staff, remove_admin):
    await admin.update_member(staff, role="admin")
    invite = await staff.create_item("/invites", email="sam@example.com", role="staff")

    await remove_admin()

    assert (await harness.post_activation(invite)).status_code == 202


async def test_removal_cancels_admins_pairing_code(harness, admin, staff, remove_admin):
    pairing_code = await admin.create_item(f"/members/{staff.id}/pairing-code")

    await remove_admin()

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == 410


async def test_removal_ends_only_sessions_that_admin_paired(
    harness, office, admin, staff, remove_admin
):
    pairing_code = await admin.create_item(f"/members/{staff.id}/pairing-code")
    paired_device = await harness.pair_device(pairing_code)
    room_computer = await harness.add_room_computer(office)

    await remove_admin()

    clients = (paired_device, room_computer, staff)
    assert [(await client.get("/office")).status_code for client in clients] == [401, 401, 200]


async def test_renaming_admin_keeps_their_invite(harness, admin, invite):
    await admin.update_member(admin, displayName="Avery")

    assert (await harness.post_activation(invite)).status_code == 202


async def test_issued_access_lists_invites_codes_and_sessions(
    harness, admin, staff, first_provider, invite
):
    await harness.pair_device(await admin.create_item(f"/members/{staff.id}/pairing-code"))
    await admin.create_item(f"/members/{first_provider.id}/pairing-code")

    assert await admin.fetch_json(f"/members/{admin.id}/issued-access") == {
        "inviteEmails": ["sam@example.com"],
        "codeMemberIds": [first_provider.id],
        "pairedMemberIds": [staff.id],
    }


async def test_issued_access_omits_expired_code(harness, admin, staff):
    await admin.create_item(f"/members/{staff.id}/pairing-code")

    await harness.advance_time(minutes=10)

    assert (await admin.fetch_json(f"/members/{admin.id}/issued-access"))["codeMemberIds"] == []
