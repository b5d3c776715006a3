from datetime import date

import pytest

from tamnat.clock import list_dates
from tests.booking_helpers import request_closed_dates
from tests.factories import build_hours, update_branch
from tests.helpers import TEST_DATE, get_error, parse_time

BREAK_HOURS = build_hours(breakStart="12:00", breakEnd="13:00")
INVALID_HOURS_BY_CASE = {
    "no_open_weekday": [],
    "malformed_time": build_hours("9.30"),
    "hour_out_of_range": build_hours("10:00", "25:00"),
    "weekday_out_of_range": build_hours(weekdays=[0]),
    "repeated_weekday": build_hours(weekdays=[1, 1]),
    "break_without_end": build_hours(breakStart="12:00"),
    "reversed_break": build_hours(breakStart="13:00", breakEnd="12:00"),
    "break_past_closing": build_hours(breakStart="17:00", breakEnd="19:00"),
    "sunday_overlaps_monday": build_hours("22:00", "11:00", [7]) + build_hours(weekdays=[1]),
}


@pytest.mark.parametrize("hours", INVALID_HOURS_BY_CASE.values(), ids=INVALID_HOURS_BY_CASE)
async def test_invalid_hours_are_refused(owner_client, branch, hours):
    response = await owner_client.put(f"/branches/{branch['id']}", json=branch | {"hours": hours})

    assert get_error(response) == (422, "validation_failed")


async def test_break_can_cross_midnight(owner_client, branch, list_slot_times):
    hours = build_hours("22:30", "01:30", breakStart="23:30", breakEnd="00:30")

    await update_branch(owner_client, branch, hours=hours)

    assert await list_slot_times() == ["22:30", "00:30"]


@pytest.mark.parametrize(
    ("hours", "now", "expected_status"),
    [
        pytest.param(build_hours(), "09:59", (False, "2027-01-15T03:00:00Z"), id="before_opening"),
        pytest.param(build_hours(), "10:00", (True, "2027-01-15T11:00:00Z"), id="at_opening"),
        pytest.param(build_hours(), "18:00", (False, "2027-01-16T03:00:00Z"), id="at_closing"),
        pytest.param(BREAK_HOURS, "12:30", (False, "2027-01-15T06:00:00Z"), id="in_break"),
        pytest.param(
            build_hours("22:00", "01:00", [4]),
            "00:30",
            (True, "2027-01-14T18:00:00Z"),
            id="after_midnight",
        ),
        pytest.param(
            build_hours(weekdays=[5]), "19:00", (False, "2027-01-22T03:00:00Z"), id="next_week"
        ),
        pytest.param(
            build_hours("00:00", "00:00", [5, 6]),
            "23:00",
            (True, "2027-01-16T17:00:00Z"),
            id="consecutive_whole_days",
        ),
        pytest.param(build_hours("00:00", "00:00"), "23:00", (True, None), id="always_open"),
    ],
)
async def test_open_status_follows_hours(owner_client, branch, clock, hours, now, expected_status):
    clock.set_time(parse_time(now))

    updated_branch = await update_branch(owner_client, branch, hours=hours)

    assert (updated_branch["isOpen"], updated_branch["openStatusChangesAt"]) == expected_status


@pytest.mark.parametrize(
    ("hours", "now", "expected_date"),
    [
        pytest.param(build_hours("16:00", "02:00"), "02:59", "2027-01-14", id="in_grace_period"),
        pytest.param(build_hours("16:00", "02:00"), "03:00", "2027-01-15", id="after_grace_period"),
        pytest.param(build_hours("16:00", "00:00"), "00:05", "2027-01-14", id="midnight_closing"),
        pytest.param(build_hours("00:00", "00:00"), "00:00", "2027-01-15", id="reopened"),
    ],
)
async def test_business_date_ends_an_hour_after_closing(
    owner_client, branch, clock, hours, now, expected_date
):
    clock.set_time(parse_time(now))

    updated_branch = await update_branch(owner_client, branch, hours=hours)

    assert updated_branch["businessDate"] == expected_date


async def test_branch_is_not_open_on_closed_date(owner_client, branch, clock):
    clock.set_time(parse_time("12:00"))

    response = await request_closed_dates(owner_client, branch, [TEST_DATE])

    assert (response.json()["isOpen"], response.json()["closedDates"]) == (False, [TEST_DATE])


async def test_closed_date_has_no_slots(owner_client, branch, list_slot_times):
    await request_closed_dates(owner_client, branch, [TEST_DATE])

    assert await list_slot_times() == []


async def test_reopening_date_keeps_other_closed_dates(owner_client, branch):
    await request_closed_dates(owner_client, branch, ["2027-04-13", "2027-04-14"])

    response = await request_closed_dates(owner_client, branch, ["2027-04-13"], is_closed=False)

    assert response.json()["closedDates"] == ["2027-04-14"]


async def test_closed_date_in_buddhist_era_is_refused(owner_client, branch):
    response = await request_closed_dates(owner_client, branch, ["2570-01-15"])

    assert get_error(response) == (422, "validation_failed")


async def test_closed_dates_past_limit_are_refused(owner_client, branch):
    dates = list_dates(date(2027, 2, 1), date(2029, 2, 1))
    await request_closed_dates(owner_client, branch, dates[:366])

    response = await request_closed_dates(owner_client, branch, dates[366:501])

    assert get_error(response) == (422, "validation_failed")


async def test_changed_hours_emit_slots_update(owner_client, other_client, branch, connect_socket):
    socket = await connect_socket(other_client.token)
    await socket.call("slots:subscribe", {"branchId": branch["id"]})

    await update_branch(owner_client, branch, hours=BREAK_HOURS)

    assert await socket.wait_for_event("slots:update") == {"branchId": branch["id"], "date": None}
