from collections.abc import Sequence

from sqlalchemy import select

from spokeline.core.errors import FieldError
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.csv_import.fields import EXPORT_FIELDS, ImportField
from spokeline.csv_import.matching import KeyPart, fetch_references
from spokeline.csv_import.resources.dealer_owned import (
    DEALER_CODE_FIELD,
    DEALER_CODE_KEY,
    DealerOwnedImporter,
)
from spokeline.csv_import.source import WHOLE_ROW, Source
from spokeline.inventory.movements import Movement
from spokeline.inventory.schemas import InventoryItemCreate
from spokeline.inventory.service import (
    SELECT_STORED_INVENTORY_ITEMS,
    create_inventory_items,
    update_inventory_items,
)
from spokeline.models.catalog import Product
from spokeline.models.dealers import Dealer
from spokeline.models.inventory import InventoryItem

_SKU_KEY = KeyPart("sku", Product.sku)


class InventoryImporter(DealerOwnedImporter[InventoryItemCreate]):
    record_type = "inventory_item"
    record_label = "stock record"
    model = InventoryItem
    schema = InventoryItemCreate
    fields = (
        DEALER_CODE_FIELD,
        ImportField("sku", "SKU", aliases=("Product code",)),
        ImportField(
            "qty_on_hand",
            "Quantity on hand",
            "integer",
            aliases=("On hand", "Quantity", "Qty", "Stock", "Opening stock"),
            allows_default=True,
        ),
        ImportField(
            "reorder_level",
            "Reorder level",
            "integer",
            ("Reorder", "Reorder at"),
            allows_default=True,
        ),
        *EXPORT_FIELDS,
    )
    key_parts = (DEALER_CODE_KEY, _SKU_KEY)
    key_label = "dealer and SKU"
    select_ids = select(InventoryItem.id).join(Dealer).join(Product)
    select_stored = SELECT_STORED_INVENTORY_ITEMS.add_columns(
        Dealer.code.label("dealer_code"), Product.sku
    ).join(Dealer, Dealer.id == InventoryItem.dealer_id)

    async def load_unmatched_references(
        self, source: Source, stored_rows: Sequence[StoredRow]
    ) -> None:
        products = {row.sku.lower(): (row.product_id, row.sku) for row in stored_rows}
        skus = [sku for sku in source.collect_values("sku") if sku.lower() not in products]
        self._products = products | await fetch_references(
            self.transaction, Product, _SKU_KEY, skus, lock=False
        )

    def resolve_references(self, values: RowValues, errors: dict[str, str]) -> None:
        super().resolve_references(values, errors)
        if "sku" not in values:
            return
        if product := self._products.get(values["sku"].lower()):
            values["product_id"], values["sku"] = product
        else:
            errors["sku"] = "No product has this SKU."

    def check_values(self, values: RowValues, stored: StoredRow | None, row_number: int) -> None:
        if stored is not None and ("dealer_id" in values or "product_id" in values):
            message = (
                "This row's id belongs to another dealer or product. "
                "Clear its id and updatedAt to add it as new stock."
            )
            raise FieldError({WHOLE_ROW: message})

    async def create_records(self, records: Sequence[InventoryItemCreate]) -> None:
        await create_inventory_items(self.transaction, records)

    async def update_records(self, edits: Sequence[RowEdit]) -> None:
        movements = []
        for stored, values in edits:
            if "qty_on_hand" in values:
                delta = values.pop("qty_on_hand") - stored.qty_on_hand
                movements.append(Movement(stored, delta, "correction", note="Import"))
        await update_inventory_items(self.transaction, edits, movements)
