import string
from functools import cache, lru_cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, Date, Select, Text, any_, bindparam, cast, false, func, select

from spokeline.core.clock import get_day_end, get_day_start
from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError, NotFoundError
from spokeline.core.pagination import Page, SortOrder, convert_page, select_page, select_page_ids
from spokeline.core.rows import convert_to_dicts
from spokeline.core.text_search import TRIGRAM_LENGTH, get_match_position, match_number_text
from spokeline.core.writes import match_ids
from spokeline.customers.queries import match_customer_name
from spokeline.metrics.stock import select_qty_on_hand
from spokeline.models.billing import Invoice
from spokeline.models.catalog import Product
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order, OrderLine
from spokeline.orders.schemas import (
    OrderListParameters,
    OrderResponse,
    OrderSummary,
)
from spokeline.orders.transitions import ALLOWED_TRANSITIONS

_NUMBER_PREFIX = "ord-"
_MAX_LISTED_CUSTOMER_IDS = 500
_DATE_COLUMNS = {
    "createdAt": Order.created_at,
    "fulfilledOn": Order.fulfilled_on,
    "bookingDate": Order.booking_date,
}
_EXPORT_COLUMNS = (
    "number",
    "type",
    "status",
    "dealer_code",
    "dealer_name",
    "customer_name",
    "created_on",
    "booking_date",
    "fulfilled_on",
    "subtotal",
    "tax_total",
    "total",
)

_SELECT_ORDERS = (
    select(
        Order.__table__,
        Dealer.name.label("dealer_name"),
        Dealer.code.label("dealer_code"),
        Customer.name.label("customer_name"),
    )
    .join(Dealer, Dealer.id == Order.dealer_id)
    .join(Customer, Customer.id == Order.customer_id)
)
_SELECT_ORDER_DETAIL = _SELECT_ORDERS.add_columns(
    Customer.phone.label("customer_phone"),
    Dealer.status.label("dealer_status"),
    Invoice.id.label("invoice_id"),
    Invoice.number.label("invoice_number"),
).outerjoin(Invoice, Invoice.order_id == Order.id)
_LINE_COLUMNS = (
    OrderLine.id.label("line_id"),
    OrderLine.product_id,
    OrderLine.product_name,
    OrderLine.qty,
    OrderLine.unit_price,
    OrderLine.tax_rate_pct,
    OrderLine.line_total,
    Product.sku,
    select_qty_on_hand(Order.dealer_id),
)
# One row for each line. A single statement needs no snapshot for the lines to match the total.
_SELECT_ORDER_WITH_LINES = (
    _SELECT_ORDER_DETAIL.add_columns(*_LINE_COLUMNS)
    .join(OrderLine, OrderLine.order_id == Order.id)
    .join(Product, Product.id == OrderLine.product_id)
    .where(Order.id == bindparam("order_id"))
    .order_by(OrderLine.position)
)


async def get_order(transaction: Transaction, order_id: UUID) -> OrderResponse:
    rows = await transaction.fetch_rows(_SELECT_ORDER_WITH_LINES, {"order_id": order_id})
    if not rows:
        raise NotFoundError
    items = convert_to_dicts(rows)
    order = items[0]
    return OrderResponse(
        **order,
        created_on=order["created_at"].astimezone(transaction.time_zone).date(),
        lines=[item | {"id": item["line_id"], "order_id": order_id} for item in items],
        allowed_transitions=ALLOWED_TRANSITIONS[order["status"]],
    )


def _match_number(query: str) -> ColumnElement[bool]:
    if query.isascii() and query.lower().rstrip(string.digits) not in _NUMBER_PREFIX:
        return false()
    if len(query) >= TRIGRAM_LENGTH:
        return match_number_text(Order.search_text, query)
    # The index cannot serve a shorter query. It matches either no number or a great many, and
    # strpos makes the planner expect many and scan in sort order.
    if query.isdigit() or query.lower() in f"{_NUMBER_PREFIX}0":
        return get_match_position(Order.search_text, query) > 0
    return false()


