import datetime
from uuid import UUID

from pydantic import Field

from spokeline.activity.schemas import ActivityResponse
from spokeline.core.money import Money
from spokeline.core.schemas import Schema


class DailySales(Schema):
    date: datetime.date
    total: Money


class TopDealer(Schema):
    dealer_id: UUID
    dealer_name: str
    sales_total: Money
    attainment_pct: Money | None = Field(description="Null without a monthly target.")


class DashboardSales(Schema):
    today_sales: Money
    month_sales: Money
    previous_month_to_date_sales: Money
    previous_month_from: datetime.date
    previous_month_to: datetime.date
    month_sales_change_pct: Money | None = Field(
        description="Null when `previousMonthToDateSales` is 0."
    )
    daily_sales: list[DailySales] = Field(description="30 days, oldest first, ending today.")


class DashboardResponse(DashboardSales):
    current_date: datetime.date
    dealer_count: int
    open_order_count: int
    pending_booking_count: int
    low_stock_count: int
    unpaid_invoice_total: Money
    overdue_invoice_count: int
    overdue_invoice_total: Money
    oldest_overdue_days: int | None
    over_credit_limit_count: int
    over_credit_limit_dealer_names: list[str] = Field(
        description="At most 3, the largest excess first."
    )
    due_booking_count: int = Field(description="Pending or confirmed, dated today or earlier.")
    unconfirmed_due_booking_count: int
    top_dealers: list[TopDealer]
    recent_activity: list[ActivityResponse]
