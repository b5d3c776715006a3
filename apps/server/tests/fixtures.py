"""One store: open 10:00-18:00, 30-minute slots, one staff member, a 60-minute 500-baht service."""

from uuid import uuid4

import pytest

from tests.factories import create_branch, create_service, create_staff, create_store
from tests.helpers import TEST_DATE, format_time, parse_success, parse_time


@pytest.fixture
async def owner_client(factory):
    return await factory.create_client("ใบเตย", "+66834567890")


@pytest.fixture
async def staff_client(factory, owner_client, store):
    return await factory.create_staff_client(owner_client, store)


@pytest.fixture
async def customer_client(factory):
    return await factory.create_client("มะลิ", "+66812345678")


@pytest.fixture
async def other_client(factory):
    """A signed-in user with no relation to `store`."""
    return await factory.create_client("แพร", "+66856789012")


@pytest.fixture
async def store(owner_client):
    return await create_store(owner_client)


@pytest.fixture
async def branch(owner_client, store):
    return await create_branch(owner_client, store)


@pytest.fixture
async def service(owner_client, store):
    return await create_service(owner_client, store)


@pytest.fixture
async def staff(owner_client, branch, service):
    return await create_staff(owner_client, branch, service)


@pytest.fixture
def request_booking(branch, service, staff):
    """Returns a function that books `service` with any staff, and returns the response."""

    async def send_request(client, time_of_day="14:00", date=TEST_DATE, **fields):
        body = {
            "requestId": uuid4(),
            "branchId": branch["id"],
            "serviceId": service["id"],
            "start": parse_time(time_of_day, date),
        }
        return await client.post("/bookings", json=body | fields)

    return send_request


@pytest.fixture
def create_booking(request_booking):
    """Like `request_booking`, but fails on an error response and returns the booking."""

    async def send_request(*arguments, **fields):
        return parse_success(await request_booking(*arguments, **fields))

    return send_request


@pytest.fixture
async def booking(create_booking, customer_client):
    """The customer's confirmed booking at 14:00."""
    return await create_booking(customer_client)


@pytest.fixture
def list_slot_times(anonymous_client, branch, service, staff):
    """Returns a function that lists the free slots of a date as "HH:MM"."""

    async def send_request(date=TEST_DATE, **params):
        url = f"/branches/{branch['id']}/availability/slots"
        slots = await anonymous_client.get_json(url, serviceId=service["id"], date=date, **params)
        return [format_time(start) for start in slots["starts"]]

    return send_request
