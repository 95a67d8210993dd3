"""Invoice writes."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from spokeline.activity.service import Activity, record_activities
from spokeline.billing.numbering import allocate_invoice_number
from spokeline.core.database import Transaction
from spokeline.core.ids import generate_id
from spokeline.core.money import ZERO
from spokeline.core.writes import insert_rows
from spokeline.models.billing import Invoice, InvoiceStatus


def derive_status(amount: Decimal, paid_amount: Decimal) -> InvoiceStatus:
    """Return the status of an invoice that is neither a draft nor void."""
    if paid_amount >= amount:
        return "paid"
    return "partially_paid" if paid_amount else "issued"


async def issue_order_invoice(transaction: Transaction, order: Row[Any], issue_date: date) -> UUID:
    """Issue the invoice of the locked `order` row, and return its id."""
    invoice_id = generate_id()
    number = await allocate_invoice_number(transaction)
    row = {
        "id": invoice_id,
        "number": number,
        "dealer_id": order.dealer_id,
        "order_id": order.id,
        "issue_date": issue_date,
        "due_date": issue_date + timedelta(days=transaction.settings.payment_term_days),
        "subtotal": order.subtotal,
        "amount": order.total,
        "paid_amount": ZERO,
        "status": derive_status(order.total, ZERO),
    }
    await insert_rows(transaction, Invoice, [row])
    summary = f"Invoice {number} issued for order {order.number}"
    activity = Activity(
        "record_created", summary, "invoice", invoice_id, order.dealer_id, order.total
    )
    await record_activities(transaction, [activity])
    return invoice_id
