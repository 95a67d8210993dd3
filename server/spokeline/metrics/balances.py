"""What dealers owe: the balances of issued and partially paid invoices."""

from collections.abc import Mapping
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, SQLColumnExpression, Subquery, func, literal, select

from spokeline.core.database import Transaction
from spokeline.models.billing import Invoice
from spokeline.models.dealers import Dealer
from spokeline.models.rollups import DealerBalance, DueDateBalance

UNPAID_STATUSES = ("issued", "partially_paid")
IS_UNPAID = Invoice.status.in_([literal(status) for status in UNPAID_STATUSES])
INVOICE_BALANCE = Invoice.amount - Invoice.paid_amount


def record_balance(transaction: Transaction, invoice: Mapping[Any, Any], *, sign: int = 1) -> None:
    """Add the balance of `invoice` to the rollups, or with `sign=-1` subtract it."""
    if invoice["status"] not in UNPAID_STATUSES:
        return
    balance = sign * (invoice["amount"] - invoice["paid_amount"])
    changes = transaction.rollup_changes
    changes.add_row(DealerBalance, dealer_id=invoice["dealer_id"], unpaid_balance=balance)
    changes.add_row(
        DueDateBalance, due_date=invoice["due_date"], invoice_count=sign, unpaid_balance=balance
    )


def is_past_due(due_date: SQLColumnExpression[date], today: date) -> ColumnElement[bool]:
    return due_date < today


def is_overdue(today: date) -> ColumnElement[bool]:
    return IS_UNPAID & is_past_due(Invoice.due_date, today)


def is_over_credit_limit(unpaid_balance: SQLColumnExpression[Decimal]) -> ColumnElement[bool]:
    return unpaid_balance > Dealer.credit_limit


def select_unpaid_balances() -> Subquery:
    """Return `dealer_id, unpaid_balance`. A dealer that has never owed anything has no row."""
    return select(DealerBalance.__table__).subquery("unpaid_balances")


def select_balances_by_due_date(dealer_id: UUID | None = None) -> Subquery:
    """Return `due_date, invoice_count, unpaid_balance` for each due date of unpaid invoices."""
    if dealer_id is None:
        return select(DueDateBalance.__table__).where(DueDateBalance.invoice_count > 0).subquery()
    return (
        select(
            Invoice.due_date,
            func.count().label("invoice_count"),
            func.sum(INVOICE_BALANCE).label("unpaid_balance"),
        )
        .where(IS_UNPAID, Invoice.dealer_id == dealer_id)
        .group_by(Invoice.due_date)
        .subquery()
    )


def build_ageing_columns(
    balance: SQLColumnExpression[Decimal], due_date: SQLColumnExpression[date], as_of_date: date
) -> list[Label[Decimal]]:
    """Return five aggregates that sum `balance` by days past `due_date`. An empty sum is 0."""

    def is_overdue_by_more_than(day_count: int) -> ColumnElement[bool]:
        return is_past_due(due_date, as_of_date - timedelta(days=day_count))

    conditions = {
        "not_due": ~is_overdue_by_more_than(0),
        "overdue_1_to_30": is_overdue_by_more_than(0) & ~is_overdue_by_more_than(30),
        "overdue_31_to_60": is_overdue_by_more_than(30) & ~is_overdue_by_more_than(60),
        "overdue_61_to_90": is_overdue_by_more_than(60) & ~is_overdue_by_more_than(90),
        "overdue_over_90": is_overdue_by_more_than(90),
    }
    return [
        func.coalesce(func.sum(balance).filter(condition), 0).label(label)
        for label, condition in conditions.items()
    ]
