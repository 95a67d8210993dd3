"""The only code that sets `qty_on_hand`, which therefore equals the sum of the movements."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.core.schemas import MAX_QUANTITY
from spokeline.core.writes import insert_rows, update_changed_columns, update_rows
from spokeline.models.inventory import InventoryItem, MovementReason, StockMovement


class NewItem(NamedTuple):
    """An item that is not inserted yet, in its state before any movement."""

    id: UUID
    dealer_id: UUID
    product_id: UUID
    reorder_level: int
    qty_on_hand: int = 0
    moved_at: datetime | None = None


@dataclass
class Movement:
    """A stored `item` is a locked row. `delta` is not 0."""

    item: StoredRow | NewItem
    delta: int
    reason: MovementReason
    order_id: UUID | None = None
    counterpart_dealer_id: UUID | None = None
    note: str | None = None


def describe_shortage(qty_on_hand: int) -> str:
    return f"Insufficient stock: {qty_on_hand} available"


def check_stock_limits(qty_on_hand: int, delta: int) -> None:
    """Check that `qty_on_hand + delta` is between 0 and MAX_QUANTITY."""
    if qty_on_hand + delta < 0:
        raise FieldError({"delta": describe_shortage(qty_on_hand)}, code="insufficient_stock")
    if qty_on_hand + delta > MAX_QUANTITY:
        raise FieldError({"delta": f"Stock on hand cannot be more than {MAX_QUANTITY:,}."})


def _build_rows(
    transaction: Transaction, movements: Sequence[Movement]
) -> tuple[dict[UUID, RowValues], list[RowValues]]:
    """Return the items' new values by id, and the rows of `movements`."""
    item_rows: dict[UUID, RowValues] = {}
    rows = []
    for movement in movements:
        item, item_id = movement.item, movement.item.id
        stored = item_rows.get(item_id) or {
            "qty_on_hand": item.qty_on_hand,
            "moved_at": item.moved_at,
        }
        check_stock_limits(stored["qty_on_hand"], movement.delta)
        qty_after = stored["qty_on_hand"] + movement.delta
        # `now` was read before the item's lock was awaited, and an item's times must not decrease.
        moved_at = max(transaction.now, stored["moved_at"] or transaction.now)
        item_rows[item_id] = {"id": item_id, "qty_on_hand": qty_after, "moved_at": moved_at}
        rows.append(
            {
                "id": generate_id(),
                "inventory_item_id": item_id,
                "dealer_id": item.dealer_id,
                "product_id": item.product_id,
                "previous_moved_at": stored["moved_at"],
                "created_at": moved_at,
                "delta": movement.delta,
                "qty_after": qty_after,
                "reason": movement.reason,
                "order_id": movement.order_id,
                "counterpart_dealer_id": movement.counterpart_dealer_id,
                "note": movement.note,
                "admin_id": transaction.admin_id,
            }
        )
    return item_rows, rows


async def apply_stock_movements(transaction: Transaction, movements: Sequence[Movement]) -> None:
    """Apply all `movements` or raise FieldError. The caller records the activity."""
    item_rows, rows = _build_rows(transaction, movements)
    await update_rows(transaction, InventoryItem, list(item_rows.values()))
    await insert_rows(transaction, StockMovement, rows)


async def insert_items(
    transaction: Transaction, items: Sequence[NewItem], movements: Sequence[Movement]
) -> None:
    """Insert `items` with the quantities that their opening `movements` give them."""
    item_rows, rows = _build_rows(transaction, movements)
    new_rows = [item._asdict() | item_rows.get(item.id, {}) for item in items]
    await insert_rows(transaction, InventoryItem, new_rows)
    await insert_rows(transaction, StockMovement, rows)


async def update_items(
    transaction: Transaction, edits: Sequence[RowEdit], movements: Sequence[Movement]
) -> None:
    """Update each item of `edits` once, with its edit and the quantity that `movements` give it."""
    item_rows, rows = _build_rows(transaction, movements)
    moved_edits = [(stored, values | item_rows.get(stored.id, {})) for stored, values in edits]
    await update_changed_columns(transaction, InventoryItem, moved_edits)
    await insert_rows(transaction, StockMovement, rows)
