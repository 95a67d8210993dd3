from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from spokeline.core.pagination import ExportableListParameters
from spokeline.core.schemas import BlankAsNone, Email, Label, Name, Phone, Schema, Timestamp
from spokeline.models.dealers import DealerStatus


class CustomerCreate(Schema):
    dealer_id: UUID
    name: Name
    phone: Phone
    email: Annotated[Email | None, BlankAsNone] = None
    city: Annotated[Label | None, BlankAsNone] = None


class CustomerUpdate(CustomerCreate):
    updated_at: Timestamp


class CustomerListParameters(ExportableListParameters):
    dealer_id: UUID | None = None


class CustomerResponse(Schema):
    id: UUID
    dealer_id: UUID
    dealer_name: str
    dealer_code: str
    dealer_status: DealerStatus
    name: str
    phone: str
    email: str | None
    city: str | None
    has_orders: bool = Field(description="A customer with orders cannot move to another dealer.")
    created_at: datetime
    updated_at: datetime
