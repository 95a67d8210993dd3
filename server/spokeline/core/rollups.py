"""Collects a transaction's additions to rollup tables, which it writes just before its commit.

Every transaction writes them last, by table name and then by key, so they cannot deadlock. A
transaction does not see its own additions.
"""

from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Table, TextClause, text
from sqlalchemy.orm import DeclarativeBase


@cache
def _build_upsert(table: Table) -> TextClause:
    """Text, because SQLAlchemy recompiles its ON CONFLICT construct on every execution."""
    keys = ", ".join(table.primary_key.columns.keys())
    sums = ", ".join(
        f"{column.name} = stored.{column.name} + excluded.{column.name}"
        for column in table.columns
        if not column.primary_key
    )
    return text(f"""
        INSERT INTO {table.name} AS stored
        SELECT * FROM json_populate_recordset(CAST(NULL AS {table.name}), CAST(:json_rows AS json))
        ORDER BY {keys}
        ON CONFLICT ({keys}) DO UPDATE SET {sums}
    """)


@cache
def _get_key_names(table: Table) -> list[str]:
    return table.primary_key.columns.keys()


class RollupChanges:
    def __init__(self) -> None:
        self._rows: defaultdict[Table, dict[tuple[Any, ...], dict[str, Any]]] = defaultdict(dict)

    def add_row(self, model: type[DeclarativeBase], **values: Any) -> None:
        """`values` has every column of `model`: the primary key, and the amounts to add."""
        table = model.metadata.tables[model.__tablename__]
        key_values = {name: values.pop(name) for name in _get_key_names(table)}
        row = self._rows[table].setdefault(tuple(key_values.values()), key_values)
        for name, amount in values.items():
            row[name] = row.get(name, 0) + amount

    def build_statements(self) -> Iterator[tuple[TextClause, dict[str, str]]]:
        for table in sorted(self._rows, key=lambda table: table.name):
            rows = list(self._rows[table].values())
            yield _build_upsert(table), {"json_rows": to_json(rows).decode()}
