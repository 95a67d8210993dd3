"""Notification writes. A scheduled notification's row lock orders sending and cancelling."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from spokeline.activity.service import Activity, record_activities
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError, RuleError
from spokeline.core.ids import generate_id
from spokeline.core.labels import resolve_label
from spokeline.core.rows import RowValues
from spokeline.core.writes import insert_rows, lock_row, update_rows
from spokeline.models.activity import ActivityKind
from spokeline.models.dealers import Dealer
from spokeline.models.notifications import Notification, NotificationRecipient
from spokeline.notifications.audience import get_empty_audience_error, resolve_recipient_ids
from spokeline.notifications.schemas import AudienceSelection, NotificationCreate

_SELECT_NOTIFICATIONS = select(Notification)


async def _record_event(
    transaction: Transaction, kind: ActivityKind, notification_id: UUID, title: str, verb: str
) -> None:
    activity = Activity(kind, f"Notification “{title}” {verb}", "notification", notification_id)
    await record_activities(transaction, [activity])


async def _deliver_notification(
    transaction: Transaction, notification_id: UUID, title: str, dealer_ids: Sequence[UUID]
) -> None:
    values = {"status": "sent", "sent_at": transaction.now, "recipient_count": len(dealer_ids)}
    await update_rows(transaction, Notification, [values | {"id": notification_id}])
    recipients = [
        {"notification_id": notification_id, "dealer_id": dealer_id} for dealer_id in dealer_ids
    ]
    await insert_rows(transaction, NotificationRecipient, recipients)
    summary = f"Notification “{title}” sent"
    activities = [
        Activity("notified", summary, "notification", notification_id, dealer_id)
        for dealer_id in dealer_ids
    ]
    await record_activities(transaction, activities)


async def _build_audience_values(
    transaction: Transaction, selection: AudienceSelection, recipient_ids: Sequence[UUID]
) -> RowValues:
    """Validate `selection`, and return the columns that its kind of audience stores."""
    if selection.audience == "region":
        if not selection.region:
            raise FieldError({"region": "Choose a region."})
        return {"region": await resolve_label(transaction, Dealer.region, selection.region)}
    if selection.audience == "selected":
        if len(recipient_ids) < len(set(selection.dealer_ids or ())):
            raise FieldError({"dealerIds": "Choose dealers from the list."})
        return {"dealer_ids": recipient_ids}
    return {}


async def create_notification(transaction: Transaction, notification: NotificationCreate) -> UUID:
    """Send `notification` now, or store it until its `scheduled_at`."""
    if notification.scheduled_at and notification.scheduled_at <= transaction.now:
        raise FieldError({"scheduledAt": "Choose a time in the future."})
    recipient_ids = await resolve_recipient_ids(transaction, notification)
    audience_values = await _build_audience_values(transaction, notification, recipient_ids)
    # "all" and "region" can gain dealers before `scheduled_at`; "selected" cannot.
    can_gain_recipients = notification.scheduled_at and notification.audience != "selected"
    if not recipient_ids and not can_gain_recipients:
        field, message = get_empty_audience_error(notification.audience)
        raise FieldError({field: message}, code="no_recipients")

    notification_id, title = generate_id(), notification.title
    row = notification.model_dump(by_alias=False, exclude={"region", "dealer_ids"}) | {
        "id": notification_id,
        "status": "scheduled",
        "recipient_count": 0,
        "sent_by": transaction.admin_id,
    }
    await insert_rows(transaction, Notification, [row | audience_values])
    if notification.scheduled_at:
        await _record_event(transaction, "record_created", notification_id, title, "scheduled")
    else:
        await _deliver_notification(transaction, notification_id, title, recipient_ids)
    return notification_id


async def send_scheduled_notification(transaction: Transaction, notification: Row[Any]) -> None:
    """Send the locked `notification` row, or mark it failed if it has no recipients."""
    if recipient_ids := await resolve_recipient_ids(transaction, notification):
        await _deliver_notification(transaction, notification.id, notification.title, recipient_ids)
        return
    _, reason = get_empty_audience_error(notification.audience)
    row = {"id": notification.id, "status": "failed", "failure_reason": reason}
    await update_rows(transaction, Notification, [row])
    await _record_event(
        transaction, "status_changed", notification.id, notification.title, "failed"
    )


async def cancel_notification(transaction: Transaction, notification_id: UUID) -> None:
    stored = await lock_row(transaction, Notification, _SELECT_NOTIFICATIONS, notification_id)
    if stored.status != "scheduled":
        raise RuleError(
            "notification_not_scheduled", "Only a scheduled notification can be cancelled."
        )
    await update_rows(transaction, Notification, [{"id": notification_id, "status": "cancelled"}])
    await _record_event(transaction, "status_changed", notification_id, stored.title, "cancelled")
