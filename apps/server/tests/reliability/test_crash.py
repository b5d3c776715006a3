"""Kills the server while bookings and approvals are half written, then repeats every request."""

import asyncio
from dataclasses import dataclass
from functools import partial
from uuid import uuid4

import httpx
import pytest

from tests.factories import create_branch, create_service, create_staff, create_store
from tests.reliability.database_faults import block_writes, wait_for_blocked_write
from tests.reliability.dataset import build_booking_body, enable_deposits, submit_topup, upload_slip

CUSTOMER_COUNT = 8


@dataclass
class CrashResult:
    store_id: str
    acknowledged_responses: list
    interrupted_results: list
    retry_responses: list


async def prepare_requests(factory, owner_client, store):
    """For each customer with 300 baht: a booking with a 100-baht deposit, and a slip's approval."""
    store_url = f"/stores/{store['id']}"
    branch = await create_branch(owner_client, store)
    service = await create_service(owner_client, store)
    await create_staff(owner_client, branch, service)
    await enable_deposits(owner_client, store)

    bookings, approvals = [], []
    for index in range(CUSTOMER_COUNT):
        client = await factory.create_client()
        topup = await submit_topup(client, store, await upload_slip(client, index))
        url = f"{store_url}/customers/{client.user_id}/balance-adjustments"
        await owner_client.post_json(url, requestId=uuid4(), amountSatang=30_000, reason="ยอดยกมา")
        body = build_booking_body(branch, service, f"{10 + index}:00")
        bookings.append(partial(client.post, "/bookings", json=body))
        approvals.append(partial(owner_client.post, f"{store_url}/topups/{topup['id']}/approve"))
    return bookings, approvals


def send_requests(requests):
    return asyncio.gather(*(send_request() for send_request in requests), return_exceptions=True)


def list_ids(responses):
    return [response.json()["id"] for response in responses]


@pytest.fixture(scope="module")
async def crash_result(server, factory, database, server_database_url):
    owner_client = await factory.create_client()
    store = await create_store(owner_client)
    bookings, approvals = await prepare_requests(factory, owner_client, store)
    # Each interrupted request has a wallet of its own, so both kinds reach their last write.
    acknowledged_requests = bookings[2:] + approvals[:-2]
    interrupted_requests = bookings[:2] + approvals[-2:]

    acknowledged_responses = await send_requests(acknowledged_requests)
    with block_writes(server_database_url, "notifications"):
        pending_results = send_requests(interrupted_requests)
        await wait_for_blocked_write(database, connection_count=3)
        server.kill()
    interrupted_results = await pending_results

    await server.start()
    retry_responses = await send_requests(acknowledged_requests + interrupted_requests)
    return CrashResult(store["id"], acknowledged_responses, interrupted_results, retry_responses)


def test_uncommitted_request_is_not_acknowledged(crash_result):
    failures = [
        isinstance(result, httpx.TransportError) for result in crash_result.interrupted_results
    ]

    assert failures == [True] * 4


def test_every_retry_succeeds(crash_result):
    assert [response.is_success for response in crash_result.retry_responses] == [True] * 16


def test_retry_returns_acknowledged_row(crash_result):
    assert list_ids(crash_result.retry_responses[:12]) == list_ids(
        crash_result.acknowledged_responses
    )


def test_each_booking_is_stored_once(crash_result, database):
    rows = database.execute(
        "SELECT status FROM bookings WHERE store_id = %s", [crash_result.store_id]
    )

    assert rows.fetchall() == [("confirmed",)] * 8


def test_each_ledger_has_three_entries_that_sum_to_balance(crash_result, database):
    query = """
        SELECT count(*), sum(amount_satang), balance_satang
        FROM wallets JOIN wallet_entries USING (store_id, customer_id)
        WHERE store_id = %s AND settled_at IS NOT NULL
        GROUP BY customer_id, balance_satang
    """

    assert (
        database.execute(query, [crash_result.store_id]).fetchall() == [(3, 125_000, 125_000)] * 8
    )
