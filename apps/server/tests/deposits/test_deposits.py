import asyncio
from uuid import uuid4

import pytest

from tests.booking_helpers import get_booking, request_action, run_action
from tests.helpers import format_time, get_error, parse_time, select_fields, sort_status_codes


async def test_booking_debits_deposit(account, deposit_booking):
    assert select_fields(deposit_booking, "status", "dueSatang") == ("confirmed", 40_000)
    assert await account.list_ledger_rows() == [("topup", 100_000), ("deposit", -10_000)]
    assert await account.get_balance_satang() == 90_000


async def test_quote_states_terms_and_balance(deposit_account, customer_client, service):
    await deposit_account.credit_wallet(300)
    voucher = await deposit_account.create_voucher(value=50)

    quote = await customer_client.get_json(
        f"{deposit_account.own_url}/booking-quote",
        serviceId=service["id"],
        start=parse_time("14:00"),
        voucherCode=voucher["code"],
    )

    assert quote == {
        "priceSatang": 50_000,
        "discountSatang": 5000,
        "depositSatang": 10_000,
        "dueSatang": 35_000,
        "balanceSatang": 30_000,
        "refundDeadline": "2027-01-15T05:00:00Z",
    }


@pytest.mark.parametrize(("discount_baht", "deposit_satang"), [(440, 6000), (500, 0), (900, 0)])
async def test_deposit_is_at_most_price_after_voucher(
    deposit_account, create_booking, discount_baht, deposit_satang
):
    await deposit_account.credit_wallet(100)
    voucher = await deposit_account.create_voucher(value=discount_baht)

    booking = await create_booking(deposit_account.client, voucherCode=voucher["code"])

    assert select_fields(booking, "heldSatang", "dueSatang") == (deposit_satang, 0)


@pytest.mark.parametrize("fields", [{"expectedDepositSatang": 0}, {"expectedPriceSatang": 40_000}])
async def test_changed_terms_are_refused(deposit_account, request_booking, fields):
    await deposit_account.credit_wallet(300)

    response = await request_booking(deposit_account.client, **fields)

    assert get_error(response) == (409, "amount_changed")
    assert await deposit_account.get_balance_satang() == 30_000


async def test_booking_sent_twice_debits_once(deposit_account, customer_client, create_booking):
    await deposit_account.credit_wallet(300)
    request_id = uuid4()

    await asyncio.gather(*(create_booking(customer_client, requestId=request_id) for _ in range(2)))

    assert await deposit_account.list_ledger_rows() == [("topup", 30_000), ("deposit", -10_000)]
    assert await deposit_account.get_balance_satang() == 20_000


async def test_simultaneous_bookings_at_two_branches_spend_balance_once(
    deposit_account, customer_client, second_branch, create_booking
):
    await deposit_account.credit_wallet(100)

    bookings = await asyncio.gather(
        create_booking(customer_client),
        create_booking(customer_client, "16:00", branchId=second_branch["id"]),
    )

    assert {booking["status"] for booking in bookings} == {"confirmed", "pending_deposit"}
    assert await deposit_account.get_balance_satang() == 0


async def test_reschedule_takes_no_second_deposit(account, deposit_booking):
    start = parse_time("14:30")

    booking = await run_action(account.client, deposit_booking, "reschedule", start=start)

    assert (format_time(booking["start"]), booking["heldSatang"]) == ("14:30", 10_000)
    assert await account.list_ledger_rows() == [("topup", 100_000), ("deposit", -10_000)]


async def test_reschedule_to_taken_time_keeps_time_and_deposit(
    customer_client, other_client, deposit_booking, create_booking
):
    await create_booking(other_client, "15:00")
    start = parse_time("14:30")

    response = await request_action(customer_client, deposit_booking, "reschedule", start=start)

    booking = await get_booking(customer_client, deposit_booking)
    assert get_error(response) == (409, "slot_taken")
    assert (format_time(booking["start"]), booking["heldSatang"]) == ("14:00", 10_000)


async def test_reschedule_with_deposit_closes_at_cutoff(customer_client, clock, deposit_booking):
    clock.set_time(parse_time("12:01"))
    start = parse_time("17:00")

    response = await request_action(customer_client, deposit_booking, "reschedule", start=start)

    assert get_error(response) == (409, "action_not_allowed")


async def test_repeated_reschedule_into_cutoff_succeeds(customer_client, deposit_booking):
    start = parse_time("10:00")
    first = await run_action(customer_client, deposit_booking, "reschedule", start=start)

    repeat = await run_action(customer_client, deposit_booking, "reschedule", start=start)

    assert repeat == first


async def test_prepayment_debits_amount_due(account, prepaid_booking):
    assert select_fields(prepaid_booking, "prepaidSatang", "dueSatang") == (40_000, 0)
    assert await account.get_balance_satang() == 50_000


async def test_repeated_prepayment_returns_first_result(account, deposit_booking):
    request_id = uuid4()
    first = await run_action(account.client, deposit_booking, "prepay", requestId=request_id)

    repeat = await run_action(account.client, deposit_booking, "prepay", requestId=request_id)

    assert repeat == first
    assert await account.get_balance_satang() == 50_000


async def test_simultaneous_prepayments_debit_once(account, deposit_booking):
    responses = await asyncio.gather(
        *(request_action(account.client, deposit_booking, "prepay") for _ in range(2))
    )

    assert sort_status_codes(responses) == [200, 409]
    assert await account.get_balance_satang() == 50_000


async def test_prepayment_above_balance_is_refused(account, booking):
    await account.credit_wallet(499)

    response = await request_action(account.client, booking, "prepay")

    assert get_error(response) == (409, "insufficient_balance")
    assert await account.get_balance_satang() == 49_900


async def test_operator_cannot_prepay_from_customer_wallet(owner_client, deposit_booking):
    response = await request_action(owner_client, deposit_booking, "prepay")

    assert get_error(response) == (404, "not_found")
