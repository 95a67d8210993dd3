from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, Select, any_, bindparam, func, select

from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.pagination import (
    Page,
    PageParameters,
    SortOrder,
    fetch_page,
    select_page,
    split_page,
)
from spokeline.core.rows import convert_row, convert_rows
from spokeline.core.text_search import match_search_text
from spokeline.inventory.page_ids import ITEM_ORDER, select_item_page_ids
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
        InventoryItem.id,
        InventoryItem.dealer_id,
        InventoryItem.product_id,
        InventoryItem.qty_on_hand,
        InventoryItem.reorder_level,
        InventoryItem.updated_at,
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


def _select_low_stock_count(parameters: InventoryListParameters) -> Select[Any]:
    conditions = _match_items(parameters.model_copy(update={"low_stock": True}))
    items = select(InventoryItem.dealer_id).where(*conditions).limit(MAX_LOW_STOCK_COUNT)
    return select(func.count()).select_from(items.subquery())


@lru_cache(maxsize=16)
def _select_item_page(parameters: InventoryListParameters) -> Select[Any]:
    page_ids = select_item_page_ids(_match_items(parameters), parameters)
    statement = _SELECT_ITEMS.where(InventoryItem.id == any_(page_ids))
    if not parameters.cursor:
        statement = statement.add_columns(_select_low_stock_count(parameters).label("low_count"))
    return select_page(statement, ITEM_ORDER, parameters)


async def get_inventory_item(transaction: Transaction, item_id: UUID) -> InventoryItemResponse:
    row = await transaction.fetch_row(_SELECT_ITEM, {"item_id": item_id})
    return convert_row(InventoryItemResponse, row)


async def list_inventory_items(
    transaction: Transaction, parameters: InventoryListParameters
) -> InventoryPage:
    rows = await transaction.fetch_rows(_select_item_page(parameters))
    rows, next_cursor = split_page(rows, ITEM_ORDER, parameters)
    count = None
    if not parameters.cursor and rows:
        count = rows[0].low_count
    elif not parameters.cursor:
        [count] = await transaction.fetch_row(_select_low_stock_count(parameters))
    return InventoryPage(
        items=convert_rows(InventoryItemResponse, rows),
        next_cursor=next_cursor,
        low_stock_count=count,
    )


def export_inventory_items(
    transaction: Transaction, parameters: InventoryListParameters
) -> StreamingResponse:
    statement = ITEM_ORDER.sort_statement(_SELECT_ITEMS.where(*_match_items(parameters)))
    return export_statement(transaction, "inventory", statement, _EXPORT_COLUMNS)


async def list_stock_movements(
    transaction: Transaction, item_id: UUID, parameters: PageParameters
) -> Page[StockMovementResponse]:
    await transaction.fetch_row(select(InventoryItem.id).where(InventoryItem.id == item_id))
    statement = _SELECT_MOVEMENTS.where(StockMovement.inventory_item_id == item_id)
    return await fetch_page(
        transaction, statement, _MOVEMENT_ORDER, parameters, StockMovementResponse
    )
