import pytest
from sqlalchemy import func, select
from structlog.testing import capture_logs

from spokeline import jobs
from spokeline.models.accounts import AuthSession
from spokeline.models.auth import AuthThrottle, PasswordReset
from spokeline.models.idempotency import IdempotencyRecord
from tests.support.auth import ADMIN_EMAIL, post_forgot, request_code, sign_in
from tests.support.factories import build_dealer_body
from tests.support.servers import interrupt_database, wait_until


async def count_rows_after_cleanup(database, model):
    await jobs.delete_expired_rows(database)
    async with database.begin() as transaction:
        return await transaction.connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "lifetime_minutes"),
    [(PasswordReset, 15), (AuthSession, 20), (AuthThrottle, 60), (IdempotencyRecord, 24 * 60)],
)
async def test_cleanup_deletes_rows_only_once_expired(
    app, client, database, clock, monkeypatch, model, lifetime_minutes
):
    monkeypatch.setattr(jobs, "DELETE_BATCH_SIZE", 1)
    await sign_in(client)
    await request_code(app, client)
    await client.post("/dealers", json=build_dealer_body(), headers={"Idempotency-Key": "key"})

    clock.advance_time(minutes=lifetime_minutes - 1)
    assert await count_rows_after_cleanup(database, model) > 0
    clock.advance_time(minutes=1)
    assert await count_rows_after_cleanup(database, model) == 0


async def test_cleanup_keeps_an_undelivered_mail_for_24_hours(client, database, clock):
    await post_forgot(client)

    clock.advance_time(hours=23)
    assert await count_rows_after_cleanup(database, PasswordReset) == 1
    clock.advance_time(hours=1)
    assert await count_rows_after_cleanup(database, PasswordReset) == 0


async def test_scheduler_sends_a_queued_mail_after_a_database_outage(app, client, database):
    mailer = app.state.mailer

    async def has_skipped_job():
        return any(entry.get("job") == "send_reset_mails" for entry in log_entries)

    async def has_sent_mail():
        return bool(mailer.messages)

    with capture_logs() as log_entries:
        async with jobs.run_scheduler(database, mailer):
            async with interrupt_database(database):
                await wait_until(has_skipped_job)
            await post_forgot(client)
            await wait_until(has_sent_mail)

    assert [message["To"] for message in mailer.messages] == [ADMIN_EMAIL]
