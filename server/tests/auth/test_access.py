"""Walks every operation of the OpenAPI document, so a new route is covered without an edit."""

import re
import secrets
from uuid import uuid4

import jwt
import pytest

from tests.support.auth import build_bearer_header, deactivate_test_admin, sign_in

PUBLIC_OPERATIONS = {
    ("post", "/auth/login"),
    ("post", "/auth/refresh"),
    ("post", "/auth/logout"),
    ("post", "/auth/forgot"),
    ("post", "/auth/reset"),
    ("get", "/health"),
}


@pytest.fixture
async def tokens(anonymous_client):
    return await sign_in(anonymous_client)


@pytest.fixture
def find_unprotected_operations(app, anonymous_client):
    async def find_operations(token):
        """Return the operations that do not answer 403 not_admin to `token`."""
        operations = set()
        for path, path_item in app.openapi()["paths"].items():
            for method in path_item:
                response = await anonymous_client.request(
                    method,
                    re.sub(r"\{.*?\}", str(uuid4()), path),
                    headers=build_bearer_header(token) if token else {},
                )
                if response.status_code != 403 or response.json()["code"] != "not_admin":
                    operations.add((method, path))
        return operations

    return find_operations


async def test_no_token_reaches_only_public_routes(find_unprotected_operations):
    assert await find_unprotected_operations(None) == PUBLIC_OPERATIONS


@pytest.mark.parametrize("algorithm", ["HS256", "none"])
async def test_forged_token_reaches_only_public_routes(
    find_unprotected_operations, tokens, algorithm
):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    key = secrets.token_hex(32) if algorithm == "HS256" else None

    operations = await find_unprotected_operations(jwt.encode(claims, key, algorithm))

    assert operations == PUBLIC_OPERATIONS


async def test_dealer_token_reaches_only_public_routes(
    find_unprotected_operations, anonymous_client, dealer
):
    tokens = await sign_in(anonymous_client, dealer["email"], dealer["temporaryPassword"])

    assert await find_unprotected_operations(tokens["accessToken"]) == PUBLIC_OPERATIONS


async def test_refresh_token_reaches_only_public_routes(find_unprotected_operations, tokens):
    assert await find_unprotected_operations(tokens["refreshToken"]) == PUBLIC_OPERATIONS


async def test_deactivated_admin_token_reaches_only_public_routes(
    find_unprotected_operations, tokens, database
):
    await deactivate_test_admin(database)

    assert await find_unprotected_operations(tokens["accessToken"]) == PUBLIC_OPERATIONS
