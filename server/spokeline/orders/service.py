"""Creates orders, and edits them while they are pending."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, func, select

from spokeline.activity.service import (
    Activity,
    FieldChange,
    describe_change,
    diff_fields,
    record_activities,
)
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError, RuleError
from spokeline.core.ids import generate_id
from spokeline.core.money import Totals, calculate_totals
from spokeline.core.rows import RowValues
from spokeline.core.writes import check_updated_at, insert_rows, lock_row, update_rows
from spokeline.customers.service import lock_dealer_customer
from spokeline.dealers.service import lock_referenced_dealer
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order, OrderLine
from spokeline.orders.pricing import SELECT_STORED_LINES, ResolvedLine, resolve_lines
from spokeline.orders.schemas import OrderCreate, OrderUpdate

_SELECT_NEXT_NUMBER = select(func.next_order_number())

# Subqueries, because a join would drop a row whose foreign key changes while its lock is awaited.
_SELECT_STORED_ORDERS = select(
    Order,
    select(Dealer.name).where(Dealer.id == Order.dealer_id).label("dealer"),
    select(Customer.name).where(Customer.id == Order.customer_id).label("customer"),
)


def _check_dealer_active(dealer: Row[Any]) -> None:
    if dealer.status != "active":
        message = f"{dealer.name} is suspended and cannot take new orders."
        raise FieldError({"dealerId": message}, code="dealer_suspended")


def _resolve_booking_date(order: OrderCreate, stored_date: date | None, today: date) -> date | None:
    if order.type != "booking":
        return None
    booking_date = order.booking_date if "booking_date" in order.model_fields_set else stored_date
    if booking_date is None:
        raise FieldError({"bookingDate": "Choose a date for the booking."})
    if booking_date != stored_date and booking_date < today:
        raise FieldError({"bookingDate": "Choose today or a later date."})
    return booking_date


def _build_order_values(order: OrderCreate, booking_date: date | None, totals: Totals) -> RowValues:
    return {
        "dealer_id": order.dealer_id,
        "customer_id": order.customer_id,
        "type": order.type,
        "booking_date": booking_date,
        "subtotal": totals.subtotal,
        "tax_total": totals.tax_total,
        "total": totals.total,
    }


async def _insert_lines(
    transaction: Transaction, order_id: UUID, lines: Sequence[ResolvedLine], totals: Totals
) -> None:
    rows = [
        {
            "id": generate_id(),
            "order_id": order_id,
            "position": index,
            "product_id": line.product_id,
            "product_name": line.product_name,
            "qty": line.qty,
            "unit_price": line.unit_price,
            "tax_rate_pct": line.tax_rate_pct,
            "line_total": totals.line_totals[index],
        }
        for index, line in enumerate(lines)
    ]
    await insert_rows(transaction, OrderLine, rows)


def _describe_price_overrides(
    order_id: UUID, number: str, dealer_id: UUID, lines: Sequence[ResolvedLine]
) -> list[Activity]:
    return [
        Activity(
            "record_updated",
            f"Price of {line.product_name} changed on {number}",
            "order",
            order_id,
            dealer_id,
            field_changes=[describe_change("unitPrice", line.default_unit_price, line.unit_price)],
        )
        for line in lines
        if line.unit_price != line.default_unit_price
    ]


def _diff_lines(
    stored_lines: Sequence[Row[Any]], lines: Sequence[ResolvedLine]
) -> list[FieldChange]:
    old_text = ", ".join(f"{line.qty} × {line.product_name}" for line in stored_lines)
    new_text = ", ".join(f"{line.qty} × {line.product_name}" for line in lines)
    return [] if old_text == new_text else [describe_change("lines", old_text, new_text)]


async def create_order(transaction: Transaction, order: OrderCreate) -> UUID:
    booking_date = _resolve_booking_date(order, None, transaction.today)
    dealer = await lock_referenced_dealer(transaction, order.dealer_id)
    _check_dealer_active(dealer)
    customer = await lock_dealer_customer(transaction, dealer.id, order.customer_id)
    lines = await resolve_lines(transaction, dealer.id, order.lines)
    totals = calculate_totals(lines)

    order_id = generate_id()
    [number] = await transaction.fetch_row(_SELECT_NEXT_NUMBER)
    row = {"id": order_id, "number": number, "status": "pending"}
    await insert_rows(transaction, Order, [row | _build_order_values(order, booking_date, totals)])
    await _insert_lines(transaction, order_id, lines, totals)

    summary = f"{order.type.capitalize()} {number} placed for {customer.name}"
    activity = Activity("order_created", summary, "order", order_id, dealer.id, totals.total)
    overrides = _describe_price_overrides(order_id, number, dealer.id, lines)
    await record_activities(transaction, [activity, *overrides])
    return order_id


async def update_order(transaction: Transaction, order_id: UUID, edit: OrderUpdate) -> None:
    dealer = await lock_referenced_dealer(transaction, edit.dealer_id)
    customer = await lock_dealer_customer(transaction, dealer.id, edit.customer_id)
    stored = await lock_row(transaction, Order, _SELECT_STORED_ORDERS, order_id)
    check_updated_at(stored, edit.updated_at)
    if stored.status != "pending":
        raise RuleError("order_not_pending", f"A {stored.status} {stored.type} cannot be edited.")
    if dealer.id != stored.dealer_id:
        _check_dealer_active(dealer)
    booking_date = _resolve_booking_date(edit, stored.booking_date, transaction.today)
    stored_lines = await transaction.fetch_rows(SELECT_STORED_LINES, {"order_id": order_id})
    lines = await resolve_lines(transaction, dealer.id, edit.lines, stored_lines)
    totals = calculate_totals(lines)

    row = {"id": order_id} | _build_order_values(edit, booking_date, totals)
    await update_rows(transaction, Order, [row])
    await transaction.execute(delete(OrderLine).where(OrderLine.order_id == order_id))
    await _insert_lines(transaction, order_id, lines, totals)

    logged_values = {
        "dealer": dealer.name,
        "customer": customer.name,
        "type": edit.type,
        "booking_date": booking_date,
        "total": totals.total,
    }
    activities = _describe_price_overrides(order_id, stored.number, dealer.id, lines)
    if changes := diff_fields(stored, logged_values) + _diff_lines(stored_lines, lines):
        summary = f"{edit.type.capitalize()} {stored.number} updated"
        activities.append(
            Activity("record_updated", summary, "order", order_id, dealer.id, totals.total, changes)
        )
    await record_activities(transaction, activities)
