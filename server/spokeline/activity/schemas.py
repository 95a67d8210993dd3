from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, JsonValue

from spokeline.core.money import Money
from spokeline.core.pagination import PageParameters
from spokeline.core.schemas import Day, Schema
from spokeline.models.activity import ActivityKind, RecordType


class ActivityListParameters(PageParameters):
    dealer_id: UUID | None = None
    kind: Annotated[list[ActivityKind], Field(max_length=20)] = []
    from_date: Day | None = Field(default=None, alias="from")
    to_date: Day | None = Field(default=None, alias="to")


class FieldChangeResponse(Schema):
    field: str
    old_value: JsonValue
    new_value: JsonValue


class ActivityResponse(Schema):
    id: UUID
    kind: ActivityKind
    summary: str
    record_type: RecordType
    record_id: UUID | None
    dealer_id: UUID | None
    dealer_name: str | None
    admin_id: UUID | None
    admin_name: str | None = Field(description="Null for a job or an operator command.")
    amount: Money | None
    field_changes: list[FieldChangeResponse]
    created_at: datetime
