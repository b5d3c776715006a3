import asyncio
from uuid import uuid4

import pytest

from tests.factories import build_hours, create_staff, update_branch, update_service
from tests.helpers import format_time, get_error


async def test_booking_without_deposit_is_confirmed(booking):
    assert booking["status"] == "confirmed"
    assert (format_time(booking["start"]), format_time(booking["end"])) == ("14:00", "15:00")


async def test_response_equals_stored_booking(customer_client, booking):
    assert await customer_client.get_json(f"/bookings/{booking['id']}") == booking


async def test_booking_can_start_when_another_ends(other_client, booking, request_booking):
    assert (await request_booking(other_client, "15:00")).status_code == 201


async def test_overlapping_booking_is_refused(other_client, booking, request_booking):
    assert get_error(await request_booking(other_client, "14:30")) == (409, "slot_taken")


@pytest.mark.parametrize(
    ("time_of_day", "date"),
    [
        ("14:10", "2027-01-15"),
        ("17:30", "2027-01-15"),
        ("14:00", "2027-01-14"),
        ("14:00", "2027-02-15"),
    ],
    ids=["off_grid", "past_closing", "in_past", "beyond_window"],
)
async def test_time_outside_grid_is_refused(customer_client, request_booking, time_of_day, date):
    response = await request_booking(customer_client, time_of_day, date)

    assert get_error(response) == (409, "slot_unavailable")


async def test_early_booking_takes_bangkok_date(
    owner_client, customer_client, branch, create_booking
):
    await update_branch(owner_client, branch, hours=build_hours("06:00", "12:00"))

    booking = await create_booking(customer_client, start="2027-01-15T15:30:00-08:00")

    assert (booking["start"], booking["businessDate"]) == ("2027-01-15T23:30:00Z", "2027-01-16")


async def test_booking_after_midnight_takes_opening_date(
    owner_client, customer_client, branch, create_booking
):
    await update_branch(owner_client, branch, hours=build_hours("22:00", "01:00"))

    booking = await create_booking(customer_client, "00:00", "2027-01-16")

    assert booking["businessDate"] == "2027-01-15"


async def test_any_staff_assigns_least_booked(
    owner_client, other_client, branch, service, booking, create_booking
):
    await create_staff(owner_client, branch, service, name="ช่างเอก")

    assert (await create_booking(other_client, "10:00"))["staffName"] == "ช่างเอก"


async def test_unqualified_staff_is_refused(
    owner_client, customer_client, branch, service, request_booking
):
    unqualified_staff = await create_staff(owner_client, branch, service, serviceIds=[])

    response = await request_booking(customer_client, staffId=unqualified_staff["id"])

    assert get_error(response) == (409, "staff_unavailable")


async def test_inactive_service_is_refused(
    owner_client, customer_client, store, service, request_booking
):
    await update_service(owner_client, store, service, active=False)

    assert get_error(await request_booking(customer_client)) == (409, "service_unavailable")


async def test_booking_keeps_terms_after_service_changes(
    owner_client, customer_client, store, service, booking
):
    await update_service(owner_client, store, service, name="ใหม่", priceBaht=900, durationMin=90)

    stored = await customer_client.get_json(f"/bookings/{booking['id']}")

    assert (stored["serviceName"], stored["priceSatang"], stored["durationMin"]) == (
        "ตัดผม",
        50_000,
        60,
    )


async def test_price_other_than_shown_is_refused(customer_client, request_booking):
    response = await request_booking(customer_client, expectedPriceSatang=40_000)

    assert get_error(response) == (409, "amount_changed")


async def test_repeated_request_returns_first_booking(customer_client, create_booking):
    request_id = uuid4()

    first, second = await asyncio.gather(
        create_booking(customer_client, requestId=request_id),
        create_booking(customer_client, requestId=request_id),
    )

    assert second["id"] == first["id"]


async def test_eleventh_active_booking_is_refused(customer_client, create_booking, request_booking):
    dates = [f"2027-01-{day}" for day in range(16, 26)]
    await asyncio.gather(*(create_booking(customer_client, date=date) for date in dates))

    assert get_error(await request_booking(customer_client)) == (422, "booking_limit_reached")


async def test_upcoming_bookings_page_by_start(customer_client, booking, create_booking):
    earlier_booking = await create_booking(customer_client, "10:00")

    first_page = await customer_client.get_json("/me/bookings", limit=1)
    last_page = await customer_client.get_json("/me/bookings", cursor=first_page["nextCursor"])

    assert first_page["items"] == [earlier_booking]
    assert last_page == {"items": [booking], "nextCursor": None}


async def test_booking_emits_slots_update(
    customer_client, other_client, branch, connect_socket, create_booking
):
    socket = await connect_socket(other_client.token)
    await socket.call("slots:subscribe", {"branchId": branch["id"]})

    await create_booking(customer_client)

    event = await socket.wait_for_event("slots:update")
    assert event == {"branchId": branch["id"], "date": "2027-01-15"}
