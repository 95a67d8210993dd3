import datetime
from typing import Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field

from spokeline.core.money import Money
from spokeline.core.pagination import ItemT, Page, PageParameters
from spokeline.core.schemas import Schema
from spokeline.models.billing import PaymentMethod
from spokeline.reports.periods import PeriodParameters, PeriodResponse

TotalsT = TypeVar("TotalsT", bound=Schema)


class PagedPeriodParameters(PeriodParameters, PageParameters):
    format: Literal["json", "csv"] = "json"


class ReportParameters(PagedPeriodParameters):
    dealer_id: UUID | None = None
    sort: str | None = Field(
        default=None,
        max_length=40,
        description="`name`, or any field of a row except its id; a leading `-` reverses the "
        "order. By default, the main figure, largest first.",
    )


class ChartEntry(Schema):
    id: UUID
    name: str
    value: Money


class ReportPage(PeriodResponse, Page[ItemT], Generic[ItemT, TotalsT]):
    totals: TotalsT = Field(description="Over all rows, not only this page.")
    row_count: int
    chart: list[ChartEntry] | None = Field(
        description="On the first page: the 5 rows with the largest main figure above 0."
    )


class DealerColumns(Schema):
    dealer_id: UUID
    dealer_code: str
    dealer_name: str


class ProductColumns(Schema):
    product_id: UUID
    sku: str
    product_name: str


class SalesAmounts(Schema):
    subtotal: Money
    tax_total: Money
    sales_total: Money


class DealerSalesTotals(SalesAmounts):
    order_count: int


class DealerSalesRow(DealerSalesTotals, DealerColumns):
    avg_order_value: Money
    attainment_pct: Money | None = Field(description="Null without a monthly target.")


class DealerSalesReport(ReportPage[DealerSalesRow, DealerSalesTotals]):
    pass


class ProductSalesTotals(SalesAmounts):
    qty: int


class ProductSalesRow(ProductSalesTotals, ProductColumns):
    pass


class ProductSalesReport(ReportPage[ProductSalesRow, ProductSalesTotals]):
    pass


class ValuationTotals(Schema):
    qty: int
    stock_value: Money


class DealerValuationRow(ValuationTotals, DealerColumns):
    pass


class ProductValuationRow(ValuationTotals, ProductColumns):
    unit_price: Money


class DealerValuationReport(ReportPage[DealerValuationRow, ValuationTotals]):
    pass


class ProductValuationReport(ReportPage[ProductValuationRow, ValuationTotals]):
    pass


class ReceivablesTotals(Schema):
    not_due: Money
    overdue_1_to_30: Money
    overdue_31_to_60: Money
    overdue_61_to_90: Money
    overdue_over_90: Money
    balance: Money


class ReceivablesRow(ReceivablesTotals, DealerColumns):
    pass


class ReceivablesReport(ReportPage[ReceivablesRow, ReceivablesTotals]):
    pass


class DealerPerformance(PeriodResponse):
    sales_total: Money
    order_count: int
    avg_order_value: Money
    sales_target_monthly: Money
    attainment_pct: Money | None = Field(description="Null without a monthly target.")


class StatementEntry(Schema):
    id: UUID
    date: datetime.date
    type: Literal["invoice", "payment", "reversal"]
    invoice_id: UUID
    invoice_number: str
    method: PaymentMethod | None
    reference: str | None
    amount: Money = Field(description="The change of the balance: negative for a payment.")
    balance: Money


class DealerStatement(PeriodResponse, Page[StatementEntry]):
    dealer_code: str
    dealer_name: str
    opening_balance: Money
    closing_balance: Money
