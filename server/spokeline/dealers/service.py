"""Dealer writes. Those that take a list serve both a form and an import."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from spokeline.activity.service import Activity, diff_fields, record_activities
from spokeline.auth.accounts import revoke_sessions, set_password
from spokeline.auth.passwords import generate_readable_secret
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.labels import resolve_label
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.core.writes import (
    add_row_lock,
    check_updated_at,
    find_changed_values,
    insert_rows,
    lock_row,
    update_changed_columns,
    update_rows,
)
from spokeline.dealers.schemas import DealerCreate, DealerUpdate
from spokeline.models.accounts import Account
from spokeline.models.activity import ActivityKind
from spokeline.models.dealers import Dealer

# The rows that `update_dealers` takes.
SELECT_STORED_DEALERS = select(Dealer, Account.email).join(Account, Account.id == Dealer.auth_uid)

_SHARE_LOCK_DEALER = add_row_lock(
    Dealer, select(Dealer).where(Dealer.id == bindparam("dealer_id")), shared=True
)


async def lock_referenced_dealer(
    transaction: Transaction, dealer_id: UUID, *, field: str = "dealerId"
) -> Row[Any]:
    """Share-lock the dealer that a request body names, so its status holds until the commit."""
    dealer = await transaction.fetch_optional_row(_SHARE_LOCK_DEALER, {"dealer_id": dealer_id})
    if dealer is None:
        raise FieldError({field: "Choose a dealer from the list."})
    return dealer


async def create_dealers(transaction: Transaction, dealers: Sequence[DealerCreate]) -> list[UUID]:
    """Create `dealers`, each with an account that has no password yet. Regions are resolved."""
    accounts: list[RowValues] = []
    rows: list[RowValues] = []
    for dealer in dealers:
        dealer_id, account_id = generate_id(), generate_id()
        row = vars(dealer) | {"id": dealer_id, "auth_uid": account_id}
        accounts.append({"id": account_id, "email": row.pop("email")})
        rows.append(row)
    await insert_rows(transaction, Account, accounts)
    await insert_rows(transaction, Dealer, rows)
    return [row["id"] for row in rows]


async def create_dealer(transaction: Transaction, dealer: DealerCreate) -> UUID:
    region = await resolve_label(transaction, Dealer.region, dealer.region)
    [dealer_id] = await create_dealers(transaction, [dealer.model_copy(update={"region": region})])
    summary = f"Dealer {dealer.name} added"
    activity = Activity("record_created", summary, "dealer", dealer_id, dealer_id)
    await record_activities(transaction, [activity])
    return dealer_id


def _describe_edit(stored: StoredRow, values: RowValues) -> Activity:
    kind: ActivityKind = "record_updated"
    verb = "updated"
    if "status" in values:
        kind = "status_changed"
        verb = "suspended" if values["status"] == "suspended" else "reactivated"
    name = values.get("name", stored.name)
    summary, changes = f"Dealer {name} {verb}", diff_fields(stored, values)
    return Activity(kind, summary, "dealer", stored.id, stored.id, field_changes=changes)


async def update_dealers(transaction: Transaction, edits: Sequence[RowEdit]) -> None:
    """Apply edits of rows of SELECT_STORED_DEALERS. Regions are resolved."""
    accounts, activities, suspended_account_ids = [], [], []
    for stored, values in edits:
        if values:
            activities.append(_describe_edit(stored, values))
        if "email" in values:
            accounts.append({"id": stored.auth_uid, "email": values["email"]})
        if values.get("status") == "suspended":
            suspended_account_ids.append(stored.auth_uid)
    await update_rows(transaction, Account, accounts)
    await update_changed_columns(transaction, Dealer, edits)
    await record_activities(transaction, activities)
    await revoke_sessions(transaction, suspended_account_ids)


async def update_dealer(transaction: Transaction, dealer_id: UUID, edit: DealerUpdate) -> None:
    stored = await lock_row(transaction, Dealer, SELECT_STORED_DEALERS, dealer_id)
    check_updated_at(stored, edit.updated_at)
    region = await resolve_label(transaction, Dealer.region, edit.region)
    await update_dealers(transaction, [(stored, find_changed_values(stored, edit, region=region))])


async def issue_temporary_password(transaction: Transaction, dealer_id: UUID) -> str:
    # An edit locks the dealer before its account and sessions, so this must too.
    dealer = await lock_row(transaction, Dealer, SELECT_STORED_DEALERS, dealer_id)
    password = generate_readable_secret()
    await set_password(transaction, dealer.auth_uid, password)
    return password


async def reset_dealer_password(transaction: Transaction, dealer_id: UUID) -> str:
    password = await issue_temporary_password(transaction, dealer_id)
    transaction.changed_topics.add("dealers")
    activity = Activity("password_reset", "Dealer password reset", "dealer", dealer_id, dealer_id)
    await record_activities(transaction, [activity])
    return password
