"""Streams CSV: UTF-8 with one BOM, plain numbers, and text that no spreadsheet evaluates."""

import csv
import io
import re
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any

from fastapi.responses import Response, StreamingResponse
from pydantic.alias_generators import to_camel
from sqlalchemy import Select

from spokeline.core.database import Transaction
from spokeline.core.money import format_money

# The `responses` argument of a route that also answers with CSV.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"text/csv": {}}}}

# Leading apostrophes are included so that removing one on import restores any text exactly.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")

# Each concurrent export holds one batch in memory.
_BATCH_SIZE = 250

CsvRows = Iterable[Sequence[Any]]


def _format_text(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def _format_timestamp(timestamp: datetime) -> str:
    return timestamp.isoformat().replace("+00:00", "Z")


_FORMATTERS: dict[type, Callable[[Any], str]] = {
    str: _format_text,
    Decimal: format_money,
    bool: lambda value: "yes" if value else "no",
    datetime: _format_timestamp,
}


def format_cell(value: Any) -> Any:
    formatter = _FORMATTERS.get(type(value))
    return formatter(value) if formatter else value


def _format_column(values: Sequence[Any]) -> Iterable[Any]:
    """Choose the formatter once, unless the column has several types or empty cells."""
    value_type, *other_types = set(map(type, values))
    formatter = format_cell if other_types else _FORMATTERS.get(value_type)
    return map(formatter, values) if formatter else values


def _encode_rows(rows: CsvRows) -> str:
    columns = map(_format_column, zip(*rows, strict=True))
    buffer = io.StringIO()
    csv.writer(buffer).writerows(zip(*columns, strict=True))
    return buffer.getvalue()


def _encode_header(column_labels: Sequence[str]) -> str:
    return "\ufeff" + _encode_rows([[to_camel(label) for label in column_labels]])


def _build_headers(file_stem: str) -> dict[str, str]:
    """`file_stem` is ASCII chosen by the server."""
    return {"Content-Disposition": f'attachment; filename="{file_stem}.csv"'}


def create_csv_response(
    file_stem: str, column_labels: Sequence[str], rows: CsvRows, footer_rows: CsvRows = ()
) -> Response:
    content = _encode_header(column_labels) + _encode_rows(rows) + _encode_rows(footer_rows)
    return Response(content, media_type="text/csv", headers=_build_headers(file_stem))


def export_statement(
    transaction: Transaction, name: str, statement: Select[Any], column_labels: Sequence[str]
) -> StreamingResponse:
    """Stream the columns of the sorted `statement` that `column_labels` names."""
    columns = (statement.selected_columns[label] for label in column_labels)
    export_query = statement.with_only_columns(*columns, maintain_column_froms=True)

    async def generate_chunks() -> AsyncIterator[str]:
        yield _encode_header(column_labels)
        # The request's transaction has ended by the time the body is sent.
        async with (
            transaction.database.engine.connect() as connection,
            connection.stream(export_query) as result,
        ):
            while chunk := _encode_rows(await result.fetchmany(_BATCH_SIZE)):
                yield chunk

    headers = _build_headers(f"{name}-{transaction.today}")
    return StreamingResponse(generate_chunks(), media_type="text/csv", headers=headers)
