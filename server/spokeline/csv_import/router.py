from fastapi import APIRouter

router = APIRouter(tags=["csv_import"])
