import pytest

from dev.context import run_all_jobs
from tests.booking_helpers import get_booking, request_action, run_action
from tests.factories import build_hours, update_branch, update_service
from tests.helpers import parse_time
from tests.notification_helpers import list_push_titles


@pytest.fixture
def get_status_after_jobs(context, clock, owner_client):
    async def run_jobs(booking, time_of_day):
        clock.set_time(parse_time(time_of_day))
        await run_all_jobs(context)
        return (await get_booking(owner_client, booking))["status"]

    return run_jobs


@pytest.mark.parametrize(("now", "expected_status_code"), [("14:29", 409), ("14:30", 200)])
async def test_no_show_requires_thirty_minutes_after_start(
    owner_client, booking, clock, now, expected_status_code
):
    clock.set_time(parse_time(now))

    response = await request_action(owner_client, booking, "mark-no-show")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("now", "expected_status_code"), [("14:39", 409), ("14:40", 200)])
async def test_no_show_requires_ten_minutes_after_call(
    owner_client, booking, clock, now, expected_status_code
):
    clock.set_time(parse_time("14:30"))
    await run_action(owner_client, booking, "check-in")
    await run_action(owner_client, booking, "call")
    clock.set_time(parse_time(now))

    response = await request_action(owner_client, booking, "mark-no-show")

    assert response.status_code == expected_status_code


async def test_no_show_notifies_customer(context, owner_client, customer_client, booking, clock):
    clock.set_time(parse_time("14:30"))

    await run_action(owner_client, booking, "mark-no-show")

    assert list_push_titles(context, customer_client, "booking") == ["คุณไม่ได้มาตามนัด"]


@pytest.mark.parametrize(("now", "expected_status"), [("17:59", "confirmed"), ("18:00", "no_show")])
async def test_job_marks_no_show_at_closing(booking, get_status_after_jobs, now, expected_status):
    assert await get_status_after_jobs(booking, now) == expected_status


@pytest.mark.parametrize(("now", "expected_status"), [("18:14", "confirmed"), ("18:15", "no_show")])
async def test_job_allows_thirty_minutes_for_last_slot(
    owner_client,
    customer_client,
    store,
    branch,
    service,
    create_booking,
    get_status_after_jobs,
    now,
    expected_status,
):
    await update_branch(owner_client, branch, slotMinutes=15)
    await update_service(owner_client, store, service, durationMin=15)
    booking = await create_booking(customer_client, "17:45")

    assert await get_status_after_jobs(booking, now) == expected_status


async def test_job_follows_extended_hours(owner_client, branch, booking, get_status_after_jobs):
    await update_branch(owner_client, branch, hours=build_hours("10:00", "20:00"))

    assert await get_status_after_jobs(booking, "18:00") == "confirmed"
    assert await get_status_after_jobs(booking, "20:00") == "no_show"


async def test_job_skips_checked_in_booking(owner_client, booking, get_status_after_jobs):
    await run_action(owner_client, booking, "check-in")

    assert await get_status_after_jobs(booking, "23:00") == "waiting"
