import pytest

from tests.support.billing import get_invoice, post_payment, post_reversal, post_void
from tests.support.factories import create_dealer, create_invoice, record_payment, update_record
from tests.support.responses import (
    get_csv_rows,
    get_field_errors,
    get_json,
    list_items,
    list_values,
    read_json,
)


@pytest.fixture
async def invoice(client, dealer):
    return await create_invoice(client, dealer, "500.00", issueDate="2027-03-01")


async def test_status_follows_the_paid_amount(client, invoice):
    assert (await record_payment(client, invoice, "200.00"))["status"] == "partially_paid"
    assert (await record_payment(client, invoice, "300.00"))["status"] == "paid"


async def test_overpayment_is_refused_and_names_the_balance(client, invoice):
    await record_payment(client, invoice, "200.00")
    response = await post_payment(client, invoice, "400.00")
    assert get_field_errors(response) == {"amount": "This is more than the balance."}
    assert (await get_invoice(client, invoice))["paidAmount"] == "200.00"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "0"),
        ("amount", "-5"),
        ("amount", "1.005"),
        ("method", "card"),
        ("paidOn", "2027-02-28"),
        ("paidOn", "2027-03-25"),
    ],
)
async def test_invalid_payment_is_a_field_error(client, invoice, field, value):
    response = await post_payment(client, invoice, **{"amount": "1"} | {field: value})
    assert list(get_field_errors(response)) == [field]


async def test_draft_accepts_no_payment(client, dealer):
    draft = await create_invoice(client, dealer, status="draft")
    assert read_json(await post_payment(client, draft, "1"), 422)["code"] == "invoice_not_issued"


async def test_void_invoice_accepts_no_payment(client, invoice):
    await post_void(client, invoice)
    assert read_json(await post_payment(client, invoice, "1"), 422)["code"] == "invoice_void"


async def test_suspended_dealer_can_pay(client, dealer, invoice):
    await update_record(client, "/dealers", dealer, status="suspended")
    assert (await record_payment(client, invoice, "500.00"))["status"] == "paid"


async def test_retry_after_a_lost_response_records_one_payment(client, invoice):
    headers = {"Idempotency-Key": "payment-1"}
    await post_payment(client, invoice, "200.00", headers=headers)
    assert (await post_payment(client, invoice, "200.00", headers=headers)).status_code == 201
    stored_invoice = await get_invoice(client, invoice)
    assert (len(stored_invoice["payments"]), stored_invoice["balance"]) == (1, "300.00")


async def test_payment_appears_on_the_dealer_timeline(client, dealer, invoice):
    await record_payment(client, invoice, "200.00")
    [event] = await list_items(client, "/activity", dealerId=dealer["id"], kind="payment_recorded")
    assert event["summary"] == "Payment recorded for INV-000001"
    assert event["amount"] == "200.00"


async def test_reversal_is_a_negative_payment_on_the_original_date(client, invoice):
    [payment] = (await record_payment(client, invoice, "500", paidOn="2027-03-10"))["payments"]
    [reversal] = read_json(await post_reversal(client, payment))["payments"]
    assert (reversal["amount"], reversal["paidOn"]) == ("-500.00", "2027-03-10")
    assert (await get_json(client, f"/payments/{payment['id']}"))["reversed"] is True
    assert (await get_invoice(client, invoice))["status"] == "issued"


async def test_reversal_cannot_be_reversed(client, invoice):
    [payment] = (await record_payment(client, invoice, "200.00"))["payments"]
    [reversal] = read_json(await post_reversal(client, payment))["payments"]
    assert read_json(await post_reversal(client, reversal), 422)["code"] == "payment_is_reversal"


@pytest.mark.parametrize(
    ("parameters", "expected_amounts"),
    [
        ({}, ["2.00", "1.00"]),
        ({"q": "trx-88"}, ["1.00"]),
        ({"q": "inv-000002"}, ["2.00"]),
        ({"q": "river"}, ["2.00"]),
        ({"method": "cash"}, ["2.00"]),
        ({"from": "2027-03-11"}, ["2.00"]),
        ({"to": "2027-03-10"}, ["1.00"]),
    ],
)
async def test_filter_selects_matching_payments(client, invoice, parameters, expected_amounts):
    other_invoice = await create_invoice(client, await create_dealer(client, name="River Velo"))
    await record_payment(client, other_invoice, "2", method="cash")
    await record_payment(client, invoice, "1", reference="TRX-88213", paidOn="2027-03-10")
    assert await list_values(client, "/payments", "amount", **parameters) == expected_amounts


async def test_export_guards_text_but_not_negative_amounts(client, invoice):
    [payment] = (await record_payment(client, invoice, "200", reference="=1+1"))["payments"]
    await post_reversal(client, payment)
    rows = await get_csv_rows(client, "/payments")
    assert [(row["amount"], row["reference"]) for row in rows] == [
        ("-200.00", "'=1+1"),
        ("200.00", "'=1+1"),
    ]
