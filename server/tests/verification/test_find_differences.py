import pytest
from sqlalchemy import text

from spokeline.verification.service import find_differences
from tests.support.billing import reverse_payment, void_invoice
from tests.support.factories import (
    create_inventory_item,
    create_invoice,
    create_order,
    create_product,
    fulfil_order,
    record_payment,
)
from tests.support.notifications import create_notification

SALE_MOVEMENT = "WHERE reason = 'sale'"
ORDER_INVOICE = "WHERE number = 'INV-000001'"
PAID_INVOICE = "WHERE number = 'INV-000002'"
UNPAID_INVOICE = "WHERE number = 'INV-000003'"

EXPECTED_MESSAGES = {
    "UPDATE inventory_items SET qty_on_hand = 9": "qty_on_hand is 9, its movements sum to 3",
    f"UPDATE stock_movements SET qty_after = 4 {SALE_MOVEMENT}": "do not form a chain",
    f"DELETE FROM stock_movements {SALE_MOVEMENT}": "qty is 2, sale movements removed 0",
    "UPDATE orders SET status = 'confirmed', fulfilled_on = NULL": "qty is 0, sale movements",
    "UPDATE order_lines SET tax_rate_pct = 0": "line_total is 236.00, expected 200.00",
    "UPDATE invoice_lines SET tax_rate_pct = 10": "line_total is 500.00, expected 550.00",
    "UPDATE orders SET total = 237, tax_total = 37": "237.00, its lines sum to 200.00 and 236.00",
    f"UPDATE invoices SET amount = 1 {ORDER_INVOICE}": "'INV-000001' with amount '1.00'",
    f"DELETE FROM invoices {ORDER_INVOICE}": "its invoice is NULL",
    f"UPDATE invoices SET amount = 501 {UNPAID_INVOICE}": "501.00, its lines sum to 500.00",
    f"UPDATE invoices SET paid_amount = 1 {PAID_INVOICE}": "1.00, its payments sum to 200.00",
    f"UPDATE invoices SET status = 'paid' {PAID_INVOICE}": "status is paid with 200.00 of 500.00",
    f"UPDATE invoices SET status = 'void' {PAID_INVOICE}": "status is void with 200.00 of 500.00",
    "UPDATE payments SET invoice_number = 'INV-9'": "contradicts invoice",
    "UPDATE payments SET invoice_issue_date = '2020-01-01'": "contradicts invoice",
    "UPDATE payments SET invoice_due_date = '2020-01-01'": "contradicts invoice",
    "UPDATE payments SET paid_on = '2020-01-01'": "contradicts invoice",
    "UPDATE payments SET paid_on = paid_on + 1 WHERE amount < 0": "does not match payment",
    f"UPDATE invoices SET number = NULL {UNPAID_INVOICE}": "numbers: 2 is followed by 4",
    "UPDATE number_counters SET last_value = 5": "numbers: 4 is followed by 6",
    "DELETE FROM notification_recipients": "recipient_count is 1, it has 0 recipients",
    "UPDATE dealer_month_sales SET order_count = 2": "dealer_month_sales: the row is",
    "UPDATE product_month_sales SET month = '2027-01-01'": "product_month_sales: the row is NULL",
    "UPDATE product_day_sales SET subtotal_cents = 1": "product_day_sales: the row is",
    "UPDATE day_sales SET sales_total = 1": "day_sales: the row is",
    "UPDATE dealer_balances SET unpaid_balance = 1": "dealer_balances: the row is",
    "DELETE FROM due_date_balances": "due_date_balances: the row is NULL",
    "UPDATE stock_movements SET previous_moved_at = NULL": "previous_moved_at contradicts item",
    "UPDATE stock_movements SET dealer_id = product_id": "previous_moved_at contradicts item",
    "UPDATE inventory_items SET moved_at = NULL": "moved_at is NULL, its newest movement has",
}


@pytest.fixture
async def network(client, dealer):
    product = await create_product(client)
    await create_inventory_item(client, dealer, product, qtyOnHand=5)
    await fulfil_order(client, await create_order(client, dealer, [product], qty=2))
    invoice = await record_payment(client, await create_invoice(client, dealer), "500.00")
    await reverse_payment(client, invoice["payments"][0])
    await record_payment(client, invoice, "200.00")
    await create_invoice(client, dealer)
    await void_invoice(client, await create_invoice(client, dealer))
    await create_invoice(client, dealer, status="draft")
    await create_notification(client)


async def test_empty_database_has_no_difference(database):
    async with database.engine.connect() as connection:
        assert await find_differences(connection) == []


@pytest.mark.usefixtures("network")
async def test_data_written_through_the_api_has_no_difference(database):
    async with database.engine.connect() as connection:
        assert await find_differences(connection) == []


@pytest.mark.usefixtures("network")
@pytest.mark.parametrize(("statement", "expected_message"), EXPECTED_MESSAGES.items())
async def test_injected_difference_is_reported(database, statement, expected_message):
    async with database.engine.connect() as connection:
        await connection.execute(text(statement))
        assert expected_message in "\n".join(await find_differences(connection))
