from tests.booking_helpers import create_time_off
from tests.factories import build_hours, create_staff, update_branch, update_staff
from tests.helpers import TEST_DATE


async def get_schedule(client, branch, date=TEST_DATE):
    return await client.get_json(f"/branches/{branch['id']}/schedule", date=date)


def list_columns(schedule):
    return [(staff["name"], staff["isWorking"]) for staff in schedule["staff"]]


async def test_break_splits_open_intervals(owner_client, branch):
    await update_branch(
        owner_client, branch, hours=build_hours(breakStart="12:00", breakEnd="13:00")
    )

    assert (await get_schedule(owner_client, branch))["openIntervals"] == [
        {"start": "2027-01-15T03:00:00Z", "end": "2027-01-15T05:00:00Z"},
        {"start": "2027-01-15T06:00:00Z", "end": "2027-01-15T11:00:00Z"},
    ]


async def test_schedule_lists_bookings_and_time_off(owner_client, branch, staff, booking):
    time_off = await create_time_off(owner_client, staff, "10:00", "12:00")

    schedule = await get_schedule(owner_client, branch)

    assert [entry["customerPhone"] for entry in schedule["entries"]] == ["+66812345678"]
    assert schedule["timeOff"] == [time_off]


async def test_schedule_omits_other_dates(owner_client, branch, staff, booking):
    await create_time_off(owner_client, staff, "10:00", "12:00")

    schedule = await get_schedule(owner_client, branch, "2027-01-14")

    assert (schedule["entries"], schedule["timeOff"]) == ([], [])


async def test_columns_show_who_works_that_weekday(owner_client, branch, service, staff):
    await create_staff(owner_client, branch, service, name="ช่างเอก", workingWeekdays=[1])

    schedule = await get_schedule(owner_client, branch)

    assert list_columns(schedule) == [("ช่างฝน", True), ("ช่างเอก", False)]


async def test_inactive_staff_has_column_only_with_booking(
    owner_client, branch, service, staff, booking
):
    await update_staff(owner_client, staff, active=False)
    await create_staff(owner_client, branch, service, name="ช่างเอก", active=False)

    assert list_columns(await get_schedule(owner_client, branch)) == [("ช่างฝน", False)]
