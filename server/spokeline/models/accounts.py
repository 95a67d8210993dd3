from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.models.base import Base, HasId, define_field_error


class Account(HasId, Base):
    """The login of an administrator or a dealer. An imported dealer has no password yet."""

    __tablename__ = "accounts"
    __table_args__ = (
        Index(
            "uq_accounts_email",
            text("lower(email)"),
            unique=True,
            info=define_field_error("email", "Another account already uses this email."),
        ),
    )

    email: Mapped[str]
    password_hash: Mapped[str | None]


class Admin(HasId, Base):
    __tablename__ = "admins"

    auth_uid: Mapped[UUID] = mapped_column(ForeignKey(Account.id), unique=True)
    name: Mapped[str]
    active: Mapped[bool]
    created_at: Mapped[datetime]


class AuthSession(HasId, Base):
    """One sign-in. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id), index=True)
    # The generation of the newest refresh token that the client has used.
    refresh_generation: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    refreshed_at: Mapped[datetime]
