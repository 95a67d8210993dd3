from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem

IS_LOW_STOCK = InventoryItem.qty_on_hand <= InventoryItem.reorder_level

# The dashboard's count and the low-stock filter. The statement must join Product and Dealer.
NEEDS_RESTOCK = IS_LOW_STOCK & Product.active & (Dealer.status == "active")
