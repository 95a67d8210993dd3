import re

import pytest

from spokeline.auth.reset_mail import send_reset_mails
from tests.support import factories
from tests.support.auth import ADMIN_EMAIL, post_forgot
from tests.support.notifications import create_notification
from tests.support.responses import get_csv_rows, get_field_errors, get_json, list_values

SQL_TEXT = "x'); DROP TABLE dealers; -- %s %(id)s :name $1 \\ {0}"
FORMULA = '=HYPERLINK("a","b"),@c'
SEARCHED_LISTS = [
    *("/dealers", "/brands", "/products", "/inventory", "/customers"),
    *("/orders", "/invoices", "/payments", "/notifications"),
]
EXPORTS = [
    *("/dealers", "/products", "/inventory", "/customers", "/orders", "/invoices", "/payments"),
    *("/reports/sales-by-dealer", "/reports/sales-by-product", "/reports/inventory-valuation"),
    "/reports/outstanding-receivables",
]


async def create_named_records(client, name):
    """Create one record for each list, with `name` in every free-text field. Return the dealer."""
    dealer = await factories.create_dealer(client, name=name, city=name, region=name)
    brand = await factories.create_brand(client, name=name)
    product = await factories.create_product(
        client, name=name, sku=name, category=name, brandId=brand["id"]
    )
    await factories.create_inventory_item(client, dealer, product)
    customer = await factories.create_customer(client, dealer, name=name, city=name)
    order = await factories.create_order(client, dealer, [product], customerId=customer["id"])
    sale = await factories.fulfil_order(client, order)
    await factories.record_payment(client, {"id": sale["invoiceId"]}, "1.00", reference=name)
    await create_notification(client, title=name[:80], body=name)
    return dealer


async def count_matches(client, query):
    counts = [len(await list_values(client, path, "id", q=query)) for path in SEARCHED_LISTS]
    return set(counts)


async def test_sql_in_text_is_stored_and_searched_verbatim(client):
    await create_named_records(client, SQL_TEXT)

    assert await list_values(client, "/dealers", "name", region=SQL_TEXT) == [SQL_TEXT]
    assert await count_matches(client, SQL_TEXT) == {1}


@pytest.mark.parametrize("query", ["%", "___", "a_c", "a%c", "a％c", "a＿c", "\\", "a\\bc"])
async def test_like_metacharacters_match_only_themselves(client, query):
    await create_named_records(client, "abc")

    assert await count_matches(client, query) == {0}
    assert not any((await get_json(client, "/search", q=query)).values())


async def test_every_export_neutralizes_a_formula(client):
    dealer = await create_named_records(client, FORMULA)

    for path in [*EXPORTS, f"/dealers/{dealer['id']}/statement"]:
        cells = [cell for row in await get_csv_rows(client, path) for cell in row.values()]
        assert {cell for cell in cells if "HYPERLINK" in cell} == {f"'{FORMULA}"}, path


async def test_export_file_names_hold_no_free_text(client):
    dealer = await create_named_records(client, '../é"; a=b')

    for path in [*EXPORTS, f"/dealers/{dealer['id']}/statement"]:
        response = await client.get(path, params={"format": "csv", "dealerId": dealer["id"]})
        disposition = response.headers["Content-Disposition"]
        assert re.fullmatch(r'attachment; filename="[A-Za-z0-9-]+\.csv"', disposition)


async def test_reset_mail_goes_to_the_stored_address_only(app, client, anonymous_client, database):
    await client.put("/me", json={"name": "Ada <other@example.com>"})
    await post_forgot(anonymous_client, ADMIN_EMAIL.upper())
    await send_reset_mails(database, app.state.mailer)

    [message] = app.state.mailer.messages
    assert message.get_all("To") == [ADMIN_EMAIL]
    assert "other@example.com" not in message.as_string()


@pytest.mark.parametrize(
    "email",
    [
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
        "Ada <a@example.com>",
        # An RFC 2047 encoded word, which the email package decodes in a header.
        "=?utf-8?q?b=40example=2Eorg=2C_a?=@example.com",
    ],
)
async def test_email_with_header_syntax_is_a_field_error(client, email):
    response = await client.post("/dealers", json=factories.build_dealer_body(email=email))

    assert list(get_field_errors(response)) == ["email"]
