from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar, get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, DateTime, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    """Models declare tables; queries select their columns and load no entities.

    A table's `info["topic"]` is announced to open apps when core/writes.py changes it.
    """

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        Decimal: Numeric(12, 2),
        datetime: DateTime(timezone=True),
    }


class HasId:
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class HasTimestamps:
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


def define_choice_constraint(column_name: str, literal_type: Any) -> CheckConstraint:
    choices = ", ".join(f"'{choice}'" for choice in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({choices})", name=column_name)


def define_field_error(field: str, message: str, code: str = "duplicate") -> dict[str, str]:
    """Return the `info` that turns a constraint's violation into a 422 field error."""
    return {"field": field, "message": message, "code": code}
