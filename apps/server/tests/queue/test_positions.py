import pytest

from tests.booking_helpers import get_booking, run_action
from tests.factories import create_staff
from tests.helpers import parse_time


@pytest.fixture
async def entries(owner_client, customer_client, other_client, create_booking, clock):
    """Numbers 1 to 3, due at 10:00, 11:00 and 12:00, waiting at 11:00. The customer has 3."""
    bookings = [
        await create_booking(other_client, "10:00"),
        await create_booking(other_client, "11:00"),
        await create_booking(customer_client, "12:00"),
    ]
    clock.set_time(parse_time("11:00"))
    return [await run_action(owner_client, booking, "check-in") for booking in bookings]


async def get_position_and_wait(client, booking):
    queue = (await get_booking(client, booking))["queue"]
    return queue["position"], queue["estimatedWaitMinutes"]


async def test_wait_adds_durations_of_entries_ahead(customer_client, entries):
    assert await get_position_and_wait(customer_client, entries[2]) == (2, 120)


@pytest.mark.parametrize(("now", "expected_minutes"), [("11:20", 100), ("12:30", 60)])
async def test_wait_adds_remainder_of_called_entry(
    owner_client, customer_client, entries, clock, now, expected_minutes
):
    await run_action(owner_client, entries[0], "call")
    clock.set_time(parse_time(now))

    assert await get_position_and_wait(customer_client, entries[2]) == (1, expected_minutes)


async def test_wait_is_at_least_time_until_start(owner_client, customer_client, booking):
    await run_action(owner_client, booking, "check-in")

    assert await get_position_and_wait(customer_client, booking) == (0, 300)


async def test_position_follows_start_not_number(
    owner_client, customer_client, other_client, booking, create_booking
):
    await run_action(owner_client, booking, "check-in")

    await run_action(owner_client, await create_booking(other_client, "10:00"), "check-in")

    assert await get_position_and_wait(customer_client, booking) == (1, 300)


async def test_booking_has_no_position_before_check_in(booking):
    assert (booking["queueNo"], booking["queue"]) == (None, None)


async def test_cancellation_advances_next_entry_and_keeps_its_number(
    customer_client, other_client, entries, connect_socket
):
    socket = await connect_socket(customer_client.token)

    await run_action(other_client, entries[1], "cancel")

    [event] = await socket.list_received_payloads("queue:update")
    assert (event["bookingId"], event["position"]) == (entries[2]["id"], 1)
    assert (await get_booking(customer_client, entries[2]))["queueNo"] == 3


async def test_reassignment_advances_queue_of_previous_staff(
    owner_client, customer_client, branch, service, entries, connect_socket
):
    new_staff = await create_staff(owner_client, branch, service)
    socket = await connect_socket(customer_client.token)

    await run_action(
        owner_client, entries[0], "move", start=entries[0]["start"], staffId=new_staff["id"]
    )

    assert (await socket.wait_for_event("queue:update"))["position"] == 1


async def test_call_reaches_customer_and_operators(
    owner_client, staff_client, customer_client, entries, connect_socket
):
    customer_socket = await connect_socket(customer_client.token)
    staff_socket = await connect_socket(staff_client.token)

    await run_action(owner_client, entries[2], "call")

    event = await customer_socket.wait_for_event("queue:update")
    assert (event["bookingId"], event["status"]) == (entries[2]["id"], "called")
    assert await staff_socket.list_received_payloads("queue:update") == [event]
