from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.core.text_search import define_search_column
from spokeline.models.accounts import Admin
from spokeline.models.base import Base, HasId, define_choice_constraint
from spokeline.models.dealers import Dealer

Audience = Literal["all", "region", "selected"]
NotificationStatus = Literal["scheduled", "sent", "cancelled", "failed"]


class Notification(HasId, Base):
    __tablename__ = "notifications"
    __table_args__ = (
        define_choice_constraint("audience", Audience),
        define_choice_constraint("status", NotificationStatus),
        Index(None, "created_at", "id"),
        Index(None, "scheduled_at", postgresql_where=text("status = 'scheduled'")),
        {"info": {"topic": "notifications"}},
    )

    title: Mapped[str]
    body: Mapped[str]
    audience: Mapped[Audience] = mapped_column(Text)
    region: Mapped[str | None]
    dealer_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    status: Mapped[NotificationStatus] = mapped_column(Text)
    failure_reason: Mapped[str | None]
    recipient_count: Mapped[int]
    sent_by: Mapped[UUID] = mapped_column(ForeignKey(Admin.id))
    scheduled_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    search_text: Mapped[str] = define_search_column("title", "body")


class NotificationRecipient(Base):
    """The dealer client sets `read_at`."""

    __tablename__ = "notification_recipients"

    notification_id: Mapped[UUID] = mapped_column(ForeignKey(Notification.id), primary_key=True)
    dealer_id: Mapped[UUID] = mapped_column(ForeignKey(Dealer.id), primary_key=True)
    read_at: Mapped[datetime | None]
