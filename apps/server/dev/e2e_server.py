"""A server for end-to-end tests: `python -m dev.e2e_server`.

It has a temporary database and a manual clock, prints its address, and exits when its standard
input closes. Jobs run only when a test sets the clock.
"""

import socket
import sys
import threading
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import cast

import uvicorn
from fastapi import APIRouter
from sqlalchemy import inspect, text

from dev import line
from dev.context import create_dev_context, run_all_jobs
from dev.database import create_temporary_database, delete_all_rows
from dev.seed.city import seed_database
from dev.stand_ins import LoggingMailer, ManualClock
from tamnat.app import create_app
from tamnat.clock import SystemClock
from tamnat.context import AppContext, Context
from tamnat.database import Table
from tamnat.schemas import ApiModel, Instant

router = APIRouter(prefix="/dev")


class ClockUpdate(ApiModel):
    time: Instant


class ResetRequest(ClockUpdate):
    is_seeded: bool = False


@router.post("/reset")
async def reset_server(context: Context, body: ResetRequest) -> None:
    cast(ManualClock, context.clock).set_time(body.time)
    await delete_all_rows(context.engine)
    if body.is_seeded:
        await load_seed(context)


@router.put("/clock")
async def set_clock(context: Context, body: ClockUpdate) -> None:
    cast(ManualClock, context.clock).set_time(body.time)
    await run_all_jobs(context)


@router.get("/email-code")
async def get_email_code(context: Context, email: str) -> dict[str, str]:
    return {"code": cast(LoggingMailer, context.mailer).get_latest_code(email)}


async def load_seed(context: AppContext) -> None:
    """Seeding takes seconds, so it runs once, and later calls restore a copy of its rows."""
    async with context.engine.connect() as connection:
        has_copy = await connection.run_sync(lambda bind: inspect(bind).has_schema("seed"))
    if has_copy:
        await execute_for_each_table(context, "INSERT INTO {0} TABLE seed.{0}")
    else:
        await seed_database(context)
        await execute_for_each_table(
            context, "CREATE SCHEMA IF NOT EXISTS seed; CREATE TABLE seed.{0} AS TABLE {0}"
        )


async def execute_for_each_table(context: AppContext, statement_template: str) -> None:
    async with context.engine.begin() as connection:
        for table in Table.metadata.sorted_tables:
            await connection.execute(text(statement_template.format(table.name)))


def stop_when_input_closes(server: uvicorn.Server) -> None:
    sys.stdin.read()
    server.should_exit = True


def run_server() -> None:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        clock = ManualClock(SystemClock().get_time())
        app = create_app(create_dev_context(database_url, Path(media_directory), clock))
        app.include_router(line.router)
        app.include_router(router)
        config = uvicorn.Config(app, lifespan="off", log_level="warning", timeout_keep_alive=600)
        server = uvicorn.Server(config)
        listener = socket.create_server(("127.0.0.1", 0))
        threading.Thread(target=stop_when_input_closes, args=[server], daemon=True).start()
        print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        server.run([listener])


if __name__ == "__main__":
    run_server()
