import pytest

from tests.support.clients import get_error, get_field_error


@pytest.fixture
async def computer(harness, office):
    return await harness.add_room_computer(office)


async def test_computer_is_staff_member_named_after_room(office, computer):
    member = await computer.fetch_json("/members/me")

    assert (member["displayName"], member["role"]) == ("Room 2", "staff")
    assert (member["roomId"], member["email"]) == (office.room["id"], None)


async def test_computer_session_replaces_admin_session(office, admin):
    await admin.post(f"/rooms/{office.room['id']}/computer")

    assert get_error(await admin.get("/office")) == (401, "session_expired")


async def test_deactivated_computer_is_reused(harness, office, admin, computer):
    await admin.update_member(computer, active=False)

    new_computer = await harness.add_room_computer(office)

    assert (await new_computer.fetch_json("/members/me"))["id"] == computer.id


async def test_computer_sends_requests(office, computer):
    assert (await office.send_request(sender=computer))["senderId"] == computer.id


async def test_computer_is_not_a_target(office, computer):
    response = await office.post_request(targetMemberId=computer.id)

    assert get_field_error(response) == (422, "invalid_reference", "targetMemberId")


async def test_computer_cannot_join_group(admin, computer):
    response = await admin.post("/groups", name="Computers", memberIds=[computer.id])

    assert get_field_error(response) == (422, "invalid_reference", "memberIds")


async def test_computer_cannot_become_admin(admin, computer):
    response = await admin.patch(f"/members/{computer.id}", role="admin")

    assert get_field_error(response) == (422, "invalid_field", "role")


async def test_computer_name_follows_room_name(office, admin, computer):
    await admin.patch(f"/rooms/{office.room['id']}", name="Surgery")

    assert (await computer.fetch_json("/members/me"))["displayName"] == "Surgery"


async def test_room_with_computer_is_archived_instead_of_deleted(office, admin, computer):
    assert (await admin.delete(f"/rooms/{office.room['id']}")).json()["archived"] is True


async def test_archived_room_gets_no_computer(office, admin):
    await admin.patch(f"/rooms/{office.room['id']}", archived=True)

    response = await admin.post(f"/rooms/{office.room['id']}/computer")

    assert get_error(response) == (422, "invalid_reference")


async def test_rejected_call_keeps_admin_session(office, admin):
    await admin.patch(f"/rooms/{office.room['id']}", archived=True)

    await admin.post(f"/rooms/{office.room['id']}/computer")

    assert (await admin.get("/office")).status_code == 200


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"archived": True}), ("DELETE", None)])
async def test_archiving_room_signs_its_computer_out(office, admin, computer, method, body):
    await admin.request(method, f"/rooms/{office.room['id']}", body)

    assert get_error(await computer.get("/requests")) == (401, "session_expired")
