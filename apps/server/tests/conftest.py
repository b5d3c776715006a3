"""The running application. `tests/fixtures.py` adds a store, its operators and a customer."""

import asyncio

import pytest
import uvicorn
from httpx import ASGITransport

from dev.context import create_dev_context
from dev.database import create_temporary_database, delete_all_rows
from dev.stand_ins import ManualClock
from tamnat.app import create_app
from tests.factories import Factory
from tests.helpers import ApiClient, SocketClient, parse_time, wait_until

pytest_plugins = ["tests.fixtures", "tests.money_fixtures"]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def session_app(database_url, tmp_path_factory):
    clock = ManualClock(parse_time("09:00"))
    context = create_dev_context(database_url, tmp_path_factory.mktemp("media"), clock)
    yield create_app(context)
    await context.engine.dispose()


@pytest.fixture
async def app(session_app):
    """An empty database at 09:00 on Friday 2027-01-15 in Bangkok. Jobs run only on demand."""
    context = session_app.state.context
    await delete_all_rows(context.engine)
    context.clock.set_time(parse_time("09:00"))
    context.push_service.pushes.clear()
    context.line_client.deauthorized_line_ids.clear()
    return session_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(ASGITransport(app))


@pytest.fixture(scope="session")
async def server_url(session_app):
    config = uvicorn.Config(session_app, port=0, lifespan="off", log_level="warning")
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    await server_task


@pytest.fixture
async def connect_socket(app, server_url):
    """Returns a function that opens a real socket with a session token."""
    clients = []

    async def connect_with_token(token):
        client = SocketClient()
        clients.append(client)
        await client.connect(server_url, auth={"token": token}, transports=["websocket"])
        return client

    yield connect_with_token
    for client in clients:
        await client.disconnect()
