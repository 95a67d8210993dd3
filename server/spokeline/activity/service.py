"""Records who did what, in the transaction of the write itself."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any, TypedDict
from uuid import UUID

from pydantic.alias_generators import to_camel

from spokeline.core.database import Transaction
from spokeline.core.ids import generate_id
from spokeline.core.rows import StoredRow
from spokeline.core.writes import insert_rows
from spokeline.models.activity import ActivityEvent, ActivityKind, RecordType

_get_api_name = cache(to_camel)


class FieldChange(TypedDict):
    field: str
    old_value: Any
    new_value: Any


@dataclass
class Activity:
    kind: ActivityKind
    summary: str
    record_type: RecordType
    record_id: UUID | None
    dealer_id: UUID | None = None
    amount: Decimal | None = None
    field_changes: Sequence[FieldChange] = ()


def describe_change(field: str, old_value: Any, new_value: Any) -> FieldChange:
    """`field` is the API's camelCase name. Pass names, not ids, as the values of references."""
    return {"field": field, "old_value": old_value, "new_value": new_value}


def diff_fields(
    row: StoredRow, new_values: Mapping[str, Any], *, except_name: str | None = None
) -> list[FieldChange]:
    """Return a change for each of `new_values` that differs from `row`'s column of that name."""
    return [
        describe_change(_get_api_name(name), old_value, new_value)
        for name, new_value in new_values.items()
        if name != except_name and (old_value := getattr(row, name)) != new_value
    ]


async def record_activities(transaction: Transaction, activities: Sequence[Activity]) -> None:
    admin_id = transaction.admin_id
    rows = [vars(activity) | {"id": generate_id(), "admin_id": admin_id} for activity in activities]
    await insert_rows(transaction, ActivityEvent, rows)
