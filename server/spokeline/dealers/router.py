from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.labels import LabelList, list_labels
from spokeline.dealers import queries, service
from spokeline.dealers.schemas import (
    DealerCreate,
    DealerListParameters,
    DealerPage,
    DealerResponse,
    DealerUpdate,
    DealerWithPassword,
)
from spokeline.idempotency.service import Idempotency, execute_idempotent_write
from spokeline.models.dealers import Dealer

router = APIRouter(tags=["dealers"])


@router.get("/dealers", response_model=DealerPage, responses=CSV_RESPONSES)
async def list_dealers(
    transaction: RequestTransaction, parameters: Annotated[DealerListParameters, Query()]
) -> DealerPage | StreamingResponse:
    if parameters.format == "csv":
        return queries.export_dealers(transaction, parameters)
    return await queries.list_dealers(transaction, parameters)


@router.post("/dealers", status_code=201)
async def create_dealer(
    transaction: RequestTransaction, idempotency: Idempotency, body: DealerCreate
) -> DealerWithPassword:
    async def apply_write() -> DealerWithPassword:
        dealer_id = await service.create_dealer(transaction, body)
        password = await service.issue_temporary_password(transaction, dealer_id)
        dealer = await queries.get_dealer(transaction, dealer_id)
        return DealerWithPassword(**vars(dealer), temporary_password=password)

    return await execute_idempotent_write(
        transaction, idempotency, body, DealerWithPassword, apply_write
    )


@router.get("/dealers/{dealer_id}")
async def get_dealer(transaction: RequestTransaction, dealer_id: UUID) -> DealerResponse:
    return await queries.get_dealer(transaction, dealer_id)


@router.put("/dealers/{dealer_id}")
async def update_dealer(
    transaction: RequestTransaction, idempotency: Idempotency, dealer_id: UUID, body: DealerUpdate
) -> DealerResponse:
    async def apply_write() -> DealerResponse:
        await service.update_dealer(transaction, dealer_id, body)
        return await queries.get_dealer(transaction, dealer_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, DealerResponse, apply_write
    )


@router.post("/dealers/{dealer_id}/reset-password")
async def reset_dealer_password(
    transaction: RequestTransaction, idempotency: Idempotency, dealer_id: UUID
) -> DealerWithPassword:
    async def apply_write() -> DealerWithPassword:
        password = await service.reset_dealer_password(transaction, dealer_id)
        dealer = await queries.get_dealer(transaction, dealer_id)
        return DealerWithPassword(**vars(dealer), temporary_password=password)

    return await execute_idempotent_write(
        transaction, idempotency, None, DealerWithPassword, apply_write
    )


@router.get("/regions")
async def list_regions(transaction: RequestTransaction) -> LabelList:
    return LabelList(items=await list_labels(transaction, Dealer.region))
