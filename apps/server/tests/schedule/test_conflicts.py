import pytest

from tests.booking_helpers import create_time_off, get_booking, request_closed_dates, run_action
from tests.factories import build_hours, create_staff, update_branch, update_staff
from tests.helpers import TEST_DATE, format_time, parse_time


@pytest.fixture
def list_conflict_times(owner_client, branch, booking):
    async def send_request():
        page = await owner_client.get_json(f"/branches/{branch['id']}/conflicts")
        return [format_time(entry["start"]) for entry in page["items"]]

    return send_request


@pytest.mark.parametrize(
    ("fields", "expected_times"),
    [
        ({"hours": build_hours("14:00", "15:00")}, []),
        ({"hours": build_hours("10:00", "14:30")}, ["14:00"]),
        ({"hours": build_hours(breakStart="14:15", breakEnd="14:45")}, ["14:00"]),
        ({"hours": build_hours(weekdays=[1])}, ["14:00"]),
        ({"active": False}, ["14:00"]),
    ],
    ids=["exact_fit", "earlier_closing", "new_break", "closed_weekday", "inactive_branch"],
)
async def test_branch_change_lists_affected_bookings(
    owner_client, branch, list_conflict_times, fields, expected_times
):
    await update_branch(owner_client, branch, **fields)

    assert await list_conflict_times() == expected_times


@pytest.mark.parametrize(
    "fields", [{"workingWeekdays": [1]}, {"serviceIds": []}, {"active": False}]
)
async def test_staff_change_lists_affected_booking(
    owner_client, staff, list_conflict_times, fields
):
    await update_staff(owner_client, staff, **fields)

    assert await list_conflict_times() == ["14:00"]


@pytest.mark.parametrize(("start_time", "expected_times"), [("14:59", ["14:00"]), ("15:00", [])])
async def test_time_off_lists_overlapping_booking(
    owner_client, staff, list_conflict_times, start_time, expected_times
):
    await create_time_off(owner_client, staff, start_time, "18:00")

    assert await list_conflict_times() == expected_times


async def test_time_off_of_other_staff_lists_nothing(
    owner_client, branch, service, list_conflict_times
):
    other_staff = await create_staff(owner_client, branch, service)

    await create_time_off(owner_client, other_staff, "10:00", "18:00")

    assert await list_conflict_times() == []


async def test_closed_date_lists_booking_without_changing_it(
    owner_client, branch, booking, list_conflict_times
):
    await request_closed_dates(owner_client, branch, [TEST_DATE])

    assert await list_conflict_times() == ["14:00"]
    assert await get_booking(owner_client, booking) == booking


async def test_move_resolves_conflict(owner_client, staff, booking, list_conflict_times):
    await create_time_off(owner_client, staff, "13:00", "16:00")

    await run_action(owner_client, booking, "move", start=parse_time("16:00"))

    assert await list_conflict_times() == []
