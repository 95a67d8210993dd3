"""Writes and locks lists of rows."""

from collections.abc import Collection, Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import DeclarativeBase

from spokeline.core.database import Transaction
from spokeline.core.errors import EditConflictError
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.core.write_queue import Write


async def _queue_rows(
    transaction: Transaction,
    kind: Literal["insert", "update"],
    model: type[DeclarativeBase],
    rows: Sequence[RowValues],
) -> None:
    if not rows:
        return
    table = model.metadata.tables[model.__tablename__]
    if topic := table.info.get("topic"):
        transaction.changed_topics.add(topic)
    await transaction.queue_write(Write(kind, table, tuple(rows[0])), rows)


async def insert_rows(
    transaction: Transaction, model: type[DeclarativeBase], rows: Sequence[RowValues]
) -> None:
    """Insert `rows`, which all have the same keys. Timestamps default to `transaction.now`."""
    await _queue_rows(transaction, "insert", model, rows)


async def update_rows(
    transaction: Transaction, model: type[DeclarativeBase], rows: Sequence[RowValues]
) -> None:
    """Update by primary key and advance `updated_at`. `rows` have the same keys and are locked."""
    await _queue_rows(transaction, "update", model, rows)


async def update_changed_columns(
    transaction: Transaction, model: type[DeclarativeBase], edits: Sequence[RowEdit]
) -> None:
    """Apply the edits' values that are columns of `model`, and assign none that every row keeps.

    PostgreSQL recomputes a search column whenever one of its sources is assigned.
    """
    changed_names = {name for _, values in edits for name in values}
    names = ["id", *sorted(changed_names.intersection(model.__table__.c.keys()))]
    rows = [
        {name: values[name] if name in values else getattr(stored, name) for name in names}
        for stored, values in edits
    ]
    await update_rows(transaction, model, rows)


def match_ids(id_column: SQLColumnExpression[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `id_column IN ids` with a single array parameter, whatever the number of ids."""
    return id_column == any_(bindparam(None, list(ids), type_=ARRAY(Uuid)))


def add_row_lock(
    model: type[DeclarativeBase], statement: Select[Any], *, shared: bool = False
) -> Select[Any]:
    """Return the statement that `lock_rows` executes."""
    table = model.metadata.tables[model.__tablename__]
    return statement.order_by(table.c.id).with_for_update(
        of=table, read=shared, key_share=not shared
    )


@lru_cache(maxsize=64)
def _build_row_lock(model: type[DeclarativeBase], statement: Select[Any]) -> Select[Any]:
    matches_id = model.__table__.c.id == bindparam("row_id")
    return add_row_lock(model, statement.where(matches_id))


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
    return await transaction.fetch_rows(add_row_lock(model, statement, shared=shared))


async def lock_row(
    transaction: Transaction, model: type[DeclarativeBase], statement: Select[Any], row_id: UUID
) -> Row[Any]:
    """Lock the row of `model` whose id is `row_id`, or raise NotFoundError.

    `statement` is a constant, because its locking form is cached by its identity.
    """
    return await transaction.fetch_row(_build_row_lock(model, statement), {"row_id": row_id})


async def lock_imports(transaction: Transaction, record_type: str, *, shared: bool = False) -> None:
    """Exclude other imports of `record_type` until the commit. This lock precedes all row locks.

    An import locks rows and then inserts. A write that inserts and then locks takes it `shared`.
    """
    acquire_lock = func.pg_advisory_xact_lock_shared if shared else func.pg_advisory_xact_lock
    await transaction.execute(select(acquire_lock(func.hashtext(f"import {record_type}"))))


def find_changed_values(stored: StoredRow, edit: BaseModel, **overrides: Any) -> RowValues:
    """Return the values of `edit` that differ from `stored`. An omitted field changes nothing."""
    given_names = edit.model_fields_set
    return {
        name: value
        for name, value in (vars(edit) | overrides).items()
        if name in given_names and name != "updated_at" and value != getattr(stored, name)
    }


def check_updated_at(row: Row[Any], expected_updated_at: datetime | None) -> None:
    """Raise EditConflictError if the locked `row` changed after the client read it."""
    if expected_updated_at is not None and row.updated_at != expected_updated_at:
        raise EditConflictError
