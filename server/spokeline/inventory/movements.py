"""The only code that changes `qty_on_hand`, which therefore equals the sum of the movements."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from spokeline.activity.service import Activity, describe_change, record_activities
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.schemas import MAX_QUANTITY
from spokeline.core.writes import RowValues, insert_rows, update_rows
from spokeline.models.inventory import InventoryItem, MovementReason, StockMovement


@dataclass(frozen=True)
class Movement:
    """`item` is a locked row of SELECT_STORED_INVENTORY_ITEMS. `delta` is not 0."""

    item: Row[Any]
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


def _describe_movement(movement: Movement, qty_after: int) -> Activity:
    item, delta = movement.item, movement.delta
    verb = "added" if delta > 0 else "removed"
    summary = f"{abs(delta)} × {item.product_name} {verb} ({movement.reason})"
    changes = [describe_change("qtyOnHand", qty_after - delta, qty_after)]
    return Activity(
        "stock_adjusted", summary, "inventory_item", item.id, item.dealer_id, field_changes=changes
    )


async def apply_stock_movements(transaction: Transaction, movements: Sequence[Movement]) -> None:
    """Apply all `movements` or raise FieldError. A sale's activity is its order's fulfilment."""
    item_rows: dict[UUID, RowValues] = {}
    rows, activities = [], []
    for movement in movements:
        item = movement.item
        stored = item_rows.get(item.id, item._mapping)
        check_stock_limits(stored["qty_on_hand"], movement.delta)
        qty_after = stored["qty_on_hand"] + movement.delta
        # `now` was read before the item's lock was awaited, and an item's times must not decrease.
        moved_at = max(transaction.now, stored["moved_at"] or transaction.now)
        item_rows[item.id] = {"id": item.id, "qty_on_hand": qty_after, "moved_at": moved_at}
        rows.append(
            {
                "id": generate_id(),
                "inventory_item_id": item.id,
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
        if movement.reason != "sale":
            activities.append(_describe_movement(movement, qty_after))
    await update_rows(transaction, InventoryItem, list(item_rows.values()))
    await insert_rows(transaction, StockMovement, rows)
    await record_activities(transaction, activities)
