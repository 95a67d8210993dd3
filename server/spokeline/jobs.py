"""Scheduled jobs. Every worker runs them; they claim their rows with FOR UPDATE SKIP LOCKED."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import ColumnElement, delete, select, tuple_

from spokeline.auth.reset_mail import REQUEST_LIFETIME, send_reset_mails
from spokeline.auth.sessions import MAX_SESSION_LIFETIME, SESSION_IDLE_TIMEOUT
from spokeline.auth.throttling import COUNTER_LIFETIME
from spokeline.core.database import DATABASE_UNAVAILABLE_ERRORS, Database
from spokeline.core.mail import Mailer
from spokeline.models.accounts import AuthSession
from spokeline.models.auth import AuthThrottle, PasswordReset
from spokeline.models.base import Base
from spokeline.models.idempotency import IdempotencyRecord
from spokeline.notifications.jobs import send_due_notifications

logger = structlog.get_logger()

DELETE_BATCH_SIZE = 5000
SHUTDOWN_TIMEOUT_SECONDS = 10

Job = Callable[[], Awaitable[object]]


def _build_expiry_conditions(now: datetime) -> dict[type[Base], ColumnElement[bool]]:
    is_delivered = PasswordReset.next_delivery_at.is_(None)
    return {
        AuthSession: (AuthSession.refreshed_at <= now - SESSION_IDLE_TIMEOUT)
        | (AuthSession.created_at <= now - MAX_SESSION_LIFETIME),
        PasswordReset: (is_delivered & (PasswordReset.code_expires_at <= now))
        | (PasswordReset.requested_at <= now - REQUEST_LIFETIME),
        AuthThrottle: AuthThrottle.attempted_at <= now - COUNTER_LIFETIME,
        IdempotencyRecord: IdempotencyRecord.expires_at <= now,
    }


async def delete_expired_rows(database: Database) -> None:
    for model, is_expired in _build_expiry_conditions(database.clock()).items():
        key = tuple_(*model.__table__.primary_key)
        batch = select(*key.clauses).where(is_expired).limit(DELETE_BATCH_SIZE)
        statement = delete(model).where(key.in_(batch.with_for_update(skip_locked=True)))
        row_count = DELETE_BATCH_SIZE
        while row_count == DELETE_BATCH_SIZE:
            async with database.begin() as transaction:
                row_count = (await transaction.connection.execute(statement)).rowcount


async def _run_job(name: str, job: Job, lock: asyncio.Lock) -> None:
    try:
        async with lock:
            await job()
    except DATABASE_UNAVAILABLE_ERRORS:
        logger.warning("job_skipped", job=name, reason="database_unavailable")


@asynccontextmanager
async def run_scheduler(database: Database, mailer: Mailer) -> AsyncIterator[None]:
    """Run each job at once and then at its interval. On exit, let running jobs finish."""
    jobs: list[tuple[str, int, Job]] = [
        ("send_reset_mails", 1, lambda: send_reset_mails(database, mailer)),
        ("send_due_notifications", 2, lambda: send_due_notifications(database)),
        ("delete_expired_rows", 300, lambda: delete_expired_rows(database)),
    ]
    scheduler = AsyncIOScheduler(timezone=UTC)
    locks = [asyncio.Lock() for _ in jobs]
    for (name, interval_seconds, job), lock in zip(jobs, locks, strict=True):
        scheduler.add_job(
            _run_job,
            "interval",
            args=(name, job, lock),
            name=name,
            seconds=interval_seconds,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels running jobs, which would delay a mail until its lease expires.
        scheduler.pause()
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                for lock in locks:
                    await lock.acquire()
        scheduler.shutdown()
