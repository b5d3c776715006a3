import asyncio

import pytest

from dev.context import create_dev_context, run_all_jobs
from tests.booking_helpers import run_action
from tests.helpers import TEST_DATE, parse_time


@pytest.fixture
async def job_context(database_url, tmp_path, clock):
    """A second server, which shares only the database with the one that took the booking."""
    context = create_dev_context(database_url, tmp_path, clock)
    yield context
    await context.engine.dispose()


@pytest.fixture
def run_jobs_at(job_context, clock):
    async def run_jobs(time_of_day, date=TEST_DATE):
        clock.set_time(parse_time(time_of_day, date))
        await run_all_jobs(job_context)

    return run_jobs


async def list_reminder_times(client):
    inbox = await client.get_json("/me/notifications")
    return sorted(item["createdAt"] for item in inbox["items"] if item["kind"] == "reminder")


async def test_reminders_follow_reschedule_after_restart(
    customer_client, create_booking, run_jobs_at
):
    booking = await create_booking(customer_client, "14:00", "2027-01-20")
    new_start = parse_time("16:00", "2027-01-22")
    await run_action(customer_client, booking, "reschedule", start=new_start)

    await run_jobs_at("14:00", "2027-01-19")
    await run_jobs_at("13:00", "2027-01-20")
    await run_jobs_at("15:59", "2027-01-21")
    await run_jobs_at("16:00", "2027-01-21")
    await run_jobs_at("14:59", "2027-01-22")
    await run_jobs_at("15:00", "2027-01-22")
    await run_jobs_at("15:30", "2027-01-22")

    expected_times = ["2027-01-21T09:00:00Z", "2027-01-22T08:00:00Z"]
    assert await list_reminder_times(customer_client) == expected_times


async def test_booking_lists_times_for_local_reminders(customer_client, create_booking):
    booking = await create_booking(customer_client, "14:00", "2027-01-20")

    assert booking["reminderTimes"] == ["2027-01-19T07:00:00Z", "2027-01-20T06:00:00Z"]


async def test_cancelled_booking_has_no_reminder(customer_client, booking, run_jobs_at):
    cancelled_booking = await run_action(customer_client, booking, "cancel")

    await run_jobs_at("13:00")

    assert await list_reminder_times(customer_client) == []
    assert cancelled_booking["reminderTimes"] == []


async def test_reminder_due_before_creation_is_skipped(customer_client, booking, run_jobs_at):
    await run_jobs_at("09:01")
    await run_jobs_at("13:00")

    assert await list_reminder_times(customer_client) == ["2027-01-15T06:00:00Z"]


@pytest.mark.parametrize(("restart_time", "expected_count"), [("13:30", 1), ("14:00", 0)])
async def test_downtime_leaves_one_reminder_until_start(
    customer_client, create_booking, run_jobs_at, restart_time, expected_count
):
    await create_booking(customer_client, "14:00", "2027-01-20")

    await run_jobs_at(restart_time, "2027-01-20")

    assert len(await list_reminder_times(customer_client)) == expected_count


async def test_two_job_runners_send_each_reminder_once(
    context, job_context, clock, customer_client, create_booking
):
    await asyncio.gather(
        *(create_booking(customer_client, f"{hour}:00", "2027-01-16") for hour in range(10, 18))
    )
    clock.set_time(parse_time("17:00"))

    await asyncio.gather(run_all_jobs(context), run_all_jobs(job_context))

    assert len(await list_reminder_times(customer_client)) == 8


async def test_preference_stops_reminders(customer_client, booking, run_jobs_at):
    preferences = {"reminders": False, "queue": True, "promos": True}
    await customer_client.put("/me/notifications/preferences", json=preferences)

    await run_jobs_at("13:00")

    assert await list_reminder_times(customer_client) == []
