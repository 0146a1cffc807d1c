import asyncio
import re

import pytest
from sqlalchemy import select

from roomcue.pairing.models import PairingCode
from tests.support.clients import get_error


@pytest.fixture
async def pairing_code(admin, staff):
    return await admin.create_item(f"/members/{staff.id}/pairing-code")


@pytest.fixture
async def room_pairing_code(office, admin):
    return await admin.create_item(f"/rooms/{office.room['id']}/pairing-code")


async def test_code_signs_in_its_member(harness, staff, pairing_code):
    device = await harness.pair_device(pairing_code)

    assert (await device.fetch_json("/members/me"))["id"] == staff.id


async def test_code_has_twelve_base32_characters(pairing_code):
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}", pairing_code["code"])


async def test_link_keeps_code_in_fragment(pairing_code):
    expected_url = f"https://clinic.example.com/app/pair#code={pairing_code['code']}"

    assert pairing_code["pairingUrl"] == expected_url


@pytest.mark.parametrize(
    "typed_code",
    ["01ab01cd01ef", " 01AB 01CD 01EF\n", "01AB\u201301CD\u201301EF", "olAB-OICD-01EF"],
)
async def test_code_is_read_as_people_type_it(harness, admin, staff, monkeypatch, typed_code):
    monkeypatch.setattr("roomcue.pairing.service.generate_code", lambda: "01AB01CD01EF")
    await admin.create_item(f"/members/{staff.id}/pairing-code")

    assert (await harness.post("/pair", code=typed_code)).status_code == 200


@pytest.mark.parametrize("code", ["", "AAAA-AAAA-AAAA", "\x00"])
async def test_unknown_code_is_invalid(harness, pairing_code, code):
    assert get_error(await harness.post("/pair", code=code)) == (410, "pairing_code_invalid")


@pytest.mark.parametrize("path", ["/pair", "/verify"])
async def test_overlong_code_is_rejected_before_normalization(harness, path):
    response = await harness.post(path, email="sam@example.com", code="\u0301\u0316" * 5000)

    assert response.json()["message"] == "code: expected at most 100 characters"


async def test_code_works_once_under_concurrent_use(harness, pairing_code):
    calls = (harness.post("/pair", code=pairing_code["code"]) for _ in range(4))

    responses = await asyncio.gather(*calls)

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


@pytest.mark.parametrize(("seconds", "status"), [(599, 200), (600, 410)])
async def test_code_lasts_ten_minutes(harness, pairing_code, seconds, status):
    await harness.advance_time(seconds=seconds)

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == status


async def test_code_is_not_stored_in_plain_text(harness, pairing_code):
    row = (await harness.execute_statement(select(PairingCode))).one()

    assert pairing_code["code"].replace("-", "") not in str(row).replace("-", "")


async def test_code_works_past_email_code_limit(harness, staff, pairing_code):
    for _ in range(6):
        await harness.post("/sign-in", email=staff.email)

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == 200


async def test_admin_gets_own_code(admin):
    assert (await admin.post(f"/members/{admin.id}/pairing-code")).status_code == 200


async def test_admin_gets_no_code_for_another_admin(admin, staff):
    await admin.update_member(staff, role="admin")

    assert get_error(await admin.post(f"/members/{staff.id}/pairing-code")) == (403, "forbidden")


async def test_deactivated_member_gets_no_code(admin, staff):
    await admin.update_member(staff, active=False)

    response = await admin.post(f"/members/{staff.id}/pairing-code")

    assert get_error(response) == (422, "invalid_reference")


async def test_code_stays_cancelled_after_reactivation(harness, admin, staff, pairing_code):
    await admin.update_member(staff, active=False)

    await admin.update_member(staff, active=True)

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == 410


@pytest.mark.parametrize("changes", [{"role": "admin"}, {"email": "new@example.com"}])
async def test_promotion_or_new_address_cancels_code(harness, admin, staff, pairing_code, changes):
    await admin.update_member(staff, **changes)

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == 410


async def test_code_of_inactive_office_is_invalid(harness, office, pairing_code):
    await harness.update_office(office, active=False)

    assert (await harness.post("/pair", code=pairing_code["code"])).status_code == 410


async def test_room_code_signs_in_room_computer(harness, office, room_pairing_code):
    member = (await harness.pair_device(room_pairing_code)).member

    assert (member["displayName"], member["roomId"]) == ("Room 2", office.room["id"])


async def test_room_code_reactivates_room_computer(harness, office, admin):
    await admin.update_member(await harness.add_room_computer(office), active=False)

    pairing_code = await admin.create_item(f"/rooms/{office.room['id']}/pairing-code")

    assert (await harness.pair_device(pairing_code)).member["active"] is True


async def test_code_of_archived_room_is_invalid(harness, office, admin, room_pairing_code):
    await admin.patch(f"/rooms/{office.room['id']}", archived=True)

    assert (await harness.post("/pair", code=room_pairing_code["code"])).status_code == 410


async def test_archived_room_gets_no_code(office, admin):
    await admin.patch(f"/rooms/{office.room['id']}", archived=True)

    response = await admin.post(f"/rooms/{office.room['id']}/pairing-code")

    assert get_error(response) == (422, "invalid_reference")
