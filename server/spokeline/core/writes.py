"""Writes and locks lists of rows.

Rows travel as one JSON parameter, so a form's single row and an import's thousands use the same
cached statement.
"""

from collections.abc import Collection, Iterator, Sequence
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    DateTime,
    Insert,
    Row,
    Select,
    SQLColumnExpression,
    Table,
    Text,
    Update,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.sql.selectable import TableValuedAlias

from spokeline.core.database import Transaction
from spokeline.core.errors import EditConflictError

BATCH_SIZE = 2000

RowValues = dict[str, Any]


def build_recordset(table: Table, column_names: Sequence[str]) -> TableValuedAlias:
    """Return the JSON array bound to `json_rows` as a relation with `table`'s column types."""
    columns = [column(name, table.c[name].type) for name in column_names]
    json_rows = cast(bindparam("json_rows", type_=Text), JSON)
    return func.json_to_recordset(json_rows).table_valued(*columns).render_derived(with_types=True)


@cache
def _build_insert(table: Table, column_names: tuple[str, ...]) -> Insert:
    now = bindparam("now", type_=DateTime(timezone=True))
    timestamps = {
        name: now.label(name)
        for name in ("created_at", "updated_at")
        if name in table.c and name not in column_names
    }
    rows = select(build_recordset(table, column_names), *timestamps.values())
    return insert(table).from_select([*column_names, *timestamps], rows)


@cache
def _build_update(table: Table, column_names: tuple[str, ...]) -> Update:
    recordset = build_recordset(table, column_names)
    values: RowValues = {name: recordset.c[name] for name in column_names if name != "id"}
    if "updated_at" in table.c:
        # updated_at is the row's version, so it must advance even if the clock does not.
        next_version = table.c.updated_at + timedelta(microseconds=1)
        values["updated_at"] = func.greatest(bindparam("now"), next_version)
    return update(table).where(table.c.id == recordset.c.id).values(values)


def encode_batches(rows: Sequence[RowValues]) -> Iterator[str]:
    for start_index in range(0, len(rows), BATCH_SIZE):
        yield to_json(rows[start_index : start_index + BATCH_SIZE]).decode()


def _register_change(transaction: Transaction, model: type[DeclarativeBase]) -> Table:
    table = model.metadata.tables[model.__tablename__]
    if topic := table.info.get("topic"):
        transaction.changed_topics.add(topic)
    return table


async def insert_rows(
    transaction: Transaction, model: type[DeclarativeBase], rows: Sequence[RowValues]
) -> None:
    """Insert `rows`, which all have the same keys. Timestamps default to `transaction.now`."""
    if not rows:
        return
    statement = _build_insert(_register_change(transaction, model), tuple(rows[0]))
    for batch in encode_batches(rows):
        await transaction.execute(statement, {"json_rows": batch, "now": transaction.now})


async def update_rows(
    transaction: Transaction, model: type[DeclarativeBase], rows: Sequence[RowValues]
) -> None:
    """Update by `id` and advance `updated_at`. `rows` all have the same keys and are locked."""
    if not rows:
        return
    statement = _build_update(_register_change(transaction, model), tuple(rows[0]))
    for batch in encode_batches(rows):
        await transaction.execute(statement, {"json_rows": batch, "now": transaction.now})


async def update_changed_columns(
    transaction: Transaction,
    model: type[DeclarativeBase],
    stored_rows: Sequence[Row[Any]],
    rows: Sequence[RowValues],
) -> None:
    """Like `update_rows`, without the columns in which all `rows` equal their `stored_rows`.

    PostgreSQL recomputes a search column whenever one of its sources is assigned.
    """
    if not rows:
        return
    pairs = [(stored._mapping, row) for stored, row in zip(stored_rows, rows, strict=True)]
    names = [
        name
        for name in rows[0]
        if name == "id" or any(old[name] != new[name] for old, new in pairs)
    ]
    await update_rows(transaction, model, [{name: row[name] for name in names} for row in rows])


def match_ids(id_column: SQLColumnExpression[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `id_column IN ids` with a single array parameter, whatever the number of ids."""
    return id_column == any_(bindparam(None, list(ids), type_=ARRAY(Uuid)))


def _add_lock(model: type[DeclarativeBase], statement: Select[Any], *, shared: bool) -> Select[Any]:
    table = model.metadata.tables[model.__tablename__]
    return statement.order_by(table.c.id).with_for_update(
        of=table, read=shared, key_share=not shared
    )


@lru_cache(maxsize=64)
def _build_row_lock(model: type[DeclarativeBase], statement: Select[Any]) -> Select[Any]:
    matches_id = model.__table__.c.id == bindparam("row_id")
    return _add_lock(model, statement.where(matches_id), shared=False)


async def lock_rows(
    transaction: Transaction,
    model: type[DeclarativeBase],
    statement: Select[Any],
    *,
    shared: bool = False,
) -> Sequence[Row[Any]]:
    """Lock the rows of `model` that `statement` selects, in id order.

    The lock is FOR NO KEY UPDATE, or FOR SHARE with `shared`. Tables are locked in this order:
    idempotency key, dealers, customers, orders, inventory items, invoices, number counter, rollups.
    """
    return await transaction.fetch_rows(_add_lock(model, statement, shared=shared))


async def lock_row(
    transaction: Transaction, model: type[DeclarativeBase], statement: Select[Any], row_id: UUID
) -> Row[Any]:
    """Lock the row of `model` whose id is `row_id`, or raise NotFoundError."""
    return await transaction.fetch_row(_build_row_lock(model, statement), {"row_id": row_id})


async def lock_imports(transaction: Transaction, record_type: str, *, shared: bool = False) -> None:
    """Exclude other imports of `record_type` until the commit. This lock precedes all row locks.

    An import locks rows and then inserts. A write that inserts and then locks takes it `shared`.
    """
    acquire_lock = func.pg_advisory_xact_lock_shared if shared else func.pg_advisory_xact_lock
    await transaction.execute(select(acquire_lock(func.hashtext(f"import {record_type}"))))


def merge_edit(stored: Row[Any], edit: BaseModel) -> RowValues:
    """Return `edit`'s values by column name. A field that was left out keeps its stored value."""
    given_names = edit.model_fields_set
    return {
        name: value if name in given_names else getattr(stored, name)
        for name, value in vars(edit).items()
        if name != "updated_at"
    }


def check_updated_at(row: Row[Any], expected_updated_at: datetime | None) -> None:
    """Raise EditConflictError if the locked `row` changed after the client read it."""
    if expected_updated_at is not None and row.updated_at != expected_updated_at:
        raise EditConflictError
