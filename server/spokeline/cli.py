"""The operator commands. Each failure is one line on stderr and exit status 1."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from functools import partial
from typing import Annotated, NoReturn, TypeVar

import structlog
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, IntegrityError

from spokeline.auth import accounts
from spokeline.auth.schemas import AdminCreate
from spokeline.config import DatabaseSettings, Settings
from spokeline.core.clock import read_system_clock
from spokeline.core.database import Database, Transaction
from spokeline.core.errors import NotFoundError
from spokeline.core.logs import configure_logging
from spokeline.core.validation_messages import describe_validation_error
from spokeline.migrations.revisions import get_database_revision, get_head_revision
from spokeline.verification.service import find_differences

GRACEFUL_SHUTDOWN_SECONDS = 30
# Longer than the idle timeout of common proxies, so that the proxy closes first.
KEEP_ALIVE_SECONDS = 130
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# uvicorn replaces a worker that is silent for this long, even one that is still importing. Its
# default of 5 seconds restarts workers forever on a busy host.
WORKER_HEALTHCHECK_SECONDS = 60

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
ResultT = TypeVar("ResultT")

cli = typer.Typer(
    help="Operate the Spokeline API server. Environment variables configure it.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

EmailOption = Annotated[str, typer.Option(help="The administrator's email address.")]


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        missing_names, lines = [], []
        for item in error.errors():
            name = str(item["loc"][0]).upper()
            if item["type"] == "missing":
                missing_names.append(name)
            elif item["type"] == "value_error":
                lines.append(f"Invalid {name}: {item['ctx']['error']}.")
            else:
                lines.append(f"Invalid {name}: {item['msg']}.")
        if missing_names:
            lines.append(f"Missing environment variables: {', '.join(missing_names)}.")
        _exit_with_error("\n".join(lines))


@contextmanager
def _report_database_errors() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        _exit_with_error(f"Cannot use the database at DATABASE_URL: {reason}")


def _check_schema(settings: DatabaseSettings) -> None:
    with _report_database_errors():
        revision = get_database_revision(settings.database_url)
    if revision != (head_revision := get_head_revision()):
        _exit_with_error(
            f"The database schema is at revision {revision or 'none'}, and this version of "
            f"Spokeline requires {head_revision}. Run `spokeline migrate`."
        )


def _run_transaction(
    settings: DatabaseSettings, operation: Callable[[Transaction], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        database = Database(settings, read_system_clock)
        try:
            async with database.begin() as transaction:
                return await operation(transaction)
        finally:
            await database.engine.dispose()

    with _report_database_errors():
        return asyncio.run(run_operation())


@cli.command("migrate")
def migrate_schema() -> None:
    """Bring the schema to the newest revision."""
    # Imported here, because every worker of `serve` imports this module.
    from alembic.util import CommandError

    from spokeline.migrations.upgrade import upgrade_schema

    database_url = _load_settings(DatabaseSettings).database_url
    with _report_database_errors():
        previous_revision = get_database_revision(database_url)
        try:
            upgrade_schema(database_url)
        except CommandError as error:
            _exit_with_error(f"A newer version of Spokeline has migrated this database. {error}")
    typer.echo(f"Schema revision: {get_head_revision()} (was {previous_revision or 'none'}).")


@cli.command("create-admin")
def create_admin(
    email: EmailOption,
    name: Annotated[str, typer.Option(help="The administrator's name.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from stdin.")
    ] = False,
) -> None:
    """Create an administrator. Prompts for the password without --password-stdin."""
    settings = _load_settings(DatabaseSettings)
    _check_schema(settings)
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        admin = AdminCreate(email=email, name=name, password=password)
    except ValidationError as error:
        item = error.errors()[0]
        _exit_with_error(f"Invalid {item['loc'][0]}: {describe_validation_error(item)}")

    async def insert_admin(transaction: Transaction) -> None:
        try:
            await accounts.create_admin(transaction, **vars(admin))
            await transaction.flush_writes()
        except IntegrityError:
            _exit_with_error(f"An account with the email {admin.email} already exists.")

    _run_transaction(settings, insert_admin)
    typer.echo(f"Created administrator {admin.email}.")


def _set_admin_active(email: str, *, active: bool) -> None:
    settings = _load_settings(DatabaseSettings)
    _check_schema(settings)
    try:
        _run_transaction(settings, partial(accounts.set_admin_active, email=email, active=active))
    except NotFoundError:
        _exit_with_error(f"No administrator has the email {email}.")


@cli.command("deactivate-admin")
def deactivate_admin(email: EmailOption) -> None:
    """Refuse an administrator's requests from now on."""
    _set_admin_active(email, active=False)
    typer.echo(f"Deactivated administrator {email}.")


@cli.command("reactivate-admin")
def reactivate_admin(email: EmailOption) -> None:
    """Let a deactivated administrator sign in again."""
    _set_admin_active(email, active=True)
    typer.echo(f"Reactivated administrator {email}.")


@cli.command("verify-data")
def verify_data() -> None:
    """Recompute stored figures from their source rows, and exit with 1 on a difference."""
    settings = _load_settings(DatabaseSettings)
    _check_schema(settings)
    differences = _run_transaction(
        settings, lambda transaction: find_differences(transaction.connection)
    )
    typer.echo("\n".join(differences) or "No differences.")
    raise typer.Exit(1 if differences else 0)


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to bind.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the API, with its scheduled jobs and live updates."""
    _check_schema(_load_settings(Settings))
    configure_logging()
    structlog.get_logger().info("server_starting", host=host, port=port, workers=workers)
    uvicorn.run(
        "spokeline.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # The app logs requests and reads forwarded headers itself.
        log_config=None,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
