from typing import Any

from sqlalchemy import Select, case, func, select

from spokeline.core.database import Transaction
from spokeline.core.rows import SchemaT, convert_rows
from spokeline.core.text_search import (
    TRIGRAM_LENGTH,
    get_match_position,
    match_number_text,
    match_search_text,
)
from spokeline.customers.queries import match_customer_search
from spokeline.metrics.balances import INVOICE_BALANCE, IS_UNPAID
from spokeline.models.billing import Invoice
from spokeline.models.catalog import Brand, Product
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order
from spokeline.search.schemas import (
    CustomerMatch,
    DealerMatch,
    InvoiceMatch,
    OrderMatch,
    ProductMatch,
    SearchResults,
)

GROUP_SIZE = 5

_DEALER_NAME = Dealer.name.label("dealer_name")


def _select_dealers(query: str) -> Select[Any]:
    return (
        select(Dealer.id, Dealer.code, Dealer.name, Dealer.city, Dealer.status)
        .where(match_search_text(Dealer.search_text, query))
        .order_by(
            Dealer.code != query.upper(),
            get_match_position(Dealer.search_text, query),
            Dealer.search_text,
        )
    )


def _select_products(query: str) -> Select[Any]:
    return (
        select(Product.id, Product.sku, Product.name, Product.unit_price, Product.active)
        .add_columns(Brand.name.label("brand_name"))
        .join(Brand, Brand.id == Product.brand_id)
        .where(match_search_text(Product.search_text, query))
        .order_by(
            func.lower(Product.sku) != func.lower(query),
            get_match_position(Product.search_text, query),
            Product.search_text,
        )
    )


def _select_customers(query: str) -> Select[Any]:
    sort_columns = (Customer.search_text, Customer.id)
    # Selecting only ids lets a query that is too short for a trigram use an index-only scan.
    ids = select(Customer.id).where(match_customer_search(query)).order_by(*sort_columns)
    return (
        select(Customer.id, Customer.name, Customer.phone, _DEALER_NAME)
        .join(Dealer, Dealer.id == Customer.dealer_id)
        .where(Customer.id.in_(ids.limit(GROUP_SIZE).correlate(None)))
        .order_by(*sort_columns)
    )


# Numbers are zero-padded, so the lowest number that contains some digits is their exact match.
def _select_orders(query: str) -> Select[Any]:
    return (
        select(Order.id, Order.number, Order.type, Order.status, Order.total, _DEALER_NAME)
        .add_columns(Customer.name.label("customer_name"))
        .join(Dealer, Dealer.id == Order.dealer_id)
        .join(Customer, Customer.id == Order.customer_id)
        .where(match_number_text(Order.search_text, query))
        .order_by(Order.number)
    )


def _select_invoices(query: str) -> Select[Any]:
    return (
        select(Invoice.id, Invoice.number, Invoice.external_number, Invoice.status, Invoice.amount)
        .add_columns(case((IS_UNPAID, INVOICE_BALANCE), else_=0).label("balance"), _DEALER_NAME)
        .join(Dealer, Dealer.id == Invoice.dealer_id)
        .where(match_number_text(Invoice.search_text, query))
        .order_by(Invoice.number)
    )


async def search_records(transaction: Transaction, query: str) -> SearchResults:
    async def fetch_matches(schema: type[SchemaT], statement: Select[Any]) -> list[SchemaT]:
        return convert_rows(schema, await transaction.fetch_rows(statement.limit(GROUP_SIZE)))

    results = SearchResults(dealers=[], products=[], customers=[], orders=[], invoices=[])
    if query:
        results.dealers = await fetch_matches(DealerMatch, _select_dealers(query))
        results.products = await fetch_matches(ProductMatch, _select_products(query))
        results.customers = await fetch_matches(CustomerMatch, _select_customers(query))
    # One or two letters identify no number, and without a trigram would scan both tables.
    if len(query) >= TRIGRAM_LENGTH or query.isdecimal():
        results.orders = await fetch_matches(OrderMatch, _select_orders(query))
        results.invoices = await fetch_matches(InvoiceMatch, _select_invoices(query))
    return results
