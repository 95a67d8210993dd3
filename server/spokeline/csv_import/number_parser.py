"""Parses a column of numbers with either decimal mark, digit groups and a unit."""

import re
import unicodedata
from collections.abc import Collection
from decimal import Decimal

from babel.numbers import list_currencies

from spokeline.csv_import.conventions import CellError, find_conventions, select_values
from spokeline.csv_import.schemas import FieldKind

_MAX_CELL_LENGTH = 40
_OPPOSITE_MARKS = {".": ",", ",": "."}
_CURRENCY_NAMES = {*list_currencies(), "kr", "kr.", "zł", "Kč", "Ft", "Fr.", "Rs", "Rs.", "R", "RM"}
_CELL_PATTERN = re.compile(r"(\D*?)((?:[0-9]|(?<![^\W\d])[.,][0-9])(?:[0-9.,'’\s]*[0-9])?)(\D*)")
_PLAIN_PATTERN = re.compile(r"[0-9]{1,37}(?:([.,])[0-9]{1,2})?")
_EXPONENT_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?[Ee][+-]?[0-9]{1,2}")
_SIGN_PATTERN = re.compile(r"[-−–+()\s]")
_INVALID_MESSAGES = {
    "amount": "Enter an amount such as 1234.50.",
    "percentage": "Enter a percentage such as 8.25.",
    "integer": "Enter a whole number.",
}


def _compile_digits_pattern(decimal_mark: str) -> re.Pattern[str]:
    separator = rf"[{_OPPOSITE_MARKS[decimal_mark]}'’\s]"
    thousands = rf"[1-9]\d{{0,2}}(?:{separator}\d{{3}})+"
    lakhs = rf"[1-9]\d?(?:{separator}\d\d)+{separator}\d{{3}}"
    return re.compile(rf"(\d*|{thousands}|{lakhs})(?:[{decimal_mark}](\d+))?")


_DIGITS_PATTERNS = {mark: _compile_digits_pattern(mark) for mark in _OPPOSITE_MARKS}


def _is_currency(unit: str) -> bool:
    has_symbol = re.fullmatch(r"[A-Z]{0,3}(\W)[A-Z]{0,3}", unit)
    if has_symbol and unicodedata.category(has_symbol[1]) == "Sc":
        return True
    return unit in _CURRENCY_NAMES


def _is_valid_unit(unit: str, kind: FieldKind) -> bool:
    return unit == "%" if kind == "percentage" else kind == "amount" and _is_currency(unit)


def _parse_plain_number(cell: str) -> Decimal:
    return Decimal(cell.replace(",", "."))


def _interpret_cell(cell: str, kind: FieldKind) -> dict[str, Decimal]:
    """Return the value of `cell` under each decimal mark that makes it a number."""
    if len(cell) > _MAX_CELL_LENGTH:
        return {}
    if plain := _PLAIN_PATTERN.fullmatch(cell):
        return dict.fromkeys(plain[1] or ".,", _parse_plain_number(cell))
    if _EXPONENT_PATTERN.fullmatch(cell):
        return dict.fromkeys(".,", _parse_plain_number(cell))
    match = _CELL_PATTERN.fullmatch(cell)
    if not match:
        # The accounting format shows zero as a currency sign and a dash.
        is_zero = "-" in cell and kind == "amount" and _is_currency(_SIGN_PATTERN.sub("", cell))
        return dict.fromkeys(".,", Decimal(0)) if is_zero else {}
    prefix, digits, suffix = match.groups()
    unit = _SIGN_PATTERN.sub("", prefix + suffix)
    if unit and not _is_valid_unit(unit, kind):
        return {}
    sign = "-" if re.search(r"[-−–()]", prefix + suffix) else ""
    values = {}
    for mark, pattern in _DIGITS_PATTERNS.items():
        if parts := pattern.fullmatch(digits):
            whole_digits = re.sub(r"\D", "", parts[1])
            values[mark] = Decimal(f"{sign}{whole_digits}.{parts[2] or ''}")
    return values


def _find_marks_from_groups(interpretations: dict[str, dict[str, Decimal]]) -> set[str]:
    """Return the decimal marks that cells such as `10,000` imply by being digit groups.

    Only a fixed three-decimal format writes a trailing zero as a third decimal. A whole number in
    the column, or a sign of the two-decimal currency in the cell, rules that format out.
    """
    has_whole_number = any(
        len(values) == 2 and values["."] == values[","] for values in interpretations.values()
    )
    return {
        _OPPOSITE_MARKS[match[1]]
        for cell, values in interpretations.items()
        if len(values) == 2
        and (match := re.search(r"([.,])\d\d0", cell))
        and (has_whole_number or any(map(_is_currency, re.split(r"[\d.,\s]+", cell))))
    }


def _describe_ambiguity(values: list[Decimal]) -> str:
    small, large = sorted(values, key=abs)
    return (
        f"This could be {large:f} or {small.normalize():f}, and nothing else in the column settles "
        "it. Write it without a thousands separator and with at most 2 decimals."
    )


def parse_numbers(cells: Collection[str], kind: FieldKind) -> dict[str, Decimal | CellError]:
    # A plain number has one value under either decimal mark, so such a column needs no settling.
    if all(map(_PLAIN_PATTERN.fullmatch, cells)):
        return {cell: _parse_plain_number(cell) for cell in cells}
    interpretations = {cell: _interpret_cell(cell, kind) for cell in cells}
    marks = find_conventions(interpretations.values()) or _find_marks_from_groups(interpretations)
    if kind == "integer" and not marks:
        # 1,200 is a whole number under one decimal mark only; 1,000 stays ambiguous.
        interpretations = {
            cell: {mark: value for mark, value in values.items() if value == int(value)}
            for cell, values in interpretations.items()
        }
    return select_values(interpretations, marks, _INVALID_MESSAGES[kind], _describe_ambiguity)


def parse_integers(cells: Collection[str]) -> dict[str, int | CellError]:
    fraction_error = CellError(_INVALID_MESSAGES["integer"])
    integers: dict[str, int | CellError] = {}
    for cell, value in parse_numbers(cells, "integer").items():
        if isinstance(value, CellError):
            integers[cell] = value
        else:
            integers[cell] = int(value) if value == int(value) else fraction_error
    return integers
