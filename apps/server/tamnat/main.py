"""The production entry point: `python -m tamnat.main`."""

import gc

import httpx
import uvicorn
from fastapi import FastAPI

from tamnat.accounts.line_client import HttpLineClient
from tamnat.accounts.mailer import SmtpMailer
from tamnat.app import create_app
from tamnat.clock import SystemClock
from tamnat.config import ProductionSettings
from tamnat.context import AppContext
from tamnat.database import create_engine
from tamnat.logs import LOG_CONFIG
from tamnat.media.storage import DirectoryMediaStorage
from tamnat.notifications.push import SocketPushService
from tamnat.realtime import create_socket_server


def reduce_collection_pauses() -> None:
    """A full garbage collection blocks the event loop while it traverses every object."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(10_000)


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    socket_server = create_socket_server(settings)
    context = AppContext(
        settings=settings,
        engine=create_engine(settings),
        socket_server=socket_server,
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        line_client=HttpLineClient(settings, httpx.AsyncClient(base_url=settings.line_api_url)),
        push_service=SocketPushService(socket_server),
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
    app = create_app(context)
    reduce_collection_pauses()
    return app


def run_server() -> None:
    settings = ProductionSettings()
    uvicorn.run(
        "tamnat.main:create_production_app",
        factory=True,
        host=settings.listen_host,
        port=settings.port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.trusted_proxy_ips,
        log_config=LOG_CONFIG,
        # RequestLogMiddleware replaces it.
        access_log=False,
        # Compression costs about 100 KB of memory for each socket.
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    run_server()
