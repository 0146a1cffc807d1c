from unittest.mock import Mock

import pytest

from tests.support.clients import get_field_error


@pytest.mark.parametrize("path", ["/requests", "/directory", "/members/me", "/unknown"])
async def test_api_response_may_not_be_cached(staff, path):
    assert (await staff.get(path)).headers["Cache-Control"] == "no-store"


async def test_oversized_email_is_rejected_before_normalization(harness, monkeypatch):
    normalize_name = Mock()
    monkeypatch.setattr("roomcue.schemas.normalize_name", normalize_name)

    response = await harness.post("/sign-in", email="a" + "\u0301\u0323" * 16_000)

    assert get_field_error(response) == (422, "invalid_field", "email")
    normalize_name.assert_not_called()
