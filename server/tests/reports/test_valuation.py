import pytest

from tests.support.factories import (
    adjust_stock,
    create_dealer,
    create_inventory_item,
    create_product,
    update_record,
)
from tests.support.reports import get_report_totals
from tests.support.responses import list_items


@pytest.mark.parametrize(
    ("as_of_date", "expected_qty"),
    [("03-23", 0), ("03-24", 7), ("03-25", 11), ("04-28", 11), ("04-29", 8), ("04-30", 0)],
)
async def test_quantity_is_that_of_the_end_of_the_business_day(
    client, clock, dealer, as_of_date, expected_qty
):
    item = await create_inventory_item(client, dealer, await create_product(client), qtyOnHand=5)
    movements = {"03-25T05:59": 2, "03-25T06:00": 4, "04-30T05:59": -3, "04-30T06:00": -8}
    for timestamp, delta in movements.items():
        clock.set_time(f"2027-{timestamp}Z")
        await adjust_stock(client, item, delta)
    totals = await get_report_totals(client, "inventory-valuation", to=f"2027-{as_of_date}")
    assert totals == {"qty": expected_qty, "stockValue": f"{expected_qty * 100}.00"}


@pytest.fixture
async def daylight_saving_session(database, monkeypatch):
    """PGTZ overrides the time zone that the server sets for its connections."""
    monkeypatch.setenv("PGTZ", "Europe/London")
    await database.engine.dispose()
    yield
    await database.engine.dispose()


async def test_past_quantity_ignores_the_time_zone_of_the_database_session(
    daylight_saving_session, client, clock, dealer
):
    item = await create_inventory_item(client, dealer, await create_product(client), qtyOnHand=5)
    for _ in range(2):
        clock.advance_time(days=20)
        await adjust_stock(client, item, 1)
    totals = await get_report_totals(client, "inventory-valuation", to="2027-04-20")
    assert totals["qty"] == 6


async def test_past_quantity_is_valued_at_the_current_price_before_tax(client, clock, dealer):
    product = await create_product(client)
    await create_inventory_item(client, dealer, product, qtyOnHand=5)
    clock.advance_time(days=3)
    await update_record(client, "/products", product, unitPrice="2.50")
    totals = await get_report_totals(client, "inventory-valuation", to="2027-03-24")
    assert totals["stockValue"] == "12.50"


async def test_dealer_filter_lists_its_products_in_stock(client, dealer):
    product = await create_product(client)
    await create_inventory_item(client, dealer, product, qtyOnHand=3)
    await create_inventory_item(client, dealer, await create_product(client), qtyOnHand=0)
    await create_inventory_item(client, await create_dealer(client), product)
    assert await list_items(client, "/reports/inventory-valuation", dealerId=dealer["id"]) == [
        {
            "productId": product["id"],
            "sku": product["sku"],
            "productName": product["name"],
            "qty": 3,
            "unitPrice": "100.00",
            "stockValue": "300.00",
        }
    ]
