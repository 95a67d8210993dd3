import csv
import io
from datetime import date
from decimal import Decimal

from babel.numbers import format_currency, format_decimal
from hypothesis import given, settings
from hypothesis import strategies as st

from spokeline.core.csv_export import format_cell
from spokeline.csv_import.conventions import CellError
from spokeline.csv_import.date_parser import parse_dates
from spokeline.csv_import.number_parser import parse_integers, parse_numbers
from spokeline.csv_import.table_reader import FileError, read_table

FUZZ_SETTINGS = settings(derandomize=True, database=None, deadline=None, max_examples=200)
KNOWN_HEADERS = {"sku", "name"}
LOCALES = st.sampled_from(["en_US", "de_DE", "fr_FR", "de_CH", "en_IN", "pt_BR", "sv_SE"])
AMOUNTS = st.lists(st.decimals(0, 10**9, places=2) | st.integers(0, 10**5), min_size=1, max_size=5)
CELLS = st.text("ab1 ,;\t\"'=+-@\néß€", min_size=1, max_size=8).filter(lambda s: s == s.strip())
ROWS = st.lists(st.lists(CELLS, min_size=2, max_size=2), min_size=1, max_size=5)
NUMERIC_TEXT = st.text("0123456789.,' -/:()$%€Te٣²", min_size=1, max_size=14) | st.text(min_size=1)


@FUZZ_SETTINGS
@given(st.binary(max_size=200) | st.text("ab,;\t\"\r\n ='\ufeff", max_size=60).map(str.encode))
def test_arbitrary_bytes_give_a_table_or_a_file_error(content):
    try:
        table = read_table(content, KNOWN_HEADERS)
    except FileError as error:
        assert list(error.field_messages) == ["file"]  # noqa: PT017
    else:
        assert table.row_numbers
        assert all(table.columns)
        assert {len(cells) for cells in table.columns.values()} == {len(table.row_numbers)}


@FUZZ_SETTINGS
@given(ROWS, st.sampled_from(",;\t"), st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]))
def test_exported_cells_are_read_back_exactly(rows, delimiter, encoding):
    buffer = io.StringIO()
    writer = csv.writer(buffer, delimiter=delimiter)
    writer.writerows([["sku", "name"], *(map(format_cell, row) for row in rows)])

    table = read_table(buffer.getvalue().encode(encoding), KNOWN_HEADERS)

    assert list(map(list, zip(*table.columns.values(), strict=True))) == rows


@FUZZ_SETTINGS
@given(AMOUNTS, LOCALES, st.sampled_from(["USD", "EUR", "INR"]))
def test_amounts_in_a_currency_format_keep_their_values(amounts, locale, currency):
    column = {format_currency(amount, currency, locale=locale): amount for amount in amounts}

    assert parse_numbers(column, "amount") == column


@FUZZ_SETTINGS
@given(AMOUNTS, LOCALES)
def test_amounts_in_a_general_format_are_exact_or_errors(amounts, locale):
    column = {format_decimal(amount, locale=locale): amount for amount in amounts}

    for cell, value in parse_numbers(column, "amount").items():
        assert value == column[cell] or "could be" in value.message


@FUZZ_SETTINGS
@given(st.lists(NUMERIC_TEXT, max_size=5))
def test_arbitrary_cells_give_values_or_cell_errors(column):
    amounts = parse_numbers(column, "amount")

    assert all(isinstance(value, Decimal | CellError) for value in amounts.values())
    assert all(isinstance(value, int | CellError) for value in parse_integers(column).values())
    assert all(isinstance(value, date | CellError) for value in parse_dates(column).values())
