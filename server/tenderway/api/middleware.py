import logging
import time
from secrets import token_hex

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tenderway.api.error_handlers import build_error_response
from tenderway.core.errors import ErrorCode
from tenderway.core.log_format import current_request_id
from tenderway.core.ports import Clock
from tenderway.core.settings import WEBSITE_BASE_PATH

logger = logging.getLogger("tenderway.requests")

API_HEADERS = [(b"cache-control", b"no-store"), (b"x-content-type-options", b"nosniff")]
WEBSITE_HEADERS = [
    (b"cache-control", b"no-cache"),
    (b"x-content-type-options", b"nosniff"),
    # Map tile requests must not carry the page's URL, which can hold a search for a patient.
    (b"referrer-policy", b"strict-origin"),
    (
        b"content-security-policy",
        b"default-src 'self'; img-src * data: blob:; style-src 'self' 'unsafe-inline'; "
        b"frame-src blob:; frame-ancestors 'none'; base-uri 'none'",
    ),
]


class RequestMiddleware:
    """Adds the common response headers and logs one line per request."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = token_hex(8)
        current_request_id.set(request_id)
        start_time_s = time.perf_counter()
        is_website = scope["path"].startswith(WEBSITE_BASE_PATH)
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [
                    *message["headers"],
                    *(WEBSITE_HEADERS if is_website else API_HEADERS),
                    (b"x-request-id", request_id.encode()),
                    (b"x-server-time", self._clock.get_time().isoformat().encode()),
                ]
            await send(message)

        async def send_response(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            if status_code != 413:
                await send_with_headers(message)
            elif message["type"] == "http.response.start":
                # Starlette's body limit answers in plain text and bypasses the error handlers.
                response = build_error_response(
                    413, ErrorCode.REQUEST_TOO_LARGE, "request body exceeds the size limit"
                )
                await response(scope, receive, send_with_headers)

        try:
            await self._app(scope, receive, send_response)
        except Exception:
            # Starlette's own 500 response would bypass this middleware's headers.
            if status_code is None:
                response = build_error_response(
                    500, ErrorCode.INTERNAL_ERROR, "unexpected server error"
                )
                await response(scope, receive, send_response)
            raise
        finally:
            # The query string is left out, because a search can hold a patient's name.
            logger.info(
                "%s %s",
                scope["method"],
                scope["path"],
                extra={
                    "status": status_code,
                    "duration_ms": round((time.perf_counter() - start_time_s) * 1000, 1),
                },
            )
