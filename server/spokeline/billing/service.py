"""Invoice rules, and the invoices that fulfilment and import create."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from spokeline.activity.service import Activity, record_activities
from spokeline.billing.invoice_writes import insert_invoices
from spokeline.billing.numbering import allocate_invoice_number
from spokeline.billing.schemas import OpeningInvoiceCreate
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.money import ZERO
from spokeline.core.rows import RowValues
from spokeline.models.billing import InvoiceStatus


def derive_status(amount: Decimal, paid_amount: Decimal) -> InvoiceStatus:
    """Return the status of an invoice that is neither a draft nor void."""
    if paid_amount >= amount:
        return "paid"
    return "partially_paid" if paid_amount else "issued"


def check_invoice_dates(issue_date: date, due_date: date, today: date) -> None:
    """Raise FieldError unless an invoice with these dates can be issued on `today`."""
    field_messages = {}
    if issue_date > today:
        field_messages["issueDate"] = "The issue date must be today or earlier."
    if due_date < issue_date:
        field_messages["dueDate"] = "The due date cannot be before the issue date."
    if field_messages:
        raise FieldError(field_messages)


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
    await insert_invoices(transaction, [row])
    summary = f"Invoice {number} issued for order {order.number}"
    activity = Activity(
        "record_created", summary, "invoice", invoice_id, order.dealer_id, order.total
    )
    await record_activities(transaction, [activity])
    return invoice_id


async def create_opening_invoices(
    transaction: Transaction, invoices: Sequence[OpeningInvoiceCreate]
) -> list[UUID]:
    """Create issued invoices that have no lines and stay outside the number sequence."""
    today = transaction.today
    rows: list[RowValues] = []
    for invoice in invoices:
        check_invoice_dates(invoice.issue_date, invoice.due_date, today)
        values = {"subtotal": invoice.amount, "paid_amount": ZERO, "status": "issued"}
        rows.append(vars(invoice) | values | {"id": generate_id()})
    await insert_invoices(transaction, rows)
    return [row["id"] for row in rows]
