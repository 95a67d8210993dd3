"""Sorts, pages, totals, charts and exports a report. Each request aggregates its rows once."""

from dataclasses import dataclass
from operator import itemgetter
from typing import Any, TypeVar

from fastapi.responses import Response
from pydantic.alias_generators import to_camel
from pydantic_core import from_json
from sqlalchemy import CTE, Label, Select, Text, cast, func, select, true

from spokeline.core.csv_export import create_csv_response
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.pagination import SortOrder, fetch_page_rows
from spokeline.core.rows import convert_to_dicts
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.reports.periods import Period
from spokeline.reports.schemas import ReportPage, ReportParameters

CHART_ENTRY_COUNT = 5

# A report's statement starts with one of these: id, code, name, and the key that sorts names.
DEALER_COLUMNS = (
    Dealer.id.label("dealer_id"),
    Dealer.code.label("dealer_code"),
    Dealer.name.label("dealer_name"),
    Dealer.search_text,
)
PRODUCT_COLUMNS = (
    Product.id.label("product_id"),
    Product.sku,
    Product.name.label("product_name"),
    Product.search_text,
)

ReportT = TypeVar("ReportT", bound=ReportPage[Any, Any])


@dataclass(frozen=True)
class ReportTable:
    """`statement` selects DEALER_COLUMNS or PRODUCT_COLUMNS, then the figures."""

    file_stem: str
    statement: Select[Any]
    main_label: str
    total_labels: tuple[str, ...]


def _get_sort_order(table: ReportTable, rows: CTE, sort: str | None) -> SortOrder:
    id_column, code_column, name_column, name_key, *figures = rows.c
    sort_columns: dict[str, Any] = {
        "name": name_key,
        to_camel(name_column.name): name_key,
        to_camel(code_column.name): code_column,
        # Keys cannot be null. Only attainment can be, and no figure is negative.
        **{to_camel(figure.name): func.coalesce(figure, -1) for figure in figures},
    }
    sort = sort or f"-{to_camel(table.main_label)}"
    sort_column = sort_columns.get(sort.removeprefix("-"))
    if sort_column is None:
        raise FieldError({"sort": "Choose a column of this report."})
    return SortOrder([sort_column, id_column], descending=sort.startswith("-"))


def _select_chart(table: ReportTable, rows: CTE) -> Label[str]:
    """Select the entries as JSON text. Every row of a page repeats it, and only one is parsed."""
    id_column, _, name_column, *_ = rows.c
    value = rows.c[table.main_label]
    top_rows = (
        select(id_column.label("id"), name_column.label("name"), value.label("value"))
        .where(value > 0)
        .order_by(value.desc(), id_column.desc())
        .limit(CHART_ENTRY_COUNT)
        .subquery()
    )
    # The value is text, because a JSON number would be parsed as a float.
    entry = func.json_build_object(
        "id", top_rows.c.id, "name", top_rows.c.name, "value", cast(top_rows.c.value, Text)
    )
    entries = select(entry).order_by(top_rows.c.value.desc(), top_rows.c.id.desc())
    return cast(func.to_json(func.array(entries.scalar_subquery())), Text).label("chart")


async def _fetch_report_page(
    transaction: Transaction,
    table: ReportTable,
    period: Period,
    parameters: ReportParameters,
    schema: type[ReportT],
) -> ReportT:
    rows = table.statement.cte("report_rows")
    summary = select(
        func.count().label("row_count"),
        _select_chart(table, rows),
        *(
            func.coalesce(func.sum(rows.c[label]), 0).label(f"total_{label}")
            for label in table.total_labels
        ),
    ).cte("report_summary")
    page_rows, next_cursor = await fetch_page_rows(
        transaction,
        select(rows, summary).join_from(rows, summary, true()),
        _get_sort_order(table, rows, parameters.sort),
        parameters,
    )
    summary_row = page_rows[0] if page_rows else await transaction.fetch_row(select(summary))
    return schema(
        **vars(period),
        items=convert_to_dicts(page_rows),
        next_cursor=next_cursor,
        totals={label: getattr(summary_row, f"total_{label}") for label in table.total_labels},
        row_count=summary_row.row_count,
        chart=None if parameters.cursor else from_json(summary_row.chart),
    )


async def _export_report(
    transaction: Transaction, table: ReportTable, sort: str | None
) -> Response:
    """A report has at most one row for each dealer or product, so its rows fit in memory."""
    rows = table.statement.cte("report_rows")
    _, code_column, name_column, _, *figures = rows.c
    columns = [name_column, code_column, *figures]
    labels = [column.name for column in columns]
    statement = _get_sort_order(table, rows, sort).sort_statement(select(*columns))
    export_rows = await transaction.fetch_rows(statement)

    def sum_figure(label: str) -> Any:
        index = labels.index(label)
        return sum(map(itemgetter(index), export_rows), rows.c[label].type.python_type(0))

    totals = [sum_figure(item.name) if item.name in table.total_labels else "" for item in figures]
    return create_csv_response(table.file_stem, labels, export_rows, [["Total", "", *totals]])


async def render_report(
    transaction: Transaction,
    table: ReportTable,
    period: Period,
    parameters: ReportParameters,
    schema: type[ReportT],
) -> ReportT | Response:
    if parameters.format == "csv":
        return await _export_report(transaction, table, parameters.sort)
    return await _fetch_report_page(transaction, table, period, parameters, schema)
