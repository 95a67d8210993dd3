"""Inventory writes. Those that take a list serve both a form and an import."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select, text

from spokeline.activity.service import Activity, describe_change, diff_fields, record_activities
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.rows import RowEdit
from spokeline.core.writes import (
    check_updated_at,
    find_changed_values,
    lock_imports,
    lock_row,
    lock_rows,
    match_ids,
)
from spokeline.dealers.service import lock_referenced_dealer
from spokeline.inventory.movements import (
    Movement,
    NewItem,
    apply_stock_movements,
    insert_items,
    update_items,
)
from spokeline.inventory.schemas import (
    InventoryItemCreate,
    InventoryItemUpdate,
    StockAdjustment,
)
from spokeline.models.catalog import Product
from spokeline.models.inventory import InventoryItem

# The rows that `update_inventory_items` takes.
SELECT_STORED_INVENTORY_ITEMS = select(InventoryItem, Product.name.label("product_name")).join(
    Product, Product.id == InventoryItem.product_id
)
_SELECT_PRODUCT_NAME = select(Product.name).where(Product.id == bindparam("id"))

# Text, because SQLAlchemy recompiles its ON CONFLICT construct on every execution.
_INSERT_MISSING_ITEM = text("""
    INSERT INTO inventory_items
        (id, dealer_id, product_id, qty_on_hand, reorder_level, created_at, updated_at)
    VALUES (:id, :dealer_id, :product_id, 0, 0, :now, :now)
    ON CONFLICT (dealer_id, product_id) DO NOTHING
""")


def _describe_movement(movement: Movement, product_name: str) -> Activity:
    """`movement` is the only one of its item in the transaction."""
    item, delta = movement.item, movement.delta
    verb = "added" if delta > 0 else "removed"
    summary = f"{abs(delta)} × {product_name} {verb} ({movement.reason})"
    changes = [describe_change("qtyOnHand", item.qty_on_hand, item.qty_on_hand + delta)]
    return Activity(
        "stock_adjusted", summary, "inventory_item", item.id, item.dealer_id, field_changes=changes
    )


async def create_inventory_items(
    transaction: Transaction, items: Sequence[InventoryItemCreate]
) -> tuple[list[UUID], list[Movement]]:
    """Return the ids of `items` and their opening movements. Their dealers and products exist."""
    new_items, movements = [], []
    for item in items:
        new_item = NewItem(generate_id(), item.dealer_id, item.product_id, item.reorder_level)
        new_items.append(new_item)
        if item.qty_on_hand:
            movements.append(Movement(new_item, item.qty_on_hand, "restock", note="Opening stock"))
    await insert_items(transaction, new_items, movements)
    return [item.id for item in new_items], movements


async def create_inventory_item(transaction: Transaction, item: InventoryItemCreate) -> UUID:
    await lock_referenced_dealer(transaction, item.dealer_id)
    product = await transaction.fetch_optional_row(_SELECT_PRODUCT_NAME, {"id": item.product_id})
    if product is None:
        raise FieldError({"productId": "Choose a product from the list."})
    [item_id], movements = await create_inventory_items(transaction, [item])
    if movements:
        activity = _describe_movement(movements[0], product.name)
    else:
        summary = f"{product.name} added to inventory"
        activity = Activity("record_created", summary, "inventory_item", item_id, item.dealer_id)
    await record_activities(transaction, [activity])
    return item_id


async def update_inventory_items(
    transaction: Transaction, edits: Sequence[RowEdit], movements: Sequence[Movement] = ()
) -> None:
    """Apply edits of the reorder level of rows of SELECT_STORED_INVENTORY_ITEMS.

    `movements` are of the same rows, and have no activity of their own.
    """
    activities = [
        Activity(
            "record_updated",
            f"Reorder level of {stored.product_name} changed",
            "inventory_item",
            stored.id,
            stored.dealer_id,
            field_changes=diff_fields(stored, values),
        )
        for stored, values in edits
        if values
    ]
    await update_items(transaction, edits, movements)
    await record_activities(transaction, activities)


async def update_inventory_item(
    transaction: Transaction, item_id: UUID, edit: InventoryItemUpdate
) -> None:
    stored = await lock_row(transaction, InventoryItem, SELECT_STORED_INVENTORY_ITEMS, item_id)
    check_updated_at(stored, edit.updated_at)
    await update_inventory_items(transaction, [(stored, find_changed_values(stored, edit))])


def _check_adjustment(adjustment: StockAdjustment) -> None:
    if adjustment.delta == 0:
        raise FieldError({"delta": "Enter a quantity other than 0."})
    if adjustment.reason == "restock" and adjustment.delta < 0:
        raise FieldError({"delta": "A restock can only add stock."})
    if adjustment.reason == "damage" and adjustment.delta > 0:
        raise FieldError({"delta": "Damage can only remove stock."})
    if adjustment.counterpart_dealer_id and adjustment.reason != "transfer":
        raise FieldError({"counterpartDealerId": "Only a transfer has another dealer."})


async def _lock_transfer_items(
    transaction: Transaction, item_id: UUID, counterpart_dealer_id: UUID
) -> tuple[Row[Any], Row[Any]]:
    """Lock the item and the counterpart's item of that product, which is created if missing."""
    item = await transaction.fetch_row(select(InventoryItem).where(InventoryItem.id == item_id))
    if counterpart_dealer_id == item.dealer_id:
        raise FieldError({"counterpartDealerId": "Choose a different dealer."})
    await lock_imports(transaction, "inventory_item", shared=True)
    await lock_referenced_dealer(transaction, counterpart_dealer_id, field="counterpartDealerId")
    # The insert can wait for another transaction, so it precedes the item locks.
    await transaction.execute(
        _INSERT_MISSING_ITEM,
        {
            "id": generate_id(),
            "dealer_id": counterpart_dealer_id,
            "product_id": item.product_id,
            "now": transaction.now,
        },
    )
    statement = SELECT_STORED_INVENTORY_ITEMS.where(
        InventoryItem.product_id == item.product_id,
        match_ids(InventoryItem.dealer_id, [item.dealer_id, counterpart_dealer_id]),
    )
    items = {row.dealer_id: row for row in await lock_rows(transaction, InventoryItem, statement)}
    return items[item.dealer_id], items[counterpart_dealer_id]


async def adjust_stock(
    transaction: Transaction, item_id: UUID, adjustment: StockAdjustment
) -> None:
    _check_adjustment(adjustment)
    delta, note = adjustment.delta, adjustment.note
    if adjustment.counterpart_dealer_id is None:
        item = await lock_row(transaction, InventoryItem, SELECT_STORED_INVENTORY_ITEMS, item_id)
        movements = [Movement(item, delta, adjustment.reason, note=note)]
    else:
        item, other = await _lock_transfer_items(
            transaction, item_id, adjustment.counterpart_dealer_id
        )
        movements = [
            Movement(item, delta, "transfer", counterpart_dealer_id=other.dealer_id, note=note),
            Movement(other, -delta, "transfer", counterpart_dealer_id=item.dealer_id, note=note),
        ]
    await apply_stock_movements(transaction, movements)
    activities = [_describe_movement(movement, item.product_name) for movement in movements]
    await record_activities(transaction, activities)
