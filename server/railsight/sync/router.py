from typing import Annotated

from fastapi import APIRouter, Query

from railsight.auth.dependencies import CurrentToken
from railsight.core.database import SessionDep
from railsight.core.routing import LimitedRoute
from railsight.sync import service
from railsight.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"], route_class=LimitedRoute)


@router.post("/push")
async def push_records(body: PushRequest, token: CurrentToken, session: SessionDep) -> PushResponse:
    """Merge up to 500 records and 2 MiB. Idempotent. Each record is validated separately."""
    return await service.push_records(session, token, body.records)


@router.get("/pull")
async def pull_records(
    token: CurrentToken,
    session: SessionDep,
    since: Annotated[str | None, Query(description="The previous pull's `cursor`.")] = None,
) -> PullResponse:
    """Return a page of the changes after `since`. A cursor of another epoch is a 409."""
    return await service.pull_records(session, token, since)
