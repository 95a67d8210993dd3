from collections.abc import Sequence

from sqlalchemy import select

from spokeline.core.errors import FieldError
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.csv_import.fields import EXPORT_FIELDS, ImportField
from spokeline.csv_import.matching import KeyPart
from spokeline.csv_import.resources.dealer_owned import (
    DEALER_CODE_FIELD,
    DEALER_CODE_KEY,
    DealerOwnedImporter,
)
from spokeline.customers.schemas import CustomerCreate
from spokeline.customers.service import (
    SELECT_STORED_CUSTOMERS,
    check_customer_move,
    create_customers,
    update_customers,
)
from spokeline.models.customers import Customer
from spokeline.models.dealers import Dealer


class CustomerImporter(DealerOwnedImporter[CustomerCreate]):
    record_type = "customer"
    record_label = "customer"
    model = Customer
    schema = CustomerCreate
    fields = (
        DEALER_CODE_FIELD,
        ImportField("name", "Name", aliases=("Customer name", "Customer")),
        ImportField("phone", "Phone", aliases=("Phone number", "Telephone", "Mobile")),
        ImportField("email", "Email", aliases=("Email address",), required=False),
        ImportField("city", "City", required=False, allows_default=True),
        *EXPORT_FIELDS,
    )
    key_parts = (DEALER_CODE_KEY, KeyPart("phone", Customer.phone, digits_only=True))
    key_label = "dealer and phone number"
    # Members of one household can share a phone.
    has_unique_key = False
    select_ids = select(Customer.id).join(Dealer)
    # A subquery, because a join would drop a customer who moves while the lock is awaited.
    select_stored = SELECT_STORED_CUSTOMERS.add_columns(
        select(Dealer.code).where(Dealer.id == Customer.dealer_id).label("dealer_code")
    )

    def check_values(self, values: RowValues, stored: StoredRow | None, row_number: int) -> None:
        if stored is not None and "dealer_id" in values:
            try:
                check_customer_move(stored, values["dealer_id"])
            except FieldError as error:
                raise FieldError({"dealerCode": error.detail}) from None

    async def create_records(self, records: Sequence[CustomerCreate]) -> None:
        await create_customers(self.transaction, records)

    async def update_records(self, edits: Sequence[RowEdit]) -> None:
        await update_customers(self.transaction, edits)
