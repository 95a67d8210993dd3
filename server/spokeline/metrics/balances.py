"""What dealers owe: the balances of issued and partially paid invoices."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, Subquery, func, literal_column, select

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
