import psycopg
import pytest

from dev.context import run_all_jobs
from tests.helpers import parse_time
from tests.reliability.database_faults import reject_rows


@pytest.fixture
async def failed_run(context, clock, database_url, booking, create_booking, other_client):
    """Two reminders are due, and storing the earlier one, the customer's, fails."""
    await create_booking(other_client, "13:30", "2027-01-16")
    clock.set_time(parse_time("13:30"))
    with (
        psycopg.connect(database_url, autocommit=True) as database,
        reject_rows(database, "notifications", "user_id", booking["customerId"]),
    ):
        await run_all_jobs(context)


async def list_notification_kinds(client):
    return [item["kind"] for item in (await client.get_json("/me/notifications"))["items"]]


@pytest.mark.usefixtures("failed_run")
async def test_failing_row_does_not_block_later_rows(other_client):
    assert await list_notification_kinds(other_client) == ["reminder"]


@pytest.mark.usefixtures("failed_run")
async def test_failing_row_is_logged(booking, caplog):
    messages = [record.getMessage() for record in caplog.get_records("setup")]

    assert messages == [f"Job send_due_reminder failed on row {booking['id']}"]


@pytest.mark.usefixtures("failed_run")
async def test_failed_row_is_retried_in_next_run(context, customer_client):
    await run_all_jobs(context)

    assert await list_notification_kinds(customer_client) == ["reminder"]
