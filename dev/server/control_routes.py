"""Routes for the end-to-end fixtures. They are mounted only on a temporary database."""

import secrets

from fastapi import APIRouter
from psycopg.errors import DeadlockDetected
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from mailer import PrintingMailer
from network import TEST_LOGIN, Login
from spokeline.auth.accounts import create_admin, set_admin_active
from spokeline.core.database import Database
from spokeline.models import metadata

_TRUNCATE_TABLES = text(f"TRUNCATE {', '.join(metadata.tables)} RESTART IDENTITY")
_RESTART_SEQUENCES = text("SELECT setval(seqrelid, seqstart, false) FROM pg_sequence")


def generate_login() -> Login:
    return {
        "name": TEST_LOGIN["name"],
        "email": f"admin-{secrets.token_hex(3)}@example.com",
        "password": secrets.token_urlsafe(16),
    }


async def _empty_database(database: Database) -> None:
    while True:
        try:
            async with database.begin() as transaction:
                await transaction.execute(_TRUNCATE_TABLES)
                await transaction.execute(_RESTART_SEQUENCES)
            return
        except OperationalError as error:
            # TRUNCATE can deadlock with a job, or with a request left by the previous test.
            if not isinstance(error.orig, DeadlockDetected):
                raise


def create_control_router(database: Database, mailer: PrintingMailer) -> APIRouter:
    router = APIRouter(prefix="/test-control")

    @router.post("/reset", status_code=204)
    async def reset_state() -> None:
        await _empty_database(database)
        mailer.mails.clear()

    @router.post("/admins", status_code=201)
    async def create_generated_admin() -> Login:
        login = generate_login()
        async with database.begin() as transaction:
            await create_admin(transaction, **login)
        return login

    @router.post("/admins/{email}/deactivate", status_code=204)
    async def deactivate_admin(email: str) -> None:
        async with database.begin() as transaction:
            await set_admin_active(transaction, email, active=False)

    @router.get("/database-url")
    async def get_database_url() -> str:
        return database.settings.database_url

    @router.get("/mails")
    async def list_mails() -> list[dict[str, str]]:
        return mailer.mails

    return router
