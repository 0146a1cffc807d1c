import pytest

from tests.support.clients import get_error
from tests.support.operations import ACCESS_BY_OPERATION, build_valid_call


def select_operations(*access_levels):
    return [name for name, access in ACCESS_BY_OPERATION.items() if access in access_levels]


def test_table_lists_every_operation(shared_harness):
    paths = shared_harness.app.openapi()["paths"]

    operations = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    # This operation needs the listener and the scheduler, so `tests/faults` covers it.
    assert operations - {"GET /health/delivery"} == set(ACCESS_BY_OPERATION)


@pytest.mark.parametrize("operation", select_operations("public"))
async def test_public_operation_needs_no_session(harness, office, operation):
    method, path, body = await build_valid_call(harness, office, operation)

    assert (await harness.http_client.request(method, path, json=body)).is_success


@pytest.mark.parametrize("operation", select_operations("member", "admin"))
async def test_operation_rejects_call_without_token(harness, office, operation):
    method, path, body = await build_valid_call(harness, office, operation)

    response = await harness.http_client.request(method, path, json=body)

    assert get_error(response) == (401, "session_expired")


@pytest.mark.parametrize("operation", select_operations("member", "admin"))
async def test_operation_rejects_revoked_session(harness, office, operation):
    call = await build_valid_call(harness, office, operation)
    await office.admin.post("/sign-out")

    assert get_error(await office.admin.request(*call)) == (401, "session_expired")


@pytest.mark.parametrize("operation", select_operations("member", "admin"))
async def test_operation_rejects_deactivated_member(harness, office, operation):
    call = await build_valid_call(harness, office, operation)
    await office.admin.update_member(office.second_provider, active=False)

    assert get_error(await office.second_provider.request(*call)) == (401, "member_deactivated")


@pytest.mark.parametrize("operation", select_operations("member"))
async def test_member_operation_allows_staff(harness, office, operation):
    call = await build_valid_call(harness, office, operation)

    assert (await office.staff.request(*call)).is_success


@pytest.mark.parametrize("operation", select_operations("admin"))
async def test_admin_operation_rejects_other_roles(harness, office, operation):
    call = await build_valid_call(harness, office, operation)

    assert get_error(await office.staff.request(*call)) == (403, "forbidden")
    assert get_error(await office.first_provider.request(*call)) == (403, "forbidden")


@pytest.mark.parametrize("operation", select_operations("admin"))
async def test_admin_operation_allows_admin(harness, office, operation):
    call = await build_valid_call(harness, office, operation)

    assert (await office.admin.request(*call)).is_success
