from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.billing import invoice_service, payment_router, queries
from spokeline.billing.schemas import (
    Correction,
    InvoiceCreate,
    InvoiceIssue,
    InvoiceListParameters,
    InvoicePage,
    InvoicePreview,
    InvoicePreviewRequest,
    InvoiceResponse,
    InvoiceUpdate,
)
from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.money import calculate_totals
from spokeline.idempotency.service import Idempotency, execute_idempotent_write

router = APIRouter(tags=["billing"])
router.include_router(payment_router.router)


@router.get("/invoices", response_model=InvoicePage, responses=CSV_RESPONSES)
async def list_invoices(
    transaction: RequestTransaction, parameters: Annotated[InvoiceListParameters, Query()]
) -> InvoicePage | StreamingResponse:
    if parameters.format == "csv":
        return await queries.export_invoices(transaction, parameters)
    return await queries.list_invoices(transaction, parameters)


@router.post("/invoices", status_code=201)
async def create_invoice(
    transaction: RequestTransaction, idempotency: Idempotency, body: InvoiceCreate
) -> InvoiceResponse:
    async def apply_write() -> InvoiceResponse:
        invoice_id = await invoice_service.create_invoice(transaction, body)
        return await queries.get_invoice(transaction, invoice_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InvoiceResponse, apply_write
    )


@router.post("/invoices/preview")
async def preview_invoice(body: InvoicePreviewRequest) -> InvoicePreview:
    return InvoicePreview(**vars(calculate_totals(body.lines)))


@router.get("/invoices/{invoice_id}")
async def get_invoice(transaction: RequestTransaction, invoice_id: UUID) -> InvoiceResponse:
    return await queries.get_invoice(transaction, invoice_id)


@router.put("/invoices/{invoice_id}")
async def update_invoice(
    transaction: RequestTransaction, idempotency: Idempotency, invoice_id: UUID, body: InvoiceUpdate
) -> InvoiceResponse:
    async def apply_write() -> InvoiceResponse:
        await invoice_service.update_invoice(transaction, invoice_id, body)
        return await queries.get_invoice(transaction, invoice_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InvoiceResponse, apply_write
    )


@router.post("/invoices/{invoice_id}/issue")
async def issue_invoice(
    transaction: RequestTransaction,
    idempotency: Idempotency,
    invoice_id: UUID,
    body: InvoiceIssue | None = None,
) -> InvoiceResponse:
    async def apply_write() -> InvoiceResponse:
        updated_at = body.updated_at if body else None
        await invoice_service.issue_invoice(transaction, invoice_id, updated_at)
        return await queries.get_invoice(transaction, invoice_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InvoiceResponse, apply_write
    )


@router.post("/invoices/{invoice_id}/void")
async def void_invoice(
    transaction: RequestTransaction, idempotency: Idempotency, invoice_id: UUID, body: Correction
) -> InvoiceResponse:
    async def apply_write() -> InvoiceResponse:
        await invoice_service.void_invoice(transaction, invoice_id, body.reason)
        return await queries.get_invoice(transaction, invoice_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InvoiceResponse, apply_write
    )
