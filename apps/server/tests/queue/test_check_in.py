import asyncio

from tests.booking_helpers import request_action, run_action
from tests.factories import build_hours, update_branch
from tests.helpers import get_error, parse_time, sort_status_codes


async def get_queue(client, branch):
    return await client.get_json(f"/branches/{branch['id']}/queue")


async def test_check_in_assigns_first_number(staff_client, booking):
    entry = await run_action(staff_client, booking, "check-in")

    assert (entry["status"], entry["queueNo"]) == ("waiting", 1)


async def test_simultaneous_check_ins_get_consecutive_numbers(
    owner_client, customer_client, create_booking
):
    bookings = [await create_booking(customer_client, f"{hour}:00") for hour in range(10, 18)]

    entries = await asyncio.gather(
        *(run_action(owner_client, booking, "check-in") for booking in bookings)
    )

    assert sorted(entry["queueNo"] for entry in entries) == [1, 2, 3, 4, 5, 6, 7, 8]


async def test_one_of_two_simultaneous_operators_checks_in(owner_client, staff_client, booking):
    responses = await asyncio.gather(
        request_action(owner_client, booking, "check-in"),
        request_action(staff_client, booking, "check-in"),
    )

    assert sort_status_codes(responses) == [200, 409]


async def test_cancelled_number_is_not_reused(
    owner_client, customer_client, booking, create_booking
):
    await run_action(owner_client, booking, "check-in")
    await run_action(customer_client, booking, "cancel")

    entry = await run_action(owner_client, await create_booking(customer_client), "check-in")

    assert entry["queueNo"] == 2


async def test_numbers_restart_each_business_date(
    owner_client, customer_client, booking, create_booking, clock
):
    next_booking = await create_booking(customer_client, date="2027-01-16")
    await run_action(owner_client, booking, "check-in")
    clock.set_time(parse_time("13:50", "2027-01-16"))

    assert (await run_action(owner_client, next_booking, "check-in"))["queueNo"] == 1


async def test_each_branch_has_own_numbers(
    owner_client, other_client, second_branch, booking, create_booking
):
    other_booking = await create_booking(other_client, branchId=second_branch["id"])
    await run_action(owner_client, booking, "check-in")

    assert (await run_action(owner_client, other_booking, "check-in"))["queueNo"] == 1


async def test_early_check_in_uses_bangkok_date(
    owner_client, customer_client, branch, create_booking, clock
):
    await update_branch(owner_client, branch, hours=build_hours("06:00", "18:00"))
    clock.set_time(parse_time("12:00", "2027-01-14"))
    previous_booking = await create_booking(customer_client, date="2027-01-14")
    early_booking = await create_booking(customer_client, start="2027-01-14T15:30:00-08:00")
    await run_action(owner_client, previous_booking, "check-in")
    clock.set_time(parse_time("06:20"))

    entry = await run_action(owner_client, early_booking, "check-in")

    assert (entry["businessDate"], entry["queueNo"]) == ("2027-01-15", 1)


async def test_queue_continues_after_midnight(
    owner_client, customer_client, branch, create_booking, clock
):
    await update_branch(owner_client, branch, hours=build_hours("22:00", "01:00"))
    midnight_booking = await create_booking(customer_client, "00:00", "2027-01-16")
    await run_action(owner_client, await create_booking(customer_client, "22:00"), "check-in")
    clock.set_time(parse_time("00:05", "2027-01-16"))

    await run_action(owner_client, midnight_booking, "check-in")

    queue = await get_queue(owner_client, branch)
    assert queue["businessDate"] == "2027-01-15"
    assert [entry["queueNo"] for entry in queue["entries"]] == [1, 2]


async def test_last_entry_stays_in_queue_after_overnight_closing(
    owner_client, customer_client, branch, create_booking, clock
):
    await update_branch(owner_client, branch, hours=build_hours("16:00", "02:00"))
    booking = await create_booking(customer_client, "01:00", "2027-01-16")
    await run_action(owner_client, booking, "check-in")
    clock.set_time(parse_time("02:05", "2027-01-16"))

    queue = await get_queue(owner_client, branch)

    assert [entry["id"] for entry in queue["entries"]] == [booking["id"]]


async def test_check_in_before_business_date_is_refused(owner_client, booking, clock):
    clock.set_time(parse_time("23:59", "2027-01-14"))

    response = await request_action(owner_client, booking, "check-in")

    assert get_error(response) == (409, "action_not_allowed")


async def test_queue_lists_uncancelled_entries_of_today_by_start(
    owner_client, other_client, branch, booking, create_booking
):
    await create_booking(other_client, "10:00")
    await create_booking(other_client, date="2027-01-16")
    await run_action(other_client, await create_booking(other_client, "12:00"), "cancel")

    queue = await get_queue(owner_client, branch)

    assert [entry["customerName"] for entry in queue["entries"]] == ["แพร", "มะลิ"]


async def test_entry_left_open_is_listed_as_overdue(owner_client, branch, booking, clock):
    await run_action(owner_client, booking, "check-in")
    clock.set_time(parse_time("10:00", "2027-01-17"))

    queue = await get_queue(owner_client, branch)

    assert queue["entries"] == []
    assert [entry["id"] for entry in queue["overdueEntries"]] == [booking["id"]]
