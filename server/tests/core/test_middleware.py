import pytest

from spokeline.core.middleware import MAX_JSON_BYTES, MAX_UPLOAD_BYTES
from tests.support.auth import get_error_code
from tests.support.factories import create_dealer

JSON_HEADERS = {"Content-Type": "application/json"}
TOO_LARGE = (413, "request_too_large")


@pytest.mark.parametrize("path", ["/me", "/unknown", "/dealers?format=csv"])
async def test_response_is_not_cacheable(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


async def test_each_request_has_its_own_id(client):
    request_ids = {(await client.get("/me")).headers["X-Request-ID"] for _ in range(2)}

    assert len(request_ids) == 2


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_json_is_limited_to_one_megabyte(client, excess_bytes, expected_status):
    content = b'{"name": "Sam"}'.ljust(MAX_JSON_BYTES + excess_bytes)

    response = await client.put("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_chunked_body_over_the_limit_gets_413(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_JSON_BYTES // 2)

    response = await client.put("/me", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error_code(response) == TOO_LARGE


async def test_upload_may_exceed_the_json_limit(client):
    files = {"file": ("dealers.csv", b"code,name\nNRT01,Northgate" + b"\n" * MAX_JSON_BYTES)}

    response = await client.post("/imports/dealers", files=files, data={"dryRun": "true"})

    assert response.status_code == 200


async def test_upload_over_the_limit_gets_413(client):
    files = {"file": ("dealers.csv", b"\n" * MAX_UPLOAD_BYTES)}

    assert get_error_code(await client.post("/imports/dealers", files=files)) == TOO_LARGE


async def test_only_large_responses_are_compressed(client):
    for _ in range(15):
        await create_dealer(client)

    assert (await client.get("/dealers")).headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in (await client.get("/me")).headers
