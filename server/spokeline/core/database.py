"""The transaction that carries a request's connection, time and actor."""

import asyncio
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cached_property
from typing import Annotated, Any
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy import (
    CursorResult,
    Executable,
    Row,
    bindparam,
    exc,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncTransaction

from spokeline.config import DatabaseSettings, Settings
from spokeline.core.clock import Clock
from spokeline.core.engine import Binding, create_database_engine
from spokeline.core.errors import NotFoundError
from spokeline.core.rollups import RollupChanges
from spokeline.core.rows import RowValues, StoredRow, define_row_type
from spokeline.core.write_queue import Write, WriteQueue

CHANGE_CHANNEL = "spokeline_changes"
_FETCH_BATCH_SIZE = 1000

# A failed or lost connection, a lock timeout, or an exhausted pool.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

_NOTIFY_CHANGES = select(func.pg_notify(CHANGE_CHANNEL, bindparam("topics")))
_SELECT_NOTHING = select()

Parameters = Mapping[str, Any]


@dataclass(frozen=True)
class Actor:
    """The administrator on whose behalf a transaction runs."""

    id: UUID
    name: str


@dataclass
class Transaction:
    """What a service needs to do its work. Services never commit.

    Queued writes are sent before the next statement or the commit, which raises their errors.
    """

    database: "Database"
    connection: AsyncConnection
    now: datetime
    actor: Actor | None
    is_read_only: bool = False
    changed_topics: set[str] = field(default_factory=set)
    written_table_names: set[str] = field(default_factory=set)
    rollup_changes: RollupChanges = field(default_factory=RollupChanges)
    _write_queue: WriteQueue = field(default_factory=WriteQueue)
    # Keeps statements in order while an import flushes one batch and prepares the next.
    _statement_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    @property
    def settings(self) -> Settings:
        return self.database.settings

    @property
    def time_zone(self) -> ZoneInfo:
        return self.settings.business_time_zone

    @property
    def today(self) -> date:
        return self.now.astimezone(self.time_zone).date()

    @property
    def admin_id(self) -> UUID | None:
        return self.actor.id if self.actor else None

    def _choose_binding(self, parameters: Parameters | None) -> Binding:
        """A statement that takes `parameters` is by default a fixed lookup or write by key."""
        if parameters is not None:
            return "prepared"
        return "inline" if self.is_read_only else "unprepared"

    async def _send_statement(
        self, statement: Executable, parameters: Parameters | None, binding: Binding | None = None
    ) -> CursorResult[Any]:
        options = {"binding": binding or self._choose_binding(parameters)}
        async with self._statement_lock:
            return await self.connection.execute(statement, parameters, execution_options=options)

    async def _execute_statement(
        self, statement: Executable, parameters: Parameters | None, binding: Binding | None = None
    ) -> CursorResult[Any]:
        await self.flush_writes()
        return await self._send_statement(statement, parameters, binding)

    async def queue_write(self, write: Write, rows: Sequence[RowValues]) -> None:
        if self.is_read_only:
            raise RuntimeError(f"cannot {write.kind} {write.table.name} in a read-only transaction")
        if self._write_queue.conflicts_with(write):
            await self.flush_writes()
        self.written_table_names.add(write.table.name)
        self._write_queue.add_write(write, rows, self.now)

    async def flush_writes(self) -> None:
        if self._write_queue:
            await self._send_statement(*self._write_queue.take_writes(_SELECT_NOTHING))

    async def prepare_commit(self) -> None:
        """Send the queued writes, announce the changed topics, and write the rollups last."""
        if self.changed_topics:
            statement, parameters = self._write_queue.take_writes(_NOTIFY_CHANGES)
            topics = ",".join(sorted(self.changed_topics))
            await self._send_statement(statement, parameters | {"topics": topics})
        await self.flush_writes()
        for upsert, rows in self.rollup_changes.build_statements():
            await self._send_statement(upsert, rows)

    @asynccontextmanager
    async def open_savepoint(self) -> AsyncIterator[AsyncTransaction]:
        """For locks only. Rolling back undoes no queued write, topic or rollup change.

        It also makes psycopg discard the connection's prepared statements.
        """
        await self.flush_writes()
        async with self.connection.begin_nested() as savepoint:
            yield savepoint

    async def start_snapshot(self) -> None:
        """If read-only, make the later statements see the same data, so their figures agree."""
        if self.is_read_only:
            await self.connection.exec_driver_sql("BEGIN ISOLATION LEVEL REPEATABLE READ")

    async def execute(self, statement: Executable, parameters: Parameters | None = None) -> None:
        await self._execute_statement(statement, parameters)

    async def fetch_rows(
        self,
        statement: Executable,
        parameters: Parameters | None = None,
        *,
        binding: Binding | None = None,
    ) -> Sequence[Row[Any]]:
        return (await self._execute_statement(statement, parameters, binding)).all()

    async def fetch_many_rows(self, statement: Executable) -> list[StoredRow]:
        """Fetch through a server-side cursor, so that other requests run between the batches.

        The rows are named tuples, whose attributes are 25 times faster to read than a Row's. A
        cursor needs a transaction that is not read-only, and no `flush_writes` in progress.
        """
        await self.flush_writes()
        rows: list[StoredRow] = []
        async with self.connection.stream(statement) as result:
            row_type = define_row_type(tuple(result.keys()))
            async for batch in result.partitions(_FETCH_BATCH_SIZE):
                rows += map(row_type._make, batch)
        return rows

    async def fetch_optional_row(
        self, statement: Executable, parameters: Parameters | None = None
    ) -> Row[Any] | None:
        return (await self._execute_statement(statement, parameters)).first()

    async def fetch_row(
        self, statement: Executable, parameters: Parameters | None = None
    ) -> Row[Any]:
        """Return the first row, or raise NotFoundError."""
        row = await self.fetch_optional_row(statement, parameters)
        if row is None:
            raise NotFoundError
        return row


class Database:
    def __init__(self, settings: DatabaseSettings, clock: Clock) -> None:
        self._settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @cached_property
    def settings(self) -> Settings:
        """The full settings. Operator commands pass DatabaseSettings and must not read them."""
        if not isinstance(self._settings, Settings):
            raise TypeError("Database.settings requires Settings, not DatabaseSettings")
        return self._settings

    @asynccontextmanager
    async def begin(
        self, *, actor: Actor | None = None, now: datetime | None = None, read_only: bool = False
    ) -> AsyncIterator[Transaction]:
        """Commit on success. `read_only` uses autocommit, which saves BEGIN and COMMIT."""
        async with (self._autocommit_engine if read_only else self.engine).begin() as connection:
            transaction = Transaction(self, connection, now or self.clock(), actor, read_only)
            yield transaction
            await transaction.prepare_commit()


async def _get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


# For routes that open their own short transactions, so that no connection is held while they wait.
AppDatabase = Annotated[Database, Depends(_get_database)]


async def _open_request_transaction(request: Request) -> AsyncIterator[Transaction]:
    database: Database = request.app.state.database
    async with database.begin(read_only=request.method == "GET") as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit is never a 200.
RequestTransaction = Annotated[Transaction, Depends(_open_request_transaction, scope="function")]
