from collections.abc import Sequence

from sqlalchemy import select

from spokeline.billing.schemas import OpeningInvoiceCreate
from spokeline.billing.service import check_invoice_dates, create_opening_invoices
from spokeline.core.errors import FieldError
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.csv_import.fields import ImportField
from spokeline.csv_import.matching import KeyPart
from spokeline.csv_import.resources.dealer_owned import (
    DEALER_CODE_FIELD,
    DEALER_CODE_KEY,
    DealerOwnedImporter,
)
from spokeline.models.billing import Invoice
from spokeline.models.dealers import Dealer

_IMMUTABLE_FIELDS = (
    ImportField("issue_date", "Issue date", "date", ("Invoice date", "Date"), allows_default=True),
    ImportField("due_date", "Due date", "date", ("Due",), allows_default=True),
    ImportField("amount", "Amount", "amount", ("Amount due", "Unpaid amount")),
)


class OpeningInvoiceImporter(DealerOwnedImporter[OpeningInvoiceCreate]):
    record_type = "invoice"
    record_label = "opening invoice"
    model = Invoice
    schema = OpeningInvoiceCreate
    fields = (
        DEALER_CODE_FIELD,
        ImportField("external_number", "Invoice number", aliases=("Invoice no", "Invoice")),
        *_IMMUTABLE_FIELDS,
    )
    key_parts = (DEALER_CODE_KEY, KeyPart("external_number", Invoice.external_number))
    key_label = "dealer and invoice number"
    select_ids = select(Invoice.id).join(Dealer).where(Invoice.external_number.is_not(None))
    select_stored = select(Invoice, Dealer.code.label("dealer_code")).join(Dealer)

    def check_values(self, values: RowValues, stored: StoredRow | None, row_number: int) -> None:
        if stored is None:
            check_invoice_dates(values["issue_date"], values["due_date"], self.transaction.today)
            return
        raise FieldError(
            {
                field.api_name: f"This invoice was already imported with {field.label.lower()} "
                f"{getattr(stored, field.name)}. An issued invoice cannot be changed."
                for field in _IMMUTABLE_FIELDS
                if field.name in values
            }
        )

    async def create_records(self, records: Sequence[OpeningInvoiceCreate]) -> None:
        await create_opening_invoices(self.transaction, records)

    async def update_records(self, edits: Sequence[RowEdit]) -> None:
        assert not edits, "check_values refuses every edit of an invoice"
