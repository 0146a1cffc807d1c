import pytest

from tests.support.clients import get_error, get_field_error
from tests.support.operations import ACCESS_BY_OPERATION, build_valid_call


def select_operations(*access_levels):
    return [name for name, access in ACCESS_BY_OPERATION.items() if access in access_levels]


def test_table_lists_every_operation(shared_harness):
    paths = shared_harness.app.openapi()["paths"]

    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert operations == set(ACCESS_BY_OPERATION)


@pytest.mark.parametrize("operation", select_operations("public"))
async def test_public_operation_needs_no_session(harness, office, operation):
    method, path, body = await build_valid_call(harness, office, operation)

    assert (await harness.http_client.request(method, path, json=body)).is_success


@pytest.mark.parametrize("operation", select_operations("member", "admin"))
async def test_operation_refuses_caller_without_live_session(harness, office, operation):
    call = await build_valid_call(harness, office, operation)
    await office.admin.update_member(office.second_provider, active=False)
    await office.admin.post("/sign-out")

    responses = [
        await harness.http_client.request(call.method, call.path, json=call.body),
        await office.admin.request(*call),
        await office.second_provider.request(*call),
    ]

    assert list(map(get_error, responses)) == [
        (401, "session_expired"),
        (401, "session_expired"),
        (401, "member_deactivated"),
    ]


@pytest.mark.parametrize("operation", select_operations("member"))
async def test_member_operation_allows_staff(harness, office, operation):
    call = await build_valid_call(harness, office, operation)

    assert (await office.staff.request(*call)).is_success


@pytest.mark.parametrize("operation", select_operations("admin"))
async def test_admin_operation_allows_only_admin(harness, office, operation):
    call = await build_valid_call(harness, office, operation)

    assert get_error(await office.staff.request(*call)) == (403, "forbidden")
    assert get_error(await office.first_provider.request(*call)) == (403, "forbidden")
    assert (await office.admin.request(*call)).is_success


@pytest.mark.parametrize("operation", [name for name in ACCESS_BY_OPERATION if "{id}" in name])
async def test_path_id_of_other_office_is_not_found(harness, office, other_office, operation):
    call = await build_valid_call(harness, other_office, operation)

    assert get_error(await office.admin.request(*call)) == (404, "not_found")


@pytest.mark.parametrize(
    ("target_kind", "field"),
    [
        ("next", "signalTypeId"),
        ("next", "roomId"),
        ("person", "targetMemberId"),
        ("group", "targetGroupId"),
    ],
)
async def test_send_refuses_id_of_other_office(office, other_office, target_kind, field):
    foreign_id = other_office.build_request_body(target_kind)[field]

    response = await office.post_request(target_kind, **{field: foreign_id})

    assert get_field_error(response) == (422, "invalid_reference", field)


async def test_group_refuses_member_of_other_office(admin, other_office):
    response = await admin.post("/groups", name="Mixed", memberIds=[other_office.staff.id])

    assert get_field_error(response) == (422, "invalid_reference", "memberIds")


@pytest.mark.parametrize("kind", ["person", "group"])
async def test_signal_refuses_default_target_of_other_office(office, other_office, kind):
    response = await office.post_signal(
        defaultTargetKind=kind,
        defaultTargetMemberId=other_office.staff.id,
        defaultTargetGroupId=other_office.group["id"],
    )

    assert get_error(response) == (422, "invalid_reference")


async def test_client_id_of_other_office_does_not_replay_its_request(office, other_office):
    foreign_request = await other_office.send_request()

    request = await office.send_request(clientId=foreign_request["clientId"])

    assert request["officeId"] == str(office.id)


async def test_lists_are_unaffected_by_other_office(harness, office):
    operations = [name for name in ACCESS_BY_OPERATION if "GET" in name and "{" not in name]
    paths = [(await build_valid_call(harness, office, name)).path for name in operations]
    expected_replies = [await office.admin.fetch_json(path) for path in paths]

    other_office = await harness.create_office("Oak Park Vets")
    await other_office.send_request()
    await other_office.create_invite()
    await other_office.admin.put("/prefs/phone", deviceKind="phone")

    assert [await office.admin.fetch_json(path) for path in paths] == expected_replies
