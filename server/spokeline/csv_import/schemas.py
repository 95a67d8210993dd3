from typing import Annotated, Literal

from pydantic import Field, Json

from spokeline.core.schemas import Schema

MAX_ROW_ERROR_COUNT = 200
MAX_SAMPLES_PER_ACTION = 10

ImportResource = Literal["dealers", "products", "inventory", "customers", "invoices"]
FieldKind = Literal["text", "amount", "percentage", "integer", "date", "boolean", "choice"]
RowAction = Literal["create", "update", "unchanged"]
JsonScalar = str | bool | int | None


class ImportOptions(Schema):
    """The form's fields. With the file's hash, they identify a request for idempotency."""

    file_hash: str
    dry_run: bool
    skip_invalid_rows: bool
    column_mapping: Json[Annotated[dict[str, str | None], Field(max_length=50)]]
    default_values: Json[Annotated[dict[str, object], Field(max_length=50)]]


class ImportFieldResponse(Schema):
    name: str
    label: str
    kind: FieldKind
    required: bool = Field(description="A new record needs a value.")
    allows_default: bool
    choices: list[str]


class RowError(Schema):
    row: int = Field(description="The row number that a spreadsheet shows for the file.")
    field: str | None = Field(description="Null when the whole row is at fault.")
    column: str | None = Field(description="The header that `field` is read from.")
    message: str


class ValueChange(Schema):
    field: str
    old_value: JsonScalar
    new_value: JsonScalar


class SampleRow(Schema):
    row: int
    action: RowAction
    values: dict[str, JsonScalar] = Field(description="The record after the import, by field.")
    changes: list[ValueChange]


class ImportResponse(Schema):
    dry_run: bool
    headers: list[str]
    example_cells: dict[str, str] = Field(description="The first non-empty cell, by header.")
    fields: list[ImportFieldResponse]
    column_mapping: dict[str, str | None] = Field(description="Each field's header, or null.")
    missing_fields: list[str] = Field(
        description="Required fields that new rows need and that have no column or default value."
    )
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int = Field(description="The exact number of rows that cannot be imported.")
    row_errors: list[RowError] = Field(description=f"The first {MAX_ROW_ERROR_COUNT} errors.")
    sample_rows: list[SampleRow] = Field(
        description=f"The first {MAX_SAMPLES_PER_ACTION} rows of each action, in file order."
    )
    new_brands: list[str]
