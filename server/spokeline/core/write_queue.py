"""Holds a transaction's inserts and updates, so that consecutive ones share one statement.

Rows travel as one JSON parameter, so a form's single row and an import's thousands use the same
cached statement.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Any, Literal, NamedTuple

import orjson
from sqlalchemy import (
    JSON,
    DateTime,
    Insert,
    Select,
    Table,
    Text,
    Update,
    bindparam,
    cast,
    column,
    func,
    insert,
    select,
    update,
)

from spokeline.core.rows import RowValues


class Write(NamedTuple):
    """An update finds its rows by the primary key, which is among `column_names`."""

    kind: Literal["insert", "update"]
    table: Table
    column_names: tuple[str, ...]


def _build_write(write: Write, index: int) -> Insert | Update:
    kind, table, names = write
    now = bindparam(f"now_{index}", type_=DateTime(timezone=True))
    json_rows = cast(bindparam(f"json_rows_{index}", type_=Text), JSON)
    columns = [column(name, table.c[name].type) for name in names]
    rows = func.json_to_recordset(json_rows).table_valued(*columns).render_derived(with_types=True)
    if kind == "insert":
        timestamps = {
            name: now.label(name)
            for name in ("created_at", "updated_at")
            if name in table.c and name not in names
        }
        return insert(table).from_select([*names, *timestamps], select(rows, *timestamps.values()))

    values: RowValues = {name: rows.c[name] for name in names if name not in table.primary_key.c}
    if "updated_at" in table.c:
        # updated_at is the row's version, so it must advance even if the clock does not.
        values["updated_at"] = func.greatest(now, table.c.updated_at + timedelta(microseconds=1))
    matches_key = (key == rows.c[key.name] for key in table.primary_key)
    return update(table).where(*matches_key).values(values)


@lru_cache(maxsize=512)
def _attach_writes(statement: Select[Any], writes: tuple[Write, ...]) -> Select[Any]:
    ctes = [_build_write(write, index).cte() for index, write in enumerate(writes)]
    # PostgreSQL runs the last one first, though it promises no order. The order decides only which
    # of two duplicates is reported, and whether an insert can take a key that an update frees.
    return statement.add_cte(*reversed(ctes))


class WriteQueue:
    def __init__(self) -> None:
        self._writes: list[Write] = []
        self._parameters: dict[str, Any] = {}

    def __bool__(self) -> bool:
        return bool(self._writes)

    def conflicts_with(self, write: Write) -> bool:
        """An update cannot see the rows that another part of its statement has written."""
        return write.kind == "update" and any(item.table is write.table for item in self._writes)

    def add_write(self, write: Write, rows: Sequence[RowValues], now: datetime) -> None:
        index = len(self._writes)
        self._writes.append(write)
        # `default` raises TypeError for any other type that orjson does not know.
        json_rows = orjson.dumps(rows, default=Decimal.__str__).decode()
        self._parameters |= {f"json_rows_{index}": json_rows, f"now_{index}": now}

    def take_writes(self, statement: Select[Any]) -> tuple[Select[Any], dict[str, Any]]:
        """Empty the queue, and return `statement` with the writes, and their parameters."""
        writes, parameters = tuple(self._writes), self._parameters
        self._writes, self._parameters = [], {}
        return _attach_writes(statement, writes), parameters
