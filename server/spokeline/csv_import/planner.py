"""Decides what each row of a file does. It runs no statement."""

from collections import Counter
from collections.abc import Iterable, Sequence
from typing import Any, Generic

from pydantic import TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from spokeline.core.csv_export import format_cell
from spokeline.core.errors import FieldError
from spokeline.core.rows import RowValues, SchemaT, StoredRow
from spokeline.core.schemas import Timestamp
from spokeline.core.validation_messages import REQUIRED_MESSAGE
from spokeline.csv_import.fields import EXPORT_FIELDS
from spokeline.csv_import.importer import Importer
from spokeline.csv_import.matching import Key, build_key, build_stored_keys
from spokeline.csv_import.plan import Plan
from spokeline.csv_import.source import WHOLE_ROW, Source, SourceRow
from spokeline.csv_import.validation import get_partial_adapter, validate_values

_TIMESTAMP_ADAPTER = TypeAdapter(Timestamp)
_EXPORT_NAMES = frozenset(item.name for item in EXPORT_FIELDS)


def _describe_value(value: Any) -> str:
    return "empty" if value is None else value if isinstance(value, str) else format_cell(value)


def _is_stale(exported_version: str, stored: StoredRow) -> bool:
    try:
        return bool(_TIMESTAMP_ADAPTER.validate_python(exported_version) != stored.updated_at)
    except ValidationError:
        return True


class Planner(Generic[SchemaT]):
    def __init__(
        self, importer: Importer[SchemaT], source: Source, stored_rows: Sequence[StoredRow]
    ) -> None:
        self._importer = importer
        self._source = source
        self._fields = [item for item in importer.fields if item.name not in _EXPORT_NAMES]
        self._unmapped_fields = [
            item
            for item in self._fields
            if item.required
            and source.column_mapping[item.api_name] is None
            and item.name not in source.default_values
        ]
        self._required_fields = [item for item in self._fields if item.required]
        self._key_names = [part.name for part in importer.key_parts]
        self._matching_names = _EXPORT_NAMES.union(self._key_names)
        self._partial_adapter = get_partial_adapter(importer.schema)
        has_ids = source.column_mapping.get("id") is not None
        self._stored_by_id = {str(stored.id): stored for stored in stored_rows} if has_ids else {}
        stored_keys = build_stored_keys(importer.key_parts, stored_rows)
        self._stored_by_key = dict(zip(stored_keys, stored_rows, strict=True))
        self._stored_counts = Counter(stored_keys)
        # The first row that names each stored id or new key.
        self._row_numbers: dict[object, int] = {}
        self.plan = Plan[SchemaT](self._fields)

    def plan_rows(self, rows: Iterable[SourceRow]) -> None:
        for row in rows:
            try:
                if WHOLE_ROW not in row.errors:
                    self._plan_row(row)
            except FieldError as error:
                row.errors = error.field_messages | row.errors
            if row.errors:
                self.plan.invalid_rows.append(row)

    def _plan_row(self, row: SourceRow) -> None:
        values = self._source.default_values | row.values
        key = build_key(self._importer.key_parts, values)
        if (stored := self._stored_by_id.get(values.get("id", "").lower())) is not None:
            self._plan_edit(row, stored, _EXPORT_NAMES)
        elif key and (stored := self._stored_by_key.get(key)) is not None:
            self.plan.has_matched_rows = True
            if (match_count := self._stored_counts[key]) > 1:
                raise self._build_key_error(
                    f"{match_count} {self._importer.record_label}s have this "
                    f"{self._importer.key_label}. Export them and edit that file instead."
                )
            # An equal key in another case or spacing is not an edit.
            self._plan_edit(row, stored, self._matching_names)
        else:
            self._plan_creation(row, key, values)

    def _plan_creation(self, row: SourceRow, key: Key | None, values: RowValues) -> None:
        if self._unmapped_fields:
            self.plan.missing_fields = self._unmapped_fields
            labels = ", ".join(item.label for item in self._unmapped_fields)
            message = f"This is a new {self._importer.record_label}, so it also needs: {labels}."
            raise FieldError({WHOLE_ROW: message})
        if key:
            self._claim_identity(key, row)
        errors = {
            item.api_name: REQUIRED_MESSAGE
            for item in self._required_fields
            if item.name not in values
        }
        self._importer.resolve_references(values, errors)
        record = validate_values(self._importer.schema.model_validate, values, errors | row.errors)
        self._importer.check_values(vars(record), None, row.number)
        self.plan.new_records.append(record)
        self.plan.count_row(row.number, "create", values | vars(record), None)

    def _plan_edit(self, row: SourceRow, stored: StoredRow, ignored_names: frozenset[str]) -> None:
        self.plan.has_matched_rows = True
        self._claim_identity(stored.id.int, row)
        values = {
            name: value
            for name, value in row.values.items()
            if name not in ignored_names and value != getattr(stored, name)
        }
        changed_values = self._validate_changes(row, stored, values) if values or row.errors else {}
        if not changed_values:
            self.plan.count_row(row.number, "unchanged", {}, stored)
            return

        if "updated_at" in row.values and _is_stale(row.values["updated_at"], stored):
            raise self._build_stale_error(stored, values)
        if self._importer.has_unique_key and not values.keys().isdisjoint(self._key_names):
            self._check_changed_key(row, stored, values)
        self._importer.check_values(changed_values, stored, row.number)
        self.plan.edits.append((stored, changed_values))
        self.plan.count_row(row.number, "update", values, stored)

    def _validate_changes(self, row: SourceRow, stored: StoredRow, values: RowValues) -> RowValues:
        """Resolve and normalize `values` in place, and return the schema's that still differ."""
        errors = row.errors.copy()
        self._importer.resolve_references(values, errors)
        valid_values = validate_values(self._partial_adapter.validate_python, values, errors)
        values |= valid_values
        return {
            name: value for name, value in valid_values.items() if value != getattr(stored, name)
        }

    def _build_stale_error(self, stored: StoredRow, values: RowValues) -> FieldError:
        differences = "; ".join(
            f"{item.label} is now {_describe_value(getattr(stored, item.name))}, and the file has "
            f"{_describe_value(values[item.name])}"
            for item in self._fields
            if item.name in values and values[item.name] != getattr(stored, item.name)
        )
        message = (
            f"This {self._importer.record_label} has changed since the file was exported. "
            f"{differences}. Export it again and repeat your edit."
        )
        return FieldError({"updatedAt": message})

    def _check_changed_key(self, row: SourceRow, stored: StoredRow, values: RowValues) -> None:
        importer, old_values = self._importer, stored._asdict()
        key = build_key(importer.key_parts, old_values | values)
        if key != build_key(importer.key_parts, old_values):
            if key in self._stored_by_key:
                raise self._build_key_error(
                    f"Another {importer.record_label} already has this {importer.key_label}."
                )
            self._claim_identity(key, row)

    def _claim_identity(self, identity: object, row: SourceRow) -> None:
        first_number = self._row_numbers.setdefault(identity, row.number)
        if first_number != row.number:
            raise self._build_key_error(
                f"Row {first_number} is for the same {self._importer.record_label}. Keep only one."
            )

    def _build_key_error(self, message: str) -> FieldError:
        return FieldError({to_camel(self._importer.key_parts[-1].name): message})
