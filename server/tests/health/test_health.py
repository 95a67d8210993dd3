from tests.support.auth import get_error_code
from tests.support.responses import get_json
from tests.support.servers import simulate_outage


async def test_health_needs_no_token(anonymous_client):
    assert await get_json(anonymous_client, "/health") == {"status": "ok"}


async def test_requests_get_503_during_an_outage_and_succeed_afterwards(client, settings):
    with simulate_outage(settings.database_url):
        responses = [await client.get(path) for path in ("/health", "/dealers", "/health")]

    assert {get_error_code(response) for response in responses} == {(503, "service_unavailable")}
    assert (await client.get("/dealers")).status_code == 200
