"""The dashboard's statements depend only on the date, so the large ones are built once a day."""

from datetime import date, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Any

from sqlalchemy import Select, Subquery, func, select, text, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from spokeline.activity.queries import NEWEST_FIRST, SELECT_ACTIVITIES
from spokeline.activity.schemas import ActivityResponse
from spokeline.core.database import Transaction
from spokeline.core.money import ZERO, round_money
from spokeline.core.rows import convert_row, convert_rows
from spokeline.dashboard.schemas import DailySales, DashboardResponse, DashboardSales, TopDealer
from spokeline.metrics.balances import (
    is_over_credit_limit,
    is_past_due,
    select_balances_by_due_date,
    select_unpaid_balances,
)
from spokeline.metrics.sales import (
    calculate_attainment_pct,
    select_month_to_date_sales,
    select_sales_by_day,
)
from spokeline.metrics.stock import NEEDS_RESTOCK
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem
from spokeline.models.orders import Order

CHART_DAY_COUNT = 30
TOP_DEALER_COUNT = 3
NAMED_DEALER_COUNT = 3
RECENT_ACTIVITY_COUNT = 5

_SELECT_RECENT_ACTIVITY = NEWEST_FIRST.sort_statement(SELECT_ACTIVITIES).limit(
    RECENT_ACTIVITY_COUNT
)


def _select_order_counts(today: date) -> Subquery:
    is_pending = Order.status == "pending"
    is_due = Order.booking_date <= today
    return (
        select(
            func.count().filter(Order.type == "order").label("open_order_count"),
            func.count().filter(Order.type == "booking", is_pending).label("pending_booking_count"),
            func.count().filter(is_due).label("due_booking_count"),
            func.count().filter(is_due, is_pending).label("unconfirmed_due_booking_count"),
        )
        .where(Order.status.in_(["pending", "confirmed"]))
        .subquery()
    )


def _select_overdue_figures(today: date) -> Subquery:
    due_date, invoice_count, balance = select_balances_by_due_date().c
    return (
        select(
            func.coalesce(func.sum(invoice_count), 0).label("overdue_invoice_count"),
            func.coalesce(func.sum(balance), 0).label("overdue_invoice_total"),
            (today - func.min(due_date)).label("oldest_overdue_days"),
        )
        .where(is_past_due(due_date, today))
        .subquery()
    )


def _select_credit_figures() -> Subquery:
    balances = select_unpaid_balances()
    unpaid_balance = balances.c.unpaid_balance
    is_over_limit = is_over_credit_limit(unpaid_balance)
    names = func.array_agg(
        aggregate_order_by(Dealer.name, Dealer.credit_limit - unpaid_balance, Dealer.id)
    ).filter(is_over_limit)
    return (
        select(
            func.coalesce(func.sum(unpaid_balance), 0).label("unpaid_invoice_total"),
            func.count().label("dealer_count"),
            func.count().filter(is_over_limit).label("over_credit_limit_count"),
            func.coalesce(names[1:NAMED_DEALER_COUNT], text("'{}'")).label(
                "over_credit_limit_dealer_names"
            ),
        )
        .outerjoin_from(Dealer, balances, balances.c.dealer_id == Dealer.id)
        .subquery()
    )


@lru_cache(maxsize=1)
def _select_figures(today: date) -> Select[Any]:
    orders = _select_order_counts(today)
    overdue = _select_overdue_figures(today)
    credit = _select_credit_figures()
    low_stock_count = select(func.count()).select_from(InventoryItem).where(NEEDS_RESTOCK)
    return select(orders, overdue, credit, low_stock_count.label("low_stock_count")).select_from(
        orders.join(overdue, true()).join(credit, true())
    )


@lru_cache(maxsize=1)
def _select_top_dealers(today: date) -> Select[Any]:
    sales = select_month_to_date_sales(today)
    attainment_pct = calculate_attainment_pct(sales.c.sales_total, Dealer.sales_target_monthly)
    return (
        select(
            sales.c.dealer_id,
            Dealer.name.label("dealer_name"),
            sales.c.sales_total,
            attainment_pct.label("attainment_pct"),
        )
        .join(Dealer, Dealer.id == sales.c.dealer_id)
        .order_by(sales.c.sales_total.desc(), Dealer.id.desc())
        .limit(TOP_DEALER_COUNT)
    )


async def _get_sales(transaction: Transaction) -> DashboardSales:
    today = transaction.today
    month_start = today.replace(day=1)
    previous_month_end = month_start - timedelta(days=1)
    previous_from = previous_month_end.replace(day=1)
    previous_to = previous_month_end.replace(day=min(today.day, previous_month_end.day))
    chart_days = [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]

    # On March 1 the chart starts before February does.
    statement = select_sales_by_day(min(previous_from, chart_days[0]), today)
    rows = await transaction.fetch_rows(statement)
    totals_by_day: dict[date, Decimal] = {row.fulfilled_on: row.sales_total for row in rows}

    def sum_sales(from_date: date, to_date: date) -> Decimal:
        totals = (total for day, total in totals_by_day.items() if from_date <= day <= to_date)
        return sum(totals, ZERO)

    month_sales = sum_sales(month_start, today)
    previous_sales = sum_sales(previous_from, previous_to)
    return DashboardSales(
        today_sales=totals_by_day.get(today, ZERO),
        month_sales=month_sales,
        previous_month_to_date_sales=previous_sales,
        previous_month_from=previous_from,
        previous_month_to=previous_to,
        month_sales_change_pct=(
            round_money(month_sales * 100 / previous_sales) - 100 if previous_sales else None
        ),
        daily_sales=[
            DailySales(date=day, total=totals_by_day.get(day, ZERO)) for day in chart_days
        ],
    )


async def get_dashboard(transaction: Transaction) -> DashboardResponse:
    await transaction.start_snapshot()
    today = transaction.today
    figures = await transaction.fetch_row(_select_figures(today))
    sales = await _get_sales(transaction)
    top_dealers = await transaction.fetch_rows(_select_top_dealers(today))
    recent_activity = await transaction.fetch_rows(_SELECT_RECENT_ACTIVITY)
    return convert_row(
        DashboardResponse,
        figures,
        **vars(sales),
        current_date=today,
        top_dealers=convert_rows(TopDealer, top_dealers),
        recent_activity=convert_rows(ActivityResponse, recent_activity),
    )
