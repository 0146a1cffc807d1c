import json

import pytest

from tests.support.clients import get_error, get_field_error


@pytest.mark.parametrize(
    "name", ["", " \t", "\u200b", "\u200e", "\u2060", "\u00ad", "\u200d", "\ufe0f \u3164"]
)
async def test_blank_name_is_rejected(admin, name):
    response = await admin.patch("/members/me", displayName=name)

    assert get_field_error(response) == (422, "invalid_field", "displayName")


@pytest.mark.parametrize(
    "name", ["\u202aMaya\u202c", "\u202eMaya", "Maya\x9d", "Ma\u00adya", "\u2068Maya\u2069"]
)
async def test_formatting_characters_are_removed_from_name(admin, name):
    assert (await admin.patch("/members/me", displayName=name)).json()["displayName"] == "Maya"


@pytest.mark.parametrize(
    "name", ["\U0001f469\u200d\u2695\ufe0f", "\u0639\u0644\u06cc\u200c\u0631\u0636\u0627"]
)
async def test_name_keeps_joiners_that_change_its_rendering(admin, name):
    assert (await admin.patch("/members/me", displayName=name)).json()["displayName"] == name


@pytest.mark.parametrize("email", ["\u202asam@example.com\u202c", "\u200esam@example.com\u2060"])
async def test_formatting_characters_are_removed_from_email(office, email):
    assert (await office.create_invite(email))["email"] == "sam@example.com"


@pytest.mark.parametrize("name", ["a\x00b", "a\ud800", "\x1b[2J", None, 7])
async def test_invalid_name_is_rejected(admin, name):
    response = await admin.request(
        "PATCH", "/members/me", content=json.dumps({"displayName": name})
    )

    assert get_field_error(response) == (422, "invalid_field", "displayName")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", "a\x00b"),
        ("note", "cut emoji \ud83e"),
        ("roomId", "2"),
        ("roomId", "\ud83e"),
        ("targetKind", "everyone"),
        ("queuedSeconds", -1),
        ("queuedSeconds", float("nan")),
    ],
)
async def test_invalid_send_field_is_named(office, staff, field, value):
    content = json.dumps(office.build_request_body(**{field: value}))

    response = await staff.request("POST", "/requests", content=content)

    assert get_field_error(response) == (422, "invalid_field", field)


@pytest.mark.parametrize("note", ["'); DROP TABLE requests; --", '<b>"%s"</b> \\u0000', "one\ntwo"])
async def test_note_is_stored_verbatim(office, note):
    request = await office.send_request(note=note)

    assert (await office.fetch_request(request))["note"] == note


async def test_blank_note_becomes_null(office):
    assert (await office.send_request(note=" \n"))["note"] is None


@pytest.mark.parametrize(
    "email",
    [
        "sam",
        "sam@example",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?b?=@example.com",
    ],
)
async def test_invalid_email_is_named(admin, email):
    response = await admin.post("/invites", email=email, role="staff")

    assert get_field_error(response) == (422, "invalid_field", "email")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 30_000], ids=len)
async def test_body_that_is_not_json_object_is_named(admin, content):
    response = await admin.request("POST", "/rooms", content=content)

    assert get_field_error(response) == (422, "invalid_field", "body")


async def test_malformed_path_id_is_named(staff):
    assert get_field_error(await staff.get("/requests/7")) == (422, "invalid_field", "id")


async def test_unknown_path_has_error_code(harness):
    assert get_error(await harness.http_client.get("/unknown")) == (404, "not_found")


async def test_wrong_method_has_error_code(harness):
    assert get_error(await harness.post("/health")) == (405, "method_not_allowed")
