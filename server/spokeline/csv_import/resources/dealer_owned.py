"""The part that stock, customers and invoices share: each row names a dealer by its code."""

from sqlalchemy import ColumnElement

from spokeline.core.rows import RowValues, SchemaT
from spokeline.core.writes import match_ids
from spokeline.csv_import.fields import ImportField
from spokeline.csv_import.importer import Importer
from spokeline.csv_import.matching import KeyPart, fetch_references
from spokeline.csv_import.source import Source
from spokeline.models.dealers import Dealer

DEALER_CODE_FIELD = ImportField(
    "dealer_code", "Dealer code", aliases=("Dealer",), allows_default=True
)
DEALER_CODE_KEY = KeyPart("dealer_code", Dealer.code)


class DealerOwnedImporter(Importer[SchemaT]):
    async def load_references(self, source: Source, *, lock: bool) -> None:
        codes = source.collect_values("dealer_code")
        self._dealers = await fetch_references(
            self.transaction, Dealer, DEALER_CODE_KEY, codes, lock=lock
        )

    def match_candidates(self) -> ColumnElement[bool]:
        dealer_ids = [dealer.id for dealer in self._dealers.values()]
        return match_ids(self.model.__table__.c.dealer_id, dealer_ids)

    def resolve_references(self, values: RowValues, errors: dict[str, str]) -> None:
        if "dealer_code" not in values:
            return
        if dealer := self._dealers.get(values["dealer_code"].lower()):
            values["dealer_id"], values["dealer_code"] = dealer
        else:
            errors["dealerCode"] = "No dealer has this code."
