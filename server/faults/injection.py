"""Kills workers and restarts PostgreSQL at even intervals of the workload's progress."""

import asyncio
import statistics
import time
from collections import Counter
from contextlib import AsyncExitStack, suppress
from dataclasses import dataclass

import psutil
from aiohttp import ClientWebSocketResponse

from faults.client import RetryingClient
from faults.cluster import Cluster, ShutdownMode
from faults.ledger import Ledger
from faults.report import Report, format_counts
from spokeline.events.listener import ALL_TOPICS

WORKER_COUNT = 2
# A number is the count of workers to kill. A string is the mode of a PostgreSQL restart.
SCHEDULE: list[int | ShutdownMode] = [1, 1, 2, "immediate", 1, 2, 1, 1, "fast", 2, 1, 1]

_MIN_WRITES_BETWEEN_FAULTS = 50
_PROBE_COUNT = 30
_PROBE_INTERVAL_SECONDS = 0.1
# Below the server's connection timeout, so a probe that passes has waited for no timeout.
_MAX_PROBE_SECONDS = 2
# The kernel picks the worker of each socket, so several are opened.
_SOCKET_COUNT = 8
_RECOVERY_TIMEOUT_SECONDS = 30


async def _wait_for_live_updates(socket: ClientWebSocketResponse) -> None:
    """Wait for the reload message of a reconnected listener, then for a later commit's message."""
    while set((await socket.receive_json())["topics"]) != ALL_TOPICS:
        pass
    await socket.receive_json()


@dataclass
class FaultInjector:
    server: psutil.Process
    cluster: Cluster
    client: RetryingClient
    ledger: Ledger
    report: Report

    async def run_schedule(self, write_count: int) -> None:
        """Return once every fault is injected and `write_count` writes are acknowledged."""
        killed_count = 0
        for index, fault in enumerate(SCHEDULE, start=1):
            await self._wait_for_progress(write_count * index // (len(SCHEDULE) + 1))
            if isinstance(fault, int):
                for worker in self._list_workers()[:fault]:
                    worker.kill()
                    killed_count += 1
            else:
                await self._restart_database(fault)
        await self._wait_for_progress(write_count)
        kill_count = sum(isinstance(fault, int) for fault in SCHEDULE)
        self.report.print_figure("Worker kills", f"{kill_count} ({killed_count} processes)")

    def _list_workers(self) -> list[psutil.Process]:
        """Return the server's own workers, oldest first, without its resource tracker."""
        workers = []
        for child in self.server.children():
            with suppress(psutil.NoSuchProcess):
                if "--multiprocessing-fork" in child.cmdline():
                    workers.append(child)
        return sorted(workers, key=psutil.Process.create_time)

    async def _wait_for_progress(self, write_count: int) -> None:
        # The second term separates two faults, even if the workload is ahead of the schedule.
        write_count = max(write_count, self.ledger.write_count + _MIN_WRITES_BETWEEN_FAULTS)
        while (  # noqa: ASYNC110
            self.ledger.write_count < write_count or len(self._list_workers()) < WORKER_COUNT
        ):
            await asyncio.sleep(0.05)

    async def _open_socket(self, stack: AsyncExitStack) -> ClientWebSocketResponse:
        socket = await stack.enter_async_context(self.client.session.ws_connect("/events"))
        await socket.send_json({"accessToken": self.client.tokens["accessToken"]})
        await socket.receive_json()
        return socket

    async def _probe_outage(self, mode: ShutdownMode) -> None:
        statuses: Counter[str] = Counter()
        durations = []
        for _ in range(_PROBE_COUNT):
            start_time = time.perf_counter()
            response = await self.client.send_once("GET", "/dashboard")
            durations.append(time.perf_counter() - start_time)
            statuses[str(response.status)] += 1
            await asyncio.sleep(_PROBE_INTERVAL_SECONDS)
        self.report.print_check(
            f"Requests while PostgreSQL is down ({mode} shutdown)",
            f"{format_counts(statuses)}; median {statistics.median(durations) * 1000:.0f} ms, "
            f"slowest {max(durations) * 1000:.0f} ms",
            passed=set(statuses) == {"503"} and max(durations) < _MAX_PROBE_SECONDS,
        )

    async def _restart_database(self, mode: ShutdownMode) -> None:
        async with AsyncExitStack() as stack, asyncio.TaskGroup() as tasks:
            sockets = await asyncio.gather(
                *(self._open_socket(stack) for _ in range(_SOCKET_COUNT))
            )
            # They read during the outage too, because an unread socket answers no ping.
            readers = [tasks.create_task(_wait_for_live_updates(socket)) for socket in sockets]
            await self.cluster.stop(mode)
            await self._probe_outage(mode)
            await self.cluster.start()
            start_time = time.perf_counter()
            async with asyncio.timeout(_RECOVERY_TIMEOUT_SECONDS):
                await self.client.fetch_json("GET", "/health")
                api_seconds = time.perf_counter() - start_time
                await asyncio.gather(*readers)
            self.report.print_check(
                "Recovery after PostgreSQL starts",
                f"API in {api_seconds:.1f} s, live updates on {len(sockets)} open sockets in "
                f"{time.perf_counter() - start_time:.1f} s",
                passed=not any(socket.closed for socket in sockets),
            )
