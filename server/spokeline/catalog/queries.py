from typing import Any
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import Select, bindparam, func, select

from spokeline.catalog.schemas import (
    BrandListParameters,
    BrandResponse,
    ProductCounts,
    ProductListParameters,
    ProductPage,
    ProductResponse,
)
from spokeline.core.csv_export import export_statement
from spokeline.core.database import Transaction
from spokeline.core.labels import match_label
from spokeline.core.pagination import Page, SortOrder, fetch_page, fetch_page_rows
from spokeline.core.rows import convert_row, convert_rows
from spokeline.core.text_search import match_search_text
from spokeline.metrics.stock import select_qty_on_hand
from spokeline.models.catalog import Brand, Product

# The statement must join Brand.
IS_ORDERABLE = Product.active & Brand.active

_PRODUCT_COUNT = select(func.count()).where(Product.brand_id == Brand.id).scalar_subquery()
_SELECT_BRANDS = select(Brand.__table__, _PRODUCT_COUNT.label("product_count"))
_SELECT_BRAND = _SELECT_BRANDS.where(Brand.id == bindparam("brand_id"))
_BRAND_ORDER = SortOrder([Brand.search_text, Brand.id])

_SELECT_PRODUCTS = select(
    Product.__table__, Brand.name.label("brand_name"), Brand.active.label("brand_active")
).join(Brand, Brand.id == Product.brand_id)
_SELECT_PRODUCT = _SELECT_PRODUCTS.where(Product.id == bindparam("product_id"))
_PRODUCT_ORDER = SortOrder([Product.search_text, Product.id])
_EXPORT_COLUMNS = (
    "sku",
    "name",
    "brand",
    "category",
    "unit_price",
    "tax_rate_pct",
    "active",
    "id",
    "updated_at",
)


async def get_brand(transaction: Transaction, brand_id: UUID) -> BrandResponse:
    row = await transaction.fetch_row(_SELECT_BRAND, {"brand_id": brand_id})
    return convert_row(BrandResponse, row)


async def list_brands(
    transaction: Transaction, parameters: BrandListParameters
) -> Page[BrandResponse]:
    statement = _SELECT_BRANDS
    if parameters.q:
        statement = statement.where(match_search_text(Brand.search_text, parameters.q))
    if parameters.active is not None:
        statement = statement.where(Brand.active == parameters.active)
    return await fetch_page(transaction, statement, _BRAND_ORDER, parameters, BrandResponse)


def _filter_products(parameters: ProductListParameters) -> Select[Any]:
    statement = _SELECT_PRODUCTS
    if parameters.q:
        statement = statement.where(match_search_text(Product.search_text, parameters.q))
    if parameters.brand_id:
        statement = statement.where(Product.brand_id == parameters.brand_id)
    if parameters.category:
        statement = statement.where(match_label(Product.category, parameters.category))
    if parameters.active is not None:
        statement = statement.where(Product.active == parameters.active)
    if parameters.orderable is not None:
        statement = statement.where(IS_ORDERABLE if parameters.orderable else ~IS_ORDERABLE)
    return statement


async def _count_products(
    transaction: Transaction, parameters: ProductListParameters
) -> ProductCounts:
    counts = _filter_products(parameters.model_copy(update={"active": None})).with_only_columns(
        func.count().label("all"),
        func.count().filter(Product.active).label("active"),
        func.count().filter(~Product.active).label("inactive"),
        maintain_column_froms=True,
    )
    return convert_row(ProductCounts, await transaction.fetch_row(counts))


async def get_product(transaction: Transaction, product_id: UUID) -> ProductResponse:
    row = await transaction.fetch_row(_SELECT_PRODUCT, {"product_id": product_id})
    return convert_row(ProductResponse, row)


async def list_products(transaction: Transaction, parameters: ProductListParameters) -> ProductPage:
    statement = _filter_products(parameters)
    if parameters.dealer_id:
        statement = statement.add_columns(select_qty_on_hand(parameters.dealer_id))
    rows, next_cursor = await fetch_page_rows(transaction, statement, _PRODUCT_ORDER, parameters)
    return ProductPage(
        items=convert_rows(ProductResponse, rows),
        next_cursor=next_cursor,
        counts=None if parameters.cursor else await _count_products(transaction, parameters),
    )


def export_products(
    transaction: Transaction, parameters: ProductListParameters
) -> StreamingResponse:
    statement = _filter_products(parameters).add_columns(Brand.name.label("brand"))
    statement = _PRODUCT_ORDER.sort_statement(statement)
    return export_statement(transaction, "products", statement, _EXPORT_COLUMNS)
