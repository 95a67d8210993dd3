from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.core.text_search import define_search_column, define_search_index
from spokeline.models.accounts import Account
from spokeline.models.base import (
    Base,
    HasId,
    HasTimestamps,
    define_choice_constraint,
    define_field_error,
)

DealerStatus = Literal["active", "suspended"]


class Dealer(HasId, HasTimestamps, Base):
    """A dealer's email is its account's email."""

    __tablename__ = "dealers"
    __table_args__ = (
        UniqueConstraint(
            "code", info=define_field_error("code", "Another dealer already uses this code.")
        ),
        CheckConstraint("code ~ '^[A-Z0-9]{3,12}$'", name="code"),
        CheckConstraint("credit_limit >= 0 AND sales_target_monthly >= 0", name="amounts"),
        define_choice_constraint("status", DealerStatus),
        define_search_index("dealers"),
        Index(None, "search_text", "id"),
        Index("ix_dealers_suspended", "id", postgresql_where=text("status = 'suspended'")),
        {"info": {"topic": "dealers"}},
    )

    auth_uid: Mapped[UUID] = mapped_column(ForeignKey(Account.id), unique=True)
    code: Mapped[str]
    name: Mapped[str]
    phone: Mapped[str]
    city: Mapped[str]
    region: Mapped[str]
    credit_limit: Mapped[Decimal]
    sales_target_monthly: Mapped[Decimal]
    status: Mapped[DealerStatus] = mapped_column(Text)
    search_text: Mapped[str] = define_search_column("name", "code")
