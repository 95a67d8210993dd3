from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from spokeline.billing import payment_queries, payment_service
from spokeline.billing.allocation import preview_allocation
from spokeline.billing.payment_schemas import (
    AllocationPreview,
    AllocationRequest,
    DealerPaymentCreate,
    PaymentCreate,
    PaymentListParameters,
    PaymentResponse,
    ReceiptResponse,
)
from spokeline.billing.queries import get_invoice
from spokeline.billing.schemas import Correction, InvoiceResponse
from spokeline.core.csv_export import CSV_RESPONSES
from spokeline.core.database import RequestTransaction
from spokeline.core.pagination import Page
from spokeline.idempotency.service import Idempotency, execute_idempotent_write

router = APIRouter()


@router.post("/invoices/{invoice_id}/payments", status_code=201)
async def record_invoice_payment(
    transaction: RequestTransaction, idempotency: Idempotency, invoice_id: UUID, body: PaymentCreate
) -> InvoiceResponse:
    async def apply_write() -> InvoiceResponse:
        await payment_service.record_invoice_payment(transaction, invoice_id, body)
        return await get_invoice(transaction, invoice_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, InvoiceResponse, apply_write
    )


@router.post("/dealers/{dealer_id}/payments", status_code=201)
async def record_dealer_payment(
    transaction: RequestTransaction,
    idempotency: Idempotency,
    dealer_id: UUID,
    body: DealerPaymentCreate,
) -> ReceiptResponse:
    async def apply_write() -> ReceiptResponse:
        receipt_id = await payment_service.record_dealer_payment(transaction, dealer_id, body)
        return await payment_queries.get_receipt(transaction, receipt_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, ReceiptResponse, apply_write
    )


@router.post("/dealers/{dealer_id}/payments/preview")
async def preview_dealer_payment(
    transaction: RequestTransaction, dealer_id: UUID, body: AllocationRequest
) -> AllocationPreview:
    return await preview_allocation(transaction, dealer_id, body)


@router.get("/payments", response_model=Page[PaymentResponse], responses=CSV_RESPONSES)
async def list_payments(
    transaction: RequestTransaction, parameters: Annotated[PaymentListParameters, Query()]
) -> Page[PaymentResponse] | StreamingResponse:
    if parameters.format == "csv":
        return await payment_queries.export_payments(transaction, parameters)
    return await payment_queries.list_payments(transaction, parameters)


@router.get("/payments/{payment_id}")
async def get_payment(transaction: RequestTransaction, payment_id: UUID) -> PaymentResponse:
    return await payment_queries.get_payment(transaction, payment_id)


@router.post("/payments/{payment_id}/reverse")
async def reverse_payment(
    transaction: RequestTransaction, idempotency: Idempotency, payment_id: UUID, body: Correction
) -> ReceiptResponse:
    async def apply_write() -> ReceiptResponse:
        receipt_id = await payment_service.reverse_payment(transaction, payment_id, body.reason)
        return await payment_queries.get_receipt(transaction, receipt_id)

    return await execute_idempotent_write(
        transaction, idempotency, body, ReceiptResponse, apply_write
    )
