from typing import Annotated

from fastapi import APIRouter, Query

from spokeline.activity import queries
from spokeline.activity.schemas import ActivityListParameters, ActivityResponse
from spokeline.core.database import RequestTransaction
from spokeline.core.pagination import Page

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activities(
    transaction: RequestTransaction, parameters: Annotated[ActivityListParameters, Query()]
) -> Page[ActivityResponse]:
    return await queries.list_activities(transaction, parameters)
