"""Pure ASGI middleware, because Starlette's BaseHTTPMiddleware costs a task a request."""

import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from spokeline.core.errors import ApiError
from spokeline.core.problems import ProblemResponse

logger = structlog.get_logger()

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE
MAX_FILE_BYTES = 10 * MEGABYTE
# Allows for the multipart boundaries and the other form fields.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 64 * 1024

_RESPONSE_HEADERS = [(b"cache-control", b"no-store"), (b"x-content-type-options", b"nosniff")]


class RequestContextMiddleware:
    """Gives each request an id, the common response headers and one log line."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Stays bound afterwards, so that uvicorn's log of an unhandled exception carries it.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                id_header = (b"x-request-id", request_id.encode())
                message["headers"] = [*message["headers"], *_RESPONSE_HEADERS, id_header]
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        finally:
            # The query string, headers and body are left out: they hold secrets and personal data.
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                client_address=scope["client"][0] if scope.get("client") else None,
            )


class BodyLimitMiddleware:
    """Replaces Starlette's RequestBodyLimitMiddleware, which answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        if scope["path"].startswith("/imports/"):
            max_bytes, detail = MAX_UPLOAD_BYTES, "Choose a file of 10 MB or less."
        else:
            max_bytes, detail = MAX_JSON_BYTES, "This request is larger than 1 MB."

        # The HTTP server has rejected a Content-Length that is not an integer.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await ProblemResponse(ApiError(413, "request_too_large", detail))(scope, receive, send)
            return

        byte_count = 0

        # A chunked body has no Content-Length.
        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_bytes:
                # FastAPI turns any other exception from reading a body into a 400.
                raise HTTPException(413, detail)
            return message

        await self._app(scope, receive_with_limit, send)
