"""Loopback servers that replace the SMTP provider and LINE's API."""

import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

import jwt
from aiohttp import web
from aiosmtpd.smtp import SMTP

LINE_CHANNEL_ID = "1000"
LINE_CHANNEL_SECRET = "line-channel-secret"
LINE_ACCESS_TOKEN = "line-access-token"
LINE_ID_TOKEN = jwt.encode({"aud": LINE_CHANNEL_ID}, jwt.Key.load("k" * 32, "HS256"))


class SlowProtocol(asyncio.Protocol):
    """Sends a first line that never ends, in chunks too frequent for a read timeout."""

    def __init__(self, prefix):
        self.prefix = prefix

    def connection_made(self, transport):
        self.transport = transport
        self.send_chunk(self.prefix)

    def send_chunk(self, chunk):
        if not self.transport.is_closing():
            self.transport.write(chunk)
            asyncio.get_running_loop().call_later(0.1, self.send_chunk, b"a")


class MockServer:
    port = 0

    async def __aenter__(self):
        await self.listen(self.create_protocol)
        return self

    async def __aexit__(self, *_exception):
        self.listener.close()

    async def listen(self, create_protocol):
        loop = asyncio.get_running_loop()
        self.listener = await loop.create_server(create_protocol, "127.0.0.1", self.port)
        self.port = self.listener.sockets[0].getsockname()[1]

    @asynccontextmanager
    async def inject_fault(self, fault):
        """`fault` is "down" or "slow"."""
        self.listener.close()
        if fault == "slow":
            await self.listen(lambda: SlowProtocol(self.reply_prefix))
        try:
            yield
        finally:
            self.listener.close()
            await self.listen(self.create_protocol)


class MockSmtpServer(MockServer):
    reply_prefix = b"220 "

    def __init__(self):
        self.codes_by_recipient = {}
        self.refusals_by_recipient = {}

    def create_protocol(self):
        return SMTP(self, hostname="localhost", enable_SMTPUTF8=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals_by_recipient.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        body = message_from_bytes(envelope.content, policy=policy.default).get_content()
        self.codes_by_recipient[envelope.rcpt_tos[0]] = re.search("[0-9]{6}", body)[0]
        return "250 OK"


class MockLineServer(MockServer):
    reply_prefix = b"HTTP/1.1 200 "

    def create_protocol(self):
        return web.Server(self.handle_request)()

    async def handle_request(self, request):
        bodies_by_path = {
            "/oauth2/v2.1/token": {"access_token": LINE_ACCESS_TOKEN, "id_token": LINE_ID_TOKEN},
            "/oauth2/v2.1/verify": {"sub": "U" + "a" * 32, "aud": LINE_CHANNEL_ID, "name": "มะลิ"},
        }
        await request.read()
        response = web.json_response(bodies_by_path[request.path])
        # A kept-alive connection would bypass the next injected fault.
        response.force_close()
        return response
