"""Declares an importable field, and parses a column's cells into that field's values."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from pydantic.alias_generators import to_camel

from spokeline.csv_import.conventions import CellError
from spokeline.csv_import.date_parser import parse_dates
from spokeline.csv_import.number_parser import parse_integers, parse_numbers
from spokeline.csv_import.schemas import FieldKind
from spokeline.csv_import.table_reader import normalize_header

_BOOLEANS = dict.fromkeys(["yes", "y", "true", "t", "1", "active"], True) | dict.fromkeys(
    ["no", "n", "false", "f", "0", "inactive"], False
)
_SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[.,]\d+E\+\d\d")
_SCIENTIFIC_NOTATION_ERROR = CellError(
    "A spreadsheet has shortened this number and lost digits. "
    "Format the column as text and enter it again."
)


@dataclass(frozen=True)
class ImportField:
    """`name` is snake_case. `aliases` are other headers that match, after name and label."""

    name: str
    label: str
    kind: FieldKind = "text"
    aliases: tuple[str, ...] = ()
    required: bool = True
    allows_default: bool = False
    choices: tuple[str, ...] = ()

    @cached_property
    def api_name(self) -> str:
        return to_camel(self.name)

    @cached_property
    def known_headers(self) -> list[str]:
        return [normalize_header(header) for header in (self.name, self.label, *self.aliases)]


# The export's columns that identify a record and its version. They are never written.
EXPORT_FIELDS = (
    ImportField("id", "Exported ID", required=False),
    ImportField("updated_at", "Exported version", required=False),
)


def parse_cells(field: ImportField, column: Iterable[str]) -> Mapping[str, Any]:
    """Map each distinct non-empty cell of `column` to its value or its CellError.

    Valid text is its own value, so it is left out.
    """
    if field.kind == "text":
        is_truncated = _SCIENTIFIC_NOTATION_PATTERN.fullmatch
        return {
            cell: _SCIENTIFIC_NOTATION_ERROR
            for cell in column
            if "E+" in cell and is_truncated(cell)
        }
    cells = set(column) - {""}
    match field.kind:
        case "amount" | "percentage":
            return parse_numbers(cells, field.kind)
        case "integer":
            return parse_integers(cells)
        case "date":
            return parse_dates(cells)
        case "boolean":
            error = CellError("Enter yes or no.")
            return {cell: _BOOLEANS.get(cell.lower(), error) for cell in cells}
        case "choice":
            error = CellError(f"Enter {' or '.join(field.choices)}.")
            return {
                cell: cell.lower() if cell.lower() in field.choices else error for cell in cells
            }