async def _match_order_search(transaction: Transaction, query: str) -> ColumnElement[bool]:
    """Match an order's number or its customer's name.

    No index serves an OR across two tables. A few customers are therefore listed by id, which
    indexes serve; with many, a scan in sort order fills the page early.
    """
    matches_number = _match_number(query)
    matches_name = match_customer_name(query)
    customers = await transaction.fetch_rows(
        select(Customer.id).where(matches_name).limit(_MAX_LISTED_CUSTOMER_IDS + 1)
    )
    if len(customers) > _MAX_LISTED_CUSTOMER_IDS:
        return (Customer.id == Order.customer_id) & (matches_number | matches_name)
    if not customers:
        return matches_number
    return matches_number | match_ids(Order.customer_id, [customer.id for customer in customers])


def _match_dates(parameters: OrderListParameters, time_zone: ZoneInfo) -> list[ColumnElement[bool]]:
    from_date, to_date = parameters.from_date, parameters.to_date
    if from_date and to_date and to_date < from_date:
        raise FieldError({"to": "The end date cannot be before the start date."})
    conditions: list[ColumnElement[bool]] = []
    if parameters.date_field == "createdAt":
        if from_date:
            conditions.append(Order.created_at >= get_day_start(from_date, time_zone))
        if to_date:
            conditions.append(Order.created_at < get_day_end(to_date, time_zone))
        return conditions
    column = _DATE_COLUMNS[parameters.date_field]
    conditions.append(column >= from_date if from_date else column.is_not(None))
    if to_date:
        conditions.append(column <= to_date)
    return conditions


def _match_filters(
    parameters: OrderListParameters, time_zone: ZoneInfo
) -> list[ColumnElement[bool]]:
    conditions = _match_dates(parameters, time_zone)
    if parameters.type:
        conditions.append(Order.type == parameters.type)
    if parameters.status:
        conditions.append(Order.status.in_(parameters.status))
    if parameters.dealer_id:
        conditions.append(Order.dealer_id == parameters.dealer_id)
    if parameters.customer_id:
        conditions.append(Order.customer_id == parameters.customer_id)
    return conditions


async def _match_orders(
    transaction: Transaction, parameters: OrderListParameters
) -> list[ColumnElement[bool]]:
    conditions = _match_filters(parameters, transaction.time_zone)
    if parameters.q:
        conditions.append(await _match_order_search(transaction, parameters.q))
    return conditions


@cache
def _select_summaries(time_zone: ZoneInfo) -> Select[Any]:
    local_time = func.timezone(cast(time_zone.key, Text), Order.created_at)
    return _SELECT_ORDERS.add_columns(cast(local_time, Date).label("created_on"))


def _get_sort_order(parameters: OrderListParameters) -> SortOrder:
    return SortOrder(
        [_DATE_COLUMNS[parameters.date_field], Order.id], descending=parameters.sort == "-date"
    )


@lru_cache(maxsize=16)
def _select_filtered_page(parameters: OrderListParameters, time_zone: ZoneInfo) -> Select[Any]:
    statement = _select_summaries(time_zone).where(*_match_filters(parameters, time_zone))
    return select_page(statement, _get_sort_order(parameters), parameters)


async def list_orders(
    transaction: Transaction, parameters: OrderListParameters
) -> Page[OrderSummary]:
    order = _get_sort_order(parameters)
    if parameters.q:
        page_ids = select_page_ids(await _match_orders(transaction, parameters), order, parameters)
        orders = _select_summaries(transaction.time_zone).where(Order.id == any_(page_ids))
        statement = select_page(orders, order, parameters)
    else:
        statement = _select_filtered_page(parameters, transaction.time_zone)
    return convert_page(await transaction.fetch_rows(statement), order, parameters, OrderSummary)


async def export_orders(
    transaction: Transaction, parameters: OrderListParameters
) -> StreamingResponse:
    conditions = await _match_orders(transaction, parameters)
    statement = _select_summaries(transaction.time_zone).where(*conditions)
    statement = _get_sort_order(parameters).sort_statement(statement)
    return export_statement(transaction, "orders", statement, _EXPORT_COLUMNS)
