import asyncio

import pytest

from dev.context import run_all_jobs
from tests.booking_helpers import get_booking, request_action, run_action
from tests.helpers import get_error, parse_time, select_fields, sort_status_codes
from tests.money_helpers import complete_booking, quote_checkout, save_payment_settings
from tests.notification_helpers import list_notification_titles


async def cancel_by_store(owner_client, booking):
    return await request_action(owner_client, booking, "cancel-by-store", reason="ช่างป่วย")


@pytest.fixture
async def moved_booking(owner_client, deposit_booking):
    return await run_action(owner_client, deposit_booking, "move", start=parse_time("15:00"))


@pytest.mark.parametrize(
    ("time_of_day", "forfeited_satang", "balance_satang"),
    [
        ("11:00:00", 0, 100_000),
        ("12:00:00", 0, 100_000),
        ("12:00:01", 10_000, 90_000),
        ("13:00:00", 10_000, 90_000),
    ],
)
async def test_cancellation_refunds_deposit_until_two_hours_before_start(
    account, clock, deposit_booking, time_of_day, forfeited_satang, balance_satang
):
    clock.set_time(parse_time(time_of_day))

    booking = await run_action(account.client, deposit_booking, "cancel")

    assert booking["forfeitedSatang"] == forfeited_satang
    assert await account.get_balance_satang() == balance_satang


async def test_cancellation_sent_three_times_refunds_once(account, deposit_booking):
    await asyncio.gather(*(run_action(account.client, deposit_booking, "cancel") for _ in range(3)))

    assert (await account.list_ledger_rows())[1:] == [("deposit", -10_000), ("refund", 10_000)]
    assert await account.get_balance_satang() == 100_000


async def test_simultaneous_customer_and_store_cancellations_refund_once(
    account, owner_client, deposit_booking
):
    responses = await asyncio.gather(
        request_action(account.client, deposit_booking, "cancel"),
        cancel_by_store(owner_client, deposit_booking),
    )

    assert sort_status_codes(responses) == [200, 409]
    assert await account.get_balance_satang() == 100_000


async def test_cancellation_with_outdated_forfeit_is_refused(account, clock, deposit_booking):
    clock.set_time(parse_time("12:01"))

    response = await request_action(
        account.client, deposit_booking, "cancel", expectedForfeitSatang=0
    )

    booking = await get_booking(account.client, deposit_booking)
    assert get_error(response) == (409, "amount_changed")
    assert select_fields(booking, "status", "cancellationForfeitSatang") == ("confirmed", 10_000)


async def test_refund_is_deposit_at_time_of_booking(account, owner_client, store, deposit_booking):
    await save_payment_settings(owner_client, store, depositBaht=300)

    await run_action(account.client, deposit_booking, "cancel")

    assert await account.get_balance_satang() == 100_000


async def test_late_cancellation_refunds_prepayment(account, clock, prepaid_booking):
    clock.set_time(parse_time("13:00"))

    booking = await run_action(account.client, prepaid_booking, "cancel")

    assert select_fields(booking, "refundedSatang", "forfeitedSatang") == (40_000, 10_000)
    assert await account.get_balance_satang() == 90_000


async def test_late_store_cancellation_refunds_everything(
    account, owner_client, clock, prepaid_booking
):
    clock.set_time(parse_time("13:59"))

    await cancel_by_store(owner_client, prepaid_booking)

    [refund, *_] = await account.list_items("wallet-entries")
    assert select_fields(refund, "amountSatang", "operatorName") == (50_000, "ใบเตย")


async def test_store_refund_notifies_customer(account, owner_client, deposit_booking):
    await cancel_by_store(owner_client, deposit_booking)

    assert "ได้รับเงินคืนเข้ากระเป๋าเงิน" in await list_notification_titles(account.client)


async def test_booking_moved_by_store_stays_refundable(account, clock, moved_booking):
    clock.set_time(parse_time("14:59"))

    await run_action(account.client, moved_booking, "cancel")

    assert await account.get_balance_satang() == 100_000


async def test_no_show_forfeits_deposit(account, deposit_booking, mark_no_show):
    booking = await mark_no_show(deposit_booking)

    assert booking["forfeitedSatang"] == 10_000
    assert await account.get_balance_satang() == 90_000


async def test_no_show_job_refunds_only_prepayment(context, clock, account, prepaid_booking):
    clock.set_time(parse_time("18:00"))

    await run_all_jobs(context)

    assert (await get_booking(account.client, prepaid_booking))["status"] == "no_show"
    assert await account.get_balance_satang() == 90_000


async def test_cancelling_no_show_refunds_forfeit(
    account, owner_client, prepaid_booking, mark_no_show
):
    await mark_no_show(prepaid_booking)

    response = await cancel_by_store(owner_client, prepaid_booking)

    assert select_fields(response.json(), "refundedSatang", "forfeitedSatang") == (50_000, 0)
    assert await account.get_balance_satang() == 100_000


async def test_completing_no_show_counts_deposit_but_not_refunded_prepayment(
    account, owner_client, prepaid_booking, mark_no_show
):
    await mark_no_show(prepaid_booking)

    receipt = await complete_booking(owner_client, prepaid_booking, walletSatang=40_000)

    assert select_fields(receipt, "depositSatang", "prepaidSatang") == (10_000, 0)
    assert (await get_booking(owner_client, prepaid_booking))["forfeitedSatang"] == 0
    assert await account.get_balance_satang() == 50_000


async def test_bill_omits_deposit_refunded_at_no_show_of_moved_booking(
    owner_client, moved_booking, mark_no_show
):
    await mark_no_show(moved_booking)

    quote = await quote_checkout(owner_client, moved_booking)

    assert select_fields(quote, "depositSatang", "prepaidSatang", "dueSatang") == (0, 0, 50_000)


async def test_completing_no_show_of_deleted_customer_keeps_excess_deposit_forfeited(
    account, owner_client, deposit_booking, mark_no_show
):
    await mark_no_show(deposit_booking)
    await account.request_payout(90_000, 90_000)
    await account.client.post_json("/me/deletion")

    receipt = await complete_booking(owner_client, deposit_booking, finalPriceSatang=6000)

    assert select_fields(receipt, "depositSatang", "overpaidSatang") == (6000, 0)
    assert (await get_booking(owner_client, deposit_booking))["forfeitedSatang"] == 4000
