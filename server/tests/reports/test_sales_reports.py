from uuid import uuid4

import pytest

from tests.support.factories import (
    create_dealer,
    create_inventory_item,
    create_order,
    create_product,
    create_sale,
    fulfil_order,
    update_record,
)
from tests.support.reports import get_report_totals
from tests.support.responses import get_csv_rows, get_json, list_items, list_values

SALES_REPORTS = ["sales-by-dealer", "sales-by-product"]


@pytest.mark.parametrize("report_type", SALES_REPORTS)
async def test_totals_are_sums_of_rounded_lines(client, dealer, report_type):
    products = [await create_product(client, unitPrice="0.10", taxRatePct="5") for _ in range(3)]
    for product in products:
        await create_inventory_item(client, dealer, product)
    order = await fulfil_order(client, await create_order(client, dealer, products))
    invoice = await get_json(client, f"/invoices/{order['invoiceId']}")
    assert order["total"] == invoice["amount"] == "0.33"
    expected_totals = {"subtotal": "0.30", "taxTotal": "0.03", "salesTotal": "0.33"}
    csv_totals = (await get_csv_rows(client, f"/reports/{report_type}"))[-1]
    assert expected_totals.items() <= (await get_report_totals(client, report_type)).items()
    assert expected_totals.items() <= csv_totals.items()


@pytest.mark.parametrize("report_type", SALES_REPORTS)
async def test_range_includes_both_ends_by_fulfilment_date(client, dealer, report_type):
    for day, amount in {10: "1", 11: "2", 12: "4", 13: "8"}.items():
        await create_sale(client, dealer, amount, fulfilledOn=f"2027-03-{day}")
    period = {"from": "2027-03-11", "to": "2027-03-12"}
    assert (await get_report_totals(client, report_type, **period))["salesTotal"] == "6.00"


@pytest.mark.parametrize("report_type", SALES_REPORTS)
async def test_dealer_filter_counts_only_its_fulfilled_orders(client, dealer, report_type):
    await create_sale(client, dealer, "5.00")
    await create_order(client, dealer, [await create_product(client)])
    await create_sale(client, await create_dealer(client), "7.00")
    report = await get_json(client, f"/reports/{report_type}", dealerId=dealer["id"])
    assert (report["rowCount"], report["totals"]["salesTotal"]) == (1, "5.00")


async def test_only_suspended_dealers_without_sales_are_omitted(client, dealer):
    await create_sale(client, dealer, "5.00")
    await update_record(client, "/dealers", dealer, status="suspended")
    await create_dealer(client)
    await create_dealer(client, status="suspended")
    assert await list_values(client, "/reports/sales-by-dealer", "salesTotal") == ["5.00", "0.00"]


async def test_performance_equals_the_row_of_the_report(client):
    dealer = await create_dealer(client, salesTargetMonthly="300")
    for amount in ("100.00", "100.01"):
        await create_sale(client, dealer, amount)
    expected_figures = {
        "salesTotal": "200.01",
        "orderCount": 2,
        "avgOrderValue": "100.01",
        "attainmentPct": "66.67",
    }
    performance = await get_json(client, f"/dealers/{dealer['id']}/performance")
    [row] = await list_items(client, "/reports/sales-by-dealer")
    assert expected_figures.items() <= performance.items()
    assert expected_figures.items() <= row.items()
    assert performance["salesTargetMonthly"] == "300.00"


async def test_performance_without_sales_or_target_has_no_attainment(client, dealer):
    performance = await get_json(client, f"/dealers/{dealer['id']}/performance")
    assert (performance["avgOrderValue"], performance["attainmentPct"]) == ("0.00", None)


@pytest.mark.parametrize("route", ["performance", "statement", "statement?format=csv"])
async def test_unknown_dealer_is_not_found(client, route):
    assert (await client.get(f"/dealers/{uuid4()}/{route}")).status_code == 404
