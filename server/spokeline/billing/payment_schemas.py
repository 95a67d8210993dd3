from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from spokeline.billing.filters import BillingListParameters
from spokeline.core.money import Money, PositiveAmount
from spokeline.core.schemas import BlankAsNone, Day, Label, Schema
from spokeline.models.billing import PaymentMethod

MAX_SELECTED_INVOICE_COUNT = 5000


class PaymentCreate(Schema):
    amount: PositiveAmount
    method: PaymentMethod
    reference: Annotated[Label | None, BlankAsNone] = None
    paid_on: Day


class AllocationRequest(Schema):
    amount: PositiveAmount | None = Field(default=None, description="If null: the whole balance.")
    paid_on: Day
    invoice_ids: Annotated[list[UUID], Field(max_length=MAX_SELECTED_INVOICE_COUNT)] | None = Field(
        default=None, description="If empty: all unpaid invoices that were issued by `paidOn`."
    )


class DealerPaymentCreate(PaymentCreate, AllocationRequest):
    pass


class PaymentListParameters(BillingListParameters):
    method: Annotated[list[PaymentMethod], Field(max_length=10)] = []


class PaymentResponse(Schema):
    id: UUID
    invoice_id: UUID
    invoice_number: str = Field(description="The external number for an opening invoice.")
    dealer_id: UUID
    dealer_name: str
    amount: Money = Field(description="Negative for a reversal.")
    method: PaymentMethod
    reference: str | None
    paid_on: date
    receipt_id: UUID
    receipt_part_count: int
    receipt_amount: Money
    reversed: bool
    reversed_payment_id: UUID | None = Field(description="For a reversal: its original.")
    reversal_reason: str | None
    admin_id: UUID
    admin_name: str
    created_at: datetime


class ReceiptResponse(Schema):
    receipt_id: UUID
    payments: list[PaymentResponse]


class AllocationResponse(Schema):
    invoice_id: UUID
    invoice_number: str
    due_date: date
    balance: Money
    amount: Money
    remaining_balance: Money


class AllocationPreview(Schema):
    allocations: list[AllocationResponse]
    balance: Money = Field(description="Of all the invoices that the payment may cover.")
    remaining_balance: Money
