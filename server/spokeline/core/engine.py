"""The connection pool, and the two ways in which a statement reuses its plan."""

from collections.abc import Mapping
from typing import Any, Literal

from psycopg import AsyncClientCursor
from sqlalchemy import URL, event, make_url
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

# The values of the execution option `binding`:
# - "prepared" shares one plan among all values. It suits a lookup or a write by key.
# - "inline" has psycopg quote the values into the SQL, and prepare that SQL once it recurs. No
#   shared plan suits every filter, search pattern and date range, but apps repeat the same reads.
# - "unprepared" plans each execution for its values, and keeps them out of the SQL.
Binding = Literal["prepared", "inline", "unprepared"]

_SESSION_OPTIONS = (
    "-c timezone=UTC -c lock_timeout=8s -c idle_in_transaction_session_timeout=60s -c jit=off"
)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _execute_with_binding(
    cursor: Any, statement: str, parameters: Mapping[str, Any], context: DefaultExecutionContext
) -> bool:
    """Return True after executing a statement that has a `binding`, for SQLAlchemy to skip it."""
    binding: Binding | None = context.execution_options.get("binding")
    if binding == "inline":
        driver_connection: Any = context.root_connection.connection.driver_connection
        cursor.execute(AsyncClientCursor(driver_connection).mogrify(statement, parameters))
    elif binding:
        cursor.execute(statement, parameters, prepare=binding == "prepared")
    return binding is not None


def create_database_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=16,
        max_overflow=4,
        # The connection that was used last has the most prepared statements and warm caches.
        pool_use_lifo=True,
        # Below the default of 500, because compiled statements add to the memory of every worker.
        query_cache_size=100,
        hide_parameters=True,
        connect_args={"options": _SESSION_OPTIONS, "connect_timeout": 3},
    )
    event.listen(engine.sync_engine, "do_execute", _execute_with_binding)
    return engine
