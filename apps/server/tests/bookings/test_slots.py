import pytest

from tests.factories import build_hours, create_staff, update_branch
from tests.helpers import parse_time


@pytest.fixture
def list_days(anonymous_client, branch, service, staff):
    async def send_request():
        url = f"/branches/{branch['id']}/availability/days"
        days = await anonymous_client.get_json(url, serviceId=service["id"])
        return [(day["date"], day["status"]) for day in days]

    return send_request


async def test_service_must_end_by_closing(owner_client, branch, list_slot_times):
    await update_branch(owner_client, branch, hours=build_hours("10:00", "12:00"))

    assert await list_slot_times() == ["10:00", "10:30", "11:00"]


async def test_booking_removes_overlapping_slots(customer_client, create_booking, list_slot_times):
    await create_booking(customer_client, "10:30")

    assert (await list_slot_times())[:2] == ["11:30", "12:00"]


async def test_overnight_slots_belong_to_opening_date(owner_client, branch, list_slot_times):
    await update_branch(owner_client, branch, hours=build_hours("22:00", "01:00"))

    assert await list_slot_times() == ["22:00", "22:30", "23:00", "23:30", "00:00"]


async def test_service_must_not_overlap_break(owner_client, branch, list_slot_times):
    hours = build_hours("11:00", "14:00", breakStart="12:00", breakEnd="13:00")
    await update_branch(owner_client, branch, hours=hours)

    assert await list_slot_times() == ["11:00", "13:00"]


@pytest.mark.parametrize(("now", "expected_first_slot"), [("13:30", "14:00"), ("13:31", "14:30")])
async def test_first_slot_is_thirty_minutes_away(clock, list_slot_times, now, expected_first_slot):
    clock.set_time(parse_time(now))

    assert (await list_slot_times())[0] == expected_first_slot


@pytest.mark.parametrize(("date", "expected_count"), [("2027-02-14", 15), ("2027-02-15", 0)])
async def test_last_bookable_date_is_thirty_days_ahead(list_slot_times, date, expected_count):
    assert len(await list_slot_times(date)) == expected_count


async def test_slot_stays_free_while_another_staff_member_is(
    owner_client, branch, service, booking, list_slot_times
):
    await create_staff(owner_client, branch, service, name="ช่างเอก")

    assert "14:00" in await list_slot_times()
    assert "14:00" not in await list_slot_times(staffId=booking["staffId"])


async def test_unqualified_staff_adds_no_slot(
    owner_client, branch, service, booking, list_slot_times
):
    await create_staff(owner_client, branch, service, serviceIds=[])

    assert "14:00" not in await list_slot_times()


async def test_days_are_marked_full_closed_or_free(
    owner_client, customer_client, branch, create_booking, list_days
):
    await update_branch(owner_client, branch, hours=build_hours("10:00", "11:00", weekdays=[5, 7]))
    await create_booking(customer_client, "10:00")

    assert (await list_days())[:3] == [
        ("2027-01-15", "full"),
        ("2027-01-16", "closed"),
        ("2027-01-17", "free"),
    ]


async def test_days_start_with_business_date_after_midnight(owner_client, branch, clock, list_days):
    await update_branch(owner_client, branch, hours=build_hours("18:00", "02:00"))
    clock.set_time(parse_time("00:10", "2027-01-16"))

    assert (await list_days())[0] == ("2027-01-15", "free")
