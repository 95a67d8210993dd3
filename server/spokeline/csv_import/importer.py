"""What the planner needs to know about a resource. resources/ has one subclass for each."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from typing import Any, ClassVar, Generic

from sqlalchemy import ColumnElement, Select, true
from sqlalchemy.orm import DeclarativeBase

from spokeline.core.database import Transaction
from spokeline.core.rows import RowEdit, RowValues, SchemaT, StoredRow
from spokeline.csv_import.fields import ImportField
from spokeline.csv_import.matching import KeyPart
from spokeline.csv_import.source import Source
from spokeline.models.activity import RecordType


class Importer(ABC, Generic[SchemaT]):
    """An instance serves one request and holds the records that its rows refer to."""

    record_type: ClassVar[RecordType]
    # For the user, in lower case: "stock record".
    record_label: ClassVar[str]
    model: ClassVar[type[DeclarativeBase]]
    schema: type[SchemaT]
    fields: ClassVar[Sequence[ImportField]]
    key_parts: ClassVar[Sequence[KeyPart]]
    # For the user: "dealer and SKU".
    key_label: ClassVar[str]
    has_unique_key: ClassVar[bool] = True
    # Selects `model.id`, joined to the tables of `key_parts`.
    select_ids: ClassVar[Select[Any]]
    # Selects what the update service takes, and a column for each of `fields`.
    select_stored: ClassVar[Select[Any]]

    def __init__(self, transaction: Transaction) -> None:
        self.transaction = transaction

    @abstractmethod
    async def load_references(self, source: Source, *, lock: bool) -> None:
        """Read what `resolve_references` and `check_values` need."""

    @abstractmethod
    def resolve_references(self, values: RowValues, errors: dict[str, str]) -> None:
        """Add the ids that the new or changed `values` name and adopt stored spellings."""

    @abstractmethod
    def check_values(self, values: RowValues, stored: StoredRow | None, row_number: int) -> None:
        """Raise FieldError to refuse a new record's values or the changed values of `stored`.

        This is a row's last check.
        """

    @abstractmethod
    async def create_records(self, records: Sequence[SchemaT]) -> None: ...

    @abstractmethod
    async def update_records(self, edits: Sequence[RowEdit]) -> None: ...

    async def load_unmatched_references(
        self, source: Source, stored_rows: Sequence[StoredRow]
    ) -> None:
        """Read the unlocked references that `stored_rows` do not supply."""

    def match_candidates(self) -> ColumnElement[bool]:
        """Return an indexed condition that holds for every record whose key is in the file."""
        return true()

    def list_new_brands(self) -> list[str]:
        return []
