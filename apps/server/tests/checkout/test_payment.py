import asyncio
from uuid import uuid4

import pytest

from tests.booking_helpers import get_booking, request_action, request_operator_booking, run_action
from tests.factories import update_service
from tests.helpers import get_error, parse_success, parse_time, select_fields, sort_status_codes
from tests.money_helpers import complete_booking, quote_checkout, request_checkout, serve_booking
from tests.notification_helpers import list_notification_titles


@pytest.fixture
async def guest_booking(owner_client, clock, branch, service, staff):
    clock.set_time(parse_time("10:00"))
    return parse_success(await request_operator_booking(owner_client, branch, service))


async def test_quote_subtracts_deposit_from_booked_price(
    owner_client, store, service, waiting_booking
):
    await update_service(owner_client, store, service, priceBaht=900)

    assert await quote_checkout(owner_client, waiting_booking) == {
        "finalPriceSatang": 50_000,
        "discountSatang": 0,
        "paidSatang": 50_000,
        "depositSatang": 10_000,
        "prepaidSatang": 0,
        "dueSatang": 40_000,
        "overpaidSatang": 0,
        "voucherTitle": None,
        "balanceSatang": 90_000,
        "maxWalletSatang": 40_000,
        "earnedPoints": 50,
        "level": "silver",
    }


async def test_customer_sees_receipt_of_split_payment(account, owner_client, waiting_booking):
    await complete_booking(
        owner_client,
        waiting_booking,
        finalPriceSatang=65_050,
        priceReason="ผมยาว",
        walletSatang=30_000,
        counterSatang=25_050,
        counterMethod="card",
    )

    assert (await get_booking(account.client, waiting_booking))["receipt"] == {
        "finalPriceSatang": 65_050,
        "priceReason": "ผมยาว",
        "discountSatang": 0,
        "paidSatang": 65_050,
        "depositSatang": 10_000,
        "prepaidSatang": 0,
        "walletSatang": 30_000,
        "counterSatang": 25_050,
        "counterMethod": "card",
        "overpaidSatang": 0,
        "earnedPoints": 65,
        "at": "2027-01-15T02:00:00Z",
    }
    assert await account.get_balance_satang() == 60_000


async def test_wallet_payment_names_operator(account, staff_client, waiting_booking):
    await complete_booking(staff_client, waiting_booking, walletSatang=40_000)

    [payment, *_] = await account.list_items("wallet-entries")
    assert select_fields(payment, "amountSatang", "operatorName") == (-40_000, "ฝน")


async def test_wallet_payment_notifies_customer(customer_client, owner_client, waiting_booking):
    await complete_booking(owner_client, waiting_booking, walletSatang=40_000)

    assert "จ่ายค่าบริการจากกระเป๋าเงิน" in await list_notification_titles(customer_client)


async def test_counter_payment_leaves_balance(account, owner_client, waiting_booking):
    await complete_booking(owner_client, waiting_booking, counterSatang=40_000)

    assert await account.get_balance_satang() == 90_000


async def test_receipt_omits_unused_reason_and_method(owner_client, waiting_booking):
    fields = {"walletSatang": 40_000, "priceReason": "ผมยาว", "counterMethod": "cash"}

    receipt = await complete_booking(owner_client, waiting_booking, **fields)

    assert select_fields(receipt, "priceReason", "counterMethod") == (None, None)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"counterSatang": 39_999}, (409, "amount_changed")),
        ({"walletSatang": 40_000, "counterSatang": 1}, (409, "amount_changed")),
        ({"finalPriceSatang": 50_001, "walletSatang": 40_001}, (409, "wallet_limit_exceeded")),
        ({"counterSatang": 40_000, "counterMethod": None}, (422, "validation_failed")),
        ({"walletSatang": -1, "counterSatang": 40_001}, (422, "validation_failed")),
        ({"finalPriceSatang": 10_000, "priceReason": None}, (422, "validation_failed")),
        ({"finalPriceSatang": 2**31}, (422, "validation_failed")),
    ],
)
async def test_invalid_payment_changes_nothing(
    account, owner_client, waiting_booking, fields, expected_error
):
    response = await request_checkout(owner_client, waiting_booking, **fields)

    assert get_error(response) == expected_error
    assert await get_booking(owner_client, waiting_booking) == waiting_booking
    assert await account.get_balance_satang() == 90_000


