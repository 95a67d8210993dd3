"""The checks that run after the workload."""

import asyncio
import time
from collections import Counter
from uuid import uuid4

import aiohttp
import psycopg

from faults.client import RetryingClient
from faults.ledger import Ledger
from faults.network import Network
from faults.report import Report, format_counts
from spokeline.idempotency.service import KEY_LIFETIME
from tests.support.processes import run_command

BURST_SIZE = 500
_BURST_READ_PATHS = ["/dashboard", "/orders", "/invoices", "/inventory"]


async def check_burst(
    client: RetryingClient, ledger: Ledger, network: Network, report: Report
) -> None:
    """Send BURST_SIZE requests at once, without retries. Every fifth one is a write."""

    async def send_request(index: int) -> str:
        marker = uuid4().hex
        try:
            if index % 5:
                response = await client.send_once("GET", _BURST_READ_PATHS[index % 5 - 1])
            else:
                body = network.customers[0] | {"name": marker}
                response = await client.send_once("POST", "/customers", body)
                if response.status == 201:
                    ledger.record_write("new customer", marker)
        except (aiohttp.ClientError, TimeoutError) as error:
            ledger.unanswered_identifiers.add(marker)
            return type(error).__name__
        return str(response.status)

    start_time = time.perf_counter()
    outcomes = Counter(await asyncio.gather(*map(send_request, range(BURST_SIZE))))
    report.print_check(
        f"Burst of {BURST_SIZE} concurrent requests",
        f"{format_counts(outcomes)}; the last after {time.perf_counter() - start_time:.1f} s",
        passed=set(outcomes) <= {"200", "201"},
    )


def _count_replays(connection: psycopg.Connection, client: RetryingClient) -> int:
    """Count the writes that an attempt before the acknowledged one had already committed."""
    records = connection.execute(
        "SELECT key, expires_at FROM idempotency_records WHERE key = ANY(%s)",
        [list(client.last_attempt_times)],
    )
    return sum(
        expires_at - KEY_LIFETIME < client.last_attempt_times[key] for key, expires_at in records
    )


def check_stored_data(
    database_url: str, client: RetryingClient, ledger: Ledger, report: Report
) -> None:
    with psycopg.connect(database_url) as connection:
        replay_count = _count_replays(connection, client)
        missing_count, extra_count = ledger.count_mismatches(connection)
        rows = connection.execute("SELECT number FROM invoices WHERE number IS NOT NULL")
        numbers = sorted(int(number.removeprefix("INV-")) for (number,) in rows)
    report.print_figure(
        "Writes that committed, lost their response and replayed", f"{replay_count}"
    )
    report.print_check(
        "Acknowledged writes in the database",
        f"{ledger.write_count:,} compared; {missing_count} missing, "
        f"{extra_count} duplicate or unacknowledged",
        passed=missing_count == extra_count == 0,
    )
    report.print_check(
        "Invoice numbers",
        f"{len(numbers):,} invoices, numbered {numbers[0]} to {numbers[-1]:,}",
        passed=numbers == list(range(1, len(numbers) + 1)),
    )
    result = run_command("verify-data", DATABASE_URL=database_url)
    output = (result.stdout + result.stderr).strip()
    report.print_check("verify-data", output, passed=result.returncode == 0)
