import asyncio

import jwt
import pytest
from sqlalchemy import select, update

from roomcue.auth.models import AuthSession
from roomcue.members.models import Member
from tests.support.clients import MemberClient, get_error
from tests.support.harness import create_harness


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


@pytest.mark.parametrize("call_kind", ["read", "write", "send", "fetch"])
async def test_call_renews_session(harness, office, staff, call_kind):
    calls = {
        "read": lambda: staff.get("/office"),
        "fetch": lambda: staff.get("/requests"),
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
async def test_token_without_server_signature_is_rejected(staff, key, algorithm):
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


async def sign_in_device(harness, member, device_id):
    code = await harness.request_code(member.email)
    response = await harness.post("/verify", email=member.email, code=code, deviceId=device_id)
    return MemberClient(harness.http_client, response.json())


async def is_signed_in(harness, member):
    statement = select(Member.is_signed_in).where(Member.id == member.id)
    return (await harness.execute_statement(statement)).scalar_one()


@pytest.mark.parametrize(("second_device_id", "expected"), [("phone", False), ("tablet", True)])
async def test_sign_in_replaces_previous_session_of_same_device_only(
    harness, staff, second_device_id, expected
):
    await staff.post("/sign-out")
    await sign_in_device(harness, staff, "phone")
    second_device = await sign_in_device(harness, staff, second_device_id)

    await second_device.post("/sign-out")

    assert await is_signed_in(harness, staff) is expected


async def test_member_stays_signed_in_when_only_session_is_replaced(harness, staff):
    await staff.post("/sign-out")
    await sign_in_device(harness, staff, "phone")

    await sign_in_device(harness, staff, "phone")

    assert await is_signed_in(harness, staff) is True


async def test_new_secret_key_signs_member_out(harness, database_url, staff):
    async with create_harness(database_url, secret_key="n" * 32) as restarted_harness:
        await restarted_harness.advance_time(seconds=10)

    assert await is_signed_in(harness, staff) is False


async def test_session_without_key_fingerprint_stays_valid(harness, staff):
    await harness.execute_statement(update(AuthSession).values(key_fingerprint=None))

    await harness.advance_time(seconds=10)

    assert (await staff.get("/office")).status_code == 200


@pytest.mark.parametrize(("session_count", "status"), [(50, 200), (51, 401)])
async def test_fifty_first_session_ends_least_recently_used(harness, staff, session_count, status):
    await harness.advance_time(seconds=1)

    for _ in range(session_count - 1):
        await harness.add_device(staff)

    assert (await staff.get("/office")).status_code == status


async def test_concurrent_fetches_are_authenticated_separately(harness, staff):
    signed_out_device = await harness.add_device(staff)
    await signed_out_device.post("/sign-out")

    responses = await asyncio.gather(staff.get("/requests"), signed_out_device.get("/requests"))

    assert [response.status_code for response in responses] == [200, 401]


async def test_concurrent_fetches_get_their_own_offices(office, other_office):
    request = await office.send_request()

    queues = await asyncio.gather(office.fetch_queue(), other_office.fetch_queue())

    assert [queue["cursor"] for queue in queues] == [
        (await office.fetch_queue())["cursor"],
        (await other_office.fetch_queue())["cursor"],
    ]
    assert [queue["requests"] for queue in queues] == [[request], []]
