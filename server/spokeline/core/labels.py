"""Free-text labels, such as regions and categories, that are equal whatever their case."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from spokeline.core.database import Transaction
from spokeline.core.schemas import Schema


class LabelList(Schema):
    items: list[str]


def get_label_key(label: str) -> str:
    return " ".join(label.split()).casefold()


def match_label(column: SQLColumnExpression[str | None], label: str) -> ColumnElement[bool]:
    return func.lower(column) == func.lower(" ".join(label.split()))


async def list_labels(transaction: Transaction, column: SQLColumnExpression[str]) -> list[str]:
    rows = await transaction.fetch_rows(select(column).distinct())
    labels_by_key = {get_label_key(label): label for (label,) in sorted(rows, reverse=True)}
    return [labels_by_key[key] for key in sorted(labels_by_key)]


async def resolve_labels(
    transaction: Transaction, column: SQLColumnExpression[str], labels: Iterable[str]
) -> dict[str, str]:
    """Map each of `labels` to the spelling stored in `column`, or else to its first spelling."""
    spellings = {get_label_key(label): label for label in await list_labels(transaction, column)}
    return {
        label: spellings.setdefault(get_label_key(label), " ".join(label.split()))
        for label in dict.fromkeys(labels)
    }


async def resolve_label(
    transaction: Transaction, column: SQLColumnExpression[str], label: str
) -> str:
    return (await resolve_labels(transaction, column, [label]))[label]
