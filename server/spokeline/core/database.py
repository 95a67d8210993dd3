"""The engine, and the transaction that carries a request's connection, time and actor."""

import asyncio
import sys
from collections import namedtuple
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cache, cached_property
from typing import Annotated, Any, Protocol, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    URL,
    CursorResult,
    Executable,
    Row,
    bindparam,
    event,
    exc,
    func,
    make_url,
    select,
)
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from spokeline.config import DatabaseSettings, Settings
from spokeline.core.clock import Clock
from spokeline.core.errors import NotFoundError
from spokeline.core.rollups import RollupChanges
from spokeline.core.write_queue import RowValues, Write, WriteQueue

CHANGE_CHANNEL = "spokeline_changes"
FETCH_BATCH_SIZE = 1000

# A failed or lost connection, a lock timeout, or an exhausted pool.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

_SESSION_OPTIONS = (
    "-c timezone=UTC -c lock_timeout=8s -c idle_in_transaction_session_timeout=60s -c jit=off"
)
_NOTIFY_CHANGES = select(func.pg_notify(CHANGE_CHANNEL, bindparam("topics")))
_SELECT_NOTHING = select()

Parameters = Mapping[str, Any]
SchemaT = TypeVar("SchemaT", bound=BaseModel)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _execute_prepared(
    cursor: Any, statement: str, parameters: Parameters, context: DefaultExecutionContext
) -> bool:
    """Return True after executing a statement with the `prepare` option, for SQLAlchemy to skip."""
    if not context.execution_options.get("prepare"):
        return False
    cursor.execute(statement, parameters, prepare=True)
    return True


def create_database_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=16,
        max_overflow=4,
        hide_parameters=True,
        connect_args={
            "options": _SESSION_OPTIONS,
            "connect_timeout": 3,
            # psycopg prepares only on request. None would ignore the request too.
            "prepare_threshold": sys.maxsize,
        },
    )
    event.listen(engine.sync_engine, "do_execute", _execute_prepared)
    return engine


class StoredRow(Protocol):
    """A Row, or a named tuple from `fetch_many_rows`."""

    def __getattr__(self, label: str) -> Any: ...
    def __iter__(self) -> Iterator[Any]: ...


@cache
def _define_row_type(labels: tuple[str, ...]) -> Any:
    return namedtuple("NamedRow", labels)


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
    is_autocommit: bool = False
    changed_topics: set[str] = field(default_factory=set)
    rollup_changes: RollupChanges = field(default_factory=RollupChanges)
    # By column, so that `resolve_labels` scans a table once for all of an import's batches.
    label_spellings: dict[str, dict[str, str]] = field(default_factory=dict)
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

    async def _send_statement(
        self, statement: Executable, parameters: Parameters | None
    ) -> CursorResult[Any]:
        """Prepare only a statement that takes `parameters`: a fixed lookup or write by key.

        One that is built around its values is planned for them each time, because no generic plan
        suits every search pattern, filter and date range.
        """
        options = {"prepare": parameters is not None}
        async with self._statement_lock:
            return await self.connection.execute(statement, parameters, execution_options=options)

    async def _execute_statement(
        self, statement: Executable, parameters: Parameters | None
    ) -> CursorResult[Any]:
        await self.flush_writes()
        return await self._send_statement(statement, parameters)

    async def queue_write(self, write: Write, rows: Sequence[RowValues]) -> None:
        if self._write_queue.conflicts_with(write):
            await self.flush_writes()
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

    async def start_snapshot(self) -> None:
        """In a read request, make later statements see the same data, so their figures agree."""
        if self.is_autocommit:
            await self.connection.exec_driver_sql("BEGIN ISOLATION LEVEL REPEATABLE READ")
            self.is_autocommit = False

    async def execute(self, statement: Executable, parameters: Parameters | None = None) -> None:
        await self._execute_statement(statement, parameters)

    async def fetch_rows(
        self, statement: Executable, parameters: Parameters | None = None
    ) -> Sequence[Row[Any]]:
        return (await self._execute_statement(statement, parameters)).all()

    async def fetch_many_rows(self, statement: Executable) -> list[StoredRow]:
        """Fetch through a server-side cursor, so that other requests run between the batches.

        The rows are named tuples, whose attributes are 25 times faster to read than a Row's.
        """
        await self.flush_writes()
        rows: list[StoredRow] = []
        async with self.connection.stream(statement) as result:
            row_type = _define_row_type(tuple(result.keys()))
            async for batch in result.partitions(FETCH_BATCH_SIZE):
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


@cache
def _get_list_adapter(schema: type[SchemaT]) -> TypeAdapter[list[SchemaT]]:
    return TypeAdapter(list[schema])  # type: ignore[valid-type]


def convert_rows(schema: type[SchemaT], rows: Sequence[Row[Any]]) -> list[SchemaT]:
    """Build one `schema` instance from each row, matching column labels to field names."""
    labels = rows[0]._fields if rows else ()
    items = [dict(zip(labels, row, strict=True)) for row in rows]
    return _get_list_adapter(schema).validate_python(items, by_alias=False, by_name=True)


def convert_row(schema: type[SchemaT], row: Row[Any], **extra_fields: Any) -> SchemaT:
    return schema.model_validate(row._asdict() | extra_fields)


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
        self, *, actor: Actor | None = None, now: datetime | None = None, autocommit: bool = False
    ) -> AsyncIterator[Transaction]:
        """Commit on success. `autocommit` saves a read the round trips of BEGIN and COMMIT."""
        async with (self._autocommit_engine if autocommit else self.engine).begin() as connection:
            transaction = Transaction(self, connection, now or self.clock(), actor, autocommit)
            yield transaction
            await transaction.prepare_commit()


async def _get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


# For routes that open their own short transactions, so that no connection is held while they wait.
AppDatabase = Annotated[Database, Depends(_get_database)]


async def _open_request_transaction(request: Request) -> AsyncIterator[Transaction]:
    database: Database = request.app.state.database
    async with database.begin(autocommit=request.method == "GET") as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit is never a 200.
RequestTransaction = Annotated[Transaction, Depends(_open_request_transaction, scope="function")]
