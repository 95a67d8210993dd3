from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.models.base import Base, HasId

ActivityKind = Literal[
    "order_created",
    "stock_adjusted",
    "payment_recorded",
    "payment_reversed",
    "status_changed",
    "notified",
    "record_created",
    "record_updated",
    "password_reset",
    "imported",
]
RecordType = Literal[
    "admin",
    "dealer",
    "brand",
    "product",
    "inventory_item",
    "customer",
    "order",
    "invoice",
    "notification",
]


class ActivityEvent(HasId, Base):
    """`summary` holds no money; the app formats `amount`. An import has no `record_id`.

    It has no foreign keys, whose checks would lock the administrator's row in every write. Dealers
    and administrators are never deleted.
    """

    __tablename__ = "activity_events"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "dealer_id", "created_at", "id"),
        Index(None, "kind", "created_at", "id"),
        {"info": {"topic": "activity"}},
    )

    kind: Mapped[ActivityKind] = mapped_column(Text)
    summary: Mapped[str]
    record_type: Mapped[RecordType] = mapped_column(Text)
    record_id: Mapped[UUID | None]
    dealer_id: Mapped[UUID | None]
    admin_id: Mapped[UUID | None]
    amount: Mapped[Decimal | None]
    # Not jsonb, which takes twice as long to write. No query looks inside this column.
    field_changes: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    created_at: Mapped[datetime]
