from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, Select, any_, bindparam, func, select, union_all

from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.pagination import (
    Page,
    PageParameters,
    SortOrder,
    decode_cursor,
    fetch_page,
    select_page,
    select_page_ids,
    split_page,
)
from spokeline.core.rows import convert_row, convert_rows
from spokeline.core.text_search import match_search_text
from spokeline.inventory.schemas import (
    MAX_LOW_STOCK_COUNT,
    InventoryItemResponse,
    InventoryListParameters,
    InventoryPage,
    StockMovementResponse,
)
from spokeline.metrics.stock import IS_LOW_STOCK, NEEDS_RESTOCK
from spokeline.models.accounts import Admin
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem, StockMovement
from spokeline.models.orders import Order

_SELECT_ITEMS = (
    select(
        InventoryItem.__table__,
        Dealer.name.label("dealer_name"),
        Dealer.code.label("dealer_code"),
        Product.name.label("product_name"),
        Product.sku,
        IS_LOW_STOCK.label("low_stock"),
    )
    .join(Product, Product.id == InventoryItem.product_id)
    .join(Dealer, Dealer.id == InventoryItem.dealer_id)
)
_SELECT_ITEM = _SELECT_ITEMS.where(InventoryItem.id == bindparam("item_id"))
_SELECT_ITEM_KEYS = select(Product.search_text, InventoryItem.dealer_id, InventoryItem.id).where(
    Product.id == InventoryItem.product_id
)
# Materialized, so that it is hashed once and not probed for each of a product's thousand items.
_DEALER_KEYS = select(Dealer.id, Dealer.search_text).cte("dealer_keys").prefix_with("MATERIALIZED")
_ITEM_ORDER = SortOrder([Product.search_text, Dealer.search_text, InventoryItem.id])
_EXPORT_COLUMNS = (
    "dealer_code",
    "sku",
    "product_name",
    "qty_on_hand",
    "reorder_level",
    "id",
    "updated_at",
)

_SELECT_MOVEMENTS = (
    select(
        StockMovement.__table__,
        Order.number.label("order_number"),
        Dealer.name.label("counterpart_dealer_name"),
        Admin.name.label("admin_name"),
    )
    .outerjoin(Order, Order.id == StockMovement.order_id)
    .outerjoin(Dealer, Dealer.id == StockMovement.counterpart_dealer_id)
    .outerjoin(Admin, Admin.id == StockMovement.admin_id)
)
# Ids are generated under the item's lock, and movements can share a created_at.
_MOVEMENT_ORDER = SortOrder([StockMovement.id], descending=True)


def _match_items(parameters: InventoryListParameters) -> list[ColumnElement[bool]]:
    """Return conditions that include the joins they need, so that a count has no other."""
    conditions: list[ColumnElement[bool]] = []
    if parameters.q:
        conditions.append(Product.id == InventoryItem.product_id)
        conditions.append(match_search_text(Product.search_text, parameters.q))
    if parameters.dealer_id:
        conditions.append(InventoryItem.dealer_id == parameters.dealer_id)
    if parameters.product_id:
        conditions.append(InventoryItem.product_id == parameters.product_id)
    if parameters.low_stock is not None:
        conditions.append(NEEDS_RESTOCK if parameters.low_stock else ~IS_LOW_STOCK)
    return conditions


@lru_cache(maxsize=16)
def _select_low_stock_count(parameters: InventoryListParameters) -> Select[Any]:
    conditions = _match_items(parameters.model_copy(update={"low_stock": True}))
    items = select(InventoryItem.dealer_id).where(*conditions).limit(MAX_LOW_STOCK_COUNT)
    return select(func.count()).select_from(items.subquery())


@lru_cache(maxsize=16)
def _select_item_page(parameters: InventoryListParameters) -> Select[Any]:
    """No index has _ITEM_ORDER, so sort only the items of the products that the page can reach."""
    keys = _SELECT_ITEM_KEYS.where(*_match_items(parameters))
    leading_keys = keys.order_by(Product.search_text).fetch(parameters.limit + 1, with_ties=True)
    if parameters.cursor:
        product_key, _, _ = decode_cursor(parameters.cursor, (str, str, UUID))
        candidates = union_all(
            keys.where(Product.search_text == product_key),
            leading_keys.where(Product.search_text > product_key),
        ).subquery()
    else:
        candidates = leading_keys.subquery()
    order = SortOrder([candidates.c.search_text, _DEALER_KEYS.c.search_text, candidates.c.id])
    page_ids = select_page_ids([_DEALER_KEYS.c.id == candidates.c.dealer_id], order, parameters)
    statement = _SELECT_ITEMS.where(InventoryItem.id == any_(page_ids))
    return select_page(statement, _ITEM_ORDER, parameters)


async def get_inventory_item(transaction: Transaction, item_id: UUID) -> InventoryItemResponse:
    row = await transaction.fetch_row(_SELECT_ITEM, {"item_id": item_id})
    return convert_row(InventoryItemResponse, row)


async def list_inventory_items(
    transaction: Transaction, parameters: InventoryListParameters
) -> InventoryPage:
    rows = await transaction.fetch_rows(_select_item_page(parameters))
    rows, next_cursor = split_page(rows, _ITEM_ORDER, parameters)
    count = None
    if not parameters.cursor:
        [count] = await transaction.fetch_row(_select_low_stock_count(parameters))
    return InventoryPage(
        items=convert_rows(InventoryItemResponse, rows),
        next_cursor=next_cursor,
        low_stock_count=count,
    )


def export_inventory_items(
    transaction: Transaction, parameters: InventoryListParameters
) -> StreamingResponse:
    statement = _ITEM_ORDER.sort_statement(_SELECT_ITEMS.where(*_match_items(parameters)))
    return export_statement(transaction, "inventory", statement, _EXPORT_COLUMNS)


async def list_stock_movements(
    transaction: Transaction, item_id: UUID, parameters: PageParameters
) -> Page[StockMovementResponse]:
    await transaction.fetch_row(select(InventoryItem.id).where(InventoryItem.id == item_id))
    statement = _SELECT_MOVEMENTS.where(StockMovement.inventory_item_id == item_id)
    return await fetch_page(
        transaction, statement, _MOVEMENT_ORDER, parameters, StockMovementResponse
    )
