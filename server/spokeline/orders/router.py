from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.pagination import Page
from spokeline.idempotency.service import Idempotency, execute_idempotent_write
from spokeline.orders import pricing, queries, service, transitions
from spokeline.orders.schemas import (
    OrderCreate,
    OrderListParameters,
    OrderPreview,
    OrderPreviewRequest,
    OrderResponse,
    OrderSummary,
    OrderTransition,
    OrderUpdate,
)

router = APIRouter(tags=["orders"])


@router.get("/orders", response_model=Page[OrderSummary], responses=CSV_RESPONSES)
async def list_orders(
    transaction: RequestTransaction, parameters: Annotated[OrderListParameters, Query()]
) -> Page[OrderSummary] | StreamingResponse:
    if parameters.format == "csv":
        return await queries.export_orders(transaction, parameters)
    return await queries.list_orders(transaction, parameters)


@router.post("/orders", status_code=201)
async def create_order(
    transaction: RequestTransaction, idempotency: Idempotency, body: OrderCreate
) -> OrderResponse:
    async def apply_write() -> OrderResponse:
        order_id = await service.create_order(transaction, body)
        return await queries.get_order(transaction, order_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, OrderResponse, apply_write
    )


@router.post("/orders/preview")
async def preview_order(transaction: RequestTransaction, body: OrderPreviewRequest) -> OrderPreview:
    return await pricing.preview_order(transaction, body)


@router.get("/orders/{order_id}")
async def get_order(transaction: RequestTransaction, order_id: UUID) -> OrderResponse:
    return await queries.get_order(transaction, order_id)


@router.put("/orders/{order_id}")
async def update_order(
    transaction: RequestTransaction, idempotency: Idempotency, order_id: UUID, body: OrderUpdate
) -> OrderResponse:
    async def apply_write() -> OrderResponse:
        await service.update_order(transaction, order_id, body)
        return await queries.get_order(transaction, order_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, OrderResponse, apply_write
    )


@router.post("/orders/{order_id}/transition")
async def transition_order(
    transaction: RequestTransaction, idempotency: Idempotency, order_id: UUID, body: OrderTransition
) -> OrderResponse:
    async def apply_write() -> OrderResponse:
        await transitions.transition_order(transaction, order_id, body)
        return await queries.get_order(transaction, order_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, OrderResponse, apply_write
    )
