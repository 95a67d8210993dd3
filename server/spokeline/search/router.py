from typing import Annotated

from fastapi import APIRouter, Query

from spokeline.core.database import RequestTransaction
from spokeline.search import queries
from spokeline.search.schemas import SearchParameters, SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    transaction: RequestTransaction, parameters: Annotated[SearchParameters, Query()]
) -> SearchResults:
    return await queries.search_records(transaction, parameters.q)
