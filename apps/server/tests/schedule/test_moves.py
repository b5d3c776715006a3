import pytest

from tests.booking_helpers import request_action, request_operator_booking, run_action
from tests.factories import build_hours, create_staff, update_branch, update_staff
from tests.helpers import TEST_DATE, format_time, get_error, parse_time
from tests.notification_helpers import list_push_titles, list_pushes


@pytest.fixture
async def second_staff(owner_client, branch, service, staff):
    return await create_staff(owner_client, branch, service, name="ช่างเอก")


@pytest.fixture
def request_reassignment(owner_client, second_staff):
    async def send_request(booking):
        return await request_action(
            owner_client, booking, "move", start=booking["start"], staffId=second_staff["id"]
        )

    return send_request


async def test_move_grid_offers_own_time_without_notice(owner_client, booking, clock):
    clock.set_time(parse_time("13:25"))
    url = f"/bookings/{booking['id']}/operator-availability/slots"

    slots = await owner_client.get_json(url, date=TEST_DATE)

    assert format_time(slots["starts"][0]) == "13:30"


async def test_moved_booking_is_marked_as_moved_by_store(owner_client, booking):
    entry = await run_action(owner_client, booking, "move", start=parse_time("16:00"))

    assert (format_time(entry["start"]), entry["isMovedByStore"]) == ("16:00", True)


async def test_move_notifies_everyone_except_actor(
    context, owner_client, staff_client, customer_client, booking
):
    context.push_service.pushes.clear()

    await run_action(owner_client, booking, "move", start=parse_time("16:00"))

    assert list_push_titles(context, customer_client, "booking") == ["ร้านเลื่อนเวลานัด"]
    assert list_push_titles(context, staff_client, "store_booking") == ["ร้านเลื่อนเวลานัด"]
    assert list_push_titles(context, owner_client, "store_booking") == []


async def test_move_to_other_staff_names_them_to_customer(
    context, owner_client, customer_client, booking, second_staff
):
    await run_action(
        owner_client, booking, "move", start=parse_time("16:00"), staffId=second_staff["id"]
    )

    [push] = list_pushes(context, customer_client, "booking")
    assert push["body"] == "ใบเตย แฮร์สตูดิโอ · ตัดผม\n15 ม.ค. 16:00 น. · สาขาทองหล่อ\nผู้ให้บริการ: ช่างเอก"


async def test_checked_in_booking_stays_on_its_date(owner_client, booking):
    await run_action(owner_client, booking, "check-in")
    new_start = parse_time("14:00", "2027-01-16")

    response = await request_action(owner_client, booking, "move", start=new_start)

    assert get_error(response) == (409, "queue_date_fixed")


async def test_reassigning_any_staff_booking_is_not_store_move(booking, request_reassignment):
    entry = (await request_reassignment(booking)).json()

    assert (entry["staffName"], entry["isMovedByStore"]) == ("ช่างเอก", False)


async def test_reassigning_chosen_staff_is_store_move(
    customer_client, staff, create_booking, request_reassignment
):
    booking = await create_booking(customer_client, staffId=staff["id"])

    assert (await request_reassignment(booking)).json()["isMovedByStore"] is True


async def test_walk_in_off_grid_can_be_reassigned(
    owner_client, branch, service, staff, clock, request_reassignment
):
    clock.set_time(parse_time("10:07"))
    response = await request_operator_booking(owner_client, branch, service, staffId=staff["id"])
    clock.set_time(parse_time("10:15"))

    entry = (await request_reassignment(response.json())).json()

    assert (entry["staffName"], format_time(entry["start"])) == ("ช่างเอก", "10:07")


async def test_reassignment_keeps_business_date_after_hours_change(
    owner_client, customer_client, branch, staff, create_booking, request_reassignment
):
    await update_branch(owner_client, branch, hours=build_hours("22:00", "01:00"))
    booking = await create_booking(customer_client, "00:00", "2027-01-16", staffId=staff["id"])
    await update_branch(owner_client, branch, hours=build_hours("22:00", "00:00"))

    assert (await request_reassignment(booking)).json()["businessDate"] == "2027-01-15"


async def test_reassignment_to_busy_staff_is_refused(
    other_client, booking, second_staff, create_booking, request_reassignment
):
    await create_booking(other_client, "14:30", staffId=second_staff["id"])

    assert get_error(await request_reassignment(booking)) == (409, "slot_taken")


async def test_reassignment_to_busy_staff_is_refused_outside_shortened_hours(
    owner_client, other_client, branch, booking, second_staff, create_booking, request_reassignment
):
    await create_booking(other_client, "14:30", staffId=second_staff["id"])
    await update_branch(owner_client, branch, hours=build_hours("10:00", "12:00"))

    assert get_error(await request_reassignment(booking)) == (409, "slot_taken")


async def test_reassignment_to_unqualified_staff_is_refused(
    owner_client, booking, second_staff, request_reassignment
):
    await update_staff(owner_client, second_staff, serviceIds=[])

    assert get_error(await request_reassignment(booking)) == (409, "staff_unavailable")
