import asyncio
from functools import partial
from uuid import uuid4

import pytest

from tests.booking_helpers import create_time_off, request_operator_booking
from tests.factories import build_hours, update_branch
from tests.helpers import TEST_DATE, format_time, get_error, parse_time
from tests.notification_helpers import list_push_titles


@pytest.fixture
def add_booking(owner_client, branch, service, staff):
    return partial(request_operator_booking, owner_client, branch, service)


async def test_walk_in_enters_queue_at_current_minute(add_booking, clock):
    clock.set_time(parse_time("10:07:42"))

    entry = (await add_booking()).json()

    assert (entry["status"], entry["queueNo"], entry["source"]) == ("waiting", 1, "walk_in")
    assert entry["start"] == "2027-01-15T03:07:00Z"


async def test_walk_in_before_opening_starts_at_opening(add_booking):
    assert format_time((await add_booking()).json()["start"]) == "10:00"


async def test_walk_in_skips_gap_shorter_than_service(add_booking, booking, clock):
    clock.set_time(parse_time("13:01"))

    assert format_time((await add_booking()).json()["start"]) == "15:00"


async def test_walk_in_skips_break_and_time_off(add_booking, owner_client, branch, staff, clock):
    await update_branch(
        owner_client, branch, hours=build_hours(breakStart="12:00", breakEnd="13:00")
    )
    await create_time_off(owner_client, staff, "13:00", "13:20")
    clock.set_time(parse_time("11:30"))

    assert format_time((await add_booking()).json()["start"]) == "13:20"


async def test_simultaneous_walk_ins_are_consecutive(add_booking, clock):
    clock.set_time(parse_time("10:07"))

    responses = await asyncio.gather(add_booking(), add_booking(), add_booking())

    starts = sorted(format_time(response.json()["start"]) for response in responses)
    assert starts == ["10:07", "11:07", "12:07"]


async def test_walk_in_must_end_by_closing(add_booking, clock):
    clock.set_time(parse_time("17:01"))

    assert get_error(await add_booking()) == (409, "no_free_time")


async def test_repeated_request_adds_one_walk_in(add_booking):
    request_id = uuid4()

    first, second = await asyncio.gather(
        add_booking(requestId=request_id), add_booking(requestId=request_id)
    )

    assert second.json()["id"] == first.json()["id"]


async def test_operator_grid_has_no_notice_period(owner_client, branch, service, staff, clock):
    clock.set_time(parse_time("10:25"))
    url = f"/branches/{branch['id']}/operator-availability/slots"

    slots = await owner_client.get_json(url, serviceId=service["id"], date=TEST_DATE)

    assert format_time(slots["starts"][0]) == "10:30"


async def test_phone_booking_for_guest_has_no_notice_period(add_booking, clock):
    clock.set_time(parse_time("10:25"))

    entry = (await add_booking(start=parse_time("10:30"), guestPhone="061-234-5678")).json()

    assert (entry["status"], entry["source"]) == ("confirmed", "phone")
    assert (entry["customerName"], entry["customerPhone"]) == ("สมชาย", "+66612345678")


async def test_phone_booking_cannot_overlap(add_booking, booking):
    assert get_error(await add_booking(start=parse_time("14:30"))) == (409, "slot_taken")


async def test_phone_booking_reaches_customer(context, add_booking, customer_client, booking):
    await add_booking(start=parse_time("16:00"), customerId=customer_client.user.id, guestName=None)

    bookings = (await customer_client.get_json("/me/bookings"))["items"]
    assert [item["source"] for item in bookings] == ["app", "phone"]
    assert list_push_titles(context, customer_client, "booking") == ["ร้านจองคิวให้คุณแล้ว"]


async def test_phone_booking_respects_active_booking_limit(
    add_booking, customer_client, create_booking
):
    await asyncio.gather(
        *(create_booking(customer_client, date=f"2027-01-{day}") for day in range(16, 26))
    )

    response = await add_booking(
        start=parse_time("16:00"), customerId=customer_client.user.id, guestName=None
    )

    assert get_error(response) == (422, "booking_limit_reached")


async def test_user_unknown_to_store_is_not_found(add_booking, other_client):
    response = await add_booking(customerId=other_client.user.id, guestName=None)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"guestName": None}, {"customerId": uuid4()}])
async def test_booking_needs_either_customer_or_guest(add_booking, fields):
    assert get_error(await add_booking(**fields)) == (422, "validation_failed")
