from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from railsight.auth import service
from railsight.auth.codes import CODE_LIFETIME
from railsight.auth.dependencies import CurrentToken
from railsight.auth.rate_limits import RESEND_INTERVAL
from railsight.auth.schemas import CodeRequest, CodeResponse, VerifyRequest, VerifyResponse
from railsight.auth.tasks import send_sign_in_code
from railsight.auth.tokens import revoke_token
from railsight.core.database import SessionDep
from railsight.core.routing import LimitedRoute
from railsight.core.settings import SettingsDep

router = APIRouter(prefix="/auth", tags=["auth"], route_class=LimitedRoute)


@router.post("/request-code", status_code=202)
async def request_code(
    body: CodeRequest, request: Request, session: SessionDep, settings: SettingsDep
) -> CodeResponse:
    """Mail a sign-in code. The response is the same for known and unknown addresses."""
    client_host = request.client.host if request.client else ""
    code_id = await service.create_code_request(session, settings, body, client_host)
    await run_in_threadpool(send_sign_in_code.delay, code_id)
    return CodeResponse(
        resend_after_seconds=RESEND_INTERVAL.seconds, expires_in_seconds=CODE_LIFETIME.seconds
    )


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, session: SessionDep, settings: SettingsDep
) -> VerifyResponse:
    """Exchange the newest mailed code for a bearer token. A wrong or expired code is a 400."""
    return await service.verify_code(session, settings, body)


@router.post("/sign-out", status_code=204)
async def sign_out(token: CurrentToken, session: SessionDep) -> None:
    """Revoke the request's token."""
    await revoke_token(session, token)
