import asyncio

from tests.booking_helpers import get_booking, request_action, request_closed_dates
from tests.factories import create_staff, update_service
from tests.helpers import TEST_DATE, format_time, get_error, parse_time, sort_status_codes
from tests.notification_helpers import list_push_titles


async def request_reschedule(client, booking, time_of_day, date=TEST_DATE):
    return await request_action(client, booking, "reschedule", start=parse_time(time_of_day, date))


async def test_grid_offers_time_that_overlaps_own_booking(customer_client, booking):
    url = f"/bookings/{booking['id']}/availability/slots"

    slots = await customer_client.get_json(url, date=TEST_DATE)

    assert "14:30" in map(format_time, slots["starts"])


async def test_booking_moves_to_overlapping_time(customer_client, booking):
    moved_booking = (await request_reschedule(customer_client, booking, "14:30")).json()

    assert (moved_booking["id"], format_time(moved_booking["start"])) == (booking["id"], "14:30")


async def test_taken_slot_leaves_booking_unchanged(
    customer_client, other_client, booking, create_booking
):
    await create_booking(other_client, "15:00")

    response = await request_reschedule(customer_client, booking, "14:30")

    assert get_error(response) == (409, "slot_taken")
    assert await get_booking(customer_client, booking) == booking


async def test_one_of_two_simultaneous_reschedules_succeeds(
    customer_client, other_client, booking, create_booking
):
    other_booking = await create_booking(other_client, "10:00")

    responses = await asyncio.gather(
        request_reschedule(customer_client, booking, "16:00"),
        request_reschedule(other_client, other_booking, "16:00"),
    )

    assert sort_status_codes(responses) == [200, 409]


async def test_reschedule_requires_thirty_minutes_notice(customer_client, booking, clock):
    clock.set_time(parse_time("10:30:01"))

    response = await request_reschedule(customer_client, booking, "11:00")

    assert get_error(response) == (409, "slot_unavailable")


async def test_reschedule_keeps_booked_duration(
    owner_client, customer_client, store, service, booking
):
    await update_service(owner_client, store, service, durationMin=120)

    response = await request_reschedule(customer_client, booking, "17:00")

    assert format_time(response.json()["end"]) == "18:00"


async def test_reschedule_with_any_staff_takes_free_member(
    owner_client, customer_client, other_client, branch, service, booking, create_booking
):
    await create_booking(other_client, "16:00")
    await create_staff(owner_client, branch, service, name="ช่างเอก")

    response = await request_reschedule(customer_client, booking, "16:00")

    assert response.json()["staffName"] == "ช่างเอก"


async def test_staff_change_requires_start_in_grid(
    owner_client, customer_client, branch, service, booking
):
    new_staff = await create_staff(owner_client, branch, service)
    await request_closed_dates(owner_client, branch, [TEST_DATE])

    response = await request_action(
        customer_client, booking, "reschedule", start=booking["start"], staffId=new_staff["id"]
    )

    assert get_error(response) == (409, "slot_unavailable")


async def test_repeated_reschedule_notifies_operators_once(
    context, customer_client, booking, staff_client
):
    await request_reschedule(customer_client, booking, "16:00")
    await request_reschedule(customer_client, booking, "16:00")

    assert list_push_titles(context, staff_client, "store_booking") == ["ลูกค้าเลื่อนนัด"]


async def test_reschedule_emits_slots_update_for_both_dates(
    customer_client, branch, booking, connect_socket
):
    socket = await connect_socket(customer_client.token)
    await socket.call("slots:subscribe", {"branchId": branch["id"]})

    await request_reschedule(customer_client, booking, "14:00", "2027-01-16")

    events = await socket.list_received_payloads("slots:update")
    assert [event["date"] for event in events] == ["2027-01-15", "2027-01-16"]
