"""Substring search without regard to case or accents, on a stored column with a trigram index.

The SQL functions `normalize_search_text` and `build_search_pattern` come from the first migration.
"""

import re

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Computed,
    Index,
    SQLColumnExpression,
    Text,
    func,
)
from sqlalchemy.orm import MappedColumn, mapped_column

TRIGRAM_LENGTH = 3
_SELECTIVE_DIGITS_PATTERN = re.compile(r"[0-9]{5,}")

SearchTerm = str | BindParameter[str]


def define_search_column(*expressions: str) -> MappedColumn[str]:
    """Return a generated column that joins the normalized, non-null SQL `expressions`.

    A line feed separates them and the collation is bytewise, so sorting by this column sorts by
    the first expression, without regard to case or accents. `select(Model)` leaves it out.
    """
    joined_text = " || chr(10) || ".join(expressions)
    computed = Computed(f"normalize_search_text({joined_text})")
    return mapped_column(Text(collation="C"), computed, deferred=True)


def define_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text_trigram",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def match_search_text(
    search_column: SQLColumnExpression[str], query: SearchTerm
) -> ColumnElement[bool]:
    return search_column.like(func.build_search_pattern(query))


def get_match_position(search_column: SQLColumnExpression[str], query: str) -> ColumnElement[int]:
    """Return the position of `query`, from 1, or 0 without a match. No index serves this."""
    return func.strpos(search_column, func.normalize_search_text(query))


def match_number_text(search_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match what `match_search_text` does, in a column of numbers such as INV-001234.

    Every row has the prefix's trigrams, so the index is asked only for a long run of digits.
    """
    if digits := _SELECTIVE_DIGITS_PATTERN.search(query):
        has_digits = match_search_text(search_column, digits[0])
        return has_digits & (get_match_position(search_column, query) > 0)
    return match_search_text(search_column, query)
