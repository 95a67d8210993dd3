from decimal import Decimal

import pytest

from tests.support.factories import (
    create_dealer,
    create_inventory_item,
    create_order,
    create_product,
    create_sale,
    fulfil_order,
)
from tests.support.responses import get_csv_rows, get_field_errors, get_json, list_all_items

REPORT_TYPES = [
    "sales-by-dealer",
    "sales-by-product",
    "inventory-valuation",
    "outstanding-receivables",
]
DEALER_SALES_PATH = "/reports/sales-by-dealer"


@pytest.fixture
async def network(client):
    """Each report has three rows, two of them with equal figures."""
    for name, amount, target in [("b", "10", "0"), ("Ä", "30", "50"), ("C", "10", "40")]:
        dealer = await create_dealer(client, name=name, salesTargetMonthly=target)
        product = await create_product(client, name=name, unitPrice=amount)
        await create_inventory_item(client, dealer, product)
        await fulfil_order(client, await create_order(client, dealer, [product]))


@pytest.mark.usefixtures("network")
@pytest.mark.parametrize("report_type", REPORT_TYPES)
async def test_every_figure_sorts_across_pages(client, report_type):
    path = f"/reports/{report_type}"
    rows = await list_all_items(client, path)
    id_field, _, _, *figure_fields = rows[0]
    for field in figure_fields:
        expected_rows = sorted(rows, key=lambda row: (Decimal(row[field] or 0), row[id_field]))
        assert await list_all_items(client, path, sort=field, limit=2) == expected_rows
        assert await list_all_items(client, path, sort=f"-{field}", limit=2) == expected_rows[::-1]


@pytest.mark.usefixtures("network")
@pytest.mark.parametrize("sort", ["name", "dealerName"])
async def test_names_sort_without_regard_to_case_or_accents(client, sort):
    rows = await list_all_items(client, DEALER_SALES_PATH, sort=sort, limit=1)
    assert [row["dealerName"] for row in rows] == ["Ä", "b", "C"]


@pytest.mark.usefixtures("network")
@pytest.mark.parametrize("report_type", REPORT_TYPES)
async def test_csv_has_the_rows_order_and_totals_of_the_report(client, report_type):
    path = f"/reports/{report_type}"
    report = await get_json(client, path, sort="-name")
    *csv_rows, csv_totals = await get_csv_rows(client, path, sort="-name", limit=1)
    assert csv_rows == [
        {field: "" if row[field] is None else str(row[field]) for field in csv_totals}
        for row in report["items"]
    ]
    expected_totals = {field: str(value) for field, value in report["totals"].items()}
    assert expected_totals.items() <= csv_totals.items()


@pytest.mark.usefixtures("network")
async def test_later_page_has_the_totals_of_all_rows_and_no_chart(client):
    cursor = (await get_json(client, DEALER_SALES_PATH, limit=2))["nextCursor"]
    page = await get_json(client, DEALER_SALES_PATH, cursor=cursor)
    assert (len(page["items"]), page["rowCount"], page["chart"]) == (1, 3, None)
    assert page["totals"]["subtotal"] == "50.00"


async def test_chart_has_the_five_largest_rows_whatever_the_sort(client):
    for amount in ("3", "1", "6", "2", "5", "4"):
        await create_sale(client, await create_dealer(client, name=f"Dealer {amount}"), amount)
    chart = (await get_json(client, DEALER_SALES_PATH, sort="salesTotal", limit=1))["chart"]
    expected_entries = [(f"Dealer {amount}", f"{amount}.00") for amount in range(6, 1, -1)]
    assert [(entry["name"], entry["value"]) for entry in chart] == expected_entries


@pytest.mark.parametrize("report_type", REPORT_TYPES)
async def test_empty_report_has_zero_totals(client, report_type):
    report = await get_json(client, f"/reports/{report_type}")
    assert (report["items"], report["chart"], report["rowCount"]) == ([], [], 0)
    assert set(report["totals"].values()) <= {0, "0.00"}


async def test_export_guards_a_formula(client):
    await create_dealer(client, name="=1+1")
    rows = await get_csv_rows(client, DEALER_SALES_PATH)
    assert [row["dealerName"] for row in rows] == ["'=1+1", "Total"]


async def test_export_keeps_umlauts(client):
    for name in ("Zed", "Köln Räder"):
        await create_dealer(client, name=name)
    rows = await get_csv_rows(client, DEALER_SALES_PATH, sort="name")
    assert [row["dealerName"] for row in rows] == ["Köln Räder", "Zed", "Total"]


async def test_range_of_366_days_is_accepted(client):
    response = await client.get(f"{DEALER_SALES_PATH}?from=2026-01-01&to=2027-01-01")
    assert response.status_code == 200


@pytest.mark.parametrize("report_type", REPORT_TYPES)
@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ("from=2026-01-01&to=2027-01-02", "to"),
        ("from=2027-01-02&to=2027-01-01", "to"),
        ("from=0001-01-01", "from"),
        ("sort=searchText", "sort"),
        ("cursor=abc", "cursor"),
    ],
)
async def test_invalid_parameter_is_a_field_error(client, report_type, query, expected_field):
    response = await client.get(f"/reports/{report_type}?{query}")
    assert list(get_field_errors(response)) == [expected_field]
