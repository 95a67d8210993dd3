from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.pagination import Page
from spokeline.customers import queries, service
from spokeline.customers.schemas import (
    CustomerCreate,
    CustomerListParameters,
    CustomerResponse,
    CustomerUpdate,
)
from spokeline.idempotency.service import Idempotency, execute_idempotent_write

router = APIRouter(tags=["customers"])


@router.get("/customers", response_model=Page[CustomerResponse], responses=CSV_RESPONSES)
async def list_customers(
    transaction: RequestTransaction, parameters: Annotated[CustomerListParameters, Query()]
) -> Page[CustomerResponse] | StreamingResponse:
    if parameters.format == "csv":
        return queries.export_customers(transaction, parameters)
    return await queries.list_customers(transaction, parameters)


@router.post("/customers", status_code=201)
async def create_customer(
    transaction: RequestTransaction, idempotency: Idempotency, body: CustomerCreate
) -> CustomerResponse:
    async def apply_write() -> CustomerResponse:
        customer_id = await service.create_customer(transaction, body)
        return await queries.get_customer(transaction, customer_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, CustomerResponse, apply_write
    )


@router.get("/customers/{customer_id}")
async def get_customer(transaction: RequestTransaction, customer_id: UUID) -> CustomerResponse:
    return await queries.get_customer(transaction, customer_id)


@router.put("/customers/{customer_id}")
async def update_customer(
    transaction: RequestTransaction,
    idempotency: Idempotency,
    customer_id: UUID,
    body: CustomerUpdate,
) -> CustomerResponse:
    async def apply_write() -> CustomerResponse:
        await service.update_customer(transaction, customer_id, body)
        return await queries.get_customer(transaction, customer_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, CustomerResponse, apply_write
    )
