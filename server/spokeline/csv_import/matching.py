"""Finds the stored records that a file's rows name, with the same keys in SQL and in Python."""

import re
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    cast,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.orm import DeclarativeBase

from spokeline.core.database import Transaction
from spokeline.core.rows import StoredRow
from spokeline.core.writes import add_row_lock, match_ids

Key = tuple[str, ...]

_NON_DIGIT_PATTERN = re.compile("[^0-9]")
_UUID_PATTERN = re.compile(r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")


@dataclass(frozen=True)
class KeyPart:
    """A field that is compared without regard to case, or with `digits_only` by its digits."""

    name: str
    column: SQLColumnExpression[Any]
    digits_only: bool = False

    def normalize_value(self, value: str) -> str:
        return _NON_DIGIT_PATTERN.sub("", value) if self.digits_only else value.lower()

    def normalize_expression(self, expression: SQLColumnExpression[Any]) -> ColumnElement[str]:
        if self.digits_only:
            return func.regexp_replace(expression, _NON_DIGIT_PATTERN.pattern, "", "g")
        return func.lower(expression)


def build_key(parts: Sequence[KeyPart], values: Mapping[str, Any]) -> Key | None:
    """Return None when `values` lacks a part."""
    try:
        return tuple([part.normalize_value(values[part.name]) for part in parts])
    except KeyError:
        return None


def build_stored_keys(parts: Sequence[KeyPart], rows: Sequence[StoredRow]) -> list[Key]:
    columns = (map(part.normalize_value, map(attrgetter(part.name), rows)) for part in parts)
    return list(zip(*columns, strict=True))


def match_keys(parts: Sequence[KeyPart], columns: Sequence[Collection[str]]) -> ColumnElement[bool]:
    """Match the rows whose `parts` equal one row of `columns`, which has a column for each part."""
    json_arrays = (cast(literal(to_json(column).decode(), Text), JSON) for column in columns)
    # Set-returning functions in one select list advance together.
    key_values = (
        part.normalize_expression(func.json_array_elements_text(json_array))
        for part, json_array in zip(parts, json_arrays, strict=True)
    )
    stored_key = tuple_(*(part.normalize_expression(part.column) for part in parts))
    # Under IS TRUE, PostgreSQL hashes the keys once. A join would be planned for 100 keys.
    return stored_key.in_(select(*key_values)).is_(True)


async def fetch_matching_rows(
    transaction: Transaction,
    model: type[DeclarativeBase],
    statement: Select[Any],
    select_ids: Select[Any],
    *,
    lock: bool,
) -> list[StoredRow]:
    """Return `statement`'s rows for the ids of `select_ids`."""
    # An array is evaluated once, so a row that changes while its lock is awaited still matches.
    ids = func.array(select_ids.correlate(None).scalar_subquery())
    statement = statement.where(model.__table__.c.id == any_(ids))
    return await transaction.fetch_many_rows(add_row_lock(model, statement) if lock else statement)


def match_exported_ids(model: type[DeclarativeBase], ids: Iterable[str]) -> ColumnElement[bool]:
    """`ids` are arbitrary text: an id from another system matches nothing."""
    return match_ids(model.__table__.c.id, list(map(UUID, filter(_UUID_PATTERN.fullmatch, ids))))


async def fetch_references(
    transaction: Transaction,
    model: type[DeclarativeBase],
    part: KeyPart,
    values: Collection[str],
    *,
    lock: bool,
) -> dict[str, StoredRow]:
    """Return the id and `part` of the rows that `values` name, by normalized value."""
    id_column = model.__table__.c.id
    statement = select(id_column, part.column.label("key")).where(match_keys([part], [values]))
    rows = await transaction.fetch_many_rows(
        add_row_lock(model, statement, shared=True) if lock else statement
    )
    return {part.normalize_value(row.key): row for row in rows}
