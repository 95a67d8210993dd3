from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from spokeline.core.text_search import define_search_column, define_search_index
from spokeline.models.base import Base, HasId, HasTimestamps, define_field_error


class Brand(HasId, HasTimestamps, Base):
    __tablename__ = "brands"
    __table_args__ = (
        Index(
            "uq_brands_name",
            text("lower(name)"),
            unique=True,
            info=define_field_error("name", "Another brand already has this name."),
        ),
        {"info": {"topic": "brands"}},
    )

    name: Mapped[str]
    active: Mapped[bool]
    search_text: Mapped[str] = define_search_column("name")


class Product(HasId, HasTimestamps, Base):
    __tablename__ = "products"
    __table_args__ = (
        Index(
            "uq_products_sku",
            text("lower(sku)"),
            unique=True,
            info=define_field_error("sku", "Another product already uses this SKU."),
        ),
        CheckConstraint("unit_price >= 0 AND tax_rate_pct BETWEEN 0 AND 100", name="price"),
        define_search_index("products"),
        Index(None, "search_text", "id"),
        Index("ix_products_inactive", "id", postgresql_where=text("NOT active")),
        {"info": {"topic": "products"}},
    )

    sku: Mapped[str]
    name: Mapped[str]
    brand_id: Mapped[UUID] = mapped_column(ForeignKey(Brand.id), index=True)
    category: Mapped[str] = mapped_column(index=True)
    unit_price: Mapped[Decimal]
    # A valuation prices every stock item, and integers multiply and add faster.
    unit_price_cents: Mapped[int] = mapped_column(
        BigInteger, Computed("unit_price * 100"), deferred=True
    )
    tax_rate_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    active: Mapped[bool]
    search_text: Mapped[str] = define_search_column("name", "sku")
