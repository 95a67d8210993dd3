import pytest

from tests.support.billing import get_invoice, post_issue, post_reversal, post_void
from tests.support.factories import create_dealer, create_invoice, record_payment, update_record
from tests.support.responses import get_field_errors, list_items, read_json


def build_line(unit_price, tax_rate_pct="0", **overrides):
    line = {"description": "Fee", "qty": 1, "unitPrice": unit_price, "taxRatePct": tax_rate_pct}
    return line | overrides


async def test_half_cent_rounds_up(client, dealer):
    invoice = await create_invoice(client, dealer, lines=[build_line("1091.50", "15")])
    assert (invoice["amount"], invoice["taxTotal"]) == ("1255.23", "163.73")


async def test_amount_is_the_sum_of_rounded_lines(client, dealer):
    invoice = await create_invoice(client, dealer, lines=[build_line("0.10", "5")] * 3)
    assert (invoice["subtotal"], invoice["amount"]) == ("0.30", "0.33")


async def test_preview_returns_totals(client):
    body = {"lines": [{"qty": 2, "unitPrice": "100", "taxRatePct": "18"}]}
    assert read_json(await client.post("/invoices/preview", json=body)) == {
        "lineTotals": ["236.00"],
        "subtotal": "200.00",
        "taxTotal": "36.00",
        "total": "236.00",
    }


async def test_preview_writes_nothing(client):
    read_json(await client.post("/invoices/preview", json={"lines": [build_line("100")]}))
    assert await list_items(client, "/invoices") == []


async def test_voided_draft_leaves_no_gap_in_numbers(client, dealer):
    draft_a = await create_invoice(client, dealer, status="draft")
    draft_b = await create_invoice(client, dealer, status="draft")
    invoice_b = read_json(await post_issue(client, draft_b))
    invoice_a = read_json(await post_void(client, draft_a))
    invoice_c = await create_invoice(client, dealer)
    numbers = [invoice["number"] for invoice in (invoice_a, invoice_b, invoice_c)]
    assert numbers == [None, "INV-000001", "INV-000002"]


async def test_zero_amount_invoice_is_paid_on_issue(client, dealer):
    assert (await create_invoice(client, dealer, "0.00"))["status"] == "paid"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"issueDate": "2027-03-25", "dueDate": "2027-04-01"}, "issueDate"),
        ({"dueDate": "2027-03-23"}, "dueDate"),
        ({"dealerId": "00000000-0000-7000-8000-000000000000"}, "dealerId"),
        ({"status": "paid"}, "status"),
        ({"lines": []}, "lines"),
        ({"lines": [build_line("1"), build_line("1", qty=0)]}, "lines.1.qty"),
        ({"lines": [build_line("9999999999.99", qty=2)]}, "lines"),
    ],
)
async def test_invalid_invoice_is_a_field_error(client, dealer, overrides, expected_field):
    body = {
        "dealerId": dealer["id"],
        "issueDate": "2027-03-24",
        "dueDate": "2027-03-24",
        "status": "issued",
        "lines": [build_line("1")],
    }
    response = await client.post("/invoices", json=body | overrides)
    assert list(get_field_errors(response)) == [expected_field]
    assert await list_items(client, "/invoices") == []


async def test_draft_dated_in_the_future_cannot_be_issued(client, dealer):
    dates = {"issueDate": "2027-04-01", "dueDate": "2027-05-01"}
    draft = await create_invoice(client, dealer, status="draft", **dates)
    assert list(get_field_errors(await post_issue(client, draft))) == ["issueDate"]


async def test_editing_a_draft_replaces_its_lines(client, dealer):
    draft = await create_invoice(client, dealer, status="draft")
    lines = [build_line("20", description="Stand"), build_line("5", description="Freight")]
    invoice = await update_record(client, "/invoices", draft, lines=lines)
    assert [line["description"] for line in invoice["lines"]] == ["Stand", "Freight"]
    assert invoice["amount"] == "25.00"


async def test_editing_a_draft_records_the_dealers_by_name(client, dealer):
    draft = await create_invoice(client, dealer, status="draft")
    other_dealer = await create_dealer(client, name="River Velo")
    await update_record(client, "/invoices", draft, dealerId=other_dealer["id"])
    [event] = await list_items(client, "/activity", kind="record_updated")
    assert event["fieldChanges"] == [
        {"field": "dealer", "oldValue": dealer["name"], "newValue": "River Velo"}
    ]


async def test_saving_a_draft_as_issued_assigns_its_number(client, dealer):
    draft = await create_invoice(client, dealer, status="draft")
    invoice = await update_record(client, "/invoices", draft, status="issued")
    assert (invoice["status"], invoice["number"]) == ("issued", "INV-000001")


@pytest.fixture
async def stale_draft(client, dealer):
    draft = await create_invoice(client, dealer, status="draft")
    await update_record(client, "/invoices", draft, dueDate="2027-04-01")
    return draft


async def test_stale_edit_conflicts(client, stale_draft):
    response = await client.put(f"/invoices/{stale_draft['id']}", json=stale_draft)
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_stale_issue_conflicts(client, stale_draft):
    response = await post_issue(client, stale_draft, updatedAt=stale_draft["updatedAt"])
    assert read_json(response, 409)["code"] == "edit_conflict"


async def test_issued_invoice_cannot_be_edited(client, dealer):
    invoice = await create_invoice(client, dealer)
    response = await client.put(f"/invoices/{invoice['id']}", json=invoice)
    assert read_json(response, 422)["code"] == "invoice_not_draft"


async def test_void_invoice_keeps_its_reason_and_has_no_balance(client, dealer):
    invoice = read_json(await post_void(client, await create_invoice(client, dealer)))
    assert (invoice["voidReason"], invoice["balance"]) == ("Raised twice", "0.00")


async def test_void_is_refused_until_payments_are_reversed(client, dealer):
    invoice = await record_payment(client, await create_invoice(client, dealer), "200.00")
    assert read_json(await post_void(client, invoice), 422)["code"] == "invoice_has_payments"
    await post_reversal(client, invoice["payments"][0])
    await post_void(client, invoice)
    assert (await get_invoice(client, invoice))["status"] == "void"


async def test_second_void_is_refused(client, dealer):
    invoice = read_json(await post_void(client, await create_invoice(client, dealer)))
    assert read_json(await post_void(client, invoice), 422)["code"] == "invoice_void"
