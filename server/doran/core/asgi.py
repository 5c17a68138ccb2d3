"""ASGI middleware around Django. Unlike Django middleware, it costs a request no thread switch."""

import time
import uuid

import structlog
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger(__name__)


def log_requests(application: ASGIApp) -> ASGIApp:
    """Gives each request or socket an id, and logs one record when it ends.

    The id is on every record of the request and of the tasks that it queues, and is returned in
    `X-Request-Id`.
    """

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid.uuid4().hex
        started_at = time.perf_counter()
        status = None

        async def send_with_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await application(scope, receive, send_with_id)
            finally:
                logger.info(
                    "request_finished",
                    method=scope.get("method", "WEBSOCKET"),
                    path=scope["path"],
                    status=status,
                    duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                )

    return handle_request


def limit_request_body(application: ASGIApp, *, max_bytes: int) -> ASGIApp:
    """Starlette's body limit, with its plain-text 413 replaced by the API's error shape."""
    limited_application = RequestBodyLimitMiddleware(application, max_body_size=max_bytes)
    error = {"code": "file_too_large", "message": "The request body exceeds the upload limit"}

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_or_refuse(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == 413:
                is_refused = True
                await JSONResponse(error, status_code=413)(scope, receive, send)
            elif not is_refused:
                await send(message)

        await limited_application(scope, receive, send_or_refuse)

    return handle_request
