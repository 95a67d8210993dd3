from datetime import date
from decimal import Decimal

import pytest

from spokeline.csv_import.conventions import CellError
from spokeline.csv_import.date_parser import parse_dates
from spokeline.csv_import.number_parser import parse_integers, parse_numbers


@pytest.mark.parametrize(
    ("column", "expected"),
    [
        (["1,234,567"], "1234567"),
        (["1.234.567,8"], "1234567.8"),
        (["1'234.50"], "1234.5"),
        (["1\u202f234,50 €"], "1234.5"),
        (["₹1,23,456.00"], "123456"),
        (["US$ 12"], "12"),
        (["12.50 USD"], "12.5"),
        (["Rs. 500"], "500"),
        (["Rs.500"], "500"),
        (["$.50"], "0.5"),
        ([".5"], "0.5"),
        (["0,500"], "0.5"),
        (["$ -"], "0"),
        (["1.2345E+03"], "1234.5"),
        (["(5.00)"], "-5"),
        (["−$5"], "-5"),
        (["5-"], "-5"),
        (["1,800", "12.50"], "1800"),
        (["1,800", "12,50"], "1.8"),
        (["10,000", "500"], "10000"),
        (["$10,000"], "10000"),
    ],
)
def test_first_amount_of_a_column_has_the_expected_value(column, expected):
    assert parse_numbers(column, "amount")[column[0]] == Decimal(expected)


@pytest.mark.parametrize(
    "column", [["1,800"], ["1.234", "5"], ["1,800", "12,50", "12.50"], ["1.500", "2.250"]]
)
def test_amount_that_its_column_does_not_settle_is_ambiguous(column):
    assert "could be" in parse_numbers(column, "amount")[column[0]].message


@pytest.mark.parametrize(
    "cell", ["free", "-", "12%", "5k", "12 PCS", "1,2,3", "12 34", "1-2", "1e999", "NaN", "9" * 50]
)
def test_text_that_is_not_an_amount_is_an_error(cell):
    assert parse_numbers([cell], "amount")[cell] == CellError("Enter an amount such as 1234.50.")


@pytest.mark.parametrize(
    ("column", "expected"),
    [(["12.0"], 12), (["1,200"], 1200), (["1,000", "7"], 1000), (["5.000", "0.000"], 5)],
)
def test_first_integer_of_a_column_has_the_expected_value(column, expected):
    assert parse_integers(column)[column[0]] == expected


@pytest.mark.parametrize("column", [["2.5"], ["$5"], ["5.000"], ["2.500", "0.000"]])
def test_fractional_or_ambiguous_integer_is_an_error(column):
    assert isinstance(parse_integers(column)[column[0]], CellError)


@pytest.mark.parametrize(
    "column",
    [
        ["2027-03-04"],
        ["2027/3/4"],
        ["20270304"],
        ["2027-03-04 00:00:00"],
        ["2027-03-04T23:30:00-06:00"],
        ["4-Mar-27"],
        ["4 MARCH 2027"],
        ["Thursday, March 4th, 2027"],
        ["46450"],
        ["04/03/2027", "13/03/2027"],
        ["3/4/27 12:00 AM", "3/13/27 12:00 AM"],
        ["04.03.2027", "31.01.2027"],
    ],
)
def test_first_date_of_a_column_is_the_fourth_of_march(column):
    assert parse_dates(column)[column[0]] == date(2027, 3, 4)


@pytest.mark.parametrize(
    "column",
    [["03/04/2027"], ["03/04/2027", "2027-01-31"], ["03/04/2027", "13/01/2027", "01/13/2027"]],
)
def test_date_that_its_column_does_not_settle_is_ambiguous(column):
    assert "3 April 2027 or 4 March 2027" in parse_dates(column)[column[0]].message


@pytest.mark.parametrize("cell", ["2027-02-30", "13/13/2027", "4 March", "soon", "12", "1/2/345"])
def test_text_that_is_not_a_date_is_an_error(cell):
    assert parse_dates([cell])[cell] == CellError("Enter a date such as 2027-03-24.")
