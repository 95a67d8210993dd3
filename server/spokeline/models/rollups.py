"""Running sums of orders and invoices. Only metrics/ reads and changes them.

They have no foreign keys, so that writing one locks nothing else. `month` is a month's first day.
"""

from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.models.base import Base

_Sum = Annotated[Decimal, mapped_column(Numeric(20, 2))]


class DealerMonthSales(Base):
    __tablename__ = "dealer_month_sales"

    month: Mapped[date] = mapped_column(primary_key=True)
    dealer_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_count: Mapped[int]
    subtotal: Mapped[_Sum]
    sales_total: Mapped[_Sum]


class _ProductSales:
    """In cents, because a report sums 100,000 of these rows, and integers add twice as fast."""

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    qty: Mapped[int] = mapped_column(BigInteger)
    subtotal_cents: Mapped[int] = mapped_column(BigInteger)
    sales_total_cents: Mapped[int] = mapped_column(BigInteger)


class ProductMonthSales(_ProductSales, Base):
    __tablename__ = "product_month_sales"

    month: Mapped[date] = mapped_column(primary_key=True)


class ProductDaySales(_ProductSales, Base):
    __tablename__ = "product_day_sales"

    fulfilled_on: Mapped[date] = mapped_column(primary_key=True)


class DaySales(Base):
    __tablename__ = "day_sales"

    fulfilled_on: Mapped[date] = mapped_column(primary_key=True)
    sales_total: Mapped[_Sum]


class DealerBalance(Base):
    __tablename__ = "dealer_balances"

    dealer_id: Mapped[UUID] = mapped_column(primary_key=True)
    unpaid_balance: Mapped[_Sum]


class DueDateBalance(Base):
    """The unpaid invoices that are due on one day. The row stays, with zeros, once all are paid."""

    __tablename__ = "due_date_balances"

    due_date: Mapped[date] = mapped_column(primary_key=True)
    invoice_count: Mapped[int]
    unpaid_balance: Mapped[_Sum]
