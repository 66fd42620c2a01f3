from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import Database
from app.errors import describe_errors
from app.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(database: Database) -> HealthResponse:
    await database.exec(select(1))
    return HealthResponse(status="ok")
