"""Runs the workload under faults, prints the figures, and exits with 1 if a check fails."""

import asyncio
import json
import secrets
import signal
import sys
import tempfile
import time
from pathlib import Path

import aiohttp
import psutil

from faults.checks import check_burst, check_stored_data
from faults.client import RetryingClient
from faults.cluster import Cluster, run_cluster
from faults.injection import WORKER_COUNT, FaultInjector
from faults.ledger import Ledger
from faults.network import create_network
from faults.report import Report, format_counts
from faults.workload import Workload
from tests.support.processes import run_command, run_serve_command

WRITE_COUNT = 10_000
CLIENT_COUNT = 50
REQUEST_TIMEOUT_SECONDS = 40
RUN_TIMEOUT_SECONDS = 900
ADMIN_EMAIL = "admin@example.com"


def prepare_database(database_url: str, password: str) -> None:
    create_admin = ["create-admin", f"--email={ADMIN_EMAIL}", "--name=Admin", "--password-stdin"]
    for arguments in (["migrate"], create_admin):
        run_command(*arguments, stdin=password, DATABASE_URL=database_url).check_returncode()


async def run_workload(
    server: psutil.Process, cluster: Cluster, client: RetryingClient, report: Report
) -> None:
    ledger = Ledger()
    network = await create_network(client, ledger)
    injector = FaultInjector(server, cluster, client, ledger, report)
    start_time = time.perf_counter()
    stop_event = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        for seed in range(CLIENT_COUNT):
            tasks.create_task(Workload(client, ledger, network, seed).run_until(stop_event))
        await injector.run_schedule(WRITE_COUNT)
        stop_event.set()
    report.print_figure(
        "Acknowledged writes",
        f"{ledger.write_count:,} from {CLIENT_COUNT} clients in "
        f"{time.perf_counter() - start_time:.0f} s",
    )
    report.print_figure("By kind", format_counts(ledger.count_writes_by_kind()))
    report.print_figure("Refused by a business rule", format_counts(ledger.refusal_counts))
    report.print_figure("Retries", format_counts(client.retry_counts))
    await check_burst(client, ledger, network, report)
    await asyncio.to_thread(check_stored_data, cluster.database_url, client, ledger, report)


def check_logs(cluster: Cluster, log_path: Path, report: Report) -> None:
    deadlock_count = cluster.count_deadlocks()
    report.print_check("Deadlocks", str(deadlock_count), passed=deadlock_count == 0)
    lines = log_path.read_text().splitlines()
    error_count = sum(
        json.loads(line).get("status") == 500 for line in lines if '"event": "request"' in line
    )
    report.print_check("Responses with status 500", str(error_count), passed=error_count == 0)


async def run_faults(log_path: Path, report: Report) -> None:
    async with run_cluster() as cluster, asyncio.timeout(RUN_TIMEOUT_SECONDS):
        password = secrets.token_urlsafe()
        await asyncio.to_thread(prepare_database, cluster.database_url, password)
        variables = {
            "DATABASE_URL": cluster.database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "BUSINESS_TIME_ZONE": "UTC",
            "BUSINESS_CURRENCY": "USD",
            # Required by `serve`. The workload requests no mail.
            "SMTP_HOST": "127.0.0.1",
            "MAIL_FROM": "spokeline@example.com",
        }
        with log_path.open("a") as log_file:
            async with (
                run_serve_command(variables, log_file, WORKER_COUNT) as (process, health_client),
                aiohttp.ClientSession(
                    str(health_client.base_url),
                    connector=aiohttp.TCPConnector(limit=0),
                    timeout=aiohttp.ClientTimeout(total=REQUEST_TIMEOUT_SECONDS),
                ) as session,
                asyncio.TaskGroup() as tasks,
            ):
                client = RetryingClient(session)
                await client.sign_in(ADMIN_EMAIL, password)
                refresh_task = tasks.create_task(client.refresh_tokens_periodically())
                await run_workload(psutil.Process(process.pid), cluster, client, report)
                refresh_task.cancel()
        check_logs(cluster, log_path, report)


def main() -> int:
    # As with Ctrl-C, the server and the cluster are stopped on the way out.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    report = Report()
    with tempfile.NamedTemporaryFile(
        prefix="spokeline-faults-", suffix=".log", delete=False
    ) as log:
        log_path = Path(log.name)
    report.print_figure("Server log, kept if the run fails", str(log_path))
    asyncio.run(run_faults(log_path, report))
    if report.failure_count:
        return 1
    log_path.unlink()
    return 0


if __name__ == "__main__":
    sys.exit(main())
