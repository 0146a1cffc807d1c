"""A repeated or failed call with an activation code, a sign-in code or a pairing code."""

from functools import partial
from unittest.mock import patch

import pytest
from sqlalchemy import exc

from tests.support.clients import MemberClient

CLIENT_ID = "11111111-1111-4111-8111-111111111111"
OTHER_CLIENT_ID = "22222222-2222-4222-8222-222222222222"


@pytest.fixture(params=["activation", "sign-in", "pairing"])
async def post_code(request, harness, office, admin, staff):
    """A function that posts one valid code, with its keyword arguments as further fields."""
    if request.param == "pairing":
        pairing_code = await admin.create_item(f"/members/{staff.id}/pairing-code")
        return partial(harness.post, "/pair", code=pairing_code["code"])
    if request.param == "sign-in":
        code = await harness.request_code(staff.email)
        return partial(harness.post, "/verify", email=staff.email, code=code)
    await harness.post_activation(await office.create_invite("sam@example.com"))
    [code] = await harness.read_codes()
    return partial(harness.post, "/verify", email="sam@example.com", code=code)


async def test_repeat_with_same_client_id_returns_same_session(post_code):
    first_response = await post_code(clientId=CLIENT_ID)

    second_response = await post_code(clientId=CLIENT_ID)

    assert second_response.json()["sessionToken"] == first_response.json()["sessionToken"]


@pytest.mark.parametrize(
    ("first_id", "second_id"), [(CLIENT_ID, OTHER_CLIENT_ID), (CLIENT_ID, None), (None, None)]
)
async def test_repeat_without_same_client_id_is_rejected(post_code, first_id, second_id):
    await post_code(clientId=first_id)

    assert (await post_code(clientId=second_id)).is_client_error


async def test_repeat_after_ten_minutes_is_rejected(harness, post_code):
    await post_code(clientId=CLIENT_ID)
    await harness.advance_time(minutes=10)

    assert (await post_code(clientId=CLIENT_ID)).is_client_error


async def test_repeat_after_sign_out_is_rejected(harness, post_code):
    response = await post_code(clientId=CLIENT_ID)
    await MemberClient(harness.http_client, response.json()).post("/sign-out")

    assert (await post_code(clientId=CLIENT_ID)).is_client_error


async def test_code_stays_valid_when_its_session_is_not_stored(post_code):
    with patch("roomcue.auth.redemption.reroute_open_requests", side_effect=exc.TimeoutError()):
        failed_response = await post_code()

    retry_response = await post_code()

    assert (failed_response.status_code, retry_response.status_code) == (503, 200)
