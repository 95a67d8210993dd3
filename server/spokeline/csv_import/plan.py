"""The outcome of planning: the records to write, the invalid rows and the preview's samples."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any, Generic

from spokeline.core.money import format_money
from spokeline.core.rows import RowEdit, RowValues, SchemaT, StoredRow
from spokeline.csv_import.fields import ImportField
from spokeline.csv_import.schemas import (
    MAX_SAMPLES_PER_ACTION,
    JsonScalar,
    RowAction,
    SampleRow,
    ValueChange,
)
from spokeline.csv_import.source import SourceRow


def _format_value(value: Any) -> JsonScalar:
    if isinstance(value, str | int | None):
        return value
    return format_money(value) if isinstance(value, Decimal) else str(value)


@dataclass
class Plan(Generic[SchemaT]):
    fields: Sequence[ImportField]
    # The records that `take_records` has not returned yet.
    new_records: list[SchemaT] = field(default_factory=list)
    edits: list[RowEdit] = field(default_factory=list)
    counts: dict[RowAction, int] = field(default_factory=lambda: defaultdict(int))
    invalid_rows: list[SourceRow] = field(default_factory=list)
    missing_fields: list[ImportField] = field(default_factory=list)
    has_matched_rows: bool = False
    samples: list[SampleRow] = field(default_factory=list)

    @property
    def needs_mapping(self) -> bool:
        """Every row is new and lacks the same fields, so the mapping is at fault, not the rows."""
        return bool(self.missing_fields) and not self.has_matched_rows

    def take_records(self) -> tuple[list[SchemaT], list[RowEdit]]:
        """Remove and return the new records and the edits."""
        records = self.new_records, self.edits
        self.new_records, self.edits = [], []
        return records

    def count_row(
        self, row_number: int, action: RowAction, new_values: RowValues, stored: StoredRow | None
    ) -> None:
        """Count a valid row, and keep the first of each action as samples."""
        self.counts[action] += 1
        if self.counts[action] > MAX_SAMPLES_PER_ACTION:
            return
        old_values = stored._asdict() if stored else {}
        values = old_values | new_values
        shown_values = {item.api_name: _format_value(values[item.name]) for item in self.fields}
        changes = [
            ValueChange(
                field=item.api_name,
                old_value=_format_value(old_values[item.name]),
                new_value=shown_values[item.api_name],
            )
            for item in self.fields
            if old_values and old_values[item.name] != values[item.name]
        ]
        sample = SampleRow(row=row_number, action=action, values=shown_values, changes=changes)
        self.samples.append(sample)
