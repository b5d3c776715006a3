import asyncio
from datetime import timedelta

import pytest

from tests.booking_helpers import run_action
from tests.helpers import get_error, select_fields, sort_status_codes
from tests.money_helpers import complete_booking, quote_checkout, request_checkout, serve_booking


@pytest.mark.parametrize(
    ("kind", "value", "final_price_satang", "expected_amounts"),
    [
        ("discount_baht", 50, 50_000, (5000, 45_000, 45)),
        ("discount_baht", 900, 50_000, (50_000, 0, 0)),
        ("discount_pct", 15, 33_300, (4995, 28_305, 28)),
        ("discount_pct", 15, 33_333, (4999, 28_334, 28)),
        ("discount_pct", 100, 80_000, (80_000, 0, 0)),
    ],
)
async def test_discount_applies_to_final_price(
    account, owner_client, create_booking, kind, value, final_price_satang, expected_amounts
):
    voucher = await account.create_voucher(kind=kind, value=value)
    booking = await create_booking(account.client, voucherCode=voucher["code"])
    await run_action(owner_client, booking, "check-in")

    quote = await quote_checkout(owner_client, booking, finalPriceSatang=final_price_satang)

    assert select_fields(quote, "discountSatang", "paidSatang", "earnedPoints") == expected_amounts


async def test_code_entered_at_checkout_consumes_voucher(account, owner_client, waiting_booking):
    voucher = await account.create_voucher(value=50)

    receipt = await complete_booking(
        owner_client, waiting_booking, voucherCode=voucher["code"], counterSatang=35_000
    )

    assert receipt["discountSatang"] == 5000
    assert await account.list_items("vouchers") == []


async def test_refused_checkout_leaves_voucher_active(account, owner_client, waiting_booking):
    voucher = await account.create_voucher()

    response = await request_checkout(owner_client, waiting_booking, voucherCode=voucher["code"])

    assert get_error(response) == (409, "amount_changed")
    assert await account.list_items("vouchers") == [voucher]


async def test_voucher_on_prepaid_booking_refunds_discount(account, owner_client, prepaid_booking):
    voucher = await account.create_voucher(value=50)

    await serve_booking(owner_client, prepaid_booking, voucherCode=voucher["code"])

    assert await account.get_balance_satang() == 55_000


async def test_second_voucher_is_refused(account, owner_client, create_booking):
    first_voucher, second_voucher = await account.create_voucher(), await account.create_voucher()
    booking = await create_booking(account.client, voucherCode=first_voucher["code"])
    await run_action(owner_client, booking, "check-in")

    response = await request_checkout(owner_client, booking, voucherCode=second_voucher["code"])

    assert get_error(response) == (409, "voucher_not_applicable")


async def test_scanning_voucher_of_same_booking_discounts_once(
    account, owner_client, create_booking
):
    code = (await account.create_voucher(value=50))["code"]
    booking = await create_booking(account.client, voucherCode=code)

    receipt = await serve_booking(owner_client, booking, voucherCode=code, counterSatang=45_000)

    assert receipt["discountSatang"] == 5000


async def test_voucher_of_another_customer_is_refused(other_account, owner_client, waiting_booking):
    voucher = await other_account.create_voucher()

    response = await request_checkout(owner_client, waiting_booking, voucherCode=voucher["code"])

    assert get_error(response) == (409, "voucher_not_applicable")


async def test_voucher_on_booking_is_honoured_after_expiry(
    account, owner_client, clock, create_booking
):
    voucher = await account.create_voucher(value=50)
    clock.advance_time(timedelta(days=89))
    booking = await create_booking(account.client, date="2027-04-20", voucherCode=voucher["code"])
    clock.advance_time(timedelta(days=6))

    receipt = await serve_booking(owner_client, booking, counterSatang=45_000)

    assert receipt["discountSatang"] == 5000


async def test_simultaneous_checkout_and_booking_use_voucher_once(
    account, owner_client, waiting_booking, second_branch, request_booking
):
    code = (await account.create_voucher(value=50))["code"]

    responses = await asyncio.gather(
        request_checkout(owner_client, waiting_booking, voucherCode=code, walletSatang=35_000),
        request_booking(account.client, "16:00", branchId=second_branch["id"], voucherCode=code),
    )

    assert sort_status_codes(responses) in [[200, 409], [201, 409]]
