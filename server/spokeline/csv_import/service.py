"""Runs an import: read the file, lock and match its records, plan, then write in batches."""

import asyncio
from collections.abc import Iterator
from itertools import chain, islice
from typing import Any

from sqlalchemy import ColumnElement

from spokeline.activity.service import Activity, record_activities
from spokeline.core.errors import ApiError, FieldError
from spokeline.core.writes import BATCH_SIZE, lock_imports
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
from spokeline.csv_import.source import Source, read_source


def _match_source_rows(importer: Importer[Any], source: Source) -> ColumnElement[bool]:
    names = [part.name for part in importer.key_parts]
    row_values = (source.default_values | row.values for row in source.rows)
    keys = ([values.get(name, "") for name in names] for values in row_values)
    complete_keys = [key for key in keys if all(key)]
    # Under an OR, PostgreSQL hashes the keys once. A join would be planned for 100 keys.
    has_key = importer.match_candidates() & match_keys(importer.key_parts, complete_keys)
    return has_key | match_exported_ids(importer.model, source.collect_values("id"))


async def _plan_import(importer: Importer[Any], source: Source, *, lock: bool) -> Plan[Any]:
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
    return await asyncio.to_thread(lambda: Planner(importer, source, stored_rows).build_plan())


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
        row_count=len(source.rows),
        created_count=len(plan.new_records),
        updated_count=len(plan.edits),
        unchanged_count=plan.unchanged_count,
        error_count=len(plan.invalid_rows),
        row_errors=list(islice(_generate_row_errors(source, plan), MAX_ROW_ERROR_COUNT)),
        sample_rows=sorted(chain(*plan.samples.values()), key=lambda sample: sample.row),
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
    plan = await _plan_import(importer, source, lock=not options.dry_run)
    response = _build_response(importer, source, plan, dry_run=options.dry_run)
    if options.dry_run:
        return response

    _check_plan(plan, response, skip_invalid_rows=options.skip_invalid_rows)
    for start_index in range(0, len(plan.edits), BATCH_SIZE):
        await importer.update_records(plan.edits[start_index : start_index + BATCH_SIZE])
    for start_index in range(0, len(plan.new_records), BATCH_SIZE):
        await importer.create_records(plan.new_records[start_index : start_index + BATCH_SIZE])
    await record_activities(importer.transaction, [_describe_import(importer, response)])
    return response
