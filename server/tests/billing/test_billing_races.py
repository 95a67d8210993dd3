import pytest

from tests.support.billing import (
    get_invoice,
    post_dealer_payment,
    post_issue,
    post_payment,
    post_reversal,
    post_void,
)
from tests.support.factories import create_invoice
from tests.support.races import run_concurrently
from tests.support.responses import list_values, read_json


@pytest.fixture
async def invoice(client, dealer):
    return await create_invoice(client, dealer, "500.00")


def get_outcomes(responses):
    """Return the status code of each success and the problem code of each failure."""
    return [
        response.status_code if response.is_success else response.json()["code"]
        for response in responses
    ]


async def test_two_payments_that_exceed_the_balance_record_one(client, database, invoice):
    responses = await run_concurrently(
        database, post_payment(client, invoice, "300"), post_payment(client, invoice, "300")
    )
    assert get_outcomes(responses) == [201, "overpayment"]
    assert (await get_invoice(client, invoice))["paidAmount"] == "300.00"


async def test_two_payments_within_the_balance_are_both_counted(client, database, invoice):
    await run_concurrently(
        database, post_payment(client, invoice, "200"), post_payment(client, invoice, "300")
    )
    assert (await get_invoice(client, invoice))["status"] == "paid"


async def test_void_during_a_payment_is_refused(client, database, invoice):
    responses = await run_concurrently(
        database, post_payment(client, invoice, "300"), post_void(client, invoice)
    )
    assert get_outcomes(responses) == [201, "invoice_has_payments"]


async def test_payment_during_a_void_is_refused(client, database, invoice):
    responses = await run_concurrently(
        database, post_void(client, invoice), post_payment(client, invoice, "300")
    )
    assert get_outcomes(responses) == [200, "invoice_void"]


async def test_invoice_payment_during_a_dealer_payment_sees_the_new_balance(
    client, database, dealer, invoice
):
    responses = await run_concurrently(
        database, post_dealer_payment(client, dealer, "300"), post_payment(client, invoice, "300")
    )
    assert get_outcomes(responses) == [201, "overpayment"]


async def test_dealer_payment_during_an_invoice_payment_moves_to_the_next_invoice(
    client, database, dealer, invoice
):
    await create_invoice(client, dealer, "500.00", dueDate="2027-04-24")
    responses = await run_concurrently(
        database, post_payment(client, invoice, "300"), post_dealer_payment(client, dealer, "300")
    )
    assert get_outcomes(responses) == [201, 201]
    balances = await list_values(client, "/invoices", "balance", sort="dueDate")
    assert balances == ["0.00", "400.00"]


async def test_two_reversals_of_one_receipt_reverse_it_once(client, database, dealer, invoice):
    await create_invoice(client, dealer, "500.00")
    receipt = read_json(await post_dealer_payment(client, dealer, "700"), 201)
    responses = await run_concurrently(
        database, *(post_reversal(client, payment) for payment in receipt["payments"])
    )
    assert get_outcomes(responses) == [200, "payment_already_reversed"]
    assert await list_values(client, "/invoices", "paidAmount") == ["0.00", "0.00"]


async def test_one_idempotency_key_sent_twice_records_one_payment(client, database, invoice):
    headers = {"Idempotency-Key": "payment-1"}
    first_response, second_response = await run_concurrently(
        database, *(post_payment(client, invoice, "200", headers=headers) for _ in range(2))
    )
    assert read_json(first_response, 201) == read_json(second_response, 201)
    assert await list_values(client, "/payments", "amount") == ["200.00"]


async def test_concurrent_issues_take_consecutive_numbers(client, database, dealer):
    first_draft = await create_invoice(client, dealer, status="draft")
    second_draft = await create_invoice(client, dealer, status="draft")
    responses = await run_concurrently(
        database, *(post_issue(client, draft) for draft in (first_draft, first_draft, second_draft))
    )
    assert get_outcomes(responses) == [200, "invoice_not_draft", 200]
    assert await list_values(client, "/invoices", "number") == ["INV-000002", "INV-000001"]
