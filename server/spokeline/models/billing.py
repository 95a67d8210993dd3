from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.core.text_search import define_search_column, define_search_index
from spokeline.models.accounts import Admin
from spokeline.models.base import (
    Base,
    HasId,
    HasTimestamps,
    define_choice_constraint,
    define_field_error,
)
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order

InvoiceStatus = Literal["draft", "issued", "partially_paid", "paid", "void"]
PaymentMethod = Literal["cash", "bank_transfer", "cheque", "other"]

_IS_UNPAID = text("status IN ('issued', 'partially_paid')")


class Invoice(HasId, HasTimestamps, Base):
    """A draft has no number. An imported opening invoice has only `external_number`."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint(
            "dealer_id",
            "external_number",
            info=define_field_error("externalNumber", "This dealer already has this invoice."),
        ),
        CheckConstraint("paid_amount BETWEEN 0 AND amount", name="paid_amount"),
        define_choice_constraint("status", InvoiceStatus),
        define_search_index("invoices"),
        Index(None, "issue_date", "id"),
        Index(None, "due_date", "id"),
        Index(None, "dealer_id", "issue_date", "id", postgresql_include=["status", "amount"]),
        Index(None, "status", "issue_date", "id"),
        # due_date is a key, so that the overdue filter skips entries without reading their rows.
        Index(
            "ix_invoices_unpaid_by_issue_date",
            "issue_date",
            "id",
            "due_date",
            postgresql_include=["dealer_id", "amount", "paid_amount"],
            postgresql_where=_IS_UNPAID,
        ),
        Index("ix_invoices_unpaid_by_due_date", "due_date", "id", postgresql_where=_IS_UNPAID),
        Index(
            "ix_invoices_unpaid_by_dealer",
            "dealer_id",
            "due_date",
            postgresql_include=["issue_date", "amount", "paid_amount"],
            postgresql_where=_IS_UNPAID,
        ),
        {"info": {"topic": "invoices"}},
    )

    number: Mapped[str | None] = mapped_column(unique=True)
    external_number: Mapped[str | None]
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey(Dealer.id))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey(Order.id), unique=True)
    issue_date: Mapped[date]
    due_date: Mapped[date]
    subtotal: Mapped[Decimal]
    amount: Mapped[Decimal]
    paid_amount: Mapped[Decimal]
    status: Mapped[InvoiceStatus] = mapped_column(Text)
    void_reason: Mapped[str | None]
    search_text: Mapped[str] = define_search_column("coalesce(number, external_number, '')")


class InvoiceLine(HasId, Base):
    """A line of a manual invoice. An order's invoice shows the order's lines."""

    __tablename__ = "invoice_lines"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey(Invoice.id), index=True)
    position: Mapped[int]
    description: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    tax_rate_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    line_total: Mapped[Decimal]


class Payment(HasId, Base):
    """Never edited or deleted. A reversal is a negative payment that names its original."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint(
            "amount <> 0 AND (amount < 0) = (reversed_payment_id IS NOT NULL)", name="amount"
        ),
        define_choice_constraint("method", PaymentMethod),
        define_search_index("payments"),
        Index(None, "paid_on", "id"),
        Index(None, "dealer_id", "paid_on", "id", postgresql_include=["amount"]),
        Index(None, "invoice_id", postgresql_include=["paid_on", "amount"]),
        {"info": {"topic": "payments"}},
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey(Invoice.id))
    # Copies from the invoice, so that one index serves the search and one the past receivables.
    # `invoice_number` is its number or external number.
    invoice_number: Mapped[str]
    invoice_issue_date: Mapped[date]
    invoice_due_date: Mapped[date]
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey(Dealer.id))
    receipt_id: Mapped[UUID] = mapped_column(index=True)
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod] = mapped_column(Text)
    reference: Mapped[str | None]
    paid_on: Mapped[date]
    reversed_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), unique=True)
    reversal_reason: Mapped[str | None]
    admin_id: Mapped[UUID] = mapped_column(ForeignKey(Admin.id))
    created_at: Mapped[datetime]
    search_text: Mapped[str] = define_search_column("invoice_number", "coalesce(reference, '')")


class NumberCounter(Base):
    """A counter that rolls back with its transaction, so its numbers have no gaps."""

    __tablename__ = "number_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    last_value: Mapped[int]
