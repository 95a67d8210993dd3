"""Outstanding receivables: the invoices issued by a day, less the payments dated by then."""

from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, any_, func, select, union_all

from spokeline.metrics.balances import INVOICE_BALANCE, IS_UNPAID, build_ageing_columns
from spokeline.models.billing import Invoice, Payment
from spokeline.models.dealers import Dealer
from spokeline.reports.tables import DEALER_COLUMNS, ReportTable


def _select_balance_terms(as_of_date: date) -> Subquery:
    """Return `dealer_id, due_date, amount` rows whose sums are the balances on `as_of_date`.

    A past balance is the current balance plus the payments dated later. The payments of a void
    invoice need no filter: each has a reversal of the same date, so they sum to 0.
    """
    # Naming each issue date gives one index range a day, which skips the earlier payments.
    first_date = select(func.min(Payment.invoice_issue_date)).correlate(None).scalar_subquery()
    issue_dates = select(first_date + func.generate_series(0, as_of_date - first_date))
    return union_all(
        select(Invoice.dealer_id, Invoice.due_date, INVOICE_BALANCE.label("amount")).where(
            IS_UNPAID, Invoice.issue_date <= as_of_date
        ),
        select(Payment.dealer_id, Payment.invoice_due_date, Payment.amount).where(
            Payment.invoice_issue_date == any_(func.array(issue_dates.scalar_subquery())),
            Payment.paid_on > as_of_date,
        ),
    ).subquery()


def build_receivables_table(as_of_date: date, dealer_id: UUID | None) -> ReportTable:
    """Return a row for each dealer with a balance on `as_of_date`."""
    terms = _select_balance_terms(as_of_date)
    balance = func.sum(terms.c.amount).label("balance")
    figures = [*build_ageing_columns(terms.c.amount, terms.c.due_date, as_of_date), balance]
    labels = tuple(figure.name for figure in figures)
    balances = (
        select(terms.c.dealer_id, *figures)
        .group_by(terms.c.dealer_id)
        .having(balance > 0)
        .subquery()
    )
    statement = select(*DEALER_COLUMNS, *balances.c[labels]).join_from(
        balances, Dealer, Dealer.id == balances.c.dealer_id
    )
    if dealer_id:
        statement = statement.where(Dealer.id == dealer_id)
    return ReportTable(f"outstanding-receivables-as-of-{as_of_date}", statement, "balance", labels)
