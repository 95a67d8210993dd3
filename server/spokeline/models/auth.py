from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.models.accounts import Account
from spokeline.models.base import Base


class PasswordReset(Base):
    """An administrator's newest reset request: its pending mail and its newest code."""

    __tablename__ = "password_resets"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id), primary_key=True)
    requested_at: Mapped[datetime]
    # Null once the mail is delivered.
    next_delivery_at: Mapped[datetime | None]
    delivery_attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null until the mail job generates a code.
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime | None]
    code_attempt_count: Mapped[int] = mapped_column(server_default="0")


class AuthThrottle(Base):
    """Counts recent attempts. `key` is a keyed hash, so no address or email is stored."""

    __tablename__ = "auth_throttles"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    attempted_at: Mapped[datetime] = mapped_column(index=True)
