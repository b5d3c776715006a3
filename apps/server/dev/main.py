"""The development entry point: `python -m dev.main`."""

import logging
import os

import uvicorn
from fastapi import FastAPI

from dev import line
from dev.context import MEDIA_DIRECTORY, create_dev_context
from dev.database import get_database_url, prepare_database
from tamnat.app import create_app
from tamnat.clock import SystemClock


def create_dev_app() -> FastAPI:
    logging.basicConfig(format="[server] %(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    app = create_app(create_dev_context(get_database_url(), MEDIA_DIRECTORY, SystemClock()))
    app.include_router(line.router)
    return app


if __name__ == "__main__":
    prepare_database(get_database_url())
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        # Every interface, so that a phone on the same network can connect.
        host="0.0.0.0",
        port=int(os.environ.get("EXPO_PUBLIC_API_PORT", "8000")),
        reload=True,
        reload_dirs=["tamnat", "dev"],
        access_log=False,
    )
