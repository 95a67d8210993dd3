from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from demo.simulation import Simulation
from spokeline.core.database import Transaction
from spokeline.models.notifications import NotificationRecipient
from spokeline.notifications.schemas import NotificationCreate
from spokeline.notifications.service import cancel_notification, create_notification


async def _mark_as_read(
    simulation: Simulation, notification_id: UUID, read_fraction: float, transaction: Transaction
) -> None:
    """Set `read_at` as the dealer client does; the server has no service for it."""
    matches_notification = NotificationRecipient.notification_id == notification_id
    recipients = await transaction.fetch_rows(
        select(NotificationRecipient.dealer_id)
        .where(matches_notification)
        .order_by(NotificationRecipient.dealer_id)
    )
    for recipient in simulation.random.sample(recipients, round(len(recipients) * read_fraction)):
        read_at = simulation.get_time(simulation.current_day + 1, simulation.random.random())
        await transaction.execute(
            update(NotificationRecipient)
            .where(matches_notification, NotificationRecipient.dealer_id == recipient.dealer_id)
            .values(read_at=read_at)
        )


def _schedule_notification(
    simulation: Simulation,
    day: int,
    title: str,
    body: str,
    *,
    read_fraction: float = 0,
    cancellation_day: int | None = None,
    **fields: object,
) -> None:
    notification = NotificationCreate.model_validate(
        {"title": title, "body": body, "audience": "all"} | fields
    )

    async def publish_notification(transaction: Transaction) -> None:
        notification_id = await create_notification(transaction, notification)
        await _mark_as_read(simulation, notification_id, read_fraction, transaction)
        if cancellation_day is not None:
            action = partial(cancel_notification, notification_id=notification_id)
            simulation.schedule_action(cancellation_day, action)

    simulation.schedule_action(day, publish_notification)


def schedule_notifications(simulation: Simulation) -> None:
    schedule_notification = partial(_schedule_notification, simulation)
    schedule_notification(
        -96,
        "Warranty claims now need a frame number",
        "Please quote the frame number on every claim. Claims without one take a week longer.",
        read_fraction=1,
    )
    schedule_notification(
        -41,
        "Safety check: Fast Charger",
        "Check the plug of each Fast Charger before handover, and set aside any with a loose pin. "
        "We will collect and replace them free of charge.",
        read_fraction=0.9,
    )
    schedule_notification(
        -18,
        "Your account is on hold",
        "New orders are paused until your overdue invoice is settled. Call us to agree a plan.",
        read_fraction=1,
        audience="selected",
        dealer_ids=[simulation.dealers["PIR06"].id],
    )
    schedule_notification(
        -10,
        "Mechanic training in Leeds",
        "Two places per shop are open for next month's e-bike servicing course.",
        read_fraction=0.7,
        audience="region",
        region="North",
    )
    schedule_notification(
        -7,
        "Demo day in Bristol",
        "Bring your customers to try the Torvik range on the trails.",
        cancellation_day=-5,
        audience="region",
        region="West",
        scheduled_at=simulation.get_time(2, 0),
    )
    schedule_notification(
        -3,
        "Cargo Longtail is back in stock",
        "The warehouse has 40 units. Orders confirmed this week ship within five days.",
        read_fraction=0.55,
    )
    schedule_notification(
        -1,
        "New price list",
        "New prices apply from next month. Orders placed before then keep today's prices.",
        scheduled_at=simulation.get_time(4, 0),
    )
