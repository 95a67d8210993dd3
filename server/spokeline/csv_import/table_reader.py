"""Turns an uploaded file into named columns of trimmed text."""

import csv
import io
import re
from collections.abc import Collection, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import chain, islice, zip_longest
from math import inf
from statistics import median_low

from charset_normalizer import from_bytes

from spokeline.core.csv_export import FORMULA_PATTERN
from spokeline.core.errors import FieldError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_LENGTH = 100

# In order of precedence. The library ranks by likeness to prose, which misjudges codes and names.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ",;\t"
_HEADER_SEARCH_ROW_COUNT = 30
# The ZIP container of .xlsx and .ods, and the compound file of .xls.
_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
_TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')

# A row's number as a spreadsheet shows it, and its cells up to the last non-empty one.
NumberedRow = tuple[int, list[str]]


class FileError(FieldError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


@dataclass(frozen=True)
class Table:
    """`columns` is keyed by unique, non-empty headers, and has a cell for each of `row_numbers`."""

    columns: dict[str, Sequence[str]]
    row_numbers: list[int]
    # The rows with more cells than there are headers.
    long_row_numbers: list[int]


def normalize_header(header: str) -> str:
    """Drop case, spacing, punctuation and a unit in brackets, as in `Unit price (USD)`."""
    return re.sub(r"\([^()]*\)$|[\W_]", "", header).casefold()


def _decode_content(content: bytes) -> str:
    if content.startswith(_WORKBOOK_SIGNATURES):
        raise FileError(
            "This is a spreadsheet workbook, such as .xlsx. Save it as CSV and choose that file."
        )
    matches = from_bytes(
        content, cp_isolation=_ENCODINGS, threshold=inf, preemptive_behaviour=False
    )
    match = min(matches, key=lambda match: _ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise FileError("This file is not readable text. Save it as CSV UTF-8 and try again.")
    return str(match).lstrip("\ufeff")


def _remove_text_marker(cell: str) -> str:
    """Remove the export's apostrophe, or the `="0017"` with which other systems keep zeros."""
    if cell.startswith("'"):
        return cell[1:] if FORMULA_PATTERN.match(cell) else cell
    match = _TEXT_FORMULA_PATTERN.fullmatch(cell)
    return match[1].strip() if match else cell


def _remove_text_markers(cells: Sequence[str]) -> Sequence[str]:
    text = "".join(cells)
    return list(map(_remove_text_marker, cells)) if "'" in text or '="' in text else cells


def _parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # The appended empty line parses as an empty record unless a quote is still open.
    lines = chain(io.StringIO(text, newline=None), ["\n"])
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True)


def _read_rows(text: str, delimiter: str) -> Iterator[NumberedRow]:
    """Yield the non-empty rows. Empty rows count, and a multi-line cell counts once."""
    row_number = 0
    record: list[str] = []
    try:
        for row_number, record in enumerate(_parse_records(text, delimiter), start=1):
            cells = list(map(str.strip, record))
            while cells and not cells[-1]:
                cells.pop()
            if cells:
                yield row_number, cells
    except csv.Error:
        raise FileError(
            f"Row {row_number + 1} has a cell that is too long, or a quotation mark that is "
            "never closed."
        ) from None
    if record:
        raise FileError(f"Row {row_number} has a quotation mark that is never closed.")


def _read_leading_rows(text: str, delimiter: str) -> list[NumberedRow]:
    """Return the first rows that `delimiter` can parse. The full read reports any error."""
    rows: list[NumberedRow] = []
    with suppress(FileError):
        rows.extend(islice(_read_rows(text, delimiter), _HEADER_SEARCH_ROW_COUNT))
    return rows


def _count_known_headers(cells: list[str], known_headers: Collection[str]) -> int:
    names = {normalize_header(cell[:MAX_HEADER_LENGTH]) for cell in cells[:MAX_COLUMN_COUNT]}
    return len(names.intersection(known_headers))


def _score_delimiter(rows: list[NumberedRow], known_headers: Collection[str]) -> tuple[int, ...]:
    """Rank by recognised headers, then by the number of rows that are split, then by width."""
    known_count = max((_count_known_headers(cells, known_headers) for _, cells in rows), default=0)
    widths = [len(cells) for _, cells in rows if len(cells) > 1]
    return known_count, len(widths), min(widths, default=0)


def _find_header_row(rows: list[NumberedRow], known_headers: Collection[str]) -> NumberedRow:
    """Return the row that names most fields, or else the first one as full as a typical row."""
    best_row = max(rows, key=lambda row: _count_known_headers(row[1], known_headers))
    if _count_known_headers(best_row[1], known_headers) >= 2:
        return best_row
    filled_counts = [sum(map(bool, cells)) for _, cells in rows]
    typical_count = median_low([count for count in filled_counts if count > 1] or [1])
    return next(
        row for row, count in zip(rows, filled_counts, strict=True) if count >= typical_count
    )


def _name_columns(cells: Sequence[str]) -> list[str]:
    headers: list[str] = []
    for index, cell in enumerate(cells):
        header = " ".join(cell.split())[:MAX_HEADER_LENGTH] or f"Column {index + 1}"
        while header in headers:
            header += f" (column {index + 1})"
        headers.append(header)
    return headers


def _build_table(header_cells: list[str], rows: list[NumberedRow]) -> Table:
    headers = _name_columns(_remove_text_markers(header_cells))
    columns = zip_longest(headers, *(cells for _, cells in rows), fillvalue="")
    return Table(
        {column[0]: _remove_text_markers(column[1:]) for column in islice(columns, len(headers))},
        [number for number, _ in rows],
        [number for number, cells in rows if len(cells) > len(headers)],
    )


def read_table(content: bytes, known_headers: Collection[str]) -> Table:
    """Raise FileError unless `content` is a table. `known_headers` are normalized."""
    text = _decode_content(content)
    leading_rows = {delimiter: _read_leading_rows(text, delimiter) for delimiter in _DELIMITERS}
    delimiter = max(_DELIMITERS, key=lambda d: _score_delimiter(leading_rows[d], known_headers))
    rows = list(islice(_read_rows(text, delimiter), MAX_ROW_COUNT + _HEADER_SEARCH_ROW_COUNT + 1))
    if not rows:
        raise FileError("This file is empty.")

    header_number, header_cells = _find_header_row(rows[:_HEADER_SEARCH_ROW_COUNT], known_headers)
    rows = [row for row in rows if row[0] > header_number]
    if len(rows) > MAX_ROW_COUNT:
        raise FileError(f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into parts.")
    if len(header_cells) > MAX_COLUMN_COUNT:
        raise FileError(f"This file has more than {MAX_COLUMN_COUNT} columns. Remove unused ones.")
    # Joined files and paged reports repeat their header.
    rows = [row for row in rows if row[1] != header_cells]
    if not rows:
        raise FileError("This file has no rows below its column headings.")
    return _build_table(header_cells, rows)
