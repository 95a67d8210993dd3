import re
from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, Select, Text, any_, bindparam, func, or_, select

from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.pagination import Page, SortOrder, convert_page, select_page, select_page_ids
from spokeline.core.rows import convert_row
from spokeline.core.text_search import SearchTerm, match_search_text
from spokeline.customers.schemas import CustomerListParameters, CustomerResponse
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order

# A scalar subquery is always an index probe; the planner may hash all orders for an EXISTS.
HAS_ORDERS = (
    select(Order.customer_id)
    .where(Order.customer_id == Customer.id)
    .limit(1)
    .scalar_subquery()
    .is_not(None)
    .label("has_orders")
)

_SELECT_CUSTOMERS = select(
    Customer.__table__,
    Dealer.name.label("dealer_name"),
    Dealer.code.label("dealer_code"),
    Dealer.status.label("dealer_status"),
    HAS_ORDERS,
).join(Dealer, Dealer.id == Customer.dealer_id)
_SELECT_CUSTOMER = _SELECT_CUSTOMERS.where(Customer.id == bindparam("customer_id"))
_SORT_ORDER = SortOrder([Customer.search_text, Customer.id])
_EXPORT_COLUMNS = ("dealer_code", "name", "phone", "email", "city", "id", "updated_at")
_PHONE_PATTERN = re.compile(r"[0-9\s()\[\]+./-]+")


def _list_search_terms(query: str) -> list[str]:
    """A phone number is also searched by its digits, whatever its spacing and punctuation."""
    digits = re.sub(r"[^0-9]", "", query)
    if digits and digits != query and _PHONE_PATTERN.fullmatch(query):
        return [query, digits]
    return [query] if query else []


def _match_terms(terms: Sequence[SearchTerm]) -> ColumnElement[bool]:
    return or_(*(match_search_text(Customer.search_text, term) for term in terms))


def match_customer_search(query: str) -> ColumnElement[bool]:
    """Match a customer's name, email or phone number. `query` is not empty."""
    return _match_terms(_list_search_terms(query))


def match_customer_name(query: str) -> ColumnElement[bool]:
    # The first condition uses the trigram index; the second excludes phone and email matches.
    normalized_name = func.split_part(Customer.search_text, "\n", 1)
    return match_search_text(Customer.search_text, query) & match_search_text(
        normalized_name, query
    )


def _match_customers(
    terms: Sequence[SearchTerm], dealer_id: UUID | None
) -> list[ColumnElement[bool]]:
    conditions = [_match_terms(terms)] if terms else []
    if dealer_id:
        conditions.append(Customer.dealer_id == dealer_id)
    return conditions


@lru_cache(maxsize=16)
def _select_customer_page(
    parameters: CustomerListParameters, term_names: tuple[str, ...]
) -> Select[Any]:
    """The terms are parameters, so that each keystroke of a search reuses the statement."""
    terms = [bindparam(name, type_=Text) for name in term_names]
    page_ids = select_page_ids(
        _match_customers(terms, parameters.dealer_id), _SORT_ORDER, parameters
    )
    statement = _SELECT_CUSTOMERS.where(Customer.id == any_(page_ids))
    return select_page(statement, _SORT_ORDER, parameters)


async def get_customer(transaction: Transaction, customer_id: UUID) -> CustomerResponse:
    row = await transaction.fetch_row(_SELECT_CUSTOMER, {"customer_id": customer_id})
    return convert_row(CustomerResponse, row)


async def list_customers(
    transaction: Transaction, parameters: CustomerListParameters
) -> Page[CustomerResponse]:
    terms = {f"term_{index}": term for index, term in enumerate(_list_search_terms(parameters.q))}
    statement = _select_customer_page(parameters.model_copy(update={"q": ""}), tuple(terms))
    rows = await transaction.fetch_rows(statement, terms, binding="inline")
    return convert_page(rows, _SORT_ORDER, parameters, CustomerResponse)


def export_customers(
    transaction: Transaction, parameters: CustomerListParameters
) -> StreamingResponse:
    conditions = _match_customers(_list_search_terms(parameters.q), parameters.dealer_id)
    statement = _SORT_ORDER.sort_statement(_SELECT_CUSTOMERS.where(*conditions))
    return export_statement(transaction, "customers", statement, _EXPORT_COLUMNS)
