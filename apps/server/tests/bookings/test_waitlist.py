import asyncio
from datetime import timedelta

import pytest

from dev.context import run_all_jobs
from tests.booking_helpers import run_action
from tests.factories import build_hours, create_branch, create_staff, update_service
from tests.helpers import TEST_DATE, get_error, parse_time
from tests.notification_helpers import list_push_titles, list_pushes

EXPECTED_TITLE = "วันที่ 15 ม.ค. มีเวลาว่างแล้ว"


@pytest.fixture
async def branch(owner_client, store):
    """Has one slot a day, which `booking` fills."""
    return await create_branch(owner_client, store, hours=build_hours("14:00", "15:00"))


@pytest.fixture
def join_waitlist(branch, service, booking):
    async def send_request(client, **fields):
        body = {"branchId": branch["id"], "serviceId": service["id"], "date": TEST_DATE}
        return await client.post("/me/waitlist", json=body | fields)

    return send_request


@pytest.fixture
async def entry(context, other_client, join_waitlist):
    """The entry of `other_client`, after the job has found the day full."""
    await join_waitlist(other_client)
    await run_all_jobs(context)
    [stored_entry] = await other_client.get_json("/me/waitlist")
    return stored_entry


async def test_repeated_join_keeps_one_entry(other_client, entry, join_waitlist):
    response = await join_waitlist(other_client)

    assert response.status_code == 204
    assert await other_client.get_json("/me/waitlist") == [entry]


@pytest.mark.parametrize("date", ["2027-01-14", "2027-01-16"], ids=["past", "free"])
async def test_only_full_day_can_be_joined(other_client, join_waitlist, date):
    assert get_error(await join_waitlist(other_client, date=date)) == (409, "date_not_full")


async def test_cancellation_notifies_everyone_once(
    context, factory, customer_client, other_client, booking, entry, join_waitlist
):
    third_client = await factory.create_client()
    await join_waitlist(third_client)
    await run_action(customer_client, booking, "cancel")

    await asyncio.gather(run_all_jobs(context), run_all_jobs(context))

    assert list_push_titles(context, other_client, "waitlist") == [EXPECTED_TITLE]
    assert list_push_titles(context, third_client, "waitlist") == [EXPECTED_TITLE]
    assert await other_client.get_json("/me/waitlist") == []


async def test_notification_identifies_grid(
    context, customer_client, other_client, booking, join_waitlist
):
    await join_waitlist(other_client, staffId=booking["staffId"])
    new_start = parse_time("14:00", "2027-01-16")
    await run_action(customer_client, booking, "reschedule", start=new_start)

    await run_all_jobs(context)

    [push] = list_pushes(context, other_client, "waitlist")
    assert push["subject"] == {
        "storeId": booking["store"]["id"],
        "branchId": booking["branchId"],
        "serviceId": booking["serviceId"],
        "staffId": booking["staffId"],
        "businessDate": "2027-01-15",
        "bookingId": None,
    }


async def test_new_staff_frees_time_only_for_any_staff_entry(
    context,
    clock,
    factory,
    owner_client,
    other_client,
    branch,
    service,
    staff,
    entry,
    join_waitlist,
):
    third_client = await factory.create_client()
    await join_waitlist(third_client, staffId=staff["id"])
    await create_staff(owner_client, branch, service)
    clock.advance_time(timedelta(minutes=5))

    await run_all_jobs(context)

    assert list_push_titles(context, other_client, "waitlist") == [EXPECTED_TITLE]
    assert list_push_titles(context, third_client, "waitlist") == []


async def test_time_inside_notice_period_sends_nothing(
    context, clock, customer_client, other_client, booking, entry
):
    clock.set_time(parse_time("13:45"))
    await run_action(customer_client, booking, "cancel")

    await run_all_jobs(context)

    assert list_pushes(context, other_client, "waitlist") == []


async def test_customer_leaves_waitlist(other_client, entry):
    await other_client.delete(f"/me/waitlist/{entry['id']}")

    assert await other_client.get_json("/me/waitlist") == []


async def test_another_user_cannot_delete_entry(customer_client, other_client, entry):
    await customer_client.delete(f"/me/waitlist/{entry['id']}")

    assert await other_client.get_json("/me/waitlist") == [entry]


async def test_entry_expires_after_its_date(context, clock, other_client, entry):
    clock.set_time(parse_time("00:00", "2027-01-16"))

    await run_all_jobs(context)

    assert await other_client.get_json("/me/waitlist") == []
    assert list_pushes(context, other_client, "waitlist") == []


async def test_entry_is_deleted_when_service_is_deactivated(
    context, clock, owner_client, other_client, store, service, entry
):
    await update_service(owner_client, store, service, active=False)
    clock.advance_time(timedelta(minutes=5))

    await run_all_jobs(context)

    assert await other_client.get_json("/me/waitlist") == []
