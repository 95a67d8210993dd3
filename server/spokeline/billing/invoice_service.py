"""What an administrator does to an invoice: create, edit, issue and void."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select

from spokeline.activity.service import Activity, describe_change, diff_fields, record_activities
from spokeline.billing.invoice_writes import insert_invoices, update_invoices
from spokeline.billing.numbering import allocate_invoice_number
from spokeline.billing.schemas import InvoiceCreate, InvoiceUpdate
from spokeline.billing.service import check_invoice_dates, derive_status
from spokeline.core.database import Transaction
from spokeline.core.errors import RuleError
from spokeline.core.ids import generate_id
from spokeline.core.money import ZERO, Totals, calculate_totals
from spokeline.core.rows import RowValues
from spokeline.core.writes import check_updated_at, insert_rows, lock_row
from spokeline.dealers.service import lock_referenced_dealer
from spokeline.models.billing import Invoice, InvoiceLine
from spokeline.models.dealers import Dealer

_SELECT_STORED_INVOICES = select(Invoice)


async def _lock_draft(
    transaction: Transaction, invoice_id: UUID, expected_updated_at: datetime | None, verb: str
) -> Row[Any]:
    invoice = await lock_row(transaction, Invoice, _SELECT_STORED_INVOICES, invoice_id)
    check_updated_at(invoice, expected_updated_at)
    if invoice.status != "draft":
        raise RuleError("invoice_not_draft", f"Only a draft invoice can be {verb}.")
    return invoice


async def _build_issued_values(
    transaction: Transaction, invoice: InvoiceCreate | Row[Any], amount: Decimal
) -> RowValues:
    check_invoice_dates(invoice.issue_date, invoice.due_date, transaction.today)
    number = await allocate_invoice_number(transaction)
    return {"number": number, "status": derive_status(amount, ZERO)}


async def _insert_lines(
    transaction: Transaction, invoice_id: UUID, invoice: InvoiceCreate, totals: Totals
) -> None:
    rows = [
        vars(line)
        | {"id": generate_id(), "invoice_id": invoice_id, "position": index, "line_total": total}
        for index, (line, total) in enumerate(zip(invoice.lines, totals.line_totals, strict=True))
    ]
    await insert_rows(transaction, InvoiceLine, rows)


def _describe_lines(lines: Sequence[Any]) -> str:
    return "; ".join(
        f"{line.qty} × {line.description} at {line.unit_price} + {line.tax_rate_pct}% tax"
        for line in lines
    )


async def create_invoice(transaction: Transaction, invoice: InvoiceCreate) -> UUID:
    await lock_referenced_dealer(transaction, invoice.dealer_id)
    totals = calculate_totals(invoice.lines)
    invoice_id = generate_id()
    row = invoice.model_dump(by_alias=False, exclude={"lines"}) | {
        "id": invoice_id,
        "subtotal": totals.subtotal,
        "amount": totals.total,
        "paid_amount": ZERO,
    }
    summary = "Draft invoice created"
    if invoice.status == "issued":
        row |= await _build_issued_values(transaction, invoice, totals.total)
        summary = f"Invoice {row['number']} issued"
    await insert_invoices(transaction, [row])
    await _insert_lines(transaction, invoice_id, invoice, totals)
    activity = Activity(
        "record_created", summary, "invoice", invoice_id, invoice.dealer_id, totals.total
    )
    await record_activities(transaction, [activity])
    return invoice_id


async def update_invoice(transaction: Transaction, invoice_id: UUID, edit: InvoiceUpdate) -> None:
    """Replace a draft's fields and lines, and issue it if `edit.status` is "issued"."""
    dealer = await lock_referenced_dealer(transaction, edit.dealer_id)
    stored = await _lock_draft(transaction, invoice_id, edit.updated_at, "edited")
    totals = calculate_totals(edit.lines)
    values = {"issue_date": edit.issue_date, "due_date": edit.due_date, "amount": totals.total}
    changes = diff_fields(stored, values)
    if dealer.id != stored.dealer_id:
        statement = select(Dealer.name).where(Dealer.id == stored.dealer_id)
        previous_dealer = await transaction.fetch_row(statement)
        changes.append(describe_change("dealer", previous_dealer.name, dealer.name))

    deleted_lines = await transaction.fetch_rows(
        delete(InvoiceLine).where(InvoiceLine.invoice_id == invoice_id).returning(InvoiceLine)
    )
    old_lines = _describe_lines(sorted(deleted_lines, key=lambda line: line.position))
    if old_lines != (new_lines := _describe_lines(edit.lines)):
        changes.append(describe_change("lines", old_lines, new_lines))
    await _insert_lines(transaction, invoice_id, edit, totals)
    row = values | {"dealer_id": dealer.id, "subtotal": totals.subtotal}
    await update_invoices(transaction, [(stored, row)])
    if changes:
        summary = "Draft invoice updated"
        activity = Activity(
            "record_updated", summary, "invoice", invoice_id, dealer.id, totals.total, changes
        )
        await record_activities(transaction, [activity])
    if edit.status == "issued":
        await issue_invoice(transaction, invoice_id)


async def _change_status(
    transaction: Transaction, invoice: Row[Any], values: RowValues, summary: str
) -> None:
    await update_invoices(transaction, [(invoice, values)])
    changes = diff_fields(invoice, values)
    activity = Activity(
        "status_changed", summary, "invoice", invoice.id, invoice.dealer_id, invoice.amount, changes
    )
    await record_activities(transaction, [activity])


async def issue_invoice(
    transaction: Transaction, invoice_id: UUID, expected_updated_at: datetime | None = None
) -> None:
    invoice = await _lock_draft(transaction, invoice_id, expected_updated_at, "issued")
    values = await _build_issued_values(transaction, invoice, invoice.amount)
    await _change_status(transaction, invoice, values, f"Invoice {values['number']} issued")


async def void_invoice(transaction: Transaction, invoice_id: UUID, reason: str) -> None:
    invoice = await lock_row(transaction, Invoice, _SELECT_STORED_INVOICES, invoice_id)
    if invoice.status == "void":
        raise RuleError("invoice_void", "This invoice is already void.")
    if invoice.paid_amount:
        raise RuleError(
            "invoice_has_payments", "Reverse this invoice's payments before voiding it."
        )
    number = invoice.number or invoice.external_number
    summary = f"Invoice {number} voided" if number else "Draft invoice voided"
    await _change_status(transaction, invoice, {"status": "void", "void_reason": reason}, summary)
