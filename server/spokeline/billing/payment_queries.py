from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, bindparam, func, select

from spokeline.billing.filters import apply_billing_filters
from spokeline.billing.payment_schemas import (
    PaymentListParameters,
    PaymentResponse,
    ReceiptResponse,
)
from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.pagination import Page, SortOrder, fetch_page
from spokeline.core.rows import convert_row, convert_rows
from spokeline.models.accounts import Admin
from spokeline.models.billing import Payment
from spokeline.models.dealers import Dealer

_EXPORT_COLUMNS = (
    "paid_on",
    "dealer_code",
    "dealer_name",
    "invoice_number",
    "amount",
    "method",
    "reference",
    "reversal_reason",
    "admin_name",
    "receipt_id",
    "id",
)

_NEWEST_FIRST = SortOrder([Payment.paid_on, Payment.id], descending=True)

_related = Payment.__table__.alias("related_payments")
_IN_SAME_RECEIPT = _related.c.receipt_id == Payment.receipt_id
# A scalar subquery is always an index probe; the planner may hash all payments for an EXISTS.
_REVERSAL_ID = (
    select(_related.c.id).where(_related.c.reversed_payment_id == Payment.id).scalar_subquery()
)

_SELECT_PAYMENTS = (
    select(
        Payment.__table__,
        Dealer.code.label("dealer_code"),
        Dealer.name.label("dealer_name"),
        Admin.name.label("admin_name"),
        _REVERSAL_ID.is_not(None).label("reversed"),
        select(func.count(_related.c.id)).where(_IN_SAME_RECEIPT).label("receipt_part_count"),
        select(func.sum(_related.c.amount)).where(_IN_SAME_RECEIPT).label("receipt_amount"),
    )
    .join(Dealer, Dealer.id == Payment.dealer_id)
    .join(Admin, Admin.id == Payment.admin_id)
)
_SELECT_PAYMENT = _SELECT_PAYMENTS.where(Payment.id == bindparam("payment_id"))
_SELECT_RECEIPT = _SELECT_PAYMENTS.where(Payment.receipt_id == bindparam("receipt_id")).order_by(
    Payment.id
)
_SELECT_INVOICE_PAYMENTS = _NEWEST_FIRST.sort_statement(
    _SELECT_PAYMENTS.where(Payment.invoice_id == bindparam("invoice_id"))
)


async def _filter_payments(
    transaction: Transaction, parameters: PaymentListParameters
) -> Select[Any]:
    statement = await apply_billing_filters(
        transaction, _SELECT_PAYMENTS, Payment, Payment.paid_on, parameters
    )
    if parameters.method:
        statement = statement.where(Payment.method.in_(parameters.method))
    return statement


async def get_payment(transaction: Transaction, payment_id: UUID) -> PaymentResponse:
    row = await transaction.fetch_row(_SELECT_PAYMENT, {"payment_id": payment_id})
    return convert_row(PaymentResponse, row)


async def get_receipt(transaction: Transaction, receipt_id: UUID) -> ReceiptResponse:
    rows = await transaction.fetch_rows(_SELECT_RECEIPT, {"receipt_id": receipt_id})
    return ReceiptResponse(receipt_id=receipt_id, payments=convert_rows(PaymentResponse, rows))


async def list_invoice_payments(
    transaction: Transaction, invoice_id: UUID
) -> list[PaymentResponse]:
    rows = await transaction.fetch_rows(_SELECT_INVOICE_PAYMENTS, {"invoice_id": invoice_id})
    return convert_rows(PaymentResponse, rows)


async def list_payments(
    transaction: Transaction, parameters: PaymentListParameters
) -> Page[PaymentResponse]:
    statement = await _filter_payments(transaction, parameters)
    return await fetch_page(transaction, statement, _NEWEST_FIRST, parameters, PaymentResponse)


async def export_payments(
    transaction: Transaction, parameters: PaymentListParameters
) -> StreamingResponse:
    statement = _NEWEST_FIRST.sort_statement(await _filter_payments(transaction, parameters))
    return export_statement(transaction, "payments", statement, _EXPORT_COLUMNS)
