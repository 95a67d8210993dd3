from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from spokeline.core.pagination import ListParameters
from spokeline.core.schemas import BlankAsNone, Label, Schema, Timestamp, constrain_text
from spokeline.models.notifications import Audience, NotificationStatus

MAX_SELECTED_DEALER_COUNT = 10_000


class AudienceSelection(Schema):
    """`region` and `dealerIds` apply only to the audience of that kind."""

    audience: Audience
    region: Annotated[Label | None, BlankAsNone] = None
    dealer_ids: Annotated[list[UUID], Field(max_length=MAX_SELECTED_DEALER_COUNT)] | None = None


class NotificationCreate(AudienceSelection):
    title: Annotated[str, constrain_text(80)]
    body: Annotated[str, constrain_text(1000, multiline=True)]
    scheduled_at: Timestamp | None = None


class NotificationPreview(Schema):
    recipient_count: int


class NotificationListParameters(ListParameters):
    status: Annotated[list[NotificationStatus], Field(max_length=10)] = []


class NotificationResponse(Schema):
    id: UUID
    title: str
    body: str
    audience: Audience
    region: str | None
    dealer_ids: list[UUID] | None
    status: NotificationStatus
    failure_reason: str | None
    recipient_count: int = Field(description="0 until the notification is sent.")
    read_count: int
    sent_by: UUID
    sent_by_name: str
    scheduled_at: datetime | None
    sent_at: datetime | None
    created_at: datetime


class RecipientResponse(Schema):
    dealer_id: UUID
    dealer_code: str
    dealer_name: str
    read_at: datetime | None
