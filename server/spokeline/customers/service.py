"""Customer writes. Those that take a list serve both a form and an import."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from spokeline.activity.service import Activity, describe_change, diff_fields, record_activities
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.rows import RowEdit, StoredRow
from spokeline.core.writes import (
    check_updated_at,
    find_changed_values,
    insert_rows,
    lock_row,
    lock_rows,
    match_ids,
    update_changed_columns,
)
from spokeline.customers.queries import HAS_ORDERS
from spokeline.customers.schemas import CustomerCreate, CustomerUpdate
from spokeline.dealers.service import lock_referenced_dealer
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer

# The rows that `update_customers` takes.
SELECT_STORED_CUSTOMERS = select(Customer, HAS_ORDERS)


def check_customer_move(stored: StoredRow, dealer_id: UUID) -> None:
    """Check that `stored`, a row of SELECT_STORED_CUSTOMERS, may belong to `dealer_id`."""
    if dealer_id != stored.dealer_id and stored.has_orders:
        raise FieldError({"dealerId": "A customer with orders cannot move to another dealer."})


async def lock_dealer_customer(
    transaction: Transaction, dealer_id: UUID, customer_id: UUID
) -> Row[Any]:
    """Share-lock an order's customer, so that it stays with `dealer_id` until the commit."""
    statement = select(Customer).where(Customer.id == customer_id, Customer.dealer_id == dealer_id)
    customers = await lock_rows(transaction, Customer, statement, shared=True)
    if not customers:
        raise FieldError({"customerId": "Choose one of this dealer's customers."})
    return customers[0]


async def create_customers(
    transaction: Transaction, customers: Sequence[CustomerCreate]
) -> list[UUID]:
    """Create `customers`. The caller has checked that their dealers exist."""
    rows = [vars(customer) | {"id": generate_id()} for customer in customers]
    await insert_rows(transaction, Customer, rows)
    return [row["id"] for row in rows]


async def create_customer(transaction: Transaction, customer: CustomerCreate) -> UUID:
    await lock_referenced_dealer(transaction, customer.dealer_id)
    [customer_id] = await create_customers(transaction, [customer])
    summary = f"Customer {customer.name} added"
    activity = Activity("record_created", summary, "customer", customer_id, customer.dealer_id)
    await record_activities(transaction, [activity])
    return customer_id


async def _check_moves(transaction: Transaction, dealer_ids: dict[UUID, UUID]) -> dict[UUID, str]:
    """Check the move of each customer id to its dealer id. Return the old and new dealers' names.

    The customers are read again, because the locking statement's snapshot lacks an order that
    was committed while it waited.
    """
    if not dealer_ids:
        return {}
    customers = await transaction.fetch_rows(
        SELECT_STORED_CUSTOMERS.where(match_ids(Customer.id, dealer_ids))
    )
    for customer in customers:
        check_customer_move(customer, dealer_ids[customer.id])
    named_ids = {*dealer_ids.values(), *(customer.dealer_id for customer in customers)}
    dealers = await transaction.fetch_rows(
        select(Dealer.id, Dealer.name).where(match_ids(Dealer.id, named_ids))
    )
    return {dealer.id: dealer.name for dealer in dealers}


async def update_customers(transaction: Transaction, edits: Sequence[RowEdit]) -> None:
    """Apply edits of rows of SELECT_STORED_CUSTOMERS. The edits' dealers exist."""
    dealer_names = await _check_moves(
        transaction,
        {stored.id: values["dealer_id"] for stored, values in edits if "dealer_id" in values},
    )
    activities = []
    for stored, values in edits:
        changes = diff_fields(stored, values, except_name="dealer_id")
        if dealer_id := values.get("dealer_id"):
            old_name, new_name = dealer_names[stored.dealer_id], dealer_names[dealer_id]
            changes.append(describe_change("dealer", old_name, new_name))
        if changes:
            summary = f"Customer {values.get('name', stored.name)} updated"
            activities.append(
                Activity(
                    "record_updated",
                    summary,
                    "customer",
                    stored.id,
                    dealer_id or stored.dealer_id,
                    field_changes=changes,
                )
            )
    await update_changed_columns(transaction, Customer, edits)
    await record_activities(transaction, activities)


async def update_customer(
    transaction: Transaction, customer_id: UUID, edit: CustomerUpdate
) -> None:
    await lock_referenced_dealer(transaction, edit.dealer_id)
    stored = await lock_row(transaction, Customer, SELECT_STORED_CUSTOMERS, customer_id)
    check_updated_at(stored, edit.updated_at)
    await update_customers(transaction, [(stored, find_changed_values(stored, edit))])
