from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.pagination import Page, PageParameters
from spokeline.idempotency.service import Idempotency, execute_idempotent_write
from spokeline.inventory import queries, service
from spokeline.inventory.schemas import (
    InventoryItemCreate,
    InventoryItemResponse,
    InventoryItemUpdate,
    InventoryListParameters,
    InventoryPage,
    StockAdjustment,
    StockMovementResponse,
)

router = APIRouter(tags=["inventory"])


@router.get("/inventory", response_model=InventoryPage, responses=CSV_RESPONSES)
async def list_inventory_items(
    transaction: RequestTransaction, parameters: Annotated[InventoryListParameters, Query()]
) -> InventoryPage | StreamingResponse:
    if parameters.format == "csv":
        return queries.export_inventory_items(transaction, parameters)
    return await queries.list_inventory_items(transaction, parameters)


@router.post("/inventory", status_code=201)
async def create_inventory_item(
    transaction: RequestTransaction, idempotency: Idempotency, body: InventoryItemCreate
) -> InventoryItemResponse:
    async def apply_write() -> InventoryItemResponse:
        item_id = await service.create_inventory_item(transaction, body)
        return await queries.get_inventory_item(transaction, item_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InventoryItemResponse, apply_write
    )


@router.get("/inventory/{item_id}")
async def get_inventory_item(
    transaction: RequestTransaction, item_id: UUID
) -> InventoryItemResponse:
    return await queries.get_inventory_item(transaction, item_id)


@router.put("/inventory/{item_id}")
async def update_inventory_item(
    transaction: RequestTransaction,
    idempotency: Idempotency,
    item_id: UUID,
    body: InventoryItemUpdate,
) -> InventoryItemResponse:
    async def apply_write() -> InventoryItemResponse:
        await service.update_inventory_item(transaction, item_id, body)
        return await queries.get_inventory_item(transaction, item_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InventoryItemResponse, apply_write
    )


@router.post("/inventory/{item_id}/adjust")
async def adjust_stock(
    transaction: RequestTransaction, idempotency: Idempotency, item_id: UUID, body: StockAdjustment
) -> InventoryItemResponse:
    async def apply_write() -> InventoryItemResponse:
        await service.adjust_stock(transaction, item_id, body)
        return await queries.get_inventory_item(transaction, item_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InventoryItemResponse, apply_write
    )


@router.get("/inventory/{item_id}/movements")
async def list_stock_movements(
    transaction: RequestTransaction, item_id: UUID, parameters: Annotated[PageParameters, Query()]
) -> Page[StockMovementResponse]:
    return await queries.list_stock_movements(transaction, item_id, parameters)
