import pytest

from spokeline.inventory.schemas import MAX_LOW_STOCK_COUNT
from tests.support.factories import (
    create_dealer,
    create_inventory_item,
    create_product,
    update_record,
)
from tests.support.imports import import_file
from tests.support.responses import get_csv_rows, get_json, list_all_items, list_items


async def test_pages_are_sorted_by_product_then_dealer(client):
    dealers = [await create_dealer(client, name=name) for name in ("Summit", "harbour", "River")]
    for name in ("Rack", "éclair Bell"):
        product = await create_product(client, name=name)
        for dealer in dealers:
            await create_inventory_item(client, dealer, product)

    items = await list_all_items(client, "/inventory", limit=2)

    assert [(item["productName"], item["dealerName"]) for item in items] == [
        (product_name, dealer_name)
        for product_name in ("éclair Bell", "Rack")
        for dealer_name in ("harbour", "River", "Summit")
    ]


async def test_search_matches_product_name_and_sku(client, dealer, item):
    await create_inventory_item(client, dealer, await create_product(client))
    assert await list_items(client, "/inventory", q="HELMET") == [item]
    assert await list_items(client, "/inventory", q="hl-00") == [item]


async def test_low_stock_excludes_inactive_products_and_suspended_dealers(client, dealer, product):
    low_item = await create_inventory_item(client, dealer, product, qtyOnHand=2)
    await create_inventory_item(client, dealer, await create_product(client), qtyOnHand=3)
    inactive_product = await create_product(client, active=False)
    await create_inventory_item(client, dealer, inactive_product, qtyOnHand=0)
    suspended_dealer = await create_dealer(client, status="suspended")
    await create_inventory_item(client, suspended_dealer, product, qtyOnHand=0)

    assert await list_items(client, "/inventory", lowStock=True) == [low_item]
    assert (await get_json(client, "/inventory"))["lowStockCount"] == 1


async def test_low_stock_count_follows_the_dealer_filter(client, dealer, product, item):
    await update_record(client, "/inventory", item, reorderLevel=5)
    await create_inventory_item(client, await create_dealer(client), product, qtyOnHand=0)
    assert (await get_json(client, "/inventory", dealerId=dealer["id"]))["lowStockCount"] == 1


async def test_low_stock_count_stops_at_its_maximum(client, dealer):
    skus = [f"S{index}" for index in range(MAX_LOW_STOCK_COUNT + 1)]
    product_values = {"brand": "Trek", "category": "Parts", "unitPrice": 1, "taxRatePct": 0}
    content = "\n".join(["sku,name", *(f"{sku},Nut" for sku in skus)])
    await import_file(client, "products", content, defaultValues=product_values)
    stock_values = {"dealerCode": dealer["code"], "qtyOnHand": 0, "reorderLevel": 1}
    await import_file(client, "inventory", content, defaultValues=stock_values)

    assert (await get_json(client, "/inventory"))["lowStockCount"] == MAX_LOW_STOCK_COUNT


async def test_export_has_the_import_columns(client, dealer, item):
    [row] = await get_csv_rows(client, "/inventory")
    assert list(row.items()) == [
        ("dealerCode", dealer["code"]),
        ("sku", "HL-0017"),
        ("productName", "Aero Helmet M"),
        ("qtyOnHand", "5"),
        ("reorderLevel", "2"),
        ("id", item["id"]),
        ("updatedAt", item["updatedAt"]),
    ]


@pytest.mark.parametrize("dealer_indexes", [[], range(8), [0, 1, 3, 7], [0, 6, 7], [5, 6, 7]])
async def test_order_holds_however_widely_the_first_product_is_stocked(client, dealer_indexes):
    dealers = [await create_dealer(client, name=f"Dealer {letter}") for letter in "ABCDEFGH"]
    expected_ids = []
    for name, indexes in {"First": dealer_indexes, "Second": range(3)}.items():
        product = await create_product(client, name=name)
        for index in indexes:
            item = await create_inventory_item(client, dealers[index], product)
            expected_ids.append(item["id"])

    items = await list_all_items(client, "/inventory", limit=2)

    assert [item["id"] for item in items] == expected_ids


async def test_empty_page_has_the_low_stock_count(client, dealer, product):
    await create_inventory_item(client, dealer, product, qtyOnHand=0)
    page = await get_json(client, "/inventory", lowStock=False)
    assert (page["items"], page["lowStockCount"]) == ([], 1)
