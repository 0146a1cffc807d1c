import asyncio
import re

import pytest
from sqlalchemy import select

from roomcue.auth.models import OneTimeCode
from roomcue.invites.models import Invite
from tests.support.clients import get_error, get_invite_token


async def test_activation_link_keeps_token_in_fragment(invite):
    assert invite["activationUrl"].startswith("https://clinic.example.com/app/activate#token=")


async def test_invite_email_contains_activation_link(harness, invite):
    [message] = await harness.list_mail()

    assert message.to == "sam@example.com"
    assert invite["activationUrl"] in message.text
    assert invite["activationUrl"] in message.html


async def test_lookup_names_office_without_consuming_invite(harness, invite):
    await harness.post("/invites/lookup", token=get_invite_token(invite))

    response = await harness.post("/invites/lookup", token=get_invite_token(invite))

    assert response.json() == {"officeName": "Maple Street Dental"}


@pytest.mark.parametrize(
    ("role", "is_provider"), [("staff", False), ("provider", True), ("admin", False)]
)
async def test_activation_creates_member_with_invited_role(harness, office, role, is_provider):
    client = await harness.activate_invite(await office.create_invite(role=role))

    member = await client.fetch_json("/members/me")

    assert (member["displayName"], member["role"]) == ("Sam", role)
    assert member["isProvider"] is is_provider


async def test_used_invite_is_invalid(harness, invite):
    await harness.activate_invite(invite)

    assert get_error(await harness.post_activation(invite)) == (410, "invite_invalid")


async def test_used_invite_is_not_listed(harness, admin, invite):
    await harness.activate_invite(invite)

    assert await admin.fetch_json("/invites") == []


@pytest.mark.parametrize(("seconds", "status"), [(-1, 202), (0, 410)])
async def test_invite_lasts_seven_days(harness, invite, seconds, status):
    await harness.advance_time(days=7, seconds=seconds)

    assert (await harness.post_activation(invite)).status_code == status


@pytest.mark.parametrize("token", ["", "unknown", "\x00", "x" * 5000])
async def test_unknown_token_is_invalid(harness, token):
    assert get_error(await harness.post("/invites/lookup", token=token)) == (410, "invite_invalid")


async def test_invite_of_inactive_office_is_invalid(harness, office, invite):
    await harness.update_office(office, active=False)

    assert (await harness.post_activation(invite)).status_code == 410


async def test_activation_rejects_other_email(harness, invite):
    response = await harness.post_activation(invite, email="other@example.com")

    assert get_error(response) == (422, "email_not_invited")


async def test_activation_ignores_case_and_spaces_in_email(harness, invite):
    assert (await harness.post_activation(invite, email=" Sam@EXAMPLE.com\n")).status_code == 202


async def test_resend_invalidates_previous_link(harness, admin, invite):
    await admin.post(f"/invites/{invite['id']}/resend")

    assert (await harness.post_activation(invite)).status_code == 410


async def test_resend_issues_valid_link(harness, admin, invite):
    renewed_invite = await admin.create_item(f"/invites/{invite['id']}/resend")

    assert (await harness.post_activation(renewed_invite)).status_code == 202


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/resend")])
async def test_invalidating_link_also_invalidates_its_code(harness, admin, invite, method, suffix):
    await harness.post_activation(invite)
    [code] = await harness.read_codes()
    await admin.request(method, f"/invites/{invite['id']}{suffix}")

    response = await harness.post("/verify", email=invite["email"], code=code)

    assert get_error(response) == (410, "invite_invalid")


async def test_concurrent_activations_create_one_member(harness, invite):
    codes = []
    for _ in range(3):
        await harness.post_activation(invite)
        codes += await harness.read_codes()

    responses = await asyncio.gather(
        *(harness.post("/verify", email=invite["email"], code=code) for code in codes)
    )

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


async def test_sixth_activation_code_in_an_hour_is_rejected(harness, invite):
    for _ in range(5):
        await harness.post_activation(invite)

    assert get_error(await harness.post_activation(invite)) == (429, "code_limit")


async def test_inviting_invited_address_is_rejected(admin, invite):
    response = await admin.post("/invites", email="SAM@example.com", role="staff")

    assert get_error(response) == (409, "already_invited")


async def test_inviting_member_is_rejected(admin, staff):
    response = await admin.post("/invites", email=staff.email, role="staff")

    assert get_error(response) == (409, "already_member")


async def test_new_invite_replaces_expired_one(harness, office, admin, invite):
    await harness.advance_time(days=8)

    await office.create_invite(role="provider")

    [stored_invite] = await admin.fetch_json("/invites")
    assert (stored_invite["role"], stored_invite["expiresAt"]) == (
        "provider",
        "2026-01-27T16:00:00Z",
    )


async def list_stored_values(harness):
    """Return every column value of the only invite and the only code."""
    invite_row = (await harness.execute_statement(select(Invite))).one()
    code_row = (await harness.execute_statement(select(OneTimeCode))).one()
    return [*invite_row, *code_row]


async def test_token_is_not_stored_in_plain_text(harness, invite):
    await harness.post_activation(invite)

    assert get_invite_token(invite) not in await list_stored_values(harness)


async def test_code_is_not_stored_in_plain_text(harness, invite):
    await harness.post_activation(invite)

    [code] = await harness.read_codes()
    assert code not in await list_stored_values(harness)


async def test_twenty_first_resend_is_rejected(admin, invite):
    for _ in range(20):
        await admin.create_item(f"/invites/{invite['id']}/resend")

    response = await admin.post(f"/invites/{invite['id']}/resend")

    assert (*get_error(response), response.json()["limit"]) == (429, "resend_limit", 20)


async def test_invite_email_offers_android_app(harness, office, monkeypatch):
    monkeypatch.setattr(harness.context.settings, "android_app_url", "https://example.com/app.apk")

    await office.create_invite()

    [message] = await harness.list_mail()
    assert "\nhttps://example.com/app.apk\n" in message.text
    assert re.search(r'href="https://example.com/app.apk"[^>]*>Get the Android app<', message.html)


async def test_invite_email_offers_no_android_app_without_its_address(harness, invite):
    [message] = await harness.list_mail()

    assert "Android" not in message.text + message.html
