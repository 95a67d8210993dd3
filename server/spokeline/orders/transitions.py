"""Moves an order to its next status. Fulfilment also moves the stock and issues the invoice."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from spokeline.activity.service import Activity, describe_change, record_activities
from spokeline.billing.service import issue_order_invoice
from spokeline.core.database import Transaction
from spokeline.core.errors import ApiError, FieldError
from spokeline.core.rows import RowValues
from spokeline.core.writes import check_updated_at, lock_row, lock_rows, match_ids, update_rows
from spokeline.inventory.movements import Movement, apply_stock_movements, describe_shortage
from spokeline.inventory.service import SELECT_STORED_INVENTORY_ITEMS
from spokeline.metrics.sales import record_sale
from spokeline.models.inventory import InventoryItem
from spokeline.models.orders import Order, OrderStatus
from spokeline.orders.pricing import SELECT_STORED_LINES
from spokeline.orders.schemas import OrderTransition

ALLOWED_TRANSITIONS: dict[OrderStatus, list[OrderStatus]] = {
    "pending": ["confirmed", "cancelled"],
    "confirmed": ["fulfilled", "cancelled"],
    "fulfilled": [],
    "cancelled": [],
}
MAX_BACKDATED_DAYS = 31

_SELECT_STORED_ORDERS = select(Order)


def _check_transition(order: Row[Any], transition: OrderTransition) -> None:
    if transition.status not in ALLOWED_TRANSITIONS[order.status]:
        message = (
            f"This {order.type} is already {order.status}."
            if transition.status == order.status
            else f"A {order.status} {order.type} cannot be marked {transition.status}."
        )
        raise FieldError({"status": message}, code="invalid_transition")
    if transition.fulfilled_on and transition.status != "fulfilled":
        raise FieldError({"fulfilledOn": "Give this date only when fulfilling."})


def _check_fulfilment_date(fulfilled_on: date, today: date) -> None:
    if not today - timedelta(days=MAX_BACKDATED_DAYS) <= fulfilled_on <= today:
        message = f"Choose today or a date in the past {MAX_BACKDATED_DAYS} days."
        raise FieldError({"fulfilledOn": message})


def _check_lines_in_stock(lines: Sequence[Row[Any]], quantities: dict[UUID, int]) -> None:
    """Raise one error that names every short line. `quantities` is keyed by product id."""
    messages, product_names = {}, []
    for line in lines:
        if line.qty > (qty_on_hand := quantities.get(line.product_id, 0)):
            messages[f"lines.{line.position}.qty"] = describe_shortage(qty_on_hand)
            product_names.append(line.product_name)
    if messages:
        detail = f"{next(iter(messages.values()))} for {product_names[0]}."
        if other_count := len(messages) - 1:
            subject = "item is" if other_count == 1 else "items are"
            detail += f" {other_count} more {subject} short."
        raise ApiError(422, "insufficient_stock", detail, field_messages=messages)


async def _sell_lines(transaction: Transaction, order: Row[Any], fulfilled_on: date) -> None:
    lines = await transaction.fetch_rows(SELECT_STORED_LINES, {"order_id": order.id})
    statement = SELECT_STORED_INVENTORY_ITEMS.where(
        InventoryItem.dealer_id == order.dealer_id,
        match_ids(InventoryItem.product_id, [line.product_id for line in lines]),
    )
    items = {row.product_id: row for row in await lock_rows(transaction, InventoryItem, statement)}
    _check_lines_in_stock(lines, {item.product_id: item.qty_on_hand for item in items.values()})
    await apply_stock_movements(
        transaction,
        [Movement(items[line.product_id], -line.qty, "sale", order.id) for line in lines],
    )
    record_sale(transaction, order, lines, fulfilled_on)


async def transition_order(
    transaction: Transaction, order_id: UUID, transition: OrderTransition
) -> None:
    order = await lock_row(transaction, Order, _SELECT_STORED_ORDERS, order_id)
    check_updated_at(order, transition.updated_at)
    _check_transition(order, transition)

    status = transition.status
    row: RowValues = {"id": order_id, "status": status}
    if status == "fulfilled":
        row["fulfilled_on"] = transition.fulfilled_on or transaction.today
        _check_fulfilment_date(row["fulfilled_on"], transaction.today)
        await _sell_lines(transaction, order, row["fulfilled_on"])
    else:
        row["confirmed_at" if status == "confirmed" else "cancelled_at"] = transaction.now
    await update_rows(transaction, Order, [row])

    summary = f"{order.type.capitalize()} {order.number} {status}"
    changes = [describe_change("status", order.status, status)]
    activity = Activity(
        "status_changed", summary, "order", order_id, order.dealer_id, order.total, changes
    )
    await record_activities(transaction, [activity])
    # Last, because the invoice counter's lock serializes all fulfilments until they commit.
    if status == "fulfilled":
        await issue_order_invoice(transaction, order, row["fulfilled_on"])
