from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from spokeline.billing.filters import BillingListParameters
from spokeline.billing.payment_schemas import PaymentResponse
from spokeline.core.money import MAX_LINE_COUNT, Amount, Money, Percentage, PositiveAmount
from spokeline.core.pagination import Page
from spokeline.core.schemas import Day, Label, Name, Note, PositiveQuantity, Schema, Timestamp
from spokeline.models.billing import InvoiceStatus


class InvoiceLinePrice(Schema):
    qty: PositiveQuantity
    unit_price: Amount
    tax_rate_pct: Percentage


class InvoiceLineCreate(InvoiceLinePrice):
    description: Name


class InvoiceCreate(Schema):
    dealer_id: UUID
    issue_date: Day
    due_date: Day
    status: Literal["draft", "issued"]
    lines: Annotated[list[InvoiceLineCreate], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class InvoiceUpdate(InvoiceCreate):
    updated_at: Timestamp


class InvoiceIssue(Schema):
    updated_at: Timestamp | None = None


class Correction(Schema):
    """The body of a void or a reversal."""

    reason: Note


class OpeningInvoiceCreate(Schema):
    """An unpaid invoice from the previous system."""

    dealer_id: UUID
    external_number: Label
    issue_date: Day
    due_date: Day
    amount: PositiveAmount


class InvoicePreviewRequest(Schema):
    lines: Annotated[list[InvoiceLinePrice], Field(max_length=MAX_LINE_COUNT)]


class InvoicePreview(Schema):
    line_totals: list[Money]
    subtotal: Money
    tax_total: Money
    total: Money


class InvoiceListParameters(BillingListParameters):
    status: Annotated[list[InvoiceStatus], Field(max_length=10)] = []
    overdue: bool | None = None
    sort: Literal["issueDate", "-issueDate", "dueDate", "-dueDate"] = "-issueDate"


class InvoiceListItem(Schema):
    id: UUID
    number: str | None = Field(description="Null for a draft and for an opening invoice.")
    external_number: str | None
    dealer_id: UUID
    dealer_code: str
    dealer_name: str
    order_id: UUID | None
    order_number: str | None
    issue_date: date
    due_date: date
    subtotal: Money
    tax_total: Money
    amount: Money
    paid_amount: Money
    balance: Money = Field(description="0.00 for a draft or void invoice.")
    status: InvoiceStatus
    overdue: bool
    days_overdue: int
    void_reason: str | None
    created_at: datetime
    updated_at: datetime


class InvoiceLineResponse(Schema):
    id: UUID
    description: str
    qty: int
    unit_price: Money
    tax_rate_pct: Money
    line_total: Money


class InvoiceResponse(InvoiceListItem):
    lines: list[InvoiceLineResponse]
    payments: list[PaymentResponse]


class InvoiceSummary(Schema):
    outstanding_total: Money
    not_due: Money
    overdue_1_to_30: Money
    overdue_31_to_60: Money
    overdue_61_to_90: Money
    overdue_over_90: Money
    overdue_over_30: Money
    overdue_count: int


class InvoicePage(Page[InvoiceListItem]):
    summary: InvoiceSummary | None = Field(
        description="On the first page: the unpaid invoices of `dealerId`, or of all dealers."
    )
