"""Logging that omits user data."""

import logging
import time
import traceback
from typing import Any

import psycopg
from starlette.types import ASGIApp, Message, Receive, Scope, Send

request_logger = logging.getLogger("tamnat.requests")


def describe_exception(error: BaseException) -> str:
    """Omits the message, which can quote the rejected row or input."""
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.OperationalError):
        return f"{name}: {error.diag.message_primary or error}"
    if isinstance(error, psycopg.IntegrityError):
        return f"{name}: {error.diag.constraint_name or error.diag.column_name}"
    if isinstance(error, OSError) and error.strerror:
        return f"{name}: {error.strerror}"
    return name


def format_traceback(error: BaseException) -> str:
    text = "".join(traceback.format_tb(error.__traceback__)) + describe_exception(error)
    return f"{text}\nCaused by:\n{format_traceback(error.__cause__)}" if error.__cause__ else text


class RedactingFormatter(logging.Formatter):
    def formatException(self, exc_info: Any) -> str:  # noqa: N802 (overrides logging.Formatter)
        return format_traceback(exc_info[1])


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, libraries log URLs and socket payloads.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "tamnat": {"level": "INFO"},
        # Without a level, each of these adds a handler that bypasses the formatter.
        "socketio.server": {"level": "ERROR"},
        "engineio.server": {"level": "ERROR"},
    },
}


class RequestLogMiddleware:
    """Logs the route's template, because a URL can hold coordinates, signatures and codes."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_path = scope["route"].path if "route" in scope else "-"
                duration_ms = (time.perf_counter() - start_time) * 1000
                request_logger.info(
                    "%s %s %d %.0fms", scope["method"], route_path, message["status"], duration_ms
                )
            await send(message)

        await self.app(scope, receive, log_and_send if scope["type"] == "http" else send)
