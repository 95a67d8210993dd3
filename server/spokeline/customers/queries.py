import re
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, any_, bindparam, func, select

from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction, convert_row
from spokeline.core.pagination import Page, SortOrder, fetch_page, select_page_ids
from spokeline.core.text_search import match_search_text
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


def match_customer_search(query: str) -> ColumnElement[bool]:
    """Match a customer's name, email, or phone number with any spacing and punctuation."""
    condition = match_search_text(Customer.search_text, query)
    digits = re.sub(r"[^0-9]", "", query)
    if digits and digits != query and _PHONE_PATTERN.fullmatch(query):
        return condition | match_search_text(Customer.search_text, digits)
    return condition


def match_customer_name(query: str) -> ColumnElement[bool]:
    # The first condition uses the trigram index; the second excludes phone and email matches.
    normalized_name = func.split_part(Customer.search_text, "\n", 1)
    return match_search_text(Customer.search_text, query) & match_search_text(
        normalized_name, query
    )


def _match_customers(parameters: CustomerListParameters) -> list[ColumnElement[bool]]:
    conditions = [match_customer_search(parameters.q)] if parameters.q else []
    if parameters.dealer_id:
        conditions.append(Customer.dealer_id == parameters.dealer_id)
    return conditions


async def get_customer(transaction: Transaction, customer_id: UUID) -> CustomerResponse:
    row = await transaction.fetch_row(_SELECT_CUSTOMER, {"customer_id": customer_id})
    return convert_row(CustomerResponse, row)


async def list_customers(
    transaction: Transaction, parameters: CustomerListParameters
) -> Page[CustomerResponse]:
    page_ids = select_page_ids(_match_customers(parameters), _SORT_ORDER, parameters)
    statement = _SELECT_CUSTOMERS.where(Customer.id == any_(page_ids))
    return await fetch_page(transaction, statement, _SORT_ORDER, parameters, CustomerResponse)


def export_customers(
    transaction: Transaction, parameters: CustomerListParameters
) -> StreamingResponse:
    statement = _SORT_ORDER.sort_statement(_SELECT_CUSTOMERS.where(*_match_customers(parameters)))
    return export_statement(transaction, "customers", statement, _EXPORT_COLUMNS)
