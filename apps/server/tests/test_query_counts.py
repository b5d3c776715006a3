"""A list runs as many queries for several rows as it does for one."""

from typing import NamedTuple
from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.factories import create_staff, create_store
from tests.helpers import TEST_DATE, parse_time
from tests.list_rows import (
    NEXT_DATE,
    create_catalog,
    create_conflict_and_waitlist_entry,
    create_reviewed_booking,
    create_walk_in,
    extend_catalog,
    redeem_new_reward,
    send_chat_image,
    submit_topup,
)

PERIOD = f"firstDate={TEST_DATE}&lastDate={NEXT_DATE}"


class Measurement(NamedTuple):
    query_count: int
    response_bytes: int


def assert_only_response_grew(initial, final):
    assert final.response_bytes > initial.response_bytes
    assert final.query_count == initial.query_count


@pytest.fixture
def add_rows(factory, owner_client, connect_socket):
    """Returns a function that adds a row to every list of a customer and a store."""

    async def add_customer_rows(customer, ids):
        store_url = f"/stores/{ids['storeId']}"
        await create_conflict_and_waitlist_entry(owner_client, customer, ids)
        await create_reviewed_booking(owner_client, customer, ids)
        await create_walk_in(owner_client, customer, ids)
        await submit_topup(customer, ids)
        topup = await submit_topup(customer, ids)
        await owner_client.post_json(f"{store_url}/topups/{topup['id']}/approve")
        await redeem_new_reward(owner_client, customer, ids)
        await send_chat_image(await connect_socket(customer.token), customer, ids)
        await customer.put(f"/me/favourites/{ids['storeId']}")
        period = {"startsAt": parse_time("08:00"), "endsAt": parse_time("18:00")}
        await owner_client.post_json(f"{store_url}/promotions", title=str(uuid4()), **period)
        await factory.create_staff_client(owner_client, {"id": ids["storeId"]})

    return add_customer_rows


@pytest.fixture
async def ids(owner_client, customer_client, store, add_rows):
    """The ids of a store whose lists, like the customer's, each have their first rows."""
    ids = await create_catalog(owner_client, store)
    await add_rows(customer_client, ids)
    return ids


@pytest.fixture
def measure_request(context, customer_client, ids):
    """Returns a function that sends a GET request and returns its `Measurement`."""

    async def send_request(client, url_template):
        statements = []

        def record_statement(statement, **_arguments):
            statements.append(statement)

        url = url_template.format(**ids, customerId=customer_client.user.id)
        listener = (context.engine.sync_engine, "before_cursor_execute", record_statement)
        event.listen(*listener, named=True)
        response = await client.get(url)
        event.remove(*listener)
        return Measurement(len(statements), len(response.raise_for_status().content))

    return send_request


@pytest.mark.parametrize(
    "url",
    [
        "/discovery/branches",
        "/discovery/branches?lat=13.7&lng=100.5",
        "/discovery/favourites",
        "/me/bookings",
        "/me/bookings?isUpcoming=false",
        "/me/conversations",
        "/me/deletion/blockers",
        "/me/favourites",
        "/me/notifications",
        "/me/store-accounts",
        "/me/waitlist",
    ],
)
async def test_query_count_is_constant_as_customer_uses_more_stores(
    owner_client, customer_client, add_rows, measure_request, url
):
    initial = await measure_request(customer_client, url)
    new_ids = await create_catalog(owner_client, await create_store(owner_client))
    await add_rows(customer_client, new_ids)

    final = await measure_request(customer_client, url)

    assert_only_response_grew(initial, final)


@pytest.mark.parametrize(
    "url",
    [
        "/branches/{branchId}/conflicts",
        "/branches/{branchId}/queue",
        "/branches/{branchId}/schedule?date=" + NEXT_DATE,
        "/branches/{branchId}/time-off",
        "/discovery/stores/{storeId}",
        "/stores/{storeId}/conversations",
        "/stores/{storeId}/customers",
        "/stores/{storeId}/promotions",
        "/stores/{storeId}/reports/sales?" + PERIOD,
        "/stores/{storeId}/reviews",
        "/stores/{storeId}/rewards",
        "/stores/{storeId}/setup",
        "/stores/{storeId}/team",
        "/stores/{storeId}/topups/pending",
        "/stores/{storeId}/topups/reviewed",
    ],
)
async def test_query_count_is_constant_as_store_gains_staff_and_customers(
    owner_client, other_client, store, ids, add_rows, measure_request, url
):
    initial = await measure_request(owner_client, url)
    await add_rows(other_client, await extend_catalog(owner_client, store, {"id": ids["branchId"]}))

    final = await measure_request(owner_client, url)

    assert_only_response_grew(initial, final)


@pytest.mark.parametrize(
    ("role", "url"),
    [
        ("customer", "/conversations/{storeId}/{customerId}/messages"),
        ("customer", "/me/stores/{storeId}/points-entries"),
        ("customer", "/me/stores/{storeId}/rewards"),
        ("customer", "/me/stores/{storeId}/vouchers"),
        ("customer", "/me/stores/{storeId}/wallet-entries"),
        ("owner", "/stores/{storeId}/customers/{customerId}/bookings"),
        ("owner", "/stores/{storeId}/customers/{customerId}/points-entries"),
        ("owner", "/stores/{storeId}/customers/{customerId}/wallet-entries"),
    ],
)
async def test_query_count_is_constant_as_history_grows(
    owner_client, customer_client, store, add_rows, measure_request, role, url
):
    client = {"customer": customer_client, "owner": owner_client}[role]
    initial = await measure_request(client, url)
    await add_rows(customer_client, await create_catalog(owner_client, store))

    final = await measure_request(client, url)

    assert_only_response_grew(initial, final)


async def test_query_count_is_constant_as_owner_opens_more_stores(owner_client, measure_request):
    initial = await measure_request(owner_client, "/me/operated-stores")
    await create_store(owner_client)

    final = await measure_request(owner_client, "/me/operated-stores")

    assert_only_response_grew(initial, final)


async def test_query_count_is_constant_as_more_branches_are_compared(
    owner_client, branch, measure_request
):
    url = "/discovery/comparison?branchIds={branchId}&branchIds=" + branch["id"]
    initial = await measure_request(owner_client, url)
    new_ids = await create_catalog(owner_client, await create_store(owner_client))

    final = await measure_request(owner_client, f"{url}&branchIds={new_ids['branchId']}")

    assert_only_response_grew(initial, final)


@pytest.mark.parametrize("path", ["days?", f"slots?date={TEST_DATE}&"])
async def test_availability_query_count_is_constant_as_branch_gains_staff(
    owner_client, ids, measure_request, path
):
    url = "/branches/{branchId}/availability/" + path + "serviceId={serviceId}"
    initial = await measure_request(owner_client, url)
    await create_staff(owner_client, {"id": ids["branchId"]}, {"id": ids["serviceId"]})

    final = await measure_request(owner_client, url)

    assert final.query_count == initial.query_count
