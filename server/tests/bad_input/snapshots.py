"""Reads and restores the rows of every table, so that each request starts from the same state."""

from sqlalchemy import text

from spokeline.models import metadata
from tests.support.databases import DELETE_ALL_ROWS

_TABLES = metadata.sorted_tables
_SELECT_SNAPSHOT = text(
    "SELECT "
    + ", ".join(
        f"(SELECT jsonb_agg(t ORDER BY to_jsonb(t))::text FROM {table.name} t) AS {table.name}"
        for table in _TABLES
    )
)


def _build_insert(table):
    columns = ", ".join(f'"{column.name}"' for column in table.c if column.computed is None)
    rows = f"jsonb_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS jsonb))"
    return (
        f"new_{table.name} AS (INSERT INTO {table.name} ({columns}) SELECT {columns} FROM {rows})"
    )


# Foreign keys are checked at the end of the statement, so the order of the inserts is irrelevant.
_INSERT_ALL_ROWS = text(f"WITH {', '.join(map(_build_insert, _TABLES))} SELECT")


async def take_snapshot(database):
    """Return each table's rows as JSON text, by table name."""
    async with database.begin() as transaction:
        return (await transaction.fetch_row(_SELECT_SNAPSHOT))._asdict()


async def restore_snapshot(database, snapshot):
    async with database.begin() as transaction:
        await transaction.execute(DELETE_ALL_ROWS)
        await transaction.execute(_INSERT_ALL_ROWS, snapshot)
