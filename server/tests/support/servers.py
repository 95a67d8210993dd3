"""Real servers on loopback, for behaviour that needs the lifespan or a socket."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager

import psycopg
import uvicorn
from sqlalchemy import make_url

from tests.support.databases import build_database_url

# Only bounds a failing test.
TIMEOUT_SECONDS = 60


async def wait_until(is_satisfied):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(0.05)


@asynccontextmanager
async def run_server(app):
    """Serve `app`, with its lifespan, on this event loop. Yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, proxy_headers=False))

    async def has_started():
        return server.started

    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            await wait_until(has_started)
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@contextmanager
def simulate_outage(database_url):
    """Terminate the connections to one test database, and refuse new ones until exit."""
    name = make_url(database_url).database
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@asynccontextmanager
async def interrupt_database(database):
    """Simulate an outage, then discard `database`'s terminated connections for later tests."""
    try:
        with simulate_outage(database.settings.database_url):
            yield
    finally:
        await database.engine.dispose()
