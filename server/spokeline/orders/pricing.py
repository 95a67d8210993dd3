"""Turns a request's lines into priced lines, for the preview and for saving alike."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Uuid, any_, bindparam, select

from spokeline.catalog.queries import IS_ORDERABLE
from spokeline.core.database import Transaction
from spokeline.core.errors import FieldError, NotFoundError
from spokeline.core.money import calculate_totals
from spokeline.dealers.queries import get_dealer
from spokeline.metrics.stock import select_qty_on_hand
from spokeline.models.catalog import Brand, Product
from spokeline.models.orders import OrderLine
from spokeline.orders.schemas import (
    OrderLineInput,
    OrderLinePreview,
    OrderPreview,
    OrderPreviewRequest,
)

SELECT_STORED_LINES = (
    select(OrderLine)
    .where(OrderLine.order_id == bindparam("order_id"))
    .order_by(OrderLine.position)
)
_SELECT_PRODUCTS = (
    select(
        Product.id.label("product_id"),
        Product.name.label("product_name"),
        Product.sku,
        Product.unit_price,
        Product.tax_rate_pct,
        IS_ORDERABLE.label("orderable"),
        select_qty_on_hand(bindparam("dealer_id", type_=Uuid)),
    )
    .join(Brand, Brand.id == Product.brand_id)
    .where(Product.id == any_(bindparam("product_ids", type_=ARRAY(Uuid))))
)


@dataclass(frozen=True)
class ResolvedLine:
    """`default_unit_price` is the price that applies when the request gives none."""

    product_id: UUID
    product_name: str
    sku: str
    qty: int
    unit_price: Decimal
    default_unit_price: Decimal
    tax_rate_pct: Decimal
    qty_on_hand: int


def _resolve_line(line: OrderLineInput, product: Row[Any], stored: Row[Any] | None) -> ResolvedLine:
    source = stored or product
    return ResolvedLine(
        product_id=line.product_id,
        product_name=source.product_name,
        sku=product.sku,
        qty=line.qty,
        unit_price=source.unit_price if line.unit_price is None else line.unit_price,
        default_unit_price=source.unit_price,
        tax_rate_pct=source.tax_rate_pct,
        qty_on_hand=product.qty_on_hand,
    )


async def resolve_lines(
    transaction: Transaction,
    dealer_id: UUID,
    lines: Sequence[OrderLineInput],
    stored_lines: Sequence[Row[Any]] = (),
) -> list[ResolvedLine]:
    """Price `lines`. A product in `stored_lines` keeps its terms, even if it is now inactive."""
    product_ids = [line.product_id for line in lines]
    rows = await transaction.fetch_rows(
        _SELECT_PRODUCTS, {"dealer_id": dealer_id, "product_ids": product_ids}
    )
    products = {product.product_id: product for product in rows}
    stored_by_product_id = {stored.product_id: stored for stored in stored_lines}
    resolved_lines: dict[UUID, ResolvedLine] = {}
    errors = {}
    for index, line in enumerate(lines):
        field = f"lines.{index}.productId"
        product, stored = products.get(line.product_id), stored_by_product_id.get(line.product_id)
        if product is None:
            errors[field] = "Choose a product from the list."
        elif line.product_id in resolved_lines:
            errors[field] = f"{product.product_name} is already on this order."
        elif not (product.orderable or stored):
            errors[field] = f"{product.product_name} is no longer available to order."
        else:
            resolved_lines[line.product_id] = _resolve_line(line, product, stored)
    if errors:
        raise FieldError(errors)
    return list(resolved_lines.values())


async def _fetch_referenced_lines(transaction: Transaction, order_id: UUID) -> Sequence[Row[Any]]:
    stored_lines = await transaction.fetch_rows(SELECT_STORED_LINES, {"order_id": order_id})
    # Every order has at least one line.
    if not stored_lines:
        raise FieldError({"orderId": "This order could not be found."})
    return stored_lines


async def preview_order(transaction: Transaction, request: OrderPreviewRequest) -> OrderPreview:
    try:
        dealer = await get_dealer(transaction, request.dealer_id)
    except NotFoundError:
        raise FieldError({"dealerId": "Choose a dealer from the list."}) from None
    order_id = request.order_id
    stored_lines = await _fetch_referenced_lines(transaction, order_id) if order_id else ()
    lines = await resolve_lines(transaction, dealer.id, request.lines, stored_lines)
    totals = calculate_totals(lines)
    return OrderPreview(
        lines=[
            OrderLinePreview(**vars(line), line_total=line_total)
            for line, line_total in zip(lines, totals.line_totals, strict=True)
        ],
        subtotal=totals.subtotal,
        tax_total=totals.tax_total,
        total=totals.total,
        credit_limit=dealer.credit_limit,
        unpaid_balance=dealer.unpaid_balance,
        over_credit_limit=dealer.over_credit_limit,
        over_credit_limit_by=dealer.over_credit_limit_by,
    )
