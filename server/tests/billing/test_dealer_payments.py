from uuid import uuid4

import pytest

from spokeline.billing import allocation
from tests.support.billing import build_payment_body, post_dealer_payment, post_reversal
from tests.support.factories import create_dealer, create_invoice
from tests.support.responses import get_field_errors, list_items, list_values, read_json


@pytest.fixture
async def invoices(client, dealer):
    """INV-000001 to INV-000003, each of 100.00. The second is due first."""
    dates = [("03-01", "04-10"), ("03-05", "03-20"), ("03-20", "04-20")]
    return [
        await create_invoice(
            client, dealer, "100", issueDate=f"2027-{issue_date}", dueDate=f"2027-{due_date}"
        )
        for issue_date, due_date in dates
    ]


def summarize_allocations(items):
    return [(item["invoiceNumber"], item["amount"]) for item in items]


async def test_payment_settles_the_oldest_due_date_first(client, dealer, invoices):
    receipt = read_json(await post_dealer_payment(client, dealer, "150"), 201)
    assert summarize_allocations(receipt["payments"]) == [
        ("INV-000002", "100.00"),
        ("INV-000001", "50.00"),
    ]


@pytest.mark.parametrize(
    ("amount", "expected_allocations"),
    [
        ("100", [("INV-000002", "100.00")]),
        ("101", [("INV-000002", "100.00"), ("INV-000001", "1.00")]),
    ],
)
async def test_allocation_is_the_same_within_and_beyond_the_invoices_locked_first(
    client, dealer, invoices, monkeypatch, amount, expected_allocations
):
    monkeypatch.setattr(allocation, "OLDEST_INVOICE_COUNT", 1)
    receipt = read_json(await post_dealer_payment(client, dealer, amount), 201)
    assert summarize_allocations(receipt["payments"]) == expected_allocations


async def test_payment_over_two_invoices_has_one_receipt(client, dealer, invoices):
    receipt = read_json(await post_dealer_payment(client, dealer, "150"), 201)
    assert {
        (payment["receiptId"], payment["receiptPartCount"], payment["receiptAmount"])
        for payment in receipt["payments"]
    } == {(receipt["receiptId"], 2, "150.00")}


async def test_preview_returns_the_allocation(client, dealer, invoices):
    path = f"/dealers/{dealer['id']}/payments/preview"
    preview = read_json(await client.post(path, json=build_payment_body("130")))
    assert summarize_allocations(preview["allocations"]) == [
        ("INV-000002", "100.00"),
        ("INV-000001", "30.00"),
    ]
    assert [item["remainingBalance"] for item in preview["allocations"]] == ["0.00", "70.00"]
    assert preview["remainingBalance"] == "170.00"


async def test_preview_writes_nothing(client, dealer, invoices):
    path = f"/dealers/{dealer['id']}/payments/preview"
    read_json(await client.post(path, json=build_payment_body("130")))
    assert await list_items(client, "/payments") == []


async def test_preview_without_an_amount_allocates_the_whole_balance(client, dealer, invoices):
    path = f"/dealers/{dealer['id']}/payments/preview"
    body = {"paidOn": "2027-03-20", "invoiceIds": [invoices[0]["id"], invoices[2]["id"]]}
    preview = read_json(await client.post(path, json=body))
    assert (preview["balance"], preview["remainingBalance"]) == ("200.00", "0.00")


async def test_payment_without_an_amount_is_a_field_error(client, dealer, invoices):
    body = {"paidOn": "2027-03-20", "method": "cash"}
    response = await client.post(f"/dealers/{dealer['id']}/payments", json=body)
    assert list(get_field_errors(response)) == ["amount"]


async def test_selected_invoices_are_the_only_ones_paid(client, dealer, invoices):
    response = await post_dealer_payment(client, dealer, "100", invoiceIds=[invoices[2]["id"]])
    assert summarize_allocations(read_json(response, 201)["payments"]) == [("INV-000003", "100.00")]


async def test_invoices_issued_after_the_payment_date_are_excluded(client, dealer, invoices):
    response = await post_dealer_payment(client, dealer, "200.01", paidOn="2027-03-10")
    assert get_field_errors(response) == {"amount": "This is more than the balance."}


async def test_selected_invoice_issued_after_the_payment_date_is_refused(client, dealer, invoices):
    fields = {"paidOn": "2027-03-10", "invoiceIds": [invoices[2]["id"]]}
    response = await post_dealer_payment(client, dealer, "1", **fields)
    assert list(get_field_errors(response)) == ["paidOn"]


async def test_invoice_of_another_dealer_is_a_field_error(client, invoices):
    other_dealer = await create_dealer(client)
    response = await post_dealer_payment(client, other_dealer, "1", invoiceIds=[invoices[0]["id"]])
    assert list(get_field_errors(response)) == ["invoiceIds"]


async def test_unknown_dealer_is_not_found(client):
    assert (await post_dealer_payment(client, {"id": uuid4()}, "1")).status_code == 404


async def test_reversing_one_part_reverses_the_whole_receipt(client, dealer, invoices):
    receipt = read_json(await post_dealer_payment(client, dealer, "150"), 201)
    reversals = read_json(await post_reversal(client, receipt["payments"][1]))["payments"]
    assert summarize_allocations(reversals) == [("INV-000002", "-100.00"), ("INV-000001", "-50.00")]
    assert await list_values(client, "/invoices", "balance") == ["100.00"] * 3
