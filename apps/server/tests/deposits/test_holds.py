import asyncio
from uuid import uuid4

import pytest

from dev.context import run_all_jobs
from tamnat.bookings import creation
from tamnat.bookings.schemas import BookingCreate
from tamnat.transaction import begin_transaction
from tests.booking_helpers import get_booking, request_action, run_action
from tests.helpers import (
    get_error,
    parse_time,
    select_fields,
    sort_status_codes,
    wait_for_blocked_query,
)
from tests.money_helpers import save_payment_settings
from tests.notification_helpers import list_notification_titles

REBOOKING_TITLE = "เงินเข้ากระเป๋าแล้ว จองอีกครั้งได้เลย"


async def test_insufficient_balance_holds_slot_for_fifteen_minutes(
    hold, other_client, request_booking
):
    assert hold["status"] == "pending_deposit"
    assert hold["holdExpiresAt"] == "2027-01-15T02:15:00Z"
    assert get_error(await request_booking(other_client)) == (409, "slot_taken")


async def test_hold_leaves_partial_balance(deposit_account, create_booking):
    await deposit_account.request_balance_adjustment(9999)

    booking = await create_booking(deposit_account.client)

    assert booking["status"] == "pending_deposit"
    assert await deposit_account.get_balance_satang() == 9999


async def test_second_hold_is_refused(customer_client, hold, request_booking):
    assert get_error(await request_booking(customer_client, "16:00")) == (409, "hold_exists")


async def test_simultaneous_holds_at_two_branches_store_one(
    deposit_account, second_branch, request_booking
):
    responses = await asyncio.gather(
        request_booking(deposit_account.client),
        request_booking(deposit_account.client, "16:00", branchId=second_branch["id"]),
    )

    assert sort_status_codes(responses) == [201, 409]


async def test_approval_after_ten_minutes_confirms_hold_and_debits_once(account, clock, hold):
    topup = await account.submit_topup(300)
    clock.set_time(parse_time("09:10"))

    await asyncio.gather(account.approve_topup(topup), account.approve_topup(topup))

    booking = await get_booking(account.client, hold)
    assert select_fields(booking, "status", "holdExpiresAt") == ("confirmed", None)
    assert await account.list_ledger_rows() == [("topup", 30_000), ("deposit", -10_000)]
    assert await account.get_balance_satang() == 20_000


async def test_approval_confirms_hold_that_commits_during_it(
    context, deposit_account, branch, service, staff
):
    client = deposit_account.client
    topup = await deposit_account.submit_topup(300)
    body = BookingCreate(
        request_id=uuid4(),
        branch_id=branch["id"],
        service_id=service["id"],
        start=parse_time("14:00"),
    )

    async with begin_transaction(context) as transaction:
        booking_id = (await creation.create_booking(transaction, client.user, body)).id
        approval = asyncio.create_task(deposit_account.approve_topup(topup))
        await wait_for_blocked_query(context.engine)
    await approval

    assert (await client.get_json(f"/bookings/{booking_id}"))["status"] == "confirmed"


async def test_approval_below_deposit_leaves_hold(account, owner_client, store, create_booking):
    await save_payment_settings(owner_client, store, depositBaht=200)
    hold = await create_booking(account.client)

    await account.credit_wallet(100)

    assert (await get_booking(account.client, hold))["status"] == "pending_deposit"
    assert await account.get_balance_satang() == 10_000


@pytest.mark.parametrize(
    ("time_of_day", "expected_state"),
    [("09:14:59", ("pending_deposit", None)), ("09:15:00", ("cancelled", "hold_expired"))],
)
async def test_job_releases_hold_at_expiry(
    context, clock, customer_client, hold, time_of_day, expected_state
):
    clock.set_time(parse_time(time_of_day))

    await run_all_jobs(context)

    booking = await get_booking(customer_client, hold)
    assert select_fields(booking, "status", "cancellationCause") == expected_state


async def test_released_hold_frees_slot(context, clock, hold, list_slot_times):
    clock.set_time(parse_time("09:15"))

    await run_all_jobs(context)

    assert "14:00" in await list_slot_times()


async def test_approval_after_release_keeps_money_and_offers_booking(context, clock, account, hold):
    topup = await account.submit_topup(300)
    clock.set_time(parse_time("09:16"))
    await run_all_jobs(context)

    await account.approve_topup(topup)

    assert await account.get_balance_satang() == 30_000
    assert REBOOKING_TITLE in await list_notification_titles(account.client)


async def test_approval_between_expiry_and_release_job_offers_booking(clock, account, hold):
    clock.set_time(parse_time("09:15"))

    await account.credit_wallet(300)

    assert (await get_booking(account.client, hold))["cancellationCause"] == "hold_expired"
    assert await account.get_balance_satang() == 30_000
    assert (await list_notification_titles(account.client))[0] == REBOOKING_TITLE


async def test_deposit_payment_sent_twice_confirms_hold_once(account, hold):
    await account.request_balance_adjustment(30_000)
    request_id = uuid4()
    await run_action(account.client, hold, "pay-deposit", requestId=request_id)

    booking = await run_action(account.client, hold, "pay-deposit", requestId=request_id)

    assert booking["status"] == "confirmed"
    assert await account.get_balance_satang() == 20_000


async def test_deposit_payment_above_balance_leaves_hold(customer_client, hold):
    response = await request_action(customer_client, hold, "pay-deposit")

    assert get_error(response) == (409, "insufficient_balance")
    assert await get_booking(customer_client, hold) == hold


async def test_deposit_payment_after_expiry_is_refused(account, clock, hold):
    await account.request_balance_adjustment(30_000)
    clock.set_time(parse_time("09:15"))

    response = await request_action(account.client, hold, "pay-deposit")

    assert get_error(response) == (409, "action_not_allowed")


async def test_cancelled_hold_refunds_nothing(account, hold):
    await run_action(account.client, hold, "cancel")

    assert await account.list_ledger_rows() == []
