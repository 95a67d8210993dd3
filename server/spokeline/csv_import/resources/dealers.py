from collections.abc import Sequence
from typing import get_args

from sqlalchemy import select

from spokeline.core.errors import FieldError
from spokeline.core.labels import resolve_labels
from spokeline.core.rows import RowEdit, RowValues, StoredRow
from spokeline.csv_import.fields import EXPORT_FIELDS, ImportField
from spokeline.csv_import.importer import Importer
from spokeline.csv_import.matching import KeyPart
from spokeline.csv_import.source import Source
from spokeline.dealers.schemas import DealerCreate
from spokeline.dealers.service import SELECT_STORED_DEALERS, create_dealers, update_dealers
from spokeline.models.accounts import Account
from spokeline.models.dealers import Dealer, DealerStatus


class DealerImporter(Importer[DealerCreate]):
    record_type = "dealer"
    record_label = "dealer"
    model = Dealer
    schema = DealerCreate
    fields = (
        ImportField("code", "Code", aliases=("Dealer code",)),
        ImportField("name", "Name", aliases=("Dealer name", "Dealer")),
        ImportField("phone", "Contact phone", aliases=("Phone number", "Telephone")),
        ImportField("email", "Contact email", aliases=("Email address",)),
        ImportField("city", "City", allows_default=True),
        ImportField("region", "Region", allows_default=True),
        ImportField("credit_limit", "Credit limit", "amount", allows_default=True),
        ImportField(
            "sales_target_monthly",
            "Monthly sales target",
            "amount",
            aliases=("Monthly target", "Sales target"),
            required=False,
            allows_default=True,
        ),
        ImportField(
            "status",
            "Status",
            "choice",
            required=False,
            allows_default=True,
            choices=get_args(DealerStatus),
        ),
        *EXPORT_FIELDS,
    )
    key_parts = (KeyPart("code", Dealer.code),)
    key_label = "code"
    select_ids = select(Dealer.id)
    select_stored = SELECT_STORED_DEALERS

    async def load_references(self, source: Source, *, lock: bool) -> None:
        regions = source.collect_values("region")
        self._regions = await resolve_labels(self.transaction, Dealer.region, regions)
        # All of them, because an address is normalized only when its row is validated.
        accounts = await self.transaction.fetch_rows(select(Account.email))
        self._stored_emails = {email.lower() for (email,) in accounts}
        self._row_numbers_by_email: dict[str, int] = {}

    def resolve_references(self, values: RowValues, errors: dict[str, str]) -> None:
        if region := self._regions.get(values.get("region", "")):
            values["region"] = region

    def check_values(self, values: RowValues, stored: StoredRow | None, row_number: int) -> None:
        email = values.get("email", "").lower()
        if not email or (stored is not None and stored.email.lower() == email):
            return
        if email in self._stored_emails:
            raise FieldError({"email": "Another account already uses this email."})
        first_number = self._row_numbers_by_email.setdefault(email, row_number)
        if first_number != row_number:
            raise FieldError({"email": f"Row {first_number} already uses this email."})

    async def create_records(self, records: Sequence[DealerCreate]) -> None:
        await create_dealers(self.transaction, records)

    async def update_records(self, edits: Sequence[RowEdit]) -> None:
        await update_dealers(self.transaction, edits)
