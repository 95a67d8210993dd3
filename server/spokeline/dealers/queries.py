from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, bindparam, func, select

from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.labels import match_label
from spokeline.core.pagination import SortOrder, fetch_page_rows
from spokeline.core.rows import convert_row, convert_rows
from spokeline.core.text_search import match_search_text
from spokeline.dealers.schemas import DealerCounts, DealerListParameters, DealerPage, DealerResponse
from spokeline.metrics.balances import is_over_credit_limit, select_unpaid_balances
from spokeline.metrics.sales import select_month_to_date_sales
from spokeline.models.accounts import Account
from spokeline.models.dealers import Dealer

_EXPORT_COLUMNS = (
    "code",
    "name",
    "phone",
    "email",
    "city",
    "region",
    "credit_limit",
    "sales_target_monthly",
    "status",
    "id",
    "updated_at",
)


@lru_cache(maxsize=1)
def _select_dealers(today: date) -> Select[Any]:
    sales = select_month_to_date_sales(today)
    balances = select_unpaid_balances()
    unpaid_balance = func.coalesce(balances.c.unpaid_balance, 0)
    return (
        select(
            Dealer.__table__,
            Account.email,
            Account.password_hash.is_not(None).label("has_password"),
            func.coalesce(sales.c.sales_total, 0).label("month_sales"),
            unpaid_balance.label("unpaid_balance"),
            is_over_credit_limit(unpaid_balance).label("over_credit_limit"),
            func.greatest(unpaid_balance - Dealer.credit_limit, 0).label("over_credit_limit_by"),
        )
        # PostgreSQL drops the outer joins that a count does not need.
        .outerjoin(Account, Account.id == Dealer.auth_uid)
        .outerjoin(sales, sales.c.dealer_id == Dealer.id)
        .outerjoin(balances, balances.c.dealer_id == Dealer.id)
    )


@lru_cache(maxsize=1)
def _select_dealer(today: date) -> Select[Any]:
    return _select_dealers(today).where(Dealer.id == bindparam("dealer_id"))


def _filter_dealers(today: date, parameters: DealerListParameters) -> Select[Any]:
    statement = _select_dealers(today)
    if parameters.q:
        statement = statement.where(match_search_text(Dealer.search_text, parameters.q))
    if parameters.status:
        statement = statement.where(Dealer.status.in_(parameters.status))
    if parameters.region:
        statement = statement.where(match_label(Dealer.region, parameters.region))
    if parameters.over_credit_limit is not None:
        over_credit_limit = statement.selected_columns.over_credit_limit
        statement = statement.where(over_credit_limit.is_(parameters.over_credit_limit))
    return statement


def _get_sort_order(statement: Select[Any], sort: str) -> SortOrder:
    columns = statement.selected_columns
    sort_columns = {
        "name": columns.search_text,
        "monthSales": columns.month_sales,
        "unpaidBalance": columns.unpaid_balance,
    }
    return SortOrder([sort_columns[sort.lstrip("-")], Dealer.id], descending=sort.startswith("-"))


async def _count_dealers(
    transaction: Transaction, parameters: DealerListParameters
) -> DealerCounts:
    statement = _filter_dealers(transaction.today, parameters.model_copy(update={"status": []}))
    counts = statement.with_only_columns(
        func.count().label("all"),
        func.count().filter(Dealer.status == "active").label("active"),
        func.count().filter(Dealer.status == "suspended").label("suspended"),
        maintain_column_froms=True,
    )
    return convert_row(DealerCounts, await transaction.fetch_row(counts))


async def get_dealer(transaction: Transaction, dealer_id: UUID) -> DealerResponse:
    row = await transaction.fetch_row(_select_dealer(transaction.today), {"dealer_id": dealer_id})
    return convert_row(DealerResponse, row)


async def list_dealers(transaction: Transaction, parameters: DealerListParameters) -> DealerPage:
    statement = _filter_dealers(transaction.today, parameters)
    order = _get_sort_order(statement, parameters.sort)
    rows, next_cursor = await fetch_page_rows(transaction, statement, order, parameters)
    return DealerPage(
        items=convert_rows(DealerResponse, rows),
        next_cursor=next_cursor,
        counts=None if parameters.cursor else await _count_dealers(transaction, parameters),
    )


def export_dealers(transaction: Transaction, parameters: DealerListParameters) -> StreamingResponse:
    statement = _filter_dealers(transaction.today, parameters)
    statement = _get_sort_order(statement, parameters.sort).sort_statement(statement)
    return export_statement(transaction, "dealers", statement, _EXPORT_COLUMNS)
