from collections.abc import Sequence
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select

from spokeline.catalog.schemas import BrandCreate, ProductCreate
from spokeline.catalog.service import (
    SELECT_STORED_PRODUCTS,
    check_brand_active,
    create_brands,
    create_products,
    update_products,
)
from spokeline.core.errors import FieldError
from spokeline.core.ids import generate_id
from spokeline.core.labels import get_label_key, resolve_labels
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.core.validation_messages import describe_validation_error
from spokeline.csv_import.fields import EXPORT_FIELDS, ImportField
from spokeline.csv_import.importer import Importer
from spokeline.csv_import.matching import KeyPart
from spokeline.csv_import.source import Source
from spokeline.models.catalog import Brand, Product


class ProductImporter(Importer[ProductCreate]):
    record_type = "product"
    record_label = "product"
    model = Product
    schema = ProductCreate
    fields = (
        ImportField("sku", "SKU", aliases=("Product code",)),
        ImportField("name", "Name", aliases=("Product name", "Product")),
        ImportField("brand", "Brand", aliases=("Brand name",), allows_default=True),
        ImportField("category", "Category", allows_default=True),
        ImportField("unit_price", "Unit price", "amount", ("Price",), allows_default=True),
        ImportField("tax_rate_pct", "Tax rate", "percentage", ("Tax", "VAT"), allows_default=True),
        ImportField("active", "Active", "boolean", required=False, allows_default=True),
        *EXPORT_FIELDS,
    )
    key_parts = (KeyPart("sku", Product.sku),)
    key_label = "SKU"
    select_ids = select(Product.id)
    select_stored = SELECT_STORED_PRODUCTS

    async def load_references(self, source: Source, *, lock: bool) -> None:
        categories = source.collect_values("category")
        self._categories = await resolve_labels(self.transaction, Product.category, categories)
        brands = await self.transaction.fetch_many_rows(select(Brand.id, Brand.name, Brand.active))
        self._stored_brands = {brand.id: brand for brand in brands}
        self._brands_by_name = {
            get_label_key(brand.name): (brand.id, brand.name) for brand in brands
        }
        # A new brand has a provisional id until it is created for its first valid product.
        self._provisional_brands: dict[UUID, BrandCreate] = {}
        self._new_brands: dict[UUID, BrandCreate] = {}
        self._created_brand_ids: dict[UUID, UUID] = {}

    def resolve_references(self, values: RowValues, errors: dict[str, str]) -> None:
        if category := self._categories.get(values.get("category", "")):
            values["category"] = category
        if name := values.get("brand"):
            try:
                values["brand_id"], values["brand"] = self._resolve_brand(name)
            except ValidationError as error:
                errors["brand"] = describe_validation_error(error.errors()[0])

    def _resolve_brand(self, name: str) -> tuple[UUID, str]:
        key = get_label_key(name)
        if key not in self._brands_by_name:
            provisional_id = generate_id()
            self._provisional_brands[provisional_id] = BrandCreate(name=name)
            self._brands_by_name[key] = (provisional_id, name)
        return self._brands_by_name[key]

    def check_values(self, values: RowValues, stored: StoredRow | None, row_number: int) -> None:
        if (brand_id := values.get("brand_id")) is None:
            return
        if brand := self._provisional_brands.get(brand_id):
            self._new_brands[brand_id] = brand
        else:
            try:
                check_brand_active(self._stored_brands[brand_id])
            except FieldError as error:
                raise FieldError({"brand": error.detail}) from None

    def list_new_brands(self) -> list[str]:
        return [brand.name for brand in self._new_brands.values()]

    async def _create_new_brands(self) -> None:
        """Create the brands that valid rows have named since the previous batch."""
        pending_ids = [key for key in self._new_brands if key not in self._created_brand_ids]
        brands = [self._new_brands[provisional_id] for provisional_id in pending_ids]
        brand_ids = await create_brands(self.transaction, brands)
        self._created_brand_ids.update(zip(pending_ids, brand_ids, strict=True))

    async def create_records(self, records: Sequence[ProductCreate]) -> None:
        await self._create_new_brands()
        for record in records:
            record.brand_id = self._created_brand_ids.get(record.brand_id, record.brand_id)
        await create_products(self.transaction, records)

    async def update_records(self, edits: Sequence[RowEdit]) -> None:
        await self._create_new_brands()
        for _, values in edits:
            if brand_id := values.get("brand_id"):
                brand = self._new_brands.get(brand_id) or self._stored_brands[brand_id]
                values["brand_id"] = self._created_brand_ids.get(brand_id, brand_id)
                values["brand"] = brand.name
        await update_products(self.transaction, edits)
