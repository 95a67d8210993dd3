"""Parses a column of dates in the forms that spreadsheets write."""

import calendar
import re
from collections.abc import Collection
from contextlib import suppress
from datetime import date, timedelta

from spokeline.csv_import.conventions import CellError, find_conventions, select_values

_MAX_CELL_LENGTH = 60
_SERIAL_EPOCH = date(1899, 12, 30)
_ORDERS = ("day_first", "month_first")
_TIME_PATTERN = re.compile(r"[t\s,]+\d\d?:\d\d[\d:.,]*\s*([ap]m)?\s*(z|utc|[+-][\d:]+)?$")
# The names are English, because the server never calls setlocale.
_MONTH_NUMBERS = {"sept": 9} | {
    names[number].lower(): number
    for names in (calendar.month_name, calendar.month_abbr)
    for number in range(1, 13)
}
_WEEKDAY_NAMES = {name.lower() for name in (*calendar.day_name, *calendar.day_abbr)}


def _list_date_parts(text: str) -> dict[str, tuple[str, str, str]]:
    """Return the year, month and day that `text` has under each order."""
    tokens = [
        token for token in re.split(r"[-/.,\s]+", text) if token and token not in _WEEKDAY_NAMES
    ]
    if compact := re.fullmatch(r"(\d{4})(\d\d)(\d\d)", text):
        tokens = list(compact.groups())
    if len(tokens) != 3:
        return {}
    first, second, third = (re.sub(r"(?<=\d)(st|nd|rd|th)$", "", token) for token in tokens)
    if re.fullmatch(r"\d{4}", first):
        return dict.fromkeys(_ORDERS, (first, second, third))
    if first in _MONTH_NUMBERS:
        return dict.fromkeys(_ORDERS, (third, first, second))
    if second in _MONTH_NUMBERS:
        return dict.fromkeys(_ORDERS, (third, second, first))
    return {"day_first": (third, second, first), "month_first": (third, first, second)}


def _build_date(year: str, month: str, day: str) -> date:
    if not re.fullmatch(r"(\d\d){1,2}", year):
        raise ValueError("year must have 2 or 4 digits")
    # The POSIX pivot: 69 to 99 are in the 1900s.
    century = 0 if len(year) == 4 else 1900 if int(year) >= 69 else 2000
    return date(century + int(year), _MONTH_NUMBERS.get(month) or int(month), int(day))


def _interpret_cell(cell: str) -> dict[str, date]:
    """Return the value of `cell` under each order that makes it a date. A time is dropped."""
    if len(cell) > _MAX_CELL_LENGTH:
        return {}
    text = _TIME_PATTERN.sub("", cell.lower())
    if re.fullmatch(r"[3-6]\d{4}", text):
        return dict.fromkeys(_ORDERS, _SERIAL_EPOCH + timedelta(days=int(text)))
    values = {}
    for order, parts in _list_date_parts(text).items():
        with suppress(ValueError, OverflowError):
            values[order] = _build_date(*parts)
    return values


def _describe_ambiguity(values: list[date]) -> str:
    first, second = (f"{value.day} {value:%B %Y}" for value in values)
    return (
        f"This could be {first} or {second}, and nothing else in the column settles it. "
        f"Write it as {values[0]} or {values[1]}."
    )


def parse_dates(cells: Collection[str]) -> dict[str, date | CellError]:
    interpretations = {cell: _interpret_cell(cell) for cell in cells}
    orders = find_conventions(interpretations.values())
    return select_values(
        interpretations, orders, "Enter a date such as 2027-03-24.", _describe_ambiguity
    )
