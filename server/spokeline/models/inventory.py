from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.models.base import (
    Base,
    HasId,
    HasTimestamps,
    define_choice_constraint,
    define_field_error,
)
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.orders import Order

MovementReason = Literal["restock", "sale", "correction", "damage", "transfer"]


class InventoryItem(HasId, HasTimestamps, Base):
    """`qty_on_hand` always equals the sum of the item's movements."""

    __tablename__ = "inventory_items"
    __table_args__ = (
        UniqueConstraint(
            "dealer_id",
            "product_id",
            info=define_field_error("productId", "This dealer already stocks this product."),
        ),
        CheckConstraint("qty_on_hand >= 0 AND reorder_level >= 0", name="quantities"),
        Index(None, "product_id", "dealer_id", postgresql_include=["id"]),
        Index(
            "ix_inventory_items_low_stock",
            "product_id",
            "dealer_id",
            postgresql_where=text("qty_on_hand <= reorder_level"),
        ),
        {"info": {"topic": "inventory"}},
    )

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey(Dealer.id))
    product_id: Mapped[UUID] = mapped_column(ForeignKey(Product.id))
    qty_on_hand: Mapped[int]
    reorder_level: Mapped[int]
    # The `created_at` of the newest movement.
    moved_at: Mapped[datetime | None]


class StockMovement(HasId, Base):
    """The item's quantity was `qty_after - delta` from `previous_moved_at` until `created_at`."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        CheckConstraint("delta <> 0", name="delta"),
        CheckConstraint("(reason = 'sale') = (order_id IS NOT NULL)", name="sale_order"),
        define_choice_constraint("reason", MovementReason),
        Index(None, "inventory_item_id", "id"),
    )

    inventory_item_id: Mapped[UUID] = mapped_column(ForeignKey(InventoryItem.id))
    # Copies from the item before this movement, so that one index serves a past valuation.
    dealer_id: Mapped[UUID]
    product_id: Mapped[UUID]
    previous_moved_at: Mapped[datetime | None]
    delta: Mapped[int]
    qty_after: Mapped[int]
    reason: Mapped[MovementReason] = mapped_column(Text)
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey(Order.id))
    counterpart_dealer_id: Mapped[UUID | None] = mapped_column(ForeignKey(Dealer.id))
    note: Mapped[str | None]
    # No foreign key, for the reason that ActivityEvent gives.
    admin_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
