"""Sales are the totals of fulfilled orders, on their `fulfilled_on` date."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, Subquery, func, select, text

from spokeline.models.orders import Order

# A literal, because a prepared statement's parameter cannot match a partial index.
IS_SALE = Order.status == text("'fulfilled'")


def select_sales_by_dealer(from_date: date, to_date: date) -> Subquery:
    """Return `dealer_id, order_count, subtotal, sales_total` for each dealer with sales."""
    return (
        select(
            Order.dealer_id,
            func.count().label("order_count"),
            func.sum(Order.subtotal).label("subtotal"),
            func.sum(Order.total).label("sales_total"),
        )
        .where(IS_SALE, Order.fulfilled_on.between(from_date, to_date))
        .group_by(Order.dealer_id)
        .subquery("dealer_sales")
    )


def calculate_attainment_pct(
    sales_total: SQLColumnExpression[Decimal], monthly_target: SQLColumnExpression[Decimal]
) -> ColumnElement[Decimal]:
    """Return `sales_total` as a percentage of `monthly_target`, or NULL if the target is 0."""
    target = func.nullif(monthly_target, 0, type_=Numeric)
    return func.round(sales_total * 100 / target, 2, type_=Numeric)
