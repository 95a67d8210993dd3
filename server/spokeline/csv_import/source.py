"""Matches a file's columns to a resource's fields and parses its rows and default values."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel

from spokeline.core.errors import FieldError
from spokeline.core.validation_messages import describe_validation_error
from spokeline.core.writes import RowValues
from spokeline.csv_import.conventions import CellError
from spokeline.csv_import.fields import ImportField, parse_cells
from spokeline.csv_import.schemas import ImportOptions
from spokeline.csv_import.table_reader import Table, normalize_header, read_table

# The key in a row's errors for a fault of the whole row.
WHOLE_ROW = ""

_MAX_EXAMPLE_LENGTH = 100
_MAX_DEFAULT_LENGTH = 300


@dataclass(slots=True)
class SourceRow:
    """`values` has the non-empty, parsable cells by field name; `errors` is keyed by API name."""

    number: int
    values: RowValues
    errors: dict[str, str]


@dataclass(frozen=True)
class Source:
    example_cells: dict[str, str]
    column_mapping: dict[str, str | None]
    default_values: RowValues
    rows: list[SourceRow]

    def collect_values(self, name: str) -> list[Any]:
        """Return the distinct values of the field `name`, default included, in file order."""
        default = self.default_values.get(name)
        return list(filter(None, dict.fromkeys(row.values.get(name, default) for row in self.rows)))


def _map_columns(
    fields: Sequence[ImportField], headers: list[str], overrides: Mapping[str, str | None]
) -> dict[str, str | None]:
    """Return each field's header. A header that `overrides` uses matches no other field."""
    headers_by_key: dict[str, str] = {}
    for header in headers:
        if header not in overrides.values():
            headers_by_key.setdefault(normalize_header(header), header)
    mapping = {
        field.api_name: next(filter(None, map(headers_by_key.get, field.known_headers)), None)
        for field in fields
    }
    for name, override in overrides.items():
        if name not in mapping:
            raise FieldError({"columnMapping": f"Use only these fields: {', '.join(mapping)}."})
        mapping[name] = None if override is None else " ".join(override.split())
        if override is not None and mapping[name] not in headers:
            raise FieldError({f"columnMapping.{name}": "The file has no such column."})
    return mapping


def _parse_default_values(
    fields: Sequence[ImportField], schema: type[BaseModel], inputs: Mapping[str, object]
) -> RowValues:
    fields_by_name = {field.api_name: field for field in fields if field.allows_default}
    if not inputs.keys() <= fields_by_name.keys():
        raise FieldError({"defaultValues": f"Use only these fields: {', '.join(fields_by_name)}."})
    values, errors = {}, {}
    for name, raw_value in inputs.items():
        field = fields_by_name[name]
        cell = "" if raw_value is None else str(raw_value).strip()
        if isinstance(raw_value, list | dict) or len(cell) > _MAX_DEFAULT_LENGTH or "\x00" in cell:
            errors[name] = "This value is not valid."
        elif isinstance(value := parse_cells(field, [cell]).get(cell, cell), CellError):
            errors[name] = value.message
        elif cell:
            values[field.name] = value
    # Validating now reports a bad default once instead of on every row.
    try:
        schema.model_validate({to_camel(name): value for name, value in values.items()})
    except ValidationError as error:
        for item in error.errors():
            if item["type"] != "missing":
                errors[str(item["loc"][0])] = describe_validation_error(item)
    if errors:
        raise FieldError({f"defaultValues.{name}": message for name, message in errors.items()})
    return values


def _parse_rows(
    fields: Sequence[ImportField], table: Table, column_mapping: Mapping[str, str | None]
) -> list[SourceRow]:
    columns = [
        (field, table.headers.index(header), parse_cells(field, table.get_column(header)))
        for field in fields
        if (header := column_mapping[field.api_name])
    ]
    rows = []
    for number, cells in table.rows:
        row = SourceRow(number, {}, {})
        rows.append(row)
        for field, index, values_by_cell in columns:
            if index < len(cells) and (cell := cells[index]):
                value = values_by_cell.get(cell, cell)
                if isinstance(value, CellError):
                    row.errors[field.api_name] = value.message
                else:
                    row.values[field.name] = value
        if len(cells) > len(table.headers):
            row.errors = {
                WHOLE_ROW: "This row has more cells than there are column headings. Add the "
                "heading, or put quotation marks around a value that contains the separator."
            }
    return rows


def _find_example_cell(table: Table, index: int) -> str:
    cells = (cells[index] for _, cells in table.rows if index < len(cells))
    return next(filter(None, cells), "")[:_MAX_EXAMPLE_LENGTH]


def read_source(
    content: bytes, fields: Sequence[ImportField], schema: type[BaseModel], options: ImportOptions
) -> Source:
    default_values = _parse_default_values(fields, schema, options.default_values)
    table = read_table(content, {header for field in fields for header in field.known_headers})
    column_mapping = _map_columns(fields, table.headers, options.column_mapping)
    example_cells = {
        header: _find_example_cell(table, index) for index, header in enumerate(table.headers)
    }
    return Source(
        example_cells, column_mapping, default_values, _parse_rows(fields, table, column_mapping)
    )
