"""The server's dev entry: prepares a database on the server at DATABASE_URL and serves the API."""

import argparse
import asyncio
import logging
import os
import secrets
import signal
import socket
import sys
import threading

import psycopg
import uvicorn
from starlette.middleware.cors import CORSMiddleware

from control_routes import create_control_router, generate_login
from databases import DEV_DATABASE_NAME, PostgresServer
from mailer import PrintingMailer
from network import TEST_LOGIN, populate_database
from spokeline.config import Settings
from spokeline.core.clock import read_system_clock
from spokeline.core.logs import configure_logging
from spokeline.main import create_app
from spokeline.migrations.upgrade import upgrade_schema

_PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument("--empty", action="store_true", help="do not seed a new database")
    parser.add_argument("--reset", action="store_true", help=f"recreate {DEV_DATABASE_NAME}")
    parser.add_argument("--test", action="store_true", help="use a temporary database")
    parser.add_argument("--watch-stdin", action="store_true", help="exit when stdin closes")
    return parser.parse_args()


def build_settings(database_url: str, *, time_zone: str = "UTC", currency: str = "USD") -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        business_time_zone=time_zone,
        business_currency=currency,
        smtp_host="127.0.0.1",
        mail_from="spokeline@example.com",
    )


def serve_api(settings: Settings, arguments: argparse.Namespace) -> None:
    configure_logging(logging.WARNING)
    mailer = PrintingMailer()
    app = create_app(settings, mailer, read_system_clock)
    if arguments.test:
        app.include_router(create_control_router(app.state.database, mailer))
    # Wraps the app, because add_middleware would leave a 500 response without CORS headers.
    cors_app = CORSMiddleware(
        app,
        allow_origin_regex=_PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    config = uvicorn.Config(cors_app, log_level="warning", timeout_graceful_shutdown=2)
    with socket.create_server((arguments.host, arguments.port)) as listener:
        # scripts/lib/apiProcess.js waits for this line.
        print(f"API: http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        uvicorn.Server(config).run(sockets=[listener])


def run_test_server(postgres: PostgresServer, arguments: argparse.Namespace) -> None:
    with postgres.create_temporary_database() as database_url:
        settings = build_settings(database_url)
        upgrade_schema(database_url)
        if not arguments.empty:
            asyncio.run(populate_database(settings, generate_login(), empty=False))
        serve_api(settings, arguments)


def run_dev_server(postgres: PostgresServer, arguments: argparse.Namespace) -> None:
    settings = build_settings(
        postgres.get_database_url(DEV_DATABASE_NAME),
        time_zone=os.environ.get("BUSINESS_TIME_ZONE") or "UTC",
        currency=os.environ.get("BUSINESS_CURRENCY") or "USD",
    )
    if arguments.reset:
        postgres.drop_database(DEV_DATABASE_NAME)
    if postgres.has_database(DEV_DATABASE_NAME):
        upgrade_schema(settings.database_url)
    else:
        postgres.create_database(DEV_DATABASE_NAME)
        try:
            upgrade_schema(settings.database_url)
            asyncio.run(populate_database(settings, TEST_LOGIN, empty=arguments.empty))
        except BaseException:
            # The next start would treat a partly seeded database as complete.
            postgres.drop_database(DEV_DATABASE_NAME)
            raise
    serve_api(settings, arguments)


def terminate_on_stdin_close() -> None:
    while os.read(sys.stdin.fileno(), 1024):
        pass
    os.kill(os.getpid(), signal.SIGTERM)


def main() -> None:
    arguments = parse_arguments()
    # SystemExit unwinds the stack, which drops a temporary or partly seeded database.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())
    if arguments.watch_stdin:
        threading.Thread(target=terminate_on_stdin_close, daemon=True).start()

    database_url = os.environ.get("DATABASE_URL") or "postgresql:///postgres"
    if not database_url.startswith(("postgresql://", "postgres://")):
        sys.exit("DATABASE_URL must have the form postgresql://user:password@host:port/postgres.")
    run_server = run_test_server if arguments.test else run_dev_server
    try:
        run_server(PostgresServer(database_url), arguments)
    except (psycopg.OperationalError, psycopg.ProgrammingError) as error:
        sys.exit(
            f"Cannot use PostgreSQL ({str(error).splitlines()[0]}). Start it, or set DATABASE_URL "
            "in .env to a running server and a role that may create databases."
        )


if __name__ == "__main__":
    main()
