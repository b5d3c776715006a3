import asyncio
from collections import defaultdict
from datetime import datetime
from io import BytesIO
from uuid import uuid4

import httpx
import socketio
from PIL import Image
from pydantic_core import to_jsonable_python
from sqlalchemy import text

from tamnat.clock import BANGKOK

TEST_DATE = "2027-01-15"
WAIT_TIMEOUT_SECONDS = 10


def parse_time(time_of_day, date=TEST_DATE):
    return datetime.fromisoformat(f"{date}T{time_of_day}+07:00")


def format_time(iso_instant):
    return datetime.fromisoformat(iso_instant).astimezone(BANGKOK).strftime("%H:%M")


def get_error(response):
    return response.status_code, response.json()["code"]


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def sort_status_codes(responses):
    return sorted(response.status_code for response in responses)


def select_fields(row, *names):
    return tuple(row[name] for name in names)


def select_columns(rows, *names):
    return [select_fields(row, *names) for row in rows]


async def post_with_request_id(client, url, **fields):
    """Sends a new `requestId`, unless `fields` has one."""
    return await client.post(url, json={"requestId": uuid4()} | fields)


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 (the predicate has no event to wait on)
            await asyncio.sleep(0.005)


async def wait_for_blocked_query(engine, query_count=1):
    """Returns once `query_count` queries in the database of `engine` are waiting for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), engine.connect() as connection:
        while await connection.scalar(statement) < query_count:
            # pg_stat_activity is constant within a transaction.
            await connection.rollback()


def encode_image(image_format="JPEG", size=(60, 40), color="red", **options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


class ApiClient(httpx.AsyncClient):
    """Calls the API as `user`. UUIDs and datetimes may be passed in `json` and `params`."""

    def __init__(self, transport, user=None, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=transport, base_url="http://localhost", headers=headers)
        self.user = user
        self.token = token

    async def request(self, method, url, *, json=None, params=None, **options):
        json, params = to_jsonable_python([json, params])
        return await super().request(method, url, json=json, params=params, **options)

    async def get_json(self, url, **params):
        """Fails on an error response, and omits `params` that are None."""
        given_params = {name: value for name, value in params.items() if value is not None}
        return parse_success(await self.get(url, params=given_params))

    async def post_json(self, url, **body):
        """Fails on an error response."""
        return parse_success(await self.post(url, json=body))

    async def upload_file(self, content, purpose="photo", file_name="photo.jpg"):
        files = {"file": (file_name, content)}
        return await self.post("/media", params={"purpose": purpose}, files=files)


class SocketClient(socketio.AsyncClient):
    """Records the payloads of every event that it receives."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.payloads_by_event = defaultdict(list)
        self.on("*", lambda event, payload: self.payloads_by_event[event].append(payload))

    async def wait_for_event(self, event):
        await wait_until(lambda: self.payloads_by_event[event])
        return self.payloads_by_event[event].pop(0)

    async def list_received_payloads(self, event):
        """A round trip comes first, so that everything emitted earlier has arrived."""
        await self.call("slots:subscribe", {"branchId": None})
        return self.payloads_by_event[event]
