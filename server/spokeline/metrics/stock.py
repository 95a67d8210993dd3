from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, func, select

from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem

IS_LOW_STOCK = InventoryItem.qty_on_hand <= InventoryItem.reorder_level

# The dashboard's count and the low-stock filter. The statement must join Product and Dealer.
NEEDS_RESTOCK = IS_LOW_STOCK & Product.active & (Dealer.status == "active")


def select_qty_on_hand(dealer_id: UUID | SQLColumnExpression[UUID]) -> Label[int]:
    """Return the dealer's quantity of the enclosing statement's Product: 0 if it is not stocked."""
    quantity = select(InventoryItem.qty_on_hand).where(
        InventoryItem.dealer_id == dealer_id, InventoryItem.product_id == Product.id
    )
    return func.coalesce(quantity.scalar_subquery(), 0).label("qty_on_hand")
