import asyncio

import pytest

from tests.helpers import get_error
from tests.reliability.database_faults import (
    block_writes,
    drop_connections,
    refuse_connections,
    wait_for_blocked_write,
)
from tests.reliability.dataset import build_booking_body, build_message_payload


@pytest.fixture(autouse=True)
async def replace_dropped_connections(anonymous_client, settings):
    """Uses each pooled connection, so that no later test receives one that was dropped."""
    yield
    for _ in range(int(settings["DATABASE_POOL_SIZE"]) * 2):
        await anonymous_client.get("/health")


async def test_server_recovers_from_database_outage(
    anonymous_client, database, server_database_url
):
    with refuse_connections(database, server_database_url):
        responses = [await anonymous_client.get("/health"), await anonymous_client.get("/health")]

    assert list(map(get_error, responses)) == [(503, "database_unavailable")] * 2
    assert await anonymous_client.get_json("/health") == {"isHealthy": True}


async def test_dropped_connections_fail_at_most_one_request(anonymous_client, database):
    await asyncio.gather(*(anonymous_client.get("/health") for _ in range(10)))

    drop_connections(database)
    await anonymous_client.get("/health")
    responses = await asyncio.gather(*(anonymous_client.get("/health") for _ in range(10)))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.usefixtures("staff")
async def test_booking_that_loses_its_connection_is_retryable(
    customer_client, branch, service, database, server_database_url
):
    body = build_booking_body(branch, service)
    with block_writes(server_database_url, "notifications"):
        request = asyncio.create_task(customer_client.post("/bookings", json=body))
        await wait_for_blocked_write(database)
        drop_connections(database)
        failed_response = await request

    booking = await customer_client.post_json("/bookings", **body)

    page = await customer_client.get_json("/me/bookings")
    assert get_error(failed_response) == (503, "database_unavailable")
    assert [item["id"] for item in page["items"]] == [booking["id"]]


async def test_message_sent_during_outage_is_retryable_on_same_socket(
    customer_client, store, open_socket, database, server_database_url
):
    socket = await open_socket(customer_client)
    payload = build_message_payload(customer_client, store, "สวัสดี")

    with refuse_connections(database, server_database_url):
        failed_reply = await socket.call("message:send", payload)
    retry_reply = await socket.call("message:send", payload)

    assert failed_reply["error"]["code"] == "database_unavailable"
    assert retry_reply["data"]["text"] == "สวัสดี"
