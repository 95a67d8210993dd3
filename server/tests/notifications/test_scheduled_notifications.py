import asyncio

import pytest

from spokeline.core.database import Database
from spokeline.notifications import service
from spokeline.notifications.jobs import send_due_notifications
from tests.support.factories import create_dealer, update_record
from tests.support.notifications import create_notification, get_notification, post_cancellation
from tests.support.races import run_concurrently
from tests.support.responses import list_items, list_values, read_json

SCHEDULED_AT = "2027-03-25T15:00:00Z"


@pytest.fixture
async def due_notification(client, clock, dealer):
    notification = await create_notification(client, scheduledAt=SCHEDULED_AT)
    clock.set_time(SCHEDULED_AT)
    return notification


async def count_deliveries(client):
    return len(await list_items(client, "/activity", kind="notified"))


async def test_notification_is_not_sent_before_its_time(client, clock, database, due_notification):
    clock.advance_time(seconds=-1)
    await send_due_notifications(database)
    assert (await get_notification(client, due_notification))["status"] == "scheduled"


async def test_recipients_are_resolved_at_send_time(client, database, due_notification):
    await create_dealer(client)
    await send_due_notifications(database)
    notification = await get_notification(client, due_notification)
    assert (notification["sentAt"], notification["recipientCount"]) == (SCHEDULED_AT, 2)


async def test_one_run_sends_every_due_notification_as_its_author(client, clock, database, dealer):
    for _ in range(2):
        await create_notification(client, scheduledAt=SCHEDULED_AT)
    clock.advance_time(days=3)
    await send_due_notifications(database)
    assert (
        await list_values(client, "/activity", "adminName", kind="notified") == ["Alex Rivera"] * 2
    )


async def test_notification_without_recipients_fails(client, database, dealer, due_notification):
    await update_record(client, "/dealers", dealer, status="suspended")
    await send_due_notifications(database)
    notification = await get_notification(client, due_notification)
    assert notification["status"] == "failed"
    assert notification["failureReason"] == "There are no active dealers to send this to."


async def test_worker_stopped_mid_send_delivers_once_after_a_restart(
    client, clock, settings, database, due_notification, monkeypatch
):
    async def cancel_worker(*_):
        raise asyncio.CancelledError

    with monkeypatch.context() as patch:
        patch.setattr(service, "record_activities", cancel_worker)
        with pytest.raises(asyncio.CancelledError):
            await send_due_notifications(database)
    for _ in range(2):
        restarted_database = Database(settings, clock)
        await send_due_notifications(restarted_database)
        await restarted_database.engine.dispose()
    assert await count_deliveries(client) == 1


async def test_concurrent_workers_deliver_once(client, database, due_notification):
    await run_concurrently(
        database, send_due_notifications(database), send_due_notifications(database)
    )
    assert await count_deliveries(client) == 1


async def test_cancel_during_a_send_is_refused(client, database, due_notification):
    _, response = await run_concurrently(
        database, send_due_notifications(database), post_cancellation(client, due_notification)
    )
    assert read_json(response, 422)["code"] == "notification_not_scheduled"
    assert await count_deliveries(client) == 1


async def test_send_during_or_after_a_cancel_delivers_nothing(client, database, due_notification):
    response, _ = await run_concurrently(
        database, post_cancellation(client, due_notification), send_due_notifications(database)
    )
    await send_due_notifications(database)
    assert read_json(response)["status"] == "cancelled"
    assert await count_deliveries(client) == 0
