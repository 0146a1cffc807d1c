"""Schemathesis against openapi.json: no server error, and no response outside the schema."""

import asyncio

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from tests.support.live_server import run_live_server
from tests.support.operations import ACCESS_BY_OPERATION, build_valid_body, create_path_id

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
async def server_url(database_url):
    async with run_live_server(database_url) as server:
        yield server.url


@pytest.mark.parametrize("operation_name", ACCESS_BY_OPERATION)
async def test_responses_conform_to_schema(harness, office, server_url, operation_name):
    method, path = operation_name.split()
    operation = SCHEMA[path][method]
    path_id = await create_path_id(office, operation_name) if "{id}" in path else None
    valid_body = await build_valid_body(harness, office, operation_name) or {}
    references = {
        name: value for name, value in valid_body.items() if name.endswith(("Id", "Ids", "token"))
    }
    references.pop("clientId", None)
    cases = operation.as_strategy()
    if valid_body:
        cases |= operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)

    @settings(max_examples=20 if valid_body else 5)
    @given(case=cases, uses_real_ids=st.sampled_from([True, True, False]))
    def check_case(case, uses_real_ids):
        # Random ids would stop nearly every call at the lookup.
        if uses_real_ids and path_id:
            case.path_parameters = {"id": path_id}
        if uses_real_ids and isinstance(case.body, dict):
            case.body = case.body | references
        headers = {"Authorization": f"Bearer {office.admin.token}"}
        case.call_and_validate(base_url=server_url, headers=headers, checks=CHECKS)

    await asyncio.to_thread(check_case)
