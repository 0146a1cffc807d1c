import jwt
import pytest

from tests.support.clients import get_error


async def test_sign_out_revokes_only_calling_session(harness, staff):
    second_device = await harness.add_device(staff)

    await second_device.post("/sign-out")

    assert get_error(await second_device.get("/office")) == (401, "session_expired")
    assert (await staff.get("/office")).status_code == 200


async def test_sign_out_others_keeps_calling_session_and_other_members(harness, admin, staff):
    lost_phone = await harness.add_device(staff)

    await staff.post("/sign-out-others")

    statuses = [(await client.get("/office")).status_code for client in (lost_phone, staff, admin)]
    assert statuses == [401, 200, 200]


@pytest.mark.parametrize(("seconds", "status"), [(-1, 200), (0, 401)])
async def test_session_expires_after_thirty_idle_days(harness, staff, seconds, status):
    await harness.advance_time(days=30, seconds=seconds)

    assert (await staff.get("/office")).status_code == status


@pytest.mark.parametrize("call_kind", ["read", "write", "send"])
async def test_call_renews_session(harness, office, staff, call_kind):
    calls = {
        "read": lambda: staff.get("/office"),
        "write": lambda: staff.patch("/members/me", available=False),
        "send": office.send_request,
    }
    await harness.advance_time(days=29)
    await calls[call_kind]()

    await harness.advance_time(days=29)

    assert (await staff.get("/office")).status_code == 200


async def test_member_whose_sessions_expired_is_shown_as_signed_out(harness, admin):
    await harness.advance_time(days=29)
    await admin.get("/office")

    await harness.advance_time(days=1)

    members = await admin.fetch_json("/members")
    assert [member["id"] for member in members if member["isSignedIn"]] == [admin.id]


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_server_signature_is_refused(staff, key, algorithm):
    claims = jwt.decode(staff.token, options={"verify_signature": False})
    staff.token = jwt.encode(claims, key, algorithm)

    assert get_error(await staff.get("/office")) == (401, "session_expired")


async def test_call_to_inactive_office_reports_cause(harness, office, staff):
    await harness.update_office(office, active=False)

    assert get_error(await staff.get("/office")) == (401, "office_inactive")


async def test_sessions_stay_revoked_after_office_is_reactivated(harness, office, staff):
    await harness.update_office(office, active=False)

    await harness.update_office(office, active=True)

    assert get_error(await staff.get("/office")) == (401, "session_expired")


async def test_sessions_stay_revoked_after_member_is_reactivated(admin, staff):
    await admin.update_member(staff, active=False)

    await admin.update_member(staff, active=True)

    assert get_error(await staff.get("/office")) == (401, "session_expired")
