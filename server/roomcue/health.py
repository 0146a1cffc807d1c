from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from roomcue.dependencies import Context
from roomcue.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    """Succeeds while the database answers."""
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
