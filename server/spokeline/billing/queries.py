from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, bindparam, case, func, select

from spokeline.billing.filters import apply_billing_filters
from spokeline.billing.payment_queries import list_invoice_payments
from spokeline.billing.schemas import (
    InvoiceLineResponse,
    InvoiceListItem,
    InvoiceListParameters,
    InvoicePage,
    InvoiceResponse,
    InvoiceSummary,
)
from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.pagination import SortOrder, fetch_page_rows
from spokeline.core.rows import convert_row, convert_rows
from spokeline.metrics.balances import (
    INVOICE_BALANCE,
    IS_UNPAID,
    build_ageing_columns,
    is_overdue,
    is_past_due,
    select_balances_by_due_date,
)
from spokeline.models.billing import Invoice, InvoiceLine
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order, OrderLine

_EXPORT_COLUMNS = (
    "number",
    "external_number",
    "dealer_code",
    "dealer_name",
    "order_number",
    "issue_date",
    "due_date",
    "status",
    "subtotal",
    "tax_total",
    "amount",
    "paid_amount",
    "balance",
    "days_overdue",
)

_SELECT_MANUAL_LINES = (
    select(InvoiceLine)
    .where(InvoiceLine.invoice_id == bindparam("parent_id"))
    .order_by(InvoiceLine.position)
)
_SELECT_ORDER_LINES = (
    select(OrderLine, OrderLine.product_name.label("description"))
    .where(OrderLine.order_id == bindparam("parent_id"))
    .order_by(OrderLine.position)
)


@lru_cache(maxsize=1)
def _select_invoices(today: date) -> Select[Any]:
    return (
        select(
            Invoice.__table__,
            Dealer.code.label("dealer_code"),
            Dealer.name.label("dealer_name"),
            Order.number.label("order_number"),
            (Invoice.amount - Invoice.subtotal).label("tax_total"),
            case((IS_UNPAID, INVOICE_BALANCE), else_=0).label("balance"),
            is_overdue(today).label("overdue"),
            case((is_overdue(today), today - Invoice.due_date), else_=0).label("days_overdue"),
        )
        .join(Dealer, Dealer.id == Invoice.dealer_id)
        .outerjoin(Order, Order.id == Invoice.order_id)
    )


@lru_cache(maxsize=1)
def _select_invoice(today: date) -> Select[Any]:
    return _select_invoices(today).where(Invoice.id == bindparam("invoice_id"))


async def _filter_invoices(
    transaction: Transaction, parameters: InvoiceListParameters
) -> Select[Any]:
    statement = await apply_billing_filters(
        transaction, _select_invoices(transaction.today), Invoice, Invoice.issue_date, parameters
    )
    if parameters.status:
        statement = statement.where(Invoice.status.in_(parameters.status))
    if parameters.overdue is not None:
        overdue = is_overdue(transaction.today)
        statement = statement.where(overdue if parameters.overdue else ~overdue)
    return statement


def _get_sort_order(sort: str) -> SortOrder:
    sort_columns = {"issueDate": Invoice.issue_date, "dueDate": Invoice.due_date}
    return SortOrder([sort_columns[sort.lstrip("-")], Invoice.id], descending=sort.startswith("-"))


@lru_cache(maxsize=8)
def _select_summary(today: date, dealer_id: UUID | None) -> Select[Any]:
    due_date, invoice_count, balance = select_balances_by_due_date(dealer_id).c
    overdue_count = func.sum(invoice_count).filter(is_past_due(due_date, today))
    return select(
        func.coalesce(func.sum(balance), 0).label("outstanding_total"),
        func.coalesce(overdue_count, 0).label("overdue_count"),
        *build_ageing_columns(balance, due_date, today),
    )


async def _summarize_invoices(transaction: Transaction, dealer_id: UUID | None) -> InvoiceSummary:
    row = await transaction.fetch_row(_select_summary(transaction.today, dealer_id))
    overdue_over_30 = row.overdue_31_to_60 + row.overdue_61_to_90 + row.overdue_over_90
    return convert_row(InvoiceSummary, row, overdue_over_30=overdue_over_30)


async def get_invoice(transaction: Transaction, invoice_id: UUID) -> InvoiceResponse:
    await transaction.start_snapshot()
    invoice = await transaction.fetch_row(
        _select_invoice(transaction.today), {"invoice_id": invoice_id}
    )
    lines = await transaction.fetch_rows(
        _SELECT_ORDER_LINES if invoice.order_id else _SELECT_MANUAL_LINES,
        {"parent_id": invoice.order_id or invoice_id},
    )
    return convert_row(
        InvoiceResponse,
        invoice,
        lines=convert_rows(InvoiceLineResponse, lines),
        payments=await list_invoice_payments(transaction, invoice_id),
    )


async def list_invoices(transaction: Transaction, parameters: InvoiceListParameters) -> InvoicePage:
    await transaction.start_snapshot()
    statement = await _filter_invoices(transaction, parameters)
    order = _get_sort_order(parameters.sort)
    rows, next_cursor = await fetch_page_rows(transaction, statement, order, parameters)
    summary = (
        None if parameters.cursor else await _summarize_invoices(transaction, parameters.dealer_id)
    )
    return InvoicePage(
        items=convert_rows(InvoiceListItem, rows), next_cursor=next_cursor, summary=summary
    )


async def export_invoices(
    transaction: Transaction, parameters: InvoiceListParameters
) -> StreamingResponse:
    statement = await _filter_invoices(transaction, parameters)
    statement = _get_sort_order(parameters.sort).sort_statement(statement)
    return export_statement(transaction, "invoices", statement, _EXPORT_COLUMNS)