async def test_wallet_payment_above_balance_is_refused(account, owner_client, waiting_booking):
    await account.request_balance_adjustment(-50_001)

    response = await request_checkout(owner_client, waiting_booking, walletSatang=40_000)

    assert get_error(response) == (409, "wallet_limit_exceeded")


async def test_prepaid_booking_needs_no_payment(account, owner_client, prepaid_booking):
    receipt = await serve_booking(owner_client, prepaid_booking)

    assert select_fields(receipt, "prepaidSatang", "earnedPoints") == (40_000, 50)
    assert await account.get_balance_satang() == 50_000


async def test_overpayment_returns_to_wallet(account, owner_client, prepaid_booking):
    receipt = await serve_booking(owner_client, prepaid_booking, finalPriceSatang=35_000)

    assert select_fields(receipt, "overpaidSatang", "earnedPoints") == (15_000, 35)
    assert await account.get_balance_satang() == 65_000


async def test_checkout_sent_twice_applies_once(account, owner_client, waiting_booking):
    fields = {"requestId": uuid4(), "walletSatang": 40_000}

    first, second = await asyncio.gather(
        *(complete_booking(owner_client, waiting_booking, **fields) for _ in range(2))
    )

    assert first == second
    assert (await account.get_balance_satang(), await account.get_points()) == (50_000, 50)


async def test_simultaneous_checkouts_by_two_operators_apply_one(
    account, owner_client, staff_client, waiting_booking
):
    responses = await asyncio.gather(
        request_checkout(owner_client, waiting_booking, walletSatang=40_000),
        request_checkout(staff_client, waiting_booking, walletSatang=40_000),
    )

    assert sort_status_codes(responses) == [200, 409]
    assert (await account.get_balance_satang(), await account.get_points()) == (50_000, 50)


async def test_simultaneous_checkouts_at_two_branches_cannot_overdraw(
    account, owner_client, booking, second_branch, create_booking
):
    await account.credit_wallet(700)
    second_booking = await create_booking(account.client, "16:00", branchId=second_branch["id"])
    await run_action(owner_client, booking, "check-in")
    await run_action(owner_client, second_booking, "check-in")

    responses = await asyncio.gather(
        request_checkout(owner_client, booking, walletSatang=50_000),
        request_checkout(owner_client, second_booking, walletSatang=50_000),
    )

    assert sort_status_codes(responses) == [200, 409]
    assert (await account.get_balance_satang(), await account.get_points()) == (20_000, 50)


async def test_simultaneous_checkout_and_cancellation_apply_one(
    account, owner_client, waiting_booking
):
    await asyncio.gather(
        request_checkout(owner_client, waiting_booking, walletSatang=40_000),
        request_action(account.client, waiting_booking, "cancel"),
    )

    booking = await get_booking(owner_client, waiting_booking)
    outcome = (booking["status"], await account.get_balance_satang())
    assert outcome in [("completed", 50_000), ("cancelled", 100_000)]


async def test_guest_pays_at_counter_and_earns_nothing(owner_client, guest_booking):
    receipt = await complete_booking(owner_client, guest_booking, counterSatang=50_000)

    assert select_fields(receipt, "paidSatang", "earnedPoints") == (50_000, 0)


async def test_guest_cannot_pay_from_wallet(owner_client, guest_booking):
    response = await request_checkout(owner_client, guest_booking, walletSatang=50_000)

    assert get_error(response) == (409, "wallet_limit_exceeded")


async def test_unpaid_hold_cannot_be_completed(owner_client, hold):
    response = await request_checkout(owner_client, hold, counterSatang=50_000)

    assert get_error(response) == (409, "action_not_allowed")


async def test_customer_cannot_complete_booking(customer_client, waiting_booking):
    response = await request_checkout(customer_client, waiting_booking, counterSatang=40_000)

    assert get_error(response) == (404, "not_found")


async def test_staff_cannot_complete_own_booking(staff_client, create_booking):
    booking = await run_action(staff_client, await create_booking(staff_client), "check-in")

    response = await request_checkout(staff_client, booking, counterSatang=50_000)

    assert get_error(response) == (403, "self_service_forbidden")
