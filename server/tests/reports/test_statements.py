import pytest

from tests.support.billing import reverse_payment, void_invoice
from tests.support.factories import create_dealer, create_invoice, record_payment
from tests.support.responses import get_csv_rows, get_json, list_all_items

PERIOD = {"from": "2027-03-10", "to": "2027-03-20"}
EXPECTED_ENTRIES = [
    ("2027-03-10", "invoice", "70.00", "470.00"),
    ("2027-03-10", "payment", "-50.00", "420.00"),
    ("2027-03-10", "reversal", "50.00", "470.00"),
    ("2027-03-20", "payment", "-30.00", "440.00"),
]


@pytest.fixture
async def statement_path(client, dealer):
    invoice = await create_invoice(client, dealer, "500.00", issueDate="2027-03-01")
    paid_invoice = await record_payment(client, invoice, "50.00", paidOn="2027-03-10")
    await reverse_payment(client, paid_invoice["payments"][0])
    for day, amount in {"09": "100.00", "20": "30.00", "21": "1.00"}.items():
        await record_payment(client, invoice, amount, paidOn=f"2027-03-{day}")
    await create_invoice(client, dealer, "70.00", issueDate="2027-03-10")
    return f"/dealers/{dealer['id']}/statement"


def summarize_entries(entries):
    return [(entry["date"], entry["type"], entry["amount"], entry["balance"]) for entry in entries]


@pytest.mark.parametrize("limit", [1, 50])
async def test_running_balance_continues_across_pages(client, statement_path, limit):
    entries = await list_all_items(client, statement_path, limit=limit, **PERIOD)
    assert summarize_entries(entries) == EXPECTED_ENTRIES


async def test_balances_cover_the_range_whatever_the_page(client, statement_path):
    statement = await get_json(client, statement_path, limit=1, **PERIOD)
    assert (statement["openingBalance"], statement["closingBalance"]) == ("400.00", "440.00")


async def test_csv_has_the_entries_between_two_balance_rows(client, statement_path):
    assert summarize_entries(await get_csv_rows(client, statement_path, **PERIOD)) == [
        ("2027-03-10", "opening_balance", "", "400.00"),
        *EXPECTED_ENTRIES,
        ("2027-03-20", "closing_balance", "", "440.00"),
    ]


async def test_drafts_void_invoices_and_other_dealers_are_omitted(client, dealer):
    await create_invoice(client, dealer, status="draft")
    await record_payment(client, await create_invoice(client, await create_dealer(client)), "1.00")
    invoice = await record_payment(client, await create_invoice(client, dealer), "100.00")
    await reverse_payment(client, invoice["payments"][0])
    await void_invoice(client, invoice)
    statement = await get_json(client, f"/dealers/{dealer['id']}/statement")
    assert (statement["items"], statement["closingBalance"]) == ([], "0.00")
