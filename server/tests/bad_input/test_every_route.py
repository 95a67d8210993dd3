"""Replaces one input of a valid request at a time. BAD_INPUT_SEED selects other samples."""

import os
from random import Random

import pytest

from tests.bad_input.document import OPERATIONS
from tests.bad_input.encoding import get_value, replace_value, send_request
from tests.bad_input.snapshots import restore_snapshot, take_snapshot
from tests.bad_input.valid_requests import build_valid_request
from tests.bad_input.values import list_bad_values
from tests.support.auth import request_code, sign_in
from tests.support.sample_records import create_sample_records

SEED = os.environ.get("BAD_INPUT_SEED", "0")
# A refused sign-in or reset is counted in these.
ATTEMPT_COUNTER_TABLES = {"auth_throttles", "password_resets"}
# OpenAPI does not list this header as a parameter.
BAD_CONTENT_TYPES = [
    "text/plain",
    "application/json; charset=\xff",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=bad-input-boundary; charset=unknown",
]


def generate_bad_requests(operation, valid_request):
    random = Random(f"{SEED} {operation.id}")
    for request_input in operation.inputs:
        valid_value = get_value(valid_request, request_input.keys)
        for value in list_bad_values(request_input, valid_value, random):
            description = f"{request_input.name} = {ascii(value)[:60]}"
            yield description, replace_value(valid_request, request_input.keys, value)
    if valid_request.keys() & {"body", "form"}:
        for value in BAD_CONTENT_TYPES:
            yield value, replace_value(valid_request, ("header", "Content-Type"), value)


async def find_failures(client, database, operation, valid_request, snapshot):
    failures = []
    for description, request in [
        ("valid request", valid_request),
        *generate_bad_requests(operation, valid_request),
    ]:
        label = f"{operation.id}, {description}"
        try:
            response = await send_request(client, operation, request)
        except Exception as error:  # The transport re-raises the exception behind a 500.
            failures.append(f"{label}: {ascii(error)[:300]}")
            continue
        if response.is_server_error or (request is valid_request and not response.is_success):
            failures.append(f"{label}: {response.text}")
        if operation.method == "GET":
            continue
        changed_tables = {
            name for name, _ in (await take_snapshot(database)).items() - snapshot.items()
        }
        if not response.is_success and changed_tables - ATTEMPT_COUNTER_TABLES:
            failures.append(f"{label}: status {response.status_code} changed {changed_tables}")
        if changed_tables:
            await restore_snapshot(database, snapshot)
    return failures


@pytest.mark.parametrize("method", sorted({operation.method for operation in OPERATIONS}))
async def test_bad_input_causes_no_server_error_and_a_refusal_changes_nothing(
    app, client, anonymous_client, database, method
):
    records = await create_sample_records(client)
    tokens = await sign_in(anonymous_client)
    reset_code = await request_code(app, anonymous_client)
    snapshot = await take_snapshot(database)

    failures = []
    for operation in OPERATIONS:
        if operation.method == method:
            valid_request = build_valid_request(operation, records, tokens, reset_code)
            failures += await find_failures(client, database, operation, valid_request, snapshot)

    assert not failures, "\n".join(failures)
