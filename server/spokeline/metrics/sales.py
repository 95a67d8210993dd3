"""Sales are the totals of fulfilled orders, on their `fulfilled_on` date."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Numeric,
    Row,
    Select,
    SQLColumnExpression,
    Subquery,
    cast,
    func,
    select,
    union_all,
)

from spokeline.core.database import Transaction
from spokeline.core.money import convert_cents_column, convert_to_cents
from spokeline.models.orders import Order, OrderLine
from spokeline.models.rollups import DaySales, DealerMonthSales, ProductDaySales, ProductMonthSales

_ONE_DAY = timedelta(days=1)
_HALF_MONTH = timedelta(days=15)

# Each pair has the same columns. Only a fulfilled order has `fulfilled_on`.
_SELECT_DEALER_MONTHS = select(
    DealerMonthSales.dealer_id,
    DealerMonthSales.order_count,
    DealerMonthSales.subtotal,
    DealerMonthSales.sales_total,
)
_SUM_ORDERS = select(
    Order.dealer_id, func.count(), func.sum(Order.subtotal), func.sum(Order.total)
).group_by(Order.dealer_id)

_SELECT_PRODUCT_MONTHS, _SELECT_PRODUCT_DAYS = (
    select(model.product_id, model.qty, model.subtotal_cents, model.sales_total_cents)
    for model in (ProductMonthSales, ProductDaySales)
)

_SUM_LINES = select(
    OrderLine.product_id,
    func.sum(OrderLine.qty).label("qty"),
    func.sum(OrderLine.qty * OrderLine.unit_price).label("subtotal"),
    func.sum(OrderLine.line_total).label("sales_total"),
).group_by(OrderLine.product_id)


def record_sale(
    transaction: Transaction, order: Row[Any], lines: Sequence[Row[Any]], fulfilled_on: date
) -> None:
    month = fulfilled_on.replace(day=1)
    transaction.rollup_changes.add_row(DaySales, fulfilled_on=fulfilled_on, sales_total=order.total)
    transaction.rollup_changes.add_row(
        DealerMonthSales,
        month=month,
        dealer_id=order.dealer_id,
        order_count=1,
        subtotal=order.subtotal,
        sales_total=order.total,
    )
    for line in lines:
        values = {
            "product_id": line.product_id,
            "qty": line.qty,
            "subtotal_cents": convert_to_cents(line.qty * line.unit_price),
            "sales_total_cents": convert_to_cents(line.line_total),
        }
        transaction.rollup_changes.add_row(ProductMonthSales, month=month, **values)
        transaction.rollup_changes.add_row(ProductDaySales, fulfilled_on=fulfilled_on, **values)


def _round_to_month_start(day: date) -> date:
    return (day + _HALF_MONTH).replace(day=1)


def _sum_days(
    daily_sales: Select[Any], day: SQLColumnExpression[date | None], start: date, end: date
) -> Select[Any]:
    """Select the sales from `start` until `end`, negated if `end` is the earlier date."""
    key, *sums = daily_sales.selected_columns
    if end < start:
        daily_sales = daily_sales.with_only_columns(key, *(-column for column in sums))
    return daily_sales.where(day >= min(start, end), day < max(start, end))


def _sum_period(
    monthly_sales: Select[Any],
    month: SQLColumnExpression[date],
    daily_sales: Select[Any],
    day: SQLColumnExpression[date | None],
    from_date: date,
    to_date: date,
) -> Subquery:
    """Sum `monthly_sales` over the nearest whole months, and correct both ends by `daily_sales`."""
    end_date = to_date + _ONE_DAY
    months_start, months_end = _round_to_month_start(from_date), _round_to_month_start(end_date)
    corrected_days = abs(months_start - from_date) + abs(months_end - end_date)
    if corrected_days >= end_date - from_date:
        months_start = months_end = end_date
    terms = union_all(
        monthly_sales.where(month >= months_start, month < months_end),
        _sum_days(daily_sales, day, from_date, months_start),
        _sum_days(daily_sales, day, months_end, end_date),
    ).subquery()
    key, count, *amounts = terms.c
    return (
        select(
            key,
            cast(func.sum(count), BigInteger).label(count.name),
            *(func.sum(amount).label(amount.name) for amount in amounts),
        )
        .group_by(key)
        # Drops a key whose sales the negated days cancel out.
        .having(func.sum(count) > 0)
        .subquery()
    )


def select_sales_by_day(from_date: date, to_date: date) -> Select[Any]:
    """Return `fulfilled_on, sales_total` for each day with sales."""
    return select(DaySales).where(DaySales.fulfilled_on.between(from_date, to_date))


def select_month_to_date_sales(today: date) -> Subquery:
    """Return the columns of `select_sales_by_dealer`. No sale is dated after `today`."""
    return _SELECT_DEALER_MONTHS.where(DealerMonthSales.month == today.replace(day=1)).subquery()


def select_sales_by_dealer(from_date: date, to_date: date) -> Subquery:
    """Return `dealer_id, order_count, subtotal, sales_total` for each dealer with sales."""
    month, day = DealerMonthSales.month, Order.fulfilled_on
    return _sum_period(_SELECT_DEALER_MONTHS, month, _SUM_ORDERS, day, from_date, to_date)


def select_sales_by_product(from_date: date, to_date: date, dealer_id: UUID | None) -> Subquery:
    """Return `product_id, qty, subtotal, sales_total` for each product with sales."""
    if dealer_id:
        return (
            _SUM_LINES.join(Order, Order.id == OrderLine.order_id)
            .where(Order.dealer_id == dealer_id, Order.fulfilled_on.between(from_date, to_date))
            .subquery()
        )
    month, day = ProductMonthSales.month, ProductDaySales.fulfilled_on
    sums = _sum_period(_SELECT_PRODUCT_MONTHS, month, _SELECT_PRODUCT_DAYS, day, from_date, to_date)
    return select(
        sums.c.product_id,
        sums.c.qty,
        convert_cents_column(sums.c.subtotal_cents).label("subtotal"),
        convert_cents_column(sums.c.sales_total_cents).label("sales_total"),
    ).subquery()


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
