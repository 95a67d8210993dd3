"""A dump is the SQL of a whole database, in a file that is named after its schema revision."""

from pathlib import Path

import psycopg
from psycopg import sql

DUMP_DIRECTORY = Path(__file__).with_name("dumps")

_SELECT_STORED_COLUMNS = """
    SELECT table_name::text, array_agg(column_name::text ORDER BY ordinal_position)
    FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'alembic_version' AND is_generated = 'NEVER'
    GROUP BY 1
"""


def restore_dump(database_url, dump_path):
    with psycopg.connect(database_url, client_encoding="UTF8") as connection:
        connection.execute(dump_path.read_text(encoding="utf-8"))


def list_stored_columns(database_url):
    """Return the names of the columns that are not generated, by table name."""
    with psycopg.connect(database_url) as connection:
        return dict(connection.execute(_SELECT_STORED_COLUMNS).fetchall())


def read_rows(database_url, columns_by_table):
    """Return the sorted rows of each table, as text."""
    rows_by_table = {}
    with psycopg.connect(database_url) as connection:
        for table, columns in columns_by_table.items():
            query = sql.SQL("SELECT ROW({})::text FROM {} ORDER BY 1").format(
                sql.SQL(", ").join(map(sql.Identifier, columns)), sql.Identifier(table)
            )
            rows_by_table[table] = connection.execute(query).fetchall()
    return rows_by_table
