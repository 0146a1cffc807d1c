import pytest

from tests.support.clients import get_error, get_field_error


async def test_member_signs_in_with_new_address(harness, admin, staff):
    await admin.update_member(staff, email=" New@Example.com ")

    code = await harness.request_code("new@example.com")
    response = await harness.post("/verify", email="new@example.com", code=code)

    assert response.json()["member"]["id"] == staff.id


async def test_previous_address_is_told(harness, admin, staff):
    await admin.update_member(staff, email="new@example.com")

    [message] = await harness.list_mail()
    assert (message.to, message.subject) == (staff.email, "Your Roomcue email address was changed")
    assert "your codes go to new@example.com" in message.text


async def test_unchanged_address_sends_no_email(harness, admin, staff):
    await admin.update_member(staff, email=staff.email.upper())

    assert await harness.list_mail() == []


async def test_change_cancels_unused_code(harness, admin, staff):
    code = await harness.request_code(staff.email)
    await admin.update_member(staff, email="new@example.com")
    await admin.update_member(staff, email=staff.email)

    response = await harness.post("/verify", email=staff.email, code=code)

    assert get_error(response) == (401, "invalid_code")


async def test_admin_changes_own_address(admin):
    assert (await admin.update_member(admin, email="new@example.com"))["email"] == "new@example.com"


@pytest.mark.parametrize("other_changes", [{}, {"role": "staff"}])
async def test_address_of_another_admin_cannot_be_changed(admin, staff, other_changes):
    await admin.update_member(staff, role="admin")

    response = await admin.patch(f"/members/{staff.id}", email="new@example.com", **other_changes)

    assert get_error(response) == (403, "forbidden")


async def test_address_of_another_member_is_rejected(admin, staff):
    response = await admin.patch(f"/members/{staff.id}", email=admin.email)

    assert get_field_error(response) == (409, "already_member", "email")


async def test_invited_address_is_rejected(admin, staff, invite):
    response = await admin.patch(f"/members/{staff.id}", email=invite["email"])

    assert get_field_error(response) == (409, "already_invited", "email")


async def test_room_computer_gets_no_address(harness, office, admin):
    computer = await harness.add_room_computer(office)

    response = await admin.patch(f"/members/{computer.id}", email="new@example.com")

    assert get_field_error(response) == (422, "invalid_field", "email")


async def test_previous_address_can_be_invited_again(harness, office, admin, invite):
    await admin.update_member(await harness.activate_invite(invite), email="new@example.com")

    new_member = await harness.activate_invite(await office.create_invite("sam@example.com"))

    assert new_member.email == "sam@example.com"
