from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from railsight.core.database import SessionDep
from railsight.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: SessionDep) -> HealthResponse:
    """Check the database connection. A failure is a 503."""
    await session.execute(select(1))
    return HealthResponse()
