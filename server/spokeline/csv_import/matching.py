"""Finds the stored records that a file's rows name, with the same keys in SQL and in Python."""

import re
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.orm import DeclarativeBase

from spokeline.core.database import Transaction
from spokeline.core.writes import BATCH_SIZE, lock_rows, match_ids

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


def match_keys(parts: Sequence[KeyPart], keys: Iterable[Sequence[str]]) -> ColumnElement[bool]:
    """Return a condition for the rows whose `parts` equal one of `keys`, in one parameter."""
    json_keys = cast(literal(to_json(list(keys)).decode(), Text), JSON)
    elements = func.json_array_elements(json_keys).table_valued("value")
    key_values = (
        part.normalize_expression(elements.c.value.op("->>")(index))
        for index, part in enumerate(parts)
    )
    stored_key = tuple_(*(part.normalize_expression(part.column) for part in parts))
    return stored_key.in_(select(*key_values))


async def fetch_matching_rows(
    transaction: Transaction,
    model: type[DeclarativeBase],
    statement: Select[Any],
    select_ids: Select[Any],
    *,
    lock: bool,
    shared: bool = False,
) -> list[Row[Any]]:
    """Return `statement`'s rows for the ids of `select_ids`.

    Batches run in id order, which is the lock order, and let the event loop run between them.
    """
    id_column = model.__table__.c.id
    id_rows = await transaction.fetch_rows(select_ids.order_by(id_column))
    rows: list[Row[Any]] = []
    for start_index in range(0, len(id_rows), BATCH_SIZE):
        ids = [row[0] for row in id_rows[start_index : start_index + BATCH_SIZE]]
        batch = statement.where(match_ids(id_column, ids))
        if lock:
            rows += await lock_rows(transaction, model, batch, shared=shared)
        else:
            rows += await transaction.fetch_rows(batch)
    return rows


def match_exported_ids(model: type[DeclarativeBase], ids: Iterable[str]) -> ColumnElement[bool]:
    """`ids` are arbitrary text: an id from another system matches nothing."""
    return match_ids(model.__table__.c.id, list(map(UUID, filter(_UUID_PATTERN.fullmatch, ids))))


async def fetch_references(
    transaction: Transaction,
    model: type[DeclarativeBase],
    part: KeyPart,
    values: Collection[str],
    *columns: SQLColumnExpression[Any],
    lock: bool,
) -> dict[str, Row[Any]]:
    """Return the id, `part` and `columns` of the rows that `values` name, by normalized value."""
    id_column = model.__table__.c.id
    statement = select(id_column, part.column, *columns)
    condition = match_keys([part], ([value] for value in values))
    rows: Sequence[Row[Any]]
    if lock:
        select_ids = select(id_column).where(condition)
        rows = await fetch_matching_rows(
            transaction, model, statement, select_ids, lock=True, shared=True
        )
    else:
        rows = await transaction.fetch_rows(statement.where(condition))
    return {part.normalize_value(row[1]): row for row in rows}
