from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rainsweep.api.dependencies import RequestSession
from rainsweep.api.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return Health(status="ok")
