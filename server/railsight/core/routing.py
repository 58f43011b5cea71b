"""Route classes that limit the request body's size, parse JSON strictly and disable caching.

FastAPI's `max_body_size` responds in plain text, which lacks the error code that the app reads.
"""

import json
from collections.abc import AsyncGenerator, Callable, Coroutine
from typing import Any, NoReturn

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute

MEBIBYTE = 1024 * 1024


def reject_json_constant(name: str) -> NoReturn:
    raise ValueError(f"{name} is not valid JSON")


class LimitedRequest(Request):
    def __init__(self, request: Request, max_body_bytes: int) -> None:
        super().__init__(request.scope, request.receive)
        self.max_body_bytes = max_body_bytes

    async def stream(self) -> AsyncGenerator[bytes, None]:
        self.check_body_size(int(self.headers.get("content-length", 0)))
        # A chunked body declares no length.
        received_bytes = 0
        async for chunk in super().stream():
            received_bytes += len(chunk)
            self.check_body_size(received_bytes)
            yield chunk

    async def json(self) -> Any:
        try:
            return json.loads(await self.body(), parse_constant=reject_json_constant)
        except (ValueError, RecursionError) as error:
            raise HTTPException(400, f"The request body is not valid JSON: {error}") from error

    def check_body_size(self, byte_count: int) -> None:
        if byte_count > self.max_body_bytes:
            raise HTTPException(413, f"The request body exceeds {self.max_body_bytes} bytes.")


class LimitedRoute(APIRoute):
    max_body_bytes = 2 * MEBIBYTE

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            response = await handle_request(LimitedRequest(request, self.max_body_bytes))
            # Without this header, a phone's HTTP cache may store a pull and replay it.
            response.headers["Cache-Control"] = "no-store"
            return response

        return handle_limited_request


class UploadRoute(LimitedRoute):
    max_body_bytes = 50 * MEBIBYTE
