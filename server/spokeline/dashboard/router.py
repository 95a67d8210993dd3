from fastapi import APIRouter

from spokeline.core.database import RequestTransaction
from spokeline.dashboard import queries
from spokeline.dashboard.schemas import DashboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(transaction: RequestTransaction) -> DashboardResponse:
    return await queries.get_dashboard(transaction)
