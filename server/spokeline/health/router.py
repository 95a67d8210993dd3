from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from spokeline.core.database import RequestTransaction
from spokeline.core.schemas import Schema

router = APIRouter(tags=["health"])

_PING = text("SELECT 1")


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(transaction: RequestTransaction) -> HealthResponse:
    await transaction.execute(_PING)
    return HealthResponse(status="ok")
