"""Creates the only databases that the dev entry writes to: spokeline_dev and temporary ones."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEV_DATABASE_NAME = "spokeline_dev"


class PostgresServer:
    def __init__(self, database_url: str) -> None:
        self._url = database_url

    def get_database_url(self, name: str) -> str:
        return make_url(self._url).set(database=name).render_as_string(hide_password=False)

    def has_database(self, name: str) -> bool:
        with self._open_connection() as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            return connection.execute(query, [name]).fetchone() is not None

    def create_database(self, name: str) -> None:
        with self._open_connection() as connection:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))

    def drop_database(self, name: str) -> None:
        with self._open_connection() as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))

    @contextmanager
    def create_temporary_database(self) -> Iterator[str]:
        """Yield the URL of a new database, and drop it on exit."""
        name = f"spokeline_e2e_{secrets.token_hex(6)}"
        self.create_database(name)
        try:
            yield self.get_database_url(name)
        finally:
            self.drop_database(name)

    def _open_connection(self) -> psycopg.Connection:
        # The database that the URL names need not exist; the maintenance database always does.
        return psycopg.connect(self._url, dbname="postgres", autocommit=True, connect_timeout=5)
