import json

import pytest
from sqlalchemy import insert

from roomcue.groups.models import Group
from roomcue.rooms.models import Room
from tests.support.clients import get_error

NAME_FIELDS = [
    ("POST", "/rooms", "name"),
    ("POST", "/rooms", "locationHint"),
    ("POST", "/groups", "name"),
    ("POST", "/signals", "label"),
    ("PATCH", "/members/me", "displayName"),
]
REQUIRED_FIELDS = {"name": "Bay", "memberIds": [], "colour": "#5E35B1", "urgency": 1}


def assert_count_limit(response, resource):
    assert get_error(response) == (409, "count_limit")
    assert (response.json()["limit"], response.json()["resource"]) == (500, resource)


async def insert_items(harness, office, model, item_count):
    names = map(str, range(item_count))
    rows = [{"office_id": office.id, "name": name, "name_key": name} for name in names]
    await harness.execute_statement(insert(model), rows)


async def test_note_allows_140_code_points(office):
    assert (await office.send_request(note="🦷" * 140))["note"] == "🦷" * 140


async def test_longer_note_is_rejected_with_its_limit(office):
    response = await office.post_request(note="🦷" * 141)

    assert response.json()["message"] == "note: String should have at most 140 characters"


@pytest.mark.parametrize(("method", "path", "field"), NAME_FIELDS)
async def test_name_allows_60_characters_after_trimming(admin, method, path, field):
    response = await admin.request(method, path, REQUIRED_FIELDS | {field: f" {'é' * 60} "})

    assert response.json()[field] == "é" * 60


@pytest.mark.parametrize(("method", "path", "field"), NAME_FIELDS)
async def test_longer_name_is_rejected_with_its_limit(admin, method, path, field):
    response = await admin.request(method, path, REQUIRED_FIELDS | {field: "é" * 61})

    assert response.json()["message"] == f"{field}: String should have at most 60 characters"


@pytest.mark.parametrize(("resource", "model"), [("rooms", Room), ("groups", Group)])
async def test_office_allows_500_items(harness, office, admin, resource, model):
    await insert_items(harness, office, model, 498)

    assert (await admin.post(f"/{resource}", name="Last", memberIds=[])).status_code == 201
    assert_count_limit(await admin.post(f"/{resource}", name="Extra", memberIds=[]), resource)


@pytest.mark.parametrize(("resource", "model"), [("rooms", Room), ("groups", Group)])
async def test_restore_past_item_limit_is_rejected(harness, office, admin, resource, model):
    item = await admin.create_item(f"/{resource}", name="Archived", memberIds=[])
    await admin.patch(f"/{resource}/{item['id']}", archived=True)
    await insert_items(harness, office, model, 499)

    assert_count_limit(await admin.patch(f"/{resource}/{item['id']}", archived=False), resource)


async def test_office_allows_500_members_including_invited_ones(harness, office, admin):
    await harness.insert_members(office, 495)
    await office.create_invite()

    response = await admin.post("/invites", email="extra@example.com", role="staff")

    assert_count_limit(response, "members")


async def test_invite_that_reaches_member_limit_can_be_activated(harness, office):
    await harness.insert_members(office, 495)
    invite = await office.create_invite()

    assert (await harness.activate_invite(invite)).email == "sam@example.com"


async def test_reactivation_past_member_limit_is_rejected(harness, office, admin, staff):
    await admin.update_member(staff, active=False)
    await harness.insert_members(office, 497)

    assert_count_limit(await admin.patch(f"/members/{staff.id}", active=True), "members")


async def test_signal_to_group_of_500_is_delivered_whole(harness, office, admin, live_server):
    await harness.insert_members(office, 496)
    member_ids = sorted(member["id"] for member in await admin.fetch_json("/members"))
    group = await admin.create_item("/groups", name="Everyone", memberIds=member_ids)
    socket = await live_server.connect_socket(admin)

    await office.send_request("group", targetGroupId=group["id"], note="🦷" * 140)

    request = await socket.wait_for_event("request:created")
    assert (request["recipientIds"], request["note"]) == (member_ids, "🦷" * 140)
    assert await harness.take_alerted_ids() == member_ids


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("size", "expected"), [(65_536, (201, None)), (65_537, (413, "body_too_large"))]
)
async def test_body_allows_64_kib(admin, is_chunked, size, expected):
    content = json.dumps({"name": "Bay"}).ljust(size).encode()

    async def stream_content():
        yield content[:40_000]
        yield content[40_000:]

    response = await admin.request(
        "POST", "/rooms", content=stream_content() if is_chunked else content
    )

    assert get_error(response) == expected
