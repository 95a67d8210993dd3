from datetime import date, timedelta

import pytest

from tests.support.billing import CURRENT_DATE, post_void
from tests.support.factories import create_dealer, create_invoice, record_payment
from tests.support.responses import get_csv_rows, get_json, list_items, list_values


def create_invoice_due_on(client, dealer, due_date, amount="500.00", **overrides):
    dates = {"issueDate": "2026-01-01", "dueDate": due_date}
    return create_invoice(client, dealer, amount, **dates | overrides)


async def get_summary(client, **parameters):
    return (await get_json(client, "/invoices", **parameters))["summary"]


async def test_summary_ages_balances_by_due_date(client, clock, dealer):
    clock.set_time("2027-03-31T18:00Z")
    amounts = {"2027-04-10": "100", "2027-03-01": "200", "2027-02-28": "300", "2026-10-31": "400"}
    for due_date, amount in amounts.items():
        await create_invoice_due_on(client, dealer, due_date, amount)
    assert await get_summary(client) == {
        "outstandingTotal": "1000.00",
        "notDue": "100.00",
        "overdue1To30": "200.00",
        "overdue31To60": "300.00",
        "overdue61To90": "0.00",
        "overdueOver90": "400.00",
        "overdueOver30": "700.00",
        "overdueCount": 3,
    }


@pytest.mark.parametrize(
    ("days_overdue", "expected_bucket"),
    [
        (0, "notDue"),
        (1, "overdue1To30"),
        (60, "overdue31To60"),
        (61, "overdue61To90"),
        (90, "overdue61To90"),
        (91, "overdueOver90"),
    ],
)
async def test_invoice_on_a_boundary_day_is_in_the_expected_bucket(
    client, dealer, days_overdue, expected_bucket
):
    due_date = date.fromisoformat(CURRENT_DATE) - timedelta(days=days_overdue)
    invoice = await create_invoice_due_on(client, dealer, due_date.isoformat())
    assert invoice["daysOverdue"] == days_overdue
    assert (await get_summary(client))[expected_bucket] == "500.00"


async def test_summary_counts_only_unpaid_balances_of_the_filtered_dealer(client, dealer):
    await record_payment(client, await create_invoice(client, dealer), "200.00")
    await create_invoice(client, dealer, status="draft")
    await post_void(client, await create_invoice(client, dealer))
    await create_invoice(client, await create_dealer(client))
    summary = await get_summary(client, dealerId=dealer["id"], status="draft")
    assert summary["outstandingTotal"] == "300.00"


async def test_invoice_becomes_overdue_at_midnight_in_the_business_time_zone(client, clock, dealer):
    await create_invoice(client, dealer)
    clock.set_time("2027-03-25T05:59Z")
    assert await list_values(client, "/invoices", "overdue") == [False]
    clock.set_time("2027-03-25T06:00Z")
    assert await list_values(client, "/invoices", "overdue") == [True]


@pytest.mark.parametrize(
    ("parameters", "expected_statuses"),
    [
        ({"status": ["issued", "partially_paid"]}, {"issued", "partially_paid"}),
        ({"status": ["draft", "paid"]}, {"draft", "paid"}),
        ({"status": "draft"}, {"draft"}),
        ({"overdue": True}, {"issued"}),
        ({"overdue": False}, {"draft", "paid", "partially_paid"}),
        ({"from": CURRENT_DATE}, {"partially_paid"}),
        ({"to": "2026-01-01"}, {"draft", "issued", "paid"}),
    ],
)
async def test_filter_selects_matching_invoices(client, dealer, parameters, expected_statuses):
    await create_invoice_due_on(client, dealer, "2027-01-01")
    await create_invoice_due_on(client, dealer, "2027-01-01", status="draft")
    await record_payment(client, await create_invoice_due_on(client, dealer, "2027-01-01"), "500")
    await record_payment(client, await create_invoice(client, dealer), "1")
    assert set(await list_values(client, "/invoices", "status", **parameters)) == expected_statuses


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [("quebec", ["INV-000002"]), ("v-000001", ["INV-000001"]), ("%", [])],
)
async def test_search_matches_number_or_dealer(client, dealer, query, expected_numbers):
    await create_invoice(client, dealer)
    await create_invoice(client, await create_dealer(client, name="Québec Vélo"))
    assert await list_values(client, "/invoices", "number", q=query) == expected_numbers


async def test_due_date_sort_pages_from_the_oldest_debt(client, dealer):
    for due_date in ("2027-02-01", "2027-03-01", "2027-01-01"):
        await create_invoice_due_on(client, dealer, due_date)
    first_page = await get_json(client, "/invoices", sort="dueDate", limit=2)
    last_page = await get_json(client, "/invoices", sort="dueDate", cursor=first_page["nextCursor"])
    due_dates = [item["dueDate"] for item in first_page["items"] + last_page["items"]]
    assert due_dates == ["2027-01-01", "2027-02-01", "2027-03-01"]
    assert last_page["summary"] is None


async def test_export_has_the_rows_of_the_list_in_order(client, dealer):
    await record_payment(client, await create_invoice(client, dealer, "1234.50"), "34.00")
    await create_invoice_due_on(client, dealer, "2027-01-01")
    fields = ("number", "dealerName", "issueDate", "amount", "balance")
    rows, items = await get_csv_rows(client, "/invoices"), await list_items(client, "/invoices")
    assert [row["balance"] for row in rows] == ["1200.50", "500.00"]
    assert [[row[field] for field in fields] for row in rows] == [
        [item[field] for field in fields] for item in items
    ]
