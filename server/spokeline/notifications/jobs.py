from sqlalchemy import bindparam, select

from spokeline.core.database import Actor, Database
from spokeline.models.accounts import Admin
from spokeline.models.notifications import Notification
from spokeline.notifications.service import send_scheduled_notification

_LOCK_NEXT_DUE_NOTIFICATION = (
    select(Notification, Admin.name.label("sent_by_name"))
    .join(Admin, Admin.id == Notification.sent_by)
    .where(Notification.status == "scheduled", Notification.scheduled_at <= bindparam("now"))
    .order_by(Notification.scheduled_at)
    .limit(1)
    .with_for_update(of=Notification, key_share=True, skip_locked=True)
)


async def send_due_notifications(database: Database) -> None:
    """Send each due notification in its own transaction, on behalf of its author.

    The status and the recipients commit together under the row lock, so concurrent workers and
    restarts send each notification exactly once.
    """
    while True:
        async with database.begin() as transaction:
            notification = await transaction.fetch_optional_row(
                _LOCK_NEXT_DUE_NOTIFICATION, {"now": transaction.now}
            )
            if notification is None:
                return
            transaction.actor = Actor(notification.sent_by, notification.sent_by_name)
            await send_scheduled_notification(transaction, notification)
