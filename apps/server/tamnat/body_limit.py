"""Refuses an oversize request body before it has been read whole."""

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tamnat.errors import ErrorCode
from tamnat.media.limits import MEGABYTE, SizeLimit, get_upload_limit

JSON_LIMIT = SizeLimit(1 * MEGABYTE, ErrorCode.BODY_TOO_LARGE)
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def check_body_size(request: Request, size_bytes: int) -> None:
    if request.scope["path"] == "/media":
        upload_limit = get_upload_limit(request.query_params.get("purpose"))
        upload_limit.check_size(size_bytes - MULTIPART_OVERHEAD_BYTES)
    else:
        JSON_LIMIT.check_size(size_bytes)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            request = Request(scope)
            check_body_size(request, int(request.headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(request, received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
