from datetime import UTC, datetime

from fastapi import APIRouter, UploadFile
from fastapi.responses import StreamingResponse

from railsight.account import importing, service
from railsight.account.schemas import ExportFile, ImportResponse
from railsight.auth.dependencies import CurrentToken
from railsight.core.database import SessionDep, SessionFactoryDep
from railsight.core.routing import UploadRoute

router = APIRouter(prefix="/account", tags=["account"], route_class=UploadRoute)


@router.get("/export", response_model=ExportFile)
async def export_records(
    token: CurrentToken, session_factory: SessionFactoryDep
) -> StreamingResponse:
    """Stream the user's undeleted records as a JSON file."""
    now = datetime.now(UTC)
    return StreamingResponse(
        service.stream_export(session_factory, token.user_id, now),
        media_type="application/json",
        headers={"Content-Disposition": f'attachment; filename="railsight-{now:%Y-%m-%d}.json"'},
    )


@router.post("/import")
async def import_records(
    file: UploadFile, token: CurrentToken, session: SessionDep
) -> ImportResponse:
    """Restore missing and deleted records from an export of up to 50 MiB."""
    return await importing.import_records(session, token, file.file)


@router.delete("", status_code=204)
async def delete_account(token: CurrentToken, session: SessionDep) -> None:
    """Delete the user with all records and tokens."""
    await service.delete_account(session, token.user_id)
