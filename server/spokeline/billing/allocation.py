"""Splits a payment over invoices. The preview and the write share these rules."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from operator import attrgetter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Select, any_, func, select

from spokeline.billing.payment_schemas import (
    AllocationPreview,
    AllocationRequest,
    AllocationResponse,
)
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.money import ZERO
from spokeline.core.writes import lock_rows, match_ids
from spokeline.metrics.balances import INVOICE_BALANCE, IS_UNPAID
from spokeline.models.billing import Invoice
from spokeline.models.dealers import Dealer

_SETTLEMENT_ORDER = ("due_date", "issue_date", "id")
# Most payments settle fewer invoices than this, and a large dealer has thousands unpaid.
OLDEST_INVOICE_COUNT = 25

# The rows that an Allocation holds.
SELECT_PAYABLE_INVOICES = select(
    Invoice.id,
    func.coalesce(Invoice.number, Invoice.external_number).label("display_number"),
    Invoice.dealer_id,
    Invoice.issue_date,
    Invoice.due_date,
    Invoice.amount,
    Invoice.paid_amount,
    Invoice.status,
    INVOICE_BALANCE.label("balance"),
)


class Allocation(NamedTuple):
    invoice: Row[Any]
    amount: Decimal


def check_payment_date(invoices: Sequence[Row[Any]], paid_on: date, today: date) -> None:
    if paid_on > today:
        raise FieldError({"paidOn": "The payment date must be today or earlier."})
    for invoice in invoices:
        if paid_on < invoice.issue_date:
            message = f"The payment date cannot be before {invoice.display_number} was issued."
            raise FieldError({"paidOn": message})


def _sum_balances(invoices: Sequence[Row[Any]]) -> Decimal:
    return sum((invoice.balance for invoice in invoices), ZERO)


def allocate_amount(invoices: Sequence[Row[Any]], amount: Decimal) -> list[Allocation]:
    """Settle `invoices` by oldest due date until `amount` is used up."""
    if amount > _sum_balances(invoices):
        # The app shows the balance beside the field, in the user's number format.
        raise FieldError({"amount": "This is more than the balance."}, code="overpayment")
    allocations = []
    for invoice in sorted(invoices, key=attrgetter(*_SETTLEMENT_ORDER)):
        if not amount:
            break
        allocations.append(Allocation(invoice, min(amount, invoice.balance)))
        amount -= allocations[-1].amount
    return allocations


async def _lock_covering_invoices(
    transaction: Transaction, statement: Select[Any], amount: Decimal
) -> Sequence[Row[Any]]:
    """Lock the oldest invoices of `statement` if they cover `amount`, or else all of them."""
    oldest_ids = (
        statement.with_only_columns(Invoice.id)
        .order_by(*_SETTLEMENT_ORDER)
        .limit(OLDEST_INVOICE_COUNT)
        .correlate(None)
    )
    is_oldest = Invoice.id == any_(func.array(oldest_ids.scalar_subquery()))
    async with transaction.open_savepoint() as savepoint:
        invoices = await lock_rows(transaction, Invoice, statement.where(is_oldest))
        if _sum_balances(invoices) >= amount:
            return invoices
        # Releases the locks, so that all invoices can be locked in id order.
        await savepoint.rollback()
    return await lock_rows(transaction, Invoice, statement)


async def fetch_payable_invoices(
    transaction: Transaction, dealer_id: UUID, request: AllocationRequest, *, lock: bool
) -> Sequence[Row[Any]]:
    """Return the unpaid invoices of `dealer_id` that `request` may cover.

    With `lock`, the result can leave out invoices that `request.amount` does not reach.
    """
    await transaction.fetch_row(select(Dealer.id).where(Dealer.id == dealer_id))
    selected_ids = set(request.invoice_ids or ())
    statement = SELECT_PAYABLE_INVOICES.where(
        IS_UNPAID,
        Invoice.dealer_id == dealer_id,
        match_ids(Invoice.id, selected_ids)
        if selected_ids
        else Invoice.issue_date <= request.paid_on,
    )
    if not lock:
        invoices = await transaction.fetch_rows(statement)
    elif selected_ids or request.amount is None:
        invoices = await lock_rows(transaction, Invoice, statement)
    else:
        invoices = await _lock_covering_invoices(transaction, statement, request.amount)
    if len(invoices) < len(selected_ids):
        raise FieldError({"invoiceIds": "Choose only this dealer's unpaid invoices."})
    check_payment_date(invoices, request.paid_on, transaction.today)
    return invoices


async def preview_allocation(
    transaction: Transaction, dealer_id: UUID, request: AllocationRequest
) -> AllocationPreview:
    invoices = await fetch_payable_invoices(transaction, dealer_id, request, lock=False)
    balance = _sum_balances(invoices)
    payment_amount = request.amount or balance
    allocations = [
        AllocationResponse(
            invoice_id=invoice.id,
            invoice_number=invoice.display_number,
            due_date=invoice.due_date,
            balance=invoice.balance,
            amount=amount,
            remaining_balance=invoice.balance - amount,
        )
        for invoice, amount in allocate_amount(invoices, payment_amount)
    ]
    return AllocationPreview(
        allocations=allocations, balance=balance, remaining_balance=balance - payment_amount
    )
