"""Inventory valuation: a day's closing quantities at the current unit prices, before tax."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Subquery, cast, func, select, text, union_all

from spokeline.core.clock import get_day_end
from spokeline.core.database import Transaction
from spokeline.core.money import convert_cents_column
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem, StockMovement
from spokeline.models.reports import QUANTITY_START_WEEK
from spokeline.reports.tables import DEALER_COLUMNS, PRODUCT_COLUMNS, ReportTable

# PostgreSQL gives each branch of a union to one process, and by default runs three.
_BRANCH_COUNT = 3
# In hours, like the bins. Days would follow the daylight saving time of the session's zone.
_WEEK = text("interval '168 hours'")
_SELECT_START_WEEKS = select(
    func.generate_series(func.min(QUANTITY_START_WEEK), func.max(QUANTITY_START_WEEK), _WEEK)
).where(StockMovement.previous_moved_at.is_not(None))


def _select_quantities(end_time: datetime, start_weeks: list[datetime]) -> Subquery:
    """Return `dealer_id, product_id, qty` at `end_time`, in at most one row for each item.

    An item that has not moved since has its current quantity. Any other has the quantity from
    before its first later movement.
    """
    item, movement = InventoryItem, StockMovement
    qty_before = movement.qty_after - movement.delta
    moved_items = select(movement.dealer_id, movement.product_id, qty_before).where(
        movement.previous_moved_at < end_time, movement.created_at >= end_time
    )
    weeks = [week for week in start_weeks if week < end_time]
    return union_all(
        select(item.dealer_id, item.product_id, item.qty_on_hand.label("qty")).where(
            item.moved_at < end_time
        ),
        *(
            moved_items.where(QUANTITY_START_WEEK.in_(weeks[index::_BRANCH_COUNT]))
            for index in range(_BRANCH_COUNT)
        ),
    ).subquery()


async def build_valuation_table(
    transaction: Transaction, as_of_date: date, dealer_id: UUID | None
) -> ReportTable:
    """Return a row for each dealer with stock, or for each product in stock at `dealer_id`."""
    await transaction.start_snapshot()
    start_weeks = [week for (week,) in await transaction.fetch_rows(_SELECT_START_WEEKS)]
    terms = _select_quantities(get_day_end(as_of_date, transaction.time_zone), start_weeks)
    qty = cast(func.sum(terms.c.qty), BigInteger).label("qty")
    value_cents = func.sum(Product.unit_price_cents * terms.c.qty)
    stock_value = convert_cents_column(value_cents).label("stock_value")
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
