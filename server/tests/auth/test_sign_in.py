import asyncio
import secrets

import pytest

from tests.support.clients import get_error, get_field_error


def get_wrong_code(*codes):
    return next(code for code in ("000000", "111111", "222222") if code not in codes)


async def count_code_emails(harness, email, attempt_count):
    previous_count = len(await harness.list_mail())
    await asyncio.gather(*(harness.post("/sign-in", email=email) for _ in range(attempt_count)))
    return len(await harness.list_mail()) - previous_count


async def test_member_signs_in_with_email_in_any_case(harness, staff):
    code = await harness.request_code(f"  {staff.email.upper()} ")

    response = await harness.post("/verify", email=staff.email.title(), code=code)

    assert response.json()["member"]["id"] == staff.id


@pytest.fixture
def fixed_code(monkeypatch):
    """Make the server generate the number 4217 for every code."""
    monkeypatch.setattr(secrets.SystemRandom, "sample", lambda *arguments: [4217])


async def test_emailed_code_keeps_leading_zeros(harness, staff, fixed_code):
    assert await harness.request_code(staff.email) == "004217"


@pytest.mark.parametrize("typed_code", ["004217", "004 217", " 004-217\n", "004\u00a0217"])
async def test_verify_ignores_separators_in_code(harness, staff, fixed_code, typed_code):
    await harness.request_code(staff.email)

    response = await harness.post("/verify", email=staff.email, code=typed_code)

    assert response.status_code == 200


async def test_short_code_is_named_as_invalid(harness, staff):
    response = await harness.post("/verify", email=staff.email, code="4217")

    assert get_field_error(response) == (422, "invalid_field", "code")


async def test_unknown_address_gets_no_email(harness):
    assert await count_code_emails(harness, "nobody@example.com", 1) == 0


async def test_deactivated_member_gets_no_email(harness, admin, staff):
    await admin.update_member(staff, active=False)

    assert await count_code_emails(harness, staff.email, 1) == 0


async def test_code_of_member_deactivated_meanwhile_is_rejected(harness, admin, staff):
    code = await harness.request_code(staff.email)
    await admin.update_member(staff, active=False)

    response = await harness.post("/verify", email=staff.email, code=code)

    assert get_error(response) == (401, "member_deactivated")


async def test_code_works_once_under_concurrent_use(harness, staff):
    code = await harness.request_code(staff.email)

    responses = await asyncio.gather(
        *(harness.post("/verify", email=staff.email, code=code) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("seconds", "status"), [(599, 200), (600, 401)])
async def test_code_lasts_ten_minutes(harness, staff, seconds, status):
    code = await harness.request_code(staff.email)
    await harness.advance_time(seconds=seconds)

    assert (await harness.post("/verify", email=staff.email, code=code)).status_code == status


@pytest.mark.parametrize(("wrong_count", "status"), [(4, 200), (5, 401)])
async def test_five_wrong_attempts_invalidate_every_live_code(harness, staff, wrong_count, status):
    codes = [await harness.request_code(staff.email) for _ in range(2)]
    wrong_code = get_wrong_code(*codes)
    await asyncio.gather(
        *(harness.post("/verify", email=staff.email, code=wrong_code) for _ in range(wrong_count))
    )

    responses = [await harness.post("/verify", email=staff.email, code=code) for code in codes]

    assert [response.status_code for response in responses] == [status, status]


async def test_address_gets_five_unused_codes_an_hour(harness, staff):
    assert await count_code_emails(harness, staff.email, 8) == 5


async def test_address_gets_ten_unused_codes_a_day(harness, staff):
    email_counts = []
    for hours in (0, 1, 1, 22):
        await harness.advance_time(hours=hours)
        email_counts.append(await count_code_emails(harness, staff.email, 5))

    assert email_counts == [5, 5, 0, 5]


async def test_used_codes_do_not_count_against_limit(harness, staff):
    for _ in range(5):
        await harness.post(
            "/verify", email=staff.email, code=await harness.request_code(staff.email)
        )

    assert await count_code_emails(harness, staff.email, 1) == 1


async def test_fifty_concurrent_sign_ins_each_get_code(harness, office, admin):
    await harness.insert_members(office, 46)
    emails = [member["email"] for member in await admin.fetch_json("/members")]

    await asyncio.gather(*(harness.post("/sign-in", email=email) for email in emails))

    assert {message.to for message in await harness.list_mail()} == set(emails)


async def test_person_in_two_offices_gets_one_email_with_code_for_each(
    harness, office, other_office, staff
):
    await harness.activate_invite(await other_office.create_invite(staff.email))
    assert await count_code_emails(harness, staff.email, 1) == 1

    responses = [
        await harness.post("/verify", email=staff.email, code=code)
        for code in await harness.read_codes()
    ]

    office_ids = [response.json()["member"]["officeId"] for response in responses]
    assert office_ids == [str(office.id), str(other_office.id)]


@pytest.mark.parametrize("is_member", [True, False])
async def test_sixth_sign_in_gets_same_response_for_any_address(harness, staff, is_member):
    email = staff.email if is_member else "nobody@example.com"

    responses = [await harness.post("/sign-in", email=email) for _ in range(6)]

    assert [response.status_code for response in responses] == [202, 202, 202, 202, 202, 429]
    assert responses[-1].json() == {
        "code": "code_limit",
        "message": "email has reached its limit of 5 unused codes in 1 h",
        "limit": 5,
    }


async def test_code_of_unknown_address_is_invalid(harness, fixed_code):
    await harness.post("/sign-in", email="nobody@example.com")

    response = await harness.post("/verify", email="nobody@example.com", code="004217")

    assert get_error(response) == (401, "invalid_code")


async def test_code_stays_cancelled_after_reactivation(harness, admin, staff):
    code = await harness.request_code(staff.email)
    await admin.update_member(staff, active=False)
    await admin.update_member(staff, active=True)

    response = await harness.post("/verify", email=staff.email, code=code)

    assert get_error(response) == (401, "invalid_code")
