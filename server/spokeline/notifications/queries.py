from uuid import UUID

from sqlalchemy import func, select

from spokeline.core.database import Transaction
from spokeline.core.pagination import Page, PageParameters, SortOrder, fetch_page
from spokeline.core.rows import convert_row
from spokeline.core.text_search import match_search_text
from spokeline.models.accounts import Admin
from spokeline.models.dealers import Dealer
from spokeline.models.notifications import Notification, NotificationRecipient
from spokeline.notifications.schemas import (
    NotificationListParameters,
    NotificationResponse,
    RecipientResponse,
)

_SELECT_NOTIFICATIONS = select(
    Notification.__table__,
    Admin.name.label("sent_by_name"),
    select(func.count(NotificationRecipient.read_at))
    .where(NotificationRecipient.notification_id == Notification.id)
    .label("read_count"),
).join(Admin, Admin.id == Notification.sent_by)

_SELECT_RECIPIENTS = select(
    NotificationRecipient.dealer_id,
    NotificationRecipient.read_at,
    Dealer.code.label("dealer_code"),
    Dealer.name.label("dealer_name"),
).join(Dealer, Dealer.id == NotificationRecipient.dealer_id)


async def get_notification(transaction: Transaction, notification_id: UUID) -> NotificationResponse:
    statement = _SELECT_NOTIFICATIONS.where(Notification.id == notification_id)
    return convert_row(NotificationResponse, await transaction.fetch_row(statement))


async def list_notifications(
    transaction: Transaction, parameters: NotificationListParameters
) -> Page[NotificationResponse]:
    statement = _SELECT_NOTIFICATIONS
    if parameters.q:
        statement = statement.where(match_search_text(Notification.search_text, parameters.q))
    if parameters.status:
        statement = statement.where(Notification.status.in_(parameters.status))
    order = SortOrder([Notification.created_at, Notification.id], descending=True)
    return await fetch_page(transaction, statement, order, parameters, NotificationResponse)


async def list_recipients(
    transaction: Transaction, notification_id: UUID, parameters: PageParameters
) -> Page[RecipientResponse]:
    await transaction.fetch_row(select(Notification.id).where(Notification.id == notification_id))
    statement = _SELECT_RECIPIENTS.where(NotificationRecipient.notification_id == notification_id)
    order = SortOrder([Dealer.search_text, Dealer.id])
    return await fetch_page(transaction, statement, order, parameters, RecipientResponse)
