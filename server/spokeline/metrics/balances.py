"""What dealers owe: the balances of issued and partially paid invoices."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    Subquery,
    func,
    literal_column,
    select,
)

from spokeline.models.billing import Invoice
from spokeline.models.dealers import Dealer

# Literals, because a prepared statement's parameters cannot match a partial index.
IS_UNPAID = Invoice.status.in_([literal_column("'issued'"), literal_column("'partially_paid'")])
INVOICE_BALANCE = Invoice.amount - Invoice.paid_amount


def is_overdue(today: date) -> ColumnElement[bool]:
    return IS_UNPAID & (Invoice.due_date < today)


def is_over_credit_limit(unpaid_balance: SQLColumnExpression[Decimal]) -> ColumnElement[bool]:
    return unpaid_balance > Dealer.credit_limit


def select_unpaid_balances() -> Subquery:
    """Return `dealer_id, unpaid_balance` for each dealer with unpaid invoices."""
    return (
        select(Invoice.dealer_id, func.sum(INVOICE_BALANCE).label("unpaid_balance"))
        .where(IS_UNPAID)
        .group_by(Invoice.dealer_id)
        .subquery("unpaid_balances")
    )


def build_ageing_columns(
    balance: SQLColumnExpression[Decimal], due_date: SQLColumnExpression[date], as_of_date: date
) -> list[Label[Decimal]]:
    """Return five aggregates that sum `balance` by days past `due_date`. An empty sum is 0."""

    def is_overdue_by_more_than(day_count: int) -> ColumnElement[bool]:
        return due_date < as_of_date - timedelta(days=day_count)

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
