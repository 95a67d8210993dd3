"""A dealer's statement: invoices and payments in date order, with a running balance."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Text,
    Uuid,
    case,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)

from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.pagination import PageParameters, SortOrder, decode_cursor, fetch_page_rows
from spokeline.core.rows import convert_row, convert_rows
from spokeline.models.billing import Invoice, Payment
from spokeline.models.dealers import Dealer
from spokeline.reports.periods import Period
from spokeline.reports.schemas import DealerStatement, StatementEntry

_EXPORT_COLUMNS = ("date", "type", "invoice_number", "method", "reference", "amount", "balance")

# The order of one day's entries. Invoices precede payments, so no balance is negative.
_OPENING_RANK, _INVOICE_RANK, _PAYMENT_RANK, _CLOSING_RANK = range(4)

_IS_POSTED = Invoice.status.not_in(["draft", "void"])


def _calculate_balance(dealer_id: UUID, as_of_date: date) -> ColumnElement[Decimal]:
    invoiced_total = select(func.coalesce(func.sum(Invoice.amount), 0)).where(
        Invoice.dealer_id == dealer_id, Invoice.issue_date <= as_of_date, _IS_POSTED
    )
    # The payments of a void invoice need no filter: each has a reversal of the same date.
    paid_total = select(func.coalesce(func.sum(Payment.amount), 0)).where(
        Payment.dealer_id == dealer_id, Payment.paid_on <= as_of_date
    )
    return invoiced_total.scalar_subquery() - paid_total.scalar_subquery()


def _calculate_opening_balance(dealer_id: UUID, period: Period) -> ColumnElement[Decimal]:
    return _calculate_balance(dealer_id, period.from_date - timedelta(days=1))


def _select_entries(dealer_id: UUID, period: Period) -> list[Select[Any]]:
    invoices = select(
        Invoice.issue_date.label("date"),
        literal(_INVOICE_RANK).label("rank"),
        Invoice.id,
        literal("invoice").label("type"),
        Invoice.id.label("invoice_id"),
        func.coalesce(Invoice.number, Invoice.external_number).label("invoice_number"),
        cast(null(), Text).label("method"),
        cast(null(), Text).label("reference"),
        Invoice.amount,
    ).where(Invoice.issue_date.between(period.from_date, period.to_date))
    payments = (
        select(
            Payment.paid_on,
            literal(_PAYMENT_RANK),
            Payment.id,
            case((Payment.amount < 0, "reversal"), else_="payment"),
            Payment.invoice_id,
            Payment.invoice_number,
            Payment.method,
            Payment.reference,
            -Payment.amount,
        )
        .join(Invoice, Invoice.id == Payment.invoice_id)
        .where(
            Payment.dealer_id == dealer_id,
            Payment.paid_on.between(period.from_date, period.to_date),
        )
    )
    return [
        entries.where(Invoice.dealer_id == dealer_id, _IS_POSTED)
        for entries in (invoices, payments)
    ]


def _select_balance_entry(day: date, rank: int, entry_type: str) -> Select[Any]:
    """Return an entry without an amount, which only shows the balance at its position."""
    no_id, no_text = cast(null(), Uuid), cast(null(), Text)
    key = (literal(day), literal(rank), no_id)
    return select(*key, literal(entry_type), no_id, no_text, no_text, no_text, null())


def _get_sort_order(entries: Subquery) -> SortOrder:
    return SortOrder([entries.c.date, entries.c.rank, entries.c.id])


def _add_running_balance(
    entry_statements: list[Select[Any]], opening_balance: ColumnElement[Decimal]
) -> Subquery:
    entries = union_all(*entry_statements).subquery()
    sort_columns = _get_sort_order(entries).columns
    running_total = func.sum(entries.c.amount).over(order_by=sort_columns, rows=(None, 0))
    balance = opening_balance + func.coalesce(running_total, 0)
    return select(entries, balance.label("balance")).subquery()


def _select_page_end_date(dealer_id: UUID, period: Period, limit: int) -> ColumnElement[date]:
    """Return a date by which invoices alone fill a page that starts on `period.from_date`."""
    dates = select(Invoice.issue_date).where(
        Invoice.dealer_id == dealer_id, Invoice.issue_date > period.from_date, _IS_POSTED
    )
    last_date = dates.order_by(Invoice.issue_date).offset(limit).limit(1).scalar_subquery()
    return func.least(last_date, period.to_date)


async def get_statement(
    transaction: Transaction, dealer_id: UUID, period: Period, parameters: PageParameters
) -> DealerStatement:
    """The running balance spans only the days of the page, however long `period` is."""
    await transaction.start_snapshot()
    remaining_period = period
    if parameters.cursor:
        cursor_date, _, _ = decode_cursor(parameters.cursor, (date, int, UUID))
        remaining_period = Period(max(cursor_date, period.from_date), period.to_date)
    summary = await transaction.fetch_row(
        select(
            Dealer.code.label("dealer_code"),
            Dealer.name.label("dealer_name"),
            _calculate_opening_balance(dealer_id, period).label("opening_balance"),
            _calculate_balance(dealer_id, period.to_date).label("closing_balance"),
            _select_page_end_date(dealer_id, remaining_period, parameters.limit).label("end_date"),
        ).where(Dealer.id == dealer_id)
    )
    page_period = Period(remaining_period.from_date, summary.end_date)
    opening_balance = (
        _calculate_opening_balance(dealer_id, page_period)
        if parameters.cursor
        else literal(summary.opening_balance)
    )
    entries = _add_running_balance(_select_entries(dealer_id, page_period), opening_balance)
    rows, next_cursor = await fetch_page_rows(
        transaction, select(entries), _get_sort_order(entries), parameters
    )
    items = convert_rows(StatementEntry, rows)
    return convert_row(
        DealerStatement, summary, **vars(period), items=items, next_cursor=next_cursor
    )


async def export_dealer_statement(
    transaction: Transaction, dealer_id: UUID, period: Period
) -> StreamingResponse:
    """Export the entries between an opening and a closing balance row."""
    dealer = await transaction.fetch_row(select(Dealer.code).where(Dealer.id == dealer_id))
    entries = _add_running_balance(
        [
            *_select_entries(dealer_id, period),
            _select_balance_entry(period.from_date, _OPENING_RANK, "opening_balance"),
            _select_balance_entry(period.to_date, _CLOSING_RANK, "closing_balance"),
        ],
        _calculate_opening_balance(dealer_id, period),
    )
    statement = _get_sort_order(entries).sort_statement(select(entries))
    return export_statement(transaction, f"statement-{dealer.code}", statement, _EXPORT_COLUMNS)
