from tests.support.auth import sign_in
from tests.support.factories import build_dealer_body
from tests.support.races import run_concurrently
from tests.support.responses import get_field_errors, list_values, read_json


async def test_concurrent_dealers_with_one_code_create_only_one(client, database):
    responses = await run_concurrently(
        database,
        *(client.post("/dealers", json=build_dealer_body(code="NRT01")) for _ in range(2)),
    )
    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_field_errors(refused) == {"code": "Another dealer already uses this code."}
    assert await list_values(client, "/dealers", "id") == [read_json(accepted, 201)["id"]]


async def test_password_reset_during_a_suspension_with_a_new_code_does_not_deadlock(
    client, database, dealer
):
    await sign_in(client, dealer["email"], dealer["temporaryPassword"])
    edit = dealer | {"code": "NEW01", "status": "suspended"}

    responses = await run_concurrently(
        database,
        client.post(f"/dealers/{dealer['id']}/reset-password"),
        client.put(f"/dealers/{dealer['id']}", json=edit),
    )

    assert [response.status_code for response in responses] == [200, 200]
