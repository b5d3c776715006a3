"""The processes that the tests start, each on a free loopback port."""

import asyncio
import socket
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
POLL_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def poll_until(async_predicate):
    async with asyncio.timeout(POLL_TIMEOUT_SECONDS):
        while not await async_predicate():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(0.02)


class Process:
    def __init__(self, command, directory, port, environment=None):
        self.command = command
        self.directory = directory
        self.port = port
        self.environment = environment
        self.log_path = directory / f"{port}.log"

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception):
        self.kill()

    async def start(self):
        self.spawn()
        try:
            await poll_until(self.is_listening)
        except BaseException:
            self.kill()
            raise

    def spawn(self):
        with self.log_path.open("a") as log:
            self.popen = subprocess.Popen(
                self.command, cwd=self.directory, env=self.environment, stdout=log, stderr=log
            )

    def kill(self):
        self.popen.kill()
        self.popen.wait()

    async def is_listening(self):
        assert self.popen.poll() is None, self.read_log()
        with suppress(ConnectionRefusedError), socket.create_connection(("127.0.0.1", self.port)):
            return True
        return False

    def read_log(self):
        return self.log_path.read_text()


class ServerProcess(Process):
    """The production entry. It inherits no variable and finds no `.env` file."""

    def __init__(self, directory, settings):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        environment = {
            **settings,
            "PYTHONPATH": SERVER_DIRECTORY,
            "PORT": str(port),
            "PUBLIC_URL": self.url,
        }
        super().__init__([sys.executable, "-m", "tamnat.main"], directory, port, environment)


class RedisProcess(Process):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, directory, port)
