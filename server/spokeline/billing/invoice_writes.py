"""The only code that writes invoices, so that the balance rollups follow every change."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row

from spokeline.core.database import Transaction
from spokeline.core.rows import RowValues
from spokeline.core.writes import insert_rows, update_rows
from spokeline.metrics.balances import record_balance
from spokeline.models.billing import Invoice


async def insert_invoices(transaction: Transaction, rows: Sequence[RowValues]) -> None:
    for row in rows:
        record_balance(transaction, row)
    await insert_rows(transaction, Invoice, rows)


async def update_invoices(
    transaction: Transaction, edits: Sequence[tuple[Row[Any], RowValues]]
) -> None:
    """Each edit is a locked invoice row and its new values."""
    for stored, values in edits:
        record_balance(transaction, stored._mapping, sign=-1)
        record_balance(transaction, stored._asdict() | values)
    await update_rows(transaction, Invoice, [values | {"id": row.id} for row, values in edits])
