import asyncio
from collections import Counter

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from tamnat.bookings.models import Booking
from tamnat.transaction import begin_transaction
from tests.factories import create_staff
from tests.helpers import TEST_DATE, parse_time


@pytest.fixture
def race_for_slot(factory, request_booking):
    """Returns a function that books 14:00 from many clients at once, and counts status codes."""

    async def send_requests(client_count, **fields):
        clients = [await factory.create_client() for _ in range(client_count)]
        responses = await asyncio.gather(*(request_booking(client, **fields) for client in clients))
        return Counter(response.status_code for response in responses)

    return send_requests


async def list_booked_staff_names(owner_client, branch):
    schedule = await owner_client.get_json(f"/branches/{branch['id']}/schedule", date=TEST_DATE)
    return sorted(entry["staffName"] for entry in schedule["entries"])


async def test_fifty_requests_for_one_slot_store_one(owner_client, branch, staff, race_for_slot):
    assert await race_for_slot(50, staffId=staff["id"]) == {201: 1, 409: 49}
    assert await list_booked_staff_names(owner_client, branch) == ["ช่างฝน"]


async def test_three_requests_for_any_of_two_staff_store_two(
    owner_client, branch, service, race_for_slot
):
    await create_staff(owner_client, branch, service, name="ช่างบี")

    assert await race_for_slot(3) == {201: 2, 409: 1}
    assert await list_booked_staff_names(owner_client, branch) == ["ช่างบี", "ช่างฝน"]


async def test_twenty_requests_for_any_of_three_staff_store_three(
    owner_client, branch, service, race_for_slot
):
    await create_staff(owner_client, branch, service, name="ช่างบี")
    await create_staff(owner_client, branch, service, name="ช่างเอก")

    assert await race_for_slot(20) == {201: 3, 409: 17}
    assert await list_booked_staff_names(owner_client, branch) == ["ช่างบี", "ช่างฝน", "ช่างเอก"]


async def test_database_refuses_overlap(context, other_client, booking, create_booking):
    await create_booking(other_client, "15:00")

    with pytest.raises(IntegrityError, match="ex_bookings_staff_overlap"):
        async with begin_transaction(context) as transaction:
            await transaction.session.exec(update(Booking).values(start=parse_time("14:00")))
