from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import Response

from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.reports import receivables, sales, statements, valuation
from spokeline.reports.periods import PeriodParameters, resolve_period, resolve_report_period
from spokeline.reports.schemas import (
    DealerPerformance,
    DealerSalesReport,
    DealerStatement,
    DealerValuationReport,
    PagedPeriodParameters,
    ProductSalesReport,
    ProductValuationReport,
    ReceivablesReport,
    ReportParameters,
)
from spokeline.reports.tables import render_report

router = APIRouter(tags=["reports"])

ReportQuery = Annotated[ReportParameters, Query()]


@router.get("/reports/sales-by-dealer", response_model=DealerSalesReport, responses=CSV_RESPONSES)
async def get_dealer_sales_report(
    transaction: RequestTransaction, parameters: ReportQuery
) -> DealerSalesReport | Response:
    period = resolve_report_period(parameters, transaction.today)
    table = sales.build_dealer_sales_table(period, parameters.dealer_id)
    return await render_report(transaction, table, period, parameters, DealerSalesReport)


@router.get("/reports/sales-by-product", response_model=ProductSalesReport, responses=CSV_RESPONSES)
async def get_product_sales_report(
    transaction: RequestTransaction, parameters: ReportQuery
) -> ProductSalesReport | Response:
    period = resolve_report_period(parameters, transaction.today)
    table = sales.build_product_sales_table(period, parameters.dealer_id)
    return await render_report(transaction, table, period, parameters, ProductSalesReport)


@router.get(
    "/reports/inventory-valuation",
    response_model=DealerValuationReport | ProductValuationReport,
    responses=CSV_RESPONSES,
)
async def get_valuation_report(
    transaction: RequestTransaction, parameters: ReportQuery
) -> DealerValuationReport | ProductValuationReport | Response:
    """As of `to`. Rows are dealers, or with `dealerId` that dealer's products."""
    period = resolve_report_period(parameters, transaction.today)
    table = await valuation.build_valuation_table(transaction, period.to_date, parameters.dealer_id)
    if parameters.dealer_id:
        return await render_report(transaction, table, period, parameters, ProductValuationReport)
    return await render_report(transaction, table, period, parameters, DealerValuationReport)


@router.get(
    "/reports/outstanding-receivables", response_model=ReceivablesReport, responses=CSV_RESPONSES
)
async def get_receivables_report(
    transaction: RequestTransaction, parameters: ReportQuery
) -> ReceivablesReport | Response:
    """As of `to`."""
    period = resolve_report_period(parameters, transaction.today)
    table = receivables.build_receivables_table(period.to_date, parameters.dealer_id)
    return await render_report(transaction, table, period, parameters, ReceivablesReport)


@router.get("/dealers/{dealer_id}/performance")
async def get_dealer_performance(
    transaction: RequestTransaction,
    dealer_id: UUID,
    parameters: Annotated[PeriodParameters, Query()],
) -> DealerPerformance:
    period = resolve_period(parameters, transaction.today)
    return await sales.get_dealer_performance(transaction, dealer_id, period)


@router.get(
    "/dealers/{dealer_id}/statement", response_model=DealerStatement, responses=CSV_RESPONSES
)
async def get_dealer_statement(
    transaction: RequestTransaction,
    dealer_id: UUID,
    parameters: Annotated[PagedPeriodParameters, Query()],
) -> DealerStatement | Response:
    period = resolve_period(parameters, transaction.today)
    if parameters.format == "csv":
        return await statements.export_dealer_statement(transaction, dealer_id, period)
    return await statements.get_statement(transaction, dealer_id, period, parameters)
