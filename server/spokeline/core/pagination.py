"""Keyset paging. A cursor holds the sort values of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    func,
    literal,
    select,
    tuple_,
)

from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError
from spokeline.core.rows import convert_rows
from spokeline.core.schemas import Day, Schema, Timestamp, constrain_text

ItemT = TypeVar("ItemT", bound=Schema)

_CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")],
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    Decimal: Annotated[Decimal, Field(max_digits=40)],
    date: Day,
    datetime: Timestamp,
    UUID: UUID,
}


class PageParameters(Schema):
    # Frozen, so that the busiest lists can cache their statements by their parameters.
    model_config = ConfigDict(frozen=True)

    limit: Annotated[int, Field(ge=1, le=200)] = 50
    cursor: Annotated[str, Field(max_length=4000)] | None = None


class ListParameters(PageParameters):
    q: Annotated[str, constrain_text(200, min_length=0)] = ""


class ExportableListParameters(ListParameters):
    format: Literal["json", "csv"] = "json"


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class SortOrder:
    """Non-null sort columns that share one direction. The last one is unique, usually `id`."""

    columns: Sequence[SQLColumnExpression[Any]]
    descending: bool = False

    def sort_statement(self, statement: Select[Any]) -> Select[Any]:
        return statement.order_by(
            *(column.desc() if self.descending else column for column in self.columns)
        )


@cache
def _get_cursor_adapter(python_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(_CURSOR_VALUE_TYPES[python_type] for python_type in python_types)
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, python_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return _get_cursor_adapter(python_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise FieldError({"cursor": "This page is not available. Reload the list."}) from None


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _limit_to_page(
    statement: Select[Any], order: SortOrder, parameters: PageParameters
) -> Select[Any]:
    """Select the page's rows and one more, which shows whether a next page exists."""
    if parameters.cursor:
        python_types = tuple(column.label(None).type.python_type for column in order.columns)
        position = tuple_(*order.columns)
        boundary = tuple_(*map(literal, decode_cursor(parameters.cursor, python_types)))
        statement = statement.where(
            position < boundary if order.descending else position > boundary
        )
    return order.sort_statement(statement).limit(parameters.limit + 1)


def select_id_array(
    ids: Select[Any], order: SortOrder, parameters: PageParameters
) -> ColumnElement[Any]:
    """Return an array of the `ids` that are on the requested page."""
    return func.array(_limit_to_page(ids.correlate(None), order, parameters).scalar_subquery())


def select_page_ids(
    conditions: Sequence[ColumnElement[bool]], order: SortOrder, parameters: PageParameters
) -> ColumnElement[Any]:
    """Return an array of the ids on the requested page of the rows that meet `conditions`.

    A search examines many more rows than it returns. Selecting only their ids lets it use an
    index-only scan, and leaves the other columns and the joins to the page's rows.
    """
    return select_id_array(select(order.columns[-1]).where(*conditions), order, parameters)


def select_page(
    statement: Select[Any], order: SortOrder, parameters: PageParameters
) -> Select[Any]:
    """Select the rows that `split_page` takes."""
    keys: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(order.columns)
    ]
    return _limit_to_page(statement.add_columns(*keys), order, parameters)


def split_page(
    rows: Sequence[Row[Any]], order: SortOrder, parameters: PageParameters
) -> tuple[Sequence[Row[Any]], str | None]:
    """Return the page's rows and the cursor of the next page."""
    if len(rows) <= parameters.limit:
        return rows, None
    return rows[:-1], encode_cursor(rows[-2][-len(order.columns) :])


async def fetch_page_rows(
    transaction: Transaction, statement: Select[Any], order: SortOrder, parameters: PageParameters
) -> tuple[Sequence[Row[Any]], str | None]:
    rows = await transaction.fetch_rows(select_page(statement, order, parameters))
    return split_page(rows, order, parameters)


def convert_page(
    rows: Sequence[Row[Any]], order: SortOrder, parameters: PageParameters, item_schema: type[ItemT]
) -> Page[ItemT]:
    """Build the page from the rows of `select_page`."""
    rows, next_cursor = split_page(rows, order, parameters)
    page_schema = Page[item_schema]  # type: ignore[valid-type]
    return page_schema(items=convert_rows(item_schema, rows), next_cursor=next_cursor)


async def fetch_page(
    transaction: Transaction,
    statement: Select[Any],
    order: SortOrder,
    parameters: PageParameters,
    item_schema: type[ItemT],
) -> Page[ItemT]:
    rows = await transaction.fetch_rows(select_page(statement, order, parameters))
    return convert_page(rows, order, parameters, item_schema)
