from tests.support.factories import (
    create_dealer,
    create_inventory_item,
    create_invoice,
    create_order,
    create_product,
    create_sale,
    record_payment,
    transition_order,
    update_record,
)
from tests.support.responses import get_json, list_items

OPEN_STATUSES = ["pending", "confirmed"]


async def count_items(client, path, **parameters):
    return len(await list_items(client, path, **parameters))


async def test_empty_network_has_only_zeros(client):
    dashboard = await get_json(client, "/dashboard")
    assert {value for key, value in dashboard.items() if key.endswith("Count")} == {0}
    assert {point["total"] for point in dashboard["dailySales"]} == {"0.00"}
    assert dashboard["monthSales"] == dashboard["unpaidInvoiceTotal"] == "0.00"
    assert dashboard["monthSalesChangePct"] is dashboard["oldestOverdueDays"] is None
    assert dashboard["topDealers"] == dashboard["overCreditLimitDealerNames"] == []


async def test_open_order_count_equals_its_list(client, dealer):
    products = [await create_product(client)]
    await create_order(client, dealer, products)
    await create_order(client, dealer, products, type="booking", bookingDate="2027-03-24")
    for status in ("confirmed", "cancelled"):
        await transition_order(client, await create_order(client, dealer, products), status)
    await create_sale(client, dealer, "1.00")
    listed_count = await count_items(client, "/orders", type="order", status=OPEN_STATUSES)
    assert (await get_json(client, "/dashboard"))["openOrderCount"] == listed_count == 2


async def test_due_bookings_are_open_and_dated_today_or_earlier(client, clock, dealer):
    products = [await create_product(client)]
    bookings = [
        await create_order(client, dealer, products, type="booking", bookingDate=f"2027-03-{day}")
        for day in (24, 24, 25, 26)
    ]
    await transition_order(client, bookings[0], "confirmed")
    await transition_order(client, bookings[1], "cancelled")
    clock.advance_time(days=1)
    dashboard = await get_json(client, "/dashboard")
    filters = {"status": OPEN_STATUSES, "dateField": "bookingDate", "to": "2027-03-25"}
    assert dashboard["dueBookingCount"] == await count_items(client, "/orders", **filters) == 2
    assert (dashboard["unconfirmedDueBookingCount"], dashboard["pendingBookingCount"]) == (1, 2)


async def test_low_stock_count_omits_inactive_products_and_suspended_dealers(client, dealer):
    other_dealer = await create_dealer(client)
    product, other_product = await create_product(client), await create_product(client)
    for pair in [(dealer, product), (dealer, other_product), (other_dealer, product)]:
        await create_inventory_item(client, *pair, qtyOnHand=2, reorderLevel=2)
    await update_record(client, "/products", other_product, active=False)
    await update_record(client, "/dealers", other_dealer, status="suspended")
    listed_count = await count_items(client, "/inventory", lowStock=True)
    assert (await get_json(client, "/dashboard"))["lowStockCount"] == listed_count == 1


async def test_overdue_figures_cover_balances_due_before_today(client, dealer):
    dates = {"issueDate": "2027-02-01", "dueDate": "2027-02-05"}
    await record_payment(client, await create_invoice(client, dealer, "500.00", **dates), "200.00")
    await create_invoice(client, dealer, "900.00", status="draft", **dates)
    await create_invoice(client, dealer, "40.00")
    dashboard = await get_json(client, "/dashboard")
    listed_count = await count_items(client, "/invoices", overdue=True)
    assert dashboard["overdueInvoiceCount"] == listed_count == 1
    assert (dashboard["overdueInvoiceTotal"], dashboard["oldestOverdueDays"]) == ("300.00", 47)
    assert dashboard["unpaidInvoiceTotal"] == "340.00"


async def test_dealers_over_their_limit_are_named_by_largest_excess(client):
    for name, amount in {"A": "100", "B": "101", "C": "104", "D": "102", "E": "103"}.items():
        dealer = await create_dealer(client, name=name, creditLimit="100")
        await create_invoice(client, dealer, amount)
    dashboard = await get_json(client, "/dashboard")
    listed_count = await count_items(client, "/dealers", overCreditLimit=True)
    assert dashboard["overCreditLimitCount"] == listed_count == 4
    assert dashboard["overCreditLimitDealerNames"] == ["C", "E", "D"]
    assert dashboard["dealerCount"] == 5


async def test_recent_activity_is_the_start_of_the_log(client, dealer):
    await create_sale(client, dealer, "1.00")
    expected_events = await list_items(client, "/activity", limit=5)
    assert (await get_json(client, "/dashboard"))["recentActivity"] == expected_events
