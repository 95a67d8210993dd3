import base64

import pytest

from spokeline.core.money import MAX_AMOUNT
from tests.bad_input.document import OPERATIONS
from tests.support.auth import build_bearer_header
from tests.support.billing import CURRENT_DATE
from tests.support.factories import create_invoice, create_sale
from tests.support.reports import get_report_totals
from tests.support.responses import get_field_errors, get_json

# These formats have a fixed length. A file's limit is in core/test_middleware.py.
BOUNDING_KEYWORDS = {"enum", "format", "contentMediaType"}
LIMIT_KEYWORDS_BY_TYPE = {
    "string": {"maxLength"},
    "array": {"maxItems"},
    "integer": {"minimum", "maximum"},
    "number": {"minimum", "maximum"},
    "object": {"properties"},
    "boolean": set(),
}


def has_limit(schema):
    return (
        schema.keys() & BOUNDING_KEYWORDS or schema.keys() >= LIMIT_KEYWORDS_BY_TYPE[schema["type"]]
    )


def test_every_input_in_the_document_states_its_limit():
    unlimited_inputs = [
        f"{operation.id}: {request_input.name}"
        for operation in OPERATIONS
        for request_input in operation.inputs
        if not has_limit(request_input.schema)
    ]

    assert unlimited_inputs == []


async def test_amount_longer_than_its_stated_limit_is_a_field_error(client):
    line = {"qty": 1, "unitPrice": "1." + "0" * 1000, "taxRatePct": "0"}

    response = await client.post("/invoices/preview", json={"lines": [line]})

    assert list(get_field_errors(response)) == ["lines.0.unitPrice"]


async def test_lines_whose_sum_overflows_the_total_column_are_a_field_error(client):
    line = {"qty": 1, "unitPrice": str(MAX_AMOUNT), "taxRatePct": "0"}

    response = await client.post("/invoices/preview", json={"lines": [line, line]})

    assert list(get_field_errors(response)) == ["lines"]


async def test_sums_of_the_largest_amounts_do_not_overflow(client, dealer):
    for _ in range(2):
        await create_sale(client, dealer, str(MAX_AMOUNT))
    await create_invoice(client, dealer, str(MAX_AMOUNT))

    dashboard = await get_json(client, "/dashboard")
    statement = await get_json(client, f"/dealers/{dealer['id']}/statement")
    receivables = await get_report_totals(client, "outstanding-receivables")
    sales = [
        await get_report_totals(
            client, f"sales-by-{group}", **{"from": "2027-01-01", "to": to_date}
        )
        for group in ("dealer", "product")
        for to_date in (CURRENT_DATE, "2027-12-31")
    ]

    sales_totals = {dashboard["monthSales"], *(totals["salesTotal"] for totals in sales)}
    assert sales_totals == {str(2 * MAX_AMOUNT)}
    balances = {
        dashboard["unpaidInvoiceTotal"],
        statement["closingBalance"],
        receivables["balance"],
    }
    assert balances == {str(3 * MAX_AMOUNT)}


async def test_date_nested_to_the_parser_limit_is_a_field_error(client, dealer):
    # The limit depends on the stack depth, and validation runs on a deeper stack than parsing.
    for depth in range(850, 1000, 2):
        response = await client.post(
            f"/dealers/{dealer['id']}/payments/preview",
            content=f'{{"amount": "1", "paidOn": {"[" * depth}{"]" * depth}}}',
            headers={"Content-Type": "application/json"},
        )

        assert response.status_code == 422


@pytest.mark.parametrize("header", [b"[" * 5000, b'{"alg": []}', b'{"alg": "HS256", "kid": 1}'])
async def test_token_with_a_malformed_header_is_refused(anonymous_client, header):
    token = f"{base64.urlsafe_b64encode(header).decode().rstrip('=')}.e30.AAAA"

    response = await anonymous_client.get("/me", headers=build_bearer_header(token))

    assert response.status_code == 403
