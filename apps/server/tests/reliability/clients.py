"""Clients of a server process."""

from ipaddress import IPv6Address
from uuid import uuid4

import httpx

from tests.factories import Factory
from tests.helpers import ApiClient

# Without keep-alive, no request reuses a connection to a process that was killed.
TRANSPORT = httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))
REQUEST_TIMEOUT_SECONDS = 20


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_client(server, token=None):
    """Each client appears to come through the proxy from an IP address of its own."""
    client = ApiClient(TRANSPORT, token=token)
    client.base_url = server.url
    client.timeout = REQUEST_TIMEOUT_SECONDS
    client.headers["X-Forwarded-For"] = str(IPv6Address(uuid4().int))
    return client


async def request_code(client, email):
    return await client.post("/auth/email/codes", json={"email": email})


async def start_line_sign_in(client):
    """Returns the credentials that the app holds after LINE's redirect."""
    body = await client.post_json("/auth/line/authorizations", returnUrl="tamnat://line-callback")
    return {"code": uuid4().hex, "state": body["state"], "codeVerifier": body["codeVerifier"]}


class ProcessFactory(Factory):
    def __init__(self, server, smtp_server):
        self.server = server
        self.smtp_server = smtp_server

    async def create_client(self, name="ต้น", phone="+66899999999"):
        """Signs in by e-mail. The client's `user_id` is the new user's."""
        anonymous_client, email = build_client(self.server), generate_email()
        await anonymous_client.post_json("/auth/email/codes", email=email)
        code = self.smtp_server.codes_by_recipient[email]
        session = await anonymous_client.post_json("/auth/email/sessions", email=email, code=code)

        client = build_client(self.server, session["token"])
        client.user_id = session["user"]["id"]
        (await client.put("/me", json={"name": name, "phone": phone})).raise_for_status()
        return client
