from datetime import date

import pytest

from spokeline.billing.schemas import OpeningInvoiceCreate
from spokeline.billing.service import check_invoice_dates, create_opening_invoices
from spokeline.core.errors import FieldError
from tests.support.factories import (
    create_inventory_item,
    create_invoice,
    create_order,
    create_product,
    create_sale,
    fulfil_order,
    record_payment,
)
from tests.support.responses import get_json, list_values


@pytest.fixture
async def opening_invoice(client, database, dealer):
    invoice = OpeningInvoiceCreate(
        dealer_id=dealer["id"],
        external_number="OLD-77",
        issue_date=date(2026, 11, 1),
        due_date=date(2026, 12, 1),
        amount="120.00",
    )
    async with database.begin() as transaction:
        [invoice_id] = await create_opening_invoices(transaction, [invoice])
    return await get_json(client, f"/invoices/{invoice_id}")


async def test_order_invoice_shows_the_order_number_and_lines(client, dealer):
    product = await create_product(client, name="Aero Helmet M")
    await create_inventory_item(client, dealer, product)
    order = await fulfil_order(client, await create_order(client, dealer, [product], qty=2))
    invoice = await get_json(client, f"/invoices/{order['invoiceId']}")
    [line] = invoice["lines"]
    assert invoice["orderNumber"] == order["number"]
    assert (line["description"], line["qty"], line["lineTotal"]) == ("Aero Helmet M", 2, "236.00")


async def test_order_invoice_is_due_a_payment_term_after_fulfilment(client, dealer):
    order = await create_sale(client, dealer, "10.00", fulfilledOn="2027-03-03")
    invoice = await get_json(client, f"/invoices/{order['invoiceId']}")
    assert (invoice["issueDate"], invoice["dueDate"]) == ("2027-03-03", "2027-04-02")


async def test_zero_total_order_invoice_is_paid_at_once(client, dealer):
    await create_sale(client, dealer, "0.00")
    assert await list_values(client, "/invoices", "status") == ["paid"]


async def test_opening_invoice_is_outside_the_number_sequence(client, dealer, opening_invoice):
    assert (opening_invoice["number"], opening_invoice["externalNumber"]) == (None, "OLD-77")
    assert (await create_invoice(client, dealer))["number"] == "INV-000001"


async def test_search_matches_an_external_number(client, opening_invoice):
    assert await list_values(client, "/invoices", "id", q="old-7") == [opening_invoice["id"]]


async def test_opening_invoice_payment_carries_the_external_number(client, opening_invoice):
    invoice = await record_payment(client, opening_invoice, "120.00")
    assert invoice["payments"][0]["invoiceNumber"] == "OLD-77"


def test_future_issue_date_and_earlier_due_date_are_both_reported():
    with pytest.raises(FieldError) as error:
        check_invoice_dates(date(2027, 3, 25), date(2027, 3, 24), today=date(2027, 3, 24))
    assert list(error.value.field_messages) == ["issueDate", "dueDate"]
