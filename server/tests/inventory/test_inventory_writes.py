from uuid import uuid4

import pytest

from tests.support.factories import create_dealer, create_inventory_item, update_record
from tests.support.races import run_concurrently
from tests.support.responses import get_field_errors, get_json, list_items, list_values, read_json


def post_adjustment(client, item, delta, reason, **fields):
    body = {"delta": delta, "reason": reason, **fields}
    return client.post(f"/inventory/{item['id']}/adjust", json=body)


def post_transfer(client, item, delta, counterpart_dealer_id):
    return post_adjustment(
        client, item, delta, "transfer", counterpartDealerId=counterpart_dealer_id
    )


def list_movements(client, item):
    return list_items(client, f"/inventory/{item['id']}/movements")


async def test_opening_stock_is_a_movement(client, item):
    [movement] = await list_movements(client, item)
    assert (movement["delta"], movement["qtyAfter"], movement["note"]) == (5, 5, "Opening stock")
    assert movement["adminName"] == "Alex Rivera"


async def test_zero_opening_stock_writes_no_movement(client, dealer, product):
    item = await create_inventory_item(client, dealer, product, qtyOnHand=0)
    assert await list_movements(client, item) == []


async def test_second_item_of_a_dealer_and_product_is_a_duplicate(client, item):
    response = await client.post("/inventory", json=item)
    assert get_field_errors(response) == {"productId": "This dealer already stocks this product."}


@pytest.mark.parametrize("field", ["dealerId", "productId"])
async def test_unknown_reference_is_a_field_error(client, item, field):
    response = await client.post("/inventory", json=item | {field: str(uuid4())})
    assert list(get_field_errors(response)) == [field]


async def test_edit_changes_only_the_reorder_level(client, item):
    updated_item = await update_record(client, "/inventory", item, reorderLevel=9, qtyOnHand=99)
    assert (updated_item["reorderLevel"], updated_item["qtyOnHand"]) == (9, 5)


async def test_edit_after_an_adjustment_conflicts(client, item):
    read_json(await post_adjustment(client, item, 1, "restock"))
    response = await client.put(f"/inventory/{item['id']}", json=item)
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_removing_more_than_is_on_hand_is_rejected(client, item):
    response = await post_adjustment(client, item, -8, "damage")
    assert get_field_errors(response) == {"delta": "Insufficient stock: 5 available"}
    assert response.json()["code"] == "insufficient_stock"
    assert await get_json(client, f"/inventory/{item['id']}") == item


async def test_stock_at_the_reorder_level_is_low(client, item):
    adjusted_item = read_json(await post_adjustment(client, item, -3, "damage"))
    assert (item["qtyOnHand"], item["lowStock"]) == (5, False)
    assert (adjusted_item["qtyOnHand"], adjusted_item["lowStock"]) == (2, True)


@pytest.mark.parametrize(
    ("delta", "reason", "expected_field"),
    [
        (0, "correction", "delta"),
        (-1, "restock", "delta"),
        (1, "damage", "delta"),
        (1.5, "restock", "delta"),
        (999_996, "restock", "delta"),
        (-1, "sale", "reason"),
    ],
)
async def test_invalid_adjustment_is_a_field_error(client, item, delta, reason, expected_field):
    response = await post_adjustment(client, item, delta, reason)
    assert list(get_field_errors(response)) == [expected_field]


async def test_movements_are_listed_newest_first(client, item):
    read_json(await post_adjustment(client, item, -1, "correction"))
    read_json(await post_adjustment(client, item, 6, "transfer"))
    assert [movement["qtyAfter"] for movement in await list_movements(client, item)] == [10, 4, 5]


async def test_movements_of_an_unknown_item_are_not_found(client):
    assert (await client.get(f"/inventory/{uuid4()}/movements")).status_code == 404


async def test_transfer_creates_the_counterparts_item(client, dealer, item):
    other_dealer = await create_dealer(client)
    assert read_json(await post_transfer(client, item, -2, other_dealer["id"]))["qtyOnHand"] == 3
    [other_item] = await list_items(client, "/inventory", dealerId=other_dealer["id"])
    [movement] = await list_movements(client, other_item)
    assert (other_item["qtyOnHand"], movement["counterpartDealerName"]) == (2, dealer["name"])


async def test_transfer_from_a_dealer_without_stock_changes_nothing(client, item):
    response = await post_transfer(client, item, 2, (await create_dealer(client))["id"])
    assert get_field_errors(response) == {"delta": "Insufficient stock: 0 available"}
    assert await list_items(client, "/inventory") == [item]


async def test_counterpart_must_be_another_known_dealer(client, dealer, item):
    for counterpart_dealer_id in (dealer["id"], str(uuid4())):
        response = await post_transfer(client, item, -1, counterpart_dealer_id)
        assert list(get_field_errors(response)) == ["counterpartDealerId"]


async def test_counterpart_is_rejected_unless_the_reason_is_transfer(client, item):
    other_id = (await create_dealer(client))["id"]
    response = await post_adjustment(client, item, -1, "damage", counterpartDealerId=other_id)
    assert list(get_field_errors(response)) == ["counterpartDealerId"]


async def test_concurrent_opposite_transfers_both_succeed(client, database, product, item):
    other_item = await create_inventory_item(client, await create_dealer(client), product)
    responses = await run_concurrently(
        database,
        post_transfer(client, item, -2, other_item["dealerId"]),
        post_transfer(client, other_item, -3, item["dealerId"]),
    )
    assert [response.status_code for response in responses] == [200, 200]
    assert await list_values(client, "/inventory", "qtyOnHand") == [6, 4]


async def test_concurrent_transfers_create_one_counterpart_item(client, database, item):
    other_id = (await create_dealer(client))["id"]
    responses = await run_concurrently(
        database,
        post_transfer(client, item, -1, other_id),
        post_transfer(client, item, -2, other_id),
    )
    assert [response.status_code for response in responses] == [200, 200]
    assert await list_values(client, "/inventory", "qtyOnHand") == [2, 3]
