from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.core.text_search import define_search_column, define_search_index
from spokeline.models.base import Base, HasId, HasTimestamps, define_choice_constraint
from spokeline.models.catalog import Product
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer

OrderType = Literal["order", "booking"]
OrderStatus = Literal["pending", "confirmed", "fulfilled", "cancelled"]

_IS_OPEN = text("status IN ('pending', 'confirmed')")


class Order(HasId, HasTimestamps, Base):
    __tablename__ = "orders"
    __table_args__ = (
        define_choice_constraint("type", OrderType),
        define_choice_constraint("status", OrderStatus),
        CheckConstraint("(type = 'booking') = (booking_date IS NOT NULL)", name="booking_date"),
        CheckConstraint("(status = 'fulfilled') = (fulfilled_on IS NOT NULL)", name="fulfilled_on"),
        CheckConstraint("total = subtotal + tax_total", name="total"),
        define_search_index("orders"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "type", "created_at", "id"),
        Index(None, "dealer_id", "created_at", "id"),
        Index(None, "customer_id", "created_at", "id"),
        Index("ix_orders_open_by_created_at", "created_at", "id", postgresql_where=_IS_OPEN),
        Index(
            "ix_orders_open_by_booking_date",
            "booking_date",
            "id",
            postgresql_include=["type", "status"],
            postgresql_where=_IS_OPEN,
        ),
        Index(None, "booking_date", "id", postgresql_where=text("booking_date IS NOT NULL")),
        Index(
            None,
            "fulfilled_on",
            "id",
            postgresql_include=["dealer_id", "subtotal", "total"],
            postgresql_where=text("fulfilled_on IS NOT NULL"),
        ),
        Index(
            None,
            "dealer_id",
            "fulfilled_on",
            "id",
            postgresql_include=["subtotal", "total"],
            postgresql_where=text("fulfilled_on IS NOT NULL"),
        ),
        {"info": {"topic": "orders"}},
    )

    number: Mapped[str] = mapped_column(unique=True, server_default=text("next_order_number()"))
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey(Dealer.id))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id))
    type: Mapped[OrderType] = mapped_column(Text)
    status: Mapped[OrderStatus] = mapped_column(Text)
    booking_date: Mapped[date | None]
    fulfilled_on: Mapped[date | None]
    subtotal: Mapped[Decimal]
    tax_total: Mapped[Decimal]
    total: Mapped[Decimal]
    confirmed_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    search_text: Mapped[str] = define_search_column("number")


class OrderLine(HasId, Base):
    """Name, price and tax rate are the product's when the line was added."""

    __tablename__ = "order_lines"
    __table_args__ = (
        Index(
            "uq_order_lines_order_id_product_id",
            "order_id",
            "product_id",
            unique=True,
            postgresql_include=["qty", "unit_price", "line_total"],
        ),
        CheckConstraint("qty > 0", name="qty"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id))
    position: Mapped[int]
    product_id: Mapped[UUID] = mapped_column(ForeignKey(Product.id))
    product_name: Mapped[str]
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    tax_rate_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    line_total: Mapped[Decimal]
