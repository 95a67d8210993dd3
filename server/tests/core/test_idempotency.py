from sqlalchemy import select

from spokeline.models.idempotency import IdempotencyRecord
from tests.support.clients import create_admin_client
from tests.support.factories import build_dealer_body, create_dealer
from tests.support.responses import list_items, read_json

KEY_HEADER = {"Idempotency-Key": "key-1"}


async def post_dealer(client, body, expected_status=201):
    return read_json(await client.post("/dealers", json=body, headers=KEY_HEADER), expected_status)


async def test_repeat_returns_the_first_result_without_the_password(client):
    body = build_dealer_body()
    dealer = await post_dealer(client, body)
    assert await post_dealer(client, body) == dealer | {"temporaryPassword": None}
    assert len(await list_items(client, "/dealers")) == 1


async def test_key_with_other_fields_names_the_saved_record(client):
    dealer = await post_dealer(client, build_dealer_body())
    problem = await post_dealer(client, build_dealer_body(), 422)
    assert (problem["code"], problem["recordId"]) == ("idempotency_key_reused", dealer["id"])


async def test_failure_does_not_use_up_the_key(client, dealer):
    await post_dealer(client, build_dealer_body(code=dealer["code"]), 422)
    assert (await post_dealer(client, build_dealer_body(code="NEW01")))["code"] == "NEW01"


async def test_key_expires_after_24_hours(client, clock):
    await post_dealer(client, build_dealer_body())
    clock.advance_time(hours=24)
    assert (await post_dealer(client, build_dealer_body(code="NEW01")))["code"] == "NEW01"


async def test_key_is_scoped_to_the_admin(app, client):
    await post_dealer(client, build_dealer_body())
    other_client = await create_admin_client(app, email="other@example.com")
    assert (await post_dealer(other_client, build_dealer_body(code="NEW01")))["code"] == "NEW01"


async def test_stored_response_holds_no_temporary_password(client, database):
    dealer = await post_dealer(client, build_dealer_body())
    async with database.begin() as transaction:
        record = await transaction.fetch_row(select(IdempotencyRecord))
    assert dealer["temporaryPassword"] not in record.response_json


async def test_key_with_an_omitted_field_and_then_its_default_is_reused(client):
    dealer = await create_dealer(client, status="suspended")
    path = f"/dealers/{dealer['id']}"
    body = {name: value for name, value in dealer.items() if name != "status"}
    read_json(await client.put(path, json=body, headers=KEY_HEADER))

    response = await client.put(path, json=body | {"status": "active"}, headers=KEY_HEADER)

    assert read_json(response, 422)["code"] == "idempotency_key_reused"
