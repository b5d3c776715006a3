"""Points the shared fixtures at a production process, which has the system clock.

Its database is never emptied, so each test creates the users and the store that it needs.
"""

from contextlib import AsyncExitStack

import psycopg
import pytest

from dev.database import create_temporary_database
from tests.helpers import SocketClient
from tests.reliability import mocks
from tests.reliability.clients import REQUEST_TIMEOUT_SECONDS, ProcessFactory, build_client
from tests.reliability.dataset import create_dataset
from tests.reliability.processes import ServerProcess


@pytest.fixture(scope="session")
def server_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database(server_database_url):
    with psycopg.connect(
        server_database_url, autocommit=True, application_name="tests"
    ) as connection:
        yield connection


@pytest.fixture(scope="session")
async def smtp_server():
    async with mocks.MockSmtpServer() as server:
        yield server


@pytest.fixture(scope="session")
async def line_server():
    async with mocks.MockLineServer() as server:
        yield server


@pytest.fixture(scope="session")
def settings(server_database_url, smtp_server, line_server, tmp_path_factory):
    return {
        "DATABASE_URL": server_database_url,
        "DATABASE_POOL_SIZE": "5",
        "SECRET_KEY": "s" * 32,
        "CORS_ORIGINS": '["https://app.example.com"]',
        "MEDIA_DIRECTORY": tmp_path_factory.mktemp("media"),
        "LINE_API_URL": f"http://127.0.0.1:{line_server.port}",
        "LINE_CHANNEL_ID": mocks.LINE_CHANNEL_ID,
        "LINE_CHANNEL_SECRET": mocks.LINE_CHANNEL_SECRET,
        "LIFF_CHANNEL_SECRETS": f'{{"{mocks.LINE_CHANNEL_ID}": "{mocks.LINE_CHANNEL_SECRET}"}}',
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "no-reply@example.com",
        "UPSTREAM_TIMEOUT_SECONDS": "3",
    }


@pytest.fixture(scope="session")
async def server(settings, tmp_path_factory):
    async with ServerProcess(tmp_path_factory.mktemp("server"), settings) as process:
        yield process


@pytest.fixture(scope="module")
def factory(server, smtp_server):
    return ProcessFactory(server, smtp_server)


@pytest.fixture
def anonymous_client(server):
    return build_client(server)


@pytest.fixture(scope="module")
async def dataset(factory, database):
    return await create_dataset(factory, database)


@pytest.fixture
async def open_socket():
    """Returns a function that opens a socket with a client's server and token."""

    async def open_client_socket(client):
        socket = SocketClient()
        exit_stack.push_async_callback(socket.disconnect)
        await socket.connect(
            str(client.base_url),
            auth={"token": client.token},
            transports=["websocket"],
            wait_timeout=REQUEST_TIMEOUT_SECONDS,
        )
        return socket

    async with AsyncExitStack() as exit_stack:
        yield open_client_socket
