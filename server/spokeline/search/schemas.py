from typing import Annotated
from uuid import UUID

from spokeline.core.money import Money
from spokeline.core.schemas import Schema, constrain_text
from spokeline.models.billing import InvoiceStatus
from spokeline.models.dealers import DealerStatus
from spokeline.models.orders import OrderStatus, OrderType


class SearchParameters(Schema):
    q: Annotated[str, constrain_text(200, min_length=0)] = ""


class DealerMatch(Schema):
    id: UUID
    code: str
    name: str
    city: str
    status: DealerStatus


class ProductMatch(Schema):
    id: UUID
    sku: str
    name: str
    brand_name: str
    unit_price: Money
    active: bool


class CustomerMatch(Schema):
    id: UUID
    name: str
    phone: str
    dealer_name: str


class OrderMatch(Schema):
    id: UUID
    number: str
    type: OrderType
    status: OrderStatus
    total: Money
    dealer_name: str
    customer_name: str


class InvoiceMatch(Schema):
    id: UUID
    number: str | None
    external_number: str | None
    status: InvoiceStatus
    amount: Money
    balance: Money
    dealer_name: str


class SearchResults(Schema):
    dealers: list[DealerMatch]
    products: list[ProductMatch]
    customers: list[CustomerMatch]
    orders: list[OrderMatch]
    invoices: list[InvoiceMatch]
