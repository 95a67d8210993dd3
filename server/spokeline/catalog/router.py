from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.catalog import queries, service
from spokeline.catalog.schemas import (
    BrandCreate,
    BrandListParameters,
    BrandResponse,
    BrandUpdate,
    ProductCreate,
    ProductListParameters,
    ProductPage,
    ProductResponse,
    ProductUpdate,
)
from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.labels import LabelList, list_labels
from spokeline.core.pagination import Page
from spokeline.idempotency.service import Idempotency, execute_idempotent_write
from spokeline.models.catalog import Product

router = APIRouter(tags=["catalog"])


@router.get("/brands")
async def list_brands(
    transaction: RequestTransaction, parameters: Annotated[BrandListParameters, Query()]
) -> Page[BrandResponse]:
    return await queries.list_brands(transaction, parameters)


@router.post("/brands", status_code=201)
async def create_brand(
    transaction: RequestTransaction, idempotency: Idempotency, body: BrandCreate
) -> BrandResponse:
    async def apply_write() -> BrandResponse:
        [brand_id] = await service.create_brands(transaction, [body])
        return await queries.get_brand(transaction, brand_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, BrandResponse, apply_write
    )


@router.get("/brands/{brand_id}")
async def get_brand(transaction: RequestTransaction, brand_id: UUID) -> BrandResponse:
    return await queries.get_brand(transaction, brand_id)


@router.put("/brands/{brand_id}")
async def update_brand(
    transaction: RequestTransaction, idempotency: Idempotency, brand_id: UUID, body: BrandUpdate
) -> BrandResponse:
    async def apply_write() -> BrandResponse:
        await service.update_brand(transaction, brand_id, body)
        return await queries.get_brand(transaction, brand_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, BrandResponse, apply_write
    )


@router.get("/products", response_model=ProductPage, responses=CSV_RESPONSES)
async def list_products(
    transaction: RequestTransaction, parameters: Annotated[ProductListParameters, Query()]
) -> ProductPage | StreamingResponse:
    if parameters.format == "csv":
        return queries.export_products(transaction, parameters)
    return await queries.list_products(transaction, parameters)


@router.post("/products", status_code=201)
async def create_product(
    transaction: RequestTransaction, idempotency: Idempotency, body: ProductCreate
) -> ProductResponse:
    async def apply_write() -> ProductResponse:
        product_id = await service.create_product(transaction, body)
        return await queries.get_product(transaction, product_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, ProductResponse, apply_write
    )


@router.get("/products/{product_id}")
async def get_product(transaction: RequestTransaction, product_id: UUID) -> ProductResponse:
    return await queries.get_product(transaction, product_id)


@router.put("/products/{product_id}")
async def update_product(
    transaction: RequestTransaction, idempotency: Idempotency, product_id: UUID, body: ProductUpdate
) -> ProductResponse:
    async def apply_write() -> ProductResponse:
        await service.update_product(transaction, product_id, body)
        return await queries.get_product(transaction, product_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, ProductResponse, apply_write
    )


@router.get("/categories")
async def list_categories(transaction: RequestTransaction) -> LabelList:
    return LabelList(items=await list_labels(transaction, Product.category))
