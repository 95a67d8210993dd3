from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.core.text_search import define_search_column, define_search_index
from spokeline.models.base import Base, HasId, HasTimestamps
from spokeline.models.dealers import Dealer


class Customer(HasId, HasTimestamps, Base):
    __tablename__ = "customers"
    __table_args__ = (
        define_search_index("customers"),
        Index(None, "search_text", "id"),
        Index(None, "dealer_id", "search_text", "id"),
        {"info": {"topic": "customers"}},
    )

    dealer_id: Mapped[UUID] = mapped_column(ForeignKey(Dealer.id))
    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    city: Mapped[str | None]
    search_text: Mapped[str] = define_search_column(
        "name", "regexp_replace(phone, '[^0-9]', '', 'g')", "coalesce(email, '')"
    )
