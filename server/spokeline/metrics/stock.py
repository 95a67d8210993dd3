from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, func, select

from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem

IS_LOW_STOCK = InventoryItem.qty_on_hand <= InventoryItem.reorder_level

# The dashboard's count and the low-stock filter. The excluded sets are small, so hashing them is
# cheaper than joining every product and dealer.
NEEDS_RESTOCK = (
    IS_LOW_STOCK
    & InventoryItem.product_id.not_in(select(Product.id).where(~Product.active).correlate(None))
    & InventoryItem.dealer_id.not_in(
        select(Dealer.id).where(Dealer.status == "suspended").correlate(None)
    )
)


def select_qty_on_hand(dealer_id: UUID | SQLColumnExpression[UUID]) -> Label[int]:
    """Return the dealer's quantity of the enclosing statement's Product: 0 if it is not stocked."""
    quantity = select(InventoryItem.qty_on_hand).where(
        InventoryItem.dealer_id == dealer_id, InventoryItem.product_id == Product.id
    )
    return func.coalesce(quantity.scalar_subquery(), 0).label("qty_on_hand")
