"""Runs an import: read the file, lock and match its records, plan, and write in batches."""

import asyncio
from collections.abc import Iterator
from itertools import islice
from typing import Any

from sqlalchemy import ColumnElement

from spokeline.activity.service import Activity, record_activities
from spokeline.core.errors import ApiError, FieldError
from spokeline.core.writes import lock_imports
from spokeline.csv_import.importer import Importer
from spokeline.csv_import.matching import fetch_matching_rows, match_exported_ids, match_keys
from spokeline.csv_import.plan import Plan
from spokeline.csv_import.planner import Planner
from spokeline.csv_import.schemas import (
    MAX_ROW_ERROR_COUNT,
    ImportFieldResponse,
    ImportOptions,
    ImportResponse,
    RowError,
)
from spokeline.csv_import.source import Source, SourceRow, read_source

BATCH_SIZE = 1000
# Planning yields to the event loop after this many rows, which take a few milliseconds.
_SLICE_SIZE = 100


def _match_source_rows(importer: Importer[Any], source: Source) -> ColumnElement[bool]:
    key_columns = [source.get_text_column(part.name) for part in importer.key_parts]
    has_key = importer.match_candidates() & match_keys(importer.key_parts, key_columns)
    return has_key | match_exported_ids(importer.model, source.collect_values("id"))


async def _create_planner(importer: Importer[Any], source: Source, *, lock: bool) -> Planner[Any]:
    transaction = importer.transaction
    if lock:
        # A new record has no row to lock, so imports of one resource run one at a time.
        await lock_imports(transaction, importer.record_type)
    await importer.load_references(source, lock=lock)
    condition = await asyncio.to_thread(_match_source_rows, importer, source)
    select_ids = importer.select_ids.where(condition)
    stored_rows = await fetch_matching_rows(
        transaction, importer.model, importer.select_stored, select_ids, lock=lock
    )
    await importer.load_unmatched_references(source, stored_rows)
    return await asyncio.to_thread(Planner, importer, source, stored_rows)


async def _import_batch(
    importer: Importer[Any],
    planner: Planner[Any],
    rows: Iterator[SourceRow],
    options: ImportOptions,
) -> None:
    """Plan the next BATCH_SIZE `rows`, and queue their writes unless the import will be refused."""
    for _ in range(BATCH_SIZE // _SLICE_SIZE):
        await asyncio.sleep(0)
        planner.plan_rows(islice(rows, _SLICE_SIZE))
    new_records, edits = planner.plan.take_records()
    if not options.dry_run and (options.skip_invalid_rows or not planner.plan.invalid_rows):
        await importer.update_records(edits)
        await importer.create_records(new_records)


async def _import_rows(
    importer: Importer[Any], source: Source, options: ImportOptions
) -> Plan[Any]:
    planner = await _create_planner(importer, source, lock=not options.dry_run)
    rows = source.generate_rows()
    for _ in range(0, source.row_count, BATCH_SIZE):
        # PostgreSQL writes the previous batch while Python prepares this one.
        previous_write = asyncio.create_task(importer.transaction.flush_writes())
        try:
            await _import_batch(importer, planner, rows, options)
        finally:
            await previous_write
    return planner.plan


def _generate_row_errors(source: Source, plan: Plan[Any]) -> Iterator[RowError]:
    for row in [] if plan.needs_mapping else plan.invalid_rows:
        for field, message in row.errors.items():
            column = source.column_mapping.get(field)
            yield RowError(row=row.number, field=field or None, column=column, message=message)


def _build_response(
    importer: Importer[Any], source: Source, plan: Plan[Any], *, dry_run: bool
) -> ImportResponse:
    fields = [
        ImportFieldResponse.model_validate(vars(field) | {"name": field.api_name})
        for field in importer.fields
    ]
    return ImportResponse(
        dry_run=dry_run,
        headers=list(source.example_cells),
        example_cells=source.example_cells,
        fields=fields,
        column_mapping=source.column_mapping,
        missing_fields=[field.api_name for field in plan.missing_fields],
        row_count=source.row_count,
        created_count=plan.counts["create"],
        updated_count=plan.counts["update"],
        unchanged_count=plan.counts["unchanged"],
        error_count=len(plan.invalid_rows),
        row_errors=list(islice(_generate_row_errors(source, plan), MAX_ROW_ERROR_COUNT)),
        sample_rows=plan.samples,
        new_brands=importer.list_new_brands(),
    )


def _check_plan(plan: Plan[Any], response: ImportResponse, *, skip_invalid_rows: bool) -> None:
    if plan.needs_mapping:
        messages = {
            f"columnMapping.{field.api_name}": f"Choose the column for {field.label}"
            + (", or give one value for all rows." if field.allows_default else ".")
            for field in plan.missing_fields
        }
        raise FieldError(messages, code="missing_fields")
    if response.error_count and not skip_invalid_rows:
        subject = (
            "1 row has" if response.error_count == 1 else f"{response.error_count:,} rows have"
        )
        detail = f"{subject} errors, so nothing was imported."
        raise ApiError(
            422,
            "invalid_rows",
            detail,
            field_messages={"file": detail},
            extensions=response.model_dump(mode="json", include={"error_count", "row_errors"}),
        )


def _describe_import(importer: Importer[Any], response: ImportResponse) -> Activity:
    counts = {
        "new": response.created_count,
        "changed": response.updated_count,
        "unchanged": response.unchanged_count,
        "skipped": response.error_count,
    }
    outcome = ", ".join(f"{count:,} {label}" for label, count in counts.items() if count)
    summary = f"{importer.record_label.capitalize()}s imported: {outcome}"
    return Activity("imported", summary, importer.record_type, None)


async def import_file(
    importer: Importer[Any], content: bytes, options: ImportOptions
) -> ImportResponse:
    """A dry run and a real import share one plan. A dry run neither locks nor writes."""
    source = await asyncio.to_thread(
        read_source, content, importer.fields, importer.schema, options
    )
    plan = await _import_rows(importer, source, options)
    response = _build_response(importer, source, plan, dry_run=options.dry_run)
    if options.dry_run:
        return response

    # A refusal rolls back the batches that were written before the first invalid row.
    _check_plan(plan, response, skip_invalid_rows=options.skip_invalid_rows)
    await record_activities(importer.transaction, [_describe_import(importer, response)])
    return response
