"""Money types and line arithmetic. Amounts are Decimals with two places from end to end."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Any, Protocol

from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer, WithJsonSchema
from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, cast

from spokeline.core.errors import FieldError

CENT = Decimal("0.01")
ZERO = Decimal("0.00")
MAX_AMOUNT = Decimal("9999999999.99")
MAX_PERCENTAGE = Decimal(100)
MAX_LINE_COUNT = 500
MAX_NUMBER_LENGTH = 40


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def convert_to_cents(amount: Decimal) -> int:
    return int(amount / CENT)


def convert_cents_column(cents: SQLColumnExpression[int]) -> ColumnElement[Decimal]:
    return cast(cents, Numeric) * CENT


def format_money(amount: Decimal) -> str:
    return f"{amount:.2f}"


def _check_two_places(amount: Decimal) -> Decimal:
    rounded_amount = round_money(amount)
    if rounded_amount != amount:
        raise ValueError("Use at most 2 decimals.")
    return abs(rounded_amount)


def _check_length(value: Any) -> Any:
    if isinstance(value, str) and len(value) > MAX_NUMBER_LENGTH:
        raise ValueError(f"Use at most {MAX_NUMBER_LENGTH} characters.")
    return value


def _describe_input(maximum: Decimal) -> WithJsonSchema:
    """JSON Schema's own `maximum` does not apply to a string."""
    return WithJsonSchema(
        {
            "type": "string",
            "pattern": r"^\d+(\.\d{1,2})?$",
            "maxLength": MAX_NUMBER_LENGTH,
            "x-maximum": str(maximum),
        }
    )


_SERIALIZER = PlainSerializer(format_money, return_type=str, when_used="json")
_JSON_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d{1,2})?$"})
_TWO_PLACES = AfterValidator(_check_two_places)
_LENGTH = BeforeValidator(_check_length)

# Output: an amount or a percentage, as a string with two decimals.
Money = Annotated[Decimal, _SERIALIZER, _JSON_SCHEMA]

# Input.
Amount = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT),
    _TWO_PLACES,
    _LENGTH,
    _SERIALIZER,
    _describe_input(MAX_AMOUNT),
]
PositiveAmount = Annotated[
    Decimal,
    Field(gt=0, le=MAX_AMOUNT),
    _TWO_PLACES,
    _LENGTH,
    _SERIALIZER,
    _describe_input(MAX_AMOUNT),
]
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=MAX_PERCENTAGE),
    _TWO_PLACES,
    _LENGTH,
    _SERIALIZER,
    _describe_input(MAX_PERCENTAGE),
]


class PricedLine(Protocol):
    @property
    def qty(self) -> int: ...
    @property
    def unit_price(self) -> Decimal: ...
    @property
    def tax_rate_pct(self) -> Decimal: ...


@dataclass(frozen=True)
class Totals:
    line_totals: list[Decimal]
    subtotal: Decimal
    tax_total: Decimal
    total: Decimal


def calculate_totals(lines: Iterable[PricedLine]) -> Totals:
    """Round each line half up, then sum the rounded lines."""
    subtotal = ZERO
    line_totals = []
    for line in lines:
        net_amount = line.qty * line.unit_price
        subtotal += net_amount
        line_totals.append(round_money(net_amount * (100 + line.tax_rate_pct) / 100))
    total = sum(line_totals, ZERO)
    if total > MAX_AMOUNT:
        raise FieldError({"lines": f"The total must be {MAX_AMOUNT:,} or less."})
    return Totals(line_totals, subtotal, total - subtotal, total)
