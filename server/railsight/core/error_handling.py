import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from pydantic import Field
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from railsight.core.errors import DomainError, ErrorCode, format_field_path
from railsight.core.schemas import ResponseModel

logger = logging.getLogger(__name__)

STATUS_BY_CODE = {
    ErrorCode.CODE_INCORRECT: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.CODE_ATTEMPTS_EXHAUSTED: 400,
    ErrorCode.IMPORT_FILE_INVALID: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.CURSOR_INVALID: 409,
    ErrorCode.RESEND_TOO_SOON: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.TIMEOUT: 504,
}
CODE_BY_HTTP_EXCEPTION_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str = Field(description="Technical English for logs. Not for display to players.")
    field: str | None = Field(default=None, description="The path of the invalid request field.")
    retry_after_seconds: int | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse},
    "5XX": {"model": ErrorResponse},
}


def build_error_response(
    status_code: int, error: ErrorResponse, extra_headers: Mapping[str, str] | None = None
) -> JSONResponse:
    headers = dict(extra_headers or {})
    if error.code is ErrorCode.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    return JSONResponse(error.model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    """Give every failure the body `ErrorResponse`."""

    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        body = ErrorResponse(
            code=error.code, message=str(error), retry_after_seconds=error.retry_after_seconds
        )
        return build_error_response(STATUS_BY_CODE[error.code], body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input is not echoed: it can contain a sign-in code or text that UTF-8 cannot encode.
        detail = error.errors()[0]
        body = ErrorResponse(
            code=ErrorCode.INVALID_REQUEST,
            message=detail["msg"],
            field=format_field_path(detail["loc"][1:]) or None,
        )
        return build_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_EXCEPTION_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(BrokerError)
    @app.exception_handler(DatabaseError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_unavailable_backend(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database or broker unavailable: %s", error)
        body = ErrorResponse(
            code=ErrorCode.SERVICE_UNAVAILABLE, message="The database or broker is unavailable."
        )
        return build_error_response(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and Uvicorn logs it.
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Internal server error.")
        return build_error_response(500, body)
