"""Runs writes on separate connections whose transactions overlap."""

import asyncio

import psycopg

_OVERLAP_TIMEOUT_SECONDS = 7
_POLL_INTERVAL_SECONDS = 0.005

_COUNT_BLOCKED_BACKENDS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0
"""


async def _wait_until_blocked_or_done(connection, tasks):
    while True:
        # pg_stat_activity is otherwise cached for the whole transaction.
        await connection.execute("SELECT pg_stat_clear_snapshot()")
        (blocked_count,) = await (await connection.execute(_COUNT_BLOCKED_BACKENDS)).fetchone()
        if blocked_count >= sum(not task.done() for task in tasks):
            return
        await asyncio.sleep(_POLL_INTERVAL_SECONDS)


async def run_concurrently(database, *coroutines, blocked_table="activity_events"):
    """Return the results of `coroutines`, such as `client.post(...)`, in argument order.

    Writes to `blocked_table` wait until every coroutine is blocked on a lock or done, so none
    commits before the others have started. Every business write inserts into the default table.
    The coroutines start in argument order, so the first one takes its row locks first.
    """
    tasks = []
    async with await psycopg.AsyncConnection.connect(database.settings.database_url) as connection:
        await connection.execute(f"LOCK TABLE {blocked_table} IN SHARE MODE")
        async with asyncio.timeout(_OVERLAP_TIMEOUT_SECONDS):
            for coroutine in coroutines:
                tasks.append(asyncio.create_task(coroutine))
                await _wait_until_blocked_or_done(connection, tasks)
    return await asyncio.gather(*tasks)
