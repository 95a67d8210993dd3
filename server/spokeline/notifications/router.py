from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from spokeline.core.database import RequestTransaction
from spokeline.core.pagination import Page, PageParameters
from spokeline.idempotency.service import Idempotency, execute_idempotent_write
from spokeline.notifications import queries, service
from spokeline.notifications.audience import resolve_recipient_ids
from spokeline.notifications.schemas import (
    AudienceSelection,
    NotificationCreate,
    NotificationListParameters,
    NotificationPreview,
    NotificationResponse,
    RecipientResponse,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    transaction: RequestTransaction, parameters: Annotated[NotificationListParameters, Query()]
) -> Page[NotificationResponse]:
    return await queries.list_notifications(transaction, parameters)


@router.post("/notifications", status_code=201)
async def create_notification(
    transaction: RequestTransaction, idempotency: Idempotency, body: NotificationCreate
) -> NotificationResponse:
    async def apply_write() -> NotificationResponse:
        notification_id = await service.create_notification(transaction, body)
        return await queries.get_notification(transaction, notification_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, NotificationResponse, apply_write
    )


@router.post("/notifications/preview")
async def preview_notification(
    transaction: RequestTransaction, body: AudienceSelection
) -> NotificationPreview:
    return NotificationPreview(recipient_count=len(await resolve_recipient_ids(transaction, body)))


@router.get("/notifications/{notification_id}")
async def get_notification(
    transaction: RequestTransaction, notification_id: UUID
) -> NotificationResponse:
    return await queries.get_notification(transaction, notification_id)


@router.get("/notifications/{notification_id}/recipients")
async def list_notification_recipients(
    transaction: RequestTransaction,
    notification_id: UUID,
    parameters: Annotated[PageParameters, Query()],
) -> Page[RecipientResponse]:
    return await queries.list_recipients(transaction, notification_id, parameters)


@router.post("/notifications/{notification_id}/cancel")
async def cancel_notification(
    transaction: RequestTransaction, idempotency: Idempotency, notification_id: UUID
) -> NotificationResponse:
    async def apply_write() -> NotificationResponse:
        await service.cancel_notification(transaction, notification_id)
        return await queries.get_notification(transaction, notification_id)

    return await execute_idempotent_write(
        transaction, idempotency, None, NotificationResponse, apply_write
    )
