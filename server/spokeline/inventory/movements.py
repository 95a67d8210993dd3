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
from spokeline.core.writes import insert_rows, update_rows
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
    quantities: dict[UUID, int] = {}
    rows, activities = [], []
    for movement in movements:
        item_id = movement.item.id
        qty_before = quantities.get(item_id, movement.item.qty_on_hand)
        check_stock_limits(qty_before, movement.delta)
        quantities[item_id] = qty_after = qty_before + movement.delta
        rows.append(
            {
                "id": generate_id(),
                "inventory_item_id": item_id,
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
    item_rows = [{"id": item_id, "qty_on_hand": qty} for item_id, qty in quantities.items()]
    await update_rows(transaction, InventoryItem, item_rows)
    await insert_rows(transaction, StockMovement, rows)
    await record_activities(transaction, activities)
