"""Brand and product writes. Those that take a list serve both a form and an import."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from spokeline.activity.service import Activity, diff_fields, record_activities
from spokeline.catalog.schemas import BrandCreate, BrandUpdate, ProductCreate, ProductUpdate
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.labels import resolve_label
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.core.writes import (
    check_updated_at,
    find_changed_values,
    insert_rows,
    lock_row,
    update_changed_columns,
)
from spokeline.models.catalog import Brand, Product

SELECT_STORED_BRANDS = select(Brand)
_SELECT_BRAND = SELECT_STORED_BRANDS.where(Brand.id == bindparam("id"))

# The rows that `update_products` takes. A subquery, because a join would drop a row whose
# brand_id changes while its lock is awaited.
SELECT_STORED_PRODUCTS = select(
    Product, select(Brand.name).where(Brand.id == Product.brand_id).label("brand")
)


def check_brand_active(brand: StoredRow | None) -> StoredRow:
    """Check the brand that a product is given. `brand` is None for an unknown id."""
    if brand is None or not brand.active:
        raise FieldError({"brandId": "Choose an active brand."})
    return brand


async def _fetch_active_brand_name(transaction: Transaction, brand_id: UUID) -> str:
    brand = await transaction.fetch_optional_row(_SELECT_BRAND, {"id": brand_id})
    return str(check_brand_active(brand).name)


def _describe_edit_verb(values: RowValues) -> str:
    if "active" not in values:
        return "updated"
    return "activated" if values["active"] else "deactivated"


async def create_brands(transaction: Transaction, brands: Sequence[BrandCreate]) -> list[UUID]:
    rows = [vars(brand) | {"id": generate_id()} for brand in brands]
    await insert_rows(transaction, Brand, rows)
    await record_activities(
        transaction,
        [
            Activity("record_created", f"Brand {row['name']} added", "brand", row["id"])
            for row in rows
        ],
    )
    return [row["id"] for row in rows]


async def update_brand(transaction: Transaction, brand_id: UUID, edit: BrandUpdate) -> None:
    stored = await lock_row(transaction, Brand, SELECT_STORED_BRANDS, brand_id)
    check_updated_at(stored, edit.updated_at)
    values = find_changed_values(stored, edit)
    await update_changed_columns(transaction, Brand, [(stored, values)])
    if changes := diff_fields(stored, values):
        summary = f"Brand {edit.name} {_describe_edit_verb(values)}"
        activity = Activity("record_updated", summary, "brand", brand_id, field_changes=changes)
        await record_activities(transaction, [activity])


async def create_products(
    transaction: Transaction, products: Sequence[ProductCreate]
) -> list[UUID]:
    """Create `products`. Their brands are active and their categories are resolved."""
    rows = [vars(product) | {"id": generate_id()} for product in products]
    await insert_rows(transaction, Product, rows)
    return [row["id"] for row in rows]


async def create_product(transaction: Transaction, product: ProductCreate) -> UUID:
    await _fetch_active_brand_name(transaction, product.brand_id)
    category = await resolve_label(transaction, Product.category, product.category)
    product = product.model_copy(update={"category": category})
    [product_id] = await create_products(transaction, [product])
    activity = Activity("record_created", f"Product {product.name} added", "product", product_id)
    await record_activities(transaction, [activity])
    return product_id


async def update_products(transaction: Transaction, edits: Sequence[RowEdit]) -> None:
    """Apply edits of rows of SELECT_STORED_PRODUCTS. Categories are resolved.

    A changed `brand_id` is an active brand's, and comes with its name as `brand`.
    """
    activities = []
    for stored, values in edits:
        if changes := diff_fields(stored, values, except_name="brand_id"):
            summary = f"Product {values.get('name', stored.name)} {_describe_edit_verb(values)}"
            activities.append(
                Activity("record_updated", summary, "product", stored.id, field_changes=changes)
            )
    await update_changed_columns(transaction, Product, edits)
    await record_activities(transaction, activities)


async def update_product(transaction: Transaction, product_id: UUID, edit: ProductUpdate) -> None:
    stored = await lock_row(transaction, Product, SELECT_STORED_PRODUCTS, product_id)
    check_updated_at(stored, edit.updated_at)
    category = await resolve_label(transaction, Product.category, edit.category)
    values = find_changed_values(stored, edit, category=category)
    if "brand_id" in values:
        values["brand"] = await _fetch_active_brand_name(transaction, values["brand_id"])
    await update_products(transaction, [(stored, values)])
