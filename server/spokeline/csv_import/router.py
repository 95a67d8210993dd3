import hashlib
from collections.abc import Callable
from typing import Annotated, Any

from fastapi import APIRouter, BackgroundTasks, Form, UploadFile
from pydantic import ValidationError

from spokeline.core.database import RequestTransaction, Transaction
from spokeline.core.errors import ApiError, FieldError
from spokeline.core.middleware import MAX_FILE_BYTES
from spokeline.csv_import.importer import Importer
from spokeline.csv_import.resources.customers import CustomerImporter
from spokeline.csv_import.resources.dealers import DealerImporter
from spokeline.csv_import.resources.inventory import InventoryImporter
from spokeline.csv_import.resources.invoices import OpeningInvoiceImporter
from spokeline.csv_import.resources.products import ProductImporter
from spokeline.csv_import.schemas import ImportOptions, ImportResource, ImportResponse
from spokeline.csv_import.service import import_file
from spokeline.csv_import.statistics import MIN_ANALYZED_ROW_COUNT, analyze_tables
from spokeline.idempotency.service import Idempotency, execute_idempotent_write

_MAX_JSON_LENGTH = 20_000
_IMPORTERS: dict[ImportResource, Callable[[Transaction], Importer[Any]]] = {
    "dealers": DealerImporter,
    "products": ProductImporter,
    "inventory": InventoryImporter,
    "customers": CustomerImporter,
    "invoices": OpeningInvoiceImporter,
}

router = APIRouter(tags=["imports"])


@router.post("/imports/{resource}")
async def import_records(
    transaction: RequestTransaction,
    idempotency: Idempotency,
    background_tasks: BackgroundTasks,
    resource: ImportResource,
    file: UploadFile,
    dry_run: Annotated[bool, Form(validation_alias="dryRun")] = False,
    skip_invalid_rows: Annotated[bool, Form(validation_alias="skipInvalidRows")] = False,
    column_mapping: Annotated[
        str,
        Form(
            validation_alias="columnMapping",
            max_length=_MAX_JSON_LENGTH,
            description="JSON: field → header, or null for no column. Other fields match by name.",
        ),
    ] = "{}",
    default_values: Annotated[
        str,
        Form(
            validation_alias="defaultValues",
            max_length=_MAX_JSON_LENGTH,
            description="JSON: field → the value for new rows that have none.",
        ),
    ] = "{}",
) -> ImportResponse:
    content = await file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, "request_too_large", "Choose a file of 10 MB or less.")
    try:
        options = ImportOptions.model_validate(
            {
                "fileHash": hashlib.sha256(content).hexdigest(),
                "dryRun": dry_run,
                "skipInvalidRows": skip_invalid_rows,
                "columnMapping": column_mapping,
                "defaultValues": default_values,
            }
        )
    except ValidationError as error:
        message = "Send a JSON object with one value for each field."
        raise FieldError({str(item["loc"][0]): message for item in error.errors()}) from None

    async def apply_write() -> ImportResponse:
        response = await import_file(_IMPORTERS[resource](transaction), content, options)
        if not dry_run and response.created_count >= MIN_ANALYZED_ROW_COUNT:
            table_names = sorted(transaction.written_table_names)
            background_tasks.add_task(analyze_tables, transaction.database, table_names)
        return response

    if dry_run:
        return await apply_write()
    return await execute_idempotent_write(
        transaction, idempotency, options, ImportResponse, apply_write
    )
