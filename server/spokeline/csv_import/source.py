"""Matches a file's columns to a resource's fields and parses its rows and default values."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import repeat
from typing import Any

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel

from spokeline.core.errors import FieldError
from spokeline.core.rows import RowValues
from spokeline.core.validation_messages import describe_validation_error
from spokeline.csv_import.conventions import CellError
from spokeline.csv_import.fields import ImportField, parse_cells
from spokeline.csv_import.schemas import ImportOptions
from spokeline.csv_import.table_reader import Table, normalize_header, read_table

# The key in a row's errors for a fault of the whole row.
WHOLE_ROW = ""

_MAX_EXAMPLE_LENGTH = 100
_MAX_DEFAULT_LENGTH = 300
_EXTRA_CELLS_MESSAGE = (
    "This row has more cells than there are column headings. Add the heading, or put quotation "
    "marks around a value that contains the separator."
)


@dataclass(slots=True)
class SourceRow:
    """`values` has the non-empty, parsable cells by field name; `errors` is keyed by API name."""

    number: int
    values: RowValues
    errors: dict[str, str]


@dataclass(frozen=True)
class Source:
    """Holds columns and builds rows on demand, which keeps a large file's rows out of memory."""

    example_cells: dict[str, str]
    column_mapping: dict[str, str | None]
    default_values: RowValues
    row_numbers: list[int]
    # By field name. An empty or unparsable cell is None.
    columns: dict[str, list[Any]]
    errors_by_row_number: dict[int, dict[str, str]]

    def get_text_column(self, name: str) -> list[str]:
        """Return each row's value of the text field `name`, or else its default, or else ""."""
        default = self.default_values.get(name, "")
        return [value or default for value in self.columns.get(name, repeat(None, self.row_count))]

    def collect_values(self, name: str) -> list[str]:
        """Return the distinct values of the text field `name`, in file order."""
        return list(filter(None, dict.fromkeys(self.get_text_column(name))))

    def generate_rows(self) -> Iterator[SourceRow]:
        for index, number in enumerate(self.row_numbers):
            values = {
                name: value
                for name, column in self.columns.items()
                if (value := column[index]) is not None
            }
            yield SourceRow(number, values, self.errors_by_row_number.get(number, {}))

    @property
    def row_count(self) -> int:
        return len(self.row_numbers)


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


def _parse_columns(
    fields: Sequence[ImportField], table: Table, column_mapping: Mapping[str, str | None]
) -> tuple[dict[str, list[Any]], dict[int, dict[str, str]]]:
    """Return the `columns` and `errors_by_row_number` of a Source."""
    columns = {}
    errors: dict[int, dict[str, str]] = {}
    for field in fields:
        if not (header := column_mapping[field.api_name]):
            continue
        cells = table.columns[header]
        values_by_cell = parse_cells(field, cells)
        if not values_by_cell:
            columns[field.name] = [cell or None for cell in cells]
            continue
        columns[field.name] = values = list(map({**values_by_cell, "": None}.get, cells, cells))
        if CellError not in map(type, values_by_cell.values()):
            continue
        for index, number in enumerate(table.row_numbers):
            if isinstance(error := values[index], CellError):
                errors.setdefault(number, {})[field.api_name] = error.message
                values[index] = None
    for number in table.long_row_numbers:
        errors[number] = {WHOLE_ROW: _EXTRA_CELLS_MESSAGE}
    return columns, errors


def read_source(
    content: bytes, fields: Sequence[ImportField], schema: type[BaseModel], options: ImportOptions
) -> Source:
    default_values = _parse_default_values(fields, schema, options.default_values)
    table = read_table(content, {header for field in fields for header in field.known_headers})
    column_mapping = _map_columns(fields, list(table.columns), options.column_mapping)
    example_cells = {
        header: next(filter(None, cells), "")[:_MAX_EXAMPLE_LENGTH]
        for header, cells in table.columns.items()
    }
    columns, errors = _parse_columns(fields, table, column_mapping)
    return Source(example_cells, column_mapping, default_values, table.row_numbers, columns, errors)
