import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import Depends, FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from spokeline.auth.access import require_admin
from spokeline.auth.throttling import MAX_CONCURRENT_ATTEMPTS
from spokeline.config import Settings
from spokeline.core.clock import Clock, read_system_clock
from spokeline.core.database import Database
from spokeline.core.logs import configure_logging
from spokeline.core.mail import Mailer, SmtpMailer
from spokeline.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from spokeline.core.problems import Problem, register_problem_handlers
from spokeline.events.listener import ChangeListener
from spokeline.jobs import run_scheduler
from spokeline.models import metadata
from spokeline.routes import ADMIN_ROUTERS, PUBLIC_ROUTERS, SELF_AUTHENTICATING_ROUTERS

_PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    "default": {"model": Problem, "description": "An error, as application/problem+json."}
}


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    database: Database = app.state.database
    listener: ChangeListener = app.state.change_listener
    async with listener.run_in_background(), run_scheduler(database, app.state.mailer):
        yield
    await database.engine.dispose()


class _Api(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        # add_middleware would put it inside the 500 handler, whose response would lack the headers.
        return RequestContextMiddleware(super().build_middleware_stack())


def build_api() -> FastAPI:
    """Return the routes and handlers without settings, which is all that OpenAPI needs."""
    app = _Api(
        title="Spokeline",
        version=version("spokeline"),
        lifespan=_run_lifespan,
        openapi_url=None,
        responses=_PROBLEM_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    register_problem_handlers(app, metadata)
    for router in ADMIN_ROUTERS:
        app.include_router(router, dependencies=[Depends(require_admin)])
    for router in PUBLIC_ROUTERS + SELF_AUTHENTICATING_ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, clock: Clock) -> FastAPI:
    # Above the objects of one import batch. At the default of 700, the collector rescans a large
    # import's rows dozens of times and blocks the event loop each time.
    gc.set_threshold(50_000)
    app = build_api()
    app.state.database = Database(settings, clock)
    app.state.mailer = mailer
    app.state.attempt_semaphore = asyncio.Semaphore(MAX_CONCURRENT_ATTEMPTS)
    app.state.change_listener = ChangeListener(settings.database_url)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    return app


def create_production_app() -> FastAPI:
    """The factory that each uvicorn worker calls."""
    configure_logging()
    settings = Settings()
    app = create_app(settings, SmtpMailer(settings), read_system_clock)
    # Modules and routes live as long as the worker, so full collections need not scan them.
    gc.freeze()
    return app
