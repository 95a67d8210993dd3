import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from spokeline.core.money import ZERO, Amount, Money
from spokeline.core.pagination import ExportableListParameters, Page
from spokeline.core.schemas import Email, Label, Name, Phone, Schema, Timestamp, constrain_text
from spokeline.models.dealers import DealerStatus


def _normalize_code(code: str) -> str:
    if not re.fullmatch(r"[A-Za-z0-9]{3,12}", code):
        raise ValueError("Use 3 to 12 letters or digits.")
    return code.upper()


DealerCode = Annotated[str, constrain_text(100), AfterValidator(_normalize_code)]


class DealerCreate(Schema):
    code: DealerCode
    name: Name
    phone: Phone
    email: Email
    city: Label
    region: Label
    credit_limit: Amount
    sales_target_monthly: Amount = ZERO
    status: DealerStatus = "active"


class DealerUpdate(DealerCreate):
    updated_at: Timestamp


class DealerListParameters(ExportableListParameters):
    status: Annotated[list[DealerStatus], Field(max_length=10)] = []
    region: Label | None = None
    over_credit_limit: bool | None = None
    sort: Literal[
        "name", "-name", "monthSales", "-monthSales", "unpaidBalance", "-unpaidBalance"
    ] = "name"


class DealerResponse(Schema):
    id: UUID
    auth_uid: UUID
    code: str
    name: str
    phone: str
    email: str
    city: str
    region: str
    credit_limit: Money
    sales_target_monthly: Money
    status: DealerStatus
    has_password: bool
    month_sales: Money
    unpaid_balance: Money
    over_credit_limit: bool
    over_credit_limit_by: Money
    created_at: datetime
    updated_at: datetime


class DealerWithPassword(DealerResponse):
    temporary_password: str | None = Field(default=None, description="Null on a replay.")


class DealerCounts(Schema):
    all: int
    active: int
    suspended: int


class DealerPage(Page[DealerResponse]):
    counts: DealerCounts | None = Field(
        description="On the first page: the matches of every filter except `status`."
    )
