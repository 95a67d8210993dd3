import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import Depends, FastAPI

from spokeline.auth.access import require_admin
from spokeline.auth.throttling import MAX_CONCURRENT_ATTEMPTS
from spokeline.config import Settings
from spokeline.core.clock import Clock
from spokeline.core.database import Database
from spokeline.core.mail import Mailer
from spokeline.core.problems import Problem, register_problem_handlers
from spokeline.models import metadata
from spokeline.routes import ADMIN_ROUTERS, PUBLIC_ROUTERS, SELF_AUTHENTICATING_ROUTERS

_PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    "default": {"model": Problem, "description": "An error, as application/problem+json."}
}


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    database: Database = app.state.database
    yield
    await database.engine.dispose()


def build_api() -> FastAPI:
    """Return the routes and handlers without settings, which is all that OpenAPI needs."""
    app = FastAPI(
        title="Spokeline",
        version=version("spokeline"),
        lifespan=_run_lifespan,
        openapi_url=None,
        responses=_PROBLEM_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    register_problem_handlers(app, metadata)
    for router in PUBLIC_ROUTERS + SELF_AUTHENTICATING_ROUTERS:
        app.include_router(router)
    for router in ADMIN_ROUTERS:
        app.include_router(router, dependencies=[Depends(require_admin)])
    return app


def create_app(settings: Settings, mailer: Mailer, clock: Clock) -> FastAPI:
    app = build_api()
    app.state.database = Database(settings, clock)
    app.state.mailer = mailer
    app.state.attempt_semaphore = asyncio.Semaphore(MAX_CONCURRENT_ATTEMPTS)
    return app
