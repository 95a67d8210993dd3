"""The first request of each race takes its locks first and commits after the second has started."""

import pytest

from tests.support.factories import (
    create_dealer,
    create_inventory_item,
    create_order,
    create_product,
    transition_order,
)
from tests.support.orders import post_transition
from tests.support.races import run_concurrently
from tests.support.responses import get_json, list_items, list_values


def get_status_codes(responses):
    return [response.status_code for response in responses]


async def create_confirmed_order(client, dealer, products):
    return await transition_order(client, await create_order(client, dealer, products), "confirmed")


async def test_two_orders_for_the_last_unit_fulfil_only_the_first(
    client, database, dealer, product
):
    await create_inventory_item(client, dealer, product, qtyOnHand=1)
    orders = [await create_confirmed_order(client, dealer, [product]) for _ in range(2)]
    responses = await run_concurrently(
        database, *(post_transition(client, order, "fulfilled") for order in orders)
    )
    assert get_status_codes(responses) == [200, 422]
    assert responses[1].json()["code"] == "insufficient_stock"
    assert (await get_json(client, f"/orders/{orders[1]['id']}"))["status"] == "confirmed"
    assert await list_values(client, "/inventory", "qtyOnHand") == [0]


@pytest.mark.parametrize(
    ("statuses", "expected_sale_count"),
    [
        (("fulfilled", "cancelled"), 1),
        (("cancelled", "fulfilled"), 0),
        (("fulfilled", "fulfilled"), 1),
    ],
)
@pytest.mark.usefixtures("inventory_item")
async def test_only_the_first_final_transition_applies(
    client, database, dealer, product, statuses, expected_sale_count
):
    order = await create_confirmed_order(client, dealer, [product])
    responses = await run_concurrently(
        database, *(post_transition(client, order, status) for status in statuses)
    )
    assert get_status_codes(responses) == [200, 422]
    assert await list_values(client, "/orders", "status") == [statuses[0]]
    assert await list_values(client, "/inventory", "qtyOnHand") == [5 - expected_sale_count]
    assert len(await list_items(client, "/invoices")) == expected_sale_count


async def test_orders_with_products_in_opposite_order_both_fulfil(client, database, dealer):
    products = [await create_product(client) for _ in range(3)]
    for product in products:
        await create_inventory_item(client, dealer, product, qtyOnHand=2)
    orders = [
        await create_confirmed_order(client, dealer, products),
        await create_confirmed_order(client, dealer, products[::-1]),
    ]
    responses = await run_concurrently(
        database,
        *(post_transition(client, order, "fulfilled") for order in orders),
        blocked_table="inventory_items",
    )
    assert get_status_codes(responses) == [200, 200]
    assert await list_values(client, "/inventory", "qtyOnHand") == [0, 0, 0]


async def test_order_during_a_suspension_is_rejected(client, database, dealer, order_body):
    responses = await run_concurrently(
        database,
        client.put(f"/dealers/{dealer['id']}", json=dealer | {"status": "suspended"}),
        client.post("/orders", json=order_body),
    )
    assert get_status_codes(responses) == [200, 422]
    assert await list_items(client, "/orders") == []


async def test_suspension_during_an_order_keeps_the_order(client, database, dealer, order_body):
    responses = await run_concurrently(
        database,
        client.post("/orders", json=order_body),
        client.put(f"/dealers/{dealer['id']}", json=dealer | {"status": "suspended"}),
    )
    assert get_status_codes(responses) == [201, 200]


@pytest.mark.parametrize(
    ("order_first", "expected_codes"), [(True, [201, 422]), (False, [200, 422])]
)
async def test_first_order_and_customer_move_exclude_each_other(
    client, database, customer, order_body, order_first, expected_codes
):
    move_body = customer | {"dealerId": (await create_dealer(client))["id"]}
    requests = [
        client.post("/orders", json=order_body),
        client.put(f"/customers/{customer['id']}", json=move_body),
    ]
    responses = await run_concurrently(database, *(requests if order_first else requests[::-1]))
    assert get_status_codes(responses) == expected_codes
