import pytest

from tests.support.billing import reverse_payment, void_invoice
from tests.support.factories import create_dealer, create_invoice, record_payment
from tests.support.reports import get_report_totals
from tests.support.responses import list_values


async def get_balance(client, as_of_date):
    return (await get_report_totals(client, "outstanding-receivables", to=as_of_date))["balance"]


async def test_balances_are_aged_by_days_past_due(client, clock, dealer):
    clock.set_time("2027-06-01T18:00Z")
    amounts = {"2027-04-10": "100", "2027-03-01": "200", "2027-02-28": "300", "2026-10-31": "400"}
    for due_date, amount in amounts.items():
        await create_invoice(client, dealer, amount, issueDate="2025-01-01", dueDate=due_date)
    assert await get_report_totals(client, "outstanding-receivables", to="2027-03-31") == {
        "notDue": "100.00",
        "overdue1To30": "200.00",
        "overdue31To60": "300.00",
        "overdue61To90": "0.00",
        "overdueOver90": "400.00",
        "balance": "1000.00",
    }


async def test_corrected_payment_restates_its_original_date(client, clock, dealer):
    invoice = await create_invoice(client, dealer, "5000.00")
    clock.set_time("2027-03-30T18:00Z")
    [payment] = (await record_payment(client, invoice, "5000.00"))["payments"]
    clock.set_time("2027-04-02T18:00Z")
    await reverse_payment(client, payment)
    await record_payment(client, invoice, "500.00", paidOn="2027-03-30")
    assert await get_balance(client, "2027-03-31") == "4500.00"


@pytest.mark.parametrize(
    ("day", "expected_balance"),
    [(23, "0.00"), (24, "500.00"), (25, "300.00"), (26, "300.00"), (27, "0.00")],
)
async def test_settled_invoice_has_its_past_balances(client, clock, dealer, day, expected_balance):
    invoice = await create_invoice(client, dealer, "500.00")
    for timestamp, amount in {"2027-03-25T06:00Z": "200", "2027-03-27T06:00Z": "300"}.items():
        clock.set_time(timestamp)
        await record_payment(client, invoice, amount)
    assert await get_balance(client, f"2027-03-{day}") == expected_balance


async def test_draft_and_void_invoices_count_on_no_date(client, clock, dealer):
    await create_invoice(client, dealer, status="draft")
    invoice = await create_invoice(client, dealer)
    clock.advance_time(days=1)
    [payment] = (await record_payment(client, invoice, "100.00"))["payments"]
    await reverse_payment(client, payment)
    await void_invoice(client, invoice)
    assert [await get_balance(client, f"2027-03-{day}") for day in (24, 25)] == ["0.00", "0.00"]


async def test_dealer_filter_omits_other_dealers(client, dealer):
    await create_invoice(client, dealer, "5.00")
    await create_invoice(client, await create_dealer(client), "7.00")
    path = "/reports/outstanding-receivables"
    assert await list_values(client, path, "balance", dealerId=dealer["id"]) == ["5.00"]
