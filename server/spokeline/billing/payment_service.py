"""Payment writes. An invoice's row lock guards its payments and its paid amount."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from spokeline.activity.service import Activity, record_activities
from spokeline.billing.allocation import (
    SELECT_PAYABLE_INVOICES,
    Allocation,
    allocate_amount,
    check_payment_date,
    fetch_payable_invoices,
)
from spokeline.billing.invoice_writes import update_invoices
from spokeline.billing.payment_schemas import DealerPaymentCreate, PaymentCreate
from spokeline.billing.service import derive_status
from spokeline.core.database import Transaction
from spokeline.core.errors import RuleError
from spokeline.core.ids import generate_id
from spokeline.core.rows import RowValues
from spokeline.core.writes import insert_rows, lock_row, lock_rows, match_ids
from spokeline.models.activity import ActivityKind
from spokeline.models.billing import Invoice, Payment

_SHARED_FIELDS = {"method", "reference", "paid_on"}


def _describe_allocation(allocation: Allocation) -> Activity:
    invoice, amount = allocation
    kind: ActivityKind = "payment_recorded" if amount > 0 else "payment_reversed"
    verb = "recorded" if amount > 0 else "reversed"
    summary = f"Payment {verb} for {invoice.display_number}"
    return Activity(kind, summary, "invoice", invoice.id, invoice.dealer_id, amount)


async def _insert_receipt(
    transaction: Transaction, parts: Sequence[tuple[Allocation, RowValues]]
) -> UUID:
    """Insert a payment for each allocation and its other columns, and return their receipt id."""
    receipt_id = generate_id()
    payments, invoice_edits = [], []
    for (invoice, amount), values in parts:
        payments.append(
            values
            | {
                "id": generate_id(),
                "receipt_id": receipt_id,
                "invoice_id": invoice.id,
                "invoice_number": invoice.display_number,
                "invoice_issue_date": invoice.issue_date,
                "invoice_due_date": invoice.due_date,
                "dealer_id": invoice.dealer_id,
                "amount": amount,
                "admin_id": transaction.admin_id,
            }
        )
        paid_amount = invoice.paid_amount + amount
        status = derive_status(invoice.amount, paid_amount)
        invoice_edits.append((invoice, {"paid_amount": paid_amount, "status": status}))
    await insert_rows(transaction, Payment, payments)
    await update_invoices(transaction, invoice_edits)
    activities = [_describe_allocation(allocation) for allocation, _ in parts]
    await record_activities(transaction, activities)
    return receipt_id


async def _insert_payment(
    transaction: Transaction, allocations: Sequence[Allocation], payment: PaymentCreate
) -> UUID:
    values = payment.model_dump(by_alias=False, include=_SHARED_FIELDS)
    return await _insert_receipt(transaction, [(allocation, values) for allocation in allocations])


async def record_invoice_payment(
    transaction: Transaction, invoice_id: UUID, payment: PaymentCreate
) -> UUID:
    """Return the receipt id."""
    invoice = await lock_row(transaction, Invoice, SELECT_PAYABLE_INVOICES, invoice_id)
    if invoice.status == "draft":
        raise RuleError("invoice_not_issued", "Issue this invoice before recording a payment.")
    if invoice.status == "void":
        raise RuleError("invoice_void", "A void invoice accepts no payments.")
    check_payment_date([invoice], payment.paid_on, transaction.today)
    return await _insert_payment(transaction, allocate_amount([invoice], payment.amount), payment)


async def record_dealer_payment(
    transaction: Transaction, dealer_id: UUID, payment: DealerPaymentCreate
) -> UUID:
    """Return the receipt id that the payment's parts share."""
    invoices = await fetch_payable_invoices(transaction, dealer_id, payment, lock=True)
    return await _insert_payment(transaction, allocate_amount(invoices, payment.amount), payment)


async def reverse_payment(transaction: Transaction, payment_id: UUID, reason: str) -> UUID:
    """Reverse every part of the payment's receipt, and return the reversals' own receipt id."""
    payment = await transaction.fetch_row(select(Payment).where(Payment.id == payment_id))
    if payment.reversed_payment_id:
        raise RuleError("payment_is_reversal", "A reversal cannot be reversed.")
    originals = await transaction.fetch_rows(
        select(Payment).where(Payment.receipt_id == payment.receipt_id).order_by(Payment.id)
    )
    statement = SELECT_PAYABLE_INVOICES.where(
        match_ids(Invoice.id, [original.invoice_id for original in originals])
    )
    invoices = {row.id: row for row in await lock_rows(transaction, Invoice, statement)}
    # Read after the lock, so that a concurrent reversal is visible.
    if await transaction.fetch_optional_row(
        select(Payment.id).where(Payment.reversed_payment_id == payment_id)
    ):
        raise RuleError("payment_already_reversed", "This payment has already been reversed.")

    values = {name: getattr(payment, name) for name in _SHARED_FIELDS} | {"reversal_reason": reason}
    parts = [
        (
            Allocation(invoices[original.invoice_id], -original.amount),
            values | {"reversed_payment_id": original.id},
        )
        for original in originals
    ]
    return await _insert_receipt(transaction, parts)
