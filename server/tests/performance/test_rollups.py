import pytest

from spokeline.verification.service import find_differences
from tests.support.factories import (
    adjust_stock,
    create_dealer,
    create_inventory_item,
    create_invoice,
    create_product,
    create_sale,
    record_payment,
)
from tests.support.imports import import_file
from tests.support.races import run_concurrently
from tests.support.reports import get_report_totals
from tests.support.responses import get_json

# Each amount is a power of two, so a total identifies the days that it includes.
SALES_BY_DATE = {
    "2027-03-31": 1,
    "2027-04-01": 2,
    "2027-04-30": 4,
    "2027-05-01": 8,
    "2027-05-31": 16,
    "2027-06-01": 32,
    "2027-06-10": 64,
    "2027-06-20": 128,
    "2027-07-20": 256,
}


async def list_differences(database):
    async with database.engine.connect() as connection:
        return await find_differences(connection)


@pytest.mark.parametrize("report_type", ["sales-by-dealer", "sales-by-product"])
async def test_range_across_month_boundaries_counts_each_sale_once(
    client, clock, dealer, report_type
):
    for day, amount in SALES_BY_DATE.items():
        clock.set_time(f"{day}T18:00Z")
        await create_sale(client, dealer, f"{amount}.00")
    days = list(SALES_BY_DATE)
    for from_index, from_date in enumerate(days):
        for to_date in days[from_index:]:
            period = {"from": from_date, "to": to_date}
            totals = await get_report_totals(client, report_type, **period)
            expected_total = sum(SALES_BY_DATE[day] for day in days if from_date <= day <= to_date)
            assert totals["salesTotal"] == f"{expected_total}.00", period


async def test_product_sold_only_outside_the_range_of_a_rounded_month_is_omitted(
    client, clock, dealer
):
    clock.set_time("2027-04-02T18:00Z")
    await create_sale(client, dealer, "5.00")

    period = {"from": "2027-04-03", "to": "2027-04-30"}

    assert (await get_json(client, "/reports/sales-by-product", **period))["items"] == []


async def test_fully_paid_due_date_is_not_the_oldest_overdue(client, dealer):
    paid_invoice = await create_invoice(
        client, dealer, issueDate="2027-03-01", dueDate="2027-03-01"
    )
    await create_invoice(client, dealer, issueDate="2027-03-01", dueDate="2027-03-20")
    await record_payment(client, paid_invoice, "500.00")
    assert (await get_json(client, "/dashboard"))["oldestOverdueDays"] == 4


async def test_concurrent_writes_in_opposite_key_orders_keep_the_rollups_exact(client, database):
    dealers = [await create_dealer(client) for _ in range(3)]
    invoice = await create_invoice(client, dealers[1], issueDate="2027-03-01", dueDate="2027-03-02")

    def import_invoices(number, indexes):
        header = "dealerCode,externalNumber,issueDate,dueDate,amount"
        rows = [f"{dealers[i]['code']},{number},2027-03-01,2027-03-0{i + 1},5.00" for i in indexes]
        return import_file(client, "invoices", "\n".join([header, *rows]))

    await run_concurrently(
        database,
        import_invoices("OLD-1", [0, 1, 2]),
        import_invoices("OLD-2", [2, 1, 0]),
        record_payment(client, invoice, "100.00"),
        blocked_table="dealer_balances",
    )
    assert (await get_json(client, "/dashboard"))["unpaidInvoiceTotal"] == "430.00"
    assert await list_differences(database) == []


async def test_movement_from_a_slower_clock_is_valued_once(client, clock, database, dealer):
    item = await create_inventory_item(client, dealer, await create_product(client), qtyOnHand=5)
    for timestamp, delta in {"2027-03-25T06:01Z": 2, "2027-03-25T05:59Z": 4}.items():
        clock.set_time(timestamp)
        await adjust_stock(client, item, delta)
    for as_of_date, expected_qty in {"2027-03-24": 5, "2027-03-25": 11}.items():
        totals = await get_report_totals(client, "inventory-valuation", to=as_of_date)
        assert totals["qty"] == expected_qty
    assert await list_differences(database) == []
