from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from spokeline.core.pagination import ExportableListParameters, Page
from spokeline.core.schemas import MAX_QUANTITY, BlankAsNone, Note, Quantity, Schema, Timestamp
from spokeline.models.inventory import MovementReason

MAX_LOW_STOCK_COUNT = 1000


class InventoryItemCreate(Schema):
    dealer_id: UUID
    product_id: UUID
    qty_on_hand: Quantity
    reorder_level: Quantity


class InventoryItemUpdate(Schema):
    reorder_level: Quantity
    updated_at: Timestamp


class StockAdjustment(Schema):
    delta: Annotated[int, Field(strict=True, ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
    reason: Literal["restock", "correction", "damage", "transfer"]
    counterpart_dealer_id: UUID | None = Field(
        default=None, description="The other dealer of a transfer. Null means head office."
    )
    note: Annotated[Note | None, BlankAsNone] = None


class InventoryListParameters(ExportableListParameters):
    dealer_id: UUID | None = None
    product_id: UUID | None = None
    low_stock: bool | None = Field(
        None, description="True leaves out inactive products and suspended dealers."
    )


class InventoryItemResponse(Schema):
    id: UUID
    dealer_id: UUID
    dealer_name: str
    dealer_code: str
    product_id: UUID
    product_name: str
    sku: str
    qty_on_hand: int
    reorder_level: int
    low_stock: bool
    updated_at: datetime


class InventoryPage(Page[InventoryItemResponse]):
    low_stock_count: int | None = Field(
        description="On the first page: the matches of the same filters with `lowStock=true`, "
        f"counted up to {MAX_LOW_STOCK_COUNT}."
    )


class StockMovementResponse(Schema):
    id: UUID
    inventory_item_id: UUID
    delta: int
    qty_after: int
    reason: MovementReason
    order_id: UUID | None
    order_number: str | None
    counterpart_dealer_id: UUID | None
    counterpart_dealer_name: str | None
    note: str | None
    admin_id: UUID | None
    admin_name: str | None
    created_at: datetime
