"""Runs the installed `spokeline` command in a child process."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import httpx2

from spokeline.config import Settings
from tests.support.servers import TIMEOUT_SECONDS, wait_until

COMMAND_PATH = Path(sys.executable).with_name("spokeline")


def _build_environment(variables):
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | variables


def build_serve_variables(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "BUSINESS_TIME_ZONE": "UTC",
        "BUSINESS_CURRENCY": "USD",
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM": settings.mail_from,
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def run_command(*arguments, stdin="", **variables):
    return subprocess.run(
        [COMMAND_PATH, *arguments],
        env=_build_environment(variables),
        input=stdin,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@asynccontextmanager
async def run_serve_command(variables, log_file, worker_count=1):
    """Yield the process and a client for it, once it is healthy. Terminate it on exit."""
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *(COMMAND_PATH, "serve", f"--port={port}", f"--workers={worker_count}"),
        env=_build_environment(variables),
        stdout=log_file,
        stderr=log_file,
    )
    client = httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
    )

    async def is_healthy():
        assert process.returncode is None, "serve exited during startup"
        try:
            return (await client.get("/health")).is_success
        except httpx2.ConnectError:
            return False

    try:
        async with client:
            await wait_until(is_healthy)
            yield process, client
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()
