"""The types of rows, and their conversion to schemas."""

from collections import namedtuple
from collections.abc import Iterator, Sequence
from functools import cache
from typing import Any, Protocol, TypeVar

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import Row

RowValues = dict[str, Any]
SchemaT = TypeVar("SchemaT", bound=BaseModel)


class StoredRow(Protocol):
    """A Row, or a named tuple from `fetch_many_rows`."""

    def __getattr__(self, label: str) -> Any: ...
    def __iter__(self) -> Iterator[Any]: ...


# A locked row, and the valid values that differ from it.
RowEdit = tuple[StoredRow, RowValues]


@cache
def define_row_type(labels: tuple[str, ...]) -> Any:
    return namedtuple("NamedRow", labels)


@cache
def _get_list_adapter(schema: type[SchemaT]) -> TypeAdapter[list[SchemaT]]:
    return TypeAdapter(list[schema])  # type: ignore[valid-type]


def convert_to_dicts(rows: Sequence[Row[Any]]) -> list[RowValues]:
    labels = rows[0]._fields if rows else ()
    return [dict(zip(labels, row, strict=True)) for row in rows]


def convert_rows(schema: type[SchemaT], rows: Sequence[Row[Any]]) -> list[SchemaT]:
    """Build one `schema` instance from each row, matching column labels to field names."""
    adapter = _get_list_adapter(schema)
    return adapter.validate_python(convert_to_dicts(rows), by_alias=False, by_name=True)


def convert_row(schema: type[SchemaT], row: Row[Any], **extra_fields: Any) -> SchemaT:
    return schema.model_validate(convert_to_dicts([row])[0] | extra_fields)
