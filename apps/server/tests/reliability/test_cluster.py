"""Two server processes that share a database and a Redis."""

import asyncio
import signal

import pytest
from redis.asyncio import Redis

from tests.factories import create_staff
from tests.helpers import sort_status_codes, wait_until
from tests.reliability.clients import build_client
from tests.reliability.database_faults import block_writes, wait_for_blocked_write, wait_for_rows
from tests.reliability.dataset import build_booking_body, enable_deposits
from tests.reliability.processes import RedisProcess, ServerProcess, poll_until

pytestmark = [pytest.mark.cluster, pytest.mark.usefixtures("second_server", "staff")]


@pytest.fixture(scope="module")
async def redis_server(tmp_path_factory):
    async with RedisProcess(tmp_path_factory.mktemp("redis")) as process:
        yield process


@pytest.fixture(scope="module")
def cluster_settings(settings, redis_server):
    return settings | {"REDIS_URL": redis_server.url}


@pytest.fixture(scope="module")
async def server(cluster_settings, tmp_path_factory):
    async with ServerProcess(tmp_path_factory.mktemp("first"), cluster_settings) as process:
        yield process


@pytest.fixture(scope="module")
async def second_server(cluster_settings, tmp_path_factory):
    async with ServerProcess(tmp_path_factory.mktemp("second"), cluster_settings) as process:
        yield process


async def wait_for_subscribers(redis_server):
    async with Redis.from_url(redis_server.url) as redis:

        async def has_both_subscribers():
            return await redis.pubsub_numsub("socketio") == [(b"socketio", 2)]

        await poll_until(has_both_subscribers)


@pytest.fixture
async def local_socket(customer_client, open_socket):
    return await open_socket(customer_client)


@pytest.fixture
async def remote_socket(customer_client, second_server, redis_server, open_socket, local_socket):
    """A process subscribes to Redis when its first socket connects, hence `local_socket`."""
    socket = await open_socket(build_client(second_server, customer_client.token))
    await wait_for_subscribers(redis_server)
    return socket


@pytest.fixture
def send_booking(branch, service):
    return lambda client: client.post("/bookings", json=build_booking_body(branch, service))


@pytest.fixture
async def customer_clients(factory, server, second_server):
    """Ten customers, half of them on each process."""
    processes = [server, second_server] * 5
    return [build_client(process, (await factory.create_client()).token) for process in processes]


@pytest.fixture(params=[signal.SIGKILL, signal.SIGSTOP], ids=["down", "unresponsive"])
async def redis_fault(request, redis_server, local_socket):
    redis_server.popen.send_signal(request.param)
    yield
    redis_server.kill()
    await redis_server.start()


async def test_event_reaches_socket_on_other_process(customer_client, send_booking, remote_socket):
    booking = (await send_booking(customer_client)).json()

    assert (await remote_socket.wait_for_event("queue:update"))["bookingId"] == booking["id"]


async def test_sign_out_closes_socket_on_other_process(customer_client, remote_socket):
    await customer_client.delete("/auth/session")

    await wait_until(lambda: not remote_socket.connected)
    assert remote_socket.namespaces == {}


async def test_one_slot_is_booked_once(customer_clients, send_booking):
    responses = await asyncio.gather(*map(send_booking, customer_clients))

    assert sort_status_codes(responses) == [201] + [409] * 9


async def test_each_expired_hold_is_released_once(
    owner_client, store, branch, service, customer_clients, send_booking, database, settings
):
    await enable_deposits(owner_client, store)
    await asyncio.gather(*(create_staff(owner_client, branch, service) for _ in range(9)))
    await asyncio.gather(*map(send_booking, customer_clients))

    # The lock holds each process inside its job until the other has started the same job.
    with block_writes(settings["DATABASE_URL"], "notifications"):
        query = "UPDATE bookings SET hold_expires_at = created_at WHERE store_id = %s"
        database.execute(query, [store["id"]])
        await wait_for_blocked_write(database, connection_count=2)
    query = "SELECT id FROM bookings WHERE store_id = %s AND status = 'cancelled'"
    await wait_for_rows(database, query, [store["id"]], row_count=10)

    pages = [await client.get_json("/me/notifications") for client in customer_clients]
    assert [len(page["items"]) for page in pages] == [1] * 10


async def test_events_resume_after_redis_restart(
    customer_client, send_booking, remote_socket, redis_server
):
    redis_server.kill()
    await redis_server.start()
    await wait_for_subscribers(redis_server)

    booking = (await send_booking(customer_client)).json()

    assert (await remote_socket.wait_for_event("queue:update"))["bookingId"] == booking["id"]


@pytest.mark.usefixtures("redis_fault")
async def test_booking_reaches_local_socket_without_redis(
    customer_client, send_booking, local_socket
):
    booking = (await send_booking(customer_client)).json()

    assert (await local_socket.wait_for_event("queue:update"))["bookingId"] == booking["id"]
