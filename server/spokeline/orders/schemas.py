from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from spokeline.core.money import MAX_LINE_COUNT, Amount, Money
from spokeline.core.pagination import ExportableListParameters
from spokeline.core.schemas import BlankAsNone, Day, PositiveQuantity, Schema, Timestamp
from spokeline.models.dealers import DealerStatus
from spokeline.models.orders import OrderStatus, OrderType


class OrderLineInput(Schema):
    product_id: UUID
    qty: PositiveQuantity
    unit_price: Annotated[Amount | None, BlankAsNone] = Field(
        default=None, description="Defaults to the existing line's price, or else the product's."
    )


class OrderCreate(Schema):
    dealer_id: UUID
    customer_id: UUID
    type: OrderType
    booking_date: Day | None = Field(default=None, description="Ignored unless `type` is booking.")
    lines: Annotated[list[OrderLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class OrderUpdate(OrderCreate):
    updated_at: Timestamp


class OrderTransition(Schema):
    status: OrderStatus
    fulfilled_on: Day | None = None
    updated_at: Timestamp | None = None


class OrderPreviewRequest(Schema):
    dealer_id: UUID
    lines: Annotated[list[OrderLineInput], Field(max_length=MAX_LINE_COUNT)]
    order_id: UUID | None = Field(
        default=None, description="The order being edited, whose lines keep their prices."
    )


class OrderListParameters(ExportableListParameters):
    type: OrderType | None = None
    status: Annotated[tuple[OrderStatus, ...], Field(max_length=10)] = ()
    dealer_id: UUID | None = None
    customer_id: UUID | None = None
    from_date: Day | None = Field(None, alias="from")
    to_date: Day | None = Field(None, alias="to")
    date_field: Literal["createdAt", "fulfilledOn", "bookingDate"] = Field(
        "createdAt", description="Filters and sorts. Orders without this date are left out."
    )
    sort: Literal["date", "-date"] = "-date"


class OrderSummary(Schema):
    id: UUID
    number: str
    dealer_id: UUID
    dealer_name: str
    dealer_code: str
    customer_id: UUID
    customer_name: str
    type: OrderType
    status: OrderStatus
    booking_date: date | None
    fulfilled_on: date | None
    subtotal: Money
    tax_total: Money
    total: Money
    created_on: date = Field(description="The date of `createdAt` in the business time zone.")
    created_at: datetime
    updated_at: datetime


class OrderLinePreview(Schema):
    product_id: UUID
    product_name: str
    sku: str
    qty: int
    unit_price: Money
    tax_rate_pct: Money
    line_total: Money
    qty_on_hand: int = Field(description="The dealer's current stock of this product.")


class OrderLineResponse(OrderLinePreview):
    id: UUID
    order_id: UUID


class OrderResponse(OrderSummary):
    customer_phone: str
    dealer_status: DealerStatus
    lines: list[OrderLineResponse]
    allowed_transitions: list[OrderStatus]
    confirmed_at: datetime | None
    cancelled_at: datetime | None
    invoice_id: UUID | None
    invoice_number: str | None


class OrderPreview(Schema):
    lines: list[OrderLinePreview]
    subtotal: Money
    tax_total: Money
    total: Money
    credit_limit: Money
    unpaid_balance: Money
    over_credit_limit: bool
    over_credit_limit_by: Money
