import pytest
from sqlalchemy import select

from spokeline.core.writes import lock_rows
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem
from spokeline.verification.service import find_differences
from tests.support.factories import (
    create_dealer,
    create_inventory_item,
    create_order,
    create_product,
    transition_order,
)
from tests.support.imports import format_csv, get_counts, import_file, post_import, preview_file
from tests.support.races import run_concurrently
from tests.support.responses import get_csv_rows, list_values


@pytest.fixture
async def orders(client, dealer):
    """Two confirmed orders, each for 2 of both products, of which the dealer stocks 10."""
    products = [await create_product(client) for _ in range(2)]
    for product in products:
        await create_inventory_item(client, dealer, product, qtyOnHand=10)
    orders = [await create_order(client, dealer, products[::step], qty=2) for step in (1, -1)]
    return [await transition_order(client, order, "confirmed") for order in orders]


@pytest.fixture
async def stock_count_file(client, orders):
    rows = await get_csv_rows(client, "/inventory")
    return format_csv([row | {"qtyOnHand": "20"} for row in reversed(rows)])


async def test_import_that_waits_for_fulfilments_does_not_undo_them(
    client, database, orders, stock_count_file
):
    *_, result = await run_concurrently(
        database,
        *(transition_order(client, order, "fulfilled") for order in orders),
        import_file(client, "inventory", stock_count_file, skipInvalidRows=True),
    )

    assert get_counts(result) == (0, 0, 0, 2)
    assert await list_values(client, "/inventory", "qtyOnHand") == [6, 6]


async def test_fulfilments_that_wait_for_an_import_reduce_the_imported_stock(
    client, database, orders, stock_count_file
):
    await run_concurrently(
        database,
        import_file(client, "inventory", stock_count_file),
        *(transition_order(client, order, "fulfilled") for order in orders),
    )

    assert await list_values(client, "/inventory", "qtyOnHand") == [16, 16]
    async with database.engine.connect() as connection:
        assert await find_differences(connection) == []


async def test_concurrent_imports_of_one_file_create_its_customers_once(client, database, dealer):
    content = f"dealerCode,name,phone\n{dealer['code']},Ana,0113 1\n"

    results = await run_concurrently(
        database, *(import_file(client, "customers", content) for _ in range(2))
    )

    assert list(map(get_counts, results)) == [(1, 0, 0, 0), (0, 0, 1, 0)]


async def test_dry_run_does_not_wait_for_locked_rows(client, database, stock_count_file):
    async with database.begin() as transaction:
        for model in (Dealer, InventoryItem):
            await lock_rows(transaction, model, select(model))

        preview = await preview_file(client, "inventory", stock_count_file)

    assert get_counts(preview) == (0, 2, 0, 0)


async def test_transfer_to_an_item_that_an_import_creates_does_not_deadlock(
    client, database, dealer
):
    product, other_dealer = await create_product(client), await create_dealer(client)
    item = await create_inventory_item(client, dealer, product)
    content = "dealerCode,sku,qtyOnHand,reorderLevel\n" + "".join(
        f"{owner['code']},{product['sku']},10,0\n" for owner in (dealer, other_dealer)
    )
    transfer = {"delta": -3, "reason": "transfer", "counterpartDealerId": other_dealer["id"]}

    responses = await run_concurrently(
        database,
        post_import(client, "inventory", content),
        client.post(f"/inventory/{item['id']}/adjust", json=transfer),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert sorted(await list_values(client, "/inventory", "qtyOnHand")) == [7, 13]
