"""Sales are the totals of fulfilled orders, on their `fulfilled_on` date."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, Subquery, func, select, text

from spokeline.models.orders import Order, OrderLine

# A literal, because a prepared statement's parameter cannot match a partial index.
IS_SALE = Order.status == text("'fulfilled'")


def _is_sale_between(from_date: date, to_date: date) -> ColumnElement[bool]:
    return IS_SALE & Order.fulfilled_on.between(from_date, to_date)


def select_sales_by_day(from_date: date, to_date: date) -> Subquery:
    """Return `fulfilled_on, sales_total` for each day with sales."""
    return (
        select(Order.fulfilled_on, func.sum(Order.total).label("sales_total"))
        .where(_is_sale_between(from_date, to_date))
        .group_by(Order.fulfilled_on)
        .subquery("daily_sales")
    )


def select_sales_by_dealer(from_date: date, to_date: date) -> Subquery:
    """Return `dealer_id, order_count, subtotal, sales_total` for each dealer with sales."""
    return (
        select(
            Order.dealer_id,
            func.count().label("order_count"),
            func.sum(Order.subtotal).label("subtotal"),
            func.sum(Order.total).label("sales_total"),
        )
        .where(_is_sale_between(from_date, to_date))
        .group_by(Order.dealer_id)
        .subquery("dealer_sales")
    )


def select_sales_by_product(from_date: date, to_date: date, dealer_id: UUID | None) -> Subquery:
    """Return `product_id, qty, subtotal, sales_total` for each product with sales."""
    statement = select(
        OrderLine.product_id,
        func.sum(OrderLine.qty).label("qty"),
        func.sum(OrderLine.qty * OrderLine.unit_price).label("subtotal"),
        func.sum(OrderLine.line_total).label("sales_total"),
    ).group_by(OrderLine.product_id)
    if dealer_id:
        statement = statement.join(Order, Order.id == OrderLine.order_id).where(
            Order.dealer_id == dealer_id, _is_sale_between(from_date, to_date)
        )
    else:
        statement = statement.where(OrderLine.fulfilled_on.between(from_date, to_date))
    return statement.subquery("product_sales")


def calculate_avg_order_value(
    sales_total: SQLColumnExpression[Decimal], order_count: SQLColumnExpression[int]
) -> ColumnElement[Decimal]:
    """Return `sales_total / order_count`, or 0 without orders."""
    return func.round(sales_total / func.greatest(order_count, 1), 2, type_=Numeric)


def calculate_attainment_pct(
    sales_total: SQLColumnExpression[Decimal], monthly_target: SQLColumnExpression[Decimal]
) -> ColumnElement[Decimal]:
    """Return `sales_total` as a percentage of `monthly_target`, or NULL if the target is 0."""
    target = func.nullif(monthly_target, 0, type_=Numeric)
    return func.round(sales_total * 100 / target, 2, type_=Numeric)
