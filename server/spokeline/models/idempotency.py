from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.models.accounts import Admin
from spokeline.models.base import Base


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    admin_id: Mapped[UUID] = mapped_column(ForeignKey(Admin.id), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    # Null only inside the transaction that claims the key.
    response_json: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
