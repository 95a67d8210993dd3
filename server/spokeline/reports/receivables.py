"""Outstanding receivables: the invoices issued by a day, less the payments dated by then."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Subquery, any_, func, select, true, union_all

from spokeline.core.clock import get_day_start
from spokeline.metrics.balances import INVOICE_BALANCE, IS_UNPAID, build_ageing_columns
from spokeline.models.billing import Invoice, Payment
from spokeline.models.dealers import Dealer
from spokeline.reports.tables import DEALER_COLUMNS, ReportTable


def _select_balance_terms(as_of_date: date, time_zone: ZoneInfo) -> Subquery:
    """Return `dealer_id, due_date, amount` rows whose sums are the balances on `as_of_date`.

    A past balance is the current balance plus the payments dated later. The payments of a void
    invoice need no filter: each has a reversal of the same date, so they sum to 0.
    """
    invoices = select(Invoice.dealer_id, Invoice.due_date).where(Invoice.issue_date <= as_of_date)
    later_payments = (
        select(func.sum(Payment.amount).label("amount"))
        .where(Payment.invoice_id == Invoice.id, Payment.paid_on > as_of_date)
        .lateral()
    )
    # A payment updates its invoice and is never dated in the future. So only invoices that were
    # updated since `as_of_date` can have later payments, and the rest of the history is not read.
    was_updated_later = Invoice.updated_at >= get_day_start(as_of_date, time_zone)
    # Naming each issue date gives one index range a day, which skips the other invoices.
    first_date = select(func.min(Invoice.issue_date)).correlate(None).scalar_subquery()
    issue_dates = select(first_date + func.generate_series(0, as_of_date - first_date))
    return union_all(
        invoices.add_columns(INVOICE_BALANCE.label("amount")).where(IS_UNPAID),
        invoices.add_columns(later_payments.c.amount)
        .join(later_payments, true())
        .where(
            Invoice.issue_date == any_(func.array(issue_dates.scalar_subquery())), was_updated_later
        ),
    ).subquery()


def build_receivables_table(
    as_of_date: date, time_zone: ZoneInfo, dealer_id: UUID | None
) -> ReportTable:
    """Return a row for each dealer with a balance on `as_of_date`."""
    terms = _select_balance_terms(as_of_date, time_zone)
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
