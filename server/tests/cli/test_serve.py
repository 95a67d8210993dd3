import asyncio
import json

import httpx2
import pytest
from sqlalchemy import select, text

from spokeline.models.accounts import Admin
from tests.support.auth import (
    NEW_PASSWORD,
    build_bearer_header,
    extract_code,
    get_me,
    post_forgot,
    post_reset,
    sign_in,
)
from tests.support.databases import create_temporary_database
from tests.support.processes import (
    build_serve_variables,
    find_free_port,
    run_command,
    run_serve_command,
)
from tests.support.responses import read_json
from tests.support.servers import wait_until
from tests.support.smtp import run_smtp_server

SELECT_BLOCKED_LOCKS = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def variables(settings):
    return build_serve_variables(settings)


@pytest.fixture
def log_file(tmp_path):
    with (tmp_path / "server.log").open("w+") as file:
        yield file


def read_log(log_file):
    """Return the entries. A line that is not JSON raises JSONDecodeError."""
    log_file.seek(0)
    return [json.loads(line) for line in log_file]


def run_serve_until_exit(variables):
    return run_command("serve", f"--port={find_free_port()}", **variables)


def test_serve_names_all_missing_variables(settings):
    result = run_serve_until_exit({"DATABASE_URL": settings.database_url})

    assert result.stderr == (
        "Missing environment variables: "
        "SECRET_KEY, BUSINESS_TIME_ZONE, BUSINESS_CURRENCY, SMTP_HOST, MAIL_FROM.\n"
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too short"),
        ("BUSINESS_CURRENCY", "KWD"),
    ],
)
def test_serve_refuses_an_invalid_variable(variables, name, value):
    result = run_serve_until_exit(variables | {name: value})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith(f"Invalid {name}: ")


def test_serve_refuses_an_outdated_schema(variables):
    with create_temporary_database() as database_url:
        result = run_serve_until_exit(variables | {"DATABASE_URL": database_url})

    assert result.returncode == 1
    assert "Run `spokeline migrate`" in result.stderr


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize("worker_count", [1, 2])
async def test_sigterm_finishes_a_request_in_flight(variables, log_file, database, worker_count):
    async def is_request_blocked():
        return await transaction.fetch_rows(SELECT_BLOCKED_LOCKS)

    async def has_stopped_answering():
        try:
            await client.get("/health", timeout=1)
        except httpx2.TransportError:
            return True
        return False

    async with run_serve_command(variables, log_file, worker_count) as (process, client):
        headers = build_bearer_header((await sign_in(client))["accessToken"])
        async with database.begin() as transaction:
            await transaction.execute(select(Admin).with_for_update())
            request = asyncio.create_task(client.put("/me", json={"name": "Sam"}, headers=headers))
            await wait_until(is_request_blocked)
            process.terminate()
            await wait_until(has_stopped_answering)
        response = await request
        await process.wait()

    assert response.json()["name"] == "Sam"


@pytest.mark.usefixtures("client")
async def test_log_is_json_with_the_id_of_each_request(variables, log_file):
    async with run_serve_command(variables, log_file) as (_, client):
        request_id = (await get_me(client, await sign_in(client))).headers["X-Request-ID"]

    entries = {entry["request_id"]: entry for entry in read_log(log_file) if "request_id" in entry}
    assert (entries[request_id]["path"], entries[request_id]["status"]) == ("/me", 200)


@pytest.mark.usefixtures("client")
async def test_password_reset_by_smtp_logs_no_secret(variables, log_file):
    async def has_received_mail():
        return bool(smtp_server.messages)

    async with run_smtp_server() as smtp_server:
        variables |= {"SMTP_PORT": str(smtp_server.port), "SMTP_SECURITY": "none"}
        async with run_serve_command(variables, log_file) as (_, client):
            await post_forgot(client)
            await wait_until(has_received_mail)
            code = extract_code(smtp_server.messages[0])
            await post_reset(client, code)
            tokens = await sign_in(client, password=NEW_PASSWORD)
            read_json(await get_me(client, tokens))

    log_text = json.dumps(read_log(log_file))
    for secret in (code, NEW_PASSWORD, tokens["accessToken"], tokens["refreshToken"]):
        assert secret not in log_text


async def test_workers_that_start_slowly_are_not_replaced(variables, log_file, tmp_path):
    # Longer than uvicorn's default health check timeout of 5 seconds.
    (tmp_path / "sitecustomize.py").write_text(
        "import sys, time\nif '--multiprocessing-fork' in sys.orig_argv: time.sleep(7)\n"
    )
    variables["PYTHONPATH"] = str(tmp_path)

    async with run_serve_command(variables, log_file, worker_count=2) as (_, client):
        assert (await client.get("/health")).status_code == 200
