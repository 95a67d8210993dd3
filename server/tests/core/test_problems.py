import httpx2
import pytest

from spokeline.auth import profile
from tests.support.auth import get_error_code
from tests.support.responses import get_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("GET", "/dealers/not-an-id", (404, "not_found")),
        ("DELETE", "/me", (405, "method_not_allowed")),
        ("PUT", "/me", (422, "validation_failed")),
    ],
)
async def test_error_is_a_problem_document(client, method, path, expected_error):
    response = await client.request(method, path)

    assert get_error_code(response) == expected_error
    assert response.headers["Content-Type"] == "application/problem+json"
    assert set(response.json()) == {"status", "title", "code", "detail", "errors"}


@pytest.mark.parametrize("value", ["NaN", "null", "1", '"\\ud800"', '""', f'"{"a" * 1001}"'])
async def test_invalid_password_value_is_a_field_error(anonymous_client, value):
    content = f'{{"email": "admin@example.com", "password": {value}}}'

    response = await anonymous_client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert list(get_field_errors(response)) == ["password"]


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "binary", "nested"]
)
async def test_unparsable_json_gets_422(anonymous_client, content):
    response = await anonymous_client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error_code(response) == (422, "validation_failed")


async def test_validation_error_does_not_echo_the_input(anonymous_client):
    body = {"email": "secret-1", "code": "secret-2", "newPassword": "secret-3"}

    response = await anonymous_client.post("/auth/reset", json=body)

    assert list(get_field_errors(response)) == ["email", "newPassword"]
    assert "secret" not in response.text


async def test_unexpected_error_is_a_500_with_a_request_id_and_no_details(app, client, monkeypatch):
    async def raise_error(_):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(profile, "get_profile", raise_error)
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx2.AsyncClient(transport=transport, auth=client.auth).get("http://test/me")

    assert get_error_code(response) == (500, "internal_error")
    assert "internal detail" not in response.text
    assert "X-Request-ID" in response.headers
