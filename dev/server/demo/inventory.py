from collections.abc import Sequence
from functools import partial
from uuid import UUID

from demo.simulation import Simulation, StockItem
from spokeline.core.database import Transaction
from spokeline.inventory.schemas import InventoryItemCreate, StockAdjustment
from spokeline.inventory.service import adjust_stock, create_inventory_items

_RESTOCK_QTY = 10

# Day, reason, note and the quantity that remains.
_STOCK_REDUCTIONS = [
    (-26, "damage", "Water leak in the stockroom", 0),
    (-17, "transfer", "Returned to head office", 0),
    (-12, "correction", "Stocktake", 1),
    (-9, "transfer", "Lent for the demo day", 2),
    (-6, "damage", "Damaged in transit", 0),
    (-4, "correction", "Sale not recorded", 1),
    (-2, "transfer", "Returned to head office", 0),
    (-1, "correction", "Stocktake", 2),
]


async def create_opening_stock(
    simulation: Simulation,
    transaction: Transaction,
    bike_ids: Sequence[UUID],
    accessory_ids: Sequence[UUID],
) -> None:
    random = simulation.random
    items, stock_lists = [], []
    for dealer in simulation.dealers.values():
        for stock_list, product_ids, reorder_level in (
            (dealer.bike_stock, random.sample(bike_ids, 10), 2),
            (dealer.accessory_stock, random.sample(accessory_ids, 14), 5),
        ):
            for product_id in product_ids:
                item = InventoryItemCreate(
                    dealer_id=dealer.id,
                    product_id=product_id,
                    qty_on_hand=reorder_level * random.randint(2, 5) + random.randint(1, 4),
                    reorder_level=reorder_level,
                )
                items.append(item)
                stock_lists.append(stock_list)
    item_ids, _ = await create_inventory_items(transaction, items)
    for item_id, item, stock_list in zip(item_ids, items, stock_lists, strict=True):
        stock_list.append(StockItem(item_id, item.product_id, item.qty_on_hand, item.reorder_level))


async def _restock_item(item: StockItem, transaction: Transaction) -> None:
    if item.qty_on_hand <= item.reorder_level:
        await adjust_stock(
            transaction, item.id, StockAdjustment(delta=_RESTOCK_QTY, reason="restock")
        )
        item.qty_on_hand += _RESTOCK_QTY


async def reserve_stock(
    simulation: Simulation, transaction: Transaction, item: StockItem, qty: int
) -> None:
    """Make `qty` available for a fulfilment, and schedule a restock if the item is then low.

    `qty` is at most `item.reorder_level + 1`, so an item that is short is also low.
    """
    if item.qty_on_hand < qty:
        await _restock_item(item, transaction)
    item.qty_on_hand -= qty
    if item.qty_on_hand <= item.reorder_level:
        restock_day = simulation.current_day + simulation.random.randint(5, 16)
        simulation.schedule_action(restock_day, partial(_restock_item, item))


async def _reduce_stock(
    simulation: Simulation, reason: str, note: str, remaining_qty: int, transaction: Transaction
) -> None:
    dealer = simulation.choose_active_dealer()
    items = [item for item in dealer.accessory_stock if item.qty_on_hand > remaining_qty]
    item = min(items, key=lambda item: item.qty_on_hand)
    adjustment = {"delta": remaining_qty - item.qty_on_hand, "reason": reason, "note": note}
    await adjust_stock(transaction, item.id, StockAdjustment.model_validate(adjustment))
    item.qty_on_hand = remaining_qty


def schedule_stock_reductions(simulation: Simulation) -> None:
    for day, reason, note, remaining_qty in _STOCK_REDUCTIONS:
        action = partial(_reduce_stock, simulation, reason, note, remaining_qty)
        simulation.schedule_action(day, action)
