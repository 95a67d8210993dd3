"""Inventory valuation: a day's closing quantities at the current unit prices, before tax."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Subquery, cast, func, select, union_all

from spokeline.core.clock import get_day_end
from spokeline.core.database import Transaction
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem, StockMovement
from spokeline.reports.tables import DEALER_COLUMNS, PRODUCT_COLUMNS, ReportTable

_SELECT_MOVEMENT_SPAN = select(
    func.min(StockMovement.created_at), func.max(StockMovement.created_at)
)


async def _select_quantity_terms(transaction: Transaction, end_time: datetime) -> Subquery:
    """Return `dealer_id, product_id, qty` rows whose sums are the quantities at `end_time`.

    `qty_on_hand` is the sum of all movements, so the quantity is both the sum of the earlier
    movements and `qty_on_hand` less the later ones. The shorter side of the history is read.
    """
    items = select(InventoryItem.dealer_id, InventoryItem.product_id)
    movements = items.join(StockMovement, StockMovement.inventory_item_id == InventoryItem.id)
    first_time, last_time = await transaction.fetch_row(_SELECT_MOVEMENT_SPAN)
    if first_time and end_time - first_time < last_time - end_time:
        earlier_movements = movements.where(StockMovement.created_at < end_time)
        return earlier_movements.add_columns(StockMovement.delta.label("qty")).subquery()
    return union_all(
        items.add_columns(InventoryItem.qty_on_hand.label("qty")),
        movements.add_columns(-StockMovement.delta).where(StockMovement.created_at >= end_time),
    ).subquery()


async def build_valuation_table(
    transaction: Transaction, as_of_date: date, dealer_id: UUID | None
) -> ReportTable:
    """Return a row for each dealer with stock, or for each product in stock at `dealer_id`."""
    end_time = get_day_end(as_of_date, transaction.time_zone)
    terms = await _select_quantity_terms(transaction, end_time)
    qty = cast(func.sum(terms.c.qty), BigInteger).label("qty")
    stock_value = func.sum(Product.unit_price * terms.c.qty).label("stock_value")
    priced_terms = terms.join(Product, Product.id == terms.c.product_id)
    if dealer_id:
        statement = (
            select(*PRODUCT_COLUMNS, qty, Product.unit_price, stock_value)
            .select_from(priced_terms)
            .where(terms.c.dealer_id == dealer_id)
            .group_by(Product.id)
            .having(qty > 0)
        )
    else:
        values = (
            select(terms.c.dealer_id, qty, stock_value)
            .select_from(priced_terms)
            .group_by(terms.c.dealer_id)
            .having(qty > 0)
            .subquery()
        )
        statement = select(*DEALER_COLUMNS, values.c.qty, values.c.stock_value).join_from(
            values, Dealer, Dealer.id == values.c.dealer_id
        )
    file_stem = f"inventory-valuation-as-of-{as_of_date}"
    return ReportTable(file_stem, statement, "stock_value", ("qty", "stock_value"))
