"""The base schema and the input types that every feature shares, each with its limit."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime
from typing import Annotated, Any

from email_validator import SPECIAL_USE_DOMAIN_NAMES, EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_QUANTITY = 1_000_000
MIN_YEAR = 1900
MAX_YEAR = 2199

# ASCII addresses that email-validator accepts, changing only the case of the domain. A single word
# with a capital is left out, because the library lower-cases role names such as `Sales`.
_PLAIN_EMAIL_PATTERN = re.compile(
    r"(?=[^@]{1,64}@.{1,63}$)(?![a-z]*[A-Z][A-Za-z]*@)"
    r"([\w+-]+(?:\.[\w+-]+)*)@((?:[A-Za-z0-9]+[.-])*[A-Za-z0-9]+\.[A-Za-z]+)",
    re.ASCII,
)
_RESERVED_DOMAIN_SUFFIXES = tuple(SPECIAL_USE_DOMAIN_NAMES)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def constrain_text(
    max_length: int, *, min_length: int = 1, multiline: bool = False
) -> StringConstraints:
    """Return constraints for trimmed text without control characters (PostgreSQL rejects NUL)."""
    pattern = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f]*$" if multiline else r"^[^\x00-\x08\x0a-\x1f]*$"
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=pattern
    )


def _convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def _normalize_email(value: str) -> str:
    # The library costs 0.2 ms an address, which would dominate an import.
    match = _PLAIN_EMAIL_PATTERN.fullmatch(value)
    if match and not (domain := match[2].lower()).endswith(_RESERVED_DOMAIN_SUFFIXES):
        return f"{match[1]}@{domain}"
    # In a mail header, "=?" starts an encoded word, which can decode to other addresses.
    if "=?" not in value:
        with suppress(EmailNotValidError):
            return validate_email(value, check_deliverability=False).normalized
    raise ValueError("Enter an email address such as name@example.com.")


def _check_phone(value: str) -> str:
    if not re.search(r"[0-9].*[0-9].*[0-9]", value):
        raise ValueError("Enter a phone number with at least 3 digits.")
    return value


def _check_iso_date(value: Any) -> Any:
    # Pydantic would read a number as a Unix timestamp, and a timestamp as its UTC date.
    is_iso_text = isinstance(value, str) and re.fullmatch(r"\d{4}-\d\d-\d\d", value)
    if is_iso_text or isinstance(value, date):
        return value
    raise ValueError("Enter a valid date.")


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Enter a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# For optional text: `Annotated[Name | None, BlankAsNone]`.
BlankAsNone = BeforeValidator(_convert_blank_to_none)

Name = Annotated[str, constrain_text(200)]
Label = Annotated[str, constrain_text(100)]
Note = Annotated[str, constrain_text(500, multiline=True)]
Email = Annotated[str, constrain_text(254), AfterValidator(_normalize_email)]
Phone = Annotated[str, constrain_text(40), AfterValidator(_check_phone)]
Quantity = Annotated[int, Field(strict=True, ge=0, le=MAX_QUANTITY)]
PositiveQuantity = Annotated[int, Field(strict=True, ge=1, le=MAX_QUANTITY)]
Day = Annotated[date, BeforeValidator(_check_iso_date), AfterValidator(_check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]
