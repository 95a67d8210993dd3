from datetime import datetime
from uuid import UUID

from pydantic import Field

from spokeline.core.money import Amount, Money, Percentage
from spokeline.core.pagination import ExportableListParameters, ListParameters, Page
from spokeline.core.schemas import Label, Name, Schema, Timestamp


class BrandCreate(Schema):
    name: Label
    active: bool = True


class BrandUpdate(BrandCreate):
    updated_at: Timestamp


class BrandListParameters(ListParameters):
    active: bool | None = None


class BrandResponse(Schema):
    id: UUID
    name: str
    active: bool
    product_count: int
    created_at: datetime
    updated_at: datetime


class ProductCreate(Schema):
    sku: Label
    name: Name
    brand_id: UUID
    category: Label
    unit_price: Amount
    tax_rate_pct: Percentage
    active: bool = True


class ProductUpdate(ProductCreate):
    updated_at: Timestamp


class ProductListParameters(ExportableListParameters):
    brand_id: UUID | None = None
    category: Label | None = None
    active: bool | None = None
    orderable: bool | None = Field(None, description="An active product of an active brand.")
    dealer_id: UUID | None = Field(None, description="Adds this dealer's `qtyOnHand` to each item.")


class ProductResponse(Schema):
    id: UUID
    sku: str
    name: str
    brand_id: UUID
    brand_name: str
    brand_active: bool
    category: str
    unit_price: Money
    tax_rate_pct: Money
    active: bool
    qty_on_hand: int | None = Field(default=None, description="Only in a list with `dealerId`.")
    created_at: datetime
    updated_at: datetime


class ProductCounts(Schema):
    all: int
    active: int
    inactive: int


class ProductPage(Page[ProductResponse]):
    counts: ProductCounts | None = Field(
        description="On the first page: the matches of every filter except `active`."
    )
