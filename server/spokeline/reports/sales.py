from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from spokeline.core.database import Transaction
from spokeline.core.rows import convert_row
from spokeline.metrics.sales import (
    calculate_attainment_pct,
    calculate_avg_order_value,
    select_sales_by_dealer,
    select_sales_by_product,
)
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.reports.periods import Period
from spokeline.reports.schemas import DealerPerformance
from spokeline.reports.tables import DEALER_COLUMNS, PRODUCT_COLUMNS, ReportTable

_AMOUNT_LABELS = ("subtotal", "tax_total", "sales_total")


def _select_dealer_sales(period: Period) -> Select[Any]:
    sales = select_sales_by_dealer(period.from_date, period.to_date)
    order_count = func.coalesce(sales.c.order_count, 0)
    subtotal = func.coalesce(sales.c.subtotal, 0)
    sales_total = func.coalesce(sales.c.sales_total, 0)
    return select(
        *DEALER_COLUMNS,
        order_count.label("order_count"),
        subtotal.label("subtotal"),
        (sales_total - subtotal).label("tax_total"),
        sales_total.label("sales_total"),
        calculate_avg_order_value(sales_total, order_count).label("avg_order_value"),
        calculate_attainment_pct(sales_total, Dealer.sales_target_monthly).label("attainment_pct"),
    ).outerjoin_from(Dealer, sales, sales.c.dealer_id == Dealer.id)


def build_dealer_sales_table(period: Period, dealer_id: UUID | None) -> ReportTable:
    statement = _select_dealer_sales(period)
    if dealer_id:
        statement = statement.where(Dealer.id == dealer_id)
    else:
        has_sales = statement.selected_columns.order_count > 0
        statement = statement.where(has_sales | (Dealer.status == "active"))
    file_stem = f"sales-by-dealer-{period.from_date}-to-{period.to_date}"
    return ReportTable(file_stem, statement, "sales_total", ("order_count", *_AMOUNT_LABELS))


def build_product_sales_table(period: Period, dealer_id: UUID | None) -> ReportTable:
    sales = select_sales_by_product(period.from_date, period.to_date, dealer_id)
    statement = select(
        *PRODUCT_COLUMNS,
        sales.c.qty,
        sales.c.subtotal,
        (sales.c.sales_total - sales.c.subtotal).label("tax_total"),
        sales.c.sales_total,
    ).join_from(sales, Product, Product.id == sales.c.product_id)
    file_stem = f"sales-by-product-{period.from_date}-to-{period.to_date}"
    return ReportTable(file_stem, statement, "sales_total", ("qty", *_AMOUNT_LABELS))


async def get_dealer_performance(
    transaction: Transaction, dealer_id: UUID, period: Period
) -> DealerPerformance:
    statement = _select_dealer_sales(period).add_columns(Dealer.sales_target_monthly)
    row = await transaction.fetch_row(statement.where(Dealer.id == dealer_id))
    return convert_row(DealerPerformance, row, **vars(period))
